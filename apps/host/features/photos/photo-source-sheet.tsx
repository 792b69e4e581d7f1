import { LIMITS } from '@porchlight/api-client';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/card';
import { ConfirmDialog } from '@/components/confirm-dialog';
import { Divider } from '@/components/divider';
import { ListRow } from '@/components/list-row';
import { Notice } from '@/components/notice';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { useDeviceAdapters } from '@/lib/device-adapters';
import { showErrorMessage } from '@/lib/flash-messages';

import type { PickedPhoto } from './downscale-photo';
import { pickPhotos, type PhotoSource } from './pick-photos';

const SOURCE_ICONS = { library: 'images-outline', camera: 'camera-outline' } as const;

interface Props {
  isVisible: boolean;
  title: string;
  hint?: string;
  /** With 0, the sheet says that the property is full instead of offering the sources. */
  selectionLimit: number;
  onClose: () => void;
  onPick: (photos: PickedPhoto[]) => void;
  /** A list below the sources. It makes the sheet full-height. */
  children?: ReactNode;
}

/** Offers the library and the camera, and explains a denied permission. */
export function PhotoSourceSheet({
  isVisible,
  title,
  hint,
  selectionLimit,
  onClose,
  onPick,
  children,
}: Props): ReactElement {
  const { t } = useTranslation(['photos', 'common']);
  const { openSettings } = useDeviceAdapters();
  const [source, setSource] = useState<PhotoSource>('library');
  const [isDenied, setIsDenied] = useState(false);
  const isPickerRequestedRef = useRef(false);

  function renderSourceRow(rowSource: PhotoSource): ReactElement {
    function requestPicker(): void {
      setSource(rowSource);
      isPickerRequestedRef.current = true;
      onClose();
    }
    const icon = SOURCE_ICONS[rowSource];
    return <ListRow icon={icon} title={t(`sources.${rowSource}`)} onPress={requestPicker} />;
  }

  async function openRequestedPicker(): Promise<void> {
    if (!isPickerRequestedRef.current) return;
    isPickerRequestedRef.current = false;
    try {
      const result = await pickPhotos(source, selectionLimit);
      if (result === 'denied') setIsDenied(true);
      else if (result.length > 0) onPick(result);
    } catch {
      showErrorMessage(t(`errors.${source}`));
    }
  }

  function closeAndOpenSettings(): void {
    setIsDenied(false);
    void openSettings();
  }

  return (
    <>
      <Sheet
        isVisible={isVisible}
        title={title}
        scrollable={!children}
        onClose={onClose}
        onHidden={() => void openRequestedPicker()}
      >
        {hint ? <Text color="secondary">{hint}</Text> : null}
        {selectionLimit > 0 ? (
          <Card isPadded={false}>
            {renderSourceRow('library')}
            <Divider />
            {renderSourceRow('camera')}
          </Card>
        ) : (
          <Notice tone="info" message={t('atLimit', { limit: LIMITS.maxPhotosPerProperty })} />
        )}
        {children}
      </Sheet>
      <ConfirmDialog
        isVisible={isDenied}
        icon={SOURCE_ICONS[source]}
        title={t(`permissions.${source}.title`)}
        message={t(`permissions.${source}.message`)}
        confirmLabel={t('common:actions.openSettings')}
        onConfirm={closeAndOpenSettings}
        onCancel={() => setIsDenied(false)}
      />
    </>
  );
}
