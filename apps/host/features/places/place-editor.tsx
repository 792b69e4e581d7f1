import { FIELD_LIMITS } from '@porchlight/api-client';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DeleteItemAction } from '@/components/delete-item-action';
import { EditorScreen } from '@/components/editor-screen';
import { FormTextField } from '@/components/form-fields';
import { IconButton } from '@/components/icon-button';
import { PhotoField } from '@/features/photos/photo-field';
import { PreviewButton } from '@/features/preview/preview-button';
import { LanguageStrip } from '@/features/translations/language-strip';

import { CategoryField } from './category-field';
import { showDuplicateMessage } from './duplicate-message';
import { LocationFields } from './location-fields';
import { PlaceCard } from './place-card';
import { hasProviderPlace, type PlaceValues } from './place-values';
import { RefreshNotice } from './refresh-notice';
import { mergePlaceChanges, usePlaceEditor, type PlaceEditorOptions } from './use-place-editor';

export function PlaceEditor(options: PlaceEditorOptions): ReactElement {
  const { t } = useTranslation('places');
  const { guide, placeId, draft } = options;
  const { property } = guide;
  const isNew = placeId === undefined;
  const editor = usePlaceEditor(options);
  const { form, itemId } = editor;
  const values = useWatch({ control: form.control }) as PlaceValues;
  const savedPlace = guide.places.find(({ id }) => id === itemId);
  const { providerPlaceId } = draft;

  // A rejected edit may concern these fields, and its errors must be visible.
  const [hasLocationFields, setHasLocationFields] = useState(
    !providerPlaceId || editor.rejectionCode === 'validation_failed',
  );

  function saveUnlessDuplicate(): void {
    if (isNew && !savedPlace && providerPlaceId && hasProviderPlace(guide, providerPlaceId)) {
      showDuplicateMessage();
    } else {
      editor.save();
    }
  }

  const previewButton = (
    <PreviewButton
      page={{ name: 'place', itemId }}
      // A new place is not in the guide, so Preview needs the draft even if nothing was typed.
      editor={{ ...editor, isDirty: isNew || editor.isDirty }}
    />
  );

  return (
    <EditorScreen
      editor={editor}
      title={isNew ? t('add') : t('editor.title')}
      headerRight={previewButton}
      onSave={saveUnlessDuplicate}
    >
      {savedPlace && <RefreshNotice place={savedPlace} />}
      {providerPlaceId ? (
        <PlaceCard
          property={property}
          place={mergePlaceChanges(guide, { ...(savedPlace ?? draft), id: itemId }, values)}
          hasMap={!hasLocationFields}
          action={
            !hasLocationFields && (
              <IconButton
                icon="create-outline"
                color="accent"
                label={t('editor.editLocation')}
                onPress={() => setHasLocationFields(true)}
              />
            )
          }
        />
      ) : null}
      {hasLocationFields && (
        <LocationFields form={form} origin={property} autoFocus={Boolean(providerPlaceId)} />
      )}
      <FormTextField
        multiline
        minLines={3}
        control={form.control}
        name="hostNote"
        label={t('editor.note')}
        placeholder={t('editor.notePlaceholder')}
        rules={FIELD_LIMITS.PlaceCreate.hostNote}
      />
      <CategoryField
        value={values.category}
        onChange={(category) => form.setValue('category', category)}
      />
      <PhotoField
        label={t('editor.photo')}
        propertyId={property.id}
        photos={guide.photos}
        value={values.photoId}
        onChange={(photoId) => form.setValue('photoId', photoId)}
      />
      <LanguageStrip
        guide={guide}
        itemId={itemId}
        isSourceDirty={values.hostNote !== (savedPlace?.hostNote ?? '')}
      />
      {!isNew && (
        <DeleteItemAction
          label={t('delete.action')}
          confirmTitle={t('delete.title')}
          confirmMessage={t('delete.message', { name: values.name })}
          edit={{ type: 'deletePlace', propertyId: property.id, itemId }}
          guard={editor.guard}
        />
      )}
    </EditorScreen>
  );
}
