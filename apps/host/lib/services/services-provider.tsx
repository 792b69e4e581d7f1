import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { QueryClientProvider, focusManager } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { Image } from 'expo-image';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AppState } from 'react-native';

import type { PhotoStorage } from '../device-adapters/types';
import { createServices, type Services } from './create-services';
import { ServicesContext } from './services-context';

interface ServicesProviderProps {
  apiUrl: string;
  photoStorage: PhotoStorage;
  children: ReactNode;
}

function clearImageCache(): Promise<unknown> {
  return Promise.allSettled([Image.clearMemoryCache(), Image.clearDiskCache()]);
}

function subscribeToNetwork({ connectivity }: Services): () => void {
  // The app probes its own server, so netinfo's probe of a third party's server is turned off.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === false) {
      connectivity.reportReachability(false);
    } else {
      connectivity.probeNow();
    }
  });
}

function subscribeToAppState({ connectivity }: Services): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state !== 'background');
    if (state === 'active') {
      connectivity.probeNow();
    }
  });
  return () => subscription.remove();
}

/** Provides the data layer, connected to the phone's storage, network state and app state. */
export function ServicesProvider({
  apiUrl,
  photoStorage,
  children,
}: ServicesProviderProps): ReactElement {
  const [services] = useState(() =>
    createServices({
      apiUrl,
      photoStorage,
      storage: AsyncStorage,
      createId: randomUUID,
      clearImageCache,
    }),
  );
  useEffect(() => services.start(), [services]);
  useEffect(() => subscribeToNetwork(services), [services]);
  useEffect(() => subscribeToAppState(services), [services]);

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
}
