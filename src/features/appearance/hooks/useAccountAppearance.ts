import { useEffect } from 'react';
import { createSerialQueue } from '@/core/serialQueue';
import { callApi } from '@/store/callApi';
import { subscribeToReconnection } from '@/store/connectionStatus';
import type { Stores } from '@/store/createStores';
import { selectLocale } from '@/store/locale';
import { useStores } from '@/store/useStores';

async function saveAppearance(stores: Stores): Promise<void> {
  const { user } = stores.auth.getState();
  const preferences = stores.preferences.getState();
  const body = { look: preferences.look, locale: selectLocale(preferences) };
  if (!user || (user.look === body.look && user.locale === body.locale)) return;

  const result = await callApi(stores, 'updateMe', { body }, stores.services.createUuid());
  const currentUser = stores.auth.getState().user;
  if (result.ok && currentUser?.id === user.id)
    stores.auth.setState({ user: { ...currentUser, ...body } });
}

/**
 * Takes the account's look at sign-in. From then on the device leads: its look and language are
 * saved to the account when they change, or when the connection returns.
 */
export function useAccountAppearance(): void {
  const stores = useStores();

  useEffect(() => {
    // Saves run one after another, so that the last choice is the one that the account keeps.
    const runInOrder = createSerialQueue();
    const queueSave = (): void => void runInOrder(() => saveAppearance(stores));

    const subscriptions = [
      stores.auth.subscribe(({ user }, previous) => {
        if (user && user.id !== previous.user?.id) stores.preferences.setState({ look: user.look });
      }),
      stores.preferences.subscribe(queueSave),
      subscribeToReconnection(stores, queueSave),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [stores]);
}
