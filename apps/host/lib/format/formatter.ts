import type { TFunction } from 'i18next';

import { formatWallClock, LAST_SUPPORTED_YEAR, parseWallClockAsUtc } from '../time-zones';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;

const METERS_PER_MILE = 1609.344;
const METERS_PER_FOOT = 0.3048;

/** An ISO 8601 timestamp, epoch milliseconds or a `Date`. */
type Instant = string | number | Date;

type InstantFormatter = (instant: Instant, timeZone?: string) => string;

export interface FormatterOptions {
  t: TFunction;
  localeTag: string;
  /** `null` leaves the choice to the locale. */
  uses24HourClock: boolean | null;
  usesMiles: boolean;
}

export interface Formatter {
  formatDate: InstantFormatter;
  formatTime: InstantFormatter;
  /** Includes the year unless it is the current one. */
  formatDateTime: InstantFormatter;
  formatWeekday: InstantFormatter;
  /** Describes a past instant. One after `nowMs`, which clock skew can cause, is "just now". */
  formatRelativeTime: (instant: Instant, nowMs: number) => string;
  formatNumber: (value: number, options?: Intl.NumberFormatOptions) => string;
  formatDistance: (meters: number) => string;
}

/** Rounds up, so that a retry after the stated time succeeds. */
export function formatWaitDuration(t: TFunction, seconds: number): string {
  if (seconds < 60) return t('duration.seconds', { count: Math.max(1, Math.ceil(seconds)) });
  const minutes = Math.ceil(seconds / 60);
  if (minutes <= 90) return t('duration.minutes', { count: minutes });
  return t('duration.hours', { count: Math.ceil(minutes / 60) });
}

function has24HourClock(localeTag: string): boolean {
  return !new Intl.DateTimeFormat(localeTag, { hour: 'numeric' }).resolvedOptions().hour12;
}

export function createFormatter({
  t,
  localeTag,
  uses24HourClock,
  usesMiles,
}: FormatterOptions): Formatter {
  const timeOptions: Intl.DateTimeFormatOptions =
    (uses24HourClock ?? has24HourClock(localeTag))
      ? { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }
      : { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' };
  const dayOptions: Intl.DateTimeFormatOptions = { day: 'numeric', month: 'short' };

  function createInstantFormatter(options: Intl.DateTimeFormatOptions): InstantFormatter {
    return (instant, timeZone) => {
      const date = new Date(instant);
      if (timeZone === undefined || date.getUTCFullYear() > LAST_SUPPORTED_YEAR) {
        return new Intl.DateTimeFormat(localeTag, { ...options, timeZone }).format(date);
      }
      // Hermes throws for a zone that the phone's system lacks, so the bundled data converts it.
      const wallClock = parseWallClockAsUtc(formatWallClock(date.getTime(), timeZone));
      return new Intl.DateTimeFormat(localeTag, { ...options, timeZone: 'UTC' }).format(wallClock);
    };
  }

  function formatDateTime(instant: Instant, timeZone?: string): string {
    const formatYear = createInstantFormatter({ year: 'numeric' });
    const isThisYear = formatYear(instant, timeZone) === formatYear(Date.now(), timeZone);
    const year = isThisYear ? undefined : 'numeric';
    const format = createInstantFormatter({
      weekday: 'short',
      ...dayOptions,
      year,
      ...timeOptions,
    });
    return format(instant, timeZone);
  }

  function formatNumber(value: number, options?: Intl.NumberFormatOptions): string {
    return new Intl.NumberFormat(localeTag, options).format(value);
  }

  function formatRelativeTime(instant: Instant, nowMs: number): string {
    const elapsedMs = nowMs - new Date(instant).getTime();
    const countUnits = (unitMs: number) => ({ count: Math.floor(elapsedMs / unitMs) });
    if (elapsedMs < MINUTE_MS) return t('relativeTime.now');
    if (elapsedMs < HOUR_MS) return t('relativeTime.minutes', countUnits(MINUTE_MS));
    if (elapsedMs < DAY_MS) return t('relativeTime.hours', countUnits(HOUR_MS));
    return t('relativeTime.days', countUnits(DAY_MS));
  }

  function formatDistance(meters: number): string {
    const [smallValue, smallUnit, largeValue, largeUnit] = usesMiles
      ? [meters / METERS_PER_FOOT, 'ft', meters / METERS_PER_MILE, 'mi']
      : [meters, 'm', meters / 1000, 'km'];
    const roundedSmallValue = Math.round(smallValue / 10) * 10;
    if (roundedSmallValue < 1000) return `${formatNumber(roundedSmallValue)}\u00A0${smallUnit}`;
    const maximumFractionDigits = largeValue < 10 ? 1 : 0;
    return `${formatNumber(largeValue, { maximumFractionDigits })}\u00A0${largeUnit}`;
  }

  return {
    formatDate: createInstantFormatter({ ...dayOptions, year: 'numeric' }),
    formatTime: createInstantFormatter(timeOptions),
    formatDateTime,
    formatWeekday: createInstantFormatter({ weekday: 'long' }),
    formatRelativeTime,
    formatNumber,
    formatDistance,
  };
}
