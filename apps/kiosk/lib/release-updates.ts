import { idleStore } from './idle';

const CHECK_INTERVAL_MS = 10 * 60_000;

/** Returns the path of the page's bundle, which contains a hash of the bundle's content. */
function findBundlePath(page: Document): string | undefined {
  return page.querySelector('script[src*="/_expo/static/"]')?.getAttribute('src') ?? undefined;
}

/**
 * Reloads if that would start another release. Under a service worker the request is answered
 * from the active worker's cache, and otherwise by the server. Either way it has just succeeded,
 * so the reload cannot end on the browser's error page.
 */
async function reloadIfOutdated(): Promise<void> {
  const response = await fetch('./', { cache: 'no-cache' });
  const bundlePath = findBundlePath(
    new DOMParser().parseFromString(await response.text(), 'text/html'),
  );
  if (bundlePath && bundlePath !== findBundlePath(document) && idleStore.getState().isIdle) {
    location.reload();
  }
}

function logFailure(error: unknown): void {
  console.warn('The check for a new release failed', error);
}

async function updateServiceWorker(): Promise<void> {
  const registration = await navigator.serviceWorker.register('sw.js');
  await registration.update();
}

/** Installs the service worker, and starts a new release when no guest is using the TV. */
export function watchReleases(): void {
  const checkRelease = () => void reloadIfOutdated().catch(logFailure);
  setInterval(checkRelease, CHECK_INTERVAL_MS);

  // Browsers have service workers only on HTTPS and localhost.
  if ('serviceWorker' in navigator) {
    const checkServiceWorker = () => void updateServiceWorker().catch(logFailure);
    navigator.serviceWorker.addEventListener('controllerchange', checkRelease);
    setInterval(checkServiceWorker, CHECK_INTERVAL_MS);
    checkServiceWorker();
  }
}
