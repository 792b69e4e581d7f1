import { colors, fonts, fontSizes, radii, shadows, sizes, spacing, tones } from '@porchlight/theme';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconName } from './icon';
import { usePalette } from './surface';
import { MAX_COMPACT_FONT_SCALE, MAX_FONT_SCALE, Text } from './text';
import { Touchable } from './touchable';

type Variant = 'primary' | 'secondary' | 'danger' | 'text' | 'dangerText';

interface Props {
  label: string;
  onPress: () => void;
  variant?: Variant;
  size?: 'large' | 'small';
  icon?: IconName;
  isLoading?: boolean;
  disabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

/** A disabled filled button turns grey instead of dimming, so that its label stays legible. */
function isFilled(variant: Variant): boolean {
  return variant === 'primary' || variant === 'danger';
}

function useAppearance(
  variant: Variant,
  isDisabled: boolean,
): { labelColor: string; frame: ViewStyle } {
  const palette = usePalette();
  if (isDisabled && isFilled(variant)) {
    return { labelColor: palette.muted, frame: { backgroundColor: palette.border } };
  }
  switch (variant) {
    case 'primary':
      return { labelColor: colors.navy, frame: styles.primary };
    case 'secondary':
      return {
        labelColor: palette.primary,
        frame: { backgroundColor: palette.card, borderWidth: 1, borderColor: palette.inputBorder },
      };
    case 'danger':
      return { labelColor: colors.textOnNavy, frame: styles.danger };
    case 'text':
      return { labelColor: palette.accent, frame: styles.text };
    case 'dangerText':
      return { labelColor: palette.error, frame: styles.text };
  }
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isLoading = false,
  disabled = false,
  'aria-label': accessibleName = label,
  style,
}: Props): ReactElement {
  const { labelColor, frame } = useAppearance(variant, disabled);
  const isTextOnly = variant === 'text' || variant === 'dangerText';
  const isDimmed = disabled && !isFilled(variant);
  const hasLargeLabel = size === 'large' && !isTextOnly;

  return (
    <Touchable
      aria-label={accessibleName}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={onPress}
      style={[styles.button, styles[size], frame, isDimmed && styles.dimmed, style]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={labelColor} />}
      {icon && !isLoading && (
        <Icon isInline name={icon} size={hasLargeLabel ? 22 : 18} tint={labelColor} />
      )}
      <Text
        variant={size === 'small' && isTextOnly ? 'captionStrong' : 'bodyStrong'}
        align="center"
        maxFontSizeMultiplier={hasLargeLabel ? MAX_COMPACT_FONT_SCALE : MAX_FONT_SCALE}
        style={[styles.label, hasLargeLabel && styles.largeLabel, { color: labelColor }]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  large: { minHeight: sizes.primaryButton, paddingHorizontal: spacing.xl },
  small: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  primary: { backgroundColor: colors.gold, boxShadow: shadows.gold },
  danger: { backgroundColor: tones.error.text },
  text: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    gap: 6,
    paddingHorizontal: 0,
  },
  dimmed: { opacity: 0.55 },
  label: { flexShrink: 1 },
  largeLabel: { fontFamily: fonts.bold, fontSize: fontSizes.lg, letterSpacing: -0.2 },
});
