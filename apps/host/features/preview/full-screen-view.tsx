import { sizes, spacing } from '@porchlight/theme';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/icon-button';

import { BEZEL_COLOR, TV_ASPECT_RATIO } from './tv-frame';

const CLOSE_BUTTON_WIDTH = sizes.touchTarget + spacing.sm;

interface Props {
  onClose: () => void;
  children: ReactNode;
}

/** Shows the guide in landscape. The app is locked to portrait, so the content is rotated. */
export function FullScreenView({ onClose, children }: Props): ReactElement {
  const { t } = useTranslation('preview');
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const longSide = Math.max(frame.width, frame.height);
  const shortSide = Math.min(frame.width, frame.height);
  const stageWidth = longSide - 2 * Math.max(insets.top, insets.bottom);
  const guideWidth = Math.min(shortSide * TV_ASPECT_RATIO, stageWidth - CLOSE_BUTTON_WIDTH);

  return (
    <Modal
      aria-label={t('fullScreen.open')}
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <StatusBar hidden />
      <View onAccessibilityEscape={onClose} style={styles.backdrop}>
        <View
          style={[
            styles.stage,
            { width: stageWidth, height: shortSide },
            frame.height > frame.width && styles.rotated,
          ]}
        >
          <View style={{ width: guideWidth }}>{children}</View>
          <View style={styles.closeButton}>
            <IconButton icon="contract-outline" label={t('fullScreen.close')} onPress={onClose} />
          </View>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: BEZEL_COLOR,
  },
  stage: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  rotated: { transform: [{ rotate: '90deg' }] },
  closeButton: { alignSelf: 'flex-start', padding: spacing.xs },
});
