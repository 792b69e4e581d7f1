import type { Coordinates } from '@/lib/device-adapters';

/** About one metre. */
const FRACTION_DIGITS = 5;

const DEGREES = String.raw`(-?\d+[.,]\d+)°?\s*`;
const COORDINATES_PATTERN = new RegExp(
  String.raw`^\(?${DEGREES}([NS])?\s*[,;\s]\s*${DEGREES}([EW])?\)?$`,
  'i',
);

function parseDegrees(digits: string, hemisphere = ''): number {
  const degrees = Number(digits.replace(',', '.'));
  return /[SW]/i.test(hemisphere) ? -Math.abs(degrees) : degrees;
}

/** Reads decimal degrees as maps apps copy them: "37.1028, -8.673" or "37,1028° N, 8,673° W". */
export function parseCoordinates(text: string): Coordinates | null {
  const match = COORDINATES_PATTERN.exec(text.trim());
  if (!match) return null;
  const [, latDigits = '', latHemisphere, lngDigits = '', lngHemisphere] = match;
  const lat = parseDegrees(latDigits, latHemisphere);
  const lng = parseDegrees(lngDigits, lngHemisphere);
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null;
}

export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(FRACTION_DIGITS)}, ${lng.toFixed(FRACTION_DIGITS)}`;
}

/** Replaces a form's `coordinates` text with `lat` and `lng`, or omits it if it cannot be parsed. */
export function resolveCoordinates<Values extends { coordinates?: string }>({
  coordinates = '',
  ...otherValues
}: Values): Omit<Values, 'coordinates'> & Partial<Coordinates> {
  return { ...otherValues, ...parseCoordinates(coordinates) };
}

/** A `FieldNameMapper` for a form that holds `lat` and `lng` in one `coordinates` field. */
export function mapCoordinateFieldName(apiField: string): string {
  return apiField === 'lat' || apiField === 'lng' ? 'coordinates' : apiField;
}
