import { colors, radii, shadows, tones } from '@porchlight/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { Landscape } from './landscape';

const { navy, gold, accentTint, card: paper, inputBorder: pencil } = colors;
const TERRACOTTA = '#D9774F';
const SKY = '#BFDCEB';
const SAGE = '#9CC3A4';

/** Each subject is drawn on a 240×180 canvas and inherits a navy outline. */
const SUBJECTS = {
  sections: (
    <>
      <Path d="M50 62h140v78h-58q-12 10-24 0H50z" fill={navy} />
      <Path d="M120 58q-26-16-61-8v78q35-8 61 8z" fill={paper} />
      <Path d="M120 58q26-16 61-8v78q-35-8-61 8z" fill={paper} />
      <Path
        d="M72 72q18-2 35 5M72 88q18-2 35 5M72 104q12-1 22 2M133 109q17-7 35-5"
        stroke={pencil}
      />
      <Path d="M146 49v42l10-10 10 7V47z" fill={gold} />
    </>
  ),
  rules: (
    <>
      <Rect x="78" y="38" width="84" height="108" rx="10" fill={paper} />
      <Rect x="102" y="30" width="36" height="17" rx="6" fill={gold} />
      <Path d="M91 70l5 5 9-11M91 95l5 5 9-11" stroke={tones.success.text} />
      <Circle cx="98" cy="120" r="6" stroke={pencil} />
      <Path d="M115 70h33M115 95h26M115 120h33" stroke={pencil} />
      <Path d="M178 84l11 5-22 48-11 8 0-13z" fill={TERRACOTTA} />
    </>
  ),
  places: (
    <>
      <Path d="M54 80l44-12v66l-44 12z" fill={SAGE} />
      <Path d="M98 68l44 12v66l-44-12z" fill={paper} />
      <Path d="M142 80l44-12v66l-44 12z" fill={SKY} />
      <Path d="M68 124q16-22 30-12t26 2" strokeDasharray="1 8" />
      <Path d="M128 110q-26-30-26-52a26 26 0 0 1 52 0q0 22-26 52z" fill={gold} />
      <Circle cx="128" cy="58" r="9" fill={paper} />
    </>
  ),
  photos: (
    <>
      <G transform="rotate(-12 100 90)">
        <Rect x="60" y="44" width="78" height="90" rx="6" fill={paper} />
        <Rect x="69" y="53" width="60" height="56" fill={TERRACOTTA} stroke="none" />
      </G>
      <G transform="rotate(8 140 96)">
        <Rect x="100" y="50" width="78" height="90" rx="6" fill={paper} />
        <Rect x="109" y="59" width="60" height="56" fill={SKY} stroke="none" />
        <Circle cx="153" cy="75" r="8" fill={gold} stroke="none" />
        <Path d="M109 115v-10l18-22 17 20 9-8 16 14v6z" fill={navy} stroke="none" />
        <Path d="M112 127h30" stroke={pencil} />
      </G>
    </>
  ),
  occasions: (
    <>
      <Rect x="74" y="106" width="92" height="38" rx="6" fill={paper} />
      <Path
        d="M74 112q0-6 6-6h80q6 0 6 6v6q-11 14-23 2-11 14-23 0-12 14-23 0-12 12-23-2z"
        fill={gold}
      />
      <Rect x="90" y="78" width="60" height="28" rx="6" fill={TERRACOTTA} />
      <Path d="M62 145h116M106 78V64M134 78V64M120 78V58" />
      <Path
        d="M106 57q-8-5 0-15 8 10 0 15zM120 51q-8-5 0-15 8 10 0 15zM134 57q-8-5 0-15 8 10 0 15z"
        fill={gold}
        stroke="none"
      />
      <Path d="M66 82l8 4M170 70l7-6" stroke={TERRACOTTA} />
    </>
  ),
  done: (
    <>
      <Rect x="60" y="50" width="120" height="78" rx="10" fill={navy} />
      <Path d="M98 143h44M120 128v14" />
      <Circle cx="120" cy="89" r="23" fill={gold} stroke="none" />
      <Path d="M109 90l8 8 15-17" strokeWidth="4" />
    </>
  ),
  search: (
    <>
      <Rect x="70" y="38" width="78" height="100" rx="10" fill={paper} />
      <Path d="M84 58h44M84 74h26M84 90h14M84 118h22" stroke={pencil} />
      <Path d="M158 120l22 22" strokeWidth="10" />
      <Circle cx="138" cy="100" r="28" fill={gold} />
      <Circle cx="138" cy="100" r="19" fill={SKY} />
    </>
  ),
  offline: (
    <>
      <Path d="M84 108a22 22 0 0 1-1-44 34 34 0 0 1 65-6 25 25 0 0 1 8 50z" fill={paper} />
      <Path d="M108 72l20 20M128 72l-20 20" stroke={TERRACOTTA} strokeWidth="5" />
      <Path d="M54 146q24 2 30-6t20-6M128 129h9M128 139h9M172 134q14 0 18 12" />
      <Path d="M128 123v22h-12a11 11 0 0 1 0-22zM150 123v22h11a11 11 0 0 0 0-22z" fill={gold} />
    </>
  ),
  error: (
    <>
      <Circle cx="120" cy="32" r="7" />
      <Path d="M92 64h56l-8 66h-40z" fill={paper} />
      <Path d="M112 41h16q6 15 27 23H85q21-8 27-23zM94 130h52q-6 14-26 14t-26-14z" fill={gold} />
      <Path d="M113 130v-20h14v20" />
      <Path d="M120 103q-9-8 0-14t0-14" stroke={pencil} />
    </>
  ),
};

export type IllustrationName = keyof typeof SUBJECTS | 'property';

function Television(): ReactElement {
  return (
    <View style={styles.television}>
      <View style={styles.bezel}>
        <View style={styles.picture}>
          <Landscape />
        </View>
      </View>
      <View style={styles.stand} />
    </View>
  );
}

export function Illustration({ name }: { name: IllustrationName }): ReactElement {
  if (name === 'property') return <Television />;
  return (
    <View aria-hidden>
      <Svg width={224} height={168} viewBox="0 0 240 180">
        <Circle cx="120" cy="90" r="84" fill={accentTint} />
        <Ellipse cx="120" cy="153" rx="50" ry="5" fill={gold} opacity="0.25" />
        <Path
          d="M28 44q2 8 9 10-7 2-9 10-2-8-9-10 7-2 9-10zM212 104q1.5 6 7 8-5.5 2-7 8-1.5-6-7-8 5.5-2 7-8z"
          fill={gold}
        />
        <Circle cx="204" cy="36" r="3" fill={gold} opacity="0.6" />
        <G fill="none" stroke={navy} strokeWidth="3" strokeLinecap="round" strokeLinejoin="round">
          {SUBJECTS[name]}
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  television: { alignItems: 'center', width: '100%', maxWidth: 300, gap: 6 },
  bezel: {
    width: '100%',
    padding: 6,
    borderRadius: radii.card,
    backgroundColor: navy,
    boxShadow: shadows.raised,
  },
  picture: { aspectRatio: 16 / 9, borderRadius: 10, overflow: 'hidden' },
  stand: { width: '30%', height: 5, borderRadius: radii.full, backgroundColor: navy },
});
