import { HostDriver } from '../../../dev/api-driver';

export type Interceptor = (request: Request, forward: () => Promise<Response>) => Promise<Response>;

export const SERVER_URL = process.env.TEST_SERVER_URL!;

/** The app's `apiUrl`. Its path prefix tells the app's requests from those of the API drivers. */
export const APP_API_URL = `${SERVER_URL}/app`;

const serverFetch = globalThis.fetch;

/** Signs up a host of the test's own. */
export function signUpHost() {
  return HostDriver.signUp(SERVER_URL);
}

/** The network between one app and the test server. Requests of API drivers do not pass it. */
export class TestNetwork {
  /** The app's requests so far, as `METHOD /path?query`, including those that failed. */
  readonly requests: string[] = [];
  private interceptor: Interceptor | null = null;
  private connection: AbortController | null = new AbortController();

  /** Routes each request through `interceptor`, or directly again for `null`. */
  intercept(interceptor: Interceptor | null) {
    this.interceptor = interceptor;
  }

  /** Disconnecting also breaks the requests and streams that are open. */
  setConnected(isConnected: boolean) {
    if (isConnected) {
      this.connection ??= new AbortController();
    } else {
      this.connection?.abort(new TypeError('Network request failed'));
      this.connection = null;
    }
  }

  readonly fetch = async (input: Request | string, init: RequestInit = {}): Promise<Response> => {
    const url = typeof input === 'string' ? input : input.url;
    if (!url.startsWith(APP_API_URL)) {
      return serverFetch(input, init);
    }
    const path = url.slice(APP_API_URL.length);
    const request = new Request(SERVER_URL + path, new Request(input, init));
    this.requests.push(`${request.method} ${path}`);
    if (!this.connection) {
      throw new TypeError('Network request failed');
    }
    const signal = AbortSignal.any([init.signal ?? request.signal, this.connection.signal]);
    const body = request.body && (await request.clone().arrayBuffer());
    const { method, headers } = request;
    const forward = () => serverFetch(request.url, { method, headers, body, signal });
    return this.interceptor ? this.interceptor(request, forward) : forward();
  };
}

/** Builds a response with the API's error body, for an interceptor to return. */
export function buildErrorResponse(
  status: number,
  code: string,
  { fieldErrors = [], headers = {} }: { fieldErrors?: object[]; headers?: HeadersInit } = {},
) {
  return Response.json({ code, message: code, fieldErrors }, { status, headers });
}

/** Returns an interceptor that gives only the next request with `method` to `interceptor`. */
export function interceptOnce(method: string, interceptor: Interceptor): Interceptor {
  let isUsed = false;
  return (request, forward) => {
    if (isUsed || request.method !== method) {
      return forward();
    }
    isUsed = true;
    return interceptor(request, forward);
  };
}

/** Lets the server handle the request, and breaks the connection before the response. */
export const loseResponse: Interceptor = async (_request, forward) => {
  await (await forward()).arrayBuffer();
  throw new TypeError('Network request failed');
};

/** Lets the server handle the next request with `method`, and holds its response until `release`. */
export function holdResponse(network: TestNetwork, method: string) {
  let release!: () => void;
  const released = new Promise<void>((resolve) => (release = resolve));
  const handled = new Promise<void>((resolve) => {
    network.intercept(
      interceptOnce(method, async (_request, forward) => {
        const response = await forward();
        const heldResponse = new Response(await response.text(), response);
        resolve();
        await released;
        return heldResponse;
      }),
    );
  });
  return { handled, release };
}
