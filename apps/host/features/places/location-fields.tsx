import { FIELD_LIMITS } from '@porchlight/api-client';
import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/form-fields';
import type { Coordinates } from '@/lib/device-adapters';

import { PinField } from './pin-field';
import type { PlaceValues } from './place-values';

interface Props {
  form: UseFormReturn<PlaceValues>;
  /** The map's center until there is a pin. */
  origin: Coordinates;
  /** Focuses the name, which scrolls the fields into view. */
  autoFocus: boolean;
}

/** A place's name, position and address. */
export function LocationFields({ form, origin, autoFocus }: Props): ReactElement {
  const { t } = useTranslation('places');
  return (
    <>
      <FormTextField
        control={form.control}
        name="name"
        label={t('editor.name')}
        autoCapitalize="words"
        autoFocus={autoFocus}
        rules={{ ...FIELD_LIMITS.PlaceCreate.name, isRequired: true }}
      />
      <PinField
        form={form}
        name="coordinates"
        origin={origin}
        instructions={t('location.pinHint')}
      />
      <FormTextField
        control={form.control}
        name="address"
        label={t('editor.address')}
        rules={FIELD_LIMITS.PlaceCreate.address}
      />
    </>
  );
}
