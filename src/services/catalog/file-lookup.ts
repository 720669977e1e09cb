import { ShardedMap } from '../../utils/sharded-map';
import type { FileItem } from './model';

/** A secondary index that is built on first use and kept current from then on. */
export class FileLookup {
  /** A key with one file, which is the usual case, needs no set. */
  private readonly filesByKey = new ShardedMap<FileItem | Set<FileItem>>();
  private readonly sharedKeys = new Set<string>();
  private state: 'unused' | 'building' | 'built' = 'unused';

  constructor(
    private readonly getKey: (file: FileItem) => string,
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

  /** Does nothing once the index is built. */
  buildAtOnce(): void {
    if (this.state === 'built') return;
    this.state = 'built';
    this.listFiles().forEach((file) => this.addFile(file));
  }

  findFiles(key: string): FileItem[] {
    this.buildAtOnce();
    const match = this.filesByKey.get(key);
    if (!match) return [];
    return match instanceof Set ? Array.from(match) : [match];
  }

  /** The keys that more than one file has. */
  listSharedKeys(): string[] {
    this.buildAtOnce();
    return Array.from(this.sharedKeys);
  }

  /** Idempotent. */
  addFile(file: FileItem): void {
    if (this.state === 'unused') return;
    const key = this.getKey(file);
    const match = this.filesByKey.get(key);
    if (!match) {
      this.filesByKey.set(key, file);
      return;
    }
    const files = (match instanceof Set ? match : new Set([match])).add(file);
    this.filesByKey.set(key, files);
    if (files.size > 1) this.sharedKeys.add(key);
  }

  removeFile(file: FileItem): void {
    const key = this.getKey(file);
    const match = this.filesByKey.get(key);
    if (match === file) this.filesByKey.delete(key);
    if (!(match instanceof Set)) return;
    match.delete(file);
    if (match.size <= 1) this.sharedKeys.delete(key);
  }
}
