import UPNG from '@pdf-lib/upng';
import { fromByteArray, toByteArray } from 'base64-js';

const OPAQUE = 255;
const WHITE = 255;
const RGBA_BYTE_COUNT = 4;
const BGR_BYTE_COUNT = 3;
const BMP_HEADER_BYTE_COUNT = 54;

function hasTransparency(rgba: Uint8Array): boolean {
  for (let offset = 3; offset < rgba.length; offset += RGBA_BYTE_COUNT) {
    if (rgba[offset] !== OPAQUE) return true;
  }
  return false;
}

/** Returns a 24-bit BMP file with its header filled in. Its rows run from bottom to top. */
function createBmp(width: number, height: number, rowByteCount: number): Uint8ClampedArray {
  const bytes = new Uint8ClampedArray(BMP_HEADER_BYTE_COUNT + rowByteCount * height);
  const header = new DataView(bytes.buffer);
  header.setUint16(0, 0x4d42, true); // The signature "BM"
  header.setUint32(2, bytes.length, true);
  header.setUint32(10, BMP_HEADER_BYTE_COUNT, true); // The offset of the pixels
  header.setUint32(14, 40, true); // The size of BITMAPINFOHEADER
  header.setInt32(18, width, true);
  header.setInt32(22, height, true);
  header.setUint16(26, 1, true); // Colour planes
  header.setUint16(28, BGR_BYTE_COUNT * 8, true); // Bits per pixel
  return bytes;
}

/** BMP has no compression. Compressing a PNG of a photo's size would block Hermes for seconds. */
function encodeBmpOnWhite(rgba: Uint8Array, width: number, height: number): Uint8Array {
  const rowByteCount = Math.ceil((width * BGR_BYTE_COUNT) / 4) * 4;
  const bmp = createBmp(width, height, rowByteCount);
  for (let y = 0; y < height; y += 1) {
    const rowOffset = BMP_HEADER_BYTE_COUNT + (height - 1 - y) * rowByteCount;
    for (let x = 0; x < width; x += 1) {
      const source = (y * width + x) * RGBA_BYTE_COUNT;
      const target = rowOffset + x * BGR_BYTE_COUNT;
      const opacity = (rgba[source + 3] ?? 0) / OPAQUE;
      const background = WHITE * (1 - opacity);
      bmp[target] = (rgba[source + 2] ?? 0) * opacity + background;
      bmp[target + 1] = (rgba[source + 1] ?? 0) * opacity + background;
      bmp[target + 2] = (rgba[source] ?? 0) * opacity + background;
    }
  }
  return new Uint8Array(bmp.buffer);
}

/**
 * Returns the PNG's image on a white background as a data URI, or null if it is already opaque.
 * Android's JPEG encoder turns transparency black, and expo-image-manipulator can fill a
 * background only in browsers.
 */
export function flattenTransparency(pngBase64: string): string | null {
  const image = UPNG.decode(toByteArray(pngBase64).buffer as ArrayBuffer);
  const [frame] = UPNG.toRGBA8(image);
  const rgba = frame && new Uint8Array(frame);
  if (!rgba || !hasTransparency(rgba)) return null;
  const bmp = encodeBmpOnWhite(rgba, image.width, image.height);
  return `data:image/bmp;base64,${fromByteArray(bmp)}`;
}
