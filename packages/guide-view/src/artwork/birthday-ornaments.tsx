import { memo } from 'react';
import { Ellipse, G, Path, Rect } from 'react-native-svg';

import { Artboard } from './artboard';
import { createGarland, scatterPoints } from './geometry';

const PALETTE = ['#FFC94D', '#FF7A8A', '#5FD4C4', '#FFF3DC', '#8FA8FF'];

const BUNTING = [
  createGarland({ x: -30, y: 96 }, { x: 1040, y: -16 }, 92, 11),
  createGarland({ x: 980, y: -16 }, { x: 1950, y: 110 }, 70, 10),
];
const CONFETTI = [
  ...scatterPoints(22, { x: 220, y: 200, width: 940, height: 100 }),
  ...scatterPoints(44, { x: 1190, y: 180, width: 720, height: 620 }),
];
const BALLOONS = [
  { x: 1335, y: 400, scale: 0.82, angle: -16, color: '#5FD4C4' },
  { x: 1745, y: 385, scale: 0.86, angle: 15, color: '#8FA8FF' },
  { x: 1455, y: 312, scale: 1, angle: -7, color: '#FF7A8A' },
  { x: 1630, y: 300, scale: 0.95, angle: 8, color: '#FFF3DC' },
  { x: 1545, y: 410, scale: 1.12, angle: 1, color: '#FFC94D' },
];

/** Bunting and confetti, and balloons unless they would cover a photo. */
export const BirthdayOrnaments = memo(function BirthdayOrnaments({
  hasPhoto,
}: {
  hasPhoto: boolean;
}) {
  return (
    <Artboard>
      {CONFETTI.map(({ x, y, weight }, index) => (
        <Rect
          key={index}
          width={10 + weight * 12}
          height={10}
          rx={index % 3 === 0 ? 5 : 2}
          fill={PALETTE[index % PALETTE.length]}
          opacity={0.5 + weight * 0.5}
          transform={`translate(${x} ${y}) rotate(${weight * 720})`}
        />
      ))}
      {BUNTING.map(({ path, points }) => (
        <G key={path}>
          <Path d={path} fill="none" stroke="#FFF3DC" strokeWidth={3} opacity={0.7} />
          {points.map(({ x, y, angle }, index) => (
            <Path
              key={index}
              d="M-36 0H36L0 78Z"
              fill={PALETTE[index % PALETTE.length]}
              transform={`translate(${x} ${y}) rotate(${angle})`}
            />
          ))}
        </G>
      ))}
      {!hasPhoto &&
        BALLOONS.map(({ x, y, scale, angle, color }) => (
          <G key={color} transform={`translate(${x} ${y}) rotate(${angle}) scale(${scale})`}>
            <Path
              d="M0 112C-18 170 18 220 0 280S6 340 0 370"
              fill="none"
              stroke="#FFF3DC"
              strokeWidth={2.5}
              opacity={0.5}
            />
            <Path
              d="M0-102C52-102 84-60 84-14 84 44 38 96 6 104L13 120H-13L-6 104C-38 96-84 44-84-14-84-60-52-102 0-102Z"
              fill={color}
            />
            <Path
              d="M84-14C84 44 38 96 0 104-24 99-46 80-62 56 10 84 78 20 66-66 78-52 84-34 84-14Z"
              fill="#2A1457"
              opacity={0.14}
            />
            <Ellipse
              rx={11}
              ry={26}
              fill="#FFFFFF"
              opacity={0.5}
              transform="translate(-42 -50) rotate(32)"
            />
          </G>
        ))}
    </Artboard>
  );
});
