import type { HostGuide } from '@porchlight/api-client';
import { router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/confirm-dialog';
import { EditorScreen } from '@/components/editor-screen';
import { GuideBoundary } from '@/components/guide-boundary';
import { Screen } from '@/components/screen';
import { useConfirmation } from '@/components/use-confirmation';
import { PhotoField } from '@/features/photos/photo-field';
import {
  formatCoordinates,
  mapCoordinateFieldName,
  resolveCoordinates,
} from '@/features/places/coordinates';
import { PreviewButton } from '@/features/preview/preview-button';
import { useEditor } from '@/lib/forms/use-editor';

import { DeletePropertyAction } from './delete-property-action';
import { PropertyFields } from './property-fields';
import type { PropertyFormValues } from './property-form-values';

function selectValues({ property }: HostGuide): PropertyFormValues {
  const { name, city, country, timeZone, sourceLang, coverPhotoId } = property;
  const coordinates = formatCoordinates(property);
  return { name, city, country, coordinates, timeZone, sourceLang, coverPhotoId };
}

interface PropertyEditorProps {
  guide: HostGuide;
  onDeleted: () => void;
}

function PropertyEditor({ guide, onDeleted }: PropertyEditorProps): ReactElement {
  const { t } = useTranslation(['properties', 'common']);
  const { property } = guide;
  const editor = useEditor({
    guide,
    itemId: property.id,
    selectValues,
    buildEdit: ({ changes }) => ({
      type: 'updateProperty',
      propertyId: property.id,
      values: resolveCoordinates(changes),
    }),
    getFieldName: mapCoordinateFieldName,
    onSaved: () => router.dismissTo(`/properties/${property.id}`),
  });
  const { form } = editor;
  const sourceLang = useWatch({ control: form.control, name: 'sourceLang' });
  const languageConfirmation = useConfirmation(editor.save);

  async function saveOrConfirmLanguage(): Promise<void> {
    if (sourceLang !== property.sourceLang && (await form.trigger()))
      languageConfirmation.openDialog();
    else editor.save();
  }

  return (
    <EditorScreen
      editor={editor}
      title={t('edit.title')}
      headerRight={<PreviewButton page={{ name: 'home' }} editor={editor} />}
      onSave={saveOrConfirmLanguage}
    >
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
      <DeletePropertyAction property={property} onDeleted={onDeleted} />
      <ConfirmDialog
        {...languageConfirmation.dialogProps}
        icon="language-outline"
        title={t('language.confirmTitle')}
        message={t('language.confirmMessage', { language: t(`common:languages.${sourceLang}`) })}
        confirmLabel={t('language.confirm')}
      />
    </EditorScreen>
  );
}

export function EditPropertyScreen(): ReactElement {
  const { t } = useTranslation('properties');
  const [isDeleted, setIsDeleted] = useState(false);

  // The editor unmounts first, so its unsaved-changes guard does not block the navigation.
  useEffect(() => {
    if (isDeleted) router.dismissTo('/');
  }, [isDeleted]);

  if (isDeleted) return <Screen title={t('edit.title')}>{null}</Screen>;
  return (
    <GuideBoundary title={t('edit.title')}>
      {(guide) => <PropertyEditor guide={guide} onDeleted={() => setIsDeleted(true)} />}
    </GuideBoundary>
  );
}
