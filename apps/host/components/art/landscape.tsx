import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

const DUSK = {
  zenith: '#23365C',
  horizon: '#F0A06B',
  far: '#7A6384',
  near: '#3B4468',
  ground: '#1B2B49',
};

const PALETTES = [
  DUSK,
  { zenith: '#1C4A63', horizon: '#F6D08A', far: '#5E8F8C', near: '#356A6C', ground: '#1A434C' },
  { zenith: '#4B4A85', horizon: '#F7BDA3', far: '#9582AB', near: '#5F5C8E', ground: '#33385F' },
  { zenith: '#0D2236', horizon: '#5B86AD', far: '#3A5F85', near: '#244566', ground: '#132D47' },
];

const LIGHT_COLOR = '#FFD76A';

function selectPalette(seed: string): typeof DUSK {
  const checksum = Array.from(seed).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return PALETTES[checksum % PALETTES.length] ?? DUSK;
}

/** A cottage with its porch light on, filling its parent. `seed` decides the time of day. */
export function Landscape({ seed = '' }: { seed?: string }): ReactElement {
  const skyId = useId();
  const { zenith, horizon, far, near, ground } = selectPalette(seed);

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 400 225" preserveAspectRatio="xMidYMid slice">
        <Defs>
          <LinearGradient id={skyId} x1="0" y1="0" x2="0" y2="0.7">
            <Stop offset="0" stopColor={zenith} />
            <Stop offset="1" stopColor={horizon} />
          </LinearGradient>
        </Defs>
        <Rect width="400" height="225" fill={`url(#${skyId})`} />
        <G fill="#FFF3D1">
          <Circle cx="128" cy="118" r="44" opacity="0.14" />
          <Circle cx="128" cy="118" r="25" />
          <Circle cx="196" cy="52" r="1.2" />
          <Circle cx="238" cy="34" r="1" />
          <Circle cx="58" cy="66" r="1" />
          <Circle cx="356" cy="58" r="1.3" />
        </G>
        <Path d="M0 128q38-22 78-2t84 6 96-22 142 4v111H0z" fill={far} />
        <Path d="M0 164q70-30 140-10t120-8 140 2v77H0z" fill={near} />
        <G fill={ground}>
          <Path d="M0 204q120-6 196-32t204-10v63H0z" />
          <Path d="M336 166q-13-30 2-66 14 36 3 66zM354 166q-10-22 2-48 11 26 2 48z" />
        </G>
        <Path d="M297 96h9v22h-9zM240 165v-38l39-26 39 26v38z" fill="#F6EBD6" />
        <Path d="M231 130l48-34 48 34-4 5-44-30-44 30z" fill="#B5523B" />
        <Path d="M258 165v-20a8 8 0 0 1 16 0v20z" fill={ground} />
        <Path d="M258 165h16q4 26-44 60h-52q68-28 80-60z" fill={LIGHT_COLOR} opacity="0.18" />
        <G fill={LIGHT_COLOR}>
          <Circle cx="249" cy="140" r="17" opacity="0.3" />
          <Circle cx="249" cy="140" r="4" fill="#F5B335" />
          <Rect x="287" y="137" width="19" height="16" rx="2" fill="#F5B335" />
          <Circle cx="279" cy="120" r="4.5" fill="#F5B335" />
        </G>
      </Svg>
    </View>
  );
}
