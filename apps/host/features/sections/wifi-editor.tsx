import { FIELD_LIMITS, LIMITS } from '@porchlight/api-client';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { EditorScreen } from '@/components/editor-screen';
import { FormSwitchRow, FormTextField } from '@/components/form-fields';
import { Notice } from '@/components/notice';
import { findTextError, type TextRules } from '@/lib/forms/text-rules';

import { BodyField, PublicationFields, SectionPreviewButton } from './section-fields';
import { findSection, useSectionEditor, type SectionEditorProps } from './use-section-editor';
import { findCredentialWarning, isSsidTooLong } from './wifi-credentials';
import { WifiQrCard } from './wifi-qr-card';

/** Keeps the keyboard from changing what is typed, and password managers from filling it. */
const VERBATIM_INPUT_PROPS = {
  isMonospace: true,
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
  smartInsertDelete: false,
  importantForAutofill: 'no',
  // React Native has no prop for smart punctuation or suggestions. These keyboards have neither.
  keyboardType: Platform.OS === 'ios' ? 'ascii-capable' : 'visible-password',
} as const;

const PASSWORD_RULES = FIELD_LIMITS.SectionUpdate.wifiPassword;

function CredentialWarningNotice({ text }: { text: string }): ReactElement | null {
  const { t } = useTranslation('sections');
  const warning = findCredentialWarning(text);
  return warning && <Notice tone="warning" message={t(`wifi.warnings.${warning}`)} />;
}

export function WifiEditor({ guide, sectionId }: SectionEditorProps): ReactElement {
  const { t } = useTranslation('sections');
  const editor = useSectionEditor({ guide, sectionId });
  const { control } = editor.form;
  const [ssid, password, showQr, visible] = useWatch({
    control,
    name: ['wifiSsid', 'wifiPassword', 'showQr', 'visible'],
  });
  const ssidRules: TextRules = {
    minLength: FIELD_LIMITS.SectionUpdate.wifiSsid.minLength,
    validate: (text) =>
      isSsidTooLong(text) ? t('wifi.ssidTooLong', { limit: LIMITS.maxWifiSsidBytes }) : undefined,
  };
  const isValid = !findTextError(ssid, ssidRules) && !findTextError(password, PASSWORD_RULES);
  // A property without a network hides the section, and has no name to enter.
  const isSsidOptional = !visible && findSection(guide, sectionId)?.wifiSsid === '';

  return (
    <EditorScreen
      editor={editor}
      title={t('wifi.title')}
      headerRight={<SectionPreviewButton editor={editor} />}
    >
      <FormTextField
        {...VERBATIM_INPUT_PROPS}
        control={control}
        name="wifiSsid"
        rules={isSsidOptional ? { ...ssidRules, minLength: 0 } : ssidRules}
        icon="wifi"
        label={t('wifi.ssid')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => editor.form.setFocus('wifiPassword')}
      />
      <CredentialWarningNotice text={ssid} />
      <FormTextField
        {...VERBATIM_INPUT_PROPS}
        control={control}
        name="wifiPassword"
        rules={PASSWORD_RULES}
        icon={password === '' ? 'lock-open-outline' : 'lock-closed-outline'}
        label={t('wifi.password')}
        hint={t(password === '' ? 'wifi.openNetwork' : 'wifi.neverTranslated')}
      />
      <CredentialWarningNotice text={password} />
      <FormSwitchRow control={control} name="showQr" label={t('wifi.showQr')} />
      {showQr && <WifiQrCard credentials={isValid ? { ssid, password } : null} />}
      <BodyField
        editor={editor}
        label={t('wifi.note')}
        placeholder={t('wifi.notePlaceholder')}
        minLines={2}
      />
      <PublicationFields guide={guide} editor={editor} />
    </EditorScreen>
  );
}
