import UPNG from '@pdf-lib/upng';
import { fromByteArray, toByteArray } from 'base64-js';

const OPAQUE = 255;
const WHITE = 255;
const RGBA_CHANNEL_COUNT = 4;
const LOSSLESS_COLOR_COUNT = 0;

/** Blends RGBA `pixels` onto white in place, and returns whether any pixel was translucent. */
function blendOntoWhite(pixels: Uint8ClampedArray): boolean {
  let hasTransparency = false;
  for (let offset = 0; offset < pixels.length; offset += RGBA_CHANNEL_COUNT) {
    const opacity = (pixels[offset + 3] ?? OPAQUE) / OPAQUE;
    if (opacity === 1) continue;
    hasTransparency = true;
    for (let index = offset; index < offset + 3; index += 1) {
      pixels[index] = (pixels[index] ?? WHITE) * opacity + WHITE * (1 - opacity);
    }
    pixels[offset + 3] = OPAQUE;
  }
  return hasTransparency;
}

/**
 * Returns the PNG on a white background as a data URI, or null if it is already opaque.
 * Android's JPEG encoder turns transparency black, and expo-image-manipulator can fill a
 * background only in browsers.
 */
export function flattenTransparency(pngBase64: string): string | null {
  const image = UPNG.decode(toByteArray(pngBase64).buffer as ArrayBuffer);
  const [frame] = UPNG.toRGBA8(image);
  if (!frame || !blendOntoWhite(new Uint8ClampedArray(frame))) return null;
  const png = UPNG.encode([frame], image.width, image.height, LOSSLESS_COLOR_COUNT);
  return `data:image/png;base64,${fromByteArray(new Uint8Array(png))}`;
}
