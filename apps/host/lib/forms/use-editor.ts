import { ApiError, type HostGuide } from '@porchlight/api-client';
import { randomUUID } from 'expo-crypto';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import {
  useForm,
  useWatch,
  type DefaultValues,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { applyPendingEdits } from '../edit-queue/apply-pending-edits';
import { getItemId, isUpdate, type Edit, type QueuedEdit } from '../edit-queue/edit';
import { useRejectedEdit } from '../edit-queue/use-edit-queue';
import { showSuccessMessage } from '../flash-messages';
import { findTranslatableItem } from '../guide/translatable-item';
import { useServices } from '../services/services-context';
import { areValuesEqual, pickChangedValues, setFormValues } from './form-values';
import { showFieldErrors, type FieldNameMapper } from './server-errors';
import { useDraftRecovery } from './use-draft-recovery';
import { useSubmit } from './use-submit';
import { useUnsavedChangesGuard, type UnsavedChangesGuard } from './use-unsaved-changes-guard';

interface EditorOptions<Values> {
  /** With pending edits applied. */
  guide: HostGuide;
  /** `undefined` for a new item. */
  itemId?: string;
  /** Returns the form's values as JSON data, and blank ones if `guide` lacks the item. */
  selectValues: (guide: HostGuide, itemId: string) => Values;
  /** `changes` holds only the fields that the host changed. */
  buildEdit: (draft: { itemId: string; values: Values; changes: Partial<Values> }) => Edit;
  /** Needed only where the form's field names differ from the request's. */
  getFieldName?: FieldNameMapper;
  /** Runs when the server refuses the save, before the form shows the error. */
  onRefused?: (error: ApiError) => void;
  /** Navigates away after a save, unless the host changed the form while it was being saved. */
  onSaved?: (itemId: string) => void;
}

export interface Editor<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  itemId: string;
  isDirty: boolean;
  isSaving: boolean;
  /** Why the edit that `?editId=` names was rejected. */
  rejectionCode: string | undefined;
  guard: UnsavedChangesGuard;
  save: () => void;
  /** Returns the edit that a save would make now, without validating it. */
  buildDraftEdit: () => Edit;
}

function applyRejectedEdit(guide: HostGuide, rejectedEdit: QueuedEdit | undefined): HostGuide {
  return rejectedEdit ? applyPendingEdits(guide, [{ ...rejectedEdit, rejection: null }]) : guide;
}

/** Returns `guide`, or after the deletion of `itemId` the last guide that had that item. */
function useLastGuideWithItem(
  guide: HostGuide,
  itemId: string | undefined,
  isSaving: boolean,
): HostGuide {
  const [lastGuide, setLastGuide] = useState(guide);
  const hasItem = (candidate: HostGuide): boolean =>
    findTranslatableItem(candidate, itemId ?? null) !== undefined;

  if (hasItem(lastGuide) && !hasItem(guide)) return lastGuide;
  // During a save the guide shows the queued edit, which the server may still refuse.
  if (guide !== lastGuide && hasItem(guide) && !isSaving) setLastGuide(guide);
  return guide;
}

/** The form state and the save path of every editor whose edits go through the queue. */
export function useEditor<Values extends FieldValues>(
  options: EditorOptions<Values>,
): Editor<Values> {
  const { guide, selectValues, buildEdit, getFieldName, onRefused, onSaved } = options;
  const { t } = useTranslation();
  const { editQueue } = useServices();
  const navigation = useNavigation();
  const rejectedEdit = useRejectedEdit(useLocalSearchParams<{ editId?: string }>().editId);
  const [newItemId] = useState(
    () => (rejectedEdit && getItemId(rejectedEdit.edit)) ?? randomUUID(),
  );
  const itemId = options.itemId ?? newItemId;

  const [initialValues] = useState(() =>
    selectValues(applyRejectedEdit(guide, rejectedEdit), itemId),
  );
  const form = useForm<Values>({ defaultValues: initialValues as DefaultValues<Values> });
  const isSaving = form.formState.isSubmitting;
  // A deletion on another phone must not blank the fields that the host has not changed.
  const savedValues = selectValues(useLastGuideWithItem(guide, options.itemId, isSaving), itemId);
  const isDirty = !areValuesEqual(
    pickChangedValues(useWatch({ control: form.control }) as Values, savedValues),
    {},
  );
  const guard = useUnsavedChangesGuard(isDirty);

  // What the form held when it was last in step with the guide. A difference is the host's typing.
  const baselineRef = useRef(savedValues);

  function getChanges(): Partial<Values> {
    return pickChangedValues(form.getValues(), baselineRef.current);
  }

  function buildDraftEdit(): Edit {
    return buildEdit({ itemId, values: form.getValues(), changes: getChanges() });
  }

  const followSavedValues = useEffectEvent(() => {
    const mergedValues = { ...savedValues, ...getChanges() };
    setFormValues(form, pickChangedValues(mergedValues, form.getValues()));
    baselineRef.current = savedValues;
  });
  const serializedSavedValues = JSON.stringify(savedValues);
  useEffect(() => {
    // During a save the guide shows the queued edit, and drops it again if the server refuses it.
    if (!isSaving) followSavedValues();
  }, [serializedSavedValues, isSaving]);

  const showRejectedFields = useEffectEvent(() => {
    showFieldErrors(form, rejectedEdit?.rejection?.fieldErrors ?? [], getFieldName);
  });
  useEffect(() => showRejectedFields(), []);

  // A save that meets a 401 is already in the queue, so its text needs no second copy.
  useDraftRecovery(form, () => (isSaving ? undefined : getChanges()));

  // The host can leave during a save without a question, because the guide shows the queued edit.
  const isMountedRef = useRef(false);
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  async function submitEdit(edit: Edit): Promise<'saved' | 'queued'> {
    const replacesEditId = rejectedEdit?.edit.type === edit.type ? rejectedEdit.id : undefined;
    if (isUpdate(edit) && areValuesEqual(edit.values, {}) && !replacesEditId) return 'saved';
    try {
      return await editQueue.submitEdit(edit, {
        replacesEditId,
        isEditorOpen: () => isMountedRef.current,
      });
    } catch (error) {
      if (error instanceof ApiError) onRefused?.(error);
      throw error;
    }
  }

  async function submitValues(values: Values): Promise<void> {
    Keyboard.dismiss();
    const outcome = await submitEdit(buildDraftEdit());
    baselineRef.current = values;
    showSuccessMessage(t(`editor.${outcome}`));
    const hasNewChanges = !areValuesEqual(getChanges(), {});
    if (onSaved && !hasNewChanges && navigation.isFocused()) {
      guard.navigateUnguarded(() => onSaved(itemId));
    }
  }
  const save = useSubmit(form, submitValues, getFieldName);

  return {
    form,
    itemId,
    isDirty,
    isSaving,
    rejectionCode: rejectedEdit?.rejection?.code,
    guard,
    save,
    buildDraftEdit,
  };
}
