import type { PlaceCategory } from '@porchlight/api-client';
import { CATEGORY_ICONS, getCategoryLabel } from '@porchlight/guide-view';
import { spacing } from '@porchlight/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/chip';
import { FieldFrame } from '@/components/field-frame';
import { useLanguage } from '@/lib/i18n';

import { PLACE_CATEGORIES } from './place-categories';

interface Props {
  value: PlaceCategory;
  onChange: (category: PlaceCategory) => void;
}

export function CategoryField({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation('places');
  const language = useLanguage();
  return (
    <FieldFrame label={t('editor.category')}>
      <View role="radiogroup" aria-label={t('editor.category')} style={styles.chips}>
        {PLACE_CATEGORIES.map((category) => (
          <Chip
            key={category}
            icon={CATEGORY_ICONS[category]}
            label={getCategoryLabel(category, language)}
            isSelected={category === value}
            onPress={() => onChange(category)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
