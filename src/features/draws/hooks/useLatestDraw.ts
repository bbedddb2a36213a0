import type { Draw } from '@arba/domain';
import { useApiQuery } from '@/hooks/useApiQuery';

/** The last round that has been drawn, if any. */
export function useLatestDraw(sessionId: string): Draw | undefined {
  return useApiQuery('listDraws', { params: { id: sessionId } }).data?.items.at(-1);
}
