import type { Session } from '@arba/domain';
import { useMemo } from 'react';
import { applyPendingEntries } from '@/store/outbox';
import { findScheduledSession } from '@/store/sessionCache';
import { useStores } from '@/store/useStores';
import { useAccount } from './useAccount';
import { useApiQuery, type ApiQuery } from './useApiQuery';
import { usePendingEntries } from './useOutbox';

/** `snapshot` as it will be once the unsent actions have reached the server. */
export function useSessionWithPending<Snapshot extends Session | undefined>(
  snapshot: Snapshot,
): Snapshot | Session {
  const account = useAccount();
  const entries = usePendingEntries(snapshot?.id);
  return useMemo(
    () => (snapshot ? applyPendingEntries(snapshot, entries, account) : snapshot),
    [snapshot, entries, account],
  );
}

/** One session, with unsent actions applied. The schedule's copy is used while it is the newer. */
export function useSession(sessionId: string): ApiQuery<Session> {
  const { data, dataUpdatedAt, error, isFetching, refetch } = useApiQuery('getSession', {
    params: { id: sessionId },
  });
  const scheduled = findScheduledSession(useStores(), sessionId);
  const isAwaitingServer = isFetching || error !== null;
  const newest =
    isAwaitingServer && scheduled && scheduled.updatedAtMs > dataUpdatedAt
      ? scheduled
      : { session: data, updatedAtMs: dataUpdatedAt };
  return {
    data: useSessionWithPending(newest.session),
    dataUpdatedAt: newest.updatedAtMs,
    error,
    isFetching,
    refetch,
  };
}
