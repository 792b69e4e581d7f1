import type { Language } from '@porchlight/api-client';
import {
  CATEGORY_ICONS,
  getSectionLabel,
  OCCASION_ICONS,
  SECTION_ICONS,
  type GuidePageName,
} from '@porchlight/guide-view';

import type { IconName } from '@/components/icon';
import type { TranslatableItem } from '@/lib/guide/translatable-item';

interface ItemDescription {
  /** The TV page that shows the item, which also names the item's type. */
  pageName: Extract<GuidePageName, 'section' | 'place' | 'photos' | 'occasion'>;
  name: string;
  icon: IconName;
}

/** Identifies `item` to the host. A built-in section is named in `language`. */
export function describeItem(item: TranslatableItem, language: Language): ItemDescription {
  if ('kind' in item) {
    const name = item.kind === 'custom' ? item.title : getSectionLabel(item.kind, language);
    return { pageName: 'section', name, icon: SECTION_ICONS[item.kind] };
  }
  if ('hostNote' in item) {
    return { pageName: 'place', name: item.name, icon: CATEGORY_ICONS[item.category] };
  }
  if ('caption' in item) return { pageName: 'photos', name: item.caption, icon: 'image-outline' };
  return { pageName: 'occasion', name: item.title, icon: OCCASION_ICONS[item.type] };
}
