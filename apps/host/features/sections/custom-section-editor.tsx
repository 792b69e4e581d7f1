import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { EditorScreen } from '@/components/editor-screen';
import { useStarterContent } from '@/features/starter/starter-content';
import { useBlankValidator } from '@/features/starter/use-blank-validator';

import { DeleteSectionDialog } from './delete-section-dialog';
import { BodyField, PublicationFields, SectionPreviewButton, TitleField } from './section-fields';
import { SectionTemplatePicker } from './section-template-picker';
import { findSection, useSectionEditor, type SectionEditorProps } from './use-section-editor';

export function CustomSectionEditor({ guide, sectionId }: SectionEditorProps): ReactElement {
  const { t } = useTranslation('sections');
  const editor = useSectionEditor({ guide, sectionId });
  const { sectionTemplates } = useStarterContent(guide.property);
  const validateBlanks = useBlankValidator(sectionTemplates);
  const [isDeleting, setIsDeleting] = useState(false);
  const section = findSection(guide, editor.itemId);

  return (
    <EditorScreen
      editor={editor}
      title={section?.title ?? t('custom.newTitle')}
      headerRight={<SectionPreviewButton editor={editor} />}
    >
      {!section?.body && (
        <SectionTemplatePicker editor={editor} templates={sectionTemplates} isWrapped />
      )}
      <TitleField guide={guide} editor={editor} kind="custom" />
      <BodyField
        editor={editor}
        label={t('fields.message')}
        placeholder={t('custom.placeholder')}
        minLines={6}
        validate={validateBlanks}
      />
      <PublicationFields guide={guide} editor={editor} />
      {section && (
        <>
          <Button
            variant="dangerText"
            icon="trash-outline"
            label={t('custom.delete')}
            onPress={() => setIsDeleting(true)}
          />
          <DeleteSectionDialog
            section={section}
            isVisible={isDeleting}
            onClose={() => setIsDeleting(false)}
            onDeleted={() => editor.guard.leave(() => router.back())}
          />
        </>
      )}
    </EditorScreen>
  );
}
