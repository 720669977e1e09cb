import { getOrCreate } from '../../utils/maps';
import { SMALL_FILE_BYTES, TRANSFER_ORIGINS, type Transfer } from './transfer';

/** After this many crashes in a row a transfer runs alone, to show whether it is their cause. */
const ISOLATION_CRASH_COUNT = 2;

export function isSmallFile(transfer: Transfer): boolean {
  return transfer.bytesTotal <= SMALL_FILE_BYTES;
}

export function needsIsolation(transfer: Transfer): boolean {
  return transfer.crashCount >= ISOLATION_CRASH_COUNT;
}

/** Transfers in one bucket start under the same conditions. Keys sort by priority. */
function getBucketKey(transfer: Transfer): string {
  const { origin, direction, wifiOnly, chargingOnly } = transfer;
  const priority = TRANSFER_ORIGINS.indexOf(origin);
  return [
    priority,
    needsIsolation(transfer),
    direction,
    isSmallFile(transfer),
    wifiOnly,
    chargingOnly,
  ].join();
}

interface Bucket {
  transfers: Transfer[];
  headIndex: number;
}

/** The queued transfers. Finding the next one that may start does not depend on their number. */
export class ReadyQueue {
  private readonly buckets = new Map<string, Bucket>();

  /** An entry is dropped as soon as `isCurrent` reports that its transfer has changed. */
  constructor(private readonly isCurrent: (transfer: Transfer) => boolean) {}

  addTransfer(transfer: Transfer): void {
    const bucket = getOrCreate(this.buckets, getBucketKey(transfer), () => ({
      transfers: [],
      headIndex: 0,
    }));
    // An interrupted transfer returns to the front, so that partial uploads do not accumulate.
    if (transfer.attempts > 0 && bucket.headIndex > 0)
      bucket.transfers[--bucket.headIndex] = transfer;
    else bucket.transfers.push(transfer);
  }

  /** The first transfer of each bucket, by priority. */
  listHeads(): Transfer[] {
    return [...this.buckets.keys()].sort().flatMap((key) => this.getHead(key) ?? []);
  }

  private getHead(key: string): Transfer | undefined {
    const bucket = this.buckets.get(key);
    for (; bucket && bucket.headIndex < bucket.transfers.length; bucket.headIndex++) {
      const transfer = bucket.transfers[bucket.headIndex];
      if (transfer && this.isCurrent(transfer)) return transfer;
    }
    this.buckets.delete(key);
    return undefined;
  }
}
