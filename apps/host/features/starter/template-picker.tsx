import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/chip';
import { ConfirmDialog } from '@/components/confirm-dialog';

import { ChipGroup } from './chip-group';
import { listBlanks, type Template } from './template';

interface Props<Choice> {
  templates: Choice[];
  /** The text that a template replaces. If the host wrote it, the picker asks first. */
  currentText: Pick<Template, 'title' | 'body'>;
  isWrapped?: boolean;
  onApply: (template: Choice) => void;
}

export function TemplatePicker<Choice extends Template>({
  templates,
  currentText: { title, body },
  isWrapped,
  onApply,
}: Props<Choice>): ReactElement {
  const { t } = useTranslation('starter');
  const [unconfirmedTemplate, setUnconfirmedTemplate] = useState<Choice | null>(null);
  const [hasInsertedBlanks, setHasInsertedBlanks] = useState(false);

  const isEmpty = title.trim() === '' && body.trim() === '';
  const isUneditedTemplate = templates.some(
    (template) => template.title === title && template.body === body,
  );
  const hasTypedText = !isEmpty && !isUneditedTemplate;

  function applyTemplate(template: Choice): void {
    setUnconfirmedTemplate(null);
    setHasInsertedBlanks(listBlanks(template).length > 0);
    onApply(template);
  }

  return (
    <>
      <ChipGroup
        label={t('picker.label')}
        hint={hasInsertedBlanks ? t('blanks.hint') : undefined}
        isWrapped={isWrapped}
      >
        {templates.map((template) => (
          <Chip
            key={template.id}
            icon={template.icon}
            label={template.label}
            onPress={() => (hasTypedText ? setUnconfirmedTemplate : applyTemplate)(template)}
          />
        ))}
      </ChipGroup>
      <ConfirmDialog
        isDestructive
        isVisible={unconfirmedTemplate !== null}
        icon="document-text-outline"
        title={t('picker.replaceTitle')}
        message={t('picker.replaceMessage')}
        confirmLabel={t('picker.replace')}
        cancelLabel={t('picker.keep')}
        onConfirm={() => unconfirmedTemplate && applyTemplate(unconfirmedTemplate)}
        onCancel={() => setUnconfirmedTemplate(null)}
      />
    </>
  );
}
