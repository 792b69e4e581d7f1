import { type ApiClient, isTransientError, unwrapData } from '@porchlight/api-client';
import { getImageKey, type GuideImageSource } from '@porchlight/guide-view';

import { deleteValues, listKeys, readValue, type StorageKey, writeValue } from './storage';

/** Covers 40 photos and 200 place cards. Further gallery pictures are stored once viewed. */
const MAX_PREFETCH_COUNT = 300;
const PREFETCH_RETRY_DELAY_MS = 60_000;

function getStorageKey(source: GuideImageSource) {
  return `image.v1/${getImageKey(source)}` as const;
}

/** The guide's pictures in IndexedDB, which unlike the Cache API also exists on plain HTTP. */
export class ImageCache {
  private readonly downloads = new Map<StorageKey, Promise<Blob>>();
  private updateSequence = 0;
  private retryTimer?: ReturnType<typeof setTimeout>;
  private isStopped = false;

  constructor(private readonly api: ApiClient) {}

  async loadImage(source: GuideImageSource): Promise<Blob> {
    return (await readValue(getStorageKey(source))) ?? this.downloadOnce(source);
  }

  /** Deletes the pictures that are not among `sources`, and downloads the missing ones in order. */
  async updateImages(sources: GuideImageSource[]): Promise<void> {
    const sequence = ++this.updateSequence;
    clearTimeout(this.retryTimer);
    const sourcesByKey = new Map<StorageKey, GuideImageSource>(
      sources.map((source) => [getStorageKey(source), source]),
    );
    const storedKeys = new Set(await listKeys());
    await deleteValues(
      [...storedKeys].filter((key) => key.startsWith('image.') && !sourcesByKey.has(key)),
    );

    let shouldRetry = false;
    for (const [key, source] of [...sourcesByKey].slice(0, MAX_PREFETCH_COUNT)) {
      if (sequence !== this.updateSequence) return;
      if (storedKeys.has(key)) continue;
      try {
        await this.loadImage(source);
      } catch (error) {
        shouldRetry ||= isTransientError(error);
      }
    }
    if (shouldRetry && sequence === this.updateSequence) {
      this.retryTimer = setTimeout(() => void this.updateImages(sources), PREFETCH_RETRY_DELAY_MS);
    }
  }

  /** Ends prefetching. Downloads that are in flight are no longer stored. */
  stop(): void {
    this.isStopped = true;
    this.updateSequence += 1;
    clearTimeout(this.retryTimer);
  }

  private downloadOnce(source: GuideImageSource): Promise<Blob> {
    const key = getStorageKey(source);
    const download =
      this.downloads.get(key) ??
      this.downloadAndStore(source).finally(() => this.downloads.delete(key));
    this.downloads.set(key, download);
    return download;
  }

  private async downloadAndStore(source: GuideImageSource): Promise<Blob> {
    const blob = await unwrapData(this.requestImage(source));
    if (!this.isStopped) await writeValue(getStorageKey(source), blob);
    return blob;
  }

  private requestImage(source: GuideImageSource): Promise<{ data?: Blob; response: Response }> {
    const options = { parseAs: 'blob', cache: 'no-store' } as const;
    if (source.kind === 'place') {
      const query = { photoRef: source.photoRef, size: source.size };
      return this.api.GET('/v1/kiosk/place-photos', { ...options, params: { query } });
    }
    const params = { path: { photoId: source.photoId } };
    return source.size === 'full'
      ? this.api.GET('/v1/kiosk/photos/{photoId}/image', { ...options, params })
      : this.api.GET('/v1/kiosk/photos/{photoId}/thumbnail', { ...options, params });
  }
}
