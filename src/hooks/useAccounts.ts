import { useStore } from 'zustand';
import type { Account } from '../services/accounts/account';
import { useEngine } from './useEngine';
import { useFocusedStore } from './useFocusedStore';

/** The pool's accounts, in the user's order. Re-renders up to four times a second during uploads. */
export function useAccounts(): Account[] {
  return useFocusedStore(useEngine().accounts.store, (state) => state.accounts);
}

/** Returns undefined for a removed account. */
export function useAccount(accountId: string | undefined): Account | undefined {
  return useAccounts().find((account) => account.id === accountId);
}

export function useHasAccounts(): boolean {
  return useStore(useEngine().accounts.store, (state) => state.accounts.length > 0);
}
