import { useCalendars, useLocales } from 'expo-localization';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createFormatter, type Formatter } from './formatter';

const DEFAULT_TICK_INTERVAL_MS = 15_000;

/** Returns formatters for the interface language and the phone's clock and unit settings. */
export function useFormat(): Formatter {
  const { t, i18n } = useTranslation();
  const [{ measurementSystem }] = useLocales();
  const [{ uses24hourClock }] = useCalendars();
  return createFormatter({
    t,
    localeTag: i18n.language,
    uses24HourClock: uses24hourClock,
    usesMiles: measurementSystem === 'us' || measurementSystem === 'uk',
  });
}

/** Returns the current time in epoch milliseconds, and re-renders every `intervalMs`. */
export function useNow(intervalMs = DEFAULT_TICK_INTERVAL_MS): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return nowMs;
}
