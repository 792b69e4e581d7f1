import {
  ApiError,
  computeBackoffMs,
  isInvalidTokenError,
  isTransientError,
} from '@porchlight/api-client';

import type { GuideCache } from '../guide/guide-cache';
import { isDelete, isWaiting, type QueuedEdit, type Rejection } from './edit';
import type { EditStore } from './edit-store';
import { planAcknowledgement, planRejection } from './queue-changes';
import { PhotoFileError, sendEdit, type EditTransport } from './send-edit';
import type { Submissions } from './submissions';

const RETRY_BACKOFF = { baseMs: 1_000, maxMs: 30_000 };
const IDLE_STATE = { sendingEditId: null, failedEditId: null, failureCount: 0 };

interface EditSenderDependencies {
  store: EditStore;
  transport: EditTransport;
  guideCache: GuideCache;
  submissions: Submissions;
  canSend: () => boolean;
}

export interface EditSender {
  /** Starts sending, unless a request is in flight or a backoff is running. */
  wake: () => void;
  /** Ends a running backoff and starts sending. */
  skipBackoff: () => void;
  /** Abandons the request in flight. Its edit stays queued. */
  abort: () => void;
}

/** Whether the server refused the edit itself, so that sending it again would not help. */
function isRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && !isTransientError(error) && !isInvalidTokenError(error);
}

/** Sends the waiting edits first in, first out, with one request in flight. */
export function createEditSender(dependencies: EditSenderDependencies): EditSender {
  const { store, transport, guideCache, submissions, canSend } = dependencies;
  let activeRun: AbortController | null = null;
  let backoffTimer: ReturnType<typeof setTimeout> | null = null;

  async function acknowledgeEdit(sent: QueuedEdit): Promise<void> {
    await store.changeQueue((edits) => planAcknowledgement(edits, sent));
    submissions.take(sent.id)?.resolve('saved');
  }

  function rejectEdit(sent: QueuedEdit, { code, fieldErrors }: Rejection): Promise<void> {
    return store.changeQueue((edits) => planRejection(edits, sent, { code, fieldErrors }));
  }

  async function handleRefusal(sent: QueuedEdit, error: ApiError): Promise<void> {
    void guideCache.refreshGuide(sent.edit.propertyId);
    if (error.status === 404 && isDelete(sent.edit)) {
      return acknowledgeEdit(sent);
    }
    const submission = submissions.take(sent.id);
    try {
      await (submission && !submission.shouldKeepEdit()
        ? store.changeQueue(() => ({ removed: [sent] }))
        : rejectEdit(sent, error));
    } finally {
      submission?.reject(error);
    }
  }

  async function deliverEdit(queuedEdit: QueuedEdit, signal: AbortSignal): Promise<void> {
    let failure: unknown = null;
    try {
      await guideCache.writeGuide(() => sendEdit(transport, queuedEdit, signal));
    } catch (error) {
      failure = error;
    }

    if (signal.aborted) {
      return;
    }
    if (failure === null) {
      return acknowledgeEdit(queuedEdit);
    }
    if (failure instanceof PhotoFileError) {
      return rejectEdit(queuedEdit, { code: 'photo_file_unreadable', fieldErrors: [] });
    }
    if (isRefusal(failure)) {
      return handleRefusal(queuedEdit, failure);
    }
    throw failure;
  }

  function startBackoff(error: unknown): void {
    const { sendingEditId, failedEditId, failureCount: previousCount } = store.state.getState();
    const failureCount = sendingEditId === failedEditId ? previousCount + 1 : 1;
    const retryAfterMs = error instanceof ApiError ? (error.retryAfterSeconds ?? 0) * 1_000 : 0;
    const delayMs = Math.max(retryAfterMs, computeBackoffMs(failureCount, RETRY_BACKOFF));
    backoffTimer = setTimeout(skipBackoff, delayMs);
    store.state.setState({ sendingEditId: null, failedEditId: sendingEditId, failureCount });
  }

  function findNextEdit(): QueuedEdit | undefined {
    return canSend() ? store.state.getState().edits.find(isWaiting) : undefined;
  }

  async function sendWaitingEdits({ signal }: AbortController): Promise<void> {
    try {
      for (let next = findNextEdit(); next && !signal.aborted; next = findNextEdit()) {
        store.state.setState({ sendingEditId: next.id });
        await deliverEdit(next, signal);
        if (!signal.aborted) {
          store.state.setState(IDLE_STATE);
        }
      }
    } catch (error) {
      // This includes a storage failure after the response: the idempotent request is repeated.
      if (!signal.aborted) {
        startBackoff(error);
      }
    }
    if (!signal.aborted) {
      activeRun = null;
      submissions.resolveAllAsQueued();
    }
  }

  function wake(): void {
    if (activeRun !== null) {
      return;
    }
    if (backoffTimer !== null) {
      submissions.resolveAllAsQueued();
      return;
    }
    activeRun = new AbortController();
    void sendWaitingEdits(activeRun);
  }

  function cancelBackoff(): void {
    if (backoffTimer !== null) {
      clearTimeout(backoffTimer);
      backoffTimer = null;
    }
  }

  function skipBackoff(): void {
    cancelBackoff();
    wake();
  }

  function abort(): void {
    cancelBackoff();
    activeRun?.abort();
    activeRun = null;
    store.state.setState(IDLE_STATE);
    submissions.resolveAllAsQueued();
  }

  return { wake, skipBackoff, abort };
}
