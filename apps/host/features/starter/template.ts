import type { IconName } from '@/components/icon';

export interface Template {
  id: string;
  icon: IconName;
  /** In the interface language. */
  label: string;
  /** `title` and `body` are in the property's source language, and may contain blanks. */
  title: string;
  body: string;
}

/** A blank stands for a fact that only the host knows, such as `[time]`. */
const BLANK_PATTERN = /\[[^[\]\n]+\]/g;

export function listBlanks({ title = '', body }: { title?: string; body: string }): string[] {
  return `${title}\n${body}`.match(BLANK_PATTERN) ?? [];
}
