// This build is 0.7 MB smaller than the one with every year.
import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';

/** A date and time on a clock, without a zone, such as `2027-05-01T18:00`. */
const WALL_CLOCK_FORMAT = 'YYYY-MM-DDTHH:mm';
const DAY_MS = 24 * 60 * 60 * 1000;

const transitionsMs = moment.tz.zone('Europe/London')?.untils.filter(Number.isFinite) ?? [];
/** The last year whose clock changes the bundled data has. Later times cannot be resolved. */
export const LAST_SUPPORTED_YEAR = new Date(Math.max(...transitionsMs)).getUTCFullYear();

export interface WallClockResolution {
  /** Clocks skip a `nonexistent` time when they go forward, and show an `ambiguous` one twice. */
  kind: 'unique' | 'nonexistent' | 'ambiguous';
  /** A nonexistent time is moved forward by the gap. An ambiguous one is its first occurrence. */
  instant: string;
}

/** Returns what clocks in `timeZone` show at `instant`. */
export function formatWallClock(instant: string | number, timeZone: string): string {
  return moment.tz(instant, timeZone).format(WALL_CLOCK_FORMAT);
}

/** Reads `wallClock` as UTC, which has no clock changes, so every time exists exactly once. */
export function parseWallClockAsUtc(wallClock: string): Date {
  return new Date(`${wallClock}:00Z`);
}

/** Finds the instant, in ISO 8601 and UTC, at which clocks in `timeZone` show `wallClock`. */
export function resolveWallClock(wallClock: string, timeZone: string): WallClockResolution {
  const resolved = moment.tz(wallClock, WALL_CLOCK_FORMAT, timeZone);
  const instant = resolved.toISOString();
  if (resolved.format(WALL_CLOCK_FORMAT) !== wallClock) return { kind: 'nonexistent', instant };

  const nextDayOffset = moment.tz(resolved.valueOf() + DAY_MS, timeZone).utcOffset();
  const repetition = resolved.clone().add(resolved.utcOffset() - nextDayOffset, 'minutes');
  const isAmbiguous =
    repetition.isAfter(resolved) && repetition.format(WALL_CLOCK_FORMAT) === wallClock;
  return { kind: isAmbiguous ? 'ambiguous' : 'unique', instant };
}

/** Returns the offset of `timeZone` at `instant`, such as `UTC+02:00`. */
export function formatUtcOffset(instant: string | number, timeZone: string): string {
  return moment.tz(instant, timeZone).format('[UTC]Z');
}

/** Returns the city of an IANA name: `New York` for `America/New_York`. */
export function getTimeZoneCity(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

/** Lists the zones of an ISO 3166 country, or none if the code is unknown. */
export function listCountryTimeZones(countryCode: string): string[] {
  return moment.tz.zonesForCountry(countryCode) ?? [];
}

/** Lists every zone that a country uses, which leaves out aliases and fixed offsets. */
export function listTimeZones(): string[] {
  return [...new Set(moment.tz.countries().flatMap(listCountryTimeZones))].sort();
}
