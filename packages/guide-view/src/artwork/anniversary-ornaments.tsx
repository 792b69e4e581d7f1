import { colors } from '@porchlight/theme';
import { memo } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { tvColors } from '../tv-tokens';
import { Artboard } from './artboard';
import { createGarland, scatterPoints } from './geometry';
import { Glow } from './glow';

const ROSE = '#FFB3BC';
const HEART_PATH = 'M0 14C-22-2-18-18-8-18-3-18 0-14 0-11 0-14 3-18 8-18 18-18 22-2 0 14Z';

const STRING_LIGHTS = [
  createGarland({ x: -20, y: 130 }, { x: 900, y: -10 }, 110, 10),
  createGarland({ x: 640, y: -10 }, { x: 1940, y: 70 }, 120, 14),
];
const HEARTS = scatterPoints(20, { x: 1210, y: 220, width: 690, height: 560 });

/** String lights and hearts, and two linked rings unless they would cover a photo. */
export const AnniversaryOrnaments = memo(function AnniversaryOrnaments({
  hasPhoto,
}: {
  hasPhoto: boolean;
}) {
  return (
    <Artboard>
      {HEARTS.map(({ x, y, weight }, index) => (
        <Path
          key={index}
          d={HEART_PATH}
          fill={ROSE}
          opacity={0.16 + weight * 0.4}
          transform={`translate(${x} ${y}) rotate(${(index % 5) * 14 - 28}) scale(${0.5 + weight})`}
        />
      ))}
      {STRING_LIGHTS.map(({ path, points }) => (
        <G key={path}>
          <Path d={path} fill="none" stroke={colors.gold} strokeWidth={2.5} opacity={0.55} />
          {points.map(({ x, y }, index) => (
            <G key={index}>
              <Glow x={x} y={y + 13} radius={62} color="#FFD27A" opacity={0.75} />
              <Circle cx={x} cy={y + 13} r={10} fill="#FFF4D2" />
            </G>
          ))}
        </G>
      ))}
      {!hasPhoto && (
        <G transform="translate(1530 392) rotate(-12)" fill="none" strokeWidth={20}>
          <Glow x={0} y={0} radius={440} color="#FFB98A" opacity={0.4} />
          <Circle cx={-78} r={122} stroke={colors.gold} />
          <Circle cx={78} r={122} stroke={tvColors.goldLight} />
          {/* Redraws the left ring over the upper crossing, which links the two. */}
          <Path d="M-46.4-117.8A122 122 0 0 1 27.7-61" stroke={colors.gold} />
          <Path d={HEART_PATH} fill={ROSE} transform="translate(0 4) scale(1.3)" />
        </G>
      )}
    </Artboard>
  );
});
