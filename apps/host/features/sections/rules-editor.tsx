import { FIELD_LIMITS } from '@porchlight/api-client';
import { spacing } from '@porchlight/theme';
import { useMemo, useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { EditorNotices } from '@/components/editor-notices';
import { EditorScreen } from '@/components/editor-screen';
import { Notice } from '@/components/notice';
import { ReorderableList } from '@/components/reorderable-list';
import { SectionHeading } from '@/components/section-heading';
import { Text } from '@/components/text';
import { useStarterContent } from '@/features/starter/starter-content';
import { SuggestionChips } from '@/features/starter/suggestion-chips';
import { setFormValues } from '@/lib/forms/form-values';
import { useSessionRecovery } from '@/lib/session/use-session-recovery';

import { buildRules, setRule } from './rule-list';
import { RuleRow } from './rule-row';
import { RuleSheet } from './rule-sheet';
import { BodyField, PublicationFields, SectionPreviewButton, TitleField } from './section-fields';
import { findSection, useSectionEditor, type SectionEditorProps } from './use-section-editor';

const MAX_RULE_COUNT = FIELD_LIMITS.SectionUpdate.items.maxItems;

/** The rule in the sheet, with its text as typed so far. A new rule has no key. */
interface OpenRule {
  key: string | null;
  text: string;
}

export function RulesEditor({ guide, sectionId }: SectionEditorProps): ReactElement {
  const { t } = useTranslation('sections');
  const editor = useSectionEditor({ guide, sectionId });
  const starterRules = useStarterContent(guide.property).rules;
  const texts = useWatch({ control: editor.form.control, name: 'items' });
  const rules = useMemo(() => buildRules(texts), [texts]);
  const [openRule, setOpenRule] = useState<OpenRule>();
  useSessionRecovery(`rule:${editor.itemId}`, {
    takeSnapshot: () => openRule,
    restoreSnapshot: setOpenRule,
  });

  function setTexts(items: string[]): void {
    setFormValues(editor.form, { items });
  }

  const header = (
    <>
      <EditorNotices editor={editor} />
      <TitleField guide={guide} editor={editor} kind="rules" />
      <BodyField
        editor={editor}
        label={t('rules.introduction')}
        placeholder={t('rules.introductionPlaceholder')}
        minLines={1}
      />
      <SectionHeading
        title={t('rules.heading')}
        action={
          <Text variant="caption" color="muted">
            {t('countOfLimit', { number: rules.length, limit: MAX_RULE_COUNT })}
          </Text>
        }
      />
    </>
  );

  const footer = (
    <View style={styles.footer}>
      {rules.length >= MAX_RULE_COUNT ? (
        <Notice tone="info" message={t('rules.limitReached', { limit: MAX_RULE_COUNT })} />
      ) : (
        <>
          <Button
            variant="secondary"
            size="small"
            icon="add"
            label={t('rules.add')}
            onPress={() => setOpenRule({ key: null, text: '' })}
          />
          <SuggestionChips
            label={t('rules.suggestions')}
            suggestions={starterRules.filter(({ body }) => !texts.includes(body))}
            isWrapped={findSection(guide, sectionId)?.items.length === 0}
            onAdd={(text) => setTexts([...texts, text])}
          />
        </>
      )}
      <PublicationFields guide={guide} editor={editor} />
    </View>
  );

  return (
    <EditorScreen
      editor={editor}
      title={t('rules.title')}
      headerRight={<SectionPreviewButton editor={editor} />}
      scrollable={false}
    >
      <ReorderableList
        items={rules}
        getKey={(rule) => rule.key}
        getLabel={(rule) => rule.text}
        onReorder={(reordered) => setTexts(reordered.map((rule) => rule.text))}
        renderItem={({ item, index, handle }) => (
          <RuleRow
            number={index + 1}
            text={item.text}
            handle={handle}
            onPress={() => setOpenRule(item)}
          />
        )}
        header={header}
        footer={footer}
      />
      {openRule && (
        <RuleSheet
          isNew={openRule.key === null}
          text={openRule.text}
          onChangeText={(text) => setOpenRule({ ...openRule, text })}
          onApply={(text) => setTexts(setRule(texts, openRule.key, text))}
          onHidden={() => setOpenRule(undefined)}
        />
      )}
    </EditorScreen>
  );
}

const styles = StyleSheet.create({ footer: { gap: spacing.lg } });
