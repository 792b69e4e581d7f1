import type { OccasionType } from '@porchlight/api-client';
import type { ComponentType } from 'react';

import { AnniversaryOrnaments } from './anniversary-ornaments';
import { BirthdayOrnaments } from './birthday-ornaments';
import { CelebrationOrnaments } from './celebration-ornaments';

type OccasionTheme = {
  /** The ends of the background gradient. `dark` is also the scrim over a photo. */
  dark: string;
  light: string;
  accent: string;
  Ornaments: ComponentType<{ hasPhoto: boolean }>;
};

export const OCCASION_THEMES: Record<OccasionType, OccasionTheme> = {
  birthday: { dark: '#1A1040', light: '#6234A0', accent: '#FFC94D', Ornaments: BirthdayOrnaments },
  anniversary: {
    dark: '#260A18',
    light: '#821F3F',
    accent: '#FFB3BC',
    Ornaments: AnniversaryOrnaments,
  },
  other: { dark: '#04202A', light: '#0B5C64', accent: '#9BF0E1', Ornaments: CelebrationOrnaments },
};
