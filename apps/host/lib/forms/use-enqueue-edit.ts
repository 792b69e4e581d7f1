import type { Edit } from '@/lib/edit-queue/edit';
import { showErrorMessage } from '@/lib/flash-messages';
import { useServices } from '@/lib/services/services-context';

import { getErrorMessage } from './error-messages';

/**
 * Returns a function that queues an edit which has no form, such as a reorder or a delete. It
 * shows the error if the edit cannot be stored.
 */
export function useEnqueueEdit(): (edit: Edit) => Promise<void> {
  const { editQueue } = useServices();

  return async (edit) => {
    try {
      await editQueue.enqueueEdit(edit);
    } catch (error) {
      showErrorMessage(getErrorMessage(error));
    }
  };
}
