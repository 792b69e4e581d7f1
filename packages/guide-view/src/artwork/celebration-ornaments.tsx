import { memo } from 'react';
import { G, Path } from 'react-native-svg';

import { Artboard } from './artboard';
import { scatterPoints } from './geometry';
import { Glow } from './glow';

const FIREWORKS = [
  { x: 760, y: 150, radius: 96, color: '#FFB199' },
  { x: 1130, y: 170, radius: 136, color: '#9BF0E1' },
  { x: 1810, y: 250, radius: 104, color: '#FFB199' },
];
const CENTRAL_FIREWORK = { x: 1500, y: 340, radius: 220, color: '#FFD76E' };
const SPARKLES = [
  ...scatterPoints(14, { x: 60, y: 140, width: 1100, height: 170 }),
  ...scatterPoints(18, { x: 1200, y: 60, width: 700, height: 720 }),
];
const RAY_COUNT = 28;

/** Fireworks and sparkles. The central firework is left out over a photo. */
export const CelebrationOrnaments = memo(function CelebrationOrnaments({
  hasPhoto,
}: {
  hasPhoto: boolean;
}) {
  return (
    <Artboard>
      {SPARKLES.map(({ x, y, weight }, index) => (
        <Path
          key={index}
          d="M0-12Q1-1 12 0 1 1 0 12-1 1-12 0-1-1 0-12Z"
          fill="#FFF6DA"
          opacity={0.3 + weight * 0.6}
          transform={`translate(${x} ${y}) scale(${0.5 + weight})`}
        />
      ))}
      {FIREWORKS.map((firework) => (
        <Firework key={firework.x} {...firework} />
      ))}
      {!hasPhoto && <Firework {...CENTRAL_FIREWORK} />}
    </Artboard>
  );
});

function Firework({ x, y, radius, color }: typeof CENTRAL_FIREWORK) {
  return (
    <G transform={`translate(${x} ${y}) scale(${radius / 100})`}>
      <Glow x={0} y={0} radius={170} color={color} opacity={0.45} />
      {Array.from({ length: RAY_COUNT }, (_, index) => (
        <Path
          key={index}
          d={index % 2 === 0 ? 'M16 0H30M44 0H86M98 0H98.1' : 'M30 0H58M70 0H70.1'}
          stroke={index % 2 === 0 ? color : '#FFF6DA'}
          strokeWidth={2.6}
          strokeLinecap="round"
          transform={`rotate(${(index * 360) / RAY_COUNT})`}
        />
      ))}
    </G>
  );
}
