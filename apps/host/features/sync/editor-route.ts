import type { Href } from 'expo-router';

import { getItemId, type Edit, type QueuedEdit } from '@/lib/edit-queue/edit';

const COLLECTIONS_BY_EDIT_TYPE: Partial<Record<Edit['type'], string>> = {
  createSection: 'sections',
  updateSection: 'sections',
  createPlace: 'places',
  updatePlace: 'places',
  createOccasion: 'occasions',
  updateOccasion: 'occasions',
  updatePhoto: 'photos',
};

function getEditorPath({ edit, rejection }: QueuedEdit): string | null {
  if (edit.type === 'updateProperty') return 'edit';
  if (edit.type === 'setTranslation') return `translations/${edit.itemId}`;
  const collection = COLLECTIONS_BY_EDIT_TYPE[edit.type];
  if (!collection) return null;
  // A waiting create already shows in the guide, so it opens like any other item.
  const isNewItem = rejection !== null && !('itemId' in edit);
  return `${collection}/${isNewItem ? 'new' : getItemId(edit)}`;
}

/** Returns the route of the editor for an edit's text, or null if the edit has none. */
export function getEditorRoute(queuedEdit: QueuedEdit): Href | null {
  const { id, edit, rejection } = queuedEdit;
  const path = getEditorPath(queuedEdit);
  if (path === null) return null;
  return {
    pathname: `/properties/${edit.propertyId}/${path}`,
    params: { ...('lang' in edit && { lang: edit.lang }), ...(rejection && { editId: id }) },
  };
}
