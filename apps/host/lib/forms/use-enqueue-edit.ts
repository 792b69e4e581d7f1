import type { Edit } from '@/lib/edit-queue/edit';
import { showErrorMessage } from '@/lib/flash-messages';
import { useServices } from '@/lib/services/services-context';

import { getErrorMessage } from './error-messages';

/**
 * Returns a function that queues an edit which has no form, such as a reorder or a delete. It
 * resolves to whether the edit was stored, and shows the error if it was not.
 */
export function useEnqueueEdit(): (edit: Edit) => Promise<boolean> {
  const { editQueue } = useServices();

  return async (edit) => {
    try {
      await editQueue.enqueueEdit(edit);
      return true;
    } catch (error) {
      showErrorMessage(getErrorMessage(error));
      return false;
    }
  };
}
