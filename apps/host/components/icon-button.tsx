import { colors, radii, sizes } from '@porchlight/theme';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from './icon';
import type { TextColor } from './surface';
import { Touchable } from './touchable';

const VARIANTS = {
  plain: { fill: 'transparent', tint: undefined },
  gold: { fill: colors.gold, tint: colors.navy },
  scrim: { fill: colors.scrim, tint: colors.textOnNavy },
};

interface Props {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  color?: TextColor;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = 'primary',
  disabled = false,
}: Props): ReactElement {
  // Translucent gold on navy turns olive, so a disabled button loses its fill.
  const { fill, tint } = VARIANTS[disabled ? 'plain' : variant];
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, { backgroundColor: fill }, disabled && styles.disabled]}
    >
      <Icon name={icon} size={variant === 'gold' ? 26 : 22} color={color} tint={tint} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  disabled: { opacity: 0.4 },
});
