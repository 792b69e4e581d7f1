import type { HostGuide, SectionKind } from '@porchlight/api-client';

import { getItemId, isWaiting, type Edit, type QueuedEdit } from './edit';
import type { EditQueueState } from './edit-store';

const BLOCKING_FAILURE_COUNT = 3;

export type SyncStatus = 'synced' | 'unsynced' | 'rejected';

/** A part of the guide that has its own dashboard tile. */
export type GuideArea = SectionKind | 'places' | 'photos' | 'occasions';

/** A rejected edit outranks a waiting one, because it needs the host's attention. */
export function getSyncStatus(edits: QueuedEdit[]): SyncStatus {
  if (edits.length === 0) {
    return 'synced';
  }
  return edits.every(isWaiting) ? 'unsynced' : 'rejected';
}

/**
 * Returns the waiting edit that keeps failing and thereby blocks the later ones. The phone may
 * count as offline meanwhile, because a proxy's error page is not an answer from the API.
 */
export function selectBlockingEdit(state: EditQueueState): QueuedEdit | undefined {
  const firstEdit = state.edits.find(isWaiting);
  const isBlocking =
    firstEdit?.id === state.failedEditId && state.failureCount >= BLOCKING_FAILURE_COUNT;
  return isBlocking ? firstEdit : undefined;
}

const AREAS_BY_EDIT_TYPE: Record<Edit['type'], GuideArea | null> = {
  updateProperty: null,
  createSection: 'custom',
  updateSection: 'custom',
  deleteSection: 'custom',
  reorderSections: 'custom',
  createPlace: 'places',
  updatePlace: 'places',
  deletePlace: 'places',
  reorderPlaces: 'places',
  createPhoto: 'photos',
  updatePhoto: 'photos',
  deletePhoto: 'photos',
  createOccasion: 'occasions',
  updateOccasion: 'occasions',
  deleteOccasion: 'occasions',
  setTranslation: null,
  clearTranslation: null,
};

/** Returns a function that finds the area of an edit of `guide`. */
export function createAreaLookup(guide: HostGuide | undefined): (edit: Edit) => GuideArea | null {
  const areasByItemId = new Map<string | null, GuideArea>();
  guide?.sections.forEach(({ id, kind }) => areasByItemId.set(id, kind));
  for (const area of ['places', 'photos', 'occasions'] as const) {
    guide?.[area].forEach(({ id }) => areasByItemId.set(id, area));
  }
  return (edit) => areasByItemId.get(getItemId(edit)) ?? AREAS_BY_EDIT_TYPE[edit.type];
}

export function getAreaSyncStatuses(
  guide: HostGuide | undefined,
  propertyEdits: QueuedEdit[],
): Record<GuideArea, SyncStatus> {
  const findArea = createAreaLookup(guide);
  const getAreaStatus = (area: GuideArea): SyncStatus =>
    getSyncStatus(propertyEdits.filter(({ edit }) => findArea(edit) === area));
  return {
    welcome: getAreaStatus('welcome'),
    wifi: getAreaStatus('wifi'),
    rules: getAreaStatus('rules'),
    checkout: getAreaStatus('checkout'),
    custom: getAreaStatus('custom'),
    places: getAreaStatus('places'),
    photos: getAreaStatus('photos'),
    occasions: getAreaStatus('occasions'),
  };
}
