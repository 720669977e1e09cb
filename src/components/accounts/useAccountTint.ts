import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useEngine } from '../../hooks/useEngine';
import type { Account } from '../../services/accounts/account';
import { selectTint } from '../../ui/theme';
import { useTheme } from '../../ui/useTheme';
import { assignTintIndexes, PROVIDER_TINT_INDEXES } from './account-colors';

/** Returns a function that gives an account's colours, which are the same on every screen. */
export function useAccountTint() {
  const { categoryTints } = useTheme();
  const indexByAccountId = useStore(
    useEngine().accounts.store,
    useShallow(({ accounts }) => assignTintIndexes(accounts)),
  );
  return function getAccountTint({ id, type }: Pick<Account, 'id' | 'type'>) {
    return selectTint(categoryTints, indexByAccountId.get(id) ?? PROVIDER_TINT_INDEXES[type]);
  };
}
