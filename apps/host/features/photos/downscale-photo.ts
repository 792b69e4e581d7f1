import { LIMITS } from '@porchlight/api-client';
import { byteLength } from 'base64-js';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import type { ImagePickerAsset } from 'expo-image-picker';

import { flattenTransparency } from './flatten-transparency';

const JPEG_QUALITIES = [0.85, 0.7, 0.55, 0.4, 0.3, 0.2];
const CAMERA_MIME_TYPES = ['image/jpeg', 'image/heic', 'image/heif'];

export type PickedPhoto = Pick<ImagePickerAsset, 'uri' | 'mimeType' | 'fileName'>;

export class PhotoTooLargeError extends Error {}

/** Decodes `uri` upright and shrinks it to the longest allowed side. It never enlarges. */
async function renderResized(uri: string): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(uri);
  try {
    // The picker's width and height can ignore EXIF rotation, so the decoded image is measured.
    const original = await context.renderAsync();
    const { width, height } = original;
    const limit = LIMITS.maxPhotoSidePixels;
    if (Math.max(width, height) <= limit) return original;
    original.release();
    return await context
      .resize(width >= height ? { width: limit } : { height: limit })
      .renderAsync();
  } finally {
    context.release();
  }
}

async function renderOpaque({ uri, mimeType = '' }: PickedPhoto): Promise<ImageRef> {
  const image = await renderResized(uri);
  if (CAMERA_MIME_TYPES.includes(mimeType)) return image;

  const { base64 = '' } = await image.saveAsync({ format: SaveFormat.PNG, base64: true });
  const flattenedUri = flattenTransparency(base64);
  if (flattenedUri === null) return image;
  image.release();
  return renderResized(flattenedUri);
}

/** Writes `photo` as a JPEG within the upload limits, and returns the URI of that file. */
export async function downscalePhoto(photo: PickedPhoto): Promise<string> {
  const image = await renderOpaque(photo);
  try {
    for (const compress of JPEG_QUALITIES) {
      const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress, base64: true });
      if (byteLength(jpeg.base64 ?? '') <= LIMITS.maxPhotoBytes) return jpeg.uri;
    }
  } finally {
    image.release();
  }
  throw new PhotoTooLargeError(
    `The JPEG exceeds maxPhotoBytes (${LIMITS.maxPhotoBytes}) at the lowest quality`,
  );
}
