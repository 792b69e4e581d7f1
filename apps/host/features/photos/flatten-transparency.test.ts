import { PNG } from 'pngjs';

import { flattenTransparency } from './flatten-transparency';

function encodePng(pixel: number[]) {
  const png = new PNG({ width: 16, height: 16 });
  png.data.fill(Buffer.from(pixel));
  return PNG.sync.write(png).toString('base64');
}

function decodeFirstPixel(dataUri: string) {
  return [...PNG.sync.read(Buffer.from(dataUri.split(',')[1], 'base64')).data.subarray(0, 4)];
}

test('blends a translucent pixel onto white', () => {
  const flattened = flattenTransparency(encodePng([255, 0, 0, 51]));

  expect(decodeFirstPixel(flattened)).toEqual([255, 204, 204, 255]);
});

test('returns null for an opaque image', () => {
  expect(flattenTransparency(encodePng([10, 20, 30, 255]))).toBeNull();
});
