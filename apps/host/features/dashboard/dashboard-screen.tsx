import type { HostGuide } from '@porchlight/api-client';
import { colors, radii, spacing } from '@porchlight/theme';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/card';
import { GuideBoundary } from '@/components/guide-boundary';
import { ListRow } from '@/components/list-row';
import { Screen } from '@/components/screen';
import { SectionHeading } from '@/components/section-heading';
import { Skeleton, SkeletonGroup } from '@/components/skeleton';
import { SurfaceProvider } from '@/components/surface';
import { useTileSyncStatuses } from '@/lib/edit-queue/use-sync-status';
import { useNow } from '@/lib/format';
import { useProperties } from '@/lib/guide/use-properties';

import { DashboardHero } from './dashboard-hero';
import { SetupChecklist } from './setup-checklist';
import { listSetupSteps } from './setup-steps';
import { Tile, TileGrid, TileSkeleton } from './tile';
import { GUIDE_TILE_NAMES, openTile, TV_TILE_NAMES } from './tiles';
import { useTileSubtitles } from './use-tile-subtitles';

function CopyEntry({ propertyId }: { propertyId: string }): ReactElement | null {
  const { t } = useTranslation('dashboard');
  const { properties } = useProperties();
  if (!properties?.some((property) => property.id !== propertyId)) return null;
  return (
    <Card isPadded={false}>
      <ListRow
        icon="copy-outline"
        title={t('copy.title')}
        subtitle={t('copy.subtitle')}
        onPress={() => router.push(`/properties/${propertyId}/copy`)}
      />
    </Card>
  );
}

interface DashboardProps {
  guide: HostGuide;
  onRefresh: () => Promise<void>;
}

function Dashboard({ guide, onRefresh }: DashboardProps): ReactElement {
  const { t } = useTranslation('dashboard');
  const { id: propertyId, name: propertyName } = guide.property;
  const nowMs = useNow();
  const subtitles = useTileSubtitles(guide, nowMs);
  const syncStatuses = useTileSyncStatuses(propertyId);
  const setupSteps = listSetupSteps(guide);
  const isSetUp = setupSteps.every((step) => step.isDone);

  return (
    <Screen
      title={propertyName}
      hero={<DashboardHero guide={guide} nowMs={nowMs} />}
      onRefresh={onRefresh}
    >
      {!isSetUp && (
        <View style={styles.group}>
          <SetupChecklist steps={setupSteps} onOpenStep={(step) => openTile(guide, step.name)} />
          <CopyEntry propertyId={propertyId} />
        </View>
      )}
      <View style={styles.group}>
        <SectionHeading title={t('guideHeading')} />
        <TileGrid>
          {GUIDE_TILE_NAMES.map((name) => (
            <Tile
              key={name}
              name={name}
              subtitle={subtitles[name]}
              syncStatus={syncStatuses[name]}
              onPress={() => openTile(guide, name)}
            />
          ))}
        </TileGrid>
      </View>
      <View style={styles.group}>
        <SectionHeading title={t('tvHeading')} />
        <TileGrid>
          {TV_TILE_NAMES.map((name) => (
            <Tile
              key={name}
              name={name}
              subtitle={subtitles[name]}
              onPress={() => openTile(guide, name)}
            />
          ))}
        </TileGrid>
      </View>
      {isSetUp && <CopyEntry propertyId={propertyId} />}
    </Screen>
  );
}

function DashboardSkeleton(): ReactElement {
  return (
    <>
      <View style={styles.skeletonHero}>
        <SurfaceProvider value="navy">
          <Skeleton width="50%" height={24} />
          <Skeleton width="35%" height={12} />
          <Skeleton width={128} height={26} radius={radii.full} />
        </SurfaceProvider>
      </View>
      <SkeletonGroup>
        <Skeleton width={120} height={18} />
        <TileGrid>
          {GUIDE_TILE_NAMES.map((name) => (
            <TileSkeleton key={name} />
          ))}
        </TileGrid>
      </SkeletonGroup>
    </>
  );
}

export function DashboardScreen(): ReactElement {
  const { t } = useTranslation('dashboard');
  return (
    <GuideBoundary title={t('title')} skeleton={<DashboardSkeleton />}>
      {(guide, refetch) => <Dashboard guide={guide} onRefresh={refetch} />}
    </GuideBoundary>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.md, paddingBottom: spacing.xs },
  skeletonHero: {
    justifyContent: 'flex-end',
    gap: spacing.sm,
    height: 184,
    margin: -spacing.lg,
    marginBottom: 0,
    padding: spacing.lg,
    backgroundColor: colors.navy,
  },
});
