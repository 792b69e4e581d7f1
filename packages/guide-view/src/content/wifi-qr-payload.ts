function escapeValue(value: string): string {
  return value.replace(/[\\;,:"]/g, '\\$&');
}

/**
 * Builds the `WIFI:` payload that phone cameras join a network from. An empty `password` means an
 * open network. Hexadecimal-looking values stay unquoted, because iOS keeps the quotes.
 */
export function buildWifiQrPayload(ssid: string, password: string): string {
  if (password === '') return `WIFI:T:nopass;S:${escapeValue(ssid)};;`;
  return `WIFI:T:WPA;S:${escapeValue(ssid)};P:${escapeValue(password)};;`;
}
