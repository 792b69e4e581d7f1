import type { Language } from '@porchlight/api-client';
import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/card';
import { ChoiceRow } from '@/components/choice-row';
import { Divider } from '@/components/divider';
import { ListRow } from '@/components/list-row';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { LANGUAGE_NAMES, LANGUAGES, useLanguage, usePhoneLanguage } from '@/lib/i18n';
import { usePreferences } from '@/lib/preferences';

export function LanguageRow(): ReactElement {
  const { t } = useTranslation('account');
  const currentLanguage = useLanguage();
  const phoneLanguage = usePhoneLanguage();
  const chosenLanguage = usePreferences((preferences) => preferences.language);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function chooseLanguage(language: Language | null): void {
    usePreferences.setState({ language });
    setIsSheetVisible(false);
  }

  return (
    <>
      <ListRow
        icon="language-outline"
        title={t('language.title')}
        subtitle={LANGUAGE_NAMES[currentLanguage]}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        isVisible={isSheetVisible}
        title={t('language.title')}
        onClose={() => setIsSheetVisible(false)}
      >
        <Card isPadded={false}>
          <ChoiceRow
            role="radio"
            title={t('language.automatic')}
            subtitle={LANGUAGE_NAMES[phoneLanguage]}
            isChecked={chosenLanguage === null}
            onPress={() => chooseLanguage(null)}
          />
          {LANGUAGES.map((language) => (
            <Fragment key={language}>
              <Divider />
              <ChoiceRow
                role="radio"
                title={LANGUAGE_NAMES[language]}
                isChecked={chosenLanguage === language}
                onPress={() => chooseLanguage(language)}
              />
            </Fragment>
          ))}
        </Card>
        <Text variant="caption" color="muted" align="center">
          {t('language.hint')}
        </Text>
      </Sheet>
    </>
  );
}
