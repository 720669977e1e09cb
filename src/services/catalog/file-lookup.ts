import type { FileItem } from './model';

/** A secondary index that is built on first use and kept current from then on. */
export class FileLookup<Key> {
  /** A key with one file, which is the usual case, needs no set. */
  private readonly filesByKey = new Map<Key, FileItem | Set<FileItem>>();
  private state: 'unused' | 'building' | 'built' = 'unused';

  constructor(
    private readonly getKey: (file: FileItem) => Key,
    private readonly listFiles: () => readonly FileItem[],
  ) {}

  /** Builds the index ahead of its first use, which would otherwise do so in one blocking pass. */
  async buildInSlices(
    forEachFile: (visitFile: (file: FileItem) => void) => Promise<void>,
  ): Promise<void> {
    if (this.state === 'built') return;
    this.state = 'building';
    await forEachFile((file) => this.addFile(file));
    this.state = 'built';
  }

  findFiles(key: Key): FileItem[] {
    const match = this.getIndex().get(key);
    if (!match) return [];
    return match instanceof Set ? Array.from(match) : [match];
  }

  /** The files of each key that has more than one. */
  listGroups(): FileItem[][] {
    const groups: FileItem[][] = [];
    this.getIndex().forEach((match) => {
      if (match instanceof Set && match.size > 1) groups.push(Array.from(match));
    });
    return groups;
  }

  /** Idempotent. */
  addFile(file: FileItem): void {
    if (this.state === 'unused') return;
    const key = this.getKey(file);
    const match = this.filesByKey.get(key);
    if (!match) this.filesByKey.set(key, file);
    else if (match instanceof Set) match.add(file);
    else if (match !== file) this.filesByKey.set(key, new Set([match, file]));
  }

  removeFile(file: FileItem): void {
    const key = this.getKey(file);
    const match = this.filesByKey.get(key);
    if (match instanceof Set) match.delete(file);
    else if (match === file) this.filesByKey.delete(key);
  }

  private getIndex(): Map<Key, FileItem | Set<FileItem>> {
    if (this.state !== 'built') {
      this.state = 'built';
      this.listFiles().forEach((file) => this.addFile(file));
    }
    return this.filesByKey;
  }
}
