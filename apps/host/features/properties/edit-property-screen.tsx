import type { HostGuide } from '@porchlight/api-client';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/confirm-dialog';
import { EditorScreen } from '@/components/editor-screen';
import { GuideBoundary } from '@/components/guide-boundary';
import { PhotoField } from '@/features/photos/photo-field';
import { useEditor } from '@/lib/forms/use-editor';

import { DeletePropertyAction } from './delete-property-action';
import { PropertyFields } from './property-fields';
import type { PropertyFormValues } from './property-form-values';

function selectValues({ property }: HostGuide): PropertyFormValues {
  const { name, city, country, lat, lng, timeZone, sourceLang, coverPhotoId } = property;
  return { name, city, country, lat, lng, timeZone, sourceLang, coverPhotoId };
}

function PropertyEditor({ guide }: { guide: HostGuide }): ReactElement {
  const { t } = useTranslation(['properties', 'common']);
  const { property } = guide;
  const [isConfirmingLanguage, setIsConfirmingLanguage] = useState(false);
  const editor = useEditor({
    guide,
    itemId: property.id,
    selectValues,
    buildEdit: ({ changes }) => ({
      type: 'updateProperty',
      propertyId: property.id,
      values: changes,
    }),
    onSaved: () => router.dismissTo(`/properties/${property.id}`),
  });
  const { form } = editor;
  const sourceLang = useWatch({ control: form.control, name: 'sourceLang' });

  async function saveOrConfirmLanguage(): Promise<void> {
    if (sourceLang !== property.sourceLang && (await form.trigger())) setIsConfirmingLanguage(true);
    else await editor.save();
  }

  function confirmLanguage(): void {
    setIsConfirmingLanguage(false);
    void editor.save();
  }

  return (
    <EditorScreen editor={editor} title={t('edit.title')} onSave={saveOrConfirmLanguage}>
      <PropertyFields form={form} />
      <Controller
        control={form.control}
        name="coverPhotoId"
        render={({ field, fieldState }) => (
          <PhotoField
            label={t('cover.label')}
            propertyId={property.id}
            photos={guide.photos}
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <DeletePropertyAction
        property={property}
        onDeleted={() => editor.guard.leave(() => router.dismissTo('/'))}
      />
      <ConfirmDialog
        isVisible={isConfirmingLanguage}
        icon="language-outline"
        title={t('language.confirmTitle')}
        message={t('language.confirmMessage', { language: t(`common:languages.${sourceLang}`) })}
        confirmLabel={t('language.confirm')}
        onConfirm={confirmLanguage}
        onCancel={() => setIsConfirmingLanguage(false)}
      />
    </EditorScreen>
  );
}

export function EditPropertyScreen(): ReactElement {
  const { t } = useTranslation('properties');
  return (
    <GuideBoundary title={t('edit.title')}>
      {(guide) => <PropertyEditor guide={guide} />}
    </GuideBoundary>
  );
}
