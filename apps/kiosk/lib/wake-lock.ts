import { activateKeepAwakeAsync, isAvailableAsync } from 'expo-keep-awake';

async function requestWakeLock(): Promise<void> {
  try {
    if (!document.hidden && (await isAvailableAsync())) await activateKeepAwakeAsync();
  } catch (error) {
    console.warn('The browser refused the screen wake lock', error);
  }
}

/** Keeps the screen on. The browser releases the lock whenever the page is hidden. */
export function keepScreenAwake(): void {
  document.addEventListener('visibilitychange', requestWakeLock);
  void requestWakeLock();
}
