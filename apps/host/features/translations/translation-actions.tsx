import type { Language } from '@porchlight/api-client';
import { spacing } from '@porchlight/theme';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { ConfirmDialog } from '@/components/confirm-dialog';
import { useIsOnline } from '@/lib/connectivity/use-is-online';
import { useEnqueueEdit } from '@/lib/forms/use-enqueue-edit';
import { getSourceText, type TranslatableItem } from '@/lib/guide/translatable-item';

import { getTargetText } from './text-pairs';
import type { TranslationStatus } from './translation-status';
import { useRetryTranslations } from './use-retry-translations';

const TEXT_BUTTON = { variant: 'text', size: 'small' } as const;

interface Props {
  propertyId: string;
  item: TranslatableItem;
  lang: Language;
  status: TranslationStatus;
}

export function TranslationActions({ propertyId, item, lang, status }: Props): ReactElement {
  const { t } = useTranslation('translations');
  const isOnline = useIsOnline();
  const enqueueEdit = useEnqueueEdit();
  const retry = useRetryTranslations(propertyId, { entityId: item.id, lang });
  const [isConfirming, setIsConfirming] = useState(false);
  const target = { propertyId, itemId: item.id, lang };

  function keepManualText(): void {
    const values = { ...getTargetText(item.translations[lang]), source: getSourceText(item) };
    void enqueueEdit({ type: 'setTranslation', ...target, values });
  }

  function clearManualText(): void {
    setIsConfirming(false);
    void enqueueEdit({ type: 'clearTranslation', ...target });
  }

  return (
    <View style={styles.actions}>
      {status === 'failed' && (
        <Button {...TEXT_BUTTON} {...retry} icon="refresh" label={t('actions.retry')} />
      )}
      <Button
        {...TEXT_BUTTON}
        label={t(status === 'failed' || status === 'pending' ? 'actions.write' : 'actions.edit')}
        onPress={() =>
          router.push(`/properties/${propertyId}/translations/${item.id}?lang=${lang}`)
        }
        icon="create-outline"
      />
      {status === 'sourceChanged' && (
        <Button
          {...TEXT_BUTTON}
          icon="checkmark"
          label={t('actions.keepMine')}
          onPress={keepManualText}
        />
      )}
      {(status === 'manual' || status === 'sourceChanged') && (
        <Button
          {...TEXT_BUTTON}
          icon="language"
          label={t('actions.translateAgain')}
          disabled={!isOnline}
          onPress={() => setIsConfirming(true)}
        />
      )}
      <ConfirmDialog
        isDestructive
        isVisible={isConfirming}
        icon="language"
        title={t('translateAgain.title')}
        message={t('translateAgain.message')}
        confirmLabel={t('actions.translateAgain')}
        onConfirm={clearManualText}
        onCancel={() => setIsConfirming(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.lg,
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
  },
});
