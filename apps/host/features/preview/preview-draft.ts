import type { HostGuide } from '@porchlight/api-client';
import { randomUUID } from 'expo-crypto';
import { useMemo } from 'react';
import { create } from 'zustand';

import { applyPendingEdits } from '@/lib/edit-queue/apply-pending-edits';
import type { Edit, QueuedEdit } from '@/lib/edit-queue/edit';

/** An editor's unsaved changes. They stay in memory and never enter the edit queue. */
const useDraftStore = create<{ draft: QueuedEdit | null }>(() => ({ draft: null }));

/** Replaces the stored draft with `edit`, and returns the id for Preview's `draftId` parameter. */
export function storeDraft(edit: Edit): string {
  const id = randomUUID();
  const createdAt = new Date().toISOString();
  useDraftStore.setState({ draft: { id, sequence: 0, createdAt, edit, rejection: null } });
  return id;
}

/** Returns `guide` with the draft applied, or `undefined` if no draft has `draftId`. */
export function useDraftGuide(guide: HostGuide, draftId?: string): HostGuide | undefined {
  const draft = useDraftStore((state) => (state.draft?.id === draftId ? state.draft : null));
  return useMemo(() => (draft ? applyPendingEdits(guide, [draft]) : undefined), [guide, draft]);
}
