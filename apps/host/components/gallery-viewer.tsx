import { colors, spacing } from '@porchlight/theme';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './icon-button';
import { SurfaceProvider } from './surface';
import { Text } from './text';

interface GalleryPage {
  key: string;
  /** Fills its parent. It is mounted only while its page is on or next to the screen. */
  image: ReactElement;
  caption?: string;
}

interface Props {
  pages: GalleryPage[];
  initialIndex: number;
  onClose: () => void;
}

/** Shows pictures full-screen, one per swipe. Mount it to open it. */
export function GalleryViewer({ pages, initialIndex, onClose }: Props): ReactElement {
  const { t } = useTranslation('photos');
  const { width, height } = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const listRef = useRef<FlatList<GalleryPage>>(null);
  const [index, setIndex] = useState(initialIndex);
  const caption = pages[index]?.caption;

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={t('viewer.label')}
      onRequestClose={onClose}
    >
      <SurfaceProvider value="navy">
        <View style={styles.backdrop} onAccessibilityEscape={onClose}>
          <FlatList
            ref={listRef}
            horizontal
            pagingEnabled
            tabIndex={0}
            showsHorizontalScrollIndicator={false}
            data={pages}
            initialScrollIndex={initialIndex}
            initialNumToRender={1}
            windowSize={3}
            getItemLayout={(_, pageIndex) => ({
              index: pageIndex,
              length: width,
              offset: width * pageIndex,
            })}
            onScroll={({ nativeEvent }) =>
              setIndex(Math.round(nativeEvent.contentOffset.x / width))
            }
            renderItem={({ item }) => <View style={{ width, height }}>{item.image}</View>}
          />
          <View style={[styles.close, { top: insets.top + spacing.sm }]}>
            <IconButton variant="scrim" icon="close" label={t('viewer.close')} onPress={onClose} />
          </View>
          <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.lg }]}>
            {caption ? <Text align="center">{caption}</Text> : null}
            <View style={styles.controls}>
              <IconButton
                icon="chevron-back"
                label={t('viewer.previous')}
                disabled={index <= 0}
                onPress={() => listRef.current?.scrollToIndex({ index: index - 1 })}
              />
              <Text variant="captionStrong" color="secondary" aria-live="polite">
                {t('viewer.position', { position: index + 1, total: pages.length })}
              </Text>
              <IconButton
                icon="chevron-forward"
                label={t('viewer.next')}
                disabled={index >= pages.length - 1}
                onPress={() => listRef.current?.scrollToIndex({ index: index + 1 })}
              />
            </View>
          </View>
        </View>
      </SurfaceProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.navyDark },
  close: { position: 'absolute', right: spacing.md },
  footer: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.scrim,
  },
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
