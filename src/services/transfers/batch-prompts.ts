import { LARGE_BATCH_BYTES } from './create-transfer';
import { isListed, type Transfer } from './transfer';
import type { Transfers } from './transfers';

export function sumRemainingBytes(transfers: readonly Transfer[]): number {
  return transfers.reduce((sum, { bytesTotal, bytesDone }) => sum + bytesTotal - bytesDone, 0);
}

/** True if boost is worth offering for `batch`. */
export function isLargeUpload(batch: readonly Transfer[]): boolean {
  const uploads = batch.filter((transfer) => transfer.direction === 'up' && isListed(transfer));
  return sumRemainingBytes(uploads) >= LARGE_BATCH_BYTES;
}

/** A backup is excluded, because its rule decides which networks it uses. */
export function needsMobileDataConsent(transfers: Transfers, transfer: Transfer): boolean {
  const isUserRequest = transfer.origin === 'user' || transfer.origin === 'restore';
  return isUserRequest && transfers.getWaitReason(transfer) === 'wifi';
}
