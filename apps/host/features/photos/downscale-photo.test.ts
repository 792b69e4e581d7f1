import { LIMITS } from '@porchlight/api-client';
import { ImageManipulator } from 'expo-image-manipulator';

import { downscalePhoto, PhotoTooLargeError } from './downscale-photo';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

const CAMERA_PHOTO = { uri: 'file:///photo.heic', mimeType: 'image/heic' };

/** Mocks a decoded image whose JPEG fits the limit only at `maxQuality` or below. */
function mockImage({ width = 4000, height = 3000, maxQuality = 1 }) {
  const saveAsync = async ({ compress }) => {
    const byteCount = LIMITS.maxPhotoBytes + (compress <= maxQuality ? 0 : 1);
    return { uri: `quality-${compress}.jpg`, base64: Buffer.alloc(byteCount).toString('base64') };
  };
  const context = {
    resize: jest.fn().mockReturnThis(),
    renderAsync: async () => ({ width, height, saveAsync, release: jest.fn() }),
    release: jest.fn(),
  };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);
  return context;
}

test('resizes a portrait photo by its height', async () => {
  const context = mockImage({ width: 3000, height: 4000 });

  await downscalePhoto(CAMERA_PHOTO);

  expect(context.resize).toHaveBeenCalledWith({ height: 1920 });
});

test('keeps the highest quality that fits', async () => {
  mockImage({ maxQuality: 0.6 });

  expect(await downscalePhoto(CAMERA_PHOTO)).toBe('quality-0.55.jpg');
});

test('steps the quality down to 0.2', async () => {
  mockImage({ maxQuality: 0.2 });

  expect(await downscalePhoto(CAMERA_PHOTO)).toBe('quality-0.2.jpg');
});

test('refuses a photo that does not fit at quality 0.2', async () => {
  mockImage({ maxQuality: 0.1 });

  await expect(downscalePhoto(CAMERA_PHOTO)).rejects.toThrow(PhotoTooLargeError);
});
