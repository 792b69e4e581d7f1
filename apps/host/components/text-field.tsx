import { fonts, fontSizes, spacing } from '@porchlight/theme';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { countCodePoints } from '@/lib/forms/text-rules';

import { FieldFrame, useFieldBoxStyle, type FieldTexts } from './field-frame';
import { Icon, type IconName } from './icon';
import { IconButton } from './icon-button';
import { usePalette } from './surface';
import { MAX_FONT_SCALE, Text } from './text';

const LINE_HEIGHT = 22;
const VERTICAL_PADDING = 13;
/** A single-line field shows its counter from this fraction of `maxCodePoints`. */
const COUNTER_THRESHOLD = 0.8;

export interface TextFieldProps extends FieldTexts, Omit<TextInputProps, 'maxLength'> {
  value: string;
  icon?: IconName;
  /** Drives the counter. Longer input is not cut off, so that pasted text is never lost. */
  maxCodePoints?: number;
  minLines?: number;
  isSecure?: boolean;
  isMonospace?: boolean;
  isLabelHidden?: boolean;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

function Counter({ count, limit }: { count: number; limit: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <Text variant="caption" color={count > limit ? 'error' : 'muted'} style={styles.counter}>
      {t('field.counter', { length: count, limit })}
    </Text>
  );
}

export function TextField({
  label,
  error,
  hint,
  icon,
  maxCodePoints,
  minLines = 4,
  isSecure = false,
  isMonospace = false,
  isLabelHidden,
  trailing,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const boxStyle = useFieldBoxStyle(Boolean(error), isFocused);

  const { multiline, value } = inputProps;
  const count = countCodePoints(value);
  const hasCounter =
    maxCodePoints !== undefined &&
    ((multiline && minLines > 1) || count >= maxCodePoints * COUNTER_THRESHOLD);

  return (
    <FieldFrame
      label={label}
      error={error}
      hint={hint}
      isLabelHidden={isLabelHidden}
      counter={hasCounter && <Counter count={count} limit={maxCodePoints} />}
    >
      <View style={boxStyle}>
        {icon && <Icon name={icon} size={18} />}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={palette.muted}
          cursorColor={palette.accent}
          secureTextEntry={isSecure && !isRevealed}
          autoCapitalize={isSecure ? 'none' : undefined}
          autoCorrect={isSecure ? false : undefined}
          // A multiline field grows with its text, and the screen scrolls instead.
          scrollEnabled={!multiline}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
          style={[
            styles.input,
            { color: palette.primary },
            (isMonospace || (isRevealed && value !== '')) && styles.monospace,
            multiline && styles.multiline,
            multiline && { minHeight: minLines * LINE_HEIGHT + 2 * VERTICAL_PADDING },
            style,
          ]}
        />
        {isSecure || trailing ? (
          <View style={styles.trailing}>
            {trailing}
            {isSecure && (
              <IconButton
                icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
                label={t(isRevealed ? 'field.hideCharacters' : 'field.showCharacters')}
                color="secondary"
                onPress={() => setIsRevealed(!isRevealed)}
              />
            )}
          </View>
        ) : null}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: VERTICAL_PADDING,
    fontFamily: fonts.regular,
    fontSize: fontSizes.md,
  },
  monospace: { fontFamily: fonts.mono },
  multiline: { lineHeight: LINE_HEIGHT, textAlignVertical: 'top' },
  trailing: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
  counter: { fontVariant: ['tabular-nums'] },
});
