import type { Stores } from './createStores';
import type { ApiQueryKey } from './state';

/**
 * Reads the matching queries again. A read in progress may predate the change, so another follows
 * it. It is not cancelled, because on a slow link frequent changes would let no read finish.
 */
export function refreshQueries(
  { queryClient }: Stores,
  isMatch: (key: ApiQueryKey) => boolean = () => true,
): void {
  for (const { queryKey, state, promise } of queryClient.getQueryCache().getAll()) {
    if (!isMatch(queryKey as ApiQueryKey)) continue;
    const invalidateQuery = (): Promise<void> =>
      queryClient.invalidateQueries({ queryKey, exact: true }, { cancelRefetch: false });
    if (state.fetchStatus === 'fetching' && promise)
      void promise.then(invalidateQuery, invalidateQuery);
    else void invalidateQuery();
  }
}
