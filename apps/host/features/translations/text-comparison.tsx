import type { Language } from '@porchlight/api-client';
import { spacing } from '@porchlight/theme';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { Text } from '@/components/text';

import { SourceQuote } from './source-quote';
import type { TextPair } from './text-pairs';

const COLLAPSED_PAIR_COUNT = 3;
const COLLAPSED_LINE_COUNT = 6;
/** A comparison with a text longer than this many characters starts collapsed. */
const LONG_TEXT_LENGTH = 360;

interface Props {
  pairs: TextPair[];
  sourceLang: Language;
  lang: Language;
}

function isLongComparison(pairs: TextPair[]): boolean {
  return (
    pairs.length > COLLAPSED_PAIR_COUNT ||
    pairs.some((pair) => Math.max(pair.source.length, pair.target.length) > LONG_TEXT_LENGTH)
  );
}

/** Shows each translated field above its source text. */
export function TextComparison({ pairs, sourceLang, lang }: Props): ReactElement {
  const { t } = useTranslation('translations');
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong = isLongComparison(pairs);
  const isCollapsed = isLong && !isExpanded;
  const numberOfLines = isCollapsed ? COLLAPSED_LINE_COUNT : undefined;

  return (
    <View style={styles.pairs}>
      {(isCollapsed ? pairs.slice(0, COLLAPSED_PAIR_COUNT) : pairs).map((pair) => (
        <View key={pair.name} style={styles.pair}>
          {pair.target !== '' && (
            <Text
              selectable
              variant={pair.name === 'title' ? 'bodyStrong' : 'body'}
              accessibilityLanguage={lang}
              numberOfLines={numberOfLines}
            >
              {pair.target}
            </Text>
          )}
          {pair.source !== '' && (
            <SourceQuote lang={sourceLang} text={pair.source} numberOfLines={numberOfLines} />
          )}
        </View>
      ))}
      {isLong && (
        <Button
          variant="text"
          size="small"
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          label={t(isExpanded ? 'actions.showLess' : 'actions.showAll')}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pairs: { gap: spacing.md },
  pair: { gap: 6 },
  toggle: { marginVertical: -spacing.sm },
});
