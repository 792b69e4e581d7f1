import { FIELD_LIMITS, type HostGuide, type PhotoRole } from '@porchlight/api-client';
import { router, useLocalSearchParams } from 'expo-router';
import { Fragment, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/card';
import { ChoiceRow } from '@/components/choice-row';
import { DeleteItemAction } from '@/components/delete-item-action';
import { Divider } from '@/components/divider';
import { EditorScreen } from '@/components/editor-screen';
import { FieldFrame } from '@/components/field-frame';
import { FormTextField } from '@/components/form-fields';
import { GuideBoundary } from '@/components/guide-boundary';
import { ItemBoundary } from '@/components/item-boundary';
import { PreviewButton } from '@/features/preview/preview-button';
import { LanguageStrip } from '@/features/translations/language-strip';
import { useEditor } from '@/lib/forms/use-editor';

import { PhotoPreview } from './photo-preview';
import { PHOTO_ROLE_ICONS, PHOTO_ROLES } from './photo-roles';

interface PhotoValues {
  caption: string;
  role: PhotoRole;
}

function selectPhotoValues({ photos }: HostGuide, photoId: string): PhotoValues {
  const photo = photos.find(({ id }) => id === photoId);
  return { caption: photo?.caption ?? '', role: photo?.role ?? 'none' };
}

function PhotoEditor({ guide, photoId }: { guide: HostGuide; photoId: string }): ReactElement {
  const { t } = useTranslation('photos');
  const propertyId = guide.property.id;
  const editor = useEditor({
    guide,
    itemId: photoId,
    selectValues: selectPhotoValues,
    buildEdit: ({ itemId, changes }) => ({
      type: 'updatePhoto',
      propertyId,
      itemId,
      values: changes,
    }),
    onSaved: () => router.back(),
  });
  const { control } = editor.form;
  const { field: roleField } = useController({ control, name: 'role' });
  const isReplacingWelcomePhoto =
    roleField.value === 'welcome' &&
    guide.photos.some(({ id, role }) => role === 'welcome' && id !== photoId);
  const previewPage =
    roleField.value === 'slideshow'
      ? ({ name: 'photos', itemId: photoId } as const)
      : ({ name: 'home' } as const);

  return (
    <EditorScreen
      editor={editor}
      title={t('editor.title')}
      headerRight={<PreviewButton page={previewPage} editor={editor} />}
    >
      <PhotoPreview guide={guide} photoId={photoId} />
      <FormTextField
        multiline
        minLines={2}
        control={control}
        name="caption"
        label={t('editor.caption')}
        placeholder={t('editor.captionPlaceholder')}
        rules={FIELD_LIMITS.PhotoUpdate.caption}
      />
      <FieldFrame
        label={t('editor.role')}
        hint={isReplacingWelcomePhoto ? t('editor.replacesWelcome') : undefined}
      >
        <Card isPadded={false}>
          <View role="radiogroup" aria-label={t('editor.role')}>
            {PHOTO_ROLES.map((role, index) => (
              <Fragment key={role}>
                {index > 0 && <Divider />}
                <ChoiceRow
                  role="radio"
                  icon={PHOTO_ROLE_ICONS[role]}
                  title={t(`roles.${role}.title`)}
                  subtitle={t(`roles.${role}.description`)}
                  isChecked={roleField.value === role}
                  onPress={() => roleField.onChange(role)}
                />
              </Fragment>
            ))}
          </View>
        </Card>
      </FieldFrame>
      <LanguageStrip guide={guide} itemId={photoId} isSourceDirty={editor.isDirty} />
      <DeleteItemAction
        label={t('delete.action')}
        confirmTitle={t('delete.title')}
        confirmMessage={t('delete.message')}
        edit={{ type: 'deletePhoto', propertyId, itemId: photoId }}
        guard={editor.guard}
      />
    </EditorScreen>
  );
}

export function PhotoEditorScreen(): ReactElement {
  const { t } = useTranslation('photos');
  const { photoId } = useLocalSearchParams<{ photoId: string }>();
  const title = t('editor.title');
  return (
    <GuideBoundary title={title}>
      {(guide) => (
        <ItemBoundary title={title} hasItem={guide.photos.some(({ id }) => id === photoId)}>
          <PhotoEditor guide={guide} photoId={photoId} />
        </ItemBoundary>
      )}
    </GuideBoundary>
  );
}
