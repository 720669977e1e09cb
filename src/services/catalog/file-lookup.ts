import { getOrCreate } from '../../utils/maps';
import type { FileItem } from './model';

/** A secondary index that is built on first use and kept current from then on. */
export class FileLookup<Key> {
  /** A key with one file, which is the usual case, needs no set. */
  private filesByKey: Map<Key, FileItem | Set<FileItem>> | null = null;

  constructor(
    private readonly getKey: (file: FileItem) => Key,
    private readonly listFiles: () => readonly FileItem[],
  ) {}

  findFiles(key: Key): FileItem[] {
    if (!this.filesByKey) {
      this.filesByKey = new Map();
      this.listFiles().forEach((file) => this.addFile(file));
    }
    const match = this.filesByKey.get(key);
    if (!match) return [];
    return match instanceof Set ? Array.from(match) : [match];
  }

  addFile(file: FileItem): void {
    if (!this.filesByKey) return;
    const key = this.getKey(file);
    const match = getOrCreate(this.filesByKey, key, () => file);
    if (match instanceof Set) match.add(file);
    else if (match !== file) this.filesByKey.set(key, new Set([match, file]));
  }

  removeFile(file: FileItem): void {
    const key = this.getKey(file);
    const match = this.filesByKey?.get(key);
    if (match instanceof Set) match.delete(file);
    else this.filesByKey?.delete(key);
  }
}
