import type { ApiClient } from '@porchlight/api-client';

import type { GuideSnapshot } from './storage';

type DeltaEntry<Item> = { revision: string; item: Item | null };

/** Returns the server's guide, and downloads only the items that `known` lacks. */
export async function fetchSnapshot(
  api: ApiClient,
  known: GuideSnapshot | null,
  serverVersion: number,
): Promise<GuideSnapshot> {
  const knownRevisions = known?.revisions ?? {};
  // With another version the ETag cannot match, and omitting it saves the server a query.
  const hasSameVersion = known?.guide.property.contentVersion === serverVersion;
  const { data: delta, response } = await api.POST('/v1/kiosk/guide/delta', {
    body: {
      knownRevisions: Object.values(knownRevisions),
      knownEtag: hasSameVersion ? known.etag : null,
    },
  });
  if (hasSameVersion && response.status === 204) return known;
  // A captive portal may answer with JSON of its own.
  if (!delta?.property) throw new Error('POST /v1/kiosk/guide/delta returned no property');

  const revisions: Record<string, string> = {};

  function resolveEntries<Item extends { id: string }>(
    entries: DeltaEntry<Item>[],
    knownItems: Item[] = [],
  ): Item[] {
    const knownItemByRevision = new Map(knownItems.map((item) => [knownRevisions[item.id], item]));
    return entries.map((entry) => {
      const item = entry.item ?? knownItemByRevision.get(entry.revision);
      if (!item) throw new Error(`The delta omits the item of unknown revision ${entry.revision}`);
      revisions[item.id] = entry.revision;
      return item;
    });
  }

  const guide = {
    property: delta.property,
    sections: resolveEntries(delta.sections, known?.guide.sections),
    places: resolveEntries(delta.places, known?.guide.places),
    photos: resolveEntries(delta.photos, known?.guide.photos),
    occasions: resolveEntries(delta.occasions, known?.guide.occasions),
  };
  return { guide, etag: response.headers.get('ETag'), revisions };
}
