import type { Core } from '../core';

/** Resumes or retries transfers at the user's request, which also probes unreachable accounts. */
export async function retryTransfers(
  { transfers, accountMonitor }: Core,
  transferIds: readonly string[],
): Promise<void> {
  await transfers.resumeTransfers(transferIds);
  await accountMonitor.probeUnreachableAccounts();
}
