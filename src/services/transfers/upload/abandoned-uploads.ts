import PQueue from 'p-queue';
import type { Ports } from '../../../ports';
import { isAccountUsable } from '../../accounts/account';
import type { Accounts } from '../../accounts/accounts';
import { readJsonByPrefix, type BatchedWriter } from '../../common/batched-writer';
import { ignoreExpectedError } from '../../common/errors';
import type { PendingReplica } from './pending-replica';

const KEY_PREFIX = 'abandoned-upload/';

/** Deletes replicas that will never be recorded, retrying until their accounts confirm. */
export class AbandonedUploads {
  private readonly waitingReplicas = new Set<PendingReplica>();
  private readonly deletions = new PQueue({ concurrency: 8 });
  private readonly controller = new AbortController();

  constructor(
    private readonly ports: Ports,
    private readonly accounts: Accounts,
    private readonly writer: BatchedWriter,
  ) {}

  async load(): Promise<void> {
    const replicas = await readJsonByPrefix<PendingReplica>(this.ports.keyValue, KEY_PREFIX);
    replicas.forEach((replica) => this.waitingReplicas.add(replica));
  }

  stop(): void {
    this.controller.abort();
  }

  /** Saves `replica` so that it is deleted after a restart, unless it is untracked first. */
  trackReplica(replica: PendingReplica): Promise<void> {
    return this.writer.writeJson(KEY_PREFIX + replica.id, () => replica);
  }

  untrackReplica(replica: PendingReplica): Promise<void> {
    return this.writer.writeJson(KEY_PREFIX + replica.id, () => null);
  }

  /** No durable state may still list `replicas` as part of an upload. */
  async abandonReplicas(replicas: PendingReplica[]): Promise<void> {
    if (replicas.length === 0) return;
    await Promise.all(replicas.map((replica) => this.trackReplica(replica)));
    replicas.forEach((replica) => this.waitingReplicas.add(replica));
    void this.deleteWaitingReplicas();
  }

  /** Resolves when every deletion that is possible now has been attempted. */
  deleteWaitingReplicas(): Promise<void> {
    for (const replica of this.waitingReplicas) {
      if (!isAccountUsable(this.accounts.getAccount(replica.accountId))) continue;
      this.waitingReplicas.delete(replica);
      void this.deletions.add(() => this.deleteReplica(replica));
    }
    return this.deletions.onIdle();
  }

  private async deleteReplica(replica: PendingReplica): Promise<void> {
    const { accountId, path, checkpoint, stored } = replica;
    const target = stored ? { remoteId: stored.remoteId } : { path, checkpoint };
    const { signal } = this.controller;
    try {
      await this.accounts.withConnection(
        accountId,
        ({ storage }) => storage.delete(target, signal),
        { signal },
      );
      await this.untrackReplica(replica);
    } catch (error) {
      this.waitingReplicas.add(replica);
      ignoreExpectedError(this.ports)(error);
    }
  }
}
