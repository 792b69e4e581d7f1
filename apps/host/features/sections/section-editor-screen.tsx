import type { HostGuide, SectionKind } from '@porchlight/api-client';
import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GuideBoundary } from '@/components/guide-boundary';
import { ItemBoundary } from '@/components/item-boundary';

import { CheckoutEditor } from './checkout-editor';
import { CustomSectionEditor } from './custom-section-editor';
import { RulesEditor } from './rules-editor';
import { findSection, type SectionEditorProps } from './use-section-editor';
import { WelcomeEditor } from './welcome-editor';
import { WifiEditor } from './wifi-editor';

const EDITORS: Record<SectionKind, ComponentType<SectionEditorProps>> = {
  welcome: WelcomeEditor,
  wifi: WifiEditor,
  rules: RulesEditor,
  checkout: CheckoutEditor,
  custom: CustomSectionEditor,
};

/** Edits the section `sectionId`, or a new custom section if the route has none. */
export function SectionEditorScreen(): ReactElement {
  const { t } = useTranslation('sections');
  const { sectionId } = useLocalSearchParams<{ sectionId?: string }>();

  function renderEditor(guide: HostGuide): ReactElement {
    const section = findSection(guide, sectionId);
    // Only custom sections can be new or deleted.
    const Editor = EDITORS[section?.kind ?? 'custom'];
    return (
      <ItemBoundary title={t('genericTitle')} hasItem={!sectionId || section !== undefined}>
        <Editor guide={guide} sectionId={sectionId} />
      </ItemBoundary>
    );
  }

  return <GuideBoundary title={t('genericTitle')}>{renderEditor}</GuideBoundary>;
}
