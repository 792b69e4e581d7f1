import { createApiClient, openChangeStream } from '@porchlight/api-client';

import { GuideSync } from './guide-sync';

jest.mock('@porchlight/api-client', () => ({
  ...jest.requireActual('@porchlight/api-client'),
  openChangeStream: jest.fn(),
}));

type PendingRequest = { request: Request; respond: (response: Response) => void };

/** Starts a sync whose requests stay pending until the test answers them. */
async function startSync() {
  const downloads: PendingRequest[] = [];
  const heartbeats: PendingRequest[] = [];
  const shownVersions: number[] = [];
  const createApi = (timeoutMs?: number) =>
    createApiClient({
      timeoutMs,
      baseUrl: 'http://127.0.0.1',
      fetch: (request, { signal }) =>
        new Promise((respond, reject) => {
          signal!.addEventListener('abort', reject);
          (request.url.endsWith('/heartbeat') ? heartbeats : downloads).push({ request, respond });
        }),
    });
  const sync = new GuideSync({
    createApi,
    streamUrl: '',
    deviceToken: 'token',
    storedSnapshot: null,
    onSnapshot: ({ guide }) => shownVersions.push(guide.property.contentVersion),
    onClockCorrection: jest.fn(),
    onUnauthorized: jest.fn(),
  });
  sync.start();
  await flushPromises();
  const stream = jest.mocked(openChangeStream).mock.lastCall![0];

  async function emitChange(contentVersion: number) {
    stream.onChange({ contentVersion });
    await flushPromises();
  }

  return { sync, stream, emitChange, downloads, heartbeats, shownVersions };
}

async function flushPromises() {
  await new Promise(setImmediate);
}

async function respondWith(pending: PendingRequest | undefined, response: Response) {
  pending!.respond(response);
  await flushPromises();
}

const buildGuideResponse = (contentVersion: number) =>
  Response.json(
    { property: { contentVersion }, sections: [], places: [], photos: [], occasions: [] },
    { headers: { ETag: `"${contentVersion}"` } },
  );
const buildHeartbeatResponse = (contentVersion: number) =>
  Response.json({ serverTime: '2027-05-03T12:00:00Z', contentVersion });

/** Starts a sync that has downloaded version 1 and has its stream open. */
async function startSettledSync() {
  const context = await startSync();
  await context.emitChange(1);
  await respondWith(context.downloads.pop(), buildGuideResponse(1));
  await respondWith(context.heartbeats.pop(), buildHeartbeatResponse(1));
  return context;
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] }));
afterEach(() => jest.useRealTimers());

it("does not let a late response replace a later request's", async () => {
  const { emitChange, downloads, shownVersions } = await startSync();
  await emitChange(2);
  await emitChange(3);

  await respondWith(downloads[1], buildGuideResponse(3));
  await respondWith(downloads[0], buildGuideResponse(2));

  expect(shownVersions).toEqual([3]);
});

it('does not report a version that is downloaded but not rendered', async () => {
  const { heartbeats } = await startSettledSync();

  await jest.advanceTimersByTimeAsync(30_000);

  expect(await heartbeats[0]!.request.json()).toEqual({ appliedVersion: 0 });
});

it('sends the newest applied version after the heartbeat in flight', async () => {
  const { sync, heartbeats } = await startSync();
  sync.reportAppliedVersion(4);
  sync.reportAppliedVersion(5);

  await respondWith(heartbeats[0], buildHeartbeatResponse(5));

  expect(heartbeats).toHaveLength(2);
  expect(await heartbeats[1]!.request.json()).toEqual({ appliedVersion: 5 });
});

it('does not poll while the stream is open', async () => {
  const { heartbeats } = await startSettledSync();

  await jest.advanceTimersByTimeAsync(29_000);

  expect(heartbeats).toHaveLength(0);
});

it('polls for a new version once the stream is lost', async () => {
  const { stream, downloads, heartbeats, shownVersions } = await startSettledSync();

  stream.onDisconnect();
  await jest.advanceTimersByTimeAsync(4000);
  await respondWith(heartbeats[0], buildHeartbeatResponse(2));
  await respondWith(downloads[0], buildGuideResponse(2));

  expect(shownVersions).toEqual([1, 2]);
});

it('does not download a version again that an event is already downloading', async () => {
  const { sync, emitChange, downloads, heartbeats } = await startSettledSync();
  sync.reportAppliedVersion(1);
  await emitChange(2);

  await respondWith(heartbeats[0], buildHeartbeatResponse(2));

  expect(downloads).toHaveLength(1);
});

it('repeats a failed download without another event', async () => {
  const { emitChange, downloads, heartbeats } = await startSettledSync();
  await emitChange(2);

  await respondWith(downloads[0], new Response('Bad gateway', { status: 502 }));
  await jest.advanceTimersByTimeAsync(4000);
  await respondWith(heartbeats[0], buildHeartbeatResponse(2));

  expect(downloads).toHaveLength(2);
});

it('revalidates by ETag on reconnect, although the version is unchanged', async () => {
  const { emitChange, downloads } = await startSettledSync();

  await emitChange(1);

  expect(await downloads[0]!.request.json()).toMatchObject({ knownEtag: '"1"' });
});

it('discards a guide that arrives after it was stopped', async () => {
  const { sync, emitChange, downloads, shownVersions } = await startSync();
  await emitChange(1);

  sync.stop();
  await respondWith(downloads[0], buildGuideResponse(1));

  expect(shownVersions).toEqual([]);
});

it('merges a burst of events into one download after those in flight', async () => {
  const { emitChange, downloads } = await startSettledSync();
  for (const contentVersion of [2, 3, 4, 5, 6]) await emitChange(contentVersion);
  expect(downloads).toHaveLength(2);

  await respondWith(downloads[0], buildGuideResponse(2));
  await respondWith(downloads[1], buildGuideResponse(3));

  expect(downloads).toHaveLength(3);
});

it('sends no ETag for another version', async () => {
  const { emitChange, downloads } = await startSettledSync();

  await emitChange(2);

  expect(await downloads[0]!.request.json()).toMatchObject({ knownEtag: null });
});

it("does not repeat a poll's download for the stream's first event", async () => {
  const { emitChange, downloads, heartbeats } = await startSync();
  await respondWith(heartbeats[0], buildHeartbeatResponse(1));

  await emitChange(1);

  expect(downloads).toHaveLength(1);
});

it('revalidates after a download that started before the stream opened', async () => {
  const { emitChange, downloads, heartbeats } = await startSync();
  await respondWith(heartbeats[0], buildHeartbeatResponse(1));
  await emitChange(1);

  await respondWith(downloads[0], buildGuideResponse(1));

  expect(await downloads[1]!.request.json()).toMatchObject({ knownEtag: '"1"' });
});

describe('after a heartbeat that took 3 s', () => {
  async function startSlowPolling() {
    const context = await startSync();
    await jest.advanceTimersByTimeAsync(3000);
    await respondWith(context.heartbeats.pop(), buildHeartbeatResponse(1));
    await respondWith(context.downloads.pop(), buildGuideResponse(1));
    return context;
  }

  it('does not poll for 11 s', async () => {
    const { heartbeats } = await startSlowPolling();

    await jest.advanceTimersByTimeAsync(11_000);

    expect(heartbeats).toHaveLength(0);
  });

  it('polls within 15 s', async () => {
    const { heartbeats } = await startSlowPolling();

    await jest.advanceTimersByTimeAsync(15_000);

    expect(heartbeats).toHaveLength(1);
  });
});

it('polls again within 14 s of a heartbeat that gets no answer', async () => {
  const { heartbeats } = await startSync();

  await jest.advanceTimersByTimeAsync(14_000);

  expect(heartbeats).toHaveLength(2);
});

it('waits longer for the download that follows a timeout', async () => {
  const { emitChange, downloads, heartbeats, shownVersions } = await startSettledSync();
  await emitChange(2);
  await jest.advanceTimersByTimeAsync(14_000);
  await respondWith(heartbeats[0], buildHeartbeatResponse(2));

  await jest.advanceTimersByTimeAsync(25_000);
  await respondWith(downloads[1], buildGuideResponse(2));

  expect(shownVersions).toEqual([1, 2]);
});
