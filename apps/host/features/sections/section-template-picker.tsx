import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import type { Template } from '@/features/starter/template';
import { TemplatePicker } from '@/features/starter/template-picker';
import { setFormValues } from '@/lib/forms/form-values';

import type { SectionEditor } from './use-section-editor';

interface Props {
  editor: SectionEditor;
  templates: Template[];
  isWrapped?: boolean;
}

export function SectionTemplatePicker({ editor, templates, isWrapped }: Props): ReactElement {
  const { form } = editor;
  const [title, body] = useWatch({ control: form.control, name: ['title', 'body'] });

  return (
    <TemplatePicker
      templates={templates}
      isWrapped={isWrapped}
      currentText={{ title, body }}
      onApply={(template) => {
        setFormValues(form, { title: template.title, body: template.body });
        form.clearErrors();
      }}
    />
  );
}
