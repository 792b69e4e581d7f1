import { colors, radii } from '@porchlight/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '../content/icons';
import { applyOpacity } from '../tv-tokens';
import { TvIcon } from './tv-icon';

type IconDiscProps = { name: IconName; size?: number; color?: string };

export function IconDisc({ name, size = 96, color = colors.gold }: IconDiscProps): ReactElement {
  const appearance = {
    width: size,
    height: size,
    backgroundColor: applyOpacity(color, 0.14),
    borderColor: applyOpacity(color, 0.4),
  };
  return (
    <View style={[styles.disc, appearance]}>
      <TvIcon name={name} size={size / 2} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 2,
  },
});
