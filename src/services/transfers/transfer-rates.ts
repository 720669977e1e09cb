import type { Unsubscribe } from '../../ports/device';
import { getOrCreate } from '../../utils/maps';
import type { Core, Service } from '../core';
import { RateEstimator } from './rate-estimator';

/** How fast files progress. Unlike `ThroughputMeter`, it counts a byte once for all its replicas. */
export class TransferRates implements Service {
  private readonly estimatorsByTransferId = new Map<string, RateEstimator>();
  private queueEstimator = new RateEstimator();
  private subscriptions: Unsubscribe[] = [];

  constructor(private readonly core: Core) {}

  start(): void {
    const { list } = this.core.transfers;
    const { clock } = this.core.ports;
    this.subscriptions = [
      list.changes.subscribe(({ id, state, bytesDone }) => {
        if (state === 'running') {
          const estimator = getOrCreate(this.estimatorsByTransferId, id, () => new RateEstimator());
          estimator.addSample(clock.getMonotonicTime(), bytesDone);
        } else {
          this.estimatorsByTransferId.delete(id);
        }
      }),
      list.summaryStore.subscribe(({ counts, bytesDone }) => {
        if (counts.running > 0) this.queueEstimator.addSample(clock.getMonotonicTime(), bytesDone);
        else this.queueEstimator = new RateEstimator();
      }),
    ];
  }

  stop(): void {
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  /** Null unless the transfer is running and has made measurable progress. */
  getBytesPerSecond(transferId: string): number | null {
    return this.estimatorsByTransferId.get(transferId)?.getBytesPerSecond() ?? null;
  }

  /** The time that the running and queued transfers need, or null while it is unknown. */
  getTimeLeftMs(): number | null {
    const bytesPerSecond = this.queueEstimator.getBytesPerSecond();
    const { pendingBytes } = this.core.transfers.list.summaryStore.getState();
    return bytesPerSecond === null ? null : (pendingBytes / bytesPerSecond) * 1000;
  }
}
