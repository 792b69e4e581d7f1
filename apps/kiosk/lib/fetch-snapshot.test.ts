import { createApiClient } from '@porchlight/api-client';

import { fetchSnapshot } from './fetch-snapshot';
import type { GuideSnapshot } from './storage';

const COVE = { id: 'cove', name: 'Cove' };
const CAFE = { id: 'cafe', name: 'Café' };

function buildGuide(contentVersion: number, places: unknown[]) {
  return { property: { contentVersion }, sections: [], places, photos: [], occasions: [] };
}

const KNOWN_SNAPSHOT = {
  guide: buildGuide(1, [COVE, CAFE]),
  etag: '"1"',
  revisions: { cove: 'cove-1', cafe: 'cafe-1' },
};

/** Fetches from a server that answers with `response`. */
async function fetchWith(known: object, serverVersion: number, response: Response) {
  let requestBody: unknown;
  const api = createApiClient({
    baseUrl: 'http://127.0.0.1',
    fetch: async (request) => {
      requestBody = await request.json();
      return response;
    },
  });
  const snapshot = await fetchSnapshot(api, known as GuideSnapshot, serverVersion);
  return { snapshot, requestBody };
}

it('sends the revisions of the known items', async () => {
  const { requestBody } = await fetchWith(KNOWN_SNAPSHOT, 2, Response.json(buildGuide(2, [])));

  expect(requestBody).toMatchObject({ knownRevisions: ['cove-1', 'cafe-1'] });
});

it("combines known and changed items in the server's order", async () => {
  const renamedCafe = { ...CAFE, name: 'Bakery' };
  const delta = buildGuide(2, [
    { revision: 'cafe-2', item: renamedCafe },
    { revision: 'cove-1', item: null },
  ]);

  const { snapshot } = await fetchWith(KNOWN_SNAPSHOT, 2, Response.json(delta));

  expect(snapshot.guide).toEqual(buildGuide(2, [renamedCafe, COVE]));
});

it('keeps only the revisions that the delta lists', async () => {
  const delta = buildGuide(2, [{ revision: 'cafe-2', item: CAFE }]);

  const { snapshot } = await fetchWith(KNOWN_SNAPSHOT, 2, Response.json(delta));

  expect(snapshot.revisions).toEqual({ cafe: 'cafe-2' });
});

it('returns the known snapshot when its ETag is current', async () => {
  const { snapshot } = await fetchWith(KNOWN_SNAPSHOT, 1, new Response(null, { status: 204 }));

  expect(snapshot).toBe(KNOWN_SNAPSHOT);
});

it('asks for every item when the stored snapshot has no revisions', async () => {
  const { guide, etag } = KNOWN_SNAPSHOT;

  const { requestBody } = await fetchWith({ guide, etag }, 2, Response.json(buildGuide(2, [])));

  expect(requestBody).toMatchObject({ knownRevisions: [] });
});

it('rejects a delta that omits an unknown item', async () => {
  const delta = buildGuide(2, [{ revision: 'park-1', item: null }]);

  await expect(fetchWith(KNOWN_SNAPSHOT, 2, Response.json(delta))).rejects.toThrow('park-1');
});
