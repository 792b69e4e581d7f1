import type { HostGuide } from '@porchlight/api-client';
import { SECTION_ICONS } from '@porchlight/guide-view';
import { router } from 'expo-router';

import type { IconName } from '@/components/icon';

import { getBuiltInSection } from './built-in-sections';

export const GUIDE_TILE_NAMES = [
  'welcome',
  'wifi',
  'rules',
  'checkout',
  'custom',
  'places',
  'photos',
  'occasions',
] as const;

export const TV_TILE_NAMES = ['kiosk', 'preview'] as const;

export type TileName = (typeof GUIDE_TILE_NAMES)[number] | (typeof TV_TILE_NAMES)[number];

export const TILE_ICONS: Record<TileName, IconName> = {
  ...SECTION_ICONS,
  places: 'map-outline',
  photos: 'images-outline',
  occasions: 'gift-outline',
  kiosk: 'tv-outline',
  preview: 'eye-outline',
};

function getTilePath(guide: HostGuide, name: TileName): string {
  switch (name) {
    case 'welcome':
    case 'wifi':
    case 'rules':
    case 'checkout':
      return `sections/${getBuiltInSection(guide, name).id}`;
    case 'custom':
      return 'sections';
    default:
      return name;
  }
}

export function openTile(guide: HostGuide, name: TileName): void {
  router.push(`/properties/${guide.property.id}/${getTilePath(guide, name)}`);
}
