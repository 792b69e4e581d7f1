import { spacing } from '@porchlight/theme';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackButton } from './back-button';
import { RemoteImage, type RemoteImageProps } from './remote-image';
import { SurfaceProvider } from './surface';
import { Text } from './text';

const HERO_HEIGHT = 240;

const CLEAR = 'rgba(8, 22, 36, 0)';
/** White text on this over a white photo still has a contrast above 4.5:1. */
const TEXT_SCRIM = 'rgba(8, 22, 36, 0.6)';
const BOTTOM_SCRIM = 'rgba(8, 22, 36, 0.85)';

interface Props extends Pick<RemoteImageProps, 'source' | 'placeholderSeed' | 'placeholderIcon'> {
  title: string;
  subtitle?: string;
  /** Icon buttons with the `scrim` variant. */
  headerRight?: ReactNode;
  /** Badges, shown in a row under the subtitle. */
  children?: ReactNode;
}

export function PhotoHero({
  title,
  subtitle,
  headerRight,
  children,
  ...imageProps
}: Props): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <SurfaceProvider value="navy">
      <View style={{ minHeight: HERO_HEIGHT + insets.top }}>
        <RemoteImage {...imageProps} style={StyleSheet.absoluteFill} />
        <View style={[styles.bar, { paddingTop: insets.top + spacing.sm }]}>
          <BackButton variant="scrim" />
          <View style={styles.actions}>{headerRight}</View>
        </View>
        <LinearGradient colors={[CLEAR, TEXT_SCRIM]} style={styles.fade} />
        <LinearGradient colors={[TEXT_SCRIM, BOTTOM_SCRIM]} style={styles.texts}>
          <Text variant="title">{title}</Text>
          {subtitle ? <Text variant="label">{subtitle}</Text> : null}
          {children ? <View style={styles.badges}>{children}</View> : null}
        </LinearGradient>
      </View>
    </SurfaceProvider>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
  },
  actions: { flexDirection: 'row', gap: spacing.sm },
  fade: { height: spacing.xl6 },
  texts: { gap: spacing.xxs, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
});
