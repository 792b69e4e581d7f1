import { FIELD_LIMITS } from '@porchlight/api-client';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Sheet } from '@/components/sheet';
import { TextField } from '@/components/text-field';
import { findTextError } from '@/lib/forms/text-rules';

const MAX_RULE_LENGTH = FIELD_LIMITS.SectionUpdate.items.itemMaxLength;

interface Props {
  isNew: boolean;
  text: string;
  onChangeText: (text: string) => void;
  /** Receives the rule's new text, which is empty if the rule is removed. */
  onApply: (text: string) => void;
  onHidden: () => void;
}

/** Edits one rule. Closing the sheet keeps the typed text, like its button does. */
export function RuleSheet({ isNew, text, onChangeText, onApply, onHidden }: Props): ReactElement {
  const { t } = useTranslation(['sections', 'common']);
  const [isVisible, setIsVisible] = useState(true);
  const error = findTextError(text.trim(), { maxLength: MAX_RULE_LENGTH });

  function closeWithText(newText: string): void {
    // The sheet still receives taps while it slides out.
    if (!isVisible) return;
    setIsVisible(false);
    onApply(newText);
  }

  function applyText(): void {
    if (!error) closeWithText(text.trim());
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={t(isNew ? 'rules.new' : 'rules.edit')}
      onClose={applyText}
      onHidden={onHidden}
      footer={
        <>
          <Button
            label={t(isNew ? 'common:actions.add' : 'common:actions.done')}
            onPress={applyText}
          />
          <Button
            variant="dangerText"
            label={t(isNew ? 'common:actions.discard' : 'rules.remove')}
            onPress={() => closeWithText('')}
          />
        </>
      }
    >
      <TextField
        autoFocus
        multiline
        isLabelHidden
        minLines={3}
        label={t('rules.text')}
        placeholder={t('rules.placeholder')}
        value={text}
        error={error}
        maxCodePoints={MAX_RULE_LENGTH}
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={onChangeText}
        onSubmitEditing={applyText}
      />
    </Sheet>
  );
}
