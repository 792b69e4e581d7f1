import { colors, spacing } from '@porchlight/theme';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { NavyGradient } from './navy-gradient';
import { ScreenHeader, type ScreenHeaderProps } from './screen-header';
import { SurfaceProvider, type Surface } from './surface';
import { SyncBanner } from './sync-banner';
import { useRefreshControl, type RefreshHandler } from './use-refresh-control';

/** Room under the caret for the field's error or counter. */
const CARET_MARGIN = spacing.xl5;

export interface ScreenProps extends ScreenHeaderProps {
  children: ReactNode;
  /** The primary action. It stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Replaces the header and scrolls with the content. */
  hero?: ReactNode;
  surface?: Surface;
  /** `false` for children that scroll by themselves or fill the screen: a list or a map. */
  scrollable?: boolean;
  onRefresh?: RefreshHandler;
}

type BodyProps = Pick<ScreenProps, 'children' | 'footer' | 'hero' | 'onRefresh'>;

function ScrollingBody({ children, footer, hero, onRefresh }: BodyProps): ReactElement {
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={CARET_MARGIN + (footer ? footerHeight - insets.bottom : 0)}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        refreshControl={refreshControl}
        contentContainerStyle={[styles.scrollContent, !footer && { paddingBottom: insets.bottom }]}
      >
        {hero}
        {hero ? <SyncBanner /> : null}
        <View style={styles.content}>{children}</View>
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          {footer}
        </KeyboardStickyView>
      ) : null}
      {hero ? <View style={[styles.statusBarScrim, { height: insets.top }]} /> : null}
    </>
  );
}

function FixedBody({ children, footer }: BodyProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    // The keyboard covers the home indicator, so the footer's inset may go behind it.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={footer ? -insets.bottom : 0}
      style={styles.fill}
    >
      <View style={styles.fill}>{children}</View>
      {footer}
    </KeyboardAvoidingView>
  );
}

/** The frame of every signed-in screen: header, sync banner, content and primary action. */
export function Screen({
  children,
  footer,
  hero,
  surface = 'light',
  scrollable = true,
  onRefresh,
  ...headerProps
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const Body = scrollable ? ScrollingBody : FixedBody;
  const backgroundColor = surface === 'navy' ? colors.navy : colors.background;
  const footerStyle = {
    backgroundColor,
    // Fades the content out above the footer.
    boxShadow: `0 -6px 8px ${backgroundColor}`,
    paddingBottom: spacing.lg + insets.bottom,
  };
  const paddedFooter = footer ? <View style={[styles.footer, footerStyle]}>{footer}</View> : null;

  return (
    <SurfaceProvider value={surface}>
      <View style={[styles.fill, { backgroundColor }]}>
        {surface === 'navy' && <NavyGradient />}
        {!hero && <ScreenHeader {...headerProps} />}
        {!hero && <SyncBanner />}
        <Body footer={paddedFooter} hero={hero} onRefresh={onRefresh}>
          {children}
        </Body>
      </View>
    </SurfaceProvider>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  // Keeps the light status bar legible once the hero has scrolled away.
  statusBarScrim: { position: 'absolute', width: '100%', backgroundColor: colors.scrim },
});
