import type { ErrorInfo } from '../common/errors';

export type SkipReason = 'deletedFromPool' | 'systemFile' | 'notDownloaded';

export type FileOutcome =
  | { status: 'backedUp' }
  | { status: 'waiting'; error?: ErrorInfo }
  | { status: 'skipped'; reason: SkipReason }
  | { status: 'failed'; error: ErrorInfo };

export type FileStatus = FileOutcome['status'];

/** Every file that a scan found is counted under exactly one status. */
export type FileCounts = Record<FileStatus, number>;

export interface ReportItem {
  key: string;
  name: string;
  outcome: FileOutcome;
}

export const BACKED_UP: FileOutcome = { status: 'backedUp' };
export const WAITING: FileOutcome = { status: 'waiting' };
export const NO_COUNTS: FileCounts = { backedUp: 0, waiting: 0, skipped: 0, failed: 0 };

export function getFoundCount({ backedUp, waiting, skipped, failed }: FileCounts): number {
  return backedUp + waiting + skipped + failed;
}

/** The accounting of one run. */
export class RunReport {
  readonly counts = { ...NO_COUNTS };
  /** The files that are not backed up. */
  private readonly itemsByKey = new Map<string, ReportItem>();

  /** `backedUp` is final. Any other outcome is replaced by a later one for the same key. */
  setOutcome({ key, name }: Pick<ReportItem, 'key' | 'name'>, outcome: FileOutcome): void {
    const previous = this.itemsByKey.get(key);
    if (previous) this.counts[previous.outcome.status]--;
    this.counts[outcome.status]++;
    if (outcome.status === 'backedUp') this.itemsByKey.delete(key);
    else this.itemsByKey.set(key, { key, name, outcome });
  }

  listItems(status: FileStatus): ReportItem[] {
    return [...this.itemsByKey.values()].filter(({ outcome }) => outcome.status === status);
  }
}
