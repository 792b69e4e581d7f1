import { buildWifiQrPayload } from './wifi-qr-payload';

it('escapes the reserved characters of the SSID and the password', () => {
  expect(buildWifiQrPayload('a\\b,"c"', 'tide;pool:9')).toBe(
    String.raw`WIFI:T:WPA;S:a\\b\,\"c\";P:tide\;pool\:9;;`,
  );
});

it('does not quote a password that looks hexadecimal', () => {
  expect(buildWifiQrPayload('Casa', '20272027')).toBe('WIFI:T:WPA;S:Casa;P:20272027;;');
});

it('omits the password of an open network', () => {
  expect(buildWifiQrPayload('Casa', '')).toBe('WIFI:T:nopass;S:Casa;;');
});
