import { radii, sizes, spacing } from '@porchlight/theme';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  StyleSheet,
  View,
  type DimensionValue,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Card } from './card';
import { usePalette } from './surface';

const PULSE_DURATION_MS = 800;
const PULSE_OPACITY = 0.55;
const REPEAT_FOREVER = -1;

interface SkeletonProps {
  width?: DimensionValue;
  height?: DimensionValue;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

export function Skeleton({
  width = '100%',
  height = 14,
  radius = radii.sm,
  style,
}: SkeletonProps): ReactElement {
  const backgroundColor = usePalette().border;
  return <View style={[{ width, height, borderRadius: radius, backgroundColor }, style]} />;
}

interface SkeletonGroupProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Pulses its skeletons, and stands for all of them as one "Loading" element. */
export function SkeletonGroup({ children, style }: SkeletonGroupProps): ReactElement {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    const fade = withTiming(PULSE_OPACITY, { duration: PULSE_DURATION_MS });
    opacity.set(withRepeat(fade, REPEAT_FOREVER, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('status.loading')}
      style={[styles.group, style, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

export function FormSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Skeleton width={72} />
      <Skeleton height={sizes.input} radius={radii.card} />
      <Skeleton width={96} style={styles.nextField} />
      <Skeleton height={140} radius={radii.card} />
      <Skeleton height={sizes.primaryButton} radius={radii.card} style={styles.nextField} />
    </SkeletonGroup>
  );
}

export function ListSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      {(['70%', '50%', '62%', '44%'] as const).map((titleWidth) => (
        <Card key={titleWidth} style={styles.row}>
          <Skeleton width={48} height={48} radius={radii.md} />
          <View style={styles.rowTexts}>
            <Skeleton width={titleWidth} />
            <Skeleton width="85%" height={10} />
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.md },
  nextField: { marginTop: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  rowTexts: { flex: 1, gap: spacing.sm },
});
