import type { Property } from '@porchlight/api-client';
import { colors, fontSizes, spacing } from '@porchlight/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/badge';
import { RemoteImage } from '@/components/remote-image';
import { SurfaceProvider } from '@/components/surface';
import { Text } from '@/components/text';
import { TvFrame } from '@/features/preview/tv-frame';
import { usePhotoSource } from '@/lib/guide/use-image-source';

import type { KioskBadge } from './use-kiosk-badge';

interface Props {
  property: Property;
  deviceName: string;
  badge: KioskBadge;
}

/** The kiosk's name and status under a drawn TV, which is dimmed while the kiosk is offline. */
export function KioskSummary({ property, deviceName, badge }: Props): ReactElement {
  const coverSource = usePhotoSource(property.id, property.coverPhotoId, 'full');
  return (
    <SurfaceProvider value="navy">
      <View style={styles.summary}>
        <View aria-hidden style={styles.tv}>
          <TvFrame>
            <RemoteImage
              source={coverSource}
              placeholderSeed={property.id}
              style={[StyleSheet.absoluteFill, badge.state === 'offline' && styles.dimmed]}
            />
          </TvFrame>
        </View>
        <Text variant="heading" align="center" style={styles.name}>
          {deviceName}
        </Text>
        <View style={styles.badge}>
          <Badge {...badge} />
        </View>
      </View>
    </SurfaceProvider>
  );
}

const styles = StyleSheet.create({
  summary: {
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.xl2,
    backgroundColor: colors.navyRaised,
  },
  tv: { width: '76%', maxWidth: 280, marginBottom: spacing.xs },
  dimmed: { opacity: 0.25 },
  name: { alignSelf: 'stretch', fontSize: fontSizes.xl, lineHeight: 26 },
  badge: { maxWidth: '100%' },
});
