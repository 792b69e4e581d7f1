import { motion, spacing } from '@porchlight/theme';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

const SLIDE_DISTANCE = spacing.md;

interface Props {
  children: ReactNode;
  delayMs?: number;
  style?: StyleProp<ViewStyle>;
}

/** Fades and slides its children in once, on mount. */
export function FadeIn({ children, delayMs = 0, style }: Props): ReactElement {
  const progress = useSharedValue(useReducedMotion() ? 1 : 0);
  const entryStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * SLIDE_DISTANCE }],
  }));

  useEffect(() => {
    progress.set(withDelay(delayMs, withTiming(1, { duration: motion.slowMs })));
  }, [delayMs, progress]);

  return <Animated.View style={[style, entryStyle]}>{children}</Animated.View>;
}
