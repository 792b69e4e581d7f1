import type { Coordinates, MapViewProps } from './types';

/** About one kilometre. */
const MIN_SPAN_DEGREES = 0.01;
const MARGIN_FACTOR = 1.5;

export interface MapRegion {
  latitude: number;
  longitude: number;
  latitudeDelta: number;
  longitudeDelta: number;
}

function computeRange(values: number[], maxSpan: number): { middle: number; span: number } {
  const min = Math.min(...values);
  const max = Math.max(...values);
  const span = Math.max((max - min) * MARGIN_FACTOR, MIN_SPAN_DEGREES);
  return { middle: (min + max) / 2, span: Math.min(span, maxSpan) };
}

/** Returns the region that shows the center, every marker and the pin, with a margin. */
export function computeMapRegion({ center, markers = [], pin }: MapViewProps): MapRegion {
  const points: Coordinates[] = [center, ...markers, pin ?? center];
  const latitudes = computeRange(
    points.map(({ lat }) => lat),
    180,
  );
  const longitudes = computeRange(
    points.map(({ lng }) => lng),
    360,
  );
  return {
    latitude: latitudes.middle,
    longitude: longitudes.middle,
    latitudeDelta: latitudes.span,
    longitudeDelta: longitudes.span,
  };
}
