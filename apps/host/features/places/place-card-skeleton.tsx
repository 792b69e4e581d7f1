import { radii, sizes, spacing } from '@porchlight/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/card';
import { Skeleton, SkeletonGroup } from '@/components/skeleton';

export function PlaceCardSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Card isPadded={false}>
        <Skeleton height={158} radius={0} />
        <View style={styles.lines}>
          <Skeleton width="60%" height={18} />
          <Skeleton width="45%" />
          <Skeleton width="85%" />
          <Skeleton width="55%" />
        </View>
      </Card>
      <Skeleton width={72} />
      <Skeleton height={96} radius={radii.card} />
      <Skeleton height={sizes.touchTarget} radius={radii.button} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  lines: { gap: spacing.md, padding: spacing.lg },
});
