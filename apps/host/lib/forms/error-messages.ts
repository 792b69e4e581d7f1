import { ApiError, NetworkError } from '@porchlight/api-client';

import { EditStorageError } from '../edit-queue/edit-storage';
import { formatWaitDuration } from '../format/formatter';
import { i18n } from '../i18n';
import englishErrors from '../i18n/locales/en/errors.json';

const t = i18n.getFixedT(null, 'errors');

function isKeyOf<Texts extends object>(texts: Texts, key: string): key is keyof Texts & string {
  return Object.hasOwn(texts, key);
}

/** Returns the text for an API error code or an edit's rejection code. */
export function getErrorCodeMessage(code: string): string {
  return isKeyOf(englishErrors.codes, code) ? t(`codes.${code}`) : t('unknown');
}

export function getFieldErrorMessage(code: string): string {
  return isKeyOf(englishErrors.fields, code) ? t(`fields.${code}`) : t('fields.invalid');
}

/** Returns the text that tells the host about `error`, in the interface language. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof NetworkError) return t('network');
  if (error instanceof EditStorageError) return t('storage');
  if (!(error instanceof ApiError)) return t('unknown');
  if (error.code === 'rate_limited' && error.retryAfterSeconds !== null) {
    const duration = formatWaitDuration(i18n.getFixedT(null, 'common'), error.retryAfterSeconds);
    return t('waitBeforeRetry', { duration });
  }
  return getErrorCodeMessage(error.code);
}
