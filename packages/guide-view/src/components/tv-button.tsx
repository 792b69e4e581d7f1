import { colors, motion, radii } from '@porchlight/theme';
import type { ReactElement } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import type { IconName } from '../content/icons';
import { applyOpacity, tvColors } from '../tv-tokens';
import { TvIcon } from './tv-icon';
import { TvText } from './tv-text';

type TvButtonProps = Omit<PressableProps, 'style'> & {
  /** Whether the remote control's focus is on this button. */
  isFocused?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function TvButton({ isFocused = false, style, ...props }: TvButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        styles.button,
        isFocused && styles.focused,
        style,
        pressed && styles.pressed,
      ]}
      {...props}
    />
  );
}

/** Returns the colour of text on a `TvButton`. */
export function getButtonTextColor(isFocused: boolean): string {
  return isFocused ? colors.navy : colors.textOnNavy;
}

type PillButtonProps = TvButtonProps & { label: string; icon?: IconName };

export function PillButton({
  label,
  icon,
  isFocused = false,
  style,
  ...props
}: PillButtonProps): ReactElement {
  const color = getButtonTextColor(isFocused);
  return (
    <TvButton aria-label={label} isFocused={isFocused} style={[styles.pill, style]} {...props}>
      {icon && <TvIcon name={icon} color={color} />}
      <TvText variant="label" color={color}>
        {label}
      </TvText>
    </TvButton>
  );
}

export function IconButton({
  label,
  icon,
  ...props
}: PillButtonProps & { icon: IconName }): ReactElement {
  return (
    <TvButton aria-label={label} hitSlop={32} style={styles.iconButton} {...props}>
      <TvIcon name={icon} color={props.disabled ? colors.borderOnNavy : colors.textOnNavy} />
    </TvButton>
  );
}

const styles = StyleSheet.create({
  button: { backgroundColor: tvColors.glass, borderWidth: 2, borderColor: colors.borderOnNavy },
  focused: {
    backgroundColor: colors.gold,
    borderColor: tvColors.goldLight,
    boxShadow: `0 6px 32px ${applyOpacity(colors.gold, 0.4)}`,
  },
  pressed: { transform: [{ scale: motion.pressedScale }] },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    height: 64,
    paddingHorizontal: 26,
    borderRadius: radii.full,
  },
  iconButton: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 64,
    height: 64,
    borderRadius: radii.full,
  },
});
