import { motion } from '@porchlight/theme';
import { useState, type ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useReducedMotion, withSpring } from 'react-native-reanimated';

import { playTapHaptic } from '@/lib/haptics';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESS_SPRING = { damping: 20, stiffness: 400, mass: 0.6 };
const PRESSED_OPACITY = 0.8;

interface Props extends Omit<PressableProps, 'style' | 'onPress' | 'onPressIn' | 'onPressOut'> {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The base of every tappable control. With reduced motion it dims but does not scale. */
export function Touchable({ onPress, style, ...pressableProps }: Props): ReactElement {
  const [isPressed, setIsPressed] = useState(false);
  const isMotionReduced = useReducedMotion();
  const scale = isPressed && !isMotionReduced ? motion.pressedScale : 1;
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withSpring(scale, PRESS_SPRING) }],
  }));

  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      onPress={() => {
        playTapHaptic();
        onPress?.();
      }}
      style={[style, isPressed && { opacity: PRESSED_OPACITY }, scaleStyle]}
    />
  );
}
