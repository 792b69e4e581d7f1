import type { Language, Property } from '@porchlight/api-client';
import { spacing } from '@porchlight/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/badge';
import { Notice } from '@/components/notice';
import { Text } from '@/components/text';
import { getSourceText, type TranslatableItem } from '@/lib/guide/translatable-item';
import { LANGUAGE_NAMES } from '@/lib/i18n';

import { TextComparison } from './text-comparison';
import { getTargetText, listTextPairs } from './text-pairs';
import { TranslationActions } from './translation-actions';
import { getTranslationStatus } from './translation-status';
import { useStatusAppearance } from './use-status-appearance';

interface Props {
  property: Property;
  item: TranslatableItem;
  lang: Language;
}

/** One language of one item: its status, what guests see, its text and the host's choices. */
export function TranslationPanel({ property, item, lang }: Props): ReactElement {
  const { t } = useTranslation('translations');
  const status = getTranslationStatus(item, lang, property.sourceLang);
  const appearance = useStatusAppearance(status);
  const translation = item.translations[lang];
  const sourceText = getSourceText(item);
  const targetText = getTargetText(translation);
  const hasTargetText = status === 'done' || status === 'manual' || status === 'sourceChanged';
  const hasOtherRuleCount = hasTargetText && sourceText.items.length !== targetText.items.length;

  return (
    <View role="group" aria-label={LANGUAGE_NAMES[lang]} style={styles.panel}>
      <View style={styles.header}>
        <Text variant="bodyStrong">{LANGUAGE_NAMES[lang]}</Text>
        <Badge {...appearance} />
      </View>
      {translation?.hasOutdatedValues ? (
        <Notice tone="warning" title={t('outdated.title')} message={t('outdated.message')} />
      ) : (
        status !== 'done' && (
          <Text variant="caption" color="secondary">
            {t(`explanation.${status}`)}
          </Text>
        )
      )}
      {hasOtherRuleCount && (
        <Notice
          tone="warning"
          message={t('ruleCountMismatch', {
            sourceCount: sourceText.items.length,
            targetCount: targetText.items.length,
          })}
        />
      )}
      {hasTargetText && (
        <TextComparison
          pairs={listTextPairs(sourceText, targetText)}
          sourceLang={property.sourceLang}
          lang={lang}
        />
      )}
      {status !== 'source' && (
        <TranslationActions propertyId={property.id} item={item} lang={lang} status={status} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
