import { Directory, File, Paths } from 'expo-file-system';

import type { PhotoStorage } from '@/lib/device-adapters';

// The system may empty the cache directory, but it leaves the document directory alone.
const PHOTO_DIRECTORY_NAME = 'queued-photos';

function getFile(fileName: string): File {
  return new File(Paths.document, PHOTO_DIRECTORY_NAME, fileName);
}

export const photoStorage: PhotoStorage = {
  async saveFile(fileName, sourceUri) {
    new Directory(Paths.document, PHOTO_DIRECTORY_NAME).create({ idempotent: true });
    await new File(sourceUri).copy(getFile(fileName), { overwrite: true });
  },
  async readBase64(fileName) {
    return getFile(fileName).base64();
  },
  async getUri(fileName) {
    return getFile(fileName).uri;
  },
  async deleteFile(fileName) {
    const file = getFile(fileName);
    if (file.exists) file.delete();
  },
};
