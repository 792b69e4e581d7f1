import Ionicons from '@expo/vector-icons/Ionicons';
import { colors } from '@porchlight/theme';
import type { ReactElement } from 'react';

import type { IconName } from '../content/icons';

type TvIconProps = { name: IconName; size?: number; color?: string };

export function TvIcon({ name, size = 32, color = colors.gold }: TvIconProps): ReactElement {
  return <Ionicons name={name} size={size} color={color} allowFontScaling={false} aria-hidden />;
}
