import { ApiError, LIMITS, type HostGuide } from '@porchlight/api-client';
import { spacing } from '@porchlight/theme';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, type TextInput } from 'react-native';

import { Button } from '@/components/button';
import { IconDisc } from '@/components/icon-disc';
import { Notice } from '@/components/notice';
import { OfflineNotice } from '@/components/offline-notice';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { useIsOnline } from '@/lib/connectivity/use-is-online';
import { showSuccessMessage } from '@/lib/flash-messages';
import { getErrorMessage } from '@/lib/forms/error-messages';
import { useServices } from '@/lib/services/services-context';

import { PairCodeInput } from './pair-code-input';
import { TvAddressCard } from './tv-address-card';

/** A shorter window omits the picture, so that the code and its error stay in view. */
const MIN_ILLUSTRATED_HEIGHT = 700;

function getCodeRefusal(error: Error | null): 'notFound' | 'expired' | null {
  if (!(error instanceof ApiError)) return null;
  if (error.code === 'pair_code_not_found') return 'notFound';
  return error.code === 'pair_code_expired' ? 'expired' : null;
}

interface Props {
  guide: HostGuide;
  onPaired?: () => void;
}

export function PairKioskScreen({ guide: { property, kiosk }, onPaired }: Props): ReactElement {
  const { t } = useTranslation('kiosk');
  const { properties } = useServices();
  const isOnline = useIsOnline();
  const { height } = useWindowDimensions();
  const input = useRef<TextInput>(null);
  const [code, setCode] = useState('');
  const [isIncomplete, setIsIncomplete] = useState(false);

  const pairing = useMutation({
    mutationFn: () => properties.pairKiosk(property.id, code),
    onSuccess: () => showSuccessMessage(t('pair.success')),
  });
  const refusal = getCodeRefusal(pairing.error);

  function changeCode(nextCode: string): void {
    if (pairing.isPending) return;
    setCode(nextCode);
    setIsIncomplete(false);
    pairing.reset();
  }

  function clearCode(): void {
    changeCode('');
    input.current?.focus();
  }

  function submitCode(): void {
    if (!isOnline || pairing.isPending) return;
    if (code.length < LIMITS.pairCodeLength) {
      setIsIncomplete(true);
      input.current?.focus();
      return;
    }
    pairing.mutate(undefined, { onSuccess: onPaired });
  }

  return (
    <Screen
      title={t(kiosk ? 'pair.replaceTitle' : 'pair.title')}
      footer={
        <Button
          label={t('pair.submit')}
          isLoading={pairing.isPending}
          disabled={!isOnline}
          onPress={submitCode}
        />
      }
    >
      <View style={styles.introduction}>
        {height >= MIN_ILLUSTRATED_HEIGHT && (
          <View style={styles.picture}>
            <IconDisc name="tv-outline" size={96} />
          </View>
        )}
        <Text variant="title" align="center">
          {t('pair.heading')}
        </Text>
        <Text color="secondary" align="center">
          {t('pair.instructions', { name: property.name, length: LIMITS.pairCodeLength })}
        </Text>
      </View>
      <PairCodeInput
        ref={input}
        code={code}
        hasError={isIncomplete || refusal !== null}
        onChange={changeCode}
        onSubmit={submitCode}
      />
      {isIncomplete && (
        <Notice tone="error" message={t('pair.incomplete', { length: LIMITS.pairCodeLength })} />
      )}
      {refusal && (
        <Notice
          tone="error"
          title={t(`pair.${refusal}.title`)}
          message={t(`pair.${refusal}.message`)}
        >
          <Button variant="dangerText" size="small" label={t('pair.clear')} onPress={clearCode} />
        </Notice>
      )}
      {pairing.error && !refusal && isOnline && (
        <Notice tone="error" message={getErrorMessage(pairing.error)} />
      )}
      <OfflineNotice message={t('pair.offline')} />
      {kiosk && <Notice tone="info" message={t('pair.replaces', { name: kiosk.deviceName })} />}
      <View style={styles.help}>
        <TvAddressCard />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.sm, paddingBottom: spacing.xs },
  help: { flexGrow: 1, justifyContent: 'flex-end' },
  picture: { alignItems: 'center', paddingVertical: spacing.md },
});
