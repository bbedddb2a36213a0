import type { Page, Session } from '@arba/domain';
import type { InfiniteData, QueryFilters } from '@tanstack/react-query';
import { getQueryOptions } from './apiQueries';
import type { Stores } from './createStores';
import { refreshQueries } from './refreshQueries';

type SessionPages = InfiniteData<Page<Session>>;

/** Finds a session in the stored schedules, so that its screen opens at once and offline. */
export function findScheduledSession(
  { snapshots }: Stores,
  sessionId: string,
): { session: Session; updatedAtMs: number } | undefined {
  for (const { key, response, updatedAtMs } of snapshots.getState().snapshots) {
    if (key[0] !== 'listSessions') continue;
    const session = (response as Page<Session>).items.find((item) => item.id === sessionId);
    if (session) return { session, updatedAtMs };
  }
  return undefined;
}

/** Writes a command's response into every query that shows the session. */
export async function cacheSession(stores: Stores, session: Session): Promise<void> {
  const { queryClient } = stores;
  const { queryKey } = getQueryOptions(stores, 'getSession', { params: { id: session.id } });
  const listFilter: QueryFilters = { queryKey: ['listSessions', {}, 'paged'] };

  // A read that started before the command would overwrite its response with older data.
  await Promise.all([
    queryClient.cancelQueries({ queryKey }),
    queryClient.cancelQueries(listFilter),
  ]);
  queryClient.setQueryData(queryKey, session);
  queryClient.setQueriesData<SessionPages>(
    listFilter,
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page) => ({
          ...page,
          items: page.items.map((item) => (item.id === session.id ? session : item)),
        })),
      },
  );
}

/** Reads the session, and the schedules that may show it, again. */
export function refreshSession(stores: Stores, sessionId: string): void {
  refreshQueries(
    stores,
    ([name, input]) =>
      name === 'listSessions' || (name === 'getSession' && input.params?.id === sessionId),
  );
}
