import type { Property } from '@porchlight/api-client';
import { spacing } from '@porchlight/theme';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/card';
import { Divider } from '@/components/divider';
import { ListRow } from '@/components/list-row';
import { useLanguage } from '@/lib/i18n';

import { describeItem } from './describe-item';
import { TranslationPanel } from './translation-panel';
import type { ReviewGroup } from './translation-summary';

/** One item, with a panel for each of its languages that needs a decision. */
export function ReviewCard({
  property,
  item,
  languages,
}: ReviewGroup & { property: Property }): ReactElement {
  const { t } = useTranslation('translations');
  const { pageName, name, icon } = describeItem(item, useLanguage());

  return (
    <Card isPadded={false}>
      <ListRow icon={icon} title={name} subtitle={t(`itemTypes.${pageName}`)} />
      {languages.map((lang) => (
        <Fragment key={lang}>
          <Divider />
          <View style={styles.panel}>
            <TranslationPanel property={property} item={item} lang={lang} />
          </View>
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ panel: { padding: spacing.lg } });
