import { colors, motion, radii, shadows } from '@porchlight/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Card } from './card';
import { RowContent } from './row-content';
import { Touchable } from './touchable';

const THUMB_TRAVEL = 20;
const THUMB_TIMING = { duration: motion.fastMs };

export interface SwitchRowProps {
  label: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
}

/** A card that is one switch, so its label is part of the touch target. */
export function SwitchRow({ label, value, onValueChange }: SwitchRowProps): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, THUMB_TIMING) }],
  }));
  const track = (
    <View style={[styles.track, value && styles.trackOn]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );

  return (
    <Card isPadded={false}>
      <Touchable
        role="switch"
        aria-label={label}
        aria-checked={value}
        onPress={() => onValueChange(!value)}
      >
        <RowContent title={label} trailing={track} />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: radii.full, backgroundColor: colors.inputBorder },
  trackOn: { backgroundColor: colors.gold },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: radii.full,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
});
