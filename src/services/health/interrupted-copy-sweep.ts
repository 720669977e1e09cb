import type { Unsubscribe } from '../../ports/device';
import { createThrottle } from '../../utils/throttle';
import type { Core, Service } from '../core';
import type { PendingCopy } from '../transfers/replication/pending-copies';
import type { AccountMigration } from './account-migration';
import { listHolderIds, listRemovedAccountIds } from './chunks';

const SWEEP_DELAY_MS = 1000;

/** Deletes what an interrupted copy has sent as soon as no repair or migration would resume it. */
export function createInterruptedCopySweep(
  { accounts, catalog, pendingCopies, ports }: Core,
  migration: AccountMigration,
): Service {
  function isCopyNeeded({ ref, replica }: PendingCopy): boolean {
    const version = catalog.getVersion(ref.fileId, ref.versionId);
    const chunk = version?.chunks[ref.chunkIndex];
    if (!version || !chunk) return false;
    const holderIds = listHolderIds(chunk, listRemovedAccountIds(accounts));
    const migratingAccountId = migration.saved.getState().migration?.accountId;
    return (
      !holderIds.includes(replica.accountId) &&
      holderIds.filter((id) => id !== migratingAccountId).length < version.requiredCopies
    );
  }

  const sweep = createThrottle(() => {
    for (const copy of pendingCopies.listInterruptedCopies()) {
      if (!isCopyNeeded(copy)) pendingCopies.discardCopy(copy).catch(ports.reportCrash);
    }
  }, SWEEP_DELAY_MS);

  function scheduleSweep(): void {
    if (pendingCopies.listInterruptedCopies().length > 0) sweep.schedule();
  }

  let subscriptions: Unsubscribe[] = [];
  return {
    start() {
      const sources = [catalog.changes, migration.saved, pendingCopies.interruptions];
      subscriptions = sources.map((source) => source.subscribe(scheduleSweep));
      scheduleSweep();
    },
    stop() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      sweep.cancel();
    },
  };
}
