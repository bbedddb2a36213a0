import { useEffect, useEffectEvent } from 'react';
import { useStores } from '@/store/useStores';

/** Calls `listener` when the account signs out. An effect's cleanup would also run on app exit. */
export function useSignOutListener(listener: () => void): void {
  const { auth } = useStores();
  const handleSignOut = useEffectEvent(listener);
  useEffect(
    () =>
      auth.subscribe(({ user }, previous) => {
        if (user?.id !== previous.user?.id) handleSignOut();
      }),
    [auth],
  );
}
