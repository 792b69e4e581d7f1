import type { RemoteKey } from '@porchlight/guide-view';

const KEYS_BY_NAME: Record<string, RemoteKey> = {
  ArrowUp: 'up',
  ArrowDown: 'down',
  ArrowLeft: 'left',
  ArrowRight: 'right',
  Enter: 'select',
  Escape: 'back',
  Backspace: 'back',
  BrowserBack: 'back',
  GoBack: 'back',
};

/** Keys that TV browsers report without a standard `key` name. */
const KEYS_BY_CODE: Record<number, RemoteKey> = {
  4: 'back', // Android TV
  23: 'select', // Android TV's D-pad centre
  461: 'back', // LG webOS
  10009: 'back', // Samsung Tizen
};

export function getRemoteKey(event: Pick<KeyboardEvent, 'key' | 'keyCode'>): RemoteKey | undefined {
  return KEYS_BY_NAME[event.key] ?? KEYS_BY_CODE[event.keyCode];
}
