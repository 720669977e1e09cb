import { waitForAbort, waitWithTimeout } from '../../utils/async';
import type { PoolIndex } from './pool-index';

const SLOW_ACCOUNT_TIMEOUT_MS = 10_000;

/**
 * Awaits `requests` to all accounts, until `signal` aborts. A dead account takes minutes to fail,
 * so a timeout applies as soon as a single account's index has been read.
 */
export async function waitForResponsiveAccounts(
  poolIndex: PoolIndex,
  requests: Promise<unknown>,
  signal: AbortSignal,
): Promise<void> {
  const end = Promise.race([requests, waitForAbort(signal)]);
  for (;;) {
    const hasEnded = await waitWithTimeout(end, SLOW_ACCOUNT_TIMEOUT_MS);
    if (hasEnded || poolIndex.store.getState().status !== 'connecting') return;
  }
}
