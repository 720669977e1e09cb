import { concatArrays, removeItems } from '../../utils/arrays';
import { getOrCreate } from '../../utils/maps';
import { FileLookup } from './file-lookup';
import type { FolderTree } from './folder-tree';
import { ROOT_FOLDER_ID, type FileItem } from './model';
import { FILE_KIND } from './record';
import type { PageFiles, RecordPage } from './record-entry';
import type { RecordStore } from './record-store';

/** A larger group indexes its names as it grows, since doing so on first use would block. */
const MAX_UNINDEXED_FILE_COUNT = 12_000;

/** Recursive totals that leave out whatever was trashed inside the folder. */
export interface FolderStats {
  fileCount: number;
  folderCount: number;
  sizeBytes: number;
}

/** The untrashed files whose records name one folder. */
class FileGroup {
  readonly byName = new FileLookup(
    (file) => file.name,
    () => this.listFiles(),
  );
  /** The totals include the files of these pages, which `listFiles` lacks until they are parsed. */
  readonly unparsedPages: RecordPage[] = [];
  fileCount = 0;
  sizeBytes = 0;

  /** On Hermes, an array is several times faster than a set to fill and to copy. */
  private files: FileItem[] = [];
  /** Still in `files`, until that is next read. */
  private readonly removedFiles = new Set<FileItem>();

  /** In the order in which they were added. Later additions change the returned array. */
  listFiles(): readonly FileItem[] {
    if (this.removedFiles.size > 0) this.compactFiles();
    return this.files;
  }

  /** For a file that the totals already include. */
  appendFile(file: FileItem): void {
    const listedCount = this.files.push(file);
    this.byName.addFile(file);
    if (listedCount === MAX_UNINDEXED_FILE_COUNT) this.byName.buildAtOnce();
  }

  addFile(file: FileItem): void {
    this.appendFile(file);
    this.fileCount++;
    this.sizeBytes += file.sizeBytes;
  }

  removeFile(file: FileItem): void {
    this.removedFiles.add(file);
    this.byName.removeFile(file);
    this.fileCount--;
    this.sizeBytes -= file.sizeBytes;
    if (this.removedFiles.size > this.fileCount) this.compactFiles();
  }

  private compactFiles(): void {
    this.files = removeItems(this.files, this.removedFiles);
    this.removedFiles.clear();
  }
}

const createGroup = () => new FileGroup();

/** Indexes files by folder. A file whose folder is purged or unknown appears in the root. */
export class FolderContents {
  private readonly groupsByFolder = new Map<string, FileGroup>();
  private rootGroups: FileGroup[] | null = null;
  private readonly statsByFolder = new Map<string, FolderStats>();
  private readonly rootedFiles = new WeakMap<FileItem, FileItem>();

  constructor(
    private readonly records: RecordStore,
    private readonly tree: FolderTree,
  ) {
    records.parsedFiles.subscribe((files) => this.appendFiles(files));
  }

  /** Discards whatever was read before the records had loaded. */
  handleLoad(): void {
    this.groupsByFolder.clear();
    for (const page of this.records.listPages(FILE_KIND)) {
      if (Array.isArray(page.files)) {
        page.files.forEach((file) => this.handleFileChange(null, file));
        continue;
      }
      for (const { folderId, fileCount, sizeBytes } of page.files.folderTotals) {
        const group = getOrCreate(this.groupsByFolder, folderId, createGroup);
        group.unparsedPages.push(page);
        group.fileCount += fileCount;
        group.sizeBytes += sizeBytes;
      }
    }
    this.handleFolderChange();
  }

  /** Returns `file` with a `folderId` that exists. */
  resolveFile = (file: FileItem): FileItem => {
    if (this.tree.getFolder(file.folderId)) return file;
    const rootedFile = this.rootedFiles.get(file) ?? { ...file, folderId: ROOT_FOLDER_ID };
    this.rootedFiles.set(file, rootedFile);
    return rootedFile;
  };

  listFiles(folderId: string): FileItem[] {
    const groups = this.listParsedGroups(folderId);
    const ownGroup = this.groupsByFolder.get(folderId);
    return concatArrays(
      groups.map((group) =>
        group === ownGroup ? group.listFiles() : group.listFiles().map(this.resolveFile),
      ),
    );
  }

  findFile(folderId: string, name: string): FileItem | undefined {
    const files = this.listParsedGroups(folderId).flatMap((group) => group.byName.findFiles(name));
    const [file] = files.sort((left, right) => (left.id < right.id ? -1 : 1));
    return file && this.resolveFile(file);
  }

  getStats(folderId: string): FolderStats {
    return getOrCreate(this.statsByFolder, folderId, () => {
      const stats = { fileCount: 0, folderCount: 0, sizeBytes: 0 };
      for (const group of this.listGroups(folderId)) {
        stats.fileCount += group.fileCount;
        stats.sizeBytes += group.sizeBytes;
      }
      for (const subfolder of this.tree.listSubfolders(folderId)) {
        const { fileCount, folderCount, sizeBytes } = this.getStats(subfolder.id);
        stats.fileCount += fileCount;
        stats.folderCount += folderCount + 1;
        stats.sizeBytes += sizeBytes;
      }
      return stats;
    });
  }

  handleFileChange(previous: FileItem | null, next: FileItem | null): void {
    if (previous?.trashedAt === null) this.getGroupForEdit(previous).removeFile(previous);
    if (next?.trashedAt === null) this.getGroupForEdit(next).addFile(next);
  }

  handleFolderChange(): void {
    this.rootGroups = null;
    this.statsByFolder.clear();
  }

  private appendFiles(files: PageFiles): void {
    // Consecutive files usually share a folder, which saves most lookups.
    let last: { folderId: string; group: FileGroup | undefined } | undefined;
    for (const file of files) {
      if (file?.trashedAt !== null) continue;
      const { folderId } = file;
      if (last?.folderId !== folderId)
        last = { folderId, group: this.groupsByFolder.get(folderId) };
      last.group?.appendFile(file);
    }
  }

  private listParsedGroups(folderId: string): FileGroup[] {
    const groups = this.listGroups(folderId);
    for (const { unparsedPages } of groups) {
      for (const page of unparsedPages.splice(0)) this.records.getPageFiles(page);
    }
    return groups;
  }

  private getGroupForEdit(file: FileItem): FileGroup {
    if (this.statsByFolder.size > 0) {
      const path = this.tree.getPath(this.resolveFile(file).folderId);
      for (const folder of path) this.statsByFolder.delete(folder.id);
    }
    if (!this.groupsByFolder.has(file.folderId)) this.rootGroups = null;
    return getOrCreate(this.groupsByFolder, file.folderId, createGroup);
  }

  private listGroups(folderId: string): FileGroup[] {
    if (folderId !== ROOT_FOLDER_ID) {
      const group = this.groupsByFolder.get(folderId);
      return group && this.tree.getFolder(folderId) ? [group] : [];
    }
    this.rootGroups ??= Array.from(this.groupsByFolder)
      .filter(([id]) => id === ROOT_FOLDER_ID || !this.tree.getFolder(id))
      .map(([, group]) => group);
    return this.rootGroups;
  }
}
