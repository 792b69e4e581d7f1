import { spacing } from '@porchlight/theme';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Card } from '@/components/card';
import { IconDisc } from '@/components/icon-disc';
import { Skeleton } from '@/components/skeleton';
import { Text } from '@/components/text';
import { useScaledWidth } from '@/components/use-scaled-width';
import type { SyncStatus } from '@/lib/edit-queue/use-sync-status';

import { TILE_ICONS, type TileName } from './tiles';

/** Below this window width, at a font scale of 1, a long German or Dutch title would break. */
const MIN_TWO_COLUMN_WIDTH = 360;
const DISC_SIZE = 36;

const QUEUE_APPEARANCES = {
  unsynced: { tone: 'warning', icon: 'cloud-upload-outline' },
  rejected: { tone: 'error', icon: 'alert-circle-outline' },
} as const;

function useTileStyle(): StyleProp<ViewStyle> {
  const hasTwoColumns = useScaledWidth() >= MIN_TWO_COLUMN_WIDTH;
  return [styles.tile, { flexBasis: hasTwoColumns ? '40%' : '100%' }];
}

interface Props {
  name: TileName;
  subtitle: string;
  syncStatus?: SyncStatus;
  onPress: () => void;
}

export function Tile({ name, subtitle, syncStatus = 'synced', onPress }: Props): ReactElement {
  const { t } = useTranslation(['dashboard', 'common']);
  const title = t(`tiles.${name}`);
  const queueAppearance = syncStatus === 'synced' ? null : QUEUE_APPEARANCES[syncStatus];
  const statusText = syncStatus === 'synced' ? subtitle : t(`common:status.${syncStatus}`);

  return (
    <Card aria-label={`${title}, ${statusText}`} onPress={onPress} style={useTileStyle()}>
      <IconDisc
        name={queueAppearance?.icon ?? TILE_ICONS[name]}
        tone={queueAppearance?.tone}
        size={DISC_SIZE}
      />
      <View style={styles.texts}>
        <Text variant="bodyStrong" style={styles.title}>
          {title}
        </Text>
        <Text
          variant={queueAppearance ? 'captionStrong' : 'caption'}
          color={queueAppearance?.tone ?? 'muted'}
          numberOfLines={queueAppearance ? undefined : 1}
        >
          {statusText}
        </Text>
      </View>
    </Card>
  );
}

export function TileSkeleton(): ReactElement {
  return (
    <Card style={useTileStyle()}>
      <Skeleton width={DISC_SIZE} height={DISC_SIZE} radius={DISC_SIZE / 2} />
      <View style={styles.skeletonTexts}>
        <Skeleton width="80%" />
        <Skeleton width="55%" height={10} />
      </View>
    </Card>
  );
}

export function TileGrid({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.grid}>{children}</View>;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 74,
    paddingVertical: spacing.sm,
    paddingLeft: 10,
    paddingRight: 6,
  },
  texts: { flex: 1, gap: spacing.xxs },
  // One point below body text, so that "Gelegenheden" fits at MIN_TWO_COLUMN_WIDTH.
  title: { fontSize: 14, lineHeight: 18, letterSpacing: -0.2 },
  skeletonTexts: { flex: 1, gap: spacing.sm },
});
