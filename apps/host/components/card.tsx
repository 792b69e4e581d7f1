import { radii, shadows, spacing } from '@porchlight/theme';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { usePalette } from './surface';
import { Touchable } from './touchable';

interface Props {
  children: ReactNode;
  /** Makes the whole card a button. */
  onPress?: () => void;
  'aria-label'?: string;
  /** `false` lets rows and pictures reach the card's edges, clipped to its corners. */
  isPadded?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({ onPress, isPadded = true, style, ...viewProps }: Props): ReactElement {
  const palette = usePalette();
  const cardStyle = [
    styles.card,
    { backgroundColor: palette.card, borderColor: palette.border },
    isPadded ? styles.padded : styles.clipped,
    style,
  ];
  return onPress ? (
    <Touchable {...viewProps} onPress={onPress} style={cardStyle} />
  ) : (
    <View {...viewProps} style={cardStyle} />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, borderWidth: 1, boxShadow: shadows.card },
  padded: { padding: spacing.lg, gap: spacing.md },
  clipped: { overflow: 'hidden' },
});
