import { createContext, use } from 'react';
import type { OpenAccount } from '@/store/account.store';

/** Provided around the signed-in screens, so that they keep their account until they unmount. */
export const AccountContext = createContext<OpenAccount | undefined>(undefined);

export function useAccount(): OpenAccount {
  const account = use(AccountContext);

  if (!account) {
    throw new Error('This screen needs a signed-in account.');
  }

  return account;
}

/** For actions. To show data, use the hooks in use-records: a plain read in render goes stale. */
export function useUserStore(): OpenAccount['store'] {
  return useAccount().store;
}

export function useApi(): OpenAccount['api'] {
  return useAccount().api;
}
