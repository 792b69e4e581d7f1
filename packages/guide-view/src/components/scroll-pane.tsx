import { colors, radii } from '@porchlight/theme';
import { LinearGradient } from 'expo-linear-gradient';
import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useGuideContext } from '../guide-context';
import { getLabel } from '../i18n/labels';
import { useRemoteKeys } from '../navigation/remote-keys';
import { applyOpacity, canvas } from '../tv-tokens';
import { IconButton } from './tv-button';

/** The share of the visible height that one key press scrolls. */
const SCROLL_STEP_RATIO = 0.6;

type ScrollPaneProps = {
  /** The page's colour at the pane's bottom edge, into which overflowing content fades. */
  fadeColor: string;
  children: ReactNode;
};

/** Content that scrolls by the Up and Down keys or by touch, with a scrollbar when it overflows. */
export function ScrollPane({ fadeColor, children }: ScrollPaneProps): ReactElement {
  const { language } = useGuideContext();
  const scrollView = useRef<ScrollView>(null);
  const [offset, setOffset] = useState(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const maxOffset = Math.max(0, contentHeight - viewportHeight);
  const isAtEnd = offset > maxOffset - 2;

  function scrollByStep(direction: 1 | -1) {
    const y = offset + direction * viewportHeight * SCROLL_STEP_RATIO;
    scrollView.current?.scrollTo({ y: Math.min(maxOffset, Math.max(0, y)) });
  }

  useRemoteKeys({ up: () => scrollByStep(-1), down: () => scrollByStep(1) });

  return (
    <View style={styles.pane}>
      <View style={styles.viewport}>
        <ScrollView
          ref={scrollView}
          tabIndex={0}
          nestedScrollEnabled
          showsVerticalScrollIndicator={false}
          scrollEventThrottle={32}
          contentContainerStyle={styles.content}
          onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
          onContentSizeChange={(_width, height) => setContentHeight(height)}
          onScroll={(event) => setOffset(event.nativeEvent.contentOffset.y)}
        >
          {children}
        </ScrollView>
        {!isAtEnd && (
          <LinearGradient colors={[applyOpacity(fadeColor, 0), fadeColor]} style={styles.fade} />
        )}
      </View>
      <View style={styles.scrollbar}>
        {maxOffset > 1 && (
          <>
            <IconButton
              label={getLabel('navigation.scrollUp', language)}
              icon="chevron-up"
              disabled={offset < 1}
              onPress={() => scrollByStep(-1)}
            />
            <View style={styles.track}>
              <View style={{ flex: Math.max(0, offset) }} />
              <View style={[styles.thumb, { flex: viewportHeight }]} />
              <View style={{ flex: Math.max(0, maxOffset - offset) }} />
            </View>
            <IconButton
              label={getLabel('navigation.scrollDown', language)}
              icon="chevron-down"
              disabled={isAtEnd}
              onPress={() => scrollByStep(1)}
            />
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, flexDirection: 'row', gap: 28, marginBottom: canvas.marginY },
  viewport: { flex: 1 },
  content: { gap: 32 },
  fade: { position: 'absolute', bottom: 0, width: '100%', height: 72, pointerEvents: 'none' },
  scrollbar: { width: 64, alignItems: 'center', gap: 16 },
  track: { flex: 1, width: 8, borderRadius: radii.full, backgroundColor: colors.borderOnNavy },
  thumb: { borderRadius: radii.full, backgroundColor: colors.gold },
});
