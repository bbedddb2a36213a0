import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '@/hooks/useAccount';
import { useApiQuery } from '@/hooks/useApiQuery';
import { startLiveSync } from '@/store/liveSync';
import { startOutboxSender } from '@/store/outboxSender';
import { useStores } from '@/store/useStores';

/** Sends the account's outbox, follows live changes and keeps the stored profile current. */
export function useAccountSync(): void {
  const stores = useStores();
  const { id: userId } = useAccount();
  const token = useStore(stores.auth, (state) => state.token);
  const { data: user } = useApiQuery('getMe', {});

  useEffect(() => startOutboxSender(stores, userId), [stores, userId]);
  useEffect(() => (token ? startLiveSync(stores, token) : undefined), [stores, token]);
  useEffect(() => {
    if (user && stores.auth.getState().user?.id === user.id) stores.auth.setState({ user });
  }, [stores, user]);
}
