import { FIELD_LIMITS, type HostGuide, type SectionKind } from '@porchlight/api-client';
import { getSectionLabel } from '@porchlight/guide-view';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSwitchRow, FormTextField } from '@/components/form-fields';
import { PreviewButton } from '@/features/preview/preview-button';
import { LanguageStrip } from '@/features/translations/language-strip';
import type { TextRules } from '@/lib/forms/text-rules';

import type { SectionEditor } from './use-section-editor';

interface Props {
  guide: HostGuide;
  editor: SectionEditor;
}

/** A built-in section's title is optional: its placeholder is the label that guests then see. */
export function TitleField({ guide, editor, kind }: Props & { kind: SectionKind }): ReactElement {
  const { t } = useTranslation('sections');
  const isCustom = kind === 'custom';
  return (
    <FormTextField
      control={editor.form.control}
      name="title"
      rules={{ ...FIELD_LIMITS.SectionUpdate.title, isRequired: isCustom }}
      label={t('fields.title')}
      placeholder={
        isCustom ? t('custom.titlePlaceholder') : getSectionLabel(kind, guide.property.sourceLang)
      }
    />
  );
}

interface BodyFieldProps extends Pick<TextRules, 'validate'> {
  editor: SectionEditor;
  label: string;
  placeholder: string;
  minLines: number;
}

export function BodyField({ editor, validate, ...fieldProps }: BodyFieldProps): ReactElement {
  return (
    <FormTextField
      {...fieldProps}
      multiline
      control={editor.form.control}
      name="body"
      rules={{ ...FIELD_LIMITS.SectionUpdate.body, validate }}
    />
  );
}

/** The visibility switch and the language strip, which end every section editor. */
export function PublicationFields({ guide, editor }: Props): ReactElement {
  const { t } = useTranslation('sections');
  return (
    <>
      <FormSwitchRow control={editor.form.control} name="visible" label={t('fields.visible')} />
      <LanguageStrip guide={guide} itemId={editor.itemId} isSourceDirty={editor.isDirty} />
    </>
  );
}

export function SectionPreviewButton({ editor }: Pick<Props, 'editor'>): ReactElement {
  return <PreviewButton page={{ name: 'section', itemId: editor.itemId }} editor={editor} />;
}
