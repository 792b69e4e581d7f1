export { computeBackoffMs } from './backoff';
export { openChangeStream, type KioskChange } from './change-stream';
export { createApiClient, unwrapData, type ApiClient, type ApiClientOptions } from './client';
export { ApiError, NetworkError, isInvalidTokenError, isTransientError } from './errors';
export { FIELD_LIMITS, LANGUAGES, LIMITS } from './constants.generated';
export type * from './schema.generated';
