import { WifiQrCode } from '@porchlight/guide-view';
import { colors, radii, spacing } from '@porchlight/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icon';
import { SurfaceProvider } from '@/components/surface';
import { Text } from '@/components/text';
import { useHasLargeText } from '@/components/use-scaled-width';
import { useLanguage } from '@/lib/i18n';

const QR_SIZE = 112;

interface Props {
  /** Null while the fields do not hold valid credentials. */
  credentials: { ssid: string; password: string } | null;
}

export function WifiQrCard({ credentials }: Props): ReactElement {
  const { t } = useTranslation('sections');
  const language = useLanguage();
  const hasLargeText = useHasLargeText();
  return (
    <SurfaceProvider value="navy">
      <View style={[styles.card, !hasLargeText && styles.row]}>
        {credentials ? (
          <WifiQrCode {...credentials} size={QR_SIZE} language={language} />
        ) : (
          <View style={styles.placeholder}>
            <Icon name="qr-code-outline" size={44} />
          </View>
        )}
        <View style={[styles.texts, !hasLargeText && styles.fill]}>
          <Text variant="bodyStrong" color="accent">
            {t('wifi.qr.title')}
          </Text>
          <Text variant="caption" color="secondary">
            {t(credentials ? 'wifi.qr.message' : 'wifi.qr.empty')}
          </Text>
        </View>
      </View>
    </SurfaceProvider>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  card: {
    gap: spacing.lg,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.navy,
  },
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    width: QR_SIZE,
    height: QR_SIZE,
    borderRadius: radii.md,
    backgroundColor: colors.cardOnNavy,
  },
  texts: { gap: spacing.xs },
});
