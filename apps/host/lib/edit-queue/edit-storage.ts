import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';

import type { QueuedEdit } from './edit';

const FORMAT_VERSION = 1;

export type KeyValueStorage = Pick<
  AsyncStorageStatic,
  'getAllKeys' | 'multiGet' | 'setItem' | 'multiRemove'
>;

/** The phone's storage failed, so the queue is unchanged. */
export class EditStorageError extends Error {
  override readonly name = 'EditStorageError';
}

interface StoredQueue {
  edits: QueuedEdit[];
  /** Entries that are damaged or have another format version. They stay in storage untouched. */
  unreadableCount: number;
}

export interface EditStorage {
  readQueue: () => Promise<StoredQueue>;
  writeEdit: (queuedEdit: QueuedEdit) => Promise<void>;
  removeEdits: (editIds: string[]) => Promise<void>;
  removeQueue: () => Promise<void>;
}

function parseEntry(json: string | null): QueuedEdit | null {
  try {
    const { formatVersion, ...queuedEdit } = JSON.parse(json ?? '') as QueuedEdit & {
      formatVersion: number;
    };
    const isReadable = formatVersion === FORMAT_VERSION && typeof queuedEdit.edit.type === 'string';
    return isReadable ? queuedEdit : null;
  } catch {
    return null;
  }
}

/**
 * Stores one host's queue with one key per edit. A write then costs the same at any queue length,
 * no value nears Android's limit of 2 MB, and a damaged entry affects no other.
 */
export function createEditStorage(storage: KeyValueStorage, hostId: string): EditStorage {
  const keyPrefix = `editQueue/${hostId}/`;

  async function listKeys(): Promise<string[]> {
    return (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
  }

  async function removeKeys(keys: string[]): Promise<void> {
    if (keys.length > 0) {
      await storage.multiRemove(keys);
    }
  }

  return {
    async readQueue() {
      const keys = await listKeys();
      const entries = keys.length > 0 ? await storage.multiGet(keys) : [];
      const edits = entries.flatMap(([, json]) => parseEntry(json) ?? []);
      return {
        edits: edits.sort((first, second) => first.sequence - second.sequence),
        unreadableCount: entries.length - edits.length,
      };
    },
    writeEdit: (queuedEdit) =>
      storage.setItem(
        keyPrefix + queuedEdit.id,
        JSON.stringify({ formatVersion: FORMAT_VERSION, ...queuedEdit }),
      ),
    removeEdits: (editIds) => removeKeys(editIds.map((editId) => keyPrefix + editId)),
    removeQueue: async () => removeKeys(await listKeys()),
  };
}
