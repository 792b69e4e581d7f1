import { colors, radii, shadows } from '@porchlight/theme';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

export const TV_ASPECT_RATIO = 16 / 9;
export const BEZEL_COLOR = '#000000';

export function TvFrame({ children }: { children?: ReactNode }): ReactElement {
  return (
    <View>
      <View style={styles.bezel}>
        <View style={styles.screen}>{children}</View>
      </View>
      <View style={styles.stand} />
    </View>
  );
}

const styles = StyleSheet.create({
  bezel: {
    padding: 5,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.borderOnNavy,
    backgroundColor: BEZEL_COLOR,
    boxShadow: shadows.raised,
  },
  screen: {
    aspectRatio: TV_ASPECT_RATIO,
    overflow: 'hidden',
    borderRadius: 6,
    backgroundColor: colors.navyDark,
  },
  stand: {
    alignSelf: 'center',
    width: '30%',
    height: 5,
    borderBottomLeftRadius: radii.sm,
    borderBottomRightRadius: radii.sm,
    backgroundColor: colors.borderOnNavy,
  },
});
