import { type ApiClient, ApiError, computeBackoffMs, unwrapData } from '@porchlight/api-client';

import { waitForDelay } from './delay';
import { deleteValues, type PendingPairing, readValue, writeValue } from './storage';

/** Only for the countdown: the server decides when a code has expired. */
const PAIR_CODE_TTL_MS = 10 * 60_000;
const TOKEN_POLL_INTERVAL_MS = 1000;
const RETRY_BACKOFF = { baseMs: 2000, maxMs: 30_000 };

export type PairingStatus = { pairing: PendingPairing | null; isServerReachable: boolean };

async function requestPairCode(api: ApiClient, deviceName: string): Promise<PendingPairing> {
  const { pairCode, pairingSecret } = await unwrapData(
    api.POST('/v1/kiosk/pair-codes', { body: { deviceName } }),
  );
  const pairing = {
    pairCode,
    pairingSecret,
    expiresAt: Date.now() + PAIR_CODE_TTL_MS,
  };
  // Stored, so that a host who enters the code while the TV reloads still pairs it.
  await writeValue('pairing.v1', pairing);
  return pairing;
}

function isPairCodeVoid(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    (error.code === 'pair_code_expired' || error.code === 'pair_code_not_found')
  );
}

/**
 * Reports pair codes through `onStatus` until a host enters one, then stores and returns the
 * device token. Only the server voids a code: after any other failure the same secret is sent
 * again, which also recovers a token whose response was lost.
 */
export async function pairDevice(
  api: ApiClient,
  deviceName: string,
  onStatus: (status: PairingStatus) => void,
): Promise<string> {
  let pairing = (await readValue('pairing.v1')) ?? null;
  let failureCount = 0;

  for (;;) {
    try {
      pairing ??= await requestPairCode(api, deviceName);
      const { data } = await api.POST('/v1/kiosk/token', {
        body: { pairingSecret: pairing.pairingSecret },
      });
      if (data?.deviceToken) {
        await writeValue('deviceToken.v1', data.deviceToken);
        await deleteValues(['pairing.v1']);
        return data.deviceToken;
      }
      failureCount = 0;
    } catch (error) {
      if (isPairCodeVoid(error)) {
        pairing = null;
        failureCount = 0;
      } else {
        failureCount += 1;
      }
    }

    onStatus({ pairing, isServerReachable: failureCount === 0 });
    await waitForDelay(
      failureCount === 0 ? TOKEN_POLL_INTERVAL_MS : computeBackoffMs(failureCount, RETRY_BACKOFF),
    );
  }
}
