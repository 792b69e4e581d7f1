import type { Language } from '@porchlight/api-client';
import type { ReactElement } from 'react';

import { buildWifiQrPayload } from '../content/wifi-qr-payload';
import { getLabel } from '../i18n/labels';
import { QrCodeTile } from './qr-code-tile';

type WifiQrCodeProps = {
  ssid: string;
  password: string;
  size: number;
  /** The language of the accessibility label. */
  language?: Language;
};

export function WifiQrCode({
  ssid,
  password,
  size,
  language = 'en',
}: WifiQrCodeProps): ReactElement {
  return (
    <QrCodeTile
      value={buildWifiQrPayload(ssid, password)}
      label={getLabel('wifi.qrCode', language)}
      size={size}
    />
  );
}
