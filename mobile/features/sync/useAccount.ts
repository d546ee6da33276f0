import { createContext, useContext } from 'react';
import type { Account } from '@/services/sync/account';

export const AccountContext = createContext<Account | undefined>(undefined);

export function useAccount(): Account {
  const account = useContext(AccountContext);
  if (!account) throw new Error('useAccount needs an AccountProvider above it.');
  return account;
}
