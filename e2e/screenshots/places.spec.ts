import { LIMITS } from '@porchlight/api-client';

import { DEMO_CREDENTIALS } from '../../dev/api-driver';
import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';
import { SMALL_GERMAN_PHONE } from '../support/phone';
import { createNumberedPlaces, openLocalGuide, searchPlaces, setPin } from '../support/places';
import { holdRequests, refuseRequests, repeatToLength } from '../support/scenarios';

const DEMO_PROPERTY = { name: 'Casa do Farol', host: { credentials: DEMO_CREDENTIALS } };
const SUGGESTIONS_URL = '**/place-suggestions?*';
const DETAILS_URL = '**/place-details?*';
const PROVIDER_FAILURE = { status: 502, code: 'place_provider_unavailable' } as const;

test('list, filter and map', async ({ phone }) => {
  await openLocalGuide(phone, DEMO_PROPERTY);
  await expect(phone.getByText('Café da Maré')).toBeVisible();
  await captureScreen(phone, 'places/list');

  await phone.tap('Map');
  await phone.tap(/^Farol Velho$/);
  await captureScreen(phone, 'places/map');

  await phone.tap('Back');
  await phone.tap(/^Attraction$/);
  await expect(phone.getByText('Café da Maré')).toBeHidden();
  await captureScreen(phone, 'places/list-filtered');
});

test('editor of a saved place', async ({ phone }) => {
  await openLocalGuide(phone, DEMO_PROPERTY);
  await phone.getByText('Café da Maré').click();
  await expect(phone.getField('Your note (optional)')).toBeVisible();
  await captureScreen(phone, 'places/editor');

  await phone.tap(/^\d reviews/);
  await captureScreen(phone, 'places/reviews');
  await phone.tap('Close');

  await phone.tap('Photo 1 of');
  await captureScreen(phone, 'places/gallery');
  await phone.page
    .getByRole('dialog')
    .getByRole('button', { name: /^Close/ })
    .click();

  await phone.tap('Edit name and location');
  await captureScreen(phone, 'places/editor-location');

  await phone.page.getByRole('button', { name: 'Delete place' }).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'places/editor-end');
  await phone.tap('Delete place');
  await captureScreen(phone, 'places/delete');
});

test('outdated details', async ({ phone }) => {
  await openLocalGuide(phone, DEMO_PROPERTY);
  await phone.tap('Farol Velho');
  await expect(phone.getByText('Refresh details')).toBeVisible();
  await captureScreen(phone, 'places/refresh');

  await refuseRequests(phone, 'POST', '**/refresh', PROVIDER_FAILURE);
  await phone.tap('Refresh details');
  await expect(phone.getByText("Couldn't load place")).toBeVisible();
  await captureScreen(phone, 'places/refresh-error');
});

test('search', async ({ phone }) => {
  await openLocalGuide(phone, DEMO_PROPERTY);
  await phone.tap('Add a place');
  const field = phone.getField('Search for a place');
  await expect(field).toBeVisible();
  await captureScreen(phone, 'places/search-idle');

  const release = await holdRequests(phone, 'GET', SUGGESTIONS_URL);
  await field.fill('cafe');
  await expect(phone.page.getByRole('progressbar')).toBeVisible();
  await captureScreen(phone, 'places/search-loading');
  release();
  await expect(phone.getByText('In your guide')).toBeVisible();
  await captureScreen(phone, 'places/search-results');

  await phone.tap('Café da Maré');
  await expect(phone.getByText('Already in your guide')).toBeVisible();
  await captureScreen(phone, 'places/search-duplicate');
});

test('search without results', async ({ phone, property }) => {
  await openLocalGuide(phone, property);
  await searchPlaces(phone, 'Xylophone');
  await expect(phone.getByText('No place found')).toBeVisible();
  await captureScreen(phone, 'places/search-no-match');

  const refusal = { status: 429, code: 'rate_limited', retryAfterSeconds: 40 } as const;
  await refuseRequests(phone, 'GET', SUGGESTIONS_URL, refusal);
  await phone.getField('Search for a place').fill('praia');
  await expect(phone.getByText(/40 seconds/)).toBeVisible();
  await captureScreen(phone, 'places/search-rate-limited');
});

test('card of a suggestion', async ({ phone, property }) => {
  await openLocalGuide(phone, property);
  await searchPlaces(phone, 'andorinha');
  const stopRefusing = await refuseRequests(phone, 'GET', DETAILS_URL, PROVIDER_FAILURE);
  await phone.tap('Café Andorinha');
  await expect(phone.getByText("Couldn't load place")).toBeVisible();
  await captureScreen(phone, 'places/card-error');

  await stopRefusing();
  const release = await holdRequests(phone, 'GET', DETAILS_URL);
  await phone.tap('Retry');
  await expect(phone.page.getByRole('progressbar')).toBeVisible();
  await captureScreen(phone, 'places/card-loading');
  release();
  await expect(phone.getField('Your note (optional)')).toBeVisible();
  await captureScreen(phone, 'places/card');

  for (const [name, screenshot] of [
    ['Farmácia do Cais', 'card-without-photos'],
    ['Fonte dos Três Ventos', 'card-name-only'],
  ] as const) {
    await phone.tap('Back');
    await phone.getField('Search for a place').fill(name);
    await phone.tap(name);
    await expect(phone.page.getByRole('heading', { name })).toBeVisible();
    await captureScreen(phone, `places/${screenshot}`);
  }
});

test('a place added by hand, unsynced and then rejected', async ({ phone, property }) => {
  await openLocalGuide(phone, property);
  await expect(phone.getByText('Share your favourite places')).toBeVisible();
  await captureScreen(phone, 'places/empty');

  await phone.tap('Add a place');
  await phone.tap('Add by hand');
  await phone.tap('Save');
  await expect(phone.getByText('Set the pin, or enter the coordinates.')).toBeVisible();
  await captureScreen(phone, 'places/by-hand-errors');

  await phone.getField('Name').fill('The bench above the cliffs');
  await setPin(phone);
  await captureScreen(phone, 'places/by-hand');
  await phone.tap('Move the pin');
  await captureScreen(phone, 'places/pin');
  await phone.tap('Done');

  await phone.setOffline(true);
  await phone.tap('Save');
  await expect(phone.getByText('Unsynced')).toBeVisible();
  await expect(phone.getByText('Saved on this phone')).toBeHidden();
  await captureScreen(phone, 'places/list-new-unsynced');
  await phone.tap(/^Park$/);
  await expect(phone.getByText('No parks yet')).toBeVisible();
  await captureScreen(phone, 'places/empty-filter');
  await phone.tap('Map');
  await expect(phone.page.getByRole('heading', { name: 'Map' })).toBeVisible();
  await captureScreen(phone, 'places/map-empty');

  await refuseRequests(phone, 'POST', '**/places', { status: 409, code: 'place_limit_reached' });
  await phone.setOffline(false);
  await phone.tap("1 edit couldn't be saved");
  await phone.tap(/^Edit/);
  await expect(phone.getField('Name')).toHaveValue('The bench above the cliffs');
  await captureScreen(phone, 'places/editor-rejected');
});

test('list at its limit', async ({ phone, property }) => {
  await createNumberedPlaces(property, LIMITS.maxPlacesPerProperty);
  await openLocalGuide(phone, property);
  await expect(phone.getByText('limit of 200 places')).toBeVisible();
  await captureScreen(phone, 'places/list-at-limit');
});

test('longest texts in German on a small phone', async ({ createPhone, property }) => {
  const sentence = 'Die Zwetschgenknödel auf der Sonnenterrasse sind unübertroffen. ';
  await property.createPlace({
    providerPlaceId: 'sample-ausflugsgaststaette',
    name: repeatToLength('Ausflugsgaststätte Donaudampfschifffahrtsanlegestelle ', 200),
    category: 'attraction',
    address: repeatToLength('Oberbürgermeister-Hohenzollern-Uferpromenade 128, ', 300),
    lat: 37.2,
    rating: 4.6,
    ratingCount: 12840,
    hours: ['Mo-We,Fr 09:00-12:30,14:00-22:00', 'Sa,Su 10:00-23:00', 'PH off'],
    photoRefs: ['restaurant', 'cove', 'market', 'park', 'museum'],
    reviews: [{ author: 'Annegret S.', rating: 4.5, text: sentence, time: '2026-11-17T12:00:00Z' }],
    hostNote: repeatToLength(sentence, 500),
  });
  await property.createPlace({ name: 'Bank über den Klippen', lat: 37.09, lng: -8.66 });
  const phone = await createPhone(SMALL_GERMAN_PHONE);
  await phone.openProperty(property);
  await phone.tap('Umgebung,');
  await expect(phone.getByText('Bank über den Klippen')).toBeVisible();
  await captureScreen(phone, 'places/list-de-320');

  await phone.tap('Karte');
  await expect(phone.page.getByLabel('Karte deiner Orte')).toBeVisible();
  await captureScreen(phone, 'places/map-de-320');
  await phone.tap('Zurück');

  await phone.getByText(/^Ausflugsgaststätte/).click();
  await expect(phone.getField('Dein Tipp (optional)')).toBeVisible();
  await captureScreen(phone, 'places/editor-de-320');
  await phone.getByText('1 Bewertung').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'places/editor-hours-de-320');
  await phone.getField('Dein Tipp (optional)').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'places/editor-note-de-320');
  await phone.tap('Zurück');

  await phone.tap('Ort hinzufügen');
  await phone.getField('Ort suchen').fill('mu');
  await expect(phone.getByText('Museu das Caravelas')).toBeVisible();
  await captureScreen(phone, 'places/search-de-320');
  await phone.tap('Selbst eintragen');
  await expect(phone.getField('Koordinaten')).toBeVisible();
  await captureScreen(phone, 'places/by-hand-de-320');
});
