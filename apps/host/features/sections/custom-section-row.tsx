import type { Section } from '@porchlight/api-client';
import { hasSectionContent } from '@porchlight/guide-view';
import { spacing } from '@porchlight/theme';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/badge';
import { Card } from '@/components/card';
import { IconButton } from '@/components/icon-button';
import { SyncBadge } from '@/components/sync-badge';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useItemSyncStatus } from '@/lib/edit-queue/use-sync-status';

interface Props {
  section: Section;
  handle: ReactElement;
  onMenuPress: () => void;
}

export function CustomSectionRow({ section, handle, onMenuPress }: Props): ReactElement {
  const { t } = useTranslation('sections');
  const syncStatus = useItemSyncStatus(section.id);

  return (
    <Card isPadded={false} style={styles.card}>
      <Touchable
        onPress={() => router.push(`/properties/${section.propertyId}/sections/${section.id}`)}
        style={styles.content}
      >
        <Text variant="bodyStrong" numberOfLines={2}>
          {section.title}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={2}>
          {hasSectionContent(section) ? section.body.replace(/\s+/g, ' ') : t('list.noText')}
        </Text>
        {(!section.visible || syncStatus !== 'synced') && (
          <View style={styles.badges}>
            {!section.visible && (
              <Badge tone="neutral" icon="eye-off-outline" label={t('list.hidden')} />
            )}
            <SyncBadge state={syncStatus} />
          </View>
        )}
      </Touchable>
      <IconButton
        icon="ellipsis-horizontal"
        color="muted"
        label={t('list.options', { title: section.title })}
        onPress={onMenuPress}
      />
      {handle}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  content: { flex: 1, gap: spacing.xxs, paddingVertical: 14, paddingLeft: spacing.lg },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 6 },
});
