import type { HostGuide, PlaceCreate } from '@porchlight/api-client';
import { router, useLocalSearchParams } from 'expo-router';

import { useEditor, type Editor } from '@/lib/forms/use-editor';

import { mapCoordinateFieldName, resolveCoordinates } from './coordinates';
import { showDuplicateMessage } from './duplicate-message';
import { selectPlaceValues, type PlaceDraft, type PlaceValues } from './place-values';

export interface PlaceEditorOptions {
  guide: HostGuide;
  /** `undefined` for a new place. */
  placeId?: string;
  /** Stands for the place while it is not in `guide`: before its save, or after its deletion. */
  draft: PlaceDraft;
}

/** Merges the form's `changes` into `draft`. A place without a pin yet is at the property. */
export function mergePlaceChanges(
  { property }: HostGuide,
  draft: PlaceDraft & { id: string },
  changes: Partial<PlaceValues>,
): PlaceCreate {
  const { name, category } = selectPlaceValues(draft);
  const { lat, lng } = property;
  return { name, category, lat, lng, ...draft, ...resolveCoordinates(changes) };
}

export function usePlaceEditor({ guide, placeId, draft }: PlaceEditorOptions): Editor<PlaceValues> {
  const { editId } = useLocalSearchParams<{ editId?: string }>();
  const propertyId = guide.property.id;
  const isOpenedFromSearch = placeId === undefined && editId === undefined;

  return useEditor({
    guide,
    itemId: placeId,
    selectValues: ({ places }, itemId) =>
      selectPlaceValues(places.find(({ id }) => id === itemId) ?? draft),
    buildEdit: ({ itemId, changes }) =>
      // A new place's editor stays open if the host types during its first save.
      placeId === undefined && !guide.places.some(({ id }) => id === itemId)
        ? {
            type: 'createPlace',
            propertyId,
            values: mergePlaceChanges(guide, { ...draft, id: itemId }, changes),
          }
        : { type: 'updatePlace', propertyId, itemId, values: resolveCoordinates(changes) },
    getFieldName: mapCoordinateFieldName,
    onSaved: () =>
      isOpenedFromSearch ? router.dismissTo(`/properties/${propertyId}/places`) : router.back(),
    onRefused: ({ code }) => {
      if (code === 'duplicate_place') showDuplicateMessage();
    },
  });
}
