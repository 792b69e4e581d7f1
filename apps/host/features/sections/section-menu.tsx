import type { Section } from '@porchlight/api-client';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/card';
import { Divider } from '@/components/divider';
import { ListRow } from '@/components/list-row';
import { Sheet } from '@/components/sheet';
import { useEnqueueEdit } from '@/lib/forms/use-enqueue-edit';

import { DeleteSectionDialog } from './delete-section-dialog';

/** The dialog opens only after the sheet is hidden, because iOS presents one modal at a time. */
type Step = 'menu' | 'closing' | 'openingDialog' | 'dialog';

interface Props {
  section: Section;
  onClosed: () => void;
}

/** Hides, shows or deletes a custom section from the list. */
export function SectionMenu({ section, onClosed }: Props): ReactElement {
  const { t } = useTranslation('sections');
  const enqueueEdit = useEnqueueEdit();
  const [step, setStep] = useState<Step>('menu');

  function toggleVisibility(): void {
    setStep('closing');
    const { id: itemId, propertyId, visible } = section;
    void enqueueEdit({ type: 'updateSection', propertyId, itemId, values: { visible: !visible } });
  }

  return (
    <>
      <Sheet
        isVisible={step === 'menu'}
        title={section.title}
        onClose={() => setStep('closing')}
        onHidden={() => (step === 'openingDialog' ? setStep('dialog') : onClosed())}
      >
        <Card isPadded={false}>
          <ListRow
            icon={section.visible ? 'eye-off-outline' : 'eye-outline'}
            title={t(section.visible ? 'list.hide' : 'list.show')}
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
      <DeleteSectionDialog section={section} isVisible={step === 'dialog'} onClose={onClosed} />
    </>
  );
}
