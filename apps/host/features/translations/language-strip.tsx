import { LANGUAGES, type HostGuide, type Language } from '@porchlight/api-client';
import { sizes, spacing } from '@porchlight/theme';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Notice } from '@/components/notice';
import { OfflineNotice } from '@/components/offline-notice';
import { SectionHeading } from '@/components/section-heading';
import { findTranslatableItem, type TranslatableItem } from '@/lib/guide/translatable-item';

import { LanguageTab, TAB_MARGIN } from './language-tab';
import { hasSourceText } from './text-pairs';
import { TranslationPanel } from './translation-panel';
import { getTranslationStatus, needsReview, type TranslationStatus } from './translation-status';
import { useRetryTranslations } from './use-retry-translations';

interface Props {
  guide: HostGuide;
  /** The id of a section, place, photo or occasion. The item need not be saved yet. */
  itemId: string;
  /** Whether the editor holds unsaved changes, which the translations do not reflect. */
  isSourceDirty?: boolean;
}

interface TabsProps {
  guide: HostGuide;
  item: TranslatableItem;
  isSourceDirty: boolean;
}

function LanguageTabs({ guide, item, isSourceDirty }: TabsProps): ReactElement {
  const { t } = useTranslation('translations');
  const { property } = guide;
  const retry = useRetryTranslations(property.id, { entityId: item.id });
  const getStatus = (lang: Language): TranslationStatus =>
    getTranslationStatus(item, lang, property.sourceLang);
  const [selectedLang, setSelectedLang] = useState(
    LANGUAGES.find((lang) => needsReview(getStatus(lang))) ??
      LANGUAGES.find((lang) => lang !== property.sourceLang) ??
      property.sourceLang,
  );
  const failedCount = LANGUAGES.filter((lang) => getStatus(lang) === 'failed').length;

  return (
    <>
      <SectionHeading
        title={t('strip.title')}
        action={
          failedCount > 1 && (
            <Button
              {...retry}
              variant="text"
              size="small"
              icon="refresh"
              label={t('actions.retryAll')}
              style={styles.headingAction}
            />
          )
        }
      />
      <View style={styles.tabListBounds}>
        <View role="tablist" aria-label={t('strip.title')} style={styles.tabList}>
          {LANGUAGES.map((lang) => (
            <LanguageTab
              key={lang}
              lang={lang}
              status={getStatus(lang)}
              isSelected={lang === selectedLang}
              onPress={() => setSelectedLang(lang)}
            />
          ))}
        </View>
      </View>
      <OfflineNotice message={t('strip.offline')} />
      <Card>
        <TranslationPanel key={selectedLang} property={property} item={item} lang={selectedLang} />
      </Card>
      {isSourceDirty && <Notice tone="neutral" message={t('strip.unsaved')} />}
    </>
  );
}

/** The state of an item's text in every language, and the selected language's translation. */
export function LanguageStrip({ guide, itemId, isSourceDirty = false }: Props): ReactElement {
  const { t } = useTranslation('translations');
  const item = findTranslatableItem(guide, itemId);

  return (
    <View style={styles.strip}>
      {item && hasSourceText(item) ? (
        <LanguageTabs guide={guide} item={item} isSourceDirty={isSourceDirty} />
      ) : (
        <>
          <SectionHeading title={t('strip.title')} />
          <Notice tone="neutral" icon="language" message={t('strip.empty')} />
          <OfflineNotice message={t('strip.offline')} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { gap: spacing.md },
  headingAction: { marginVertical: -spacing.md },
  tabListBounds: { alignItems: 'center', marginHorizontal: -TAB_MARGIN },
  // On a 320-point screen the row extends into the screen's padding to keep its touch targets.
  tabList: { flexDirection: 'row', width: '100%', minWidth: LANGUAGES.length * sizes.touchTarget },
});
