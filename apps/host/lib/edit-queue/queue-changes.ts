import {
  getItemId,
  isCreate,
  isDelete,
  isUpdate,
  isWaiting,
  type Edit,
  type QueuedEdit,
  type Rejection,
} from './edit';

/** A change to the queue. `written` is stored first, so an interruption in between loses nothing. */
export interface QueueChange {
  written?: QueuedEdit[];
  removed?: QueuedEdit[];
}

const SUPERSEDED: Rejection = { code: 'superseded', fieldErrors: [] };

/** Returns a key for each value that `edit` overwrites. */
function listOverwrittenValues(edit: Edit): string[] {
  const targetId = getItemId(edit) ?? edit.propertyId;
  if (isUpdate(edit)) {
    return Object.keys(edit.values).map((field) => `${targetId}.${field}`);
  }
  if ('lang' in edit) {
    return [`${targetId}.translations.${edit.lang}`];
  }
  return 'orderedIds' in edit ? [`${targetId}.${edit.type}`] : [];
}

function hasCommonValue(first: Edit, second: Edit): boolean {
  const firstKeys = listOverwrittenValues(first);
  return listOverwrittenValues(second).some((key) => firstKeys.includes(key));
}

function filterItemEdits(edits: QueuedEdit[], target: Edit): QueuedEdit[] {
  const itemId = getItemId(target);
  return edits.filter(({ edit }) => getItemId(edit) === itemId);
}

/**
 * The server applied `sent`. An earlier edit that is still queued was skipped as rejected; if it
 * sets one of the same values, it is superseded, because Retry would now undo the later edit.
 */
export function planAcknowledgement(edits: QueuedEdit[], sent: QueuedEdit): QueueChange {
  const earlierEdits = edits.filter(({ sequence }) => sequence < sent.sequence);
  if (isDelete(sent.edit)) {
    return { removed: [...filterItemEdits(earlierEdits, sent.edit), sent] };
  }
  return {
    written: earlierEdits
      .filter(({ edit }) => hasCommonValue(edit, sent.edit))
      .map((queuedEdit) => ({ ...queuedEdit, rejection: SUPERSEDED })),
    removed: [sent],
  };
}

/**
 * The server refused `sent`. A refused create absorbs the queued updates of its item, which could
 * only fail too, so the host finds one entry that has their latest text.
 */
export function planRejection(
  edits: QueuedEdit[],
  sent: QueuedEdit,
  rejection: Rejection,
): QueueChange {
  if (!edits.some(({ id }) => id === sent.id)) {
    return {};
  }
  if (!isCreate(sent.edit)) {
    return { written: [{ ...sent, rejection }] };
  }
  const updates = filterItemEdits(edits, sent.edit).filter(
    ({ edit, sequence }) => isUpdate(edit) && sequence > sent.sequence,
  );
  const values = { ...sent.edit.values };
  for (const { edit } of updates) {
    Object.assign(values, isUpdate(edit) && edit.values);
  }
  return {
    written: [{ ...sent, edit: { ...sent.edit, values } as Edit, rejection }],
    removed: updates,
  };
}

export function canRetry({ rejection }: QueuedEdit): boolean {
  return rejection?.code !== 'superseded' && rejection?.code !== 'photo_file_unreadable';
}

/**
 * A retried edit keeps its sequence. It is superseded instead if a later waiting edit sets one of
 * the same values: the server may have applied that edit already, and would ignore its repetition.
 */
export function planRetry(edits: QueuedEdit[], editId: string): QueueChange {
  const retried = edits.find(({ id, rejection }) => id === editId && rejection);
  if (!retried || !canRetry(retried)) {
    return {};
  }
  const isSuperseded = edits
    .filter((queued) => isWaiting(queued) && queued.sequence > retried.sequence)
    .some(({ edit }) => hasCommonValue(edit, retried.edit));
  return { written: [{ ...retried, rejection: isSuperseded ? SUPERSEDED : null }] };
}

/** Discarding a create also discards the other edits of its item. */
export function planDiscard(edits: QueuedEdit[], editId: string): QueueChange {
  const discarded = edits.find(({ id }) => id === editId);
  if (!discarded) {
    return {};
  }
  return {
    removed: isCreate(discarded.edit) ? filterItemEdits(edits, discarded.edit) : [discarded],
  };
}
