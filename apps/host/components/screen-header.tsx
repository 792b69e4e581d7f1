import { colors, spacing } from '@porchlight/theme';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackButton } from './back-button';
import { SurfaceProvider } from './surface';
import { MAX_COMPACT_FONT_SCALE, Text } from './text';

export interface ScreenHeaderProps {
  title: string;
  /** A tab's screen: it has a large title and no back button. */
  isRoot?: boolean;
  headerRight?: ReactNode;
}

export function ScreenHeader({
  title,
  isRoot = false,
  headerRight,
}: ScreenHeaderProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <SurfaceProvider value="navy">
      <View style={[styles.header, { paddingTop: insets.top }]}>
        <View style={[styles.bar, isRoot && styles.rootBar]}>
          {!isRoot && <BackButton />}
          <Text
            variant={isRoot ? 'title' : 'heading'}
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={styles.title}
          >
            {title}
          </Text>
          {headerRight}
        </View>
      </View>
    </SurfaceProvider>
  );
}

const styles = StyleSheet.create({
  header: { backgroundColor: colors.navy },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    minHeight: 56,
    paddingHorizontal: 6,
    paddingVertical: spacing.xs,
  },
  rootBar: { minHeight: 72, paddingHorizontal: spacing.lg },
  title: { flex: 1 },
});
