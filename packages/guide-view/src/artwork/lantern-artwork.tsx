import { colors } from '@porchlight/theme';
import { memo, useId } from 'react';
import { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { canvas, tvColors } from '../tv-tokens';
import { Artboard } from './artboard';
import { scatterPoints } from './geometry';
import { Glow } from './glow';

const STARS = scatterPoints(70, { x: 0, y: 0, width: canvas.width, height: 460 });
const IRON = '#06101B';

/** A porch lantern over hills at dusk: the backdrop of a guide without a photo. */
export const LanternArtwork = memo(function LanternArtwork() {
  const skyId = useId();
  const glassId = useId();

  return (
    <Artboard>
      <Defs>
        <LinearGradient id={skyId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={colors.navyDark} />
          <Stop offset={0.4} stopColor="#14304F" />
          <Stop offset={0.72} stopColor="#39486B" />
        </LinearGradient>
        <LinearGradient id={glassId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor="#FFE9A8" />
          <Stop offset={1} stopColor="#E5A93A" />
        </LinearGradient>
      </Defs>
      <Rect width={canvas.width} height={canvas.height} fill={`url(#${skyId})`} />
      {STARS.map(({ x, y, weight }, index) => (
        <Circle
          key={index}
          cx={x}
          cy={y}
          r={1 + weight * 1.6}
          fill="#FFFFFF"
          opacity={0.15 + weight * 0.45}
        />
      ))}
      <Path
        d="M0 700C220 620 420 640 640 700S1060 760 1300 670 1740 600 1920 660V1080H0Z"
        fill="#1B3453"
      />
      <Path
        d="M0 800C260 730 520 760 800 810S1380 740 1600 750 1840 780 1920 800V1080H0Z"
        fill={colors.navyRaised}
      />
      <Path d="M0 900C340 850 620 930 980 920S1640 840 1920 890V1080H0Z" fill={colors.navy} />

      <Glow x={1540} y={366} radius={620} color="#F2B84B" opacity={0.62} />
      <G transform="translate(1540 0)">
        <Path d="M0 0V176" stroke={IRON} strokeWidth={7} />
        <Circle cy={192} r={17} fill="none" stroke={IRON} strokeWidth={7} />
        <Path d="M-84 284H84L62 462H-62Z" fill={`url(#${glassId})`} />
        <Glow x={0} y={380} radius={104} color="#FFFFFF" opacity={1} />
        <Path d="M0 338C22 364 22 396 0 402C-22 396-22 364 0 338Z" fill="#FFFDF4" />
        <Rect x={-13} y={408} width={26} height={54} rx={4} fill={tvColors.goldLight} />
        <Path
          d="M-84 284H84L62 462H-62ZM-46 284L-34 462M46 284L34 462"
          fill="none"
          stroke={IRON}
          strokeWidth={8}
          strokeLinejoin="round"
        />
        <Path
          d="M-20 208H20V222C34 250 70 264 106 274V290H-106V274C-70 264-34 250-20 222Z"
          fill={IRON}
        />
        <Path
          d="M-76 458H76V474H46C36 490 20 494 9 496V510H-9V496C-20 494-36 490-46 474H-76Z"
          fill={IRON}
        />
      </G>
    </Artboard>
  );
});
