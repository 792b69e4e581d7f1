import type { KioskStatus, Property } from '@porchlight/api-client';
import { spacing } from '@porchlight/theme';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/card';
import { ConfirmDialog } from '@/components/confirm-dialog';
import { Divider } from '@/components/divider';
import { ListRow } from '@/components/list-row';
import { Notice } from '@/components/notice';
import { OfflineNotice } from '@/components/offline-notice';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { useIsOnline } from '@/lib/connectivity/use-is-online';
import { showSuccessMessage } from '@/lib/flash-messages';
import { useFormat, useNow } from '@/lib/format';
import { getErrorMessage } from '@/lib/forms/error-messages';
import { useServices } from '@/lib/services/services-context';

import { KioskSummary } from './kiosk-summary';
import { TvAddressCard } from './tv-address-card';
import { useKioskSyncBadge } from './use-kiosk-badge';

function Detail({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View accessible style={styles.detail}>
      <Text color="secondary">{label}</Text>
      <Text variant="bodyStrong">{value}</Text>
    </View>
  );
}

interface Props {
  property: Property;
  kiosk: KioskStatus;
  onRefresh: () => Promise<void>;
}

export function KioskDetailsScreen({ property, kiosk, onRefresh }: Props): ReactElement {
  const { t } = useTranslation('kiosk');
  const { properties } = useServices();
  const isOnline = useIsOnline();
  const format = useFormat();
  const nowMs = useNow();
  const badge = useKioskSyncBadge(property.id, kiosk);
  const [isConfirming, setIsConfirming] = useState(false);

  const unpairing = useMutation({
    mutationFn: () => properties.unpairKiosk(property.id),
    onSuccess: () => showSuccessMessage(t('unpair.success')),
  });

  function openUnpairDialog(): void {
    unpairing.reset();
    setIsConfirming(true);
  }

  return (
    <Screen title={t('details.title')} onRefresh={onRefresh}>
      <Card isPadded={false}>
        <KioskSummary property={property} deviceName={kiosk.deviceName} badge={badge} />
        <Detail
          label={t('details.lastSeen')}
          value={format.formatRelativeTime(kiosk.lastSeenAt, nowMs)}
        />
        <Divider />
        <Detail
          label={t('details.lastSynced')}
          value={
            kiosk.lastSyncedAt
              ? format.formatRelativeTime(kiosk.lastSyncedAt, nowMs)
              : t('details.neverSynced')
          }
        />
      </Card>
      {badge.state === 'offline' && (
        <Notice
          tone="warning"
          title={t('details.unreachable.title')}
          message={t('details.unreachable.message')}
        />
      )}
      <OfflineNotice message={t('details.offline')} />
      <Card isPadded={false}>
        <ListRow
          icon="swap-horizontal"
          title={t('details.replace')}
          disabled={!isOnline}
          onPress={() => router.push(`/properties/${property.id}/replace-kiosk`)}
        />
        <Divider />
        <ListRow
          isDestructive
          icon="unlink"
          title={t('unpair.action')}
          trailing={null}
          disabled={!isOnline}
          onPress={openUnpairDialog}
        />
      </Card>
      {badge.state === 'offline' && <TvAddressCard />}
      <ConfirmDialog
        isDestructive
        isVisible={isConfirming}
        icon="unlink"
        title={t('unpair.title')}
        message={t('unpair.message', { name: kiosk.deviceName })}
        confirmLabel={t('unpair.action')}
        isLoading={unpairing.isPending}
        onConfirm={() => unpairing.mutate()}
        onCancel={() => setIsConfirming(false)}
      >
        {unpairing.error && <Notice tone="error" message={getErrorMessage(unpairing.error)} />}
      </ConfirmDialog>
    </Screen>
  );
}

const styles = StyleSheet.create({
  detail: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    padding: spacing.lg,
  },
});
