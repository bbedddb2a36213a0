import { notifyManager } from '@tanstack/react-query';
import type { ApiFailure, ApiResult } from '@/core/api';
import type { Unsubscribe } from '@/core/connection';
import { TRANSLATORS } from '@/i18n';
import { callApi } from './callApi';
import type { Stores } from './createStores';
import { selectLocale } from './locale';
import { getUnsentEntries } from './outbox';
import { isRetryable, startQueueSender } from './queueSender';
import { cacheSession, refreshSession } from './sessionCache';
import type { OutboxEntry } from './state';

function sendEntry(
  stores: Stores,
  { id, sessionId, tappedAt, action }: OutboxEntry,
): Promise<ApiResult<'getSession'>> {
  const params = { id: sessionId };
  switch (action.type) {
    case 'join':
      return callApi(stores, 'joinSession', { params, body: { expect: action.expect } }, id);
    case 'drop': {
      const body = { audience: action.audience, tappedAt };
      return callApi(stores, 'dropSession', { params, body }, id);
    }
    case 'checkIn':
      return callApi(stores, 'checkIn', { params, body: { method: action.method, tappedAt } }, id);
  }
}

function showRefusal({ overlays, preferences }: Stores, failure: ApiFailure): void {
  const { describeError } = TRANSLATORS[selectLocale(preferences.getState())];
  const { toast } = overlays.getState();
  // One replay can bring several refusals within a second, and each must stay readable.
  const earlierLines = toast?.tone === 'warning' ? toast.message.split('\n') : [];
  const lines = new Set([...earlierLines, describeError(failure)]);
  overlays.setState({ toast: { message: [...lines].join('\n'), tone: 'warning' } });
}

/** Returns false when the entry must stay in the outbox to be sent again. */
async function deliverEntry(stores: Stores, entry: OutboxEntry): Promise<boolean> {
  const result = await sendEntry(stores, entry);
  // After a 401 the entry waits for its account to sign in again.
  if (!result.ok && (isRetryable(result.error) || result.error.status === 401)) return false;

  const latest = result.ok
    ? result
    : await callApi(stores, 'getSession', { params: { id: entry.sessionId } });
  // The cache may belong to another account by now.
  if (stores.auth.getState().user?.id !== entry.userId) return false;

  if (latest.ok) await cacheSession(stores, latest.value);
  if (!result.ok) showRefusal(stores, result.error);
  // Waits for TanStack Query's notifications, so that no frame shows the old snapshot alone.
  await new Promise<void>((resolve) => notifyManager.schedule(resolve));
  stores.outbox.removeEntry(entry.id);
  // The response to a repeated request is the first attempt's, which may be out of date.
  refreshSession(stores, entry.sessionId);
  return true;
}

/** Sends `userId`'s entries one at a time, oldest first, until the returned function is called. */
export function startOutboxSender(stores: Stores, userId: string): Unsubscribe {
  const isSignedIn = (): boolean => stores.auth.getState().user?.id === userId;
  return startQueueSender(stores, {
    subscribe: stores.outbox.subscribe,
    getNextItem: () => (isSignedIn() ? getUnsentEntries(stores, userId)[0] : undefined),
    deliverItem: (entry) => deliverEntry(stores, entry),
  });
}
