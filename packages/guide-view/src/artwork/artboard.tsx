import type { ReactElement, ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { canvas } from '../tv-tokens';

/**
 * An SVG drawing in canvas coordinates that covers the canvas. Phones rasterize an SVG at its
 * layout size times the pixel ratio, which at 1920×1080 points exceeds Android's bitmap limit, so
 * it is laid out at 1920×1080 device pixels and scaled up.
 */
export function Artboard({ children }: { children: ReactNode }): ReactElement {
  const pixelRatio = PixelRatio.get();
  return (
    <View style={styles.artboard} aria-hidden>
      <View style={{ transform: [{ scale: pixelRatio }] }}>
        <Svg
          width={canvas.width / pixelRatio}
          height={canvas.height / pixelRatio}
          viewBox={`0 0 ${canvas.width} ${canvas.height}`}
        >
          {children}
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  artboard: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
});
