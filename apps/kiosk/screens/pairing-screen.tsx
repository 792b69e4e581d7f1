import { LIMITS } from '@porchlight/api-client';
import { TvIcon, TvText } from '@porchlight/guide-view';
import { colors, fonts, radii } from '@porchlight/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BrandLayout } from '../components/brand-layout';
import { useClockValue } from '../hooks/use-clock-value';
import { getDeviceLanguage, getLabel } from '../lib/labels';
import type { PairingStatus } from '../lib/pairing';

const STEP_KEYS = ['pairing.openApp', 'pairing.chooseProperty', 'pairing.enterCode'] as const;

export function PairingScreen({ pairing, isServerReachable }: PairingStatus): ReactElement {
  const language = getDeviceLanguage();
  const remainingSeconds = useClockValue((now) =>
    pairing ? Math.max(0, Math.floor((pairing.expiresAt - now) / 1000)) : 0,
  );
  // A code that is entered during an outage may have expired, so none is offered.
  const pairCode = isServerReachable ? pairing?.pairCode : undefined;
  const progress = pairCode
    ? getLabel('pairing.countdown', language, { time: formatCountdown(remainingSeconds) })
    : getLabel('pairing.loading', language);

  return (
    <BrandLayout title={getLabel('pairing.title', language)}>
      <View style={styles.steps}>
        {STEP_KEYS.map((key, index) => (
          <View key={key} style={styles.row}>
            <View style={styles.stepNumber}>
              <TvText variant="label" color={colors.gold}>
                {index + 1}
              </TvText>
            </View>
            <TvText>{getLabel(key, language)}</TvText>
          </View>
        ))}
      </View>
      <PairCodeTiles pairCode={pairCode} />
      <View style={[styles.row, styles.status]}>
        <TvIcon
          name={isServerReachable ? 'time-outline' : 'cloud-offline-outline'}
          color={isServerReachable ? colors.textOnNavySecondary : colors.warningOnNavy}
        />
        <TvText
          variant="caption"
          color={isServerReachable ? colors.textOnNavySecondary : colors.warningOnNavy}
          style={styles.statusText}
        >
          {isServerReachable ? progress : getLabel('pairing.unreachable', language)}
        </TvText>
      </View>
    </BrandLayout>
  );
}

function formatCountdown(seconds: number) {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

function PairCodeTiles({ pairCode }: { pairCode: string | undefined }) {
  const characters = Array.from({ length: LIMITS.pairCodeLength }, (_, index) => pairCode?.[index]);
  const label = getLabel('pairing.code', getDeviceLanguage(), { code: characters.join(' ') });

  return (
    <View style={styles.tiles} {...(pairCode && { role: 'img', 'aria-label': label })}>
      {characters.map((character, index) => (
        <View
          key={index}
          style={[styles.tile, index === LIMITS.pairCodeLength / 2 && styles.groupStart]}
        >
          <TvText color={colors.gold} style={styles.character}>
            {character}
          </TvText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { gap: 16 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 20 },
  stepNumber: {
    width: 54,
    height: 54,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.navyDark,
  },
  tiles: { flexDirection: 'row', gap: 18 },
  tile: {
    width: 160,
    height: 208,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 32,
    borderWidth: 2,
    borderColor: colors.borderOnNavy,
    backgroundColor: colors.navyDark,
  },
  groupStart: { marginLeft: 28 },
  character: { fontFamily: fonts.mono, fontSize: 132, lineHeight: 160 },
  status: { width: 1080, height: 80, gap: 14, marginTop: -24 },
  statusText: { flex: 1, fontVariant: ['tabular-nums'] },
});
