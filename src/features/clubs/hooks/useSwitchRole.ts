import type { Account } from '@arba/domain';
import { useRouter } from 'expo-router';
import { useApiCommand } from '@/hooks/useApiCommand';
import { useStores } from '@/store/useStores';

/** Returns a function that opens the player's app or the club's workspace, now and at each launch. */
export function useSwitchRole(): (role: Account['role']) => Promise<void> {
  const router = useRouter();
  const { auth } = useStores();
  const updateMe = useApiCommand('updateMe');
  return async (role) => {
    const result = await updateMe.sendWithToast({ body: { role } });
    if (!result.ok) return;
    // Home redirects by the stored role, so it must be current before navigating.
    auth.setState({ user: result.value });
    router.dismissTo(role === 'club' ? '/club' : '/');
  };
}
