import { type Language, LANGUAGES } from '@porchlight/api-client';
import { colors } from '@porchlight/theme';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { TextPageLayout } from '../components/page-layout';
import { getButtonTextColor, TvButton } from '../components/tv-button';
import { TvIcon } from '../components/tv-icon';
import { TvText } from '../components/tv-text';
import { useGuideContext } from '../guide-context';
import { getLabel } from '../i18n/labels';
import { LANGUAGE_NAMES } from '../i18n/languages';
import { HOME_PAGE } from '../navigation/guide-page';
import { useRemoteKeys } from '../navigation/remote-keys';
import { tvRadii } from '../tv-tokens';

const COLUMN_COUNT = 2;

export function LanguagePage(): ReactElement {
  const { language, onLanguageChange, onPageChange } = useGuideContext();
  const [focusedLanguage, setFocusedLanguage] = useState(language);

  function moveFocus(step: number) {
    const index = Math.min(LANGUAGES.length - 1, LANGUAGES.indexOf(focusedLanguage) + step);
    setFocusedLanguage(LANGUAGES[index] ?? focusedLanguage);
  }

  function selectLanguage(option: Language) {
    onLanguageChange(option);
    onPageChange(HOME_PAGE);
  }

  useRemoteKeys({
    left: () => moveFocus(-1),
    right: () => moveFocus(1),
    up: () => moveFocus(-COLUMN_COUNT),
    down: () => moveFocus(COLUMN_COUNT),
    select: () => selectLanguage(focusedLanguage),
  });

  return (
    <TextPageLayout icon="language" title={getLabel('language.title', focusedLanguage)}>
      <View style={styles.grid}>
        {LANGUAGES.map((option) => {
          const isFocused = option === focusedLanguage;
          return (
            <TvButton
              key={option}
              aria-label={LANGUAGE_NAMES[option]}
              isFocused={isFocused}
              style={styles.option}
              onPress={() => selectLanguage(option)}
            >
              <TvText variant="heading" color={getButtonTextColor(isFocused)}>
                {LANGUAGE_NAMES[option]}
              </TvText>
              {option === language && (
                <TvIcon
                  name="checkmark-circle"
                  size={48}
                  color={isFocused ? colors.navy : colors.gold}
                />
              )}
            </TvButton>
          );
        })}
      </View>
    </TextPageLayout>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 20 },
  option: {
    width: 520,
    height: 136,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 36,
    borderRadius: tvRadii.tile,
  },
});
