import { useShallow } from 'zustand/react/shallow';
import { usePreferences } from '../../hooks/usePreferences';
import type { SortOrder } from '../../services/catalog/sorting';

export function useSortOrder(): SortOrder {
  return usePreferences(
    useShallow(({ sortField, sortDescending }) => ({ sortField, sortDescending })),
  );
}
