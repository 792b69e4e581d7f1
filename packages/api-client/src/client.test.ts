import { ApiError, NetworkError, createApiClient, isTransientError, unwrapData } from '.';

function createClient(fetch, options = {}) {
  return createApiClient({
    baseUrl: 'http://127.0.0.1',
    getToken: () => 'token-1',
    fetch,
    ...options,
  });
}

function buildErrorResponse(status, code, headers = {}) {
  const fieldErrors = [{ field: 'title', code: 'too_long' }];
  return Response.json({ code, message: code, fieldErrors }, { status, headers });
}

function buildHtmlResponse(status) {
  return new Response('<h1>Hotel Wi-Fi</h1>', { status, headers: { 'Content-Type': 'text/html' } });
}

function waitForAbort(signal) {
  return new Promise((_, reject) => signal.addEventListener('abort', () => reject(signal.reason)));
}

afterEach(() => jest.useRealTimers());

test('sends the token as a bearer header', async () => {
  const fetch = jest.fn(async (_request) => Response.json([]));

  await createClient(fetch).GET('/v1/properties');

  expect(fetch.mock.calls[0][0].headers.get('Authorization')).toBe('Bearer token-1');
});

test('returns the JSON body', async () => {
  const api = createClient(async () => Response.json([{ name: 'Café 🏊' }]));

  expect(await unwrapData(api.GET('/v1/properties'))).toEqual([{ name: 'Café 🏊' }]);
});

test.each([202, 204, 304])('resolves a %i without a body', async (status) => {
  const headers = { 'Content-Type': 'application/json' };
  const api = createClient(async () => new Response(null, { status, headers }));

  const { response } = await api.GET('/v1/kiosk/guide');

  expect(response.status).toBe(status);
});

test('throws an ApiError with the code and field errors of the response', async () => {
  const api = createClient(async () => buildErrorResponse(422, 'validation_failed'));

  await expect(api.GET('/v1/properties')).rejects.toMatchObject({
    name: 'ApiError',
    status: 422,
    code: 'validation_failed',
    fieldErrors: [{ field: 'title', code: 'too_long' }],
  });
});

test('reads Retry-After', async () => {
  const api = createClient(async () =>
    buildErrorResponse(429, 'rate_limited', { 'Retry-After': '42' }),
  );

  await expect(api.GET('/v1/properties')).rejects.toMatchObject({ retryAfterSeconds: 42 });
});

test('reports the token that the API refused', async () => {
  const onUnauthorized = jest.fn();
  const api = createClient(async () => buildErrorResponse(401, 'invalid_token'), {
    onUnauthorized,
  });

  await expect(api.GET('/v1/properties')).rejects.toThrow(ApiError);

  expect(onUnauthorized).toHaveBeenCalledWith('token-1');
});

test.each([200, 401, 403, 502])(
  "treats a captive portal's %i page as a network error",
  async (status) => {
    const onUnauthorized = jest.fn();
    const api = createClient(async () => buildHtmlResponse(status), { onUnauthorized });

    await expect(api.GET('/v1/properties')).rejects.toThrow(NetworkError);

    expect(onUnauthorized).not.toHaveBeenCalled();
  },
);

test("treats a proxy's 413 page as a refusal of the request", async () => {
  const api = createClient(async () => buildHtmlResponse(413));

  await expect(api.GET('/v1/properties')).rejects.toMatchObject({
    name: 'ApiError',
    status: 413,
    code: 'request_too_large',
  });
});

test('treats a truncated JSON body as a network error', async () => {
  const headers = { 'Content-Type': 'application/json' };
  const api = createClient(async () => new Response('[{"name":"Ca', { headers }));

  await expect(api.GET('/v1/properties')).rejects.toThrow(NetworkError);
});

test('times out when no response arrives', async () => {
  jest.useFakeTimers();
  const api = createClient((_request, { signal }) => waitForAbort(signal));

  const failure = api.GET('/v1/properties').catch((error) => error);
  await jest.advanceTimersByTimeAsync(10_000);

  expect(await failure).toMatchObject({ name: 'NetworkError', reason: 'timeout' });
});

test('times out when the body stalls after the headers', async () => {
  jest.useFakeTimers();
  const api = createClient(async (_request, { signal }) => {
    const body = new ReadableStream({ pull: () => waitForAbort(signal) });
    return new Response(body, { headers: { 'Content-Type': 'application/json' } });
  });

  const failure = api.GET('/v1/properties').catch((error) => error);
  await jest.advanceTimersByTimeAsync(10_000);

  expect(await failure).toMatchObject({ name: 'NetworkError', reason: 'timeout' });
});

test.each([
  ['an API error', async () => buildErrorResponse(500, 'internal_error'), true],
  ["a proxy's page", async () => buildHtmlResponse(502), false],
  ['a failed connection', () => Promise.reject(new TypeError('fetch failed')), false],
])('reports reachability after %s', async (_name, fetch, isReachable) => {
  const onReachability = jest.fn();

  await expect(createClient(fetch, { onReachability }).GET('/v1/properties')).rejects.toThrow();

  expect(onReachability.mock.calls).toEqual([[isReachable]]);
});

test('does not report a cancelled request as unreachable', async () => {
  const onReachability = jest.fn();
  const controller = new AbortController();
  const api = createClient((_request, { signal }) => waitForAbort(signal), { onReachability });

  const request = api.GET('/v1/properties', { signal: controller.signal });
  controller.abort();

  await expect(request).rejects.toMatchObject({ name: 'AbortError' });
  expect(onReachability).not.toHaveBeenCalled();
});

test.each([
  [429, true],
  [500, true],
  [404, false],
  [422, false],
])('an ApiError with status %i is transient: %s', (status, expected) => {
  const error = new ApiError(status, { code: 'bad_request', message: '', fieldErrors: [] });

  expect(isTransientError(error)).toBe(expected);
});
