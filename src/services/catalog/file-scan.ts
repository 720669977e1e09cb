import { CoalescedTask } from '../../utils/coalesced-task';
import { Emitter } from '../../utils/emitter';
import { getOrCreate } from '../../utils/maps';
import { forEachInSlices } from '../../utils/time-slicer';
import type { Catalog } from './catalog';
import type { FileSummary } from './file-summary';
import type { FileItem, Version } from './model';
import { FILE_KIND } from './record';
import type { RecordEntry } from './record-entry';

interface ScanRules<T> {
  /** The accounts that the values depend on. Every file is scanned again when they change. */
  listAccountIds(): string[];
  /** False if the file certainly has no value, so that its record need not be parsed. */
  isCandidate(summary: FileSummary, accountIds: string[]): boolean;
  /** `versions` has the current version first. */
  deriveValue(fileId: string, versions: [Version, ...Version[]], accountIds: string[]): T | null;
}

export interface FileGroup {
  files: FileItem[];
  sizeBytes: number;
}

export const EMPTY_FILE_GROUP: FileGroup = { files: [], sizeBytes: 0 };

function addToGroups<K>(groups: Map<K, FileGroup>, keys: readonly K[], file: FileItem): void {
  for (const key of keys) {
    const group = getOrCreate(groups, key, () => ({ files: [], sizeBytes: 0 }));
    group.files.push(file);
    group.sizeBytes += file.sizeBytes;
  }
}

/** Puts each live file into the group of each key of its summary. Parses no record. */
export async function groupLiveFilesBySummary<K>(
  catalog: Catalog,
  listKeys: (summary: FileSummary) => readonly K[],
): Promise<Map<K, FileGroup>> {
  const groups = new Map<K, FileGroup>();
  const keysBySummary = new Map<FileSummary, readonly K[]>();
  await catalog.records.forEachEntryInSlices(FILE_KIND, ({ id, summary }) => {
    const keys = getOrCreate(keysBySummary, summary, () => listKeys(summary));
    const file = keys.length > 0 && catalog.getFile(id);
    if (file && catalog.isFileLive(file)) addToGroups(groups, keys, file);
  });
  return groups;
}

/** A value derived from each file's replicas. A refresh parses only the records that have changed. */
export class FileScan<T> {
  /** By file id, as of the latest refresh. Includes trashed and system files. */
  readonly values = new Map<string, T>();
  /** Fires with the file's id whenever a value is derived. */
  readonly changes = new Emitter<string>();

  private readonly task = new CoalescedTask(() => this.scanChangedFiles());
  private scannedSequence = 0;
  private scannedAccountsKey: string | null = null;

  constructor(
    private readonly catalog: Catalog,
    private readonly rules: ScanRules<T>,
  ) {}

  refreshValues(): Promise<void> {
    return this.task.requestRun();
  }

  /** Refreshes, then puts each live file into the group of each key of its value. */
  async groupLiveFiles<K>(listKeys: (value: T) => readonly K[]): Promise<Map<K, FileGroup>> {
    const { catalog } = this;
    await this.refreshValues();
    const groups = new Map<K, FileGroup>();
    await forEachInSlices(catalog.ports.clock, Array.from(this.values.keys()), (fileId) => {
      const file = catalog.getFile(fileId);
      const value = this.values.get(fileId);
      if (!file || value === undefined || !catalog.isFileLive(file)) return;
      addToGroups(groups, listKeys(value), file);
    });
    return groups;
  }

  private async scanChangedFiles(): Promise<void> {
    const { records } = this.catalog;
    const { sequence } = records;
    const accountIds = this.rules.listAccountIds().sort();
    const scanEntry = (entry: RecordEntry) => {
      if (entry.page.kind === FILE_KIND) this.scanFile(entry, accountIds);
    };
    await (accountIds.join() === this.scannedAccountsKey
      ? records.forEachEntrySince(this.scannedSequence, scanEntry)
      : records.forEachEntryInSlices(FILE_KIND, scanEntry));
    this.scannedSequence = sequence;
    this.scannedAccountsKey = accountIds.join();
  }

  private scanFile(entry: RecordEntry, accountIds: string[]): void {
    const isCandidate = this.rules.isCandidate(entry.summary, accountIds);
    const [current, ...older] = isCandidate ? this.catalog.getVersions(entry.id) : [];
    const value = current
      ? this.rules.deriveValue(entry.id, [current, ...older], accountIds)
      : null;
    if (value === null) {
      this.values.delete(entry.id);
    } else {
      this.values.set(entry.id, value);
      this.changes.emit(entry.id);
    }
  }
}
