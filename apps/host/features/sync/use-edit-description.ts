import { useQuery } from '@tanstack/react-query';

import { getItemId, isCreate, type Edit } from '@/lib/edit-queue/edit';
import { useEditQueue } from '@/lib/edit-queue/use-edit-queue';
import { useServices } from '@/lib/services/services-context';

import { describeEdit, type EditDescription } from './describe-edit';

export function useEditDescription(edit: Edit): EditDescription {
  const { guideCache } = useServices();
  const { data: serverGuide } = useQuery({
    ...guideCache.getGuideQuery(edit.propertyId),
    enabled: false,
  });
  const itemId = getItemId(edit);
  const queuedCreate = useEditQueue(({ edits }) =>
    edits.find((queued) => isCreate(queued.edit) && getItemId(queued.edit) === itemId),
  );
  return describeEdit(edit, serverGuide, queuedCreate?.edit);
}
