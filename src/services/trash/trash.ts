import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import type { Ports } from '../../ports';
import type { Unsubscribe } from '../../ports/device';
import { forEachBatch } from '../../utils/batches';
import { CoalescedTask } from '../../utils/coalesced-task';
import { createThrottle } from '../../utils/throttle';
import type { Accounts } from '../accounts/accounts';
import { fetchProviderTime } from '../accounts/provider-time';
import type { Catalog, CatalogChange } from '../catalog/catalog';
import type { ItemRef } from '../catalog/model';
import { FieldReader } from '../catalog/record';
import { listTrash, purgeItems } from '../catalog/trash-bin';
import { ignoreExpectedError } from '../common/errors';
import type { PoolIndex } from '../pool-index/pool-index';

export const TRASH_RETENTION_DAYS = 30;
const RETENTION_MS = TRASH_RETENTION_DAYS * millisecondsInDay;
const CHECK_DELAY_MS = 3000;
const CHECK_INTERVAL_MS = 6 * millisecondsInHour;

/** `trashStamp` ties the period to one trashing, so that restoring and trashing again restarts it. */
type Retention = [trashStamp: number, startedAt: number];

interface TrashDependencies {
  ports: Ports;
  catalog: Catalog;
  accounts: Accounts;
  poolIndex: PoolIndex;
}

/**
 * Purges what has been in the trash for 30 days by both the providers' clock and the device's, so
 * that one wrong clock can only delay a purge.
 */
export class Trash {
  private readonly expiryTask = new CoalescedTask(() => this.runExpiry());
  private subscriptions: Unsubscribe[] = [];
  private isStopped = false;
  /** The providers' time minus the device's, as last measured. For display only. */
  private clockOffsetMs = 0;

  constructor(private readonly deps: TrashDependencies) {}

  start(): void {
    const { catalog, poolIndex, ports } = this.deps;
    const check = createThrottle(() => void this.purgeExpired(), CHECK_DELAY_MS);
    const timer = setInterval(check.schedule, CHECK_INTERVAL_MS);
    this.subscriptions = [
      check.cancel,
      () => clearInterval(timer),
      catalog.changes.subscribe((change) => this.hasNewlyTrashed(change) && check.schedule()),
      poolIndex.store.subscribe(
        (state, previous) => state.status !== previous.status && check.schedule(),
      ),
      ports.device.subscribe((state, previous) => {
        if (previous.network === 'offline' && state.network !== 'offline') check.schedule();
      }),
    ];
  }

  stop(): void {
    this.isStopped = true;
    this.subscriptions.splice(0).forEach((unsubscribe) => unsubscribe());
  }

  runBackgroundWork(): Promise<void> {
    return this.purgeExpired();
  }

  /** Whole days, rounded up, until a trashed item is purged. At most `TRASH_RETENTION_DAYS`. */
  getDaysLeft(ref: ItemRef): number {
    const elapsedMs = this.getElapsedMs(ref, this.deps.ports.clock.getTime() + this.clockOffsetMs);
    return Math.max(0, Math.ceil((RETENTION_MS - elapsedMs) / millisecondsInDay));
  }

  /** Starts the period of newly trashed items and purges expired ones. Never rejects. */
  purgeExpired(): Promise<void> {
    return this.expiryTask.requestRun().catch(ignoreExpectedError(this.deps.ports));
  }

  private readRetention({ type, id }: ItemRef): { trashStamp: number; startedAt: number | null } {
    const reader = new FieldReader(this.deps.catalog.records.readFields(type, id));
    const trashStamp = reader.getStamp('trashed');
    const retention = reader.getValue<Retention | null>('retention', null);
    return { trashStamp, startedAt: retention?.[0] === trashStamp ? retention[1] : null };
  }

  /** The time in the trash by whichever clock shows less. 0 for an item that is not trashed. */
  private getElapsedMs(ref: ItemRef, providerTime: number): number {
    const { catalog, ports } = this.deps;
    const trashedAt = catalog.getItem(ref)?.trashedAt ?? null;
    const { startedAt } = this.readRetention(ref);
    if (trashedAt === null || startedAt === null) return 0;
    return Math.max(0, Math.min(providerTime - startedAt, ports.clock.getTime() - trashedAt));
  }

  private isTrashed(ref: ItemRef): boolean {
    return (this.deps.catalog.getItem(ref)?.trashedAt ?? null) !== null;
  }

  private hasNewlyTrashed({ fileIds, folderIds }: CatalogChange): boolean {
    const isNew = (ref: ItemRef) =>
      this.isTrashed(ref) && this.readRetention(ref).startedAt === null;
    return (
      fileIds.some((id) => isNew({ type: 'file', id })) ||
      folderIds.some((id) => isNew({ type: 'folder', id }))
    );
  }

  private async runExpiry(): Promise<void> {
    const { catalog, poolIndex, ports } = this.deps;
    const items = listTrash(catalog);
    if (items.length === 0 || poolIndex.getWritablePoolId() === null) return;
    const now = await fetchProviderTime(this.deps);
    if (now === null || this.isStopped) return;
    this.clockOffsetMs = now - ports.clock.getTime();

    const isExpired = (ref: ItemRef) => this.getElapsedMs(ref, now) >= RETENTION_MS;
    const candidates: ItemRef[] = [];
    await catalog.mutateEach(items, (item) => {
      const { trashStamp, startedAt } = this.readRetention(item);
      if (startedAt === null)
        catalog.writeValues(item.type, item.id, { retention: [trashStamp, now] });
      else if (isExpired(item)) candidates.push(item);
    });
    if (candidates.length === 0) return;

    // Any account may hold a restore that the others lack.
    await poolIndex.sync();
    if (!poolIndex.hasReadEveryAccount() || this.isStopped) return;
    const expiredItems: ItemRef[] = [];
    await forEachBatch(candidates, (batch) => expiredItems.push(...batch.filter(isExpired)));
    await purgeItems(catalog, expiredItems);
  }
}
