import type { Ports } from '../ports';
import { Emitter } from '../utils/emitter';
import { AccountMonitor } from './accounts/account-monitor';
import { Accounts } from './accounts/accounts';
import type { Alert } from './alerts';
import { Catalog } from './catalog/catalog';
import { BatchedWriter } from './common/batched-writer';
import { Keyring } from './encryption/keyring';
import { Placement } from './placement/placement';
import { PoolIndex } from './pool-index/pool-index';
import { PoolSettings } from './settings/pool-settings';
import { createPreferences } from './settings/preferences';
import { PartScheduler } from './transfers/part-scheduler';
import { ProgressJournal } from './transfers/progress-journal';
import { PendingCopies } from './transfers/replication/pending-copies';
import { ThroughputMeter } from './transfers/throughput-meter';
import type { TransferContext } from './transfers/transfer-context';
import { Transfers } from './transfers/transfers';
import { AbandonedUploads } from './transfers/upload/abandoned-uploads';

/** The lifecycle that the engine drives. A constructor does no I/O. */
export interface Service {
  /** Reads local state. Every service has loaded before any starts. */
  load?(): Promise<void>;
  start?(): void;
  /** Clears the service's timers and ends its work. */
  stop?(): void | Promise<void>;
  /** Does whatever is due during a scheduled background run, until `signal` aborts. */
  runBackgroundWork?(signal: AbortSignal): Promise<void>;
}

/** Accounts, the catalog and transfers: what every feature is built on. */
export type Core = ReturnType<typeof createCore>;

export function createCore(ports: Ports) {
  const alerts = new Emitter<Alert>();
  const writer = new BatchedWriter(ports.keyValue);
  const catalog = new Catalog(ports);
  const settings = new PoolSettings(catalog);
  const keyring = new Keyring({ ports, catalog, alerts });
  const getSnapshotBytes = (): number => poolIndex.getSnapshotBytes();
  const accounts = new Accounts({ ports, catalog, alerts, getSnapshotBytes });
  const poolIndex = new PoolIndex({ ports, catalog, accounts, keyring });
  const abandonedUploads = new AbandonedUploads(ports, accounts, writer);
  const throughput = new ThroughputMeter(ports.clock);
  const transferContext: TransferContext = {
    ports,
    catalog,
    settings,
    keyring,
    accounts,
    poolIndex,
    placement: new Placement(ports, accounts, settings),
    partScheduler: new PartScheduler(accounts, settings, throughput),
    progressJournal: new ProgressJournal(ports.keyValue, writer),
    abandonedUploads,
    pendingCopies: new PendingCopies(ports, catalog, abandonedUploads, writer),
    throughput,
  };
  return {
    ...transferContext,
    alerts,
    preferences: createPreferences(ports.keyValue),
    accountMonitor: new AccountMonitor(ports, accounts),
    transfers: new Transfers(transferContext, writer),
  };
}
