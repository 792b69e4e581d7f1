import { LANGUAGES, type HostGuide, type Language } from '@porchlight/api-client';
import { colors, radii, sizes, spacing } from '@porchlight/theme';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FieldFrame } from '@/components/field-frame';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useHasLargeText } from '@/components/use-scaled-width';
import { getLanguageStatus } from '@/features/translations/translation-summary';
import { useStatusAppearance } from '@/features/translations/use-status-appearance';
import { LANGUAGE_NAMES } from '@/lib/i18n';

interface OptionProps {
  guide: HostGuide;
  lang: Language;
  isSelected: boolean;
  onPress: () => void;
}

function LanguageOption({ guide, lang, isSelected, onPress }: OptionProps): ReactElement {
  const status = useMemo(() => getLanguageStatus(guide, lang), [guide, lang]);
  const { tone, icon, label } = useStatusAppearance(status);
  const hasLargeText = useHasLargeText();
  const selectedText = isSelected && styles.selectedText;

  return (
    <View style={[styles.cell, { width: hasLargeText ? '100%' : '50%' }]}>
      <Touchable
        role="radio"
        aria-label={`${LANGUAGE_NAMES[lang]}: ${label}`}
        aria-checked={isSelected}
        onPress={onPress}
        style={[styles.option, isSelected && styles.selectedOption]}
      >
        <Text variant="bodyStrong" style={selectedText}>
          {LANGUAGE_NAMES[lang]}
        </Text>
        <View style={styles.status}>
          <Icon
            isInline
            name={icon}
            size={14}
            color={tone === 'neutral' ? 'secondary' : tone}
            tint={isSelected ? colors.navy : undefined}
          />
          <Text variant="caption" color="secondary" style={[styles.statusLabel, selectedText]}>
            {label}
          </Text>
        </View>
      </Touchable>
    </View>
  );
}

interface Props {
  guide: HostGuide;
  language: Language;
  onChange: (language: Language) => void;
}

export function LanguageSwitcher({ guide, language, onChange }: Props): ReactElement {
  const { t } = useTranslation('preview');
  return (
    <FieldFrame label={t('language')}>
      <View role="radiogroup" aria-label={t('language')} style={styles.grid}>
        {LANGUAGES.map((lang) => (
          <LanguageOption
            key={lang}
            guide={guide}
            lang={lang}
            isSelected={lang === language}
            onPress={() => onChange(lang)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.sm,
    marginHorizontal: -spacing.xs,
  },
  cell: { paddingHorizontal: spacing.xs },
  option: {
    flexGrow: 1,
    minHeight: sizes.input,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.borderOnNavy,
    backgroundColor: colors.cardOnNavy,
  },
  selectedOption: { borderColor: colors.gold, backgroundColor: colors.gold },
  selectedText: { color: colors.navy },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  statusLabel: { flexShrink: 1 },
});
