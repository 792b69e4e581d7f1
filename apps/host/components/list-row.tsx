import type { ReactElement } from 'react';

import { Icon } from './icon';
import { RowContent, type RowContentProps } from './row-content';
import { Touchable } from './touchable';

interface Props extends RowContentProps {
  onPress?: () => void;
  disabled?: boolean;
}

export function ListRow({ onPress, disabled = false, ...content }: Props): ReactElement {
  if (!onPress) return <RowContent {...content} />;
  const chevron = disabled ? null : <Icon name="chevron-forward" color="muted" />;
  return (
    <Touchable onPress={onPress} disabled={disabled}>
      <RowContent trailing={chevron} {...content} isMuted={disabled} />
    </Touchable>
  );
}
