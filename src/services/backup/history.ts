import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { z } from 'zod';
import type { Ports } from '../../ports';
import { createPersistedStore } from '../common/persisted-store';
import { NO_COUNTS } from './report';
import type { BackupRule } from './rule';

export const STALE_AFTER_MS = 3 * millisecondsInDay;

const historySchema = z.object({
  createdAt: z.number(),
  lastScanAt: z.number().nullable().catch(null),
  lastRunAt: z.number().nullable().catch(null),
  lastSuccessAt: z.number().nullable().catch(null),
  lastStaleAlertAt: z.number().nullable().catch(null),
  nextRunAt: z.number().catch(0),
  access: z.enum(['full', 'limited', 'none']).catch('full'),
  counts: z
    .object({ backedUp: z.number(), waiting: z.number(), skipped: z.number(), failed: z.number() })
    .catch(NO_COUNTS),
  /** The backed-up files whose deletion awaits the user's confirmation. */
  freeUp: z.object({ count: z.number(), sizeBytes: z.number() }).catch({ count: 0, sizeBytes: 0 }),
});

const savedSchema = z.object({ byRuleId: z.record(z.string(), historySchema).catch({}) });

/** What this device remembers of a rule's runs. */
export type RuleHistory = z.infer<typeof historySchema>;

/** A next run that is more than one interval away means that the clock was set back. */
export function isRuleDue(rule: BackupRule, { nextRunAt }: RuleHistory, now: number): boolean {
  return nextRunAt <= now || nextRunAt - now > rule.intervalHours * millisecondsInHour;
}

export function isRuleStale({ lastSuccessAt, createdAt }: RuleHistory, now: number): boolean {
  return now - (lastSuccessAt ?? createdAt) >= STALE_AFTER_MS;
}

export class Histories {
  private readonly saved;

  constructor(private readonly ports: Ports) {
    this.saved = createPersistedStore(ports.keyValue, 'backup-history', savedSchema);
  }

  load(): Promise<void> {
    return this.saved.load();
  }

  getHistory(ruleId: string): RuleHistory {
    return (
      this.saved.getState().byRuleId[ruleId] ??
      historySchema.parse({ createdAt: this.ports.clock.getTime() })
    );
  }

  updateHistory(ruleId: string, patch: Partial<RuleHistory>): Promise<void> {
    const history = { ...this.getHistory(ruleId), ...patch };
    return this.saved.update({
      byRuleId: { ...this.saved.getState().byRuleId, [ruleId]: history },
    });
  }

  removeHistory(ruleId: string): Promise<void> {
    const { [ruleId]: _, ...byRuleId } = this.saved.getState().byRuleId;
    return this.saved.update({ byRuleId });
  }
}
