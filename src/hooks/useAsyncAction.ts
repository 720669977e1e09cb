import { useRef, useState } from 'react';
import { useShowError } from './useShowError';

/**
 * Returns `[runAction, isPending]`. `runAction` never rejects: it shows a failure of `action` as a
 * toast. It does nothing while an earlier call is pending.
 */
export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => unknown,
): [(...args: Args) => Promise<void>, boolean] {
  const showError = useShowError();
  const [isPending, setIsPending] = useState(false);
  // A double tap can arrive before the pending state has rendered.
  const isRunningRef = useRef(false);

  async function runAction(...args: Args) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsPending(true);
    try {
      await action(...args);
    } catch (error) {
      showError(error);
    } finally {
      isRunningRef.current = false;
      setIsPending(false);
    }
  }

  return [runAction, isPending];
}
