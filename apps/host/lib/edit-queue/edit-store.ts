import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PhotoStorage } from '../device-adapters/types';
import { getPhotoFileName, type QueuedEdit } from './edit';
import {
  EditStorageError,
  createEditStorage,
  type EditStorage,
  type KeyValueStorage,
} from './edit-storage';
import type { QueueChange } from './queue-changes';

export interface EditQueueState {
  /** The signed-in host's edits, in ascending order of `sequence`. */
  edits: QueuedEdit[];
  sendingEditId: string | null;
  /** The edit of the last attempt, if that attempt failed and will be repeated. */
  failedEditId: string | null;
  /** Consecutive failed attempts to send `failedEditId`. */
  failureCount: number;
  unreadableCount: number;
  hasLoadFailed: boolean;
}

interface OpenQueue {
  hostId: string;
  storage: EditStorage;
  isLoaded: boolean;
}

/** The queue's state, which changes only after the change is persisted. */
export interface EditStore {
  state: StoreApi<EditQueueState>;
  open: (hostId: string) => void;
  close: () => void;
  /**
   * Persists and applies the change that `planChange` returns. Calls run one at a time, in order.
   * @throws EditStorageError
   */
  changeQueue: (planChange: (edits: QueuedEdit[]) => QueueChange) => Promise<void>;
  /** Removes every stored entry, including the unreadable ones. */
  removeQueue: () => Promise<void>;
}

function applyChange(
  edits: QueuedEdit[],
  { written = [], removed = [] }: QueueChange,
): QueuedEdit[] {
  const changedIds = new Set([...written, ...removed].map(({ id }) => id));
  return [...edits.filter(({ id }) => !changedIds.has(id)), ...written].sort(
    (first, second) => first.sequence - second.sequence,
  );
}

export function createEditStore(storage: KeyValueStorage, photoStorage: PhotoStorage): EditStore {
  const state = createStore<EditQueueState>(() => ({
    edits: [],
    sendingEditId: null,
    failedEditId: null,
    failureCount: 0,
    unreadableCount: 0,
    hasLoadFailed: false,
  }));
  let openQueue: OpenQueue | null = null;
  let lastOperation: Promise<unknown> = Promise.resolve();

  function close(): void {
    openQueue = null;
    state.setState(state.getInitialState());
  }

  /** Ignores the result of an operation that outlived its host's session. */
  function setState(queue: OpenQueue, values: Partial<EditQueueState>): void {
    if (queue === openQueue) {
      state.setState(values);
    }
  }

  async function loadQueue(queue: OpenQueue): Promise<void> {
    try {
      setState(queue, { ...(await queue.storage.readQueue()), hasLoadFailed: false });
      queue.isLoaded = true;
    } catch (error) {
      setState(queue, { hasLoadFailed: true });
      throw error;
    }
  }

  function runExclusively(operation: (queue: OpenQueue) => Promise<void>): Promise<void> {
    const queue = openQueue;
    const result = lastOperation.then(async () => {
      try {
        if (queue && !queue.isLoaded) {
          await loadQueue(queue);
        }
        if (!queue || queue !== openQueue) {
          throw new Error('The edit queue is closed');
        }
        await operation(queue);
      } catch (cause) {
        throw new EditStorageError('The edit queue could not be read or written', { cause });
      }
    });
    // The caller receives the failure through `result`; it must not block later operations.
    lastOperation = result.catch(() => undefined);
    return result;
  }

  async function persistChange(queue: OpenQueue, change: QueueChange): Promise<void> {
    const { written = [], removed = [] } = change;
    if (written.length + removed.length === 0) {
      return;
    }
    for (const queuedEdit of written) {
      await queue.storage.writeEdit(queuedEdit);
    }
    await queue.storage.removeEdits(removed.map(({ id }) => id));
    setState(queue, { edits: applyChange(state.getState().edits, change) });

    // A file that cannot be deleted only wastes space, so it does not fail the change.
    await Promise.allSettled(
      removed.flatMap(({ edit }) =>
        edit.type === 'createPhoto'
          ? photoStorage.deleteFile(getPhotoFileName(edit.values.id))
          : [],
      ),
    );
  }

  return {
    state,
    close,
    open(hostId) {
      if (openQueue?.hostId !== hostId) {
        close();
        openQueue = { hostId, storage: createEditStorage(storage, hostId), isLoaded: false };
      }
    },
    changeQueue: (planChange) =>
      runExclusively((queue) => persistChange(queue, planChange(state.getState().edits))),
    removeQueue: () =>
      runExclusively(async (queue) => {
        await persistChange(queue, { removed: state.getState().edits });
        await queue.storage.removeQueue();
      }),
  };
}
