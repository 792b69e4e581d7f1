import { colors } from '@porchlight/theme';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

type QrCodeTileProps = {
  value: string;
  label: string;
  /** The side of the tile, including the quiet zone that scanners need. */
  size: number;
};

export function QrCodeTile({ value, label, size }: QrCodeTileProps): ReactElement {
  const quietZone = Math.round(size * 0.08);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{
        width: size,
        padding: quietZone,
        borderRadius: quietZone,
        backgroundColor: colors.card,
      }}
    >
      {/* A screen has no stains to correct; the lowest level gives the largest modules. */}
      <QRCode value={value} size={size - 2 * quietZone} color={colors.navyDark} ecl="L" />
    </View>
  );
}
