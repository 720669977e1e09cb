import type { RuleStatus } from './backup';
import type { FileCounts, FileStatus } from './report';

/** From the most to the least in need of the user's attention. */
const RULE_STATES = [
  'permissionNeeded',
  'failed',
  'uploading',
  'pausedAll',
  'account',
  'offline',
  'pool',
  'wifi',
  'charging',
  'scanning',
  'scheduled',
  'upToDate',
] as const;

export type RuleState = (typeof RULE_STATES)[number];

export function getRuleState({
  access,
  phase,
  waitReason,
  counts,
  lastScanAt,
}: RuleStatus): RuleState {
  if (phase === 'uploading' && !waitReason) return 'uploading';
  if (access !== 'full') return 'permissionNeeded';
  if (counts.failed > 0) return 'failed';
  if (counts.waiting > 0 && waitReason) return waitReason;
  if (phase !== 'idle') return 'scanning';
  return counts.waiting > 0 || lastScanAt === null ? 'scheduled' : 'upToDate';
}

export interface BackupSummary {
  state: RuleState;
  counts: FileCounts;
  /** The files that are not skipped. */
  expectedCount: number;
  isStale: boolean;
  /** The time by which every rule had succeeded, or null if one never has. */
  lastSuccessAt: number | null;
}

export function summarizeRules(statuses: readonly RuleStatus[]): BackupSummary {
  const states = statuses.map(getRuleState);
  const sumCounts = (status: FileStatus) =>
    statuses.reduce((sum, { counts }) => sum + counts[status], 0);
  const counts = {
    backedUp: sumCounts('backedUp'),
    waiting: sumCounts('waiting'),
    skipped: sumCounts('skipped'),
    failed: sumCounts('failed'),
  };
  const successTimes = statuses.flatMap(({ lastSuccessAt }) => lastSuccessAt ?? []);
  return {
    state: RULE_STATES.find((state) => states.includes(state)) ?? 'upToDate',
    counts,
    expectedCount: counts.backedUp + counts.waiting + counts.failed,
    isStale: statuses.some(({ isStale }) => isStale),
    lastSuccessAt: successTimes.length === statuses.length ? Math.min(...successTimes) : null,
  };
}
