import type { Account } from '@arba/domain';
import { createContext, use } from 'react';

export const AccountContext = createContext<Account | null>(null);

/** The signed-in account, for any component inside `AuthGate`. */
export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) throw new Error('useAccount was called outside AuthGate.');
  return account;
}
