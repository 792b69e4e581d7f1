import type { HostGuide } from '@porchlight/api-client';

import { getItemId, isCreate, isDelete, type Edit } from '@/lib/edit-queue/edit';
import { createAreaLookup, type GuideArea } from '@/lib/edit-queue/sync-status';
import { findTranslatableItem } from '@/lib/guide/translatable-item';

const NAME_FIELDS = ['title', 'name'];
const TEXT_FIELDS = ['wifiSsid', 'wifiPassword', 'body', 'message', 'hostNote', 'caption', 'items'];

export interface EditDescription {
  area: GuideArea | 'property';
  action: 'created' | 'updated' | 'deleted' | 'reordered' | 'translated' | 'retranslated';
  /** The item's own name or title. Empty if it has none. */
  itemName: string;
  /** What the host typed, besides `itemName`. */
  text: string;
  /** Whether the edit's item is on the server or in the queue, so that an editor can open it. */
  hasTarget: boolean;
}

function joinTexts(values: object | undefined, fields: string[]): string {
  const valuesByField: Record<string, unknown> = { ...values };
  return fields
    .flatMap((field) => valuesByField[field])
    .filter((value) => typeof value === 'string' && value !== '')
    .join('\n');
}

function getAction(edit: Edit): EditDescription['action'] {
  if (isCreate(edit)) return 'created';
  if (isDelete(edit)) return 'deleted';
  if ('orderedIds' in edit) return 'reordered';
  if (edit.type === 'setTranslation') return 'translated';
  return edit.type === 'clearTranslation' ? 'retranslated' : 'updated';
}

/**
 * @param serverGuide The guide without pending edits, which still has the items being deleted.
 * @param queuedCreate The queued edit that creates the same item, if there is one.
 */
export function describeEdit(
  edit: Edit,
  serverGuide: HostGuide | undefined,
  queuedCreate: Edit | undefined,
): EditDescription {
  const itemId = getItemId(edit);
  const item =
    (serverGuide && findTranslatableItem(serverGuide, itemId)) ??
    (queuedCreate && isCreate(queuedCreate) ? queuedCreate.values : undefined);
  const values = 'values' in edit ? edit.values : undefined;
  const isNamedByValues = itemId !== null && edit.type !== 'setTranslation';

  return {
    area: createAreaLookup(serverGuide)(queuedCreate ?? edit) ?? 'property',
    action: getAction(edit),
    itemName: joinTexts({ ...item, ...(isNamedByValues && values) }, NAME_FIELDS),
    text: joinTexts(values, isNamedByValues ? TEXT_FIELDS : [...NAME_FIELDS, ...TEXT_FIELDS]),
    hasTarget: itemId === null || item !== undefined,
  };
}
