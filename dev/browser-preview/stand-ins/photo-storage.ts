import { createStore, del, get, set } from 'idb-keyval';

import type { PhotoStorage } from '@/lib/device-adapters';

const store = createStore('porchlight', 'queued-photos');

function readAsDataUrl(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

async function getDataUrl(fileName: string): Promise<string> {
  const dataUrl = await get<string>(fileName, store);
  if (dataUrl === undefined) throw new Error(`No photo is stored under fileName ${fileName}`);
  return dataUrl;
}

/** Keeps each photo in IndexedDB as a data URL. */
export const photoStorage: PhotoStorage = {
  async saveFile(fileName, sourceUri) {
    const response = await fetch(sourceUri);
    await set(fileName, await readAsDataUrl(await response.blob()), store);
  },
  async readBase64(fileName) {
    const dataUrl = await getDataUrl(fileName);
    return dataUrl.slice(dataUrl.indexOf(',') + 1);
  },
  getUri: getDataUrl,
  deleteFile: (fileName) => del(fileName, store),
};
