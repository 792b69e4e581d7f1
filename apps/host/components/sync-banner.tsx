import { sizes, spacing, tones } from '@porchlight/theme';
import { router, usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '@/lib/connectivity/use-is-online';
import { selectBlockingEdit } from '@/lib/edit-queue/sync-status';
import { useEditCounts, useEditQueue } from '@/lib/edit-queue/use-edit-queue';

import { Icon, type IconName } from './icon';
import { MAX_COMPACT_FONT_SCALE, Text } from './text';
import { Touchable } from './touchable';

const EDITS_PATH = '/edits';

interface BannerProps {
  tone: 'warning' | 'error';
  icon: IconName;
  message: string;
  hasEdits: boolean;
}

function Banner({ tone, icon, message, hasEdits }: BannerProps): ReactElement {
  const isLink = usePathname() !== EDITS_PATH && hasEdits;
  const { text, fill } = tones[tone];
  const content = (
    <View style={styles.content}>
      <Icon isInline name={icon} size={18} tint={text} />
      <Text
        variant="label"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={[styles.message, { color: text }]}
      >
        {message}
      </Text>
      {isLink && <Icon name="chevron-forward" size={16} tint={text} />}
    </View>
  );
  return (
    <View aria-live="polite" style={{ backgroundColor: fill }}>
      {isLink ? <Touchable onPress={() => router.push(EDITS_PATH)}>{content}</Touchable> : content}
    </View>
  );
}

/** Says that the phone is offline, or that edits are blocked, rejected or not loaded. */
export function SyncBanner(): ReactElement | null {
  const { t } = useTranslation(['common', 'sync']);
  const isOnline = useIsOnline();
  const { waitingCount, rejectedCount } = useEditCounts();
  const hasLoadFailed = useEditQueue((state) => state.hasLoadFailed);
  const isBlocked = useEditQueue(selectBlockingEdit) !== undefined;
  const isOnEditsScreen = usePathname() === EDITS_PATH;

  // The edits screen shows these two messages itself, with their actions.
  if (hasLoadFailed && !isOnEditsScreen) {
    const message = t('sync:notices.loadFailed');
    return <Banner tone="error" icon="alert-circle" message={message} hasEdits />;
  }
  if (isBlocked && !isOnEditsScreen) {
    return <Banner tone="warning" icon="warning" message={t('banner.blocked')} hasEdits />;
  }
  if (!isOnline) {
    const message =
      waitingCount > 0 ? t('banner.waiting', { count: waitingCount }) : t('banner.offline');
    const hasEdits = waitingCount + rejectedCount > 0;
    return (
      <Banner tone="warning" icon="cloud-offline-outline" message={message} hasEdits={hasEdits} />
    );
  }
  if (rejectedCount === 0) return null;
  const message = t('banner.rejected', { count: rejectedCount });
  return <Banner tone="error" icon="alert-circle" message={message} hasEdits />;
}

const styles = StyleSheet.create({
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  message: { flex: 1 },
});
