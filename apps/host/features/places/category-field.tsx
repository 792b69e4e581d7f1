import type { PlaceCategory } from '@porchlight/api-client';
import { CATEGORY_ICONS, getCategoryLabel } from '@porchlight/guide-view';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RadioChipField } from '@/components/radio-chip-field';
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
    <RadioChipField
      label={t('editor.category')}
      value={value}
      options={PLACE_CATEGORIES.map((category) => ({
        value: category,
        label: getCategoryLabel(category, language),
        icon: CATEGORY_ICONS[category],
      }))}
      onChange={onChange}
    />
  );
}
