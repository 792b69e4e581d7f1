import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './icon-button';

/** A screen that was opened by a deep link has no history, so it returns to the home screen. */
function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

interface Props {
  onPress?: () => void;
  variant?: 'plain' | 'scrim';
}

export function BackButton({ onPress = navigateBack, variant }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton icon="arrow-back" label={t('actions.back')} variant={variant} onPress={onPress} />
  );
}
