import { i18n } from '../i18n';

export interface TextRules {
  /** Rejects text that is empty or only whitespace. */
  isRequired?: boolean;
  minLength?: number;
  maxLength?: number;
  /** A further check. It returns the error message, or `undefined` for a valid value. */
  validate?: (text: string) => string | undefined;
}

/** The server's limits count code points, whereas `String.length` counts an emoji as two. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Returns the message of the first rule that `text` breaks. */
export function findTextError(text: string, rules: TextRules): string | undefined {
  const { isRequired = false, minLength = 0, maxLength = Infinity, validate } = rules;
  const length = countCodePoints(text);
  if ((isRequired && text.trim() === '') || (minLength > 0 && length === 0)) {
    return i18n.t('fields.required', { ns: 'errors' });
  }
  if (length < minLength) return i18n.t('length.min', { ns: 'errors', limit: minLength });
  if (length > maxLength) return i18n.t('length.max', { ns: 'errors', limit: maxLength });
  return validate?.(text);
}
