import { colors } from '@porchlight/theme';
import { useState, type CSSProperties, type MouseEvent, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Coordinates, MapViewProps } from '@/lib/device-adapters';
import { computeMapRegion, type MapRegion } from '@/lib/device-adapters/map-region';

const FILL_STYLE: CSSProperties = { position: 'absolute', width: '100%', height: '100%' };

function computeMarkerStyle({ lat, lng }: Coordinates, region: MapRegion): CSSProperties {
  return {
    position: 'absolute',
    left: `${50 + ((lng - region.longitude) / region.longitudeDelta) * 100}%`,
    top: `${50 - ((lat - region.latitude) / region.latitudeDelta) * 100}%`,
    transform: 'translate(-50%, -100%)',
    display: 'flex',
    padding: 0,
    border: 0,
    background: 'none',
  };
}

function computeClickCoordinates(event: MouseEvent, region: MapRegion): Coordinates {
  const { left, top, width, height } = event.currentTarget.getBoundingClientRect();
  return {
    lat: region.latitude - ((event.clientY - top) / height - 0.5) * region.latitudeDelta,
    lng: region.longitude + ((event.clientX - left) / width - 0.5) * region.longitudeDelta,
  };
}

function StreetPlan(): ReactElement {
  return (
    <svg aria-hidden viewBox="0 0 600 600" preserveAspectRatio="xMidYMid slice" style={FILL_STYLE}>
      <defs>
        <pattern
          id="blocks"
          width="92"
          height="66"
          patternUnits="userSpaceOnUse"
          patternTransform="rotate(-17)"
        >
          <rect width="92" height="66" fill="#FDFCF8" />
          <path d="M3 3h50v27H3zM58 3h31v60H58zM3 35h50v28H3z" fill="#EDE8DC" />
        </pattern>
      </defs>
      <rect width="600" height="600" fill="#EDE8DC" />
      <rect width="600" height="600" fill="url(#blocks)" />
      <path
        d="M132 232l112-34 26 84-112 34zM338 70l96-28 22 70-96 30zM150 470l84-26 18 58-84 26z"
        fill="#CFE3C4"
      />
      <g fill="none" strokeLinecap="round">
        <path
          d="M-10 392Q200 330 330 300T610 170M250-10q30 200 70 312t-10 310"
          stroke="#E3D9BD"
          strokeWidth="15"
        />
        <path
          d="M-10 392Q200 330 330 300T610 170M250-10q30 200 70 312t-10 310"
          stroke="#FFF6D9"
          strokeWidth="11"
        />
      </g>
      <path
        d="M610 262q-110 30-136 110T372 610h238z"
        fill="#BBDCEB"
        stroke="#F5EBCB"
        strokeWidth="12"
      />
    </svg>
  );
}

function Pin({ isHighlighted }: { isHighlighted: boolean }): ReactElement {
  return (
    <svg aria-hidden width={isHighlighted ? 36 : 28} viewBox="0 0 28 37">
      <path
        d="M14 36Q1 22 1 14a13 13 0 0 1 26 0q0 8-13 22z"
        fill={isHighlighted ? colors.gold : colors.navy}
        stroke="white"
        strokeWidth="1.5"
      />
      <circle cx="14" cy="14" r="4.5" fill={isHighlighted ? colors.navy : colors.gold} />
    </svg>
  );
}

/** Places markers by their coordinates over a made-up street plan. It cannot pan or zoom. */
export function MapView(props: MapViewProps): ReactElement {
  const { label, markers = [], onMarkerPress, pin, onPinChange, style } = props;
  const [initialRegion] = useState(() => computeMapRegion(props));
  // While the pin is movable the region stays put, so that the pin lands under the pointer.
  const region = onPinChange ? initialRegion : computeMapRegion(props);

  return (
    <View style={[{ overflow: 'hidden' }, style]}>
      <div
        role="group"
        aria-label={label}
        style={FILL_STYLE}
        onClick={(event) => onPinChange?.(computeClickCoordinates(event, region))}
      >
        <StreetPlan />
        {markers.map((marker) => (
          <button
            key={marker.id}
            aria-label={marker.title}
            style={computeMarkerStyle(marker, region)}
            onClick={() => onMarkerPress?.(marker.id)}
          >
            <Pin isHighlighted={marker.isSelected ?? false} />
          </button>
        ))}
        {pin && (
          <div style={computeMarkerStyle(pin, region)}>
            <Pin isHighlighted />
          </div>
        )}
      </div>
    </View>
  );
}
