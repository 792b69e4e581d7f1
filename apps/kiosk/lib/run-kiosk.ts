import { createApiClient } from '@porchlight/api-client';
import { listGuideImages } from '@porchlight/guide-view';

import { GuideSync } from './guide-sync';
import { ImageCache } from './image-cache';
import { useKioskStore } from './kiosk-store';
import { pairDevice } from './pairing';
import { NO_CORRECTION, restoreCorrection } from './server-clock';
import { eraseStorage, readValue, writeValue } from './storage';

/** Shows the stored guide and keeps it current. Resolves when the API refuses `deviceToken`. */
async function runSession(apiUrl: string, deviceToken: string): Promise<void> {
  const [storedSnapshot = null, language = null, correction = NO_CORRECTION] = await Promise.all([
    readValue('snapshot.v1'),
    readValue('language.v1'),
    readValue('clock.v1'),
  ]);

  return new Promise((resolve) => {
    const createApi = (timeoutMs?: number) =>
      createApiClient({
        baseUrl: apiUrl,
        getToken: () => deviceToken,
        onUnauthorized: endSession,
        timeoutMs,
      });
    const imageCache = new ImageCache(createApi());
    const guideSync = new GuideSync({
      createApi,
      streamUrl: `${apiUrl}/v1/kiosk/changes`,
      deviceToken,
      storedSnapshot,
      onSnapshot: (snapshot) => {
        useKioskStore.setState({ guide: snapshot.guide });
        void writeValue('snapshot.v1', snapshot);
        void imageCache.updateImages(listGuideImages(snapshot.guide));
      },
      onClockCorrection: (measured) => {
        useKioskStore.setState({ clockOffsetMs: measured.offsetMs });
        void writeValue('clock.v1', measured);
      },
      onUnauthorized: endSession,
    });

    function endSession() {
      guideSync.stop();
      imageCache.stop();
      resolve();
    }

    useKioskStore.setState({
      pairingStatus: null,
      guide: storedSnapshot?.guide ?? null,
      language,
      clockOffsetMs: restoreCorrection(correction).offsetMs,
      session: {
        loadImage: (source) => imageCache.loadImage(source),
        reportAppliedVersion: (contentVersion) => guideSync.reportAppliedVersion(contentVersion),
        selectLanguage: (selected) => {
          useKioskStore.setState({ language: selected });
          void writeValue('language.v1', selected);
        },
      },
    });
    guideSync.start();
    if (storedSnapshot) void imageCache.updateImages(listGuideImages(storedSnapshot.guide));
  });
}

function runPairing(apiUrl: string, deviceName: string): Promise<string> {
  useKioskStore.setState({ pairingStatus: { pairing: null, isServerReachable: true } });
  return pairDevice(createApiClient({ baseUrl: apiUrl }), deviceName, (pairingStatus) =>
    useKioskStore.setState({ pairingStatus }),
  );
}

/** The kiosk's life cycle. It runs outside React, so a rendering error does not stop the sync. */
export async function runKiosk(apiUrl: string, deviceName: string): Promise<never> {
  let deviceToken = await readValue('deviceToken.v1');
  for (;;) {
    await runSession(apiUrl, deviceToken ?? (await runPairing(apiUrl, deviceName)));
    deviceToken = undefined;
    useKioskStore.setState(useKioskStore.getInitialState());
    await eraseStorage();
  }
}
