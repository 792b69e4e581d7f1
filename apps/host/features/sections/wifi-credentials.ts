import { LIMITS } from '@porchlight/api-client';

/** Characters that are stored as typed, but that are easy to enter by accident. */
export type CredentialWarning = 'leadingSpace' | 'trailingSpace' | 'curlyQuote';

export function findCredentialWarning(text: string): CredentialWarning | null {
  if (text !== text.trimStart()) return 'leadingSpace';
  if (text !== text.trimEnd()) return 'trailingSpace';
  return /[‘’“”„]/.test(text) ? 'curlyQuote' : null;
}

/** IEEE 802.11 limits an SSID in bytes, and a character takes up to four of them in UTF-8. */
export function isSsidTooLong(ssid: string): boolean {
  return new TextEncoder().encode(ssid).length > LIMITS.maxWifiSsidBytes;
}
