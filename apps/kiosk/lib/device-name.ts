const DEVICE_NAMES: [pattern: RegExp, name: string][] = [
  [/Tizen/, 'Samsung TV'],
  [/Web0S|webOS/, 'LG TV'],
  [/\bAFT\w+/, 'Fire TV'],
  [/CrKey/, 'Chromecast'],
  [/Android/, 'Android TV'],
];

/** Returns the name under which the host app lists this TV. */
export function getDeviceName(userAgent: string): string {
  return DEVICE_NAMES.find(([pattern]) => pattern.test(userAgent))?.[1] ?? 'TV';
}
