import type { Language } from '@porchlight/api-client';
import { colors, radii, spacing, tones } from '@porchlight/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icon';
import { MAX_COMPACT_FONT_SCALE, Text } from '@/components/text';
import { Touchable } from '@/components/touchable';

import type { TranslationStatus } from './translation-status';
import { useStatusAppearance } from './use-status-appearance';

export const TAB_MARGIN = spacing.xxs;

interface Props {
  lang: Language;
  status: TranslationStatus;
  isSelected: boolean;
  onPress: () => void;
}

export function LanguageTab({ lang, status, isSelected, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const { tone, icon, label } = useStatusAppearance(status);
  const { text, fill } = tones[tone];
  const code = lang.toUpperCase();

  return (
    <Touchable
      role="tab"
      aria-label={`${code}, ${t(`languages.${lang}`)}: ${label}`}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.touchTarget}
    >
      <View style={[styles.tab, { backgroundColor: fill }, isSelected && styles.selectedTab]}>
        <Text
          variant="captionStrong"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={{ color: text }}
        >
          {code}
        </Text>
        <Icon isInline name={icon} size={16} tint={text} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { flex: 1, paddingHorizontal: TAB_MARGIN },
  tab: {
    alignItems: 'center',
    gap: spacing.xxs,
    paddingVertical: 6,
    borderRadius: radii.md,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selectedTab: { borderColor: colors.navy },
});
