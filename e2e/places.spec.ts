import { LIMITS } from '@porchlight/api-client';

import { sendControlRequest, type PropertyDriver } from '../dev/api-driver';
import { expect, test } from './support/fixtures';
import {
  createNumberedPlaces,
  getPlaceHandles,
  openLocalGuide,
  searchPlaces,
  setPin,
} from './support/places';

async function listPlaceNames(property: PropertyDriver) {
  return (await property.getGuide()).places.map(({ name }) => name);
}

test('acceptance check 6: a suggested café shows its card, and saving adds it to the list', async ({
  phone,
  property,
}) => {
  await openLocalGuide(phone, property);
  await searchPlaces(phone, 'cafe');

  await phone.tap('Café Andorinha');

  await expect(phone.page.getByRole('heading', { name: 'Café Andorinha' })).toBeVisible();
  await expect(phone.getByText('Praça das Andorinhas 3, 8600-540 Lagos')).toBeVisible();
  await expect(phone.getByText('08:30–17:00')).toBeVisible();
  await expect(phone.getByText('4.5 (167)')).toBeVisible();
  const photo = phone.page.getByRole('button', { name: 'Photo 1 of 2' }).locator('img');
  await expect(photo).toHaveJSProperty('naturalWidth', 1920);

  await phone.tap('Save');

  await expect(getPlaceHandles(phone)).toHaveAccessibleName('Reorder Café Andorinha');
  await expect.poll(() => listPlaceNames(property)).toEqual(['Café Andorinha']);
});

test('acceptance check 7: adding the same place again shows "Already in your guide"', async ({
  phone,
  property,
}) => {
  await openLocalGuide(phone, property);
  await searchPlaces(phone, 'andorinha');
  await phone.tap('Café Andorinha');
  await phone.tap('Save');

  await searchPlaces(phone, 'andorinha');
  await phone.tap('Café Andorinha');

  await expect(phone.getByText('Already in your guide')).toBeVisible();
  expect(await listPlaceNames(property)).toEqual(['Café Andorinha']);
});

test('three places are added without leaving the search', async ({ phone, property }) => {
  const names = ['Café Andorinha', 'Gruta Azul', 'Farol Velho'];
  await openLocalGuide(phone, property);
  await phone.tap('Add a place');

  for (const name of names) {
    await phone.getField('Search for a place').fill(name);
    await phone.tap(`Add ${name}`);
    await expect(phone.page.getByRole('button', { name })).toContainText(['In your guide']);
  }

  await expect.poll(() => listPlaceNames(property)).toEqual(names);
});

test('the list scrolls to a place that was just added', async ({ phone, property }) => {
  await createNumberedPlaces(property, 15);
  await openLocalGuide(phone, property);
  await searchPlaces(phone, 'andorinha');
  await phone.tap('Café Andorinha');

  await phone.tap('Save');

  await expect(getPlaceHandles(phone).last()).toHaveAccessibleName('Reorder Café Andorinha');
  await expect(getPlaceHandles(phone).last()).toBeInViewport();
});

test('a reorder under a filter leaves the hidden places at their indexes', async ({
  phone,
  property,
}) => {
  await property.createPlace({ name: 'Tavern', category: 'restaurant' });
  await property.createPlace({ name: 'Meadow', category: 'park' });
  await property.createPlace({ name: 'Bistro', category: 'restaurant' });
  await property.createPlace({ name: 'Castle', category: 'attraction' });
  await openLocalGuide(phone, property);
  await phone.tap(/^Restaurant$/);
  await expect(getPlaceHandles(phone)).toHaveCount(2);

  await phone.dragRow('Bistro', 'Tavern');

  await expect
    .poll(() => listPlaceNames(property))
    .toEqual(['Bistro', 'Meadow', 'Tavern', 'Castle']);
});

test('a place added by hand while offline reaches the server with its pin', async ({
  phone,
  property,
}) => {
  await openLocalGuide(phone, property);
  await phone.setOffline(true);
  await searchPlaces(phone, 'Bench above the cliffs');
  await phone.tap('Add by hand');
  await setPin(phone);
  const [lat, lng] = (await phone.getField('Coordinates').inputValue()).split(', ').map(Number);
  await phone.tap('Save');
  await expect(phone.getByText('Unsynced')).toBeVisible();

  await phone.setOffline(false);

  await expect(phone.getByText('Unsynced')).toBeHidden();
  expect((await property.getGuide()).places).toMatchObject([
    { name: 'Bench above the cliffs', providerPlaceId: null, category: 'hidden_gem', lat, lng },
  ]);
});

test('Retry loads the card after a provider failure', async ({ phone, property, server }) => {
  await openLocalGuide(phone, property);
  await searchPlaces(phone, 'andorinha');
  await expect(phone.getByText('Café Andorinha')).toBeVisible();
  await sendControlRequest(server.url, 'PUT', '/dev/place-provider', { isFailing: true });
  await phone.tap('Café Andorinha');
  await expect(phone.getByText("Couldn't load place")).toBeVisible();
  await sendControlRequest(server.url, 'PUT', '/dev/place-provider', {});

  await phone.tap('Retry');

  await expect(phone.page.getByRole('heading', { name: 'Café Andorinha' })).toBeVisible();
});

test('Preview shows a suggestion before it is saved', async ({ phone, property }) => {
  await openLocalGuide(phone, property);
  await searchPlaces(phone, 'andorinha');
  await phone.tap('Café Andorinha');
  await expect(phone.getField('Your note (optional)')).toBeVisible();

  await phone.tap('Preview');

  await expect(phone.getByText('Draft')).toBeVisible();
  await expect(phone.page.getByRole('heading', { name: 'Café Andorinha' })).toBeVisible();
  expect(await listPlaceNames(property)).toEqual([]);
});

test("the TV shows a saved place's note and weekdays in the guest's language", async ({
  phone,
  property,
  tv,
}) => {
  await tv.pairWith(property);
  await openLocalGuide(phone, property);
  await searchPlaces(phone, 'andorinha');
  await phone.tap('Café Andorinha');
  await phone.getField('Your note (optional)').fill('Sit on the square.');
  await phone.tap('Save');

  await tv.pressButton('English');
  await tv.pressButton('Français');
  await tv.pressButton('À proximité');
  await tv.page.getByRole('button', { name: /Café Andorinha/ }).click();

  await expect(tv.getHeading('Café Andorinha')).toBeVisible();
  await expect(tv.page.getByText(/lun\.?–sam/i)).toBeVisible();
  await expect(tv.page.getByText('[fr] Sit on the square.')).toBeVisible();
});

test.describe('with 200 places', () => {
  const PLACE_COUNT = LIMITS.maxPlacesPerProperty;

  test.beforeEach(({ property }) => createNumberedPlaces(property, PLACE_COUNT));

  test('the list renders only the rows near the screen', async ({ phone, property }) => {
    await openLocalGuide(phone, property);
    const firstRow = phone.getByText(/^Place 1$/);
    await firstRow.hover();

    await expect(async () => {
      await phone.page.mouse.wheel(0, 3000);
      await expect(phone.getByText(`Place ${PLACE_COUNT}`)).toBeInViewport({ timeout: 250 });
    }).toPass({ intervals: [0] });

    await expect.poll(() => getPlaceHandles(phone).count()).toBeLessThan(PLACE_COUNT / 2);
  });

  test('the list downloads only thumbnails', async ({ phone, property }) => {
    const photoId = await property.createPhoto();
    const [firstPlace] = (await property.getGuide()).places;
    await property.host.api.PATCH('/v1/properties/{propertyId}/places/{placeId}', {
      params: { path: { propertyId: property.id, placeId: firstPlace!.id } },
      body: { photoId },
    });
    const imageUrls: string[] = [];
    phone.page.on('request', (request) => {
      if (/\/(place-photos\?|photos\/)/.test(request.url())) imageUrls.push(request.url());
    });

    await openLocalGuide(phone, property);
    await expect.poll(() => imageUrls.join()).toContain(`/photos/${photoId}/`);
    await expect.poll(() => imageUrls.join()).toContain('photoRef=market');

    expect(imageUrls.filter((url) => !url.endsWith('thumbnail'))).toEqual([]);
  });
});
