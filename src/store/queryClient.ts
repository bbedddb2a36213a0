import type { Result } from '@arba/domain';
import { QueryClient } from '@tanstack/react-query';
import { isTransientFailure, type ApiFailure } from '@/core/api';

const FAILED_READ_RETRY_INTERVAL_MS = 10_000;

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiFailure;
  }
}

/** Live updates and reconnection invalidate queries, so only a failed read is repeated on a timer. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: 10_000,
        gcTime: 60 * 60_000,
        refetchOnWindowFocus: false,
        refetchInterval: ({ state: { error } }) =>
          error !== null && isTransientFailure(error) && FAILED_READ_RETRY_INTERVAL_MS,
      },
    },
  });
}

/** TanStack Query expects a failure to be thrown. */
export function unwrapResult<Value>(result: Result<Value, ApiFailure>): Value {
  if (!result.ok) throw result.error;
  return result.value;
}
