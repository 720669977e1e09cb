import PQueue from 'p-queue';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { Account } from '../services/accounts/account';
import type { Engine } from '../services/engine';
import { sleep } from '../utils/async';
import { useCatalogRevision } from './useCatalogRevision';
import { useEngine } from './useEngine';

/** The catalog changes constantly during a backup, so each run is followed by a longer pause. */
const COOLDOWN_FACTOR = 3;
const MAX_COOLDOWN_MS = 2000;

/** Leaves out Tarn's own usage, which changes with the catalog. */
function getAccountKey(account: Account): string {
  const { id, status, isSignedIn, acceptsUploads, quotaBytes, usedBytes, storedBytes } = account;
  return [id, status, isSignedIn, acceptsUploads, quotaBytes, usedBytes - storedBytes].join();
}

/**
 * Runs a whole-pool `query` again, one run at a time, when the catalog, an account or
 * `sourceRevision` changes. Returns undefined until the first result. A new `query` also starts a
 * run, so it must keep its identity between renders.
 */
export function useAsyncQuery<T>(
  query: (engine: Engine) => Promise<T>,
  sourceRevision?: number,
): T | undefined {
  const engine = useEngine();
  const [result, setResult] = useState<T>();
  const [queue] = useState(() => new PQueue({ concurrency: 1 }));
  const revision = useCatalogRevision();
  const accountsKey = useStore(engine.accounts.store, ({ accounts }) =>
    accounts.map(getAccountKey).join(),
  );
  useEffect(() => {
    const { clock, reportCrash } = engine.ports;
    async function runQuery() {
      const startTime = clock.getMonotonicTime();
      setResult(await query(engine));
      const durationMs = clock.getMonotonicTime() - startTime;
      await sleep(Math.min(durationMs * COOLDOWN_FACTOR, MAX_COOLDOWN_MS));
    }
    queue.add(runQuery).catch(reportCrash);
    // Drops this run if it has not started yet.
    return () => queue.clear();
  }, [engine, queue, query, revision, accountsKey, sourceRevision]);
  return result;
}
