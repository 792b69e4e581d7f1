import type { KioskGuide, Language } from '@porchlight/api-client';
import { clear, createStore, delMany, get, keys, set } from 'idb-keyval';

import type { ClockCorrection } from './server-clock';

export type PendingPairing = {
  pairCode: string;
  pairingSecret: string;
  /** By the TV's clock, since the server's time is unknown before pairing. */
  expiresAt: number;
};

export type GuideSnapshot = {
  guide: KioskGuide;
  etag: string | null;
  /** Each item's revision by its id. Without them, the next download has every item. */
  revisions?: Record<string, string>;
};

/**
 * A key ends in its value's format version. A release that changes a format increments that key's
 * version, so it never reads the old value and the other values stay usable.
 */
type StoredValues = {
  'deviceToken.v1': string;
  'pairing.v1': PendingPairing;
  'snapshot.v1': GuideSnapshot;
  'clock.v1': ClockCorrection;
  'language.v1': Language;
  [imageKey: `image.v1/${string}`]: Blob;
};

export type StorageKey = keyof StoredValues;

const store = createStore('porchlight-kiosk', 'values');

/** A TV with full or disabled storage must still show the guide, so failures are only logged. */
async function runLogged<T>(operation: string, run: () => Promise<T>): Promise<T | undefined> {
  try {
    return await run();
  } catch (error) {
    console.warn(`IndexedDB operation "${operation}" failed`, error);
    return undefined;
  }
}

export function readValue<Key extends StorageKey>(
  key: Key,
): Promise<StoredValues[Key] | undefined> {
  return runLogged(`get ${key}`, () => get(key, store));
}

export function writeValue<Key extends StorageKey>(
  key: Key,
  value: StoredValues[Key],
): Promise<void> {
  return runLogged(`set ${key}`, () => set(key, value, store));
}

export function deleteValues(storageKeys: StorageKey[]): Promise<void> {
  return runLogged('delete', () => delMany(storageKeys, store));
}

export async function listKeys(): Promise<StorageKey[]> {
  return (await runLogged('keys', () => keys<StorageKey>(store))) ?? [];
}

export function eraseStorage(): Promise<void> {
  return runLogged('clear', () => clear(store));
}
