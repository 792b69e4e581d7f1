import { radii, shadows, spacing, tones } from '@porchlight/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import FlashMessage, { type MessageComponentProps } from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from './icon';
import { Text } from './text';

function Toast({ message }: MessageComponentProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isError = message.type === 'danger';
  const { text, fill } = isError ? tones.error : tones.success;
  return (
    <View
      accessible
      role={isError ? 'alert' : 'status'}
      style={[styles.toast, { marginTop: insets.top + spacing.sm, backgroundColor: fill }]}
    >
      <Icon name={isError ? 'alert-circle' : 'checkmark-circle'} tint={text} />
      <Text variant="bodyStrong" style={[styles.message, { color: text }]}>
        {message.message}
      </Text>
    </View>
  );
}

/** Draws the messages of `lib/flash-messages` over the header, between its two buttons. */
export function FlashMessageHost(): ReactElement {
  return <FlashMessage position="top" MessageComponent={Toast} />;
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: 9,
    borderRadius: radii.button,
    boxShadow: shadows.raised,
  },
  message: { flexShrink: 1 },
});
