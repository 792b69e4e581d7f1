import type { Language } from '@porchlight/api-client';
import {
  CATEGORY_ICONS,
  getSectionLabel,
  OCCASION_ICONS,
  SECTION_ICONS,
} from '@porchlight/guide-view';

import type { IconName } from '@/components/icon';
import type { TranslatableItem } from '@/lib/guide/translatable-item';

interface ItemDescription {
  type: 'section' | 'place' | 'photo' | 'occasion';
  name: string;
  icon: IconName;
}

/** Identifies `item` to the host. A built-in section is named in `language`. */
export function describeItem(item: TranslatableItem, language: Language): ItemDescription {
  if ('kind' in item) {
    const name = item.kind === 'custom' ? item.title : getSectionLabel(item.kind, language);
    return { type: 'section', name, icon: SECTION_ICONS[item.kind] };
  }
  if ('hostNote' in item) {
    return { type: 'place', name: item.name, icon: CATEGORY_ICONS[item.category] };
  }
  if ('caption' in item) return { type: 'photo', name: item.caption, icon: 'image-outline' };
  return { type: 'occasion', name: item.title, icon: OCCASION_ICONS[item.type] };
}
