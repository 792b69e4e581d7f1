import { colors, radii, shadows, spacing } from '@porchlight/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import FlashMessage, { type MessageComponentProps } from 'react-native-flash-message';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from './icon';
import { SurfaceProvider } from './surface';
import { Text } from './text';

/** Clears a screen's primary button and the tab bar. */
const BOTTOM_MARGIN = 88;

function Toast({ message }: MessageComponentProps): ReactElement {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const marginBottom = BOTTOM_MARGIN + Math.max(insets.bottom, keyboardHeight);
  const isError = message.type === 'danger';
  return (
    <SurfaceProvider value="navy">
      <View accessible role={isError ? 'alert' : 'status'} style={[styles.toast, { marginBottom }]}>
        <Icon
          name={isError ? 'alert-circle' : 'checkmark-circle'}
          color={isError ? 'error' : 'success'}
        />
        <Text variant="bodyStrong" style={styles.message}>
          {message.message}
        </Text>
      </View>
    </SurfaceProvider>
  );
}

/** Draws the messages of `lib/flash-messages`. Taps pass through them. */
export function FlashMessageHost(): ReactElement {
  return <FlashMessage position="bottom" MessageComponent={Toast} />;
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.borderOnNavy,
    backgroundColor: colors.navyRaised,
    boxShadow: shadows.raised,
    pointerEvents: 'none',
  },
  message: { flexShrink: 1 },
});
