import type { Language } from '@porchlight/api-client';
import { colors, radii, spacing } from '@porchlight/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/text';

interface Props {
  lang: Language;
  text: string;
  numberOfLines?: number;
}

/** A source text, set off from the translation beside it. */
export function SourceQuote({ lang, text, numberOfLines }: Props): ReactElement {
  return (
    <View style={styles.quote}>
      <Text variant="captionStrong" color="accent">
        {lang.toUpperCase()}
      </Text>
      <Text
        selectable
        variant="caption"
        color="secondary"
        accessibilityLanguage={lang}
        numberOfLines={numberOfLines}
        style={styles.text}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  quote: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: 10,
    paddingVertical: spacing.sm,
    borderRadius: radii.sm,
    backgroundColor: colors.background,
  },
  text: { flex: 1 },
});
