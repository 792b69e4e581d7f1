import { radii, sizes, spacing } from '@porchlight/theme';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from './icon';
import { usePalette } from './surface';
import { Text } from './text';

export interface FieldTexts {
  label: string;
  /** Replaces `hint` while it is set. */
  error?: string;
  hint?: string;
}

interface Props extends FieldTexts {
  isLabelHidden?: boolean;
  counter?: ReactNode;
  children: ReactNode;
}

/** The label above an input, and its error, hint and counter below. */
export function FieldFrame({
  label,
  error,
  hint,
  isLabelHidden = false,
  counter,
  children,
}: Props): ReactElement {
  return (
    <View style={styles.frame}>
      {!isLabelHidden && (
        <Text variant="label" color="secondary">
          {label}
        </Text>
      )}
      {children}
      {error || hint || counter ? (
        <View style={styles.footer}>
          {error ? <Icon isInline name="alert-circle" size={16} color="error" /> : null}
          <Text
            role={error ? 'alert' : undefined}
            aria-live={error ? 'polite' : undefined}
            variant="caption"
            color={error ? 'error' : 'muted'}
            style={styles.message}
          >
            {error || hint}
          </Text>
          {counter}
        </View>
      ) : null}
    </View>
  );
}

/** Returns the style of the bordered box that holds an input's value. */
export function useFieldBoxStyle(hasError: boolean, isFocused = false): StyleProp<ViewStyle> {
  const palette = usePalette();
  const validBorderColor = isFocused ? palette.focusBorder : palette.inputBorder;
  return [
    styles.box,
    { backgroundColor: palette.card, borderColor: hasError ? palette.error : validBorderColor },
  ];
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
  footer: { flexDirection: 'row', alignItems: 'flex-start', gap: 6 },
  message: { flex: 1 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: sizes.input,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
  },
});
