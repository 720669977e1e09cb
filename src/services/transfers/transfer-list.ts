import { createStore } from 'zustand/vanilla';
import type { Ports } from '../../ports';
import { Emitter } from '../../utils/emitter';
import { createThrottle } from '../../utils/throttle';
import { yieldIfDue } from '../../utils/time-slicer';
import { readTextByPrefix, type BatchedWriter } from '../common/batched-writer';
import { recordCorruptKeys } from '../common/corrupt-keys';
import { StateIndex } from './state-index';
import {
  isFinished,
  isListed,
  type Download,
  type Transfer,
  type TransferState,
  type Upload,
} from './transfer';
import { parsePage, serializePage } from './transfer-page';

const KEY_PREFIX = 'transfer-page/';
const PAGE_LENGTH = 20;
const MAX_FINISHED_COUNT = 200;
const SUMMARY_INTERVAL_MS = 150;

type TransferPatch = Partial<Omit<Upload, 'direction'> & Omit<Download, 'direction'>>;

/** Totals of the listed transfers since the queue was last empty. */
export interface TransferSummary {
  counts: Record<TransferState, number>;
  bytesDone: number;
  bytesTotal: number;
  /** What the running and queued transfers have left to do. */
  pendingBytes: number;
  /** Changes when a transfer is added, removed or changes state, but not on progress. */
  revision: number;
}

const createEmptySummary = (revision: number): TransferSummary => ({
  counts: { queued: 0, running: 0, paused: 0, failed: 0, done: 0, cancelled: 0 },
  bytesDone: 0,
  bytesTotal: 0,
  pendingBytes: 0,
  revision,
});

function isUnfinishedUpload(transfer: Transfer | undefined): boolean {
  return transfer?.direction === 'up' && !isFinished(transfer);
}

/** Holds the transfers, saves the unfinished ones in pages, and notifies views of changes. */
export class TransferList {
  readonly summaryStore = createStore<TransferSummary>(() => createEmptySummary(0));
  readonly changes = new Emitter<Transfer>();
  unfinishedUploadCount = 0;

  private readonly transfers = new Map<string, Transfer>();
  private readonly unfinishedBySequenceNumber = new Map<number, Transfer>();
  private readonly finishedIds = new Set<string>();
  private readonly stateIndex = new StateIndex();
  private summary = createEmptySummary(0);
  private lastSequenceNumber = -1;
  private readonly summaryUpdate = createThrottle(
    () => this.summaryStore.setState({ ...this.summary, counts: { ...this.summary.counts } }),
    SUMMARY_INTERVAL_MS,
  );

  constructor(
    private readonly ports: Ports,
    private readonly writer: BatchedWriter,
  ) {}

  /**
   * A corrupt page keeps its readable transfers and is reported. Any of `startedUploads` that is
   * then absent is queued again.
   */
  async load(startedUploads: Upload[]): Promise<void> {
    const { keyValue, clock } = this.ports;
    const transfers: Transfer[] = [];
    const corruptPageIndexes: number[] = [];
    for (const [suffix, text] of await readTextByPrefix(keyValue, KEY_PREFIX)) {
      await yieldIfDue(clock);
      const page = parsePage(text);
      transfers.push(...page.transfers);
      if (page.isCorrupt) corruptPageIndexes.push(Number(suffix));
    }
    transfers.sort((a, b) => a.sequenceNumber - b.sequenceNumber);
    for (const transfer of transfers) {
      this.setInMemory(transfer);
      this.changes.emit(transfer);
    }
    this.lastSequenceNumber = transfers.at(-1)?.sequenceNumber ?? -1;

    if (corruptPageIndexes.length > 0) {
      const corruptKeys = corruptPageIndexes.map((pageIndex) => KEY_PREFIX + pageIndex);
      await recordCorruptKeys(keyValue, corruptKeys);
      for (const upload of startedUploads.filter(({ id }) => !this.transfers.has(id))) {
        this.saveTransfer({ ...upload, sequenceNumber: this.allocateSequenceNumber() });
      }
      corruptPageIndexes.forEach((pageIndex) => this.savePage(pageIndex));
    }
    this.summaryUpdate.flush();
  }

  stop(): void {
    this.summaryUpdate.cancel();
  }

  getTransfer(id: string): Transfer | undefined {
    return this.transfers.get(id);
  }

  /** In the order of queueing. */
  listTransfers(): Transfer[] {
    return [...this.transfers.values()];
  }

  /** The ids of up to `limit` listed transfers in `state`, at a cost proportional to the result. */
  listIds(state: TransferState, limit = Infinity): string[] {
    return this.stateIndex.listIds(state, limit);
  }

  allocateSequenceNumber(): number {
    return ++this.lastSequenceNumber;
  }

  /** Adds or replaces the transfer. It is durable after the next `flush`. */
  saveTransfer(transfer: Transfer): void {
    this.setInMemory(transfer);
    this.savePage(Math.floor(transfer.sequenceNumber / PAGE_LENGTH));
    this.changes.emit(transfer);
  }

  updateTransfer(id: string, patch: TransferPatch): void {
    const transfer = this.transfers.get(id);
    if (transfer) this.saveTransfer({ ...transfer, ...patch });
  }

  flush(): Promise<void> {
    return this.writer.flush();
  }

  clearFinished(): void {
    this.finishedIds.forEach((id) => this.removeFinished(id));
    this.resetSummary();
    this.summaryUpdate.flush();
  }

  private savePage(pageIndex: number): void {
    this.writer
      .writeText(KEY_PREFIX + pageIndex, () => this.getPageText(pageIndex))
      .catch(this.ports.reportCrash);
  }

  private getPageText(pageIndex: number): string | null {
    const transfers: Transfer[] = [];
    for (let index = 0; index < PAGE_LENGTH; index++) {
      const transfer = this.unfinishedBySequenceNumber.get(pageIndex * PAGE_LENGTH + index);
      if (transfer) transfers.push(transfer);
    }
    return transfers.length > 0 ? serializePage(transfers) : null;
  }

  private setInMemory(transfer: Transfer): void {
    const previous = this.transfers.get(transfer.id);
    if (isListed(transfer)) this.updateSummary(previous, transfer);
    if (previous?.state !== transfer.state) {
      if (previous) this.stateIndex.removeTransfer(previous);
      this.stateIndex.addTransfer(transfer);
    }
    this.unfinishedUploadCount +=
      Number(isUnfinishedUpload(transfer)) - Number(isUnfinishedUpload(previous));
    this.transfers.set(transfer.id, transfer);
    if (!isFinished(transfer)) {
      this.unfinishedBySequenceNumber.set(transfer.sequenceNumber, transfer);
      return;
    }
    this.unfinishedBySequenceNumber.delete(transfer.sequenceNumber);
    this.finishedIds.add(transfer.id);
    const [oldestId] = this.finishedIds;
    if (oldestId && this.finishedIds.size > MAX_FINISHED_COUNT) this.removeFinished(oldestId);
  }

  private removeFinished(id: string): void {
    const transfer = this.transfers.get(id);
    if (transfer) this.stateIndex.removeTransfer(transfer);
    this.finishedIds.delete(id);
    this.transfers.delete(id);
  }

  private updateSummary(previous: Transfer | undefined, next: Transfer): void {
    const { queued, running, paused, done, cancelled } = this.summary.counts;
    const startsNewBatch = !previous && queued + running + paused === 0 && done + cancelled > 0;
    if (startsNewBatch) this.resetSummary();
    if (previous) this.addToSummary(previous, -1);
    this.addToSummary(next, 1);
    if (previous?.state !== next.state || previous.wifiOnly !== next.wifiOnly)
      this.summary.revision++;
    this.summaryUpdate.schedule();
  }

  private resetSummary(): void {
    this.summary = createEmptySummary(this.summary.revision + 1);
    for (const transfer of this.unfinishedBySequenceNumber.values()) {
      if (isListed(transfer)) this.addToSummary(transfer, 1);
    }
  }

  private addToSummary(transfer: Transfer, sign: 1 | -1): void {
    this.summary.counts[transfer.state] += sign;
    if (transfer.state === 'cancelled') return;
    this.summary.bytesDone += sign * transfer.bytesDone;
    this.summary.bytesTotal += sign * transfer.bytesTotal;
    if (transfer.state === 'running' || transfer.state === 'queued')
      this.summary.pendingBytes += sign * (transfer.bytesTotal - transfer.bytesDone);
  }
}
