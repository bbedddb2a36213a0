import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { AccountContext } from '@/hooks/useAccount';
import { startRevocationSender } from '@/store/tokenRevocation';
import { useStores } from '@/store/useStores';
import { SignInScreen } from '../screens/SignInScreen';
import { WelcomeScreen } from '../screens/WelcomeScreen';

/** Shows sign-in and profile creation in place of `children`, so the opened link survives both. */
export function AuthGate({ children }: { children: ReactNode }): ReactNode {
  const stores = useStores();
  const account = useStore(stores.auth, (state) => state.user);
  useEffect(() => startRevocationSender(stores), [stores]);

  if (!account) return <SignInScreen />;
  return (
    <AccountContext value={account}>
      {account.displayName ? children : <WelcomeScreen />}
    </AccountContext>
  );
}
