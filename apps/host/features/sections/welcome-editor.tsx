import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EditorScreen } from '@/components/editor-screen';
import { useStarterContent } from '@/features/starter/starter-content';
import { useBlankValidator } from '@/features/starter/use-blank-validator';

import { BodyField, PublicationFields, SectionPreviewButton, TitleField } from './section-fields';
import { SectionTemplatePicker } from './section-template-picker';
import { useSectionEditor, type SectionEditorProps } from './use-section-editor';

export function WelcomeEditor({ guide, sectionId }: SectionEditorProps): ReactElement {
  const { t } = useTranslation('sections');
  const editor = useSectionEditor({ guide, sectionId });
  const { welcomeTemplates } = useStarterContent(guide.property);
  const validateBlanks = useBlankValidator(welcomeTemplates);

  return (
    <EditorScreen
      editor={editor}
      title={t('welcome.title')}
      headerRight={<SectionPreviewButton editor={editor} />}
    >
      <SectionTemplatePicker editor={editor} templates={welcomeTemplates} />
      <TitleField guide={guide} editor={editor} kind="welcome" />
      <BodyField
        editor={editor}
        label={t('fields.message')}
        placeholder={t('welcome.placeholder')}
        minLines={6}
        validate={validateBlanks}
      />
      <PublicationFields guide={guide} editor={editor} />
    </EditorScreen>
  );
}
