import createClient, { type Client } from 'openapi-fetch';

import { ApiError, NetworkError, isInvalidTokenError, readResponseError } from './errors';
import type { paths } from './schema.generated';

const DEFAULT_TIMEOUT_MS = 10_000;
const BODILESS_STATUSES = [202, 204, 304];

export type ApiClient = Client<paths>;

export interface ApiClientOptions {
  baseUrl: string;
  /** Returns the bearer token of the next request. */
  getToken?: () => string | null;
  /** Called with the token that the API refused, which may no longer be the current one. */
  onUnauthorized?: (token: string) => void;
  /** Called after each request that was not cancelled, with whether the API answered it. */
  onReachability?: (isReachable: boolean) => void;
  /** Covers the whole exchange, including the response body. */
  timeoutMs?: number;
  fetch?: (request: Request, init: RequestInit) => Promise<Response>;
}

/** Downloads the body, so that a connection that stalls after the headers also times out. */
async function bufferResponse(response: Response): Promise<Response> {
  const init = { status: response.status, headers: response.headers };
  const contentType = response.headers.get('Content-Type') ?? '';
  if (BODILESS_STATUSES.includes(response.status)) {
    return new Response(null, init);
  }
  if (response.ok && contentType.startsWith('application/json')) {
    const text = await response.text();
    // On Android, expo/fetch resolves with the partial body of a broken connection. This throws.
    JSON.parse(text);
    return new Response(text, init);
  }
  if (response.ok && contentType.startsWith('image/')) {
    return new Response(await response.blob(), init);
  }
  throw await readResponseError(response);
}

async function fetchWithTimeout(request: Request, options: ApiClientOptions): Promise<Response> {
  const { timeoutMs = DEFAULT_TIMEOUT_MS, fetch: fetchResponse = fetch } = options;
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const timer = setTimeout(abortRequest, timeoutMs);
  request.signal.addEventListener('abort', abortRequest);
  if (request.signal.aborted) {
    abortRequest();
  }

  try {
    return await bufferResponse(await fetchResponse(request, { signal: controller.signal }));
  } catch (error) {
    if (error instanceof ApiError || error instanceof NetworkError || request.signal.aborted) {
      throw error;
    }
    throw controller.signal.aborted
      ? new NetworkError('timeout', `${request.method} request exceeded timeoutMs (${timeoutMs})`)
      : new NetworkError('unreachable', `${request.method} request failed`, { cause: error });
  } finally {
    clearTimeout(timer);
    request.signal.removeEventListener('abort', abortRequest);
  }
}

/** Creates a typed client whose requests throw `ApiError` or `NetworkError` on every failure. */
export function createApiClient(options: ApiClientOptions): ApiClient {
  async function sendRequest(request: Request): Promise<Response> {
    const token = options.getToken?.();
    if (token) {
      request.headers.set('Authorization', `Bearer ${token}`);
    }
    try {
      const response = await fetchWithTimeout(request, options);
      options.onReachability?.(true);
      return response;
    } catch (error) {
      if (!request.signal.aborted) {
        options.onReachability?.(error instanceof ApiError);
      }
      if (token && isInvalidTokenError(error)) {
        options.onUnauthorized?.(token);
      }
      throw error;
    }
  }

  return createClient<paths>({ baseUrl: options.baseUrl, fetch: sendRequest });
}

/** Returns the body of a request whose success always has one. */
export async function unwrapData<Data>(
  request: Promise<{ data?: Data; response: Response }>,
): Promise<NonNullable<Data>> {
  const { data, response } = await request;
  if (data === undefined || data === null) {
    throw new NetworkError(
      'unexpected_response',
      `Response with status ${response.status} has no body`,
    );
  }
  return data;
}
