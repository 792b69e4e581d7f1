import { useMemo } from 'react';

import { useGuide } from '../guide/use-guide';
import { getItemId } from './edit';
import { getAreaSyncStatuses, getSyncStatus, type GuideArea, type SyncStatus } from './sync-status';
import { useEditQueue, usePropertyEdits } from './use-edit-queue';

export type { SyncStatus };

export function usePropertySyncStatus(propertyId: string): SyncStatus {
  return getSyncStatus(usePropertyEdits(propertyId));
}

/** Covers the edits of an item and its translations, or of a property's own fields. */
export function useItemSyncStatus(itemId: string): SyncStatus {
  return useEditQueue(({ edits }) =>
    getSyncStatus(
      edits.filter(
        ({ edit }) =>
          (edit.type === 'updateProperty' ? edit.propertyId : getItemId(edit)) === itemId,
      ),
    ),
  );
}

export function useTileSyncStatuses(propertyId: string): Record<GuideArea, SyncStatus> {
  const { guide } = useGuide(propertyId);
  const edits = usePropertyEdits(propertyId);
  return useMemo(() => getAreaSyncStatuses(guide, edits), [guide, edits]);
}
