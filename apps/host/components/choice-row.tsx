import type { ReactElement } from 'react';

import { Icon } from './icon';
import { RowContent, type RowContentProps } from './row-content';
import { Touchable } from './touchable';

const INDICATOR_ICONS = {
  radio: { checked: 'checkmark-circle', unchecked: 'ellipse-outline' },
  checkbox: { checked: 'checkbox', unchecked: 'square-outline' },
} as const;

interface Props extends Omit<RowContentProps, 'trailing' | 'isDestructive'> {
  role: keyof typeof INDICATOR_ICONS;
  isChecked: boolean;
  onPress: () => void;
}

export function ChoiceRow({ role, isChecked, onPress, ...content }: Props): ReactElement {
  const indicator = isChecked ? (
    <Icon name={INDICATOR_ICONS[role].checked} size={24} color="accent" />
  ) : (
    <Icon name={INDICATOR_ICONS[role].unchecked} size={24} color="muted" />
  );
  return (
    <Touchable role={role} aria-checked={isChecked} onPress={onPress}>
      <RowContent {...content} trailing={indicator} />
    </Touchable>
  );
}
