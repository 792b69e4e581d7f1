import type { Property } from '@porchlight/api-client';
import { useTranslation } from 'react-i18next';

import type { Template } from './template';

/** One line of starter text. */
export type Suggestion = Pick<Template, 'id' | 'label' | 'body'>;

interface StarterContent {
  welcomeTemplates: Template[];
  sectionTemplates: Template[];
  rules: Suggestion[];
  checkoutSteps: Suggestion[];
}

const WELCOME_TEMPLATES = [
  { id: 'warm', icon: 'heart-outline' },
  { id: 'short', icon: 'flash-outline' },
  { id: 'personal', icon: 'person-outline' },
] as const;

const SECTION_TEMPLATES = [
  { id: 'parking', icon: 'car-outline' },
  { id: 'rubbish', icon: 'trash-outline' },
  { id: 'heating', icon: 'thermometer-outline' },
  { id: 'appliances', icon: 'cafe-outline' },
  { id: 'emergency', icon: 'medkit-outline' },
] as const;

const RULE_IDS = [
  'smoking',
  'parties',
  'noise',
  'pets',
  'shoes',
  'visitors',
  'locking',
  'damage',
] as const;

const CHECKOUT_STEP_IDS = [
  'time',
  'keys',
  'dishes',
  'rubbish',
  'towels',
  'windows',
  'lights',
  'belongings',
] as const;

/** Returns starter texts in the source language of `property`, labelled in the app's language. */
export function useStarterContent(property: Property): StarterContent {
  const { t, i18n } = useTranslation('starter');
  const tSource = i18n.getFixedT(property.sourceLang, 'starter');

  return {
    welcomeTemplates: WELCOME_TEMPLATES.map(({ id, icon }) => ({
      id,
      icon,
      label: t(`welcome.${id}.label`),
      title: tSource(`welcome.${id}.title`, { city: property.city }),
      body: tSource(`welcome.${id}.body`),
    })),
    sectionTemplates: SECTION_TEMPLATES.map(({ id, icon }) => ({
      id,
      icon,
      label: t(`sections.${id}.title`),
      title: tSource(`sections.${id}.title`),
      body: tSource(`sections.${id}.body`),
    })),
    rules: RULE_IDS.map((id) => ({
      id,
      label: t(`rules.${id}.label`),
      body: tSource(`rules.${id}.body`),
    })),
    checkoutSteps: CHECKOUT_STEP_IDS.map((id) => ({
      id,
      label: t(`checkout.${id}.label`),
      body: tSource(`checkout.${id}.body`),
    })),
  };
}
