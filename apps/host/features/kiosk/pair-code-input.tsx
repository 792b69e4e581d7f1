import { LIMITS } from '@porchlight/api-client';
import { colors, fonts, fontSizes, radii, spacing, tones } from '@porchlight/theme';
import { useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, TextInput, View } from 'react-native';

import { Text } from '@/components/text';

import { parsePairCodeInput } from './pair-code';

const CELL_INDEXES = Array.from({ length: LIMITS.pairCodeLength }, (_, index) => index);

interface Props {
  code: string;
  hasError: boolean;
  onChange: (code: string) => void;
  onSubmit: () => void;
  ref: Ref<TextInput>;
}

/** One real input lies over the drawn cells, so paste, deletion and screen readers all work. */
export function PairCodeInput({ code, hasError, onChange, onSubmit, ref }: Props): ReactElement {
  const { t } = useTranslation('kiosk');
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = Math.min(code.length, LIMITS.pairCodeLength - 1);

  return (
    <View style={styles.frame}>
      <View aria-hidden style={styles.cells}>
        {CELL_INDEXES.map((index) => (
          <View
            key={index}
            style={[
              styles.cell,
              isFocused && index === activeIndex && styles.activeCell,
              hasError && styles.invalidCell,
            ]}
          >
            <Text maxFontSizeMultiplier={1.4} style={styles.character}>
              {code[index]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        ref={ref}
        aria-label={t('pair.codeLabel')}
        value={code}
        onChangeText={(text) => onChange(parsePairCodeInput(text, code))}
        onSubmitEditing={onSubmit}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        // Both keyboards have no word suggestions, which would rewrite the code.
        keyboardType={Platform.OS === 'android' ? 'visible-password' : 'ascii-capable'}
        enterKeyHint="go"
        caretHidden
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', width: '100%', maxWidth: 380 },
  cells: { flexDirection: 'row', gap: spacing.sm },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 62,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  activeCell: { borderWidth: 2, borderColor: colors.navy },
  invalidCell: { borderColor: tones.error.text },
  character: { fontFamily: fonts.mono, fontSize: fontSizes.xl3, lineHeight: 38 },
  // iOS delivers no touches to a view whose opacity is 0.01 or less. With the tiny font, every
  // tap lands behind the text, so the caret stays at the end.
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    padding: 0,
    opacity: 0.02,
    fontSize: 1,
    color: colors.background,
  },
});
