import type Ionicons from '@expo/vector-icons/Ionicons';
import type { OccasionType, PlaceCategory, SectionKind } from '@porchlight/api-client';

export type IconName = keyof typeof Ionicons.glyphMap;

export const SECTION_ICONS: Record<SectionKind, IconName> = {
  welcome: 'heart-outline',
  wifi: 'wifi',
  rules: 'list',
  checkout: 'log-out-outline',
  custom: 'book-outline',
};

export const CATEGORY_ICONS: Record<PlaceCategory, IconName> = {
  restaurant: 'restaurant-outline',
  hidden_gem: 'diamond-outline',
  park: 'leaf-outline',
  attraction: 'camera-outline',
  other: 'location-outline',
};

export const OCCASION_ICONS: Record<OccasionType, IconName> = {
  birthday: 'gift',
  anniversary: 'heart',
  other: 'sparkles',
};
