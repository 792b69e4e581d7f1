import type { ErrorCode, ErrorResponse, FieldError } from './schema.generated';

/** An error response that carries the API's own JSON error body, or a proxy's 413. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly status: number;
  readonly code: ErrorCode;
  readonly fieldErrors: FieldError[];
  readonly retryAfterSeconds: number | null;

  constructor(status: number, body: ErrorResponse, retryAfterSeconds: number | null = null) {
    super(body.message);
    this.status = status;
    this.code = body.code;
    this.fieldErrors = body.fieldErrors;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

type NetworkErrorReason = 'unreachable' | 'timeout' | 'unexpected_response';

/** The API did not answer. A page from a proxy or captive portal is an `unexpected_response`. */
export class NetworkError extends Error {
  override readonly name = 'NetworkError';
  readonly reason: NetworkErrorReason;

  constructor(reason: NetworkErrorReason, message: string, options?: ErrorOptions) {
    super(message, options);
    this.reason = reason;
  }
}

export function isInvalidTokenError(error: unknown): boolean {
  return error instanceof ApiError && error.status === 401 && error.code === 'invalid_token';
}

/** Whether the same request can succeed later. */
export function isTransientError(error: unknown): boolean {
  if (error instanceof ApiError) {
    return error.status === 429 || error.status >= 500;
  }
  return error instanceof NetworkError;
}

function parseErrorBody(text: string): ErrorResponse | null {
  try {
    const body = JSON.parse(text) as Partial<ErrorResponse> | null;
    return typeof body?.code === 'string' && Array.isArray(body.fieldErrors)
      ? (body as ErrorResponse)
      : null;
  } catch {
    return null;
  }
}

/** Consumes a response that is not the expected success and returns the error that describes it. */
export async function readResponseError(response: Response): Promise<ApiError | NetworkError> {
  const body = response.ok ? null : parseErrorBody(await response.text());
  if (body === null && response.status === 413) {
    // A reverse proxy's size limit refuses the same request every time, so it is not transient.
    const message = 'A proxy refused the request body with status 413';
    return new ApiError(413, { code: 'request_too_large', message, fieldErrors: [] });
  }
  if (body === null) {
    const contentType = response.headers.get('Content-Type');
    return new NetworkError(
      'unexpected_response',
      `Response with status ${response.status} and Content-Type ${contentType} is not from the API`,
    );
  }
  const retryAfterSeconds = Number.parseInt(response.headers.get('Retry-After') ?? '', 10);
  return new ApiError(
    response.status,
    body,
    Number.isNaN(retryAfterSeconds) ? null : retryAfterSeconds,
  );
}
