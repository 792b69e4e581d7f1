import { useTranslation } from 'react-i18next';

import { listBlanks } from './template';

/**
 * Returns a field validator that refuses a text which still contains a blank from `templates`.
 * Square brackets that the host typed are accepted.
 */
export function useBlankValidator(
  templates: { title?: string; body: string }[],
): (text: string) => string | undefined {
  const { t } = useTranslation('starter');
  const blanks = new Set(templates.flatMap(listBlanks));

  return (text) => {
    const blank = listBlanks({ body: text }).find((candidate) => blanks.has(candidate));
    return blank === undefined ? undefined : t('blanks.error', { blank });
  };
}
