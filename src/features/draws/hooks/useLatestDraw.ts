import type { Draw } from '@arba/domain';
import { useQuery } from '@tanstack/react-query';
import { useApiQuery } from '@/hooks/useApiQuery';
import { getQueryOptions } from '@/store/apiQueries';
import { useStores } from '@/store/useStores';

/** The last round that has been drawn, if any. */
export function useLatestDraw(sessionId: string): Draw | undefined {
  return useApiQuery('listDraws', { params: { id: sessionId } }).data?.items.at(-1);
}

/** For lists: keeps a draw that the device already has current, and requests no other. */
export function useCachedDraw(sessionId: string): Draw | undefined {
  return useQuery({
    ...getQueryOptions(useStores(), 'listDraws', { params: { id: sessionId } }),
    enabled: ({ state }) => Boolean(state.data?.items.length),
  }).data?.items.at(-1);
}
