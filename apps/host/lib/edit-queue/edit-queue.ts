import type { StoreApi } from 'zustand/vanilla';

import type { Connectivity } from '../connectivity/connectivity';
import type { GuideCache } from '../guide/guide-cache';
import type { SessionStore } from '../session/session-store';
import { getPhotoFileName, type Edit, type PhotoValues } from './edit';
import { createEditSender } from './edit-sender';
import { EditStorageError, type KeyValueStorage } from './edit-storage';
import { createEditStore, type EditQueueState } from './edit-store';
import { planDiscard, planRetry } from './queue-changes';
import type { EditTransport } from './send-edit';
import { createSubmissions, type SubmissionOutcome } from './submissions';

interface SubmitOptions {
  /** The rejected edit that this one corrects. */
  replacesEditId?: string;
  isEditorOpen?: () => boolean;
}

/** The one write path for content. A method that cannot persist throws `EditStorageError`. */
export interface EditQueue {
  store: StoreApi<EditQueueState>;
  /** Resolves once the edit is persisted. */
  enqueueEdit: (edit: Edit) => Promise<void>;
  /** Copies the JPEG at `sourceUri` into photo storage and enqueues its upload. */
  enqueuePhoto: (propertyId: string, values: PhotoValues, sourceUri: string) => Promise<void>;
  /**
   * Enqueues an editor's edit and waits briefly for the server. A refusal in that time throws its
   * `ApiError`. The edit then leaves the queue, because the editor still holds the text, unless
   * the editor has closed or the edit replaces a rejected one.
   */
  submitEdit: (edit: Edit, options?: SubmitOptions) => Promise<SubmissionOutcome>;
  retryEdit: (editId: string) => Promise<void>;
  discardEdit: (editId: string) => Promise<void>;
  discardPropertyEdits: (propertyId: string) => Promise<void>;
  discardAllEdits: () => Promise<void>;
  /** Tries the waiting edits again without waiting for a backoff. Throws while still offline. */
  sendNow: () => Promise<void>;
  /** Loads a host's stored edits. A failure is reported as `hasLoadFailed`. */
  open: (hostId: string) => Promise<void>;
  close: () => void;
  /** Sends whenever the host is signed in and online, until the returned function is called. */
  start: () => () => void;
}

interface EditQueueDependencies {
  transport: EditTransport;
  storage: KeyValueStorage;
  guideCache: GuideCache;
  connectivity: Connectivity;
  sessionStore: SessionStore;
  createId: () => string;
}

export function createEditQueue(dependencies: EditQueueDependencies): EditQueue {
  const { transport, storage, guideCache, connectivity, sessionStore, createId } = dependencies;
  const { photoStorage } = transport;
  const store = createEditStore(storage, photoStorage);
  const submissions = createSubmissions();
  const sender = createEditSender({ store, transport, guideCache, submissions, canSend });
  let isStarted = false;

  function canSend(): boolean {
    const isSignedIn = sessionStore.getState().status === 'signedIn';
    return isStarted && isSignedIn && connectivity.store.getState().isOnline;
  }

  /**
   * Appends `edit` and returns its id. A replacement takes over the rejected edit's id, which the
   * server has not recorded, so that one storage write swaps the two.
   */
  async function appendEdit(edit: Edit, replacesEditId?: string): Promise<string> {
    let id = createId();
    await store.changeQueue((edits) => {
      id = edits.find((queued) => queued.id === replacesEditId && queued.rejection)?.id ?? id;
      const sequence = (edits.at(-1)?.sequence ?? 0) + 1;
      const createdAt = new Date().toISOString();
      return { written: [{ id, sequence, createdAt, edit, rejection: null }] };
    });
    return id;
  }

  async function enqueueEdit(edit: Edit): Promise<void> {
    await appendEdit(edit);
    sender.wake();
  }

  /** Every change loads the queue first, so an empty change is a load. */
  async function loadQueue(): Promise<void> {
    await store.changeQueue(() => ({})).catch(() => undefined);
  }

  return {
    store: store.state,
    enqueueEdit,
    async enqueuePhoto(propertyId, values, sourceUri) {
      const fileName = getPhotoFileName(values.id);
      try {
        await photoStorage.saveFile(fileName, sourceUri);
        await enqueueEdit({ type: 'createPhoto', propertyId, values });
      } catch (cause) {
        await Promise.allSettled([photoStorage.deleteFile(fileName)]);
        throw new EditStorageError(`The photo ${fileName} could not be queued`, { cause });
      }
    },
    async submitEdit(edit, { replacesEditId, isEditorOpen = () => true } = {}) {
      const editId = await appendEdit(edit, replacesEditId);
      const shouldKeepEdit = (): boolean => editId === replacesEditId || !isEditorOpen();
      const outcome = submissions.waitForOutcome(editId, shouldKeepEdit);
      sender.wake();
      return outcome;
    },
    async retryEdit(editId) {
      await store.changeQueue((edits) => planRetry(edits, editId));
      sender.skipBackoff();
    },
    async discardEdit(editId) {
      await store.changeQueue((edits) => planDiscard(edits, editId));
      // Otherwise the later edits would wait for the timeout of a discarded edit's request.
      const { sendingEditId, failedEditId } = store.state.getState();
      if (editId === (sendingEditId ?? failedEditId)) {
        sender.abort();
      }
      sender.skipBackoff();
    },
    discardPropertyEdits: (propertyId) =>
      store.changeQueue((edits) => ({
        removed: edits.filter(({ edit }) => edit.propertyId === propertyId),
      })),
    discardAllEdits: store.removeQueue,
    async sendNow() {
      await loadQueue();
      if (!connectivity.store.getState().isOnline) {
        await transport.api.GET('/health');
      }
      sender.skipBackoff();
    },
    async open(hostId) {
      store.open(hostId);
      await loadQueue();
    },
    close() {
      sender.abort();
      store.close();
    },
    start() {
      isStarted = true;
      const unsubscribeFromSession = sessionStore.subscribe(sender.skipBackoff);
      const unsubscribeFromConnectivity = connectivity.store.subscribe(sender.wake);
      sender.wake();
      return () => {
        isStarted = false;
        unsubscribeFromSession();
        unsubscribeFromConnectivity();
        sender.abort();
      };
    },
  };
}
