import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/chip';
import { ConfirmDialog } from '@/components/confirm-dialog';

import { ChipGroup } from './chip-group';
import { listBlanks, type Template } from './template';

interface Props {
  templates: Template[];
  /** Whether applying a template would overwrite text. The picker then asks first. */
  hasTypedText: boolean;
  isWrapped?: boolean;
  onApply: (template: Template) => void;
}

export function TemplatePicker({
  templates,
  hasTypedText,
  isWrapped,
  onApply,
}: Props): ReactElement {
  const { t } = useTranslation('starter');
  const [unconfirmedTemplate, setUnconfirmedTemplate] = useState<Template | null>(null);
  const [hasInsertedBlanks, setHasInsertedBlanks] = useState(false);

  function applyTemplate(template: Template): void {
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
