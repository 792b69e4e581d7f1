import { type ReactElement, useId } from 'react';
import { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

type GlowProps = { x: number; y: number; radius: number; color: string; opacity: number };

export function Glow({ x, y, radius, color, opacity }: GlowProps): ReactElement {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset={0} stopColor={color} stopOpacity={opacity} />
          <Stop offset={0.3} stopColor={color} stopOpacity={opacity * 0.42} />
          <Stop offset={0.6} stopColor={color} stopOpacity={opacity * 0.12} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle cx={x} cy={y} r={radius} fill={`url(#${gradientId})`} />
    </>
  );
}
