import { colors } from '@porchlight/theme';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { canvas } from '../tv-tokens';

/** Lays `children` out on a 1920×1080 canvas and scales the result to the parent's width. */
export function TvCanvas({ children }: { children: ReactNode }): ReactElement {
  const [width, setWidth] = useState(0);

  return (
    <View style={styles.frame} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      <View style={[styles.canvas, { transform: [{ scale: width / canvas.width }] }]}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    aspectRatio: canvas.width / canvas.height,
    overflow: 'hidden',
    backgroundColor: colors.navyDark,
  },
  // Centred, because a transform scales around the centre.
  canvas: {
    position: 'absolute',
    left: '50%',
    top: '50%',
    width: canvas.width,
    height: canvas.height,
    marginLeft: -canvas.width / 2,
    marginTop: -canvas.height / 2,
    overflow: 'hidden',
  },
});
