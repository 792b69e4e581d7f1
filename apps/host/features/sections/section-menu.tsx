import type { Section } from '@porchlight/api-client';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/card';
import { ConfirmDialog } from '@/components/confirm-dialog';
import { Divider } from '@/components/divider';
import { ListRow } from '@/components/list-row';
import { Sheet } from '@/components/sheet';
import { useEnqueueEdit } from '@/lib/forms/use-enqueue-edit';

/** The dialog opens only after the sheet is hidden, because iOS presents one modal at a time. */
type Step = 'menu' | 'closing' | 'openingDialog' | 'dialog';

interface Props {
  section: Section;
  onClosed: () => void;
}

/** Hides, shows or deletes a custom section from the list. */
export function SectionMenu({ section, onClosed }: Props): ReactElement {
  const { t } = useTranslation(['sections', 'common']);
  const enqueueEdit = useEnqueueEdit();
  const [step, setStep] = useState<Step>('menu');
  const { id: itemId, propertyId, title, visible } = section;

  function toggleVisibility(): void {
    setStep('closing');
    void enqueueEdit({ type: 'updateSection', propertyId, itemId, values: { visible: !visible } });
  }

  function deleteSection(): void {
    setStep('closing');
    void enqueueEdit({ type: 'deleteSection', propertyId, itemId });
  }

  return (
    <>
      <Sheet
        isVisible={step === 'menu'}
        title={title}
        onClose={() => setStep('closing')}
        onHidden={() => (step === 'openingDialog' ? setStep('dialog') : onClosed())}
      >
        <Card isPadded={false}>
          <ListRow
            icon={visible ? 'eye-off-outline' : 'eye-outline'}
            title={t(visible ? 'list.hide' : 'list.show')}
            trailing={null}
            onPress={toggleVisibility}
          />
          <Divider />
          <ListRow
            isDestructive
            icon="trash-outline"
            title={t('custom.delete')}
            trailing={null}
            onPress={() => setStep('openingDialog')}
          />
        </Card>
      </Sheet>
      <ConfirmDialog
        isDestructive
        isVisible={step === 'dialog'}
        icon="trash-outline"
        title={t('custom.deleteTitle', { title })}
        message={t('custom.deleteMessage')}
        confirmLabel={t('common:actions.delete')}
        onConfirm={deleteSection}
        onCancel={() => setStep('closing')}
        onHidden={onClosed}
      />
    </>
  );
}
