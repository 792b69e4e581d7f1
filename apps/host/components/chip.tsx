import { colors, radii, sizes, spacing } from '@porchlight/theme';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from './icon';
import { usePalette } from './surface';
import { Text } from './text';
import { Touchable } from './touchable';

interface Props {
  label: string;
  icon?: IconName;
  /** With a value, the chip is a radio button. Without one, it is a plain button. */
  isSelected?: boolean;
  onPress: () => void;
}

export function Chip({ label, icon, isSelected, onPress }: Props): ReactElement {
  const palette = usePalette();
  const frame = isSelected
    ? { backgroundColor: colors.navy, borderColor: palette.focusBorder }
    : { backgroundColor: palette.card, borderColor: palette.inputBorder };

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, frame]}
    >
      {icon && (
        <Icon isInline name={icon} size={16} tint={isSelected ? colors.gold : palette.accent} />
      )}
      <Text variant="captionStrong" style={[styles.label, isSelected && styles.selectedLabel]}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
  selectedLabel: { color: colors.textOnNavy },
});
