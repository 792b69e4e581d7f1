import { canvas } from '@porchlight/guide-view';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

const SHIFT_INTERVAL_MS = 60_000;
/** In canvas pixels. The canvas margins leave this much room outside the overscan. */
const MAX_SHIFT = 8;

/** Fits the 16:9 canvas into the window, and moves it a little every minute against burn-in. */
export function ScreenFrame({ children }: { children: ReactNode }): ReactElement {
  const window = useWindowDimensions();
  const [shiftCount, setShiftCount] = useState(0);
  const scale = Math.min(window.width / canvas.width, window.height / canvas.height);

  useEffect(() => {
    const timer = setInterval(() => setShiftCount((count) => count + 1), SHIFT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  // Two unrelated frequencies cover the whole square, in steps too small to notice.
  const left = Math.round(Math.sin(shiftCount * 0.37) * MAX_SHIFT * scale);
  const top = Math.round(Math.sin(shiftCount * 0.23) * MAX_SHIFT * scale);

  return (
    <View role="main" style={styles.window}>
      <View style={{ width: canvas.width * scale, left, top }}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
