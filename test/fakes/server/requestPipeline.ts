import {
  endpoints,
  toFailure,
  toSuccess,
  type AnyInput,
  type Endpoint,
  type EndpointName,
} from '@arba/domain';
import type { ApiCallOptions } from '@/core/api';
import { signInHandlers } from './authHandlers';
import { RefusalError, type FakeState, type Handlers } from './state';

function parseInput(endpoint: Endpoint, input: AnyInput) {
  const parsePart = (part: keyof AnyInput) => {
    const parsed = endpoint[part]?.safeParse(input[part] ?? {});
    if (parsed?.error) throw new RefusalError(part === 'params' ? 'not_found' : 'invalid_request');
    return parsed?.data;
  };
  return { params: parsePart('params'), query: parsePart('query'), body: parsePart('body') };
}

/** Copies the response through JSON, as a network would, so that the app shares no state. */
function toResult(handle: () => unknown) {
  try {
    return toSuccess(JSON.parse(JSON.stringify(handle())));
  } catch (error) {
    if (error instanceof RefusalError) return toFailure(error.failure);
    throw error;
  }
}

/** Checks the token, the input and the idempotency key. A call without a handler returns 404. */
export function createRequestPipeline(state: FakeState, handlers: Handlers) {
  const firstResponses = new Map();
  const createRefusal = (code) => toFailure(new RefusalError(code).failure);

  return (name: EndpointName, input: AnyInput, { token, idempotencyKey }: ApiCallOptions) => {
    const endpoint: Endpoint = endpoints[name];
    const userId = state.userIdsByToken.get(token);
    const runHandler = () =>
      toResult(() => handlers[name](state, { ...parseInput(endpoint, input), userId, token }));

    if (!handlers[name]) return createRefusal('not_found');
    if (name in signInHandlers) return runHandler();
    if (!userId) return createRefusal('unauthenticated');
    if (endpoint.method === 'GET') return runHandler();
    if (!idempotencyKey) return createRefusal('idempotency_key_required');

    const key = `${userId} ${idempotencyKey}`;
    const serializedRequest = JSON.stringify([name, input]);
    if (!firstResponses.has(key))
      firstResponses.set(key, { serializedRequest, result: runHandler() });
    const first = firstResponses.get(key);
    return first.serializedRequest === serializedRequest
      ? first.result
      : createRefusal('idempotency_key_reused');
  };
}
