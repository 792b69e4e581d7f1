import { openChangeStream } from './change-stream';

const MAX_BACKOFF_MS = 30_000;

let connections;
let handlers;
let closeStream;

async function acceptConnection(_url, { signal }) {
  const body = new ReadableStream({
    start(controller) {
      signal.addEventListener('abort', () => controller.error(signal.reason));
      connections.push({
        signal,
        send: (text) => controller.enqueue(new TextEncoder().encode(text)),
        end: () => controller.close(),
      });
    },
  });
  return new Response(body, { headers: { 'Content-Type': 'text/event-stream' } });
}

async function openStream() {
  closeStream = openChangeStream({ url: 'http://127.0.0.1/changes', token: 'token', ...handlers });
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(globalThis, 'fetch').mockImplementation(acceptConnection);
  connections = [];
  handlers = { onChange: jest.fn(), onDisconnect: jest.fn(), onUnauthorized: jest.fn() };
});

afterEach(() => {
  closeStream();
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test('delivers an event that is split across chunks', async () => {
  await openStream();

  connections[0].send('data: {"content');
  connections[0].send('Version": 7}\r\n\r\n');
  await jest.advanceTimersByTimeAsync(0);

  expect(handlers.onChange.mock.calls).toEqual([[{ contentVersion: 7 }]]);
});

test('stays connected while pings arrive', async () => {
  await openStream();

  for (let pingCount = 0; pingCount < 10; pingCount += 1) {
    await jest.advanceTimersByTimeAsync(15_000);
    connections[0].send(': ping\n\n');
  }

  expect(handlers.onDisconnect).not.toHaveBeenCalled();
});

test('reports a silent stream as disconnected and reconnects', async () => {
  await openStream();

  await jest.advanceTimersByTimeAsync(40_000 + 2_000);

  expect(handlers.onDisconnect).toHaveBeenCalledTimes(1);
  expect(connections.map(({ signal }) => signal.aborted)).toEqual([true, false]);
});

test('reconnects after the server ends the stream', async () => {
  await openStream();

  connections[0].end();
  await jest.advanceTimersByTimeAsync(2_000);

  expect(connections).toHaveLength(2);
});

test("stops for good after the API's 401", async () => {
  const body = { code: 'invalid_token', message: '', fieldErrors: [] };
  fetch.mockResolvedValueOnce(Response.json(body, { status: 401 }));

  await openStream();
  await jest.advanceTimersByTimeAsync(MAX_BACKOFF_MS);

  expect(handlers.onUnauthorized).toHaveBeenCalledTimes(1);
  expect(fetch).toHaveBeenCalledTimes(1);
});

test.each([200, 401])("reconnects after a captive portal's %i page", async (status) => {
  fetch.mockResolvedValueOnce(new Response('<h1>Hotel Wi-Fi</h1>', { status }));

  await openStream();
  await jest.advanceTimersByTimeAsync(2_000);

  expect(handlers.onUnauthorized).not.toHaveBeenCalled();
  expect(connections).toHaveLength(1);
});

test('does not reconnect after it is closed', async () => {
  await openStream();

  closeStream();
  await jest.advanceTimersByTimeAsync(MAX_BACKOFF_MS);

  expect(connections.map(({ signal }) => signal.aborted)).toEqual([true]);
  expect(handlers.onDisconnect).not.toHaveBeenCalled();
});
