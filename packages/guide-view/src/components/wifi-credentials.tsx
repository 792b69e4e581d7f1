import type { Section } from '@porchlight/api-client';
import { colors } from '@porchlight/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useGuideContext } from '../guide-context';
import { getLabel } from '../i18n/labels';
import { tvColors } from '../tv-tokens';
import { TvText } from './tv-text';

type WifiCredentialsProps = { section: Section; isLarge?: boolean };

/** The number of characters that fit on one line of the home screen's card. */
const CARD_LINE_LENGTH = 16;

/** The network name and password. They wrap and are never truncated. */
export function WifiCredentials({ section, isLarge = false }: WifiCredentialsProps): ReactElement {
  const { language } = useGuideContext();
  const longestLength = Math.max(section.wifiSsid.length, section.wifiPassword.length);
  const cardVariant = longestLength > CARD_LINE_LENGTH ? 'codeSmall' : 'code';
  const variant = isLarge ? 'codeLarge' : cardVariant;

  return (
    <View style={isLarge ? styles.large : styles.compact}>
      <View>
        <TvText variant="caption" color={colors.textOnNavySecondary}>
          {getLabel(isLarge ? 'wifi.network' : 'section.wifi', language)}
        </TvText>
        <TvText variant={variant}>{section.wifiSsid}</TvText>
      </View>
      {section.wifiPassword === '' ? (
        <TvText variant={isLarge ? 'heading' : 'label'} color={tvColors.goldLight}>
          {getLabel('wifi.open', language)}
        </TvText>
      ) : (
        <View>
          <TvText variant="caption" color={colors.textOnNavySecondary}>
            {getLabel('wifi.password', language)}
          </TvText>
          <TvText variant={variant} color={tvColors.goldLight}>
            {section.wifiPassword}
          </TvText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  compact: { flexShrink: 1, gap: 14 },
  large: { gap: 32 },
});
