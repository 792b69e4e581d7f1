import { randomUUID } from 'node:crypto';
import type { HostGuide, SectionKind } from '@porchlight/api-client';

import type { Edit, QueuedEdit } from '../../apps/host/lib/edit-queue/edit';
import type { PropertyDriver } from '../../dev/api-driver';
import type { Phone } from './phone';

export type StoredEdit = Pick<QueuedEdit, 'edit'> &
  Partial<QueuedEdit> & { formatVersion?: number };

/** Each screen of a property: its name, its route, and a text field if it is an editor. */
export const GUIDE_SCREENS = [
  { name: 'dashboard', route: '' },
  { name: 'property-editor', route: 'edit', fieldLabel: 'Name' },
  { name: 'welcome', route: 'sections/:welcome', fieldLabel: 'Title' },
  { name: 'wifi', route: 'sections/:wifi', fieldLabel: 'Network name' },
  { name: 'rules', route: 'sections/:rules', fieldLabel: 'Title' },
  { name: 'checkout', route: 'sections/:checkout', fieldLabel: 'Title' },
  { name: 'custom-sections', route: 'sections' },
  { name: 'custom-section-editor', route: 'sections/:custom', fieldLabel: 'Title' },
  { name: 'places', route: 'places' },
  { name: 'place-map', route: 'places/map' },
  { name: 'place-search', route: 'places/search' },
  { name: 'place-editor', route: 'places/:place', fieldLabel: 'Your note (optional)' },
  { name: 'photos', route: 'photos' },
  { name: 'photo-editor', route: 'photos/:photo', fieldLabel: 'Caption' },
  { name: 'occasions', route: 'occasions' },
  { name: 'occasion-editor', route: 'occasions/:occasion', fieldLabel: 'Title' },
  { name: 'translations', route: 'translations' },
  { name: 'translation-editor', route: 'translations/:checkout?lang=fr', fieldLabel: 'Text' },
  { name: 'kiosk', route: 'kiosk' },
  { name: 'pairing', route: 'replace-kiosk' },
  { name: 'preview', route: 'preview' },
  { name: 'copy', route: 'copy' },
];

/** Returns the id of the first item of each kind. */
function selectItemIds({ sections, places, photos, occasions }: HostGuide) {
  const findSectionId = (kind: SectionKind) =>
    sections.find((section) => section.kind === kind)!.id;
  return {
    welcome: findSectionId('welcome'),
    wifi: findSectionId('wifi'),
    rules: findSectionId('rules'),
    checkout: findSectionId('checkout'),
    custom: findSectionId('custom'),
    place: places[0]!.id,
    photo: photos[0]!.id,
    occasion: occasions[0]!.id,
  };
}

/** Opens a route of `GUIDE_SCREENS`, with item ids of `guide` for its placeholders. */
export async function openGuideRoute(phone: Phone, guide: HostGuide, route: string): Promise<void> {
  const itemIds: Record<string, string> = selectItemIds(guide);
  const path = route.replace(/:(\w+)/, (_, kind) => itemIds[kind]!);
  await phone.openLink(`/properties/${guide.property.id}/${path}`);
}

/** Returns one edit for each editor of `GUIDE_SCREENS`. */
export function buildEditPerEditor(guide: HostGuide): Edit[] {
  const propertyId = guide.property.id;
  const { place, photo, occasion, ...sectionIds } = selectItemIds(guide);
  const body = 'Call us if anything is unclear.';
  return [
    { type: 'updateProperty', propertyId, values: { name: 'Casa do Farol Velho' } },
    ...Object.values(sectionIds).map((itemId): Edit => ({
      type: 'updateSection',
      propertyId,
      itemId,
      values: { body },
    })),
    { type: 'updatePlace', propertyId, itemId: place, values: { hostNote: 'Sit outside.' } },
    { type: 'updatePhoto', propertyId, itemId: photo, values: { caption: 'At sunset' } },
    { type: 'updateOccasion', propertyId, itemId: occasion, values: { title: 'Parabéns!' } },
    {
      type: 'setTranslation',
      propertyId,
      itemId: sectionIds.checkout,
      lang: 'fr',
      values: { body: 'Appelez-nous en cas de doute.' },
    },
  ];
}

/** Writes `edits` to the phone's storage, as an earlier session would have left them. */
export async function storeEdits(phone: Phone, property: PropertyDriver, edits: StoredEdit[]) {
  const { ownerUid } = (await property.getGuide()).property;
  const entries = edits.map((values, sequence) => {
    const id = randomUUID();
    const createdAt = new Date(Date.now() - (edits.length - sequence) * 7 * 60_000).toISOString();
    const entry = { formatVersion: 1, id, sequence, createdAt, rejection: null, ...values };
    return [`editQueue/${ownerUid}/${id}`, JSON.stringify(entry)];
  });
  await phone.page.evaluate(
    (pairs) => pairs.forEach(([key, json]) => localStorage.setItem(key, json)),
    entries,
  );
}
