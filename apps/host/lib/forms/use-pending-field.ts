import { useIsMutating, useMutation } from '@tanstack/react-query';

const MUTATION_KEY = ['pendingField'];

/** Wraps slow work that ends by setting a form field, such as downscaling a picked photo. */
export function usePendingField<Input>(
  setField: (input: Input) => Promise<void>,
): (input: Input) => void {
  return useMutation({ mutationKey: MUTATION_KEY, mutationFn: setField }).mutate;
}

/** Whether a field is about to receive a value. A save at that moment would omit it. */
export function useHasPendingField(): boolean {
  return useIsMutating({ mutationKey: MUTATION_KEY }) > 0;
}
