import { forEachInSlices } from '../../utils/time-slicer';
import type { Account } from '../accounts/account';
import type { Core } from '../core';
import { chooseAccount, FREE_SPACE_MARGIN } from '../placement/choose-account';

/** A replica that is to be added to a chunk. */
export interface PlannedReplica {
  storedBytes: number;
  /** The accounts that cannot take it, because they already hold the chunk. */
  holderIds: string[];
}

export function hasRoomForReplica(
  candidates: readonly Account[],
  { storedBytes, holderIds }: PlannedReplica,
): boolean {
  const request = { candidates, storedBytes, excludedIds: holderIds };
  return chooseAccount({ ...request, rule: 'customOrder', roundRobinCursor: 0 }) !== undefined;
}

/** The accounts that take new replicas from this device, now or once they are reachable. */
export function listTargetAccounts({ accounts }: Pick<Core, 'accounts'>): Account[] {
  return accounts.listAccounts().filter((account) => account.isSignedIn && account.acceptsUploads);
}

/** Simulates placing `replicas` on `targets`, and returns how many bytes of space are lacking. */
export async function computeShortfallBytes(
  { ports, settings }: Core,
  targets: readonly Account[],
  replicas: readonly PlannedReplica[],
): Promise<number> {
  const rule = settings.store.getState().uploadRule;
  const candidates = targets.map((account) => ({
    ...account,
    freeBytes: account.status === 'full' ? 0 : account.freeBytes,
  }));
  const ineligibleIds = new Set<string>();
  let unplacedBytes = 0;
  let roundRobinCursor = 0;
  await forEachInSlices(ports.clock, replicas, ({ storedBytes, holderIds }) => {
    const request = { candidates, rule, storedBytes, excludedIds: holderIds };
    const chosen = chooseAccount({ ...request, roundRobinCursor: roundRobinCursor++ });
    if (!chosen) {
      unplacedBytes += storedBytes;
      holderIds.forEach((accountId) => ineligibleIds.add(accountId));
    } else if (chosen.freeBytes !== null) {
      chosen.freeBytes -= storedBytes;
    }
  });
  if (unplacedBytes === 0) return 0;

  const remainingBytes = candidates
    .filter(({ id }) => !ineligibleIds.has(id))
    .reduce((maxBytes, { freeBytes }) => Math.max(maxBytes, freeBytes ?? 0), 0);
  const requiredBytes = Math.ceil(unplacedBytes * FREE_SPACE_MARGIN);
  // An account with enough free space can still refuse a chunk that exceeds its per-file limit.
  return requiredBytes > remainingBytes ? requiredBytes - remainingBytes : requiredBytes;
}
