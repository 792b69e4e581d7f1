import type { Language } from '@porchlight/api-client';

import { getLabel } from '../i18n/labels';
import { formatDate } from './date-format';

const WEEKDAYS = ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su'];
const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];
const EVERY_DAY = 'Mo-Su';
const ALL_DAY = '00:00-24:00';

const DAY = `(?:${WEEKDAYS.join('|')})`;
const DAY_RANGE = `(?:${DAY}(?:-${DAY})?|PH)`;
const TIME = '(?:\\d{1,2}:\\d{2}|sunrise|sunset)';
const TIME_RANGE = `${TIME}(?:-${TIME}|\\+)`;
const RULE_PATTERN = new RegExp(
  `^(?:(${DAY_RANGE}(?:, ?${DAY_RANGE})*) )?(off|closed|${TIME_RANGE}(?:, ?${TIME_RANGE})*)$`,
);

type Rule = {
  days: string;
  /** Null when closed. */
  times: string | null;
  /** A rule after a comma extends the earlier rules; any other rule overrides them. */
  isAdditional: boolean;
};

/** Parses OpenStreetMap `opening_hours` rules. One with months, weeks or comments stays a string. */
function parseRules(hours: readonly string[]): (Rule | string)[] {
  return hours.flatMap((text) =>
    text
      .replace(/(:\d{2}|off), ?(?=[A-Z])/g, '$1;')
      .split(';')
      .map((part, index) => {
        const match = RULE_PATTERN.exec(part.trim().replace('24/7', ALL_DAY));
        if (!match) return part.trim();
        const [, days = EVERY_DAY, times = ''] = match;
        return {
          days,
          times: /^(off|closed)$/.test(times) ? null : times,
          isAdditional: index > 0,
        };
      }),
  );
}

function includesWeekday(days: string, weekdayIndex: number): boolean {
  return days.split(/, ?/).some((range) => {
    const [first = -1, last = first] = range.split('-').map((day) => WEEKDAYS.indexOf(day));
    if (first === -1) return false;
    // A range may wrap around the end of the week, as in "Sa-Tu".
    return (weekdayIndex - first + 7) % 7 <= (last - first + 7) % 7;
  });
}

function localizeWord(word: string, language: Language): string {
  if (WEEKDAYS.includes(word)) {
    // 1 January 2024 was a Monday.
    const date = Date.UTC(2024, 0, 1 + WEEKDAYS.indexOf(word));
    // Portuguese and French abbreviations are lower case, which looks wrong at the start of a row.
    const name = formatDate(date, language, { weekday: 'short', timeZone: 'UTC' });
    return name.charAt(0).toUpperCase() + name.slice(1);
  }
  if (MONTHS.includes(word)) {
    const date = Date.UTC(2024, MONTHS.indexOf(word), 1);
    return formatDate(date, language, { month: 'short', timeZone: 'UTC' });
  }
  if (word === 'PH') return getLabel('hours.holidays', language);
  if (word === 'off' || word === 'closed') return getLabel('hours.closed', language);
  if (word === 'sunrise' || word === 'sunset') return getLabel(`hours.${word}`, language);
  return word;
}

function localizeWords(text: string, language: Language): string {
  // The first alternative matches a quoted comment, which is free text and stays as written.
  return text.replace(/"[^"]*"|[A-Za-z]+|-|, ?/g, (token) => {
    if (token === '-') return '–';
    return token.startsWith(',') ? ', ' : localizeWord(token, language);
  });
}

function localizeTimes(times: string | null, language: Language): string {
  if (times === null) return getLabel('hours.closed', language);
  return times === ALL_DAY ? getLabel('hours.allDay', language) : localizeWords(times, language);
}

/** Returns one row per rule of `hours`. A rule that is not weekly has an empty `days`. */
export function localizeOpeningHours(
  hours: readonly string[],
  language: Language,
): { days: string; times: string }[] {
  return parseRules(hours).map((rule) => {
    if (typeof rule === 'string') return { days: '', times: localizeWords(rule, language) };
    return {
      days:
        rule.days === EVERY_DAY
          ? getLabel('hours.everyDay', language)
          : localizeWords(rule.days, language),
      times: localizeTimes(rule.times, language),
    };
  });
}

/**
 * Summarizes `hours` for the weekday that it is at `now` in `timeZone`. Returns null when there
 * are no hours, or when a rule that is not weekly could change the answer.
 */
export function formatTodayHours(
  hours: readonly string[],
  now: number,
  timeZone: string,
  language: Language,
): string | null {
  const rules = parseRules(hours);
  if (!rules.every((rule) => typeof rule !== 'string')) return null;
  if (rules.every((rule) => rule.days === 'PH')) return null;

  const weekday = formatDate(now, 'en', { weekday: 'short', timeZone }).slice(0, 2);
  let times: string | null = null;
  for (const rule of rules) {
    if (!includesWeekday(rule.days, WEEKDAYS.indexOf(weekday))) continue;
    times = rule.isAdditional && times && rule.times ? `${times},${rule.times}` : rule.times;
  }

  if (times === null) return getLabel('hours.closedToday', language);
  if (times === ALL_DAY) return getLabel('hours.allDay', language);
  return getLabel('hours.today', language, { times: localizeWords(times, language) });
}
