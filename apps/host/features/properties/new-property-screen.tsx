import { spacing } from '@porchlight/theme';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { FormError } from '@/components/form-fields';
import { OfflineNotice } from '@/components/offline-notice';
import { Screen } from '@/components/screen';
import { UnsavedChangesDialog } from '@/components/unsaved-changes-dialog';
import { DraftPhotoField } from '@/features/photos/draft-photo-field';
import { mapCoordinateFieldName, parseCoordinates } from '@/features/places/coordinates';
import { useIsOnline } from '@/lib/connectivity/use-is-online';
import { showErrorMessage } from '@/lib/flash-messages';
import { useDraftRecovery } from '@/lib/forms/use-draft-recovery';
import { useSubmit } from '@/lib/forms/use-submit';
import { useHasPendingField } from '@/lib/forms/use-pending-field';
import { useUnsavedChangesGuard } from '@/lib/forms/use-unsaved-changes-guard';
import { useLanguage } from '@/lib/i18n';
import { useServices } from '@/lib/services/services-context';

import { PropertyFields } from './property-fields';
import type { PropertyFormValues } from './property-form-values';

/** The required city replaces the coordinates and the time zone. */
const BLANK_VALUES = {
  name: '',
  city: '',
  country: null,
  coordinates: '',
  timeZone: '',
  coverPhotoId: null,
};

export function NewPropertyScreen(): ReactElement {
  const { t } = useTranslation(['properties', 'common']);
  const { editQueue, properties } = useServices();
  const isOnline = useIsOnline();
  const hasPendingField = useHasPendingField();
  const [propertyId] = useState(randomUUID);
  const [coverUri, setCoverUri] = useState<string | null>(null);
  const form = useForm<PropertyFormValues>({
    defaultValues: { ...BLANK_VALUES, sourceLang: useLanguage() },
  });
  const guard = useUnsavedChangesGuard(form.formState.isDirty || coverUri !== null);
  useDraftRecovery(form);

  async function enqueueCoverPhoto(uri: string): Promise<void> {
    const id = randomUUID();
    await editQueue.enqueuePhoto(propertyId, { id, caption: '', role: 'none' }, uri);
    await editQueue.enqueueEdit({
      type: 'updateProperty',
      propertyId,
      values: { coverPhotoId: id },
    });
  }

  async function createProperty(values: PropertyFormValues): Promise<void> {
    Keyboard.dismiss();
    const { name, city, country, coordinates, timeZone, sourceLang } = values;
    const position = parseCoordinates(coordinates);
    if (!position) throw new Error(`coordinates ("${coordinates}") must be in decimal degrees`);
    await properties.createProperty({
      id: propertyId,
      name,
      city,
      country,
      ...position,
      timeZone,
      sourceLang,
    });
    if (coverUri !== null) {
      // The property exists now, so a storage failure must not keep the host in this form.
      await enqueueCoverPhoto(coverUri).catch(() => showErrorMessage(t('cover.notStored')));
    }
    guard.navigateUnguarded(() => router.replace(`/properties/${propertyId}`));
  }

  const submit = useSubmit(form, createProperty, mapCoordinateFieldName);

  return (
    <Screen
      title={t('create.title')}
      footer={
        <>
          <FormError control={form.control} />
          <Button
            label={t('common:actions.save')}
            isLoading={form.formState.isSubmitting}
            disabled={!isOnline || hasPendingField}
            onPress={submit}
          />
        </>
      }
    >
      <OfflineNotice message={t('create.offline')} />
      {/* The request is not queued and the screen closes after it, so later input would be lost. */}
      <View style={[styles.fields, form.formState.isSubmitting && styles.locked]}>
        <PropertyFields form={form} />
        <DraftPhotoField label={t('cover.label')} uri={coverUri} onChange={setCoverUri} />
      </View>
      <UnsavedChangesDialog guard={guard} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg },
  locked: { pointerEvents: 'none' },
});
