import { DEMO_CREDENTIALS } from '../../dev/api-driver';
import { captureScreen } from '../support/capture-screen';
import { launchWithoutPhotoPermissions } from '../support/device-settings';
import { expect, test } from '../support/fixtures';
import { SMALL_GERMAN_PHONE } from '../support/phone';
import { holdRequests, refuseRequests } from '../support/scenarios';
import {
  chooseFromLibrary,
  createNoiseFile,
  createTransparentFile,
  readSampleFile,
} from '../support/test-images';

const UPLOAD_URL = '**/v1/properties/*/photos';
const PICTURES = ['kitchen', 'bedroom', 'roof-terrace', 'cove', 'cafe', 'park', 'lighthouse'];

test('photo grid, editor and viewer', async ({ phone }) => {
  await phone.signIn(DEMO_CREDENTIALS);
  await phone.tap('Casa do Farol');
  await phone.tap('Photos');
  await expect(phone.getByText('of 40 photos')).toBeVisible();
  await captureScreen(phone, 'photos/grid');

  await phone.page
    .getByRole('button', { name: /Slideshow$/ })
    .first()
    .click();
  await expect(phone.getField('Caption')).toBeVisible();
  await captureScreen(phone, 'photos/editor');

  await phone.tap('View full screen');
  await expect(phone.page.getByRole('button', { name: 'Next photo' })).toBeVisible();
  await captureScreen(phone, 'photos/viewer');

  await phone.tap('Close');
  await phone.tap('Delete photo');
  await expect(phone.getByText('Delete this photo?')).toBeVisible();
  await captureScreen(phone, 'photos/delete');
});

test('adding photos', async ({ phone, property }) => {
  await phone.openProperty(property);
  await phone.tap('Photos');
  await expect(phone.getByText('Show off your place')).toBeVisible();
  await captureScreen(phone, 'photos/empty');

  await phone.tap('Add photos');
  await expect(phone.getByText('Take a photo')).toBeVisible();
  await captureScreen(phone, 'photos/sources');

  await refuseRequests(phone, 'POST', UPLOAD_URL, { status: 422, code: 'photo_invalid' });
  await chooseFromLibrary(phone, [readSampleFile('cove'), createNoiseFile()]);
  await expect(phone.getByText('too detailed')).toBeVisible({ timeout: 30_000 });
  await captureScreen(phone, 'photos/rejected-and-oversized');

  await holdRequests(phone, 'POST', UPLOAD_URL);
  await phone.tap('Add photos');
  await chooseFromLibrary(phone, [readSampleFile('kitchen'), readSampleFile('bedroom')]);
  await expect(phone.getByText('2 of 40 photos')).toBeVisible();
  await captureScreen(phone, 'photos/uploading');

  await phone.setOffline(true);
  await expect(phone.getByText("You're offline")).toBeVisible();
  await captureScreen(phone, 'photos/offline');
});

test('a PNG that is being prepared', async ({ phone, property }) => {
  await phone.openProperty(property);
  await phone.tap('Photos');
  // Encoding never finishes, so the import stops just before it would decode the PNG in JavaScript.
  await phone.page.evaluate(() => {
    HTMLCanvasElement.prototype.toBlob = () => {};
  });
  await phone.tap('Add photos');
  await chooseFromLibrary(phone, [createTransparentFile(1920, 1080)]);
  await expect(phone.page.getByRole('progressbar', { name: 'Preparing' })).toBeVisible();
  await captureScreen(phone, 'photos/preparing');
});

test('denied permissions', async ({ phone, property }) => {
  await launchWithoutPhotoPermissions(phone);
  await phone.openProperty(property);
  await phone.tap('Photos');

  for (const [source, label] of [
    ['library', 'Choose from library'],
    ['camera', 'Take a photo'],
  ]) {
    await phone.tap('Add photos');
    await phone.tap(label);
    await expect(phone.getByText('Allow access to')).toBeVisible();
    await captureScreen(phone, `photos/${source}-denied`);
    await phone.tap('Cancel');
  }
});

test('photos at their limit, in German', async ({ createPhone, property }) => {
  const caption = 'Sonnenuntergangsaussichtsterrasse mit Meerblick. '.repeat(3).slice(0, 140);
  for (let index = 0; index < 40; index += 1) {
    const role = index === 39 ? 'welcome' : 'slideshow';
    await property.createPhoto({ picture: PICTURES[index % PICTURES.length], caption, role });
  }
  const phone = await createPhone(SMALL_GERMAN_PHONE);
  await phone.openProperty(property);
  await phone.tap('Fotos');
  await expect(phone.getByText('40 von 40 Fotos')).toBeVisible();
  await captureScreen(phone, 'photos/limit-de-320');

  await phone.tap(/Startbild$/);
  await expect(phone.getField('Beschriftung')).toBeVisible();
  await captureScreen(phone, 'photos/editor-de-320');
});
