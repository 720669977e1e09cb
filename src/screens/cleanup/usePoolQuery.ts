import { useEffect, useState } from 'react';
import { useCatalogQuery } from '../../hooks/useCatalogQuery';
import { useEngine } from '../../hooks/useEngine';
import type { Core } from '../../services/core';

/** The latest result of a time-sliced query of the whole pool. Null until the first one arrives. */
export function usePoolQuery<T>(runQuery: (core: Core) => Promise<T>): T | null {
  const engine = useEngine();
  const pendingResult = useCatalogQuery(() => runQuery(engine), [engine, runQuery]);
  const [result, setResult] = useState<T | null>(null);
  useEffect(() => {
    let isLatest = true;
    pendingResult.then(
      (value) => setResult((current) => (isLatest ? value : (current ?? value))),
      engine.ports.reportCrash,
    );
    return () => {
      isLatest = false;
    };
  }, [engine, pendingResult]);
  return result;
}
