import type { ErrorMap } from './definitions';

export const apiErrors = {
  invalid_request: { status: 400, message: 'The request is not valid.' },
  required: { status: 400, message: 'A value is required.' },
  invalid_value: { status: 400, message: 'The value has the wrong type or format.' },
  too_long: { status: 400, message: 'The text has more characters than the limit.' },
  too_many: { status: 400, message: 'The list has more items than the limit.' },
  too_large: { status: 400, message: 'The number is above the limit.' },
  too_small: { status: 400, message: 'The number is below the limit.' },
  idempotency_key_required: { status: 400, message: 'The Idempotency-Key header must be a uuid.' },
  unauthenticated: { status: 401, message: 'The bearer token is missing, expired or revoked.' },
  forbidden: { status: 403, message: "The caller's role does not allow this call." },
  not_found: { status: 404, message: 'The resource does not exist for this caller.' },
  body_too_large: { status: 413, message: 'The request body is larger than the limit.' },
  idempotency_key_reused: {
    status: 422,
    message: 'The Idempotency-Key was already used for a different request.',
  },
  rate_limited: { status: 429, message: 'The hourly limit for this call is reached.' },
  server_error: { status: 500, message: 'The server failed to handle the request.' },
  unavailable: { status: 503, message: 'The server is temporarily unavailable; retry the call.' },
} satisfies ErrorMap;
