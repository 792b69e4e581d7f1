import { radii, tones, type Tone } from '@porchlight/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './icon';

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
}

export function IconDisc({ name, size = 40, tone = 'accent' }: Props): ReactElement {
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: tones[tone].fill }]}>
      <Icon name={name} size={Math.round(size / 2)} tint={tones[tone].text} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
});
