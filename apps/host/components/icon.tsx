import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { usePalette, type TextColor } from './surface';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: TextColor;
  /** A raw colour value. It overrides `color`. */
  tint?: string;
}

/** A decorative icon. The control or text beside it carries the accessible name. */
export function Icon({ name, size = 20, color = 'secondary', tint }: Props): ReactElement {
  const palette = usePalette();
  return <Ionicons aria-hidden name={name} size={size} color={tint ?? palette[color]} />;
}
