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
  return (
    <Touchable onPress={onPress} disabled={disabled} style={disabled && { opacity: 0.5 }}>
      <RowContent trailing={<Icon name="chevron-forward" color="muted" />} {...content} />
    </Touchable>
  );
}
