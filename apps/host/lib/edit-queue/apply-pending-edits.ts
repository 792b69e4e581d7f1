import type {
  HostGuide,
  Language,
  PropertySummary,
  PropertyUpdate,
  Translation,
} from '@porchlight/api-client';

import type { TranslatableItem } from '../guide/translatable-item';
import { isWaiting, type QueuedEdit } from './edit';
import { buildOccasion, buildPhoto, buildPlace, buildSection } from './pending-items';
import {
  PENDING_TRANSLATION,
  buildManualTranslation,
  invalidateTranslations,
  updateItem,
} from './pending-translations';

type Collection = 'sections' | 'places' | 'photos' | 'occasions';
type ItemMapper = <Item extends TranslatableItem>(item: Item) => Item;

function mapItems(guide: HostGuide, mapItem: ItemMapper): HostGuide {
  return {
    ...guide,
    sections: guide.sections.map(mapItem),
    places: guide.places.map(mapItem),
    photos: guide.photos.map(mapItem),
    occasions: guide.occasions.map(mapItem),
  };
}

/** The guide already has the item if the server applied the edit but its response was lost. */
function addItem<Name extends Collection>(
  guide: HostGuide,
  collection: Name,
  item: HostGuide[Name][number],
): HostGuide {
  if (guide[collection].some(({ id }) => id === item.id)) {
    return guide;
  }
  const newItem = invalidateTranslations(item, guide.property.sourceLang);
  return { ...guide, [collection]: [...guide[collection], newItem] };
}

function setItemValues(
  guide: HostGuide,
  collection: Collection,
  { itemId, values }: { itemId: string; values: object },
): HostGuide {
  const items = guide[collection].map((item) =>
    item.id === itemId ? updateItem(item, values, guide.property.sourceLang) : item,
  );
  return { ...guide, [collection]: items };
}

function removeItem(guide: HostGuide, collection: Collection, itemId: string): HostGuide {
  return { ...guide, [collection]: guide[collection].filter(({ id }) => id !== itemId) };
}

/** Items that `orderedIds` lacks go last, in their current order. */
function reorderItems<Item extends { id: string; order: number }>(
  items: Item[],
  orderedIds: string[],
  firstOrder: number,
): Item[] {
  const indexesById = new Map(orderedIds.map((id, index) => [id, index]));
  const getIndex = ({ id }: Item): number => indexesById.get(id) ?? orderedIds.length;
  return [...items]
    .sort((first, second) => getIndex(first) - getIndex(second))
    .map((item, index) => ({ ...item, order: firstOrder + index }));
}

function reorderSections(guide: HostGuide, orderedIds: string[]): HostGuide {
  const builtIn = guide.sections.filter(({ kind }) => kind !== 'custom');
  const custom = guide.sections.filter(({ kind }) => kind === 'custom');
  return { ...guide, sections: [...builtIn, ...reorderItems(custom, orderedIds, builtIn.length)] };
}

function updateProperty(guide: HostGuide, values: PropertyUpdate): HostGuide {
  const property = { ...guide.property, ...values };
  if (property.sourceLang === guide.property.sourceLang) {
    return { ...guide, property };
  }
  return mapItems({ ...guide, property }, (item) =>
    invalidateTranslations(item, property.sourceLang),
  );
}

/** Only one photo has the role `welcome`, so the previous one joins the slideshow. */
function demoteOtherWelcomePhotos(guide: HostGuide, photoId: string): HostGuide {
  if (!guide.photos.some(({ id, role }) => id === photoId && role === 'welcome')) {
    return guide;
  }
  return {
    ...guide,
    photos: guide.photos.map((photo) =>
      photo.id !== photoId && photo.role === 'welcome' ? { ...photo, role: 'slideshow' } : photo,
    ),
  };
}

function deletePhoto(guide: HostGuide, photoId: string): HostGuide {
  const values = guide.property.coverPhotoId === photoId ? { coverPhotoId: null } : {};
  return mapItems(removeItem(updateProperty(guide, values), 'photos', photoId), (item) =>
    'photoId' in item && item.photoId === photoId ? { ...item, photoId: null } : item,
  );
}

function setTranslation(
  guide: HostGuide,
  { itemId, lang }: { itemId: string; lang: Language },
  buildTranslation: (item: TranslatableItem) => Translation,
): HostGuide {
  return mapItems(guide, (item) =>
    item.id === itemId && lang in item.translations
      ? { ...item, translations: { ...item.translations, [lang]: buildTranslation(item) } }
      : item,
  );
}

function applyEdit(guide: HostGuide, { edit, createdAt }: QueuedEdit): HostGuide {
  switch (edit.type) {
    case 'updateProperty':
      return updateProperty(guide, edit.values);
    case 'createSection':
      return addItem(guide, 'sections', buildSection(guide, edit.values, createdAt));
    case 'updateSection':
      return setItemValues(guide, 'sections', edit);
    case 'deleteSection':
      return removeItem(guide, 'sections', edit.itemId);
    case 'reorderSections':
      return reorderSections(guide, edit.orderedIds);
    case 'createPlace':
      return addItem(guide, 'places', buildPlace(guide, edit.values, createdAt));
    case 'updatePlace':
      return setItemValues(guide, 'places', edit);
    case 'deletePlace':
      return removeItem(guide, 'places', edit.itemId);
    case 'reorderPlaces':
      return { ...guide, places: reorderItems(guide.places, edit.orderedIds, 0) };
    case 'createPhoto':
      return demoteOtherWelcomePhotos(
        addItem(guide, 'photos', buildPhoto(guide, edit.values, createdAt)),
        edit.values.id,
      );
    case 'updatePhoto':
      return demoteOtherWelcomePhotos(setItemValues(guide, 'photos', edit), edit.itemId);
    case 'deletePhoto':
      return deletePhoto(guide, edit.itemId);
    case 'createOccasion':
      return addItem(guide, 'occasions', buildOccasion(guide, edit.values));
    case 'updateOccasion':
      return setItemValues(guide, 'occasions', edit);
    case 'deleteOccasion':
      return removeItem(guide, 'occasions', edit.itemId);
    case 'setTranslation':
      return setTranslation(guide, edit, (item) => buildManualTranslation(item, edit.values));
    case 'clearTranslation':
      return setTranslation(guide, edit, () => PENDING_TRANSLATION);
  }
}

/** Returns the guide that the server will hold once its waiting edits are sent. */
export function applyPendingEdits(guide: HostGuide, edits: QueuedEdit[]): HostGuide {
  return edits
    .filter((queued) => isWaiting(queued) && queued.edit.propertyId === guide.property.id)
    .reduce(applyEdit, guide);
}

/** The counterpart of `applyPendingEdits` for the properties list. */
export function applyPendingPropertyEdits(
  summaries: PropertySummary[],
  edits: QueuedEdit[],
): PropertySummary[] {
  const summariesById = new Map(summaries.map((summary) => [summary.id, summary]));
  for (const { edit } of edits.filter(isWaiting)) {
    const summary = summariesById.get(edit.propertyId);
    if (summary && edit.type === 'updateProperty') {
      summariesById.set(summary.id, { ...summary, ...edit.values });
    } else if (edit.type === 'deletePhoto' && summary?.coverPhotoId === edit.itemId) {
      summariesById.set(summary.id, { ...summary, coverPhotoId: null });
    }
  }
  return [...summariesById.values()];
}
