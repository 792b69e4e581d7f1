import type { HostGuide } from '@porchlight/api-client';

import { applyPendingEdits } from './apply-pending-edits';
import type { QueuedEdit } from './edit';

const lastResults = new WeakMap<HostGuide, { edits: QueuedEdit[]; guide: HostGuide }>();

/**
 * A memoized `applyPendingEdits`. Every mounted screen shares one result, and a queue that only
 * grew costs only its new edits.
 */
export function selectPendingGuide(serverGuide: HostGuide, edits: QueuedEdit[]): HostGuide {
  const last = lastResults.get(serverGuide);
  const guide = last?.edits.every((queuedEdit, index) => queuedEdit === edits[index])
    ? applyPendingEdits(last.guide, edits.slice(last.edits.length))
    : applyPendingEdits(serverGuide, edits);
  lastResults.set(serverGuide, { edits, guide });
  return guide;
}
