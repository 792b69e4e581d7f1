import { FIELD_LIMITS, type HostGuide, type OccasionType } from '@porchlight/api-client';
import { OCCASION_ICONS } from '@porchlight/guide-view';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DeleteItemAction } from '@/components/delete-item-action';
import { EditorScreen } from '@/components/editor-screen';
import { FormTextField } from '@/components/form-fields';
import { GuideBoundary } from '@/components/guide-boundary';
import { ItemBoundary } from '@/components/item-boundary';
import { RadioChipField } from '@/components/radio-chip-field';
import { PhotoField } from '@/features/photos/photo-field';
import { PreviewButton } from '@/features/preview/preview-button';
import { TemplatePicker } from '@/features/starter/template-picker';
import { useBlankValidator } from '@/features/starter/use-blank-validator';
import { LanguageStrip } from '@/features/translations/language-strip';
import { useEditor } from '@/lib/forms/use-editor';

import { useOccasionTemplates, type OccasionTemplate } from './occasion-templates';
import { resolveOccasionValues, selectOccasionValues } from './occasion-values';
import { ScheduleFields } from './schedule-fields';
import { ScheduleNotices } from './schedule-notices';

const OCCASION_TYPES: readonly OccasionType[] = ['birthday', 'anniversary', 'other'];

interface Props {
  guide: HostGuide;
  title: string;
  /** `undefined` for a new occasion. */
  occasionId?: string;
}

function OccasionEditor({ guide, title: screenTitle, occasionId }: Props): ReactElement {
  const { t } = useTranslation('occasions');
  const { id: propertyId, timeZone, sourceLang } = guide.property;
  const [openedAtMs] = useState(Date.now);
  const templates = useOccasionTemplates(sourceLang);
  const validate = useBlankValidator(templates);

  const editor = useEditor({
    guide,
    itemId: occasionId,
    selectValues: (currentGuide, itemId) => selectOccasionValues(currentGuide, itemId, openedAtMs),
    // An occasion that another phone deleted meanwhile is created again, so the text is not lost.
    buildEdit: ({ itemId, values, changes }) =>
      guide.occasions.some(({ id }) => id === itemId)
        ? {
            type: 'updateOccasion',
            propertyId,
            itemId,
            values: resolveOccasionValues(changes, timeZone),
          }
        : {
            type: 'createOccasion',
            propertyId,
            values: resolveOccasionValues({ id: itemId, ...values }, timeZone),
          },
    onSaved: () => router.back(),
  });
  const { form, itemId } = editor;
  const [type, title, message, photoId, startAt, endAt] = useWatch({
    control: form.control,
    name: ['type', 'title', 'message', 'photoId', 'startAt', 'endAt'],
  });

  function applyTemplate(template: OccasionTemplate): void {
    form.clearErrors(['title', 'message']);
    form.setValue('type', template.type);
    form.setValue('title', template.title);
    form.setValue('message', template.body);
  }

  return (
    <EditorScreen
      editor={editor}
      title={screenTitle}
      headerRight={<PreviewButton page={{ name: 'occasion', itemId }} editor={editor} />}
    >
      {occasionId === undefined && (
        <TemplatePicker
          templates={templates}
          currentText={{ title, body: message }}
          onApply={applyTemplate}
        />
      )}
      <RadioChipField
        label={t('editor.type')}
        value={type}
        options={OCCASION_TYPES.map((value) => ({
          value,
          label: t(`types.${value}`),
          icon: OCCASION_ICONS[value],
        }))}
        onChange={(value) => form.setValue('type', value)}
      />
      <FormTextField
        control={form.control}
        name="title"
        label={t('editor.titleLabel')}
        rules={{ ...FIELD_LIMITS.OccasionCreate.title, isRequired: true, validate }}
      />
      <FormTextField
        multiline
        minLines={3}
        control={form.control}
        name="message"
        label={t('editor.message')}
        rules={{ ...FIELD_LIMITS.OccasionCreate.message, validate }}
      />
      <ScheduleFields form={form} timeZone={timeZone} />
      <ScheduleNotices
        draft={resolveOccasionValues({ id: itemId, startAt, endAt }, timeZone)}
        occasions={guide.occasions}
      />
      <PhotoField
        label={t('editor.photo')}
        propertyId={propertyId}
        photos={guide.photos}
        value={photoId}
        onChange={(chosenId) => form.setValue('photoId', chosenId)}
      />
      <LanguageStrip guide={guide} itemId={itemId} isSourceDirty={editor.isDirty} />
      {occasionId !== undefined && (
        <DeleteItemAction
          label={t('delete.action')}
          confirmTitle={t('delete.title')}
          confirmMessage={t('delete.message')}
          edit={{ type: 'deleteOccasion', propertyId, itemId }}
          guard={editor.guard}
        />
      )}
    </EditorScreen>
  );
}

export function OccasionEditorScreen(): ReactElement {
  const { t } = useTranslation('occasions');
  const { occasionId } = useLocalSearchParams<{ occasionId?: string }>();
  const isNew = occasionId === undefined;
  const title = isNew ? t('editor.newTitle') : t('editor.title');
  return (
    <GuideBoundary title={title}>
      {(guide) => (
        <ItemBoundary
          title={title}
          hasItem={isNew || guide.occasions.some(({ id }) => id === occasionId)}
        >
          <OccasionEditor guide={guide} title={title} occasionId={occasionId} />
        </ItemBoundary>
      )}
    </GuideBoundary>
  );
}
