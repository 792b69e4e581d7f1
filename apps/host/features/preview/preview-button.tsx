import type { Language } from '@porchlight/api-client';
import type { GuidePage } from '@porchlight/guide-view';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { IconButton } from '@/components/icon-button';
import type { Edit } from '@/lib/edit-queue/edit';

import { storeDraft } from './preview-draft';

interface Props {
  page: GuidePage;
  /** Defaults to the property's source language. */
  lang?: Language;
  /** The screen's editor. Preview shows its unsaved changes. */
  editor?: { isDirty: boolean; buildDraftEdit: () => Edit };
}

/** The header button that opens Preview at `page`. */
export function PreviewButton({ page, lang, editor }: Props): ReactElement {
  const { t } = useTranslation();
  const { propertyId } = useLocalSearchParams<{ propertyId: string }>();

  function openPreview(): void {
    Keyboard.dismiss();
    router.push({
      pathname: '/properties/[propertyId]/preview',
      params: {
        propertyId,
        page: page.name,
        ...(page.itemId ? { itemId: page.itemId } : {}),
        ...(lang ? { lang } : {}),
        ...(editor?.isDirty ? { draftId: storeDraft(editor.buildDraftEdit()) } : {}),
      },
    });
  }

  return <IconButton icon="eye-outline" label={t('actions.preview')} onPress={openPreview} />;
}
