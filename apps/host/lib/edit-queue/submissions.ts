import type { ApiError } from '@porchlight/api-client';

const SUBMISSION_TIMEOUT_MS = 2_000;

export type SubmissionOutcome = 'saved' | 'queued';

interface Submission {
  /** Whether a refused edit stays in the queue as rejected, instead of being removed. */
  shouldKeepEdit: () => boolean;
  resolve: (outcome: SubmissionOutcome) => void;
  reject: (error: ApiError) => void;
}

/** The open editors that wait briefly for the server's answer to their edit. */
export interface Submissions {
  waitForOutcome: (editId: string, shouldKeepEdit: () => boolean) => Promise<SubmissionOutcome>;
  /** Stops the timeout of an edit's submission and hands it to the caller to settle. */
  take: (editId: string) => Submission | undefined;
  resolveAllAsQueued: () => void;
}

export function createSubmissions(): Submissions {
  const submissions = new Map<string, Submission & { timer: ReturnType<typeof setTimeout> }>();

  function take(editId: string): Submission | undefined {
    const submission = submissions.get(editId);
    submissions.delete(editId);
    clearTimeout(submission?.timer);
    return submission;
  }

  return {
    take,
    waitForOutcome: (editId, shouldKeepEdit) =>
      new Promise((resolve, reject) => {
        const timer = setTimeout(() => take(editId)?.resolve('queued'), SUBMISSION_TIMEOUT_MS);
        submissions.set(editId, { shouldKeepEdit, resolve, reject, timer });
      }),
    resolveAllAsQueued() {
      for (const editId of [...submissions.keys()]) {
        take(editId)?.resolve('queued');
      }
    },
  };
}
