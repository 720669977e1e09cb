import { useCallback } from 'react';
import { translateErrorInfo } from '../i18n/errors';
import { toErrorInfo } from '../services/common/errors';
import { showToast } from '../ui/toast';
import { useEngine } from './useEngine';

/** Returns a function that shows any error as a toast and reports it if it is unexpected. */
export function useShowError(): (error: unknown) => void {
  const { ports } = useEngine();
  return useCallback(
    (error) => {
      const isCancellation = error instanceof Error && error.name === 'AbortError';
      if (isCancellation) return;
      const errorInfo = toErrorInfo(error);
      if (errorInfo.code === 'unexpected') ports.reportCrash(error);
      showToast(translateErrorInfo(errorInfo), { tone: 'danger' });
    },
    [ports],
  );
}
