import { concatArrays, removeItems } from '../../utils/arrays';
import { getOrCreate } from '../../utils/maps';
import { FileLookup } from './file-lookup';
import type { FolderTree } from './folder-tree';
import { ROOT_FOLDER_ID, type FileItem } from './model';
import { FILE_KIND } from './record';
import type { RecordStore } from './record-store';

/** A larger group indexes its names as it grows, since doing so on first use would block. */
const MAX_UNINDEXED_FILE_COUNT = 12_000;

/** Recursive totals that leave out whatever was trashed inside the folder. */
export interface FolderStats {
  fileCount: number;
  folderCount: number;
  sizeBytes: number;
}

export type UpperBounds = Pick<FileItem, 'createdAt' | 'sizeBytes'>;

/** The untrashed files whose records name one folder. */
class FileGroup {
  readonly byName = new FileLookup(
    (file) => file.name,
    () => this.listFiles(),
  );
  /** Removing a file does not lower them. */
  readonly upperBounds: UpperBounds = { createdAt: -Infinity, sizeBytes: -Infinity };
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

  addFile(file: FileItem): void {
    const { upperBounds } = this;
    if (file.createdAt > upperBounds.createdAt) upperBounds.createdAt = file.createdAt;
    if (file.sizeBytes > upperBounds.sizeBytes) upperBounds.sizeBytes = file.sizeBytes;
    this.files.push(file);
    this.byName.addFile(file);
    this.fileCount++;
    this.sizeBytes += file.sizeBytes;
    if (this.fileCount === MAX_UNINDEXED_FILE_COUNT) this.byName.buildAtOnce();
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
  ) {}

  /** Groups the loaded records. None may change until it resolves. */
  async load(): Promise<void> {
    this.groupsByFolder.clear();
    // Consecutive files usually share a folder, which saves most lookups.
    let last: { folderId: string; group: FileGroup } | undefined;
    await this.records.forEachEntryInSlices(FILE_KIND, ({ file }) => {
      if (file?.trashedAt !== null) return;
      const { folderId } = file;
      if (last?.folderId !== folderId) {
        last = { folderId, group: getOrCreate(this.groupsByFolder, folderId, createGroup) };
      }
      last.group.addFile(file);
    });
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
    const groups = this.listGroups(folderId);
    const ownGroup = this.groupsByFolder.get(folderId);
    return concatArrays(
      groups.map((group) =>
        group === ownGroup ? group.listFiles() : group.listFiles().map(this.resolveFile),
      ),
    );
  }

  mayHaveFileAbove(folderId: string, field: keyof UpperBounds, value: number): boolean {
    return this.listGroups(folderId).some((group) => group.upperBounds[field] > value);
  }

  findFile(folderId: string, name: string): FileItem | undefined {
    const files = this.listGroups(folderId).flatMap((group) => group.byName.findFiles(name));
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
