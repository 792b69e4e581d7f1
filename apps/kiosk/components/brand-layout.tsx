import { canvas, LanternArtwork, TvCanvas, TvText } from '@porchlight/guide-view';
import { colors } from '@porchlight/theme';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** The layout of the screens that show no guide. */
export function BrandLayout({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <TvCanvas>
      <LanternArtwork />
      <View style={styles.content}>
        <View style={styles.heading}>
          <TvText variant="heading" color={colors.gold}>
            Porchlight
          </TvText>
          <TvText role="heading" variant="display">
            {title}
          </TvText>
        </View>
        {children}
      </View>
    </TvCanvas>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    width: 1270,
    justifyContent: 'center',
    gap: 48,
    marginLeft: canvas.marginX + 40,
  },
  heading: { gap: 8 },
});
