import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import type { Account } from '../services/accounts/account';
import type { Engine } from '../services/engine';
import { CoalescedTask } from '../utils/coalesced-task';
import { useCatalogQuery } from './useCatalogQuery';
import { useEngine } from './useEngine';

/** Leaves out Tarn's own usage, which changes with the catalog. */
function getAccountKey(account: Account): string {
  const { id, status, isSignedIn, acceptsUploads, quotaBytes, usedBytes, storedBytes } = account;
  return [id, status, isSignedIn, acceptsUploads, quotaBytes, usedBytes - storedBytes].join();
}

/**
 * Runs a whole-pool `query` again, one run at a time, when the catalog or an account changes.
 * Returns undefined until the first result. `query` must keep its identity between renders.
 */
export function useAsyncQuery<T>(query: (engine: Engine) => Promise<T>): T | undefined {
  const engine = useEngine();
  const [result, setResult] = useState<T>();
  const task = useMemo(
    () => new CoalescedTask(async () => setResult(await query(engine))),
    [engine, query],
  );
  const revision = useCatalogQuery((catalog) => catalog.revision, []);
  const accountsKey = useStore(engine.accounts.store, ({ accounts }) =>
    accounts.map(getAccountKey).join(),
  );
  useEffect(() => {
    task.requestRun().catch(engine.ports.reportCrash);
  }, [engine, task, revision, accountsKey]);
  return result;
}
