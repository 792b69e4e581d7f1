import { colors } from '@porchlight/theme';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '../content/icons';
import { applyOpacity, canvas, CONTENT_TOP } from '../tv-tokens';
import { PageTitle } from './page-title';
import { ScrollPane } from './scroll-pane';

const TEXT_COLUMN_WIDTH = 1160;

/** A page that hides the backdrop, for content that spans the canvas. */
export function FullPageLayout({ children }: { children: ReactNode }): ReactElement {
  return (
    <LinearGradient colors={[colors.navy, colors.navyDark]} style={styles.page}>
      {children}
    </LinearGradient>
  );
}

type TextPageLayoutProps = {
  icon: IconName;
  title: string;
  /** Shown to the right of the text, over the backdrop. */
  aside?: ReactNode;
  scrimColor?: string;
  children: ReactNode;
};

/** A page with a scrolling text column. The backdrop stays visible to its right. */
export function TextPageLayout({
  icon,
  title,
  aside,
  scrimColor = colors.navy,
  children,
}: TextPageLayoutProps): ReactElement {
  return (
    <LinearGradient
      colors={[
        scrimColor,
        applyOpacity(scrimColor, 0.98),
        applyOpacity(scrimColor, 0.86),
        applyOpacity(scrimColor, 0.26),
        applyOpacity(scrimColor, 0.08),
      ]}
      locations={[0, 0.56, 0.66, 0.84, 1]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 0 }}
      style={[styles.page, styles.columns]}
    >
      <View style={styles.textColumn}>
        <PageTitle icon={icon} title={title} />
        <ScrollPane fadeColor={scrimColor}>{children}</ScrollPane>
      </View>
      {aside}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, paddingTop: CONTENT_TOP, paddingHorizontal: canvas.marginX },
  columns: { flexDirection: 'row', justifyContent: 'space-between' },
  textColumn: { width: TEXT_COLUMN_WIDTH, gap: 40, paddingTop: 12 },
});
