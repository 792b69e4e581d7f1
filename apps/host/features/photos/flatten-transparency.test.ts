import { PNG } from 'pngjs';

import { flattenTransparency } from './flatten-transparency';

/** Encodes an image that is one pixel wide, from RGBA pixels listed top to bottom. */
function encodePng(pixels: number[][]) {
  const png = new PNG({ width: 1, height: pixels.length });
  png.data.set(pixels.flat());
  return PNG.sync.write(png).toString('base64');
}

function readBmpPixelBytes(dataUri: string) {
  const bmp = Buffer.from(dataUri.replace('data:image/bmp;base64,', ''), 'base64');
  return [...bmp.subarray(bmp.readUInt32LE(10))];
}

test('blends a translucent pixel onto white', () => {
  const [blue, green, red] = readBmpPixelBytes(flattenTransparency(encodePng([[255, 0, 0, 51]])));

  expect([red, green, blue]).toEqual([255, 204, 204]);
});

test('writes the rows bottom to top, each padded to four bytes', () => {
  const png = encodePng([
    [10, 20, 30, 255],
    [0, 0, 0, 0],
  ]);

  expect(readBmpPixelBytes(flattenTransparency(png))).toEqual([255, 255, 255, 0, 30, 20, 10, 0]);
});

test('returns null for an opaque image', () => {
  expect(flattenTransparency(encodePng([[10, 20, 30, 255]]))).toBeNull();
});
