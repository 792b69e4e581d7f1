import { expect, type Locator } from '@playwright/test';

import type { PropertyDriver } from '../../dev/api-driver';
import type { Phone } from './phone';

export async function openLocalGuide(
  phone: Phone,
  property: Parameters<Phone['openProperty']>[0],
): Promise<void> {
  await phone.openProperty(property);
  await phone.tap('Local guide,');
}

/** Opens the search from the list and types `query`. */
export async function searchPlaces(phone: Phone, query: string): Promise<void> {
  await phone.tap('Add a place');
  await phone.getField('Search for a place').fill(query);
}

/** Returns the drag handles of the list's rendered rows, each named "Reorder <place>". */
export function getPlaceHandles({ page }: Phone): Locator {
  return page.getByRole('button', { name: /^Reorder / });
}

/** Sets the pin of the open editor, off the map's center. */
export async function setPin(phone: Phone): Promise<void> {
  await phone.tap('Set the pin');
  await phone.page.getByLabel('Map for the pin').click({ position: { x: 90, y: 140 } });
  await phone.tap('Done');
  await expect(phone.page.getByRole('dialog')).toBeHidden();
}

/** Adds places named "Place 1" and so on, each with a picture from the provider. */
export async function createNumberedPlaces(property: PropertyDriver, count: number): Promise<void> {
  const pictures = ['cafe', 'cove', 'lighthouse', 'park', 'market'];
  for (let index = 0; index < count; index++) {
    await property.createPlace({
      name: `Place ${index + 1}`,
      photoRefs: [pictures[index % pictures.length]!],
      lat: 37.104 + index / 1000,
    });
  }
}
