import { useWindowDimensions } from 'react-native';

/** A 390-point window falls below this above a font scale of 1.5. */
const MIN_REGULAR_WIDTH = 260;

/** Returns the window's width divided by the font scale: how much text fits on a line. */
export function useScaledWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}

/** Whether text is so large that layouts stack their columns and drop decorative pictures. */
export function useHasLargeText(): boolean {
  return useScaledWidth() < MIN_REGULAR_WIDTH;
}
