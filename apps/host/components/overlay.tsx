import { colors, motion } from '@porchlight/theme';
import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { SurfaceProvider } from './surface';

/** react-native-modal treats a duration of 0 as unset. */
const REDUCED_DURATION_MS = 1;

const PLACEMENTS = {
  bottom: { animationIn: 'slideInUp', animationOut: 'slideOutDown', justifyContent: 'flex-end' },
  center: { animationIn: 'fadeIn', animationOut: 'fadeOut', justifyContent: 'center' },
} as const;

interface Props {
  isVisible: boolean;
  /** The accessible name. */
  label: string;
  placement: keyof typeof PLACEMENTS;
  /** Called for a tap on the backdrop, Android's back button and VoiceOver's escape gesture. */
  onDismiss: () => void;
  onHidden?: () => void;
  children: ReactNode;
}

/** The modal layer under `Sheet` and `ConfirmDialog`. It keeps its content above the keyboard. */
export function Overlay({
  isVisible,
  label,
  placement,
  onDismiss,
  onHidden,
  children,
}: Props): ReactElement {
  const frame = useSafeAreaFrame();
  const durationMs = useReducedMotion() ? REDUCED_DURATION_MS : motion.normalMs;
  const { justifyContent, ...animations } = PLACEMENTS[placement];
  // `onModalHide` runs before iOS has dismissed the view controller, which is too early to present
  // another one. `onDismiss` runs after that, but Android does not have it.
  const hiddenHandler = Platform.OS === 'ios' ? { onDismiss: onHidden } : { onModalHide: onHidden };

  return (
    <Modal
      {...animations}
      aria-label={label}
      isVisible={isVisible}
      animationInTiming={durationMs}
      animationOutTiming={durationMs}
      backdropTransitionInTiming={durationMs}
      backdropTransitionOutTiming={durationMs}
      backdropColor={colors.navyDark}
      backdropOpacity={0.6}
      deviceHeight={frame.height}
      statusBarTranslucent
      onBackdropPress={onDismiss}
      onBackButtonPress={onDismiss}
      {...hiddenHandler}
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onDismiss}
        style={[styles.content, { justifyContent }]}
      >
        <SurfaceProvider value="light">{children}</SurfaceProvider>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  content: { flex: 1, pointerEvents: 'box-none' },
});
