import { FIELD_LIMITS, type HostGuide, type Language } from '@porchlight/api-client';
import { spacing } from '@porchlight/theme';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/card';
import { EditorScreen } from '@/components/editor-screen';
import { FormTextField } from '@/components/form-fields';
import { Text } from '@/components/text';
import { PreviewButton } from '@/features/preview/preview-button';
import { useEditor } from '@/lib/forms/use-editor';
import {
  findTranslatableItem,
  getSourceText,
  type GuestText,
  type TranslatableItem,
} from '@/lib/guide/translatable-item';
import { LANGUAGE_NAMES, useLanguage } from '@/lib/i18n';

import { describeItem } from './describe-item';
import { SourceQuote } from './source-quote';
import { getTargetText, listTextPairs, type TextPair } from './text-pairs';

const { title, body, items } = FIELD_LIMITS.TranslationUpdate;

interface Props {
  guide: HostGuide;
  /** The item as it was when the editor opened. Its text is what the host translates. */
  item: TranslatableItem;
  lang: Language;
}

/** Gives each source rule an entry, so that it has a field. */
function padRules(target: GuestText, source: GuestText): GuestText {
  const missingRules = source.items.slice(target.items.length).map(() => '');
  return { ...target, items: [...target.items, ...missingRules] };
}

export function TranslationEditor({ guide, item, lang }: Props): ReactElement {
  const { t } = useTranslation('translations');
  const { name: itemName, pageName } = describeItem(item, useLanguage());
  const itemId = item.id;
  const source = getSourceText(item);
  const editor = useEditor({
    guide,
    itemId,
    selectValues: (currentGuide) => {
      const translation = findTranslatableItem(currentGuide, itemId)?.translations[lang];
      return padRules(getTargetText(translation), source);
    },
    buildEdit: ({ values }) => ({
      type: 'setTranslation',
      propertyId: guide.property.id,
      itemId,
      lang,
      values: {
        title: values.title,
        body: values.body,
        items: values.items.filter((rule) => rule.trim() !== ''),
        source,
      },
    }),
    onSaved: () => router.back(),
  });
  // Read once, so that a field without a source text stays while the host clears it.
  const [pairs] = useState(() => listTextPairs(source, editor.form.getValues()));

  function getFieldProps({ name, ruleNumber }: TextPair): { label: string; maxLength: number } {
    if (name === 'title') return { label: t('editor.title'), maxLength: title.maxLength };
    if (name === 'body') return { label: t('editor.body'), maxLength: body.maxLength };
    return { label: t('editor.rule', { number: ruleNumber }), maxLength: items.itemMaxLength };
  }

  return (
    <EditorScreen
      editor={editor}
      title={`${LANGUAGE_NAMES[lang]} · ${itemName}`}
      headerRight={<PreviewButton page={{ name: pageName, itemId }} lang={lang} editor={editor} />}
    >
      <Text variant="caption" color="secondary">
        {t('editor.introduction')}
      </Text>
      {pairs.map((pair) => {
        const { label, maxLength } = getFieldProps(pair);
        const hasSource = pair.source.trim() !== '';
        return (
          <Card key={pair.name} style={styles.field}>
            <Text variant="label" color="secondary">
              {label}
            </Text>
            {hasSource && <SourceQuote lang={guide.property.sourceLang} text={pair.source} />}
            <FormTextField
              control={editor.form.control}
              name={pair.name}
              rules={{ isRequired: hasSource, maxLength }}
              label={label}
              isLabelHidden
              hint={hasSource ? undefined : t('editor.removedFromSource')}
              multiline={pair.name !== 'title'}
              minLines={pair.name === 'body' ? 5 : 1}
              accessibilityLanguage={lang}
            />
          </Card>
        );
      })}
    </EditorScreen>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.sm, padding: spacing.md } });
