import { notifyManager } from '@tanstack/react-query';
import { isTransientFailure, type ApiFailure, type ApiResult } from '@/core/api';
import type { Unsubscribe } from '@/core/connection';
import { TRANSLATORS } from '@/i18n';
import { callApi } from './callApi';
import type { Stores } from './createStores';
import { selectLocale } from './locale';
import { cacheSession } from './sessionCache';
import type { OutboxEntry } from './state';

const FIRST_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 15_000;

function sendEntry(
  stores: Stores,
  { id, sessionId, tappedAt, action }: OutboxEntry,
): Promise<ApiResult<'getSession'>> {
  const params = { id: sessionId };
  switch (action.type) {
    case 'join':
      return callApi(stores, 'joinSession', { params, body: { expect: action.expect } }, id);
    case 'drop':
      return callApi(
        stores,
        'dropSession',
        { params, body: { audience: action.audience, tappedAt } },
        id,
      );
    case 'checkIn':
      return callApi(stores, 'checkIn', { params, body: { method: action.method, tappedAt } }, id);
  }
}

async function reportRefusal(
  stores: Stores,
  entry: OutboxEntry,
  failure: ApiFailure,
): Promise<void> {
  const latest = await callApi(stores, 'getSession', { params: { id: entry.sessionId } });
  if (latest.ok) await cacheSession(stores, latest.value);
  const { describeError } = TRANSLATORS[selectLocale(stores.preferences.getState())];
  stores.overlays.setState({ toast: { message: describeError(failure), tone: 'warning' } });
}

/** Waits for TanStack Query's pending notifications, so that no frame shows the old snapshot alone. */
async function removeEntry({ outbox }: Stores, entryId: string): Promise<void> {
  await new Promise<void>((resolve) => notifyManager.schedule(resolve));
  outbox.setState(({ entries }) => ({ entries: entries.filter((entry) => entry.id !== entryId) }));
}

/** Returns false when the entry must stay in the outbox to be sent again. */
async function deliverEntry(stores: Stores, entry: OutboxEntry): Promise<boolean> {
  const result = await sendEntry(stores, entry);
  const isStillSignedIn = stores.auth.getState().user?.id === entry.userId;
  if (!isStillSignedIn || (!result.ok && isTransientFailure(result.error))) return false;

  if (result.ok) await cacheSession(stores, result.value);
  else await reportRefusal(stores, entry, result.error);
  await removeEntry(stores, entry.id);
  return true;
}

/** Sends `userId`'s entries one at a time, oldest first, until the returned function is called. */
export function startOutboxSender(stores: Stores, userId: string): Unsubscribe {
  let isSending = false;
  let isStopped = false;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function sendNextEntry(): Promise<void> {
    const entry = stores.outbox.getState().entries.find((candidate) => candidate.userId === userId);
    if (!entry || isSending || isStopped) return;
    clearTimeout(retryTimer);

    isSending = true;
    const isDelivered = await deliverEntry(stores, entry);
    isSending = false;

    if (isDelivered) {
      retryDelayMs = FIRST_RETRY_DELAY_MS;
      return sendNextEntry();
    }
    retryTimer = setTimeout(sendNextEntry, retryDelayMs);
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  const unsubscribeFromOutbox = stores.outbox.subscribe(sendNextEntry);
  const unsubscribeFromConnection = stores.connection.subscribe((current, previous) => {
    if (current.isOnline && !previous.isOnline) void sendNextEntry();
  });
  void sendNextEntry();

  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    unsubscribeFromOutbox();
    unsubscribeFromConnection();
  };
}
