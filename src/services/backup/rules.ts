import { z } from 'zod';
import { Emitter } from '../../utils/emitter';
import { createId } from '../common/ids';
import { createPersistedStore } from '../common/persisted-store';
import type { Core } from '../core';
import {
  ensureTargetFolder,
  ruleSchema,
  sharedRuleSchema,
  type BackupRule,
  type RuleKind,
} from './rule';

const DEFAULT_INTERVAL_HOURS = 1;

const savedSchema = z.object({
  rules: z.array(ruleSchema).default([]),
  dismissedIds: z.array(z.string()).catch([]),
});

function hasSameSource(left: BackupRule, right: BackupRule): boolean {
  return (
    left.kind === right.kind &&
    (left.kind !== 'custom' || left.directoryName === right.directoryName)
  );
}

/**
 * A device runs only its own copy of a rule, so that no other device can change or stop its backup.
 * The pool's index holds the rules that a new device is offered.
 */
export class Rules {
  readonly changes = new Emitter();
  private readonly saved;
  private readonly sharedTable;

  constructor(private readonly core: Core) {
    this.saved = createPersistedStore(core.ports.keyValue, 'backup-rules', savedSchema);
    this.sharedTable = core.catalog.getTable('backupRules', sharedRuleSchema);
    this.saved.subscribe(() => this.changes.emit());
    this.sharedTable.changes.subscribe(() => this.changes.emit());
  }

  load(): Promise<void> {
    return this.saved.load();
  }

  listRules(): BackupRule[] {
    return this.saved.getState().rules;
  }

  getRule(ruleId: string): BackupRule | undefined {
    return this.listRules().find(({ id }) => id === ruleId);
  }

  /** The rules of other devices, one for each source that this device does not back up. */
  listOfferedRules(): BackupRule[] {
    const { rules, dismissedIds } = this.saved.getState();
    return this.sharedTable
      .listRows()
      .map((row): BackupRule => ({ ...row, directoryUri: null, deleteLocalAfter: false }))
      .filter(
        (offer, index, offers) =>
          offers.findIndex((other) => hasSameSource(other, offer)) === index,
      )
      .filter((offer) => !dismissedIds.includes(offer.id))
      .filter((offer) => !rules.some((rule) => rule.id === offer.id || hasSameSource(rule, offer)));
  }

  /** A rule with the default settings. It has no effect until it is saved. */
  createDraft(kind: RuleKind, targetPath: string[]): BackupRule {
    return {
      id: createId(this.core.ports.crypto),
      kind,
      directoryUri: null,
      directoryName: null,
      targetFolderId: null,
      targetPath,
      intervalHours: DEFAULT_INTERVAL_HOURS,
      wifiOnly: true,
      chargingOnly: false,
      deleteLocalAfter: false,
    };
  }

  saveRule(rule: BackupRule): Promise<void> {
    const rules = this.getRule(rule.id)
      ? this.listRules().map((other) => (other.id === rule.id ? rule : other))
      : [...this.listRules(), rule];
    this.sharedTable.updateRow(rule.id, sharedRuleSchema.parse(rule));
    return this.saved.update({ rules });
  }

  removeRule(ruleId: string): Promise<void> {
    this.sharedTable.removeRow(ruleId);
    return this.saved.update({ rules: this.listRules().filter(({ id }) => id !== ruleId) });
  }

  dismissOfferedRules(): Promise<void> {
    return this.saved.update({ dismissedIds: this.sharedTable.listRows().map(({ id }) => id) });
  }

  /** Remembers the folder's id, so that the rule follows the folder when it is renamed or moved. */
  resolveTargetFolderId(rule: BackupRule): string {
    const savedRule = this.getRule(rule.id);
    const targetFolderId = ensureTargetFolder(this.core.catalog, savedRule ?? rule);
    if (savedRule && savedRule.targetFolderId !== targetFolderId) {
      this.saveRule({ ...savedRule, targetFolderId }).catch(this.core.ports.reportCrash);
    }
    return targetFolderId;
  }
}
