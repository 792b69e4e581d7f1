import type { PlaceCategory } from '@porchlight/api-client';
import { colors, radii } from '@porchlight/theme';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconDisc } from '../../components/icon-disc';
import { CATEGORY_ICONS } from '../../content/icons';
import { applyOpacity } from '../../tv-tokens';

const CATEGORY_COLORS: Record<PlaceCategory, readonly [string, string]> = {
  restaurant: ['#B5623A', '#5A2733'],
  hidden_gem: ['#6F58B5', '#26285E'],
  park: ['#3F9068', '#124046'],
  attraction: ['#3585B5', '#173662'],
  other: ['#5E7694', '#22364F'],
};
const RING_SIZES = [240, 380, 540, 720];

/** Fills its parent with the artwork of `category`, for a place without a picture. */
export function PlacePlaceholder({ category }: { category: PlaceCategory }): ReactElement {
  return (
    <LinearGradient
      colors={CATEGORY_COLORS[category]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.artwork}
    >
      {RING_SIZES.map((size) => (
        <View key={size} style={[styles.ring, { width: size, height: size }]} />
      ))}
      <IconDisc name={CATEGORY_ICONS[category]} size={140} color={colors.textOnNavy} />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  artwork: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  ring: {
    position: 'absolute',
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: applyOpacity(colors.textOnNavy, 0.1),
  },
});
