import type { PhotoRole } from '@porchlight/api-client';

import type { IconName } from '@/components/icon';

export const PHOTO_ROLES: readonly PhotoRole[] = ['welcome', 'slideshow', 'none'];

export const PHOTO_ROLE_ICONS: Record<PhotoRole, IconName> = {
  welcome: 'heart',
  slideshow: 'play',
  none: 'eye-off',
};
