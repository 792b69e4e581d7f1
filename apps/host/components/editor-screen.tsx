import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Editor } from '@/lib/forms/use-editor';
import { useHasPendingField } from '@/lib/forms/use-pending-field';

import { Button } from './button';
import { EditorNotices } from './editor-notices';
import { FormError } from './form-fields';
import { Screen, type ScreenProps } from './screen';
import { UnsavedChangesDialog } from './unsaved-changes-dialog';

interface Props<Values extends FieldValues> extends Omit<ScreenProps, 'footer'> {
  editor: Editor<Values>;
  /** Replaces `editor.save`, for an editor that asks before it saves. */
  onSave?: () => void;
}

/** The screen of a content editor. With `scrollable={false}`, place `EditorNotices` in the list. */
export function EditorScreen<Values extends FieldValues>({
  editor,
  onSave = editor.save,
  children,
  scrollable = true,
  ...screenProps
}: Props<Values>): ReactElement {
  const { t } = useTranslation();
  const hasPendingField = useHasPendingField();
  const footer = (
    <>
      <FormError control={editor.form.control} />
      <Button
        label={t('actions.save')}
        isLoading={editor.isSaving}
        disabled={hasPendingField}
        onPress={onSave}
      />
    </>
  );
  return (
    <>
      <Screen {...screenProps} scrollable={scrollable} footer={footer}>
        {scrollable && <EditorNotices editor={editor} />}
        {children}
      </Screen>
      <UnsavedChangesDialog guard={editor.guard} />
    </>
  );
}
