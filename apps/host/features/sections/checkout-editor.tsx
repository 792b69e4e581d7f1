import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EditorScreen } from '@/components/editor-screen';
import { useStarterContent, type Suggestion } from '@/features/starter/starter-content';
import { SuggestionChips } from '@/features/starter/suggestion-chips';
import { useBlankValidator } from '@/features/starter/use-blank-validator';
import { setFormValues } from '@/lib/forms/form-values';

import { appendStep, listUnusedSteps } from './checkout-steps';
import { BodyField, PublicationFields, SectionPreviewButton, TitleField } from './section-fields';
import {
  findSection,
  useSectionEditor,
  type SectionEditor,
  type SectionEditorProps,
} from './use-section-editor';

interface StepSuggestionsProps {
  editor: SectionEditor;
  steps: Suggestion[];
  isWrapped: boolean;
}

function StepSuggestions({ editor, steps, isWrapped }: StepSuggestionsProps): ReactElement {
  const { t } = useTranslation('sections');
  const body = useWatch({ control: editor.form.control, name: 'body' });
  return (
    <SuggestionChips
      label={t('checkout.suggestions')}
      suggestions={listUnusedSteps(steps, body)}
      isWrapped={isWrapped}
      onAdd={(step) => setFormValues(editor.form, { body: appendStep(body, step) })}
    />
  );
}

export function CheckoutEditor({ guide, sectionId }: SectionEditorProps): ReactElement {
  const { t } = useTranslation('sections');
  const editor = useSectionEditor({ guide, sectionId });
  const { checkoutSteps } = useStarterContent(guide.property);
  const validateBlanks = useBlankValidator(checkoutSteps);

  return (
    <EditorScreen
      editor={editor}
      title={t('checkout.title')}
      headerRight={<SectionPreviewButton editor={editor} />}
    >
      <TitleField guide={guide} editor={editor} kind="checkout" />
      <BodyField
        editor={editor}
        label={t('fields.message')}
        placeholder={t('checkout.placeholder')}
        minLines={5}
        validate={validateBlanks}
      />
      <StepSuggestions
        editor={editor}
        steps={checkoutSteps}
        isWrapped={findSection(guide, sectionId)?.body === ''}
      />
      <PublicationFields guide={guide} editor={editor} />
    </EditorScreen>
  );
}
