import { readFile } from 'node:fs/promises';

import type { PhotoStorage } from '../lib/device-adapters/types';
import type { KeyValueStorage } from '../lib/edit-queue/edit-storage';

export class MemoryStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();

  async getAllKeys() {
    return [...this.values.keys()];
  }

  async multiGet(keys: readonly string[]) {
    return keys.map((key): [string, string | null] => [key, this.values.get(key) ?? null]);
  }

  async setItem(key: string, value: string) {
    this.values.set(key, value);
  }

  async multiRemove(keys: readonly string[]) {
    keys.forEach((key) => this.values.delete(key));
  }
}

/** Takes a path on disk as `sourceUri`, with or without `file://`. */
export class MemoryPhotoStorage implements PhotoStorage {
  readonly files = new Map<string, string>();

  async saveFile(fileName: string, sourceUri: string) {
    this.files.set(fileName, await readFile(sourceUri.replace('file://', ''), 'base64'));
  }

  async readBase64(fileName: string) {
    const base64 = this.files.get(fileName);
    if (base64 === undefined) {
      throw new Error(`No file has fileName ${fileName}`);
    }
    return base64;
  }

  async getUri(fileName: string) {
    return `file:///photos/${fileName}`;
  }

  async deleteFile(fileName: string) {
    this.files.delete(fileName);
  }
}
