import { colors, radii, spacing } from '@porchlight/theme';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './icon-button';
import { Overlay } from './overlay';
import { Text } from './text';

interface Props {
  isVisible: boolean;
  title: string;
  onClose: () => void;
  /** Called after the closing animation. iOS can present the next modal only then. */
  onHidden?: () => void;
  footer?: ReactNode;
  /** `false` gives a full-height sheet whose children bring their own list. */
  scrollable?: boolean;
  children: ReactNode;
}

export function Sheet({
  isVisible,
  title,
  onClose,
  onHidden,
  footer,
  scrollable = true,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const safeAreaStyle = {
    marginTop: insets.top + spacing.xl5,
    paddingBottom: isKeyboardVisible ? 0 : insets.bottom,
  };

  return (
    <Overlay
      isVisible={isVisible}
      label={title}
      placement="bottom"
      onDismiss={onClose}
      onHidden={onHidden}
    >
      <View style={[styles.sheet, safeAreaStyle, !scrollable && styles.fill]}>
        <View style={styles.header}>
          <Text variant="heading" style={styles.fill}>
            {title}
          </Text>
          <IconButton icon="close" label={t('actions.close')} color="secondary" onPress={onClose} />
        </View>
        {scrollable ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.content, styles.fill]}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.button,
    borderTopRightRadius: radii.button,
    backgroundColor: colors.background,
  },
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  content: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.sm },
  footer: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.xs },
});
