import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { Ports } from '../../ports';
import { createThrottle } from '../../utils/throttle';
import type { ItemRef } from '../catalog/model';
import { BatchedWriter, readJsonByPrefix } from '../common/batched-writer';
import type { ErrorInfo } from '../common/errors';
import { createPersistedStore } from '../common/persisted-store';
import type { DownloadDestination } from '../transfers/transfer';

const KEY_PREFIX = 'restore-page/';
const PAGE_LENGTH = 200;
const SUMMARY_INTERVAL_MS = 150;

const jobSchema = z.object({
  id: z.string(),
  /** Null for the photo library. */
  directoryName: z.string().nullable(),
  fileCount: z.number(),
});
const savedSchema = z.object({ job: jobSchema.nullable().default(null) });

export type RestoreJob = z.infer<typeof jobSchema>;

/**
 * `waiting`: the file needs an account that this device is not signed in to. `skipped`: an identical
 * file was already there.
 */
type RestoreState = 'pending' | 'waiting' | 'saved' | 'skipped' | 'failed' | 'cancelled';

/** A file of the restore, or a folder whose directory got another name. */
export interface RestoreEntry extends ItemRef {
  name: string;
  state: RestoreState;
  /** Files only. */
  destination?: DownloadDestination;
  /** Set if it differs from `name`. */
  savedName?: string;
  error?: ErrorInfo;
}

interface RestoreTotals {
  /** Of files. */
  counts: Record<RestoreState, number>;
  /** Of files and folders. */
  renamedCount: number;
}

export interface RestoreSummary extends RestoreJob, RestoreTotals {
  /** True if a page of the log was corrupt, so that the outcome of its files is unknown. */
  hasLostEntries: boolean;
}

function createEmptyTotals(): RestoreTotals {
  const counts = { pending: 0, waiting: 0, saved: 0, skipped: 0, failed: 0, cancelled: 0 };
  return { counts, renamedCount: 0 };
}

/** The durable list of a restore's files and of what became of each. */
export class RestoreLog {
  /** `summary` is null when there is no restore. */
  readonly store = createStore<{ summary: RestoreSummary | null }>(() => ({ summary: null }));

  private readonly saved;
  private readonly writer: BatchedWriter;
  private readonly storeUpdate = createThrottle(() => this.updateStore(), SUMMARY_INTERVAL_MS);
  /** Sparse where a page was corrupt, so that every other entry keeps its page. */
  private entries: RestoreEntry[] = [];
  private readonly indexesByFileId = new Map<string, number>();
  private totals = createEmptyTotals();

  constructor(private readonly ports: Ports) {
    this.saved = createPersistedStore(ports.keyValue, 'restore', savedSchema);
    this.writer = new BatchedWriter(ports.keyValue);
  }

  get job(): RestoreJob | null {
    return this.saved.getState().job;
  }

  async load(): Promise<void> {
    await this.saved.load();
    this.clearEntries();
    if (!this.job) return;
    const pages = await readJsonByPrefix<RestoreEntry[]>(this.ports.keyValue, KEY_PREFIX);
    pages.forEach((page, pageIndex) => this.addEntries(Number(pageIndex) * PAGE_LENGTH, page));
    this.storeUpdate.flush();
  }

  /** Replaces any earlier restore. The job is saved last, so a crash leaves all of it or none. */
  async beginJob(job: Omit<RestoreJob, 'fileCount'>, entries: RestoreEntry[]): Promise<void> {
    await this.clearJob();
    for (let start = 0; start < entries.length; start += PAGE_LENGTH) {
      this.addEntries(start, entries.slice(start, start + PAGE_LENGTH));
      await this.savePage(start);
    }
    await this.saved.update({ job: { ...job, fileCount: this.indexesByFileId.size } });
    this.storeUpdate.flush();
  }

  async clearJob(): Promise<void> {
    const { keyValue } = this.ports;
    await this.saved.update({ job: null });
    this.clearEntries();
    this.storeUpdate.flush();
    await this.writer.flush();
    const pageKeys = (await keyValue.listKeys()).filter((key) => key.startsWith(KEY_PREFIX));
    if (pageKeys.length > 0) await keyValue.removeMany(pageKeys);
  }

  listEntries(isMatch: (entry: RestoreEntry) => boolean): RestoreEntry[] {
    return this.entries.filter(isMatch);
  }

  setOutcome(fileId: string, outcome: Pick<RestoreEntry, 'state' | 'savedName' | 'error'>): void {
    const index = this.indexesByFileId.get(fileId) ?? -1;
    const previous = this.entries[index];
    if (!previous || previous.state === outcome.state) return;
    const entry = { ...previous, error: undefined, ...outcome };
    this.entries[index] = entry;
    this.addToTotals(previous, -1);
    this.addToTotals(entry, 1);
    this.storeUpdate.schedule();
    this.savePage(index).catch(this.ports.reportCrash);
  }

  /** Resolves when every outcome is durable and in `store`. */
  flush(): Promise<void> {
    this.storeUpdate.flush();
    return this.writer.flush();
  }

  private clearEntries(): void {
    this.entries = [];
    this.indexesByFileId.clear();
    this.totals = createEmptyTotals();
  }

  private addEntries(startIndex: number, entries: RestoreEntry[]): void {
    entries.forEach((entry, offset) => {
      if (entry.type === 'file') this.indexesByFileId.set(entry.id, startIndex + offset);
      this.entries[startIndex + offset] = entry;
      this.addToTotals(entry, 1);
    });
  }

  private addToTotals({ type, state, savedName }: RestoreEntry, sign: 1 | -1): void {
    if (savedName !== undefined) this.totals.renamedCount += sign;
    if (type === 'file') this.totals.counts[state] += sign;
  }

  private savePage(entryIndex: number): Promise<void> {
    const pageIndex = Math.floor(entryIndex / PAGE_LENGTH);
    const start = pageIndex * PAGE_LENGTH;
    return this.writer.writeJson(KEY_PREFIX + pageIndex, () =>
      this.entries.slice(start, start + PAGE_LENGTH),
    );
  }

  private updateStore(): void {
    const { job, totals } = this;
    const summary = job && {
      ...job,
      counts: { ...totals.counts },
      renamedCount: totals.renamedCount,
      hasLostEntries: this.indexesByFileId.size < job.fileCount,
    };
    this.store.setState({ summary });
  }
}
