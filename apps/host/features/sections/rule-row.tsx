import { colors, radii, spacing } from '@porchlight/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/card';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';

const NUMBER_SIZE = 28;
/** Keeps a row short enough to drag on a small screen. */
const MAX_LINE_COUNT = 4;

interface Props {
  number: number;
  text: string;
  handle: ReactElement;
  onPress: () => void;
}

export function RuleRow({ number, text, handle, onPress }: Props): ReactElement {
  const { t } = useTranslation('sections');
  return (
    <Card isPadded={false} style={styles.card}>
      <Touchable
        aria-label={`${t('rules.rule', { number })}: ${text}`}
        onPress={onPress}
        style={styles.content}
      >
        <View style={styles.number}>
          <Text variant="captionStrong" color="accent">
            {number}
          </Text>
        </View>
        <Text numberOfLines={MAX_LINE_COUNT} style={styles.text}>
          {text}
        </Text>
      </Touchable>
      {handle}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingLeft: spacing.md,
  },
  number: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: NUMBER_SIZE,
    minHeight: NUMBER_SIZE,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.accentTint,
  },
  text: { flex: 1 },
});
