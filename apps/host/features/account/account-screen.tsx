import type { Host } from '@porchlight/api-client';
import { colors, radii, spacing } from '@porchlight/theme';
import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/card';
import { Divider } from '@/components/divider';
import { Icon } from '@/components/icon';
import { ListRow } from '@/components/list-row';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { useEditCounts } from '@/lib/edit-queue/use-edit-queue';
import { useFormat } from '@/lib/format';
import { useSession } from '@/lib/session/use-session';

import { DeleteAccountRow } from './delete-account-row';
import { LanguageRow } from './language-row';
import { SignOutRow } from './sign-out-row';

function HostCard({ host }: { host: Host }): ReactElement {
  const { t } = useTranslation('account');
  const { formatDate } = useFormat();
  return (
    <Card style={styles.hostCard}>
      <View style={styles.avatar}>
        <Icon name="person" size={32} tint={colors.gold} />
      </View>
      <View style={styles.hostTexts}>
        <Text variant="heading" align="center" selectable>
          {host.email}
        </Text>
        <Text variant="caption" color="muted" align="center">
          {t('hostSince', { date: formatDate(host.createdAt) })}
        </Text>
      </View>
    </Card>
  );
}

export function AccountScreen(): ReactElement {
  const { t } = useTranslation('account');
  const { host } = useSession();
  const { waitingCount, rejectedCount } = useEditCounts();
  const editCount = waitingCount + rejectedCount;

  return (
    <Screen isRoot title={t('title')}>
      {host && <HostCard host={host} />}
      <Card isPadded={false}>
        <LanguageRow />
        <Divider />
        <ListRow
          icon={editCount > 0 ? 'cloud-upload-outline' : 'cloud-done-outline'}
          title={t('edits.title')}
          subtitle={editCount > 0 ? t('edits.count', { count: editCount }) : t('edits.none')}
          onPress={() => router.push('/edits')}
        />
        <Divider />
        <SignOutRow editCount={editCount} />
      </Card>
      <Card isPadded={false}>
        <DeleteAccountRow />
      </Card>
      <Text variant="caption" color="muted" align="center">
        {t('version', { version: Constants.expoConfig?.version ?? '' })}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hostCard: { alignItems: 'center', paddingVertical: spacing.xl2 },
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 80,
    height: 80,
    borderRadius: radii.full,
    borderWidth: 5,
    borderColor: colors.accentTint,
    backgroundColor: colors.navy,
  },
  hostTexts: { alignSelf: 'stretch', gap: spacing.xxs },
});
