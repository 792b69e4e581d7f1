import { randomFillSync } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { PNG } from 'pngjs';

import { getSamplePicturePath } from '../../dev/api-driver';
import type { Phone } from './phone';

export interface ImageFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

/** A JPEG APP1 segment whose only EXIF tag is Orientation = 6 (rotate 90° clockwise). */
const ROTATION_SEGMENT = Buffer.from(
  'ffe100224578696600004d4d002a00000008000101120003000000010006000000000000',
  'hex',
);

/** Returns a 1920×1080 sample picture. */
export function readSampleFile(name: string): ImageFile {
  const buffer = readFileSync(getSamplePicturePath(name));
  return { name: `${name}.jpg`, mimeType: 'image/jpeg', buffer };
}

/** Returns a JPEG that is stored as 1920×1080, and is 1080×1920 when upright. */
export function createRotatedFile(): ImageFile {
  const file = readSampleFile('kitchen');
  const [startMarker, segments] = [file.buffer.subarray(0, 2), file.buffer.subarray(2)];
  return { ...file, buffer: Buffer.concat([startMarker, ROTATION_SEGMENT, segments]) };
}

export function createTransparentFile(width: number, height: number): ImageFile {
  const buffer = PNG.sync.write(new PNG({ width, height }));
  return { name: 'transparent.png', mimeType: 'image/png', buffer };
}

/** Returns black and white noise, which no JPEG quality fits into the upload limit. */
export function createNoiseFile(): ImageFile {
  const png = new PNG({ width: 1920, height: 1440 });
  for (const [index, byte] of randomFillSync(Buffer.alloc(png.width * png.height)).entries()) {
    png.data.writeUInt32BE(byte < 128 ? 0x000000ff : 0xffffffff, index * 4);
  }
  return { name: 'noise.png', mimeType: 'image/png', buffer: PNG.sync.write(png) };
}

/** Picks `files` from the library, in a photo source sheet that is already open. */
export async function chooseFromLibrary(phone: Phone, files: ImageFile[]): Promise<void> {
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.tap('Choose from library');
  await (await fileChooser).setFiles(files);
}
