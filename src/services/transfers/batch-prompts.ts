import { isAccountWritable } from '../accounts/account';
import type { Core } from '../core';
import { LARGE_BATCH_BYTES } from './create-transfer';
import { isListed, type Transfer } from './transfer';
import type { Transfers } from './transfers';

/** True if boost is worth offering for the transfers that were queued together as `ids`. */
export function isLargeUpload({ list }: Transfers, ids: readonly string[]): boolean {
  let uploadBytes = 0;
  return ids.some((id) => {
    const transfer = list.getTransfer(id);
    if (transfer?.direction === 'up' && isListed(transfer)) uploadBytes += transfer.bytesTotal;
    return uploadBytes >= LARGE_BATCH_BYTES;
  });
}

/** A backup is excluded, because its rule decides which networks it uses. */
export function needsMobileDataConsent(
  transfers: Transfers,
  transfer: Transfer | undefined,
): boolean {
  const isUserRequest = transfer?.origin === 'user' || transfer?.origin === 'restore';
  return isUserRequest && transfers.getWaitReason(transfer) === 'wifi';
}

/** An upload is sent once for each of its replicas. */
export function estimateNetworkBytes(
  { accounts, settings }: Core,
  transfers: readonly Transfer[],
): number {
  const accountCount = Math.max(1, accounts.listAccounts().filter(isAccountWritable).length);
  const { copies } = settings.store.getState();
  return transfers.reduce((sum, transfer) => {
    const replicaCount =
      transfer.direction === 'up' ? Math.min(transfer.copies ?? copies, accountCount) : 1;
    return sum + (transfer.bytesTotal - transfer.bytesDone) * replicaCount;
  }, 0);
}
