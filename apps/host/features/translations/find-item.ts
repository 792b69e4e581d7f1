import type { HostGuide } from '@porchlight/api-client';

import { listTranslatableItems, type TranslatableItem } from '@/lib/guide/translatable-item';

export function findTranslatableItem(
  guide: HostGuide,
  itemId: string,
): TranslatableItem | undefined {
  return listTranslatableItems(guide).find((item) => item.id === itemId);
}
