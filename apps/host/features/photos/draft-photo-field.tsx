import { useState, type ReactElement } from 'react';

import { usePendingField } from '@/lib/forms/use-pending-field';

import { PhotoSlot } from './photo-slot';
import { PhotoSourceSheet } from './photo-source-sheet';
import { usePhotoImport } from './use-photo-import';

interface Props {
  label: string;
  /** A downscaled JPEG on this phone. */
  uri: string | null;
  onChange: (uri: string | null) => void;
}

/** Chooses a photo for a property that does not exist yet. The caller queues the upload. */
export function DraftPhotoField({ label, uri, onChange }: Props): ReactElement {
  const [isChoosing, setIsChoosing] = useState(false);
  const { preparingCount, errorMessages, importPhotos } = usePhotoImport(1, onChange);
  const importIntoField = usePendingField(importPhotos);

  return (
    <>
      <PhotoSlot
        label={label}
        error={errorMessages[0]}
        source={uri ? { uri } : null}
        isPreparing={preparingCount > 0}
        onChoose={() => setIsChoosing(true)}
        onRemove={() => onChange(null)}
      />
      <PhotoSourceSheet
        isVisible={isChoosing}
        title={label}
        selectionLimit={1}
        onClose={() => setIsChoosing(false)}
        onPick={importIntoField}
      />
    </>
  );
}
