import type { Section } from '@porchlight/api-client';
import { colors, radii } from '@porchlight/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TextPageLayout } from '../components/page-layout';
import { Paragraphs } from '../components/paragraphs';
import { TvText } from '../components/tv-text';
import { WifiCredentials } from '../components/wifi-credentials';
import { WifiQrCode } from '../components/wifi-qr-code';
import { selectSectionText } from '../content/guest-text';
import { SECTION_ICONS } from '../content/icons';
import { useGuideContext } from '../guide-context';
import { getLabel } from '../i18n/labels';
import { tvColors, tvRadii } from '../tv-tokens';

/** Up to this length, a text that is alone on its page fits in large type. */
const MAX_LARGE_BODY_LENGTH = 240;

export function SectionPage({ section }: { section: Section }): ReactElement {
  const { language } = useGuideContext();
  const { title, body, items } = selectSectionText(section, language);
  const isWifi = section.kind === 'wifi';
  const isBodyLarge = !isWifi && items.length === 0 && body.length <= MAX_LARGE_BODY_LENGTH;

  return (
    <TextPageLayout
      icon={SECTION_ICONS[section.kind]}
      title={title}
      aside={isWifi && section.showQr && <WifiQrCard section={section} />}
    >
      {isWifi && (
        <View style={[styles.card, styles.credentials]}>
          <WifiCredentials section={section} isLarge />
        </View>
      )}
      <Paragraphs text={body} isLarge={isBodyLarge} />
      {items.length > 0 && <NumberedList items={items} />}
    </TextPageLayout>
  );
}

function NumberedList({ items }: { items: string[] }) {
  return (
    <View role="list" style={styles.list}>
      {items.map((item, index) => (
        <View key={index} role="listitem" style={[styles.card, styles.item]}>
          <View style={styles.number}>
            <TvText variant="label" color={tvColors.goldLight}>
              {index + 1}
            </TvText>
          </View>
          <TvText style={styles.itemText}>{item}</TvText>
        </View>
      ))}
    </View>
  );
}

function WifiQrCard({ section }: { section: Section }) {
  const { language } = useGuideContext();
  return (
    <View style={styles.qrCard}>
      <WifiQrCode
        ssid={section.wifiSsid}
        password={section.wifiPassword}
        size={456}
        language={language}
      />
      <TvText variant="caption" style={styles.qrHint}>
        {getLabel('wifi.scan', language)}
      </TvText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: tvRadii.tile, backgroundColor: colors.cardOnNavy },
  credentials: { padding: 44 },
  list: { gap: 12 },
  item: { flexDirection: 'row', gap: 26, paddingVertical: 18, paddingLeft: 24, paddingRight: 36 },
  number: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.goldGlow,
  },
  itemText: { flex: 1, paddingTop: 3 },
  qrCard: {
    width: 520,
    alignSelf: 'flex-start',
    gap: 24,
    marginTop: 148,
    padding: 30,
    borderRadius: tvRadii.card + 16,
    borderWidth: 2,
    borderColor: colors.borderOnNavy,
    backgroundColor: tvColors.glass,
  },
  qrHint: { textAlign: 'center' },
});
