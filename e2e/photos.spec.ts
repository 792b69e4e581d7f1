import type { PropertyDriver } from '../dev/api-driver';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';
import {
  chooseFromLibrary,
  createNoiseFile,
  createRotatedFile,
  createTransparentFile,
  readSampleFile,
  type ImageFile,
} from './support/test-images';

async function addPhotos(phone: Phone, property: PropertyDriver, files: ImageFile[]) {
  await phone.openProperty(property);
  await phone.tap('Photos');
  await phone.tap('Add photos');
  await chooseFromLibrary(phone, files);
}

async function waitForPhotoCount(property: PropertyDriver, photoCount: number) {
  await expect
    .poll(async () => (await property.getGuide()).photos, { timeout: 30_000 })
    .toHaveLength(photoCount);
}

/** Decodes the property's only photo as the server stores it, with its top left pixel. */
async function decodeStoredPhoto({ page }: Phone, property: PropertyDriver) {
  await waitForPhotoCount(property, 1);
  const [photo] = (await property.getGuide()).photos;
  const url = `${property.host.serverUrl}/v1/properties/${property.id}/photos/${photo.id}/image`;
  const headers = { Authorization: `Bearer ${property.host.token}` };
  return page.evaluate(
    async (request) => {
      const response = await fetch(request.url, { headers: request.headers });
      const bitmap = await createImageBitmap(await response.blob());
      const context = new OffscreenCanvas(1, 1).getContext('2d')!;
      context.drawImage(bitmap, 0, 0);
      const pixel = [...context.getImageData(0, 0, 1, 1).data];
      return { size: [bitmap.width, bitmap.height], pixel };
    },
    { url, headers },
  );
}

test('acceptance check 11: an oversized photo shows an error and adds nothing', async ({
  phone,
  property,
}) => {
  await addPhotos(phone, property, [createNoiseFile()]);

  await expect(phone.getByText('noise.png is too detailed to fit in 300 KB')).toBeVisible({
    timeout: 30_000,
  });
  await expect(phone.getByText('Show off your place')).toBeVisible();
  expect((await property.getGuide()).photos).toEqual([]);
});

test('the rest of a selection uploads when one photo is oversized', async ({ phone, property }) => {
  await addPhotos(phone, property, [
    readSampleFile('kitchen'),
    createNoiseFile(),
    readSampleFile('bedroom'),
  ]);

  await waitForPhotoCount(property, 2);
  await expect(phone.getByText('2 of 40 photos')).toBeVisible();
});

test('a file that is not an image is named in an error', async ({ phone, property }) => {
  const file = { name: 'notes.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('not an image') };

  await addPhotos(phone, property, [file]);

  await expect(phone.getByText("notes.jpg can't be read as a photo")).toBeVisible();
});

test('a JPEG with EXIF rotation is stored upright', async ({ phone, property }) => {
  await addPhotos(phone, property, [createRotatedFile()]);

  expect((await decodeStoredPhoto(phone, property)).size).toEqual([1080, 1920]);
});

test('a transparent PNG is flattened onto white', async ({ phone, property }) => {
  await addPhotos(phone, property, [createTransparentFile(64, 64)]);

  expect((await decodeStoredPhoto(phone, property)).pixel).toEqual([255, 255, 255, 255]);
});

test('an 800 px image is not enlarged', async ({ phone, property }) => {
  await addPhotos(phone, property, [createTransparentFile(800, 600)]);

  expect((await decodeStoredPhoto(phone, property)).size).toEqual([800, 600]);
});

test('a large portrait image is downscaled to a height of 1920 px', async ({ phone, property }) => {
  await addPhotos(phone, property, [createTransparentFile(1200, 2400)]);

  expect((await decodeStoredPhoto(phone, property)).size).toEqual([960, 1920]);
});

test('a photo added offline uploads after the app restarts', async ({ phone, property }) => {
  await phone.openProperty(property);
  await phone.tap('Photos');
  await phone.setOffline(true);
  await phone.tap('Add photos');
  await chooseFromLibrary(phone, [readSampleFile('kitchen')]);
  await expect(phone.page.getByRole('button', { name: 'Photo 1, Unsynced' })).toBeVisible();

  await phone.page.goto('about:blank');
  await phone.setOffline(false);
  await phone.launch();
  await phone.signIn(property.host.credentials);

  await waitForPhotoCount(property, 1);
});

test('a caption reaches the slideshow on the TV', async ({ phone, property, tv }) => {
  await property.createPhoto({ role: 'slideshow' });
  await tv.pairWith(property);
  await tv.pressButton('Photos');
  await phone.openProperty(property);
  await phone.tap('Photos');

  await phone.tap('Photo 1');
  await phone.getField('Caption').fill('Breakfast is best here');
  await phone.tap('Save');

  await expect(tv.page.getByText('Breakfast is best here')).toBeVisible();
});

test.describe('with 40 photos', () => {
  test.beforeEach(async ({ property }) => {
    for (let count = 0; count < 40; count += 1) await property.createPhoto();
  });

  test('the grid downloads no full-size image', async ({ phone, property }) => {
    const imageUrls: string[] = [];
    await phone.page.route('**/v1/**/photos/**', (route) => {
      imageUrls.push(route.request().url());
      return route.fallback();
    });
    await phone.openProperty(property);

    await phone.tap('Photos');
    await phone.page.getByRole('button', { name: /^Photo 40,/ }).hover();
    await expect(async () => {
      await phone.page.mouse.wheel(0, 2000);
      await expect(phone.page.getByRole('button', { name: /^Photo 1,/ })).toBeInViewport();
    }).toPass();

    await expect.poll(() => new Set(imageUrls).size).toBe(40);
    expect(imageUrls.filter((url) => !url.endsWith('/thumbnail'))).toEqual([]);
  });

  test('the grid mounts only the tiles near the viewport', async ({ phone, property }) => {
    await phone.openProperty(property);

    await phone.tap('Photos');

    await expect(phone.page.getByRole('button', { name: /^Photo 40,/ })).toBeVisible();
    await expect(phone.page.getByRole('button', { name: /^Photo 1,/ })).toHaveCount(0);
  });
});
