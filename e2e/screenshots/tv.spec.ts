import { LIMITS, type PlaceCreate } from '@porchlight/api-client';
import { PNG } from 'pngjs';

import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';
import type { Tv } from '../support/tv';
import { repeatToLength } from '../support/scenarios';

const GUIDE_URL = '**/v1/kiosk/guide/delta';
const CATEGORIES = ['restaurant', 'hidden_gem', 'park', 'attraction', 'other'] as const;
const OCCASIONS = [
  { type: 'birthday', title: 'Happy birthday, Inês!', picture: 'birthday-table' },
  { type: 'anniversary', title: 'Ten years, Anna and Lukas', picture: 'roof-terrace' },
  { type: 'other', title: 'Happy New Year!', picture: 'viewpoint' },
] as const;

function createLongText(length: number): string {
  const sentence =
    'Bitte die Fußbodenheizung und die Geschirrspülmaschine vor der Abreise ausschalten. ';
  return repeatToLength(sentence, length);
}

/** Opens the page behind the button `label`, captures it and goes back. */
async function capturePage(tv: Tv, label: string, name: string): Promise<void> {
  await tv.pressButton(label);
  await captureScreen(tv, name);
  await tv.pressKeys('Escape');
}

test('pairing', async ({ tv }) => {
  await tv.launch();
  await tv.readPairCode();
  await captureScreen(tv, 'tv/pairing');

  await tv.page.route('**/v1/kiosk/**', (route) => route.abort());
  await expect(tv.page.getByText('Can’t reach Porchlight')).toBeVisible();
  await captureScreen(tv, 'tv/pairing-unreachable');
});

test('paired without a guide yet', async ({ tv, property }) => {
  await tv.page.route(GUIDE_URL, (route) => route.abort());
  await tv.launch();
  await property.pairKiosk(await tv.readPairCode());
  await expect(tv.getHeading('Almost ready')).toBeVisible();
  await captureScreen(tv, 'tv/loading');
});

test('a guide that crashes its page', async ({ tv, property }) => {
  await tv.page.route(GUIDE_URL, async (route) => {
    const response = await route.fetch();
    if (response.status() === 204) return route.fulfill({ response });
    const delta = await response.json();
    // React throws when it is given an object as text.
    delta.property.name = {};
    await route.fulfill({ response, json: delta });
  });
  await tv.launch();
  await property.pairKiosk(await tv.readPairCode());
  await expect(tv.getHeading('Back in a moment')).toBeVisible();
  await captureScreen(tv, 'tv/crash');
});

test('the sample guide', async ({ tv, sampleProperty }) => {
  await tv.pairWith(sampleProperty);
  await captureScreen(tv, 'tv/home');
  await capturePage(tv, 'Wi-Fi', 'tv/wifi');
  await capturePage(tv, 'House rules', 'tv/rules');
  await capturePage(tv, 'Before you leave', 'tv/checkout');
  await capturePage(tv, 'Photos', 'tv/slideshow');
  await capturePage(tv, 'The house', 'tv/custom');
  await capturePage(tv, 'English', 'tv/language');
  await tv.pressButton('Nearby');
  await captureScreen(tv, 'tv/nearby');
  await tv.pressKeys('Enter');
  await captureScreen(tv, 'tv/place');
});

test('the shortest content', async ({ tv, property }) => {
  await tv.pairWith(property);
  await captureScreen(tv, 'tv/home-empty');

  await property.updateSection('wifi', { wifiSsid: 'Casa', wifiPassword: '', showQr: false });
  await property.updateSection('rules', { items: ['No smoking.'] });
  await property.updateSection('checkout', { body: 'By 11:00.' });
  await property.createPlace({ lat: 37.09 });
  await tv.waitUntilSynced(property);
  await captureScreen(tv, 'tv/home-shortest');
  await capturePage(tv, 'Wi-Fi', 'tv/wifi-shortest');
  await capturePage(tv, 'House rules', 'tv/rules-shortest');
  await capturePage(tv, 'Check-out', 'tv/checkout-shortest');
  await tv.pressButton('Nearby');
  await captureScreen(tv, 'tv/nearby-shortest');
  await tv.pressKeys('Enter');
  await captureScreen(tv, 'tv/place-shortest');
});

test('the shortest custom section, slideshow and occasion', async ({ tv, property }) => {
  await property.createSection({ title: 'Gym', body: 'Floor 2.' });
  await property.createPhoto({ picture: 'cove', role: 'slideshow', caption: '' });
  await property.createOccasion({ title: 'Hi!', message: '' });
  await tv.pairWith(property);

  await captureScreen(tv, 'tv/occasion-shortest');
  await capturePage(tv, 'Gym', 'tv/custom-shortest');
  await capturePage(tv, 'Photos', 'tv/slideshow-shortest');
});

test('the longest sections, in German', async ({ tv, host }) => {
  const title = createLongText(80);
  const body = `${createLongText(600)}\n\n${createLongText(3398)}`;
  const property = await host.createProperty({ name: title, sourceLang: 'de' });
  await property.updateSection('welcome', { title, body });
  await property.updateSection('wifi', {
    wifiSsid: 'W'.repeat(32),
    wifiPassword: 'Xy7-0O1lI=>'.repeat(6).slice(0, 63),
    body,
  });
  await property.updateSection('rules', { items: Array(50).fill(createLongText(300)) });
  await property.updateSection('checkout', { body });
  await property.createPhoto({ picture: 'kitchen', role: 'welcome' });
  await property.createPhoto({ picture: 'cove', role: 'slideshow', caption: createLongText(140) });
  await property.createSection({ title, body });
  for (let index = 1; index < LIMITS.maxCustomSectionsPerProperty; index += 1) {
    await property.createSection({ title: `Fußbodenheizung ${index}`, body: 'Text' });
  }
  await tv.pairWith(property);

  await captureScreen(tv, 'tv/home-longest');
  await capturePage(tv, 'Weiterlesen', 'tv/welcome-longest');
  await capturePage(tv, 'WLAN', 'tv/wifi-longest');
  await capturePage(tv, 'Hausregeln', 'tv/rules-longest');
  await capturePage(tv, 'Abreise', 'tv/checkout-longest');
  await capturePage(tv, 'Fotos', 'tv/slideshow-longest');
  await capturePage(tv, title, 'tv/custom-longest');

  await property.createOccasion({ title, message: createLongText(1000) });
  await tv.waitUntilSynced(property);
  await captureScreen(tv, 'tv/occasion-longest');
  await capturePage(tv, 'Weiterlesen', 'tv/occasion-message-longest');
});

test('the longest places, in Portuguese', async ({ tv, host }) => {
  const property = await host.createProperty({ sourceLang: 'pt' });
  const review = {
    author: createLongText(100),
    rating: 4,
    text: createLongText(1000),
    time: new Date().toISOString(),
  };
  const longestPlace: Partial<PlaceCreate> = {
    name: createLongText(200),
    address: createLongText(300),
    hostNote: createLongText(500),
    rating: 4.6,
    ratingCount: 12_345,
    hours: ['Mo-Su 08:00-12:30,14:00-18:00,19:00-23:00', 'PH off'],
    photoRefs: ['cafe', 'cove', 'park', 'market', 'museum'],
    reviews: Array(5).fill(review),
    attribution: '© OpenStreetMap contributors',
    lat: 37.25,
  };
  await property.createPlace(longestPlace);
  for (let index = 1; index < LIMITS.maxPlacesPerProperty; index += 1) {
    await property.createPlace({
      name: `Local ${index}`,
      category: CATEGORIES[index % 5],
      address: 'Rua do Cais 12, Lagos',
      lat: 37.1 + index / 1000,
    });
  }
  await tv.pairWith(property);

  await tv.pressButton('Por perto');
  await captureScreen(tv, 'tv/nearby-longest');
  await tv.pressKeys('Enter');
  await captureScreen(tv, 'tv/place-longest');
});

for (const { picture, ...occasion } of OCCASIONS) {
  test(`occasion: ${occasion.type}`, async ({ tv, property }) => {
    const message = 'There is a bottle of vinho verde waiting for you in the fridge.';
    await property.updateSection('welcome', { body: 'Make yourself at home.' });
    await property.updateSection('wifi', { wifiSsid: 'CasaAzul', wifiPassword: 'sardinha-2027' });
    await property.updateSection('rules', { items: ['No smoking.'] });
    await property.updateSection('checkout', { body: 'By 11:00.' });
    await property.createOccasion({
      ...occasion,
      message,
      startAt: new Date(Date.now() - 60_000).toISOString(),
    });
    await tv.pairWith(property);
    await captureScreen(tv, `tv/occasion-${occasion.type}`);

    const photoId = await property.createPhoto({ picture });
    await property.createOccasion({
      ...occasion,
      message,
      photoId,
      startAt: new Date(Date.now() - 30_000).toISOString(),
    });
    await tv.waitUntilSynced(property);
    await captureScreen(tv, `tv/occasion-${occasion.type}-photo`);
  });
}

test('a white photo', async ({ tv, property }) => {
  const whiteImage = PNG.sync.write(
    Object.assign(new PNG({ width: 1, height: 1 }), { data: Buffer.alloc(4, 255) }),
  );
  await tv.page.route('**/v1/kiosk/photos/**', (route) =>
    route.fulfill({ body: whiteImage, contentType: 'image/png' }),
  );
  await property.createPhoto({ role: 'welcome' });
  await property.updateSection('wifi', { wifiSsid: 'CasaAzul', wifiPassword: 'sardinha-2027' });
  await property.updateSection('checkout', { body: createLongText(500) });
  await tv.pairWith(property);

  await captureScreen(tv, 'tv/home-white-photo');
  await capturePage(tv, 'Check-out', 'tv/checkout-white-photo');
});
