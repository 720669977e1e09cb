import type { ZodType } from 'zod';
import type { Ports } from '../../ports';
import { concatArrays } from '../../utils/arrays';
import { Emitter } from '../../utils/emitter';
import { getOrCreate } from '../../utils/maps';
import { yieldIfDue } from '../../utils/time-slicer';
import { createFlag, createReplicaFields, encodeReplica, getReplicaPath } from './file-fields';
import { FileLookup } from './file-lookup';
import { EMPTY_SUMMARY, type FileSummary, type RecordTag } from './file-summary';
import { FolderContents, type FolderStats } from './folder-contents';
import { FolderTree } from './folder-tree';
import {
  ROOT_FOLDER_ID,
  type Chunk,
  type ChunkRef,
  type FileItem,
  type Folder,
  type ItemRef,
  type Replica,
  type Version,
} from './model';
import { MovedVersions } from './moved-versions';
import { createUniqueName, sanitizeName } from './names';
import { PurgedHashes } from './purged-hashes';
import { FILE_KIND, FOLDER_KIND, type Field } from './record';
import { RecordStore, type RecordChange } from './record-store';
import { Table } from './table';
import { recordVersion, type AddVersionRequest } from './versions';
import { cacheNameKeys } from './warm-up';

const FLUSH_DELAY_MS = 200;
const MAX_PARSED_FILE_COUNT = 1000;
/** Rewriting as many records takes under 10 ms on Hermes. */
const MUTATIONS_PER_CHANGE = 25;

export interface CatalogChange {
  fileIds: string[];
  folderIds: string[];
}

/**
 * The pool's folders, files and shared tables. Reads and mutations are synchronous and in memory.
 * Returned objects are immutable, and files and folders keep their identity until they change.
 */
export class Catalog {
  readonly changes = new Emitter<CatalogChange>();
  /** Increases whenever a file or folder changes. */
  revision = 0;
  /** The stored form, for this directory and for the services that publish the index. */
  readonly records: RecordStore;
  readonly tree: FolderTree;
  readonly movedVersions: MovedVersions;

  private readonly contents: FolderContents;
  private readonly filesByHash = new FileLookup(
    (file) => file.sha256,
    () => this.listStoredFiles(),
  );
  private fileParsing: Promise<void> | undefined;
  private lookupBuild: Promise<void> | undefined;
  private readonly versionsByFile = new Map<string, Version[]>();
  private readonly purgedHashes: PurgedHashes;
  private readonly tables = new Map<string, Table<object>>();
  private pendingChange: { fileIds: Set<string>; folderIds: Set<string> } | null = null;
  private flushTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(readonly ports: Pick<Ports, 'keyValue' | 'clock' | 'crypto' | 'reportCrash'>) {
    this.records = new RecordStore(ports);
    this.tree = new FolderTree(this.records);
    this.movedVersions = new MovedVersions(this.records);
    this.contents = new FolderContents(this.records, this.tree);
    this.purgedHashes = new PurgedHashes(this.records);
    this.records.changes.subscribe((change) => this.handleRecordChange(change));
  }

  /** Must finish before any file or folder is read and before anything is changed. */
  async load(): Promise<void> {
    await this.records.load();
    await this.tree.load();
    this.contents.handleLoad();
    this.revision++;
    this.tables.forEach((table) => table.handleLoad());
  }

  start(): void {
    this.prepareFiles()
      .then(() => cacheNameKeys(this))
      .catch(this.ports.reportCrash);
  }

  /** Parses every page's files. Until it resolves, a read blocks to parse the pages that it needs. */
  prepareFiles(): Promise<void> {
    const { records } = this;
    this.fileParsing ??= records.forEachPageInSlices(FILE_KIND, (page) =>
      records.getPageFiles(page),
    );
    return this.fileParsing;
  }

  /** Resolves when every earlier mutation is durable locally. Concurrent calls share one write. */
  flush(): Promise<void> {
    clearTimeout(this.flushTimer);
    this.flushTimer = undefined;
    return this.records.flush();
  }

  getFile(fileId: string): FileItem | undefined {
    const file = this.getStoredFile(fileId);
    return file ? this.contents.resolveFile(file) : undefined;
  }

  getFolder(folderId: string): Folder | undefined {
    return this.tree.getFolder(folderId);
  }

  getItem({ type, id }: ItemRef): FileItem | Folder | undefined {
    return type === 'file' ? this.getFile(id) : this.getFolder(id);
  }

  getSummary(fileId: string): FileSummary {
    return this.records.getEntries(FILE_KIND).get(fileId)?.summary ?? EMPTY_SUMMARY;
  }

  /** Includes trashed and system files. */
  listTaggedFiles(tag: RecordTag): FileItem[] {
    const files: FileItem[] = [];
    this.records.getTaggedEntries(tag).forEach((entry) => {
      const file = this.records.getEntryFile(entry);
      if (file) files.push(this.contents.resolveFile(file));
    });
    return files;
  }

  /** Without the files that were themselves trashed. A file that changes moves to the end. */
  listFiles(folderId: string): FileItem[] {
    return this.contents.listFiles(folderId);
  }

  /** Every file that has a version, including trashed and system files. */
  listAllFiles(): FileItem[] {
    return this.listStoredFiles().map(this.contents.resolveFile);
  }

  /** Visits the records of `listAllFiles` without blocking. A `folderId` may name no folder. */
  forEachFileInSlices(visitFile: (file: FileItem) => void): Promise<void> {
    return this.records.forEachPageInSlices(FILE_KIND, (page) => {
      for (const file of this.records.getPageFiles(page)) if (file) visitFile(file);
    });
  }

  getFolderStats(folderId: string): FolderStats {
    return this.contents.getStats(folderId);
  }

  /** `fileCount` and `totalBytes` cover live files; `recordCount` covers every file ever added. */
  getTotals(): { recordCount: number; fileCount: number; totalBytes: number } {
    const { fileCount, sizeBytes } = this.getFolderStats(ROOT_FOLDER_ID);
    return {
      recordCount: this.records.getEntries(FILE_KIND).size,
      fileCount,
      totalBytes: sizeBytes,
    };
  }

  /** True once any file has been added, even if it has since been purged. */
  hasFiles(): boolean {
    return this.records.getEntries(FILE_KIND).size > 0;
  }

  /** Includes the trash, old versions and system files. */
  getStoredBytes(accountId: string): number {
    return this.records.storedBytesByAccount.get(accountId) ?? 0;
  }

  /** True when the folder exists and neither it nor an ancestor is trashed. */
  isFolderWritable(folderId: string): boolean {
    const path = this.tree.getPath(folderId);
    return path.length > 0 && path.every((folder) => folder.trashedAt === null);
  }

  isFileTrashed(file: FileItem): boolean {
    return file.trashedAt !== null || !this.isFolderWritable(file.folderId);
  }

  /** A live file is not trashed, is under no trashed folder and is not a system file. */
  isFileLive(file: FileItem): boolean {
    return file.trashedAt === null && this.tree.isLive(file.folderId);
  }

  isPurged(fileId: string): boolean {
    return this.getStoredFile(fileId) === null;
  }

  hasPurgedContent(sha256: string): boolean {
    return this.purgedHashes.hasHash(sha256);
  }

  findFileByName(folderId: string, name: string): FileItem | undefined {
    return this.contents.findFile(folderId, sanitizeName(name));
  }

  findFolderByName(parentId: string, name: string): Folder | undefined {
    return this.tree.findSubfolder(parentId, sanitizeName(name));
  }

  /** Await this before a lookup by hash, the first of which otherwise indexes the whole pool. */
  prepareLookups(): Promise<void> {
    this.lookupBuild ??= this.buildLookups();
    return this.lookupBuild;
  }

  /** The hash of each content that more than one file has, including trashed and system files. */
  listSharedHashes(): string[] {
    return this.filesByHash.listSharedKeys();
  }

  /** Matches current versions, including those of trashed and system files. */
  findFilesByHash(sha256: string): FileItem[] {
    return this.filesByHash.findFiles(sha256).map(this.contents.resolveFile);
  }

  /** True if a file or folder in `folderId` has exactly `name`. */
  isNameTaken(folderId: string, name: string): boolean {
    return Boolean(
      this.contents.findFile(folderId, name) ?? this.tree.findSubfolder(folderId, name),
    );
  }

  /** Numbers `name` if it is taken. */
  getUniqueName(folderId: string, name: string, type: 'file' | 'folder'): string {
    return createUniqueName(name, type, (candidate) => this.isNameTaken(folderId, candidate));
  }

  /** The current version first. */
  getVersions(fileId: string): Version[] {
    if (this.versionsByFile.size > MAX_PARSED_FILE_COUNT) this.versionsByFile.clear();
    return getOrCreate(this.versionsByFile, fileId, () =>
      this.records.readFile(fileId).versions.map(({ version }) => version),
    );
  }

  getVersion(fileId: string, versionId: string): Version | undefined {
    return this.getVersions(fileId).find(({ id }) => id === versionId);
  }

  getChunk(ref: ChunkRef): Chunk | undefined {
    return this.getVersion(ref.fileId, ref.versionId)?.chunks[ref.chunkIndex];
  }

  /**
   * Records a finished upload, idempotently by `version.id`. Stored bytes are never refused: a
   * taken name is numbered, a deleted folder falls back to the root, a trashed file is restored,
   * and a purged file is succeeded by a new one.
   */
  addVersion(request: AddVersionRequest): FileItem {
    return this.batchChanges(() => recordVersion(this, request));
  }

  /** If the version is gone, the replica is queued for remote deletion. */
  addReplica(ref: ChunkRef, replica: Replica): void {
    this.writeFields(FILE_KIND, ref.fileId, createReplicaFields(ref, replica));
  }

  updateReplica(
    ref: ChunkRef,
    replicaId: string,
    { state, checkedAt }: Partial<Pick<Replica, 'state' | 'checkedAt'>>,
  ): void {
    const replica = this.getChunk(ref)?.replicas.find(({ id }) => id === replicaId);
    if (!replica) return;
    const path = getReplicaPath(ref, replicaId);
    const values: Record<string, unknown> = {};
    if (state !== undefined && state !== replica.state) values[`state/${path}`] = state;
    if (checkedAt !== undefined && checkedAt !== replica.checkedAt) {
      values[`replica/${path}`] = encodeReplica({ ...replica, checkedAt });
    }
    this.writeValues(FILE_KIND, ref.fileId, values);
  }

  /** Queues the replica for remote deletion. A chunk's last stored replica stays until it has another. */
  removeReplica(ref: ChunkRef, replicaId: string): void {
    const flag = createFlag(`removed/${getReplicaPath(ref, replicaId)}`);
    this.writeFields(FILE_KIND, ref.fileId, [flag]);
  }

  /** Applies to every version of the file. */
  setRequiredCopies(fileId: string, copies: number): void {
    const versions = this.getVersions(fileId).filter(
      (version) => version.requiredCopies !== copies,
    );
    const values = Object.fromEntries(versions.map(({ id }) => [`copies/${id}`, copies]));
    this.writeValues(FILE_KIND, fileId, values);
  }

  /** Every caller of one `name` must pass the same schema. */
  getTable<T extends object>(name: string, schema: ZodType<T>): Table<T> {
    return getOrCreate(
      this.tables,
      name,
      () => new Table<object>(this.records, name, schema),
    ) as Table<T>;
  }

  writeFields(kind: string, id: string, fields: Field[]): void {
    if (fields.length > 0) this.batchChanges(() => this.records.mergeRecord([kind, id, fields]));
  }

  /** Writes each of `values` as a field with a new stamp. */
  writeValues(kind: string, id: string, values: Record<string, unknown>): void {
    const stamp = this.records.clock.createStamp();
    const fields = Object.entries(values).map(([key, value]): Field => [key, stamp, value]);
    this.writeFields(kind, id, fields);
  }

  /** Emits the mutations that `mutate` makes as one change. */
  batchChanges<T>(mutate: () => T): T {
    if (this.pendingChange) return mutate();
    const change = { fileIds: new Set<string>(), folderIds: new Set<string>() };
    this.pendingChange = change;
    try {
      return mutate();
    } finally {
      this.pendingChange = null;
      if (change.fileIds.size + change.folderIds.size > 0) {
        this.changes.emit({ fileIds: [...change.fileIds], folderIds: [...change.folderIds] });
      }
    }
  }

  /** Applies `mutate` to any number of items without blocking. The first few are applied at once. */
  async mutateEach<T>(items: readonly T[], mutate: (item: T) => void): Promise<void> {
    for (let start = 0; start < items.length; start += MUTATIONS_PER_CHANGE) {
      if (start > 0) await yieldIfDue(this.ports.clock);
      this.batchChanges(() => items.slice(start, start + MUTATIONS_PER_CHANGE).forEach(mutate));
    }
  }

  private async buildLookups(): Promise<void> {
    await this.filesByHash.buildInSlices((visitFile) => this.forEachFileInSlices(visitFile));
    await this.purgedHashes.buildInSlices(this.ports.clock);
  }

  /** Null for a purged file. A `folderId` may name no folder. */
  private getStoredFile(fileId: string): FileItem | null | undefined {
    const entry = this.records.getEntries(FILE_KIND).get(fileId);
    return entry && this.records.getEntryFile(entry);
  }

  private listStoredFiles(): FileItem[] {
    const { records } = this;
    const files = concatArrays(
      records.listPages(FILE_KIND).map((page) => records.getPageFiles(page)),
    );
    return files.filter((file) => file !== null);
  }

  private handleRecordChange({ entry, previousFile, file }: RecordChange): void {
    this.flushTimer ??= setTimeout(
      () => this.flush().catch(this.ports.reportCrash),
      FLUSH_DELAY_MS,
    );
    if (entry.page.kind === FOLDER_KIND) {
      this.tree.handleFolderChange(entry.id);
      this.contents.handleFolderChange();
      this.pendingChange?.folderIds.add(entry.id);
      this.revision++;
    } else if (entry.page.kind === FILE_KIND) {
      this.contents.handleFileChange(previousFile, file);
      if (previousFile) this.filesByHash.removeFile(previousFile);
      if (file) this.filesByHash.addFile(file);
      this.versionsByFile.delete(entry.id);
      this.purgedHashes.handleFileChange(entry);
      this.pendingChange?.fileIds.add(entry.id);
      this.revision++;
    }
  }
}
