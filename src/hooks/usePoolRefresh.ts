import { useAsyncAction } from './useAsyncAction';
import { useEngine } from './useEngine';

/** Returns `[refreshPool, isRefreshing]`. It reads each account's quota, status and index again. */
export function usePoolRefresh() {
  const { accountMonitor, poolIndex } = useEngine();
  return useAsyncAction(async () => {
    await accountMonitor.refreshAccounts();
    await poolIndex.sync();
  });
}
