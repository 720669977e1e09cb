import { getOrCreate } from '../../utils/maps';
import { FileLookup } from './file-lookup';
import type { FolderTree } from './folder-tree';
import { ROOT_FOLDER_ID, type FileItem } from './model';
import { FILE_KIND } from './record';
import type { RecordStore } from './record-store';

/** Recursive totals that leave out whatever was trashed inside the folder. */
export interface FolderStats {
  fileCount: number;
  folderCount: number;
  sizeBytes: number;
}

/** The untrashed files whose records name one folder. */
class FileGroup {
  readonly files = new Set<FileItem>();
  readonly byName = new FileLookup(
    (file) => file.name,
    () => Array.from(this.files),
  );
  sizeBytes = 0;

  addFile(file: FileItem): void {
    this.files.add(file);
    this.byName.addFile(file);
    this.sizeBytes += file.sizeBytes;
  }

  removeFile(file: FileItem): void {
    this.files.delete(file);
    this.byName.removeFile(file);
    this.sizeBytes -= file.sizeBytes;
  }
}

const createGroup = () => new FileGroup();

/** Indexes files by folder. A file whose folder is purged or unknown appears in the root. */
export class FolderContents {
  private groupsByFolder: Map<string, FileGroup> | null = null;
  private rootGroups: FileGroup[] | null = null;
  private readonly statsByFolder = new Map<string, FolderStats>();
  private readonly rootedFiles = new WeakMap<FileItem, FileItem>();

  constructor(
    private readonly records: RecordStore,
    private readonly tree: FolderTree,
  ) {}

  /** Returns `file` with a `folderId` that exists. */
  resolveFile = (file: FileItem): FileItem => {
    if (this.tree.getFolder(file.folderId)) return file;
    const rootedFile = this.rootedFiles.get(file) ?? { ...file, folderId: ROOT_FOLDER_ID };
    this.rootedFiles.set(file, rootedFile);
    return rootedFile;
  };

  listFiles(folderId: string): FileItem[] {
    const files: FileItem[] = [];
    for (const group of this.listGroups(folderId)) group.files.forEach((file) => files.push(file));
    return folderId === ROOT_FOLDER_ID ? files.map(this.resolveFile) : files;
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
        stats.fileCount += group.files.size;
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
    if (!this.groupsByFolder) return;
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
    if (!this.getGroups().has(file.folderId)) this.rootGroups = null;
    return getOrCreate(this.getGroups(), file.folderId, createGroup);
  }

  private listGroups(folderId: string): FileGroup[] {
    if (folderId !== ROOT_FOLDER_ID) {
      const group = this.getGroups().get(folderId);
      return group && this.tree.getFolder(folderId) ? [group] : [];
    }
    this.rootGroups ??= Array.from(this.getGroups())
      .filter(([id]) => id === ROOT_FOLDER_ID || !this.tree.getFolder(id))
      .map(([, group]) => group);
    return this.rootGroups;
  }

  private getGroups(): Map<string, FileGroup> {
    if (this.groupsByFolder) return this.groupsByFolder;
    const groups = new Map<string, FileGroup>();
    this.records.getEntries(FILE_KIND).forEach(({ file }) => {
      if (file?.trashedAt === null) getOrCreate(groups, file.folderId, createGroup).addFile(file);
    });
    this.groupsByFolder = groups;
    return groups;
  }
}
