import { z } from 'zod';
import type { Ports } from '../../ports';
import { CoalescedTask } from '../../utils/coalesced-task';
import { Emitter } from '../../utils/emitter';
import { parseJson } from '../../utils/json';
import { getOrCreate } from '../../utils/maps';
import { createId } from '../common/ids';
import { createTimeSlicer } from '../common/time-slicer';
import { decodeFile, type FileView } from './file-view';
import { LogicalClock } from './logical-clock';
import type { FileItem } from './model';
import { PageCache } from './page-cache';
import { FILE_KIND, mergeFields, serializeRecord, type Field, type IndexRecord } from './record';
import {
  decodeFileRow,
  encodeEntryRow,
  listTags,
  RECORD_TAGS,
  type EntryRow,
  type RecordEntry,
  type RecordPage,
  type RecordTag,
} from './record-entry';

const RECORDS_PER_PAGE = 200;

const metadataSchema = z.object({
  cacheId: z.string(),
  sequence: z.int(),
  lastStamp: z.int(),
  storedBytes: z.array(z.tuple([z.string(), z.number()])),
});

// Validating each row would take longer than the rest of opening the pool.
const pageSchema = z.tuple([z.string(), z.custom<EntryRow[]>(Array.isArray)]);

/** Holds every record in memory, numbers each change, and saves changed pages to the cache. */
export class RecordStore {
  readonly changes = new Emitter<{ entry: RecordEntry; previousFile: FileItem | null }>();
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
  private readonly tagsByFileId = new Map<string, RecordTag[]>();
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
    this.tagsByFileId.clear();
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
    this.cacheId = createId(this.ports.crypto);
    for (const { id, page, sequence } of this.listEntries()) {
      this.sequence = Math.max(this.sequence, sequence);
      if (page.kind === FILE_KIND) this.countStoredBytes(this.readFile(id), 1);
    }
  }

  flush(): Promise<void> {
    return this.saveTask.requestRun();
  }

  getEntries(kind: string): Map<string, RecordEntry> {
    return getOrCreate(this.entriesByKind, kind, () => new Map());
  }

  listEntries(): RecordEntry[] {
    const all: RecordEntry[] = [];
    for (const kind of this.entriesByKind.keys())
      this.forEachEntry(kind, (entry) => all.push(entry));
    return all;
  }

  /** On Hermes, faster than iterating over `getEntries`. */
  forEachEntry(kind: string, visitEntry: (entry: RecordEntry) => void): void {
    for (const page of this.pages) {
      if (page.kind === kind) for (const entry of page.entries) visitEntry(entry);
    }
  }

  /** Does not block the event loop. May miss the entries that are created meanwhile. */
  async forEachEntryInSlices(kind: string, visitEntry: (entry: RecordEntry) => void) {
    const yieldIfDue = createTimeSlicer(this.ports.clock);
    for (const page of this.pages.filter((candidate) => candidate.kind === kind)) {
      await yieldIfDue();
      for (const entry of page.entries) visitEntry(entry);
    }
  }

  getTaggedEntries(tag: RecordTag): Set<RecordEntry> {
    return getOrCreate(this.entriesByTag, tag, () => new Set());
  }

  /** The entries that changed after `sequence`, the least recently changed first. */
  listEntriesSince(sequence: number): RecordEntry[] {
    const logIndex = sequence - this.loadedSequence;
    if (logIndex >= 0) {
      const isLatestChange = (entry: RecordEntry, index: number) =>
        entry.sequence === sequence + index + 1;
      return this.changeLog.slice(logIndex).filter(isLatestChange);
    }
    return this.listEntries()
      .filter((entry) => entry.sequence > sequence)
      .sort((left, right) => left.sequence - right.sequence);
  }

  readFields(kind: string, id: string): Field[] {
    const entry = this.getEntries(kind).get(id);
    return entry ? (JSON.parse(entry.json) as IndexRecord)[2] : [];
  }

  readFile(fileId: string): FileView {
    return decodeFile(fileId, this.readFields(FILE_KIND, fileId));
  }

  /** The only way that a record changes: a local edit is a merge of newly stamped fields. */
  mergeRecord([kind, id, incomingFields]: IndexRecord): RecordEntry {
    for (const field of incomingFields) this.clock.observeStamp(field[1]);
    const previousFields = this.readFields(kind, id);
    const fields = mergeFields(previousFields, incomingFields);
    const json = serializeRecord([kind, id, fields]);
    const entry = getOrCreate(this.getEntries(kind), id, () => this.createEntry(kind, id));
    if (entry.json === json) return entry;

    const previousFile = entry.file;
    const view = kind === FILE_KIND ? decodeFile(id, fields) : null;
    this.totalLength += json.length - entry.json.length;
    entry.json = json;
    entry.sequence = ++this.sequence;
    this.changeLog.push(entry);
    this.dirtyPages.add(entry.page);
    if (view) {
      entry.file = view.file;
      this.setTags(entry, listTags(view));
      if (previousFile) this.countStoredBytes(decodeFile(id, previousFields), -1);
      this.countStoredBytes(view, 1);
    }
    this.changes.emit({ entry, previousFile });

    // A device that has not yet seen a version move still edits it under its former file.
    view?.ownerIds.forEach((ownerId, versionId) => {
      const versionFields = fields.filter(([key]) => key.split('/')[1] === versionId);
      if (ownerId !== id) this.mergeRecord([FILE_KIND, ownerId, versionFields]);
    });
    return entry;
  }

  private setTags(entry: RecordEntry, tags: RecordTag[]): void {
    for (const tag of RECORD_TAGS) {
      if (tags.includes(tag)) this.getTaggedEntries(tag).add(entry);
      else this.getTaggedEntries(tag).delete(entry);
    }
    if (tags.length > 0) this.tagsByFileId.set(entry.id, tags);
    else this.tagsByFileId.delete(entry.id);
  }

  private countStoredBytes(view: FileView, sign: 1 | -1): void {
    for (const chunk of view.versions.flatMap(({ version }) => version.chunks)) {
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
    const entry = { id, json: '', sequence: 0, file: null, page };
    page.entries.push(entry);
    return entry;
  }

  private createPage(kind: string): RecordPage {
    const page = { index: this.pages.length, kind, entries: [] };
    this.pages.push(page);
    this.lastPageByKind.set(kind, page);
    return page;
  }

  /** The records follow one another in `recordsText`, since slicing is much faster than parsing. */
  private loadPage([rowsJson = '', recordsText = '']: string[]): void {
    const parsed = pageSchema.safeParse(parseJson(rowsJson));
    if (!parsed.success) {
      this.dirtyPages.add(this.createPage(FILE_KIND));
      return;
    }
    const [kind, rows] = parsed.data;
    const page = this.createPage(kind);
    const entries = this.getEntries(kind);
    let file: FileItem | null = null;
    let offset = 0;
    rows.forEach((row) => {
      file = row[3] && decodeFileRow(row[0], row[3], file);
      const json = recordsText.slice(offset, offset + row[1]);
      offset += json.length;
      const entry = { id: row[0], json, sequence: row[2], file, page };
      entries.set(entry.id, entry);
      page.entries.push(entry);
      if (row[4]) this.setTags(entry, row[4]);
    });
    this.totalLength += offset;
  }

  /** All pages are captured at one instant, so the slow part is left to the returned function. */
  private capturePage({ index, kind, entries }: RecordPage): [number, () => string[]] {
    const hasTags = kind === FILE_KIND && this.tagsByFileId.size > 0;
    const captured = entries.map(({ id, json, sequence, file }) => {
      const tags = hasTags ? this.tagsByFileId.get(id) : undefined;
      return { id, json, sequence, file, tags };
    });
    const serialize = () => [
      JSON.stringify([kind, captured.map((entry) => encodeEntryRow(entry, entry.tags))]),
      // On Hermes, `join` would give a UTF-16 string of twice the size.
      captured.reduce((text, { json }) => text + json, ''),
    ];
    return [index, serialize];
  }

  private async saveDirtyPages(): Promise<void> {
    const pages = this.dirtyPages;
    if (pages.size === 0) return;
    this.dirtyPages = new Set();
    const contents = Array.from(pages, (page) => this.capturePage(page));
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
