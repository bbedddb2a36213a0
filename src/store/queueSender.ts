import { isTransientFailure, type ApiFailure } from '@/core/api';
import type { Unsubscribe } from '@/core/connection';
import { subscribeToReconnection } from './connectionStatus';
import type { Stores } from './createStores';

const FIRST_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 15_000;

interface Queue<Item> {
  subscribe: (listener: () => void) => Unsubscribe;
  getNextItem: () => Item | undefined;
  /** Removes `item` from the queue, or returns false when it must be sent again. */
  deliverItem: (item: Item) => Promise<boolean>;
}

/** After a 429 the server has not considered the request, so that is no refusal of it. */
export function isRetryable(failure: ApiFailure): boolean {
  return isTransientFailure(failure) || failure.status === 429;
}

/** Delivers the items of `queue` one at a time, with retries, until the returned function is called. */
export function startQueueSender<Item>(stores: Stores, queue: Queue<Item>): Unsubscribe {
  let isSending = false;
  let isStopped = false;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function sendNextItem(): Promise<void> {
    const item = queue.getNextItem();
    if (item === undefined || isSending || isStopped) return;
    clearTimeout(retryTimer);

    isSending = true;
    const isDelivered = await queue.deliverItem(item);
    isSending = false;

    if (isDelivered) {
      retryDelayMs = FIRST_RETRY_DELAY_MS;
      return sendNextItem();
    }
    retryTimer = setTimeout(sendNextItem, retryDelayMs);
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  const unsubscribeFromQueue = queue.subscribe(sendNextItem);
  const unsubscribeFromReconnection = subscribeToReconnection(stores, sendNextItem);
  void sendNextItem();

  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    unsubscribeFromQueue();
    unsubscribeFromReconnection();
  };
}
