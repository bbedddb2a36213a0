import type { Instant } from '@arba/domain';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { enqueueAction } from '@/store/outbox';
import type { OutboxAction, OutboxEntry } from '@/store/state';
import { useStores } from '@/store/useStores';
import { useAccount } from './useAccount';

/** The signed-in account's unsent actions on a session. */
export function usePendingEntries(sessionId: string | undefined): OutboxEntry[] {
  const { id: userId } = useAccount();
  return useStore(
    useStores().outbox,
    useShallow(({ entries }) =>
      entries.filter((entry) => entry.userId === userId && entry.sessionId === sessionId),
    ),
  );
}

export function useEnqueueAction(
  sessionId: string,
): (action: OutboxAction, tappedAt?: Instant) => void {
  const stores = useStores();
  const { id: userId } = useAccount();
  return (action, tappedAt) => {
    enqueueAction(stores, userId, sessionId, action, tappedAt);
    stores.services.haptics.signalSuccess();
  };
}
