import type { Section } from '@porchlight/api-client';
import { colors } from '@porchlight/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconDisc } from '../../components/icon-disc';
import { WifiCredentials } from '../../components/wifi-credentials';
import { WifiQrCode } from '../../components/wifi-qr-code';
import { useGuideContext } from '../../guide-context';
import { tvColors, tvRadii } from '../../tv-tokens';

export function WifiCard({ section }: { section: Section }): ReactElement {
  const { language } = useGuideContext();
  return (
    <View style={styles.card}>
      {section.showQr ? (
        <WifiQrCode
          ssid={section.wifiSsid}
          password={section.wifiPassword}
          size={216}
          language={language}
        />
      ) : (
        <IconDisc name="wifi" />
      )}
      <WifiCredentials section={section} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    maxWidth: 670,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 28,
    padding: 22,
    paddingRight: 32,
    borderRadius: tvRadii.card,
    borderWidth: 2,
    borderColor: colors.borderOnNavy,
    backgroundColor: tvColors.glass,
  },
});
