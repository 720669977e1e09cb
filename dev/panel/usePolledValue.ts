import { useEffect, useState } from 'react';
import { Emitter } from '../../src/utils/emitter';
import { servers } from '../app/servers';

const POLL_INTERVAL_MS = 2000;

/** Fires after each panel action, so that polled values show its effect at once. */
export const actionCompletions = new Emitter();

/** Undefined until `loadValue`, which must be memoized, resolves, and whenever it rejects. */
export function usePolledValue<T>(loadValue: () => Promise<T>): T | undefined {
  const [value, setValue] = useState<T>();

  useEffect(() => {
    let isActive = true;
    async function refreshValue() {
      const newValue = await loadValue().catch(() => undefined);
      if (isActive) setValue(newValue);
    }
    void refreshValue();
    const timer = setInterval(refreshValue, POLL_INTERVAL_MS);
    const unsubscribe = actionCompletions.subscribe(refreshValue);
    return () => {
      isActive = false;
      clearInterval(timer);
      unsubscribe();
    };
  }, [loadValue]);

  return value;
}

const loadServerStatus = () => servers.getStatus();

export function usePolledServerStatus() {
  return usePolledValue(loadServerStatus);
}
