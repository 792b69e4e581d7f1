import { colors, radii, shadows, spacing } from '@porchlight/theme';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from './button';
import type { IconName } from './icon';
import { IconDisc } from './icon-disc';
import { Overlay } from './overlay';
import { Text } from './text';

interface Props {
  isVisible: boolean;
  title: string;
  message?: string;
  icon?: IconName;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  isConfirmDisabled?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  /** Called after the closing animation. iOS can present the next modal only then. */
  onHidden?: () => void;
  /** Extra content between the message and the buttons, such as a confirmation field. */
  children?: ReactNode;
}

export function ConfirmDialog({
  isVisible,
  title,
  message,
  icon,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isLoading = false,
  isConfirmDisabled = false,
  onConfirm,
  onCancel,
  onHidden,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  function cancelUnlessLoading(): void {
    if (!isLoading) onCancel();
  }

  return (
    <Overlay
      isVisible={isVisible}
      label={title}
      placement="center"
      onDismiss={cancelUnlessLoading}
      onHidden={onHidden}
    >
      <View style={[styles.dialog, { marginTop: insets.top + spacing.lg }]}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <View style={styles.texts}>
            <IconDisc
              name={icon ?? (isDestructive ? 'warning-outline' : 'help-outline')}
              tone={isDestructive ? 'error' : 'accent'}
              size={52}
            />
            <Text variant="heading" align="center" style={styles.title}>
              {title}
            </Text>
            {message !== undefined && (
              <Text color="secondary" align="center" style={styles.message}>
                {message}
              </Text>
            )}
          </View>
          {children}
          <View style={styles.actions}>
            <Button
              size="small"
              variant={isDestructive ? 'danger' : 'primary'}
              label={confirmLabel}
              isLoading={isLoading}
              disabled={isConfirmDisabled}
              onPress={onConfirm}
            />
            <Button
              size="small"
              variant="secondary"
              label={cancelLabel ?? t('actions.cancel')}
              disabled={isLoading}
              onPress={onCancel}
            />
          </View>
        </ScrollView>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '88%',
    maxWidth: 400,
    marginBottom: spacing.lg,
    borderRadius: radii.button,
    backgroundColor: colors.card,
    boxShadow: shadows.raised,
  },
  content: { gap: spacing.xl, padding: spacing.xl2 },
  texts: { alignItems: 'center', gap: spacing.sm },
  title: { alignSelf: 'stretch', marginTop: spacing.xs },
  message: { alignSelf: 'stretch' },
  actions: { gap: spacing.sm },
});
