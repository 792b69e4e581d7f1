import { LANGUAGES, LIMITS, type HostGuide, type Section } from '@porchlight/api-client';
import { hasSectionContent, selectActiveOccasion } from '@porchlight/guide-view';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/lib/format';

import { getBuiltInSection, type BuiltInSectionKind } from './built-in-sections';
import type { TileName } from './tiles';

/** Within this period a weekday's name cannot be mistaken for the same day of the next week. */
const WEEKDAY_PERIOD_MS = 6 * 24 * 60 * 60 * 1000;

function getFirstLine(text: string): string {
  return text.trim().split('\n', 1).join('');
}

/** Returns the one-line summary of each tile's content. */
export function useTileSubtitles(guide: HostGuide, nowMs: number): Record<TileName, string> {
  const { t } = useTranslation('dashboard');
  const format = useFormat();
  const { property, kiosk, sections, places, photos, occasions } = guide;

  function describeSection(kind: BuiltInSectionKind, summarize: (section: Section) => string) {
    const section = getBuiltInSection(guide, kind);
    if (!section.visible) return t('subtitles.hidden');
    return hasSectionContent(section) ? summarize(section) : t('subtitles.notSet');
  }

  function describeCount(key: 'rules' | 'sections' | 'places', count: number) {
    return count === 0 ? t('subtitles.none') : t(`subtitles.${key}`, { count });
  }

  function describeOccasions() {
    if (selectActiveOccasion(occasions, nowMs)) return t('subtitles.activeOccasion');
    const [nextStartMs] = occasions
      .map((occasion) => Date.parse(occasion.startAt))
      .filter((startMs) => startMs > nowMs)
      .sort((a, b) => a - b);
    if (nextStartMs === undefined) return t('subtitles.noOccasion');

    const { timeZone } = property;
    const formatDay = (valueMs: number) => format.formatDate(valueMs, timeZone);
    if (formatDay(nextStartMs) === formatDay(nowMs)) {
      return t('subtitles.occasionToday', { time: format.formatTime(nextStartMs, timeZone) });
    }
    if (nextStartMs - nowMs >= WEEKDAY_PERIOD_MS) return formatDay(nextStartMs);
    return t('subtitles.nextOccasion', { day: format.formatWeekday(nextStartMs, timeZone) });
  }

  return {
    welcome: describeSection('welcome', () => t('subtitles.visible')),
    wifi: describeSection('wifi', ({ wifiSsid }) => wifiSsid),
    rules: describeSection('rules', ({ items, body }) =>
      items.length > 0 ? describeCount('rules', items.length) : getFirstLine(body),
    ),
    checkout: describeSection('checkout', ({ body, items }) =>
      getFirstLine([body, ...items].join('\n')),
    ),
    custom: describeCount('sections', sections.filter(({ kind }) => kind === 'custom').length),
    places: describeCount('places', places.length),
    photos:
      photos.length === 0
        ? t('subtitles.none')
        : t('subtitles.photos', { photoCount: photos.length, limit: LIMITS.maxPhotosPerProperty }),
    occasions: describeOccasions(),
    kiosk: kiosk?.deviceName ?? t('subtitles.noKiosk'),
    preview: t('subtitles.languages', { languageCount: LANGUAGES.length }),
  };
}
