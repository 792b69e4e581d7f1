import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useServices } from '../services/services-context';
import { isPhotoUpload, isWaiting, type QueuedEdit } from './edit';
import type { EditQueueState } from './edit-store';

export function useEditQueue<Selection>(selector: (state: EditQueueState) => Selection): Selection {
  return useStore(useServices().editQueue.store, selector);
}

export function usePropertyEdits(propertyId: string): QueuedEdit[] {
  return useEditQueue(
    useShallow(({ edits }) => edits.filter(({ edit }) => edit.propertyId === propertyId)),
  );
}

export function useRejectedEdit(editId: string | undefined): QueuedEdit | undefined {
  return useEditQueue(({ edits }) => edits.find(({ id, rejection }) => id === editId && rejection));
}

export function useEditCounts(): { waitingCount: number; rejectedCount: number } {
  return useEditQueue(
    useShallow(({ edits }) => {
      const waitingCount = edits.filter(isWaiting).length;
      return { waitingCount, rejectedCount: edits.length - waitingCount };
    }),
  );
}

/** Returns null once the photo is on the server, or its upload is rejected. */
export function usePhotoUploadState(photoId: string): 'waiting' | 'uploading' | null {
  return useEditQueue(({ edits, sendingEditId }) => {
    const upload = edits.find((queued) => isWaiting(queued) && isPhotoUpload(queued.edit, photoId));
    if (!upload) {
      return null;
    }
    return upload.id === sendingEditId ? 'uploading' : 'waiting';
  });
}
