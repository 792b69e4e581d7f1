import { LANGUAGES, type HostGuide } from '@porchlight/api-client';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GuideBoundary } from '@/components/guide-boundary';
import { NotFoundState } from '@/components/not-found-state';
import { Screen } from '@/components/screen';
import { useRejectedEdit } from '@/lib/edit-queue/use-edit-queue';
import { findTranslatableItem } from '@/lib/guide/translatable-item';

import { TranslationEditor } from './translation-editor';

function TranslationLoader({ guide }: { guide: HostGuide }): ReactElement {
  const { t } = useTranslation('translations');
  const params = useLocalSearchParams<{ itemId: string; lang?: string; editId?: string }>();
  const rejectedEdit = useRejectedEdit(params.editId)?.edit;

  // Read once: the host translates the text on screen, even if another phone changes the source.
  const [subject] = useState(() => {
    const item = findTranslatableItem(guide, params.itemId);
    const lang =
      rejectedEdit?.type === 'setTranslation'
        ? rejectedEdit.lang
        : LANGUAGES.find((candidate) => candidate === params.lang);
    return item && lang ? { item, lang } : null;
  });

  if (subject) return <TranslationEditor guide={guide} {...subject} />;
  return (
    <Screen title={t('list.title')}>
      <NotFoundState />
    </Screen>
  );
}

/** Edits the text of the item `itemId` in `lang`, or the text of the rejected edit `editId`. */
export function TranslationEditorScreen(): ReactElement {
  const { t } = useTranslation('translations');
  return (
    <GuideBoundary title={t('list.title')}>
      {(guide) => <TranslationLoader guide={guide} />}
    </GuideBoundary>
  );
}
