import { ApiError, NetworkError, type ErrorCode } from '@porchlight/api-client';

import openApi from '../../../../server/openapi.json';
import { getErrorCodeMessage, getErrorMessage } from './error-messages';

const GENERIC_MESSAGE = 'Something went wrong. Please try again.';

function buildApiError(code: string, retryAfterSeconds: number | null = null) {
  const body = { code: code as ErrorCode, message: 'Text for developers', fieldErrors: [] };
  return new ApiError(400, body, retryAfterSeconds);
}

test('a rate limit says how long to wait', () => {
  expect(getErrorMessage(buildApiError('rate_limited', 540))).toBe(
    'Too many attempts. Try again in 9 minutes.',
  );
});

test('an unreachable server is described as a connection problem', () => {
  expect(getErrorMessage(new NetworkError('timeout', 'Timed out'))).toMatch(
    /Check your connection/,
  );
});

test("a code from a newer server gets the generic text, not the server's message", () => {
  expect(getErrorMessage(buildApiError('added_later'))).toBe(GENERIC_MESSAGE);
});

test('only the codes that mean a fault in the app lack a text of their own', () => {
  const codes = openApi.components.schemas.ErrorCode.enum;

  const genericCodes = codes.filter((code) => getErrorCodeMessage(code) === GENERIC_MESSAGE);

  expect(genericCodes).toEqual(['bad_request', 'duplicate_id', 'method_not_allowed']);
});
