import { z } from 'zod';
import type { Ports } from '../../ports';
import { concatArrays } from '../../utils/arrays';
import { CoalescedTask } from '../../utils/coalesced-task';
import { Emitter } from '../../utils/emitter';
import { getOrCreate } from '../../utils/maps';
import { forEachInSlices, yieldIfDue } from '../../utils/time-slicer';
import { createId } from '../common/ids';
import { EMPTY_SUMMARY, summarizeFile, type FileSummary, type RecordTag } from './file-summary';
import { decodeFile, type FileView } from './file-view';
import { LogicalClock } from './logical-clock';
import type { FileItem } from './model';
import { PageCache, type PageContent } from './page-cache';
import { capturePage, parseFiles, parsePage } from './page-format';
import { FILE_KIND, mergeFields, serializeRecord, type Field, type IndexRecord } from './record';
import {
  getEntryJson,
  setEntryJson,
  type PageFiles,
  type PageText,
  type RecordEntry,
  type RecordPage,
} from './record-entry';

const RECORDS_PER_PAGE = 200;

const metadataSchema = z.object({
  cacheId: z.string(),
  sequence: z.int(),
  lastStamp: z.int(),
  storedBytes: z.array(z.tuple([z.string(), z.number()])),
});

export interface RecordChange {
  entry: RecordEntry;
  previousFile: FileItem | null;
  file: FileItem | null;
}

/** Holds every record in memory, numbers each change, and saves changed pages to the cache. */
export class RecordStore {
  readonly changes = new Emitter<RecordChange>();
  /** Emits the files of each loaded page when they are parsed, which is before any of them changes. */
  readonly parsedFiles = new Emitter<PageFiles>();
  readonly clock: LogicalClock;
  /** Replaced when cached records are lost, which invalidates every saved sequence number. */
  cacheId = '';
  /** Counts the changes to records on this device, whether made here or merged. */
  sequence = 0;
  /** The total length of the serialised records, which is also their size in bytes. */
  totalLength = 0;
  storedBytesByAccount = new Map<string, number>();

  private readonly entriesByKind = new Map<string, Map<string, RecordEntry>>();
  private readonly entriesByTag = new Map<RecordTag, Set<RecordEntry>>();
  /** A pool has few distinct summaries, so files with equal ones share one object. */
  private readonly summariesByJson = new Map<string, FileSummary>();
  /** The entry of each change since `load`; the last element has the current `sequence`. */
  private readonly changeLog: RecordEntry[] = [];
  private readonly lastPageByKind = new Map<string, RecordPage>();
  private pages: RecordPage[] = [];
  private dirtyPages = new Set<RecordPage>();
  private readonly cache: PageCache;
  private readonly saveTask = new CoalescedTask(() => this.saveDirtyPages());

  constructor(private readonly ports: Pick<Ports, 'keyValue' | 'clock' | 'crypto'>) {
    this.clock = new LogicalClock(ports.clock);
    this.cache = new PageCache(ports.keyValue);
  }

  /** The value that `sequence` had when the cache was loaded. */
  get loadedSequence(): number {
    return this.sequence - this.changeLog.length;
  }

  /** Does nothing once it has succeeded, and starts afresh after a failure. */
  async load(): Promise<void> {
    if (this.cacheId !== '') return;
    for (const map of [this.entriesByKind, this.entriesByTag, this.lastPageByKind, this.dirtyPages])
      map.clear();
    this.pages = [];
    this.totalLength = 0;

    const saved = await this.cache.loadPages((sections) => this.loadPage(sections));
    const metadata = metadataSchema.safeParse(saved).data;
    this.clock.observeStamp(metadata?.lastStamp ?? 0);
    if (metadata && this.dirtyPages.size === 0) {
      this.cacheId = metadata.cacheId;
      this.sequence = metadata.sequence;
      this.storedBytesByAccount = new Map(metadata.storedBytes);
      return;
    }
    this.storedBytesByAccount.clear();
    for (const kind of this.entriesByKind.keys()) {
      await this.forEachEntryInSlices(kind, ({ id, sequence }) => {
        this.sequence = Math.max(this.sequence, sequence);
        if (kind === FILE_KIND) this.countStoredBytes(this.readFile(id), 1);
      });
    }
    this.cacheId = createId(this.ports.crypto);
  }

  flush(): Promise<void> {
    return this.saveTask.requestRun();
  }

  getEntries(kind: string): Map<string, RecordEntry> {
    return getOrCreate(this.entriesByKind, kind, () => new Map());
  }

  /** Every record as it is now, without copying any. */
  captureTexts(): PageText[] {
    return this.pages.map(({ text }) => text);
  }

  listPages(kind: string): RecordPage[] {
    return this.pages.filter((page) => page.kind === kind);
  }

  /** Files whose cached form is damaged are derived from their records again. */
  getPageFiles(page: RecordPage): PageFiles {
    if (Array.isArray(page.files)) return page.files;
    const deriveFile = ({ id }: RecordEntry) =>
      page.kind === FILE_KIND ? this.readFile(id).file : null;
    const files = parseFiles(page, page.files.json) ?? page.entries.map(deriveFile);
    page.files = files;
    this.parsedFiles.emit(files);
    return files;
  }

  getEntryFile({ page, index }: RecordEntry): FileItem | null {
    return this.getPageFiles(page)[index] ?? null;
  }

  /** Does not block the event loop. Misses the pages that are created meanwhile. */
  async forEachPageInSlices(kind: string, visitPage: (page: RecordPage) => void): Promise<void> {
    for (const page of this.listPages(kind)) {
      await yieldIfDue(this.ports.clock);
      visitPage(page);
    }
  }

  /** Does not block the event loop. May miss the entries that are created meanwhile. */
  forEachEntryInSlices(kind: string, visitEntry: (entry: RecordEntry) => void): Promise<void> {
    return this.forEachPageInSlices(kind, ({ entries }) => {
      for (const entry of entries) visitEntry(entry);
    });
  }

  getTaggedEntries(tag: RecordTag): Set<RecordEntry> {
    return getOrCreate(this.entriesByTag, tag, () => new Set());
  }

  /** The entry of each change after `sequence`, which must be at least `loadedSequence`. */
  listEntriesSince(sequence: number): RecordEntry[] {
    return this.changeLog.slice(sequence - this.loadedSequence);
  }

  /** Visits each entry that has changed after `sequence` once, without blocking the event loop. */
  forEachEntrySince(sequence: number, visitEntry: (entry: RecordEntry) => void): Promise<void> {
    const candidates =
      sequence >= this.loadedSequence
        ? this.listEntriesSince(sequence)
        : concatArrays(this.pages.map(({ entries }) => entries));
    const visitedEntries = new Set<RecordEntry>();
    return forEachInSlices(this.ports.clock, candidates, (entry) => {
      if (entry.sequence <= sequence || visitedEntries.has(entry)) return;
      visitedEntries.add(entry);
      visitEntry(entry);
    });
  }

  readFields(kind: string, id: string): Field[] {
    const entry = this.getEntries(kind).get(id);
    return entry ? (JSON.parse(getEntryJson(entry)) as IndexRecord)[2] : [];
  }

  readFile(fileId: string): FileView {
    return decodeFile(fileId, this.readFields(FILE_KIND, fileId));
  }

  /** True if merging the record would change nothing. */
  containsRecord([kind, id, fields]: IndexRecord): boolean {
    const storedFields = this.readFields(kind, id);
    return JSON.stringify(mergeFields(storedFields, fields)) === JSON.stringify(storedFields);
  }

  /** A local edit is a merge of newly stamped fields. */
  mergeRecord([kind, id, incomingFields]: IndexRecord): RecordEntry {
    for (const field of incomingFields) this.clock.observeStamp(field[1]);
    const previousFields = this.readFields(kind, id);
    return this.writeRecord(
      [kind, id, mergeFields(previousFields, incomingFields)],
      previousFields,
    );
  }

  /** Discards the record's fields on this device only. Merging the empty record changes nothing. */
  clearRecord(kind: string, id: string): void {
    this.writeRecord([kind, id, []], this.readFields(kind, id));
  }

  private writeRecord([kind, id, fields]: IndexRecord, previousFields: Field[]): RecordEntry {
    const json = serializeRecord([kind, id, fields]);
    const entry = getOrCreate(this.getEntries(kind), id, () => this.createEntry(kind, id));
    const previousJson = getEntryJson(entry);
    if (previousJson === json) return entry;

    const previousFile = this.getEntryFile(entry);
    const view = kind === FILE_KIND ? decodeFile(id, fields) : null;
    this.totalLength += json.length - previousJson.length;
    setEntryJson(entry, json);
    entry.sequence = ++this.sequence;
    this.changeLog.push(entry);
    this.dirtyPages.add(entry.page);
    const file = view?.file ?? null;
    if (view) {
      this.setFile(entry, file);
      this.setSummary(entry, summarizeFile(view));
      if (previousFile) this.countStoredBytes(decodeFile(id, previousFields), -1);
      this.countStoredBytes(view, 1);
    }
    this.changes.emit({ entry, previousFile, file });

    // A device that has not yet seen a version move still edits it under its former file.
    view?.ownerIds.forEach((ownerId, versionId) => {
      const versionFields = fields.filter(([key]) => key.split('/')[1] === versionId);
      if (ownerId !== id) this.mergeRecord([FILE_KIND, ownerId, versionFields]);
    });
    return entry;
  }

  private setFile({ page, index }: RecordEntry, file: FileItem | null): void {
    this.getPageFiles(page)[index] = file;
    if (!file) return;
    const { upperBounds } = page;
    upperBounds.createdAt = Math.max(upperBounds.createdAt, file.createdAt);
    upperBounds.sizeBytes = Math.max(upperBounds.sizeBytes, file.sizeBytes);
  }

  private setSummary(entry: RecordEntry, summary: FileSummary): void {
    for (const tag of entry.summary.tags) {
      if (!summary.tags.includes(tag)) this.getTaggedEntries(tag).delete(entry);
    }
    entry.summary = getOrCreate(this.summariesByJson, JSON.stringify(summary), () => summary);
    for (const tag of summary.tags) this.getTaggedEntries(tag).add(entry);
  }

  private countStoredBytes(view: FileView, sign: 1 | -1): void {
    for (const chunk of concatArrays(view.versions.map(({ version }) => version.chunks))) {
      for (const { accountId } of chunk.replicas) {
        const storedBytes = this.storedBytesByAccount.get(accountId) ?? 0;
        this.storedBytesByAccount.set(accountId, storedBytes + sign * chunk.storedBytes);
      }
    }
  }

  /** New records share the last page, so a burst of uploads rewrites only that one. */
  private createEntry(kind: string, id: string): RecordEntry {
    const lastPage = this.lastPageByKind.get(kind);
    const hasRoom = lastPage !== undefined && lastPage.entries.length < RECORDS_PER_PAGE;
    const page = hasRoom ? lastPage : this.createPage(kind);
    const index = page.entries.length;
    const entry = { id, page, index, sequence: 0, summary: EMPTY_SUMMARY };
    this.getPageFiles(page).push(null);
    page.entries.push(entry);
    return entry;
  }

  private createPage(kind: string): RecordPage {
    const upperBounds = { createdAt: 0, sizeBytes: 0 };
    return this.addPage({
      index: this.pages.length,
      kind,
      entries: [],
      text: [],
      files: [],
      upperBounds,
    });
  }

  private addPage(page: RecordPage): RecordPage {
    this.pages.push(page);
    this.lastPageByKind.set(page.kind, page);
    return page;
  }

  private loadPage([headerJson = '', filesJson = '', joinedText = '']: string[]): void {
    const page = parsePage(this.pages.length, headerJson, filesJson, joinedText);
    if (!page) {
      this.dirtyPages.add(this.createPage(FILE_KIND));
      return;
    }
    this.addPage(page);
    this.totalLength += joinedText.length;
    const entries = this.getEntries(page.kind);
    for (const entry of page.entries) {
      entries.set(entry.id, entry);
      for (const tag of entry.summary.tags) this.getTaggedEntries(tag).add(entry);
    }
  }

  private async saveDirtyPages(): Promise<void> {
    const pages = this.dirtyPages;
    if (pages.size === 0) return;
    this.dirtyPages = new Set();
    const contents = Array.from(pages, (page): PageContent => [
      page.index,
      capturePage(page, this.getPageFiles(page)),
    ]);
    try {
      await this.cache.savePages(contents, {
        cacheId: this.cacheId,
        sequence: this.sequence,
        lastStamp: this.clock.lastStamp,
        storedBytes: Array.from(this.storedBytesByAccount),
      });
    } catch (error) {
      for (const page of pages) this.dirtyPages.add(page);
      throw error;
    }
  }
}
