import type { Ports } from '../../ports';
import type { Accounts } from '../accounts/accounts';
import type { Catalog } from '../catalog/catalog';
import type { Keyring } from '../encryption/keyring';
import type { Placement } from '../placement/placement';
import type { PoolIndex } from '../pool-index/pool-index';
import type { PoolSettings } from '../settings/pool-settings';
import type { PartScheduler } from './part-scheduler';
import type { ProgressJournal } from './progress-journal';
import type { PendingCopies } from './replication/pending-copies';
import type { ThroughputMeter } from './throughput-meter';
import type { AbandonedUploads } from './upload/abandoned-uploads';

/** What every upload, download and replica copy works with. */
export interface TransferContext {
  ports: Ports;
  catalog: Catalog;
  accounts: Accounts;
  settings: PoolSettings;
  keyring: Keyring;
  poolIndex: PoolIndex;
  placement: Placement;
  partScheduler: PartScheduler;
  progressJournal: ProgressJournal;
  abandonedUploads: AbandonedUploads;
  pendingCopies: PendingCopies;
  throughput: ThroughputMeter;
}

export interface JobControl {
  signal: AbortSignal;
  /** Awaited before the first byte is read, so that a crash is attributed to this transfer. */
  markRunning(): Promise<void>;
  reportProgress(bytesDone: number, bytesTotal: number): void;
}
