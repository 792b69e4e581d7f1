import type { ReactElement } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';

import { Button } from '@/components/button';
import { FormError } from '@/components/form-fields';
import { useIsOnline } from '@/lib/connectivity/use-is-online';

interface Props<Values extends FieldValues> {
  control: Control<Values>;
  label: string;
  onPress: () => void;
}

/** A signed-out form's button, under the error of its last submit. */
export function SubmitButton<Values extends FieldValues>({
  control,
  ...buttonProps
}: Props<Values>): ReactElement {
  const isOnline = useIsOnline();
  const { isSubmitting } = useFormState({ control });
  return (
    <>
      {isOnline && <FormError control={control} />}
      <Button {...buttonProps} isLoading={isSubmitting} disabled={!isOnline} />
    </>
  );
}
