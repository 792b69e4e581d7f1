import type { Language, OccasionType } from '@porchlight/api-client';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/icon';
import type { Template } from '@/features/starter/template';

const TEMPLATES = [
  { id: 'birthday', type: 'birthday', icon: 'gift-outline' },
  { id: 'anniversary', type: 'anniversary', icon: 'heart-outline' },
  { id: 'honeymoon', type: 'anniversary', icon: 'rose-outline' },
  { id: 'welcomeBack', type: 'other', icon: 'home-outline' },
  { id: 'newYear', type: 'other', icon: 'sparkles-outline' },
] as const satisfies readonly { id: string; type: OccasionType; icon: IconName }[];

export interface OccasionTemplate extends Template {
  type: OccasionType;
}

export function useOccasionTemplates(sourceLang: Language): OccasionTemplate[] {
  const { t } = useTranslation('occasions');
  return TEMPLATES.map((template) => ({
    ...template,
    label: t(`templates.${template.id}.label`),
    title: t(`templates.${template.id}.title`, { lng: sourceLang }),
    body: t(`templates.${template.id}.body`, { lng: sourceLang }),
  }));
}
