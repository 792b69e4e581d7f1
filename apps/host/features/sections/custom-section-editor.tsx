import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteItemAction } from '@/components/delete-item-action';
import { EditorScreen } from '@/components/editor-screen';
import { useStarterContent } from '@/features/starter/starter-content';
import { useBlankValidator } from '@/features/starter/use-blank-validator';

import { BodyField, PublicationFields, SectionPreviewButton, TitleField } from './section-fields';
import { SectionTemplatePicker } from './section-template-picker';
import { findSection, useSectionEditor, type SectionEditorProps } from './use-section-editor';

export function CustomSectionEditor({ guide, sectionId }: SectionEditorProps): ReactElement {
  const { t } = useTranslation('sections');
  const editor = useSectionEditor({ guide, sectionId });
  const { sectionTemplates } = useStarterContent(guide.property);
  const validateBlanks = useBlankValidator(sectionTemplates);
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
        <DeleteItemAction
          label={t('custom.delete')}
          confirmTitle={t('custom.deleteTitle', { title: section.title })}
          confirmMessage={t('custom.deleteMessage')}
          edit={{ type: 'deleteSection', propertyId: guide.property.id, itemId: section.id }}
          guard={editor.guard}
        />
      )}
    </EditorScreen>
  );
}
