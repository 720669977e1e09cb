import type { TransferSummary } from './transfer-list';

export function countPending({ counts }: TransferSummary): number {
  return counts.running + counts.queued + counts.paused;
}

export function countUnfinished(summary: TransferSummary): number {
  return countPending(summary) + summary.counts.failed;
}
