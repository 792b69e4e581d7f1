import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { usePalette, type TextColor } from './surface';
import { MAX_COMPACT_FONT_SCALE } from './text';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: TextColor;
  /** A raw colour value. It overrides `color`. */
  tint?: string;
  /** Grows with the font scale, for an icon that is part of a line of text. */
  isInline?: boolean;
}

/** A decorative icon. The control or text beside it carries the accessible name. */
export function Icon({
  name,
  size = 20,
  color = 'secondary',
  tint,
  isInline = false,
}: Props): ReactElement {
  const palette = usePalette();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={tint ?? palette[color]}
      allowFontScaling={isInline}
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
    />
  );
}
