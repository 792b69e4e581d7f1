import type { HostGuide, SectionKind } from '@porchlight/api-client';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GuideBoundary } from '@/components/guide-boundary';
import { NotFoundState } from '@/components/not-found-state';
import { Screen } from '@/components/screen';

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

function EditorByKind({ guide }: { guide: HostGuide }): ReactElement {
  const { t } = useTranslation('sections');
  const { sectionId, editId } = useLocalSearchParams<{ sectionId?: string; editId?: string }>();
  // Read once, so that the editor and its text stay if another phone deletes the section.
  const [kind] = useState(() => {
    const createsSection = sectionId === undefined || editId !== undefined;
    return findSection(guide, sectionId)?.kind ?? (createsSection ? 'custom' : null);
  });
  if (!kind) {
    return (
      <Screen title={t('genericTitle')}>
        <NotFoundState />
      </Screen>
    );
  }

  const Editor = EDITORS[kind];
  return <Editor guide={guide} sectionId={sectionId} />;
}

/** Edits the section `sectionId`, or a new custom section if the route has none. */
export function SectionEditorScreen(): ReactElement {
  const { t } = useTranslation('sections');
  return (
    <GuideBoundary title={t('genericTitle')}>
      {(guide) => <EditorByKind guide={guide} />}
    </GuideBoundary>
  );
}
