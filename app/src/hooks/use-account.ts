import type { User } from '@boat-logging/core/accounts/user';
import { createContext, use } from 'react';
import type { Account } from '../runtime/account';

export const SignedInAccountContext = createContext<Account | null>(null);
export const UserContext = createContext<User | null>(null);

export function useAccount(): Account {
  const account = use(SignedInAccountContext);
  if (!account) throw new Error('useAccount was called outside SignedInAccountContext');
  return account;
}

export function useUser(): User {
  const user = use(UserContext);
  if (!user) throw new Error('useUser was called outside UserContext');
  return user;
}
