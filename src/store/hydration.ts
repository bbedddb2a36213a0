import type { Unsubscribe } from '@/core/connection';
import type { Stores } from './createStores';

type Persistence = Pick<Stores['auth']['persist'], 'rehydrate'> & {
  getOptions: () => { name?: string };
};

function getPersistences({
  snapshots,
  preferences,
  chats,
  revocations,
  auth,
}: Stores): Persistence[] {
  return [snapshots, preferences, chats, revocations, auth].map((store) => store.persist);
}

/** Loads everything that is stored on the device. Never rejects. */
export async function hydrateStores(stores: Stores): Promise<void> {
  const keys = await stores.services.storage.getAllKeys().catch(() => []);
  await Promise.all([
    stores.outbox.loadEntries(keys),
    ...getPersistences(stores).map((persistence) => persistence.rehydrate()),
  ]);
}

/** Follows what other browser tabs store: their queued actions, their sign-in and their sign-out. */
export function followOtherTabs(stores: Stores): Unsubscribe | undefined {
  return stores.services.storage.subscribe?.((key) => {
    void stores.outbox.loadEntries([key]);
    void getPersistences(stores)
      .find((persistence) => persistence.getOptions().name === key)
      ?.rehydrate();
  });
}
