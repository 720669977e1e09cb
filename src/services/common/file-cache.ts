import type { AppDirectory, FileSystem } from '../../ports/file-system';
import { LruIndex } from '../../utils/lru-index';

/** A directory of files with a bounded total size. Evicts the least recently used first. */
export class FileCache {
  private readonly index = new LruIndex();

  constructor(
    private readonly files: FileSystem,
    private readonly path: [AppDirectory, ...string[]],
    private readonly maxBytes: number,
  ) {}

  async load(): Promise<void> {
    const entries = await this.files.listDirectory(this.getUri());
    entries.sort((left, right) => left.modifiedAt - right.modifiedAt);
    for (const { name, sizeBytes } of entries) this.index.markUsed(name, sizeBytes);
  }

  getUri(...segments: string[]): string {
    return this.files.getAppUri(...this.path, ...segments);
  }

  /** Marks the file as used, and returns false if it is unknown. Does no I/O. */
  touchFile(name: string): boolean {
    const sizeBytes = this.index.getSize(name);
    if (sizeBytes !== undefined) this.index.markUsed(name, sizeBytes);
    return sizeBytes !== undefined;
  }

  async findUri(name: string): Promise<string | null> {
    const stat = await this.files.statFile(this.getUri(name));
    if (stat) this.index.markUsed(name, stat.sizeBytes);
    else this.index.removeKey(name);
    return stat && this.getUri(name);
  }

  /** Counts a file that was written to `getUri(name)`, and evicts others to make room for it. */
  async registerFile(name: string, sizeBytes: number): Promise<void> {
    this.index.markUsed(name, sizeBytes);
    for (const oldestName of this.index.iterateKeys()) {
      if (this.index.totalBytes <= this.maxBytes || oldestName === name) return;
      await this.deleteFile(oldestName);
    }
  }

  async deleteFiles(shouldDelete: (name: string) => boolean): Promise<void> {
    for (const name of [...this.index.iterateKeys()].filter(shouldDelete))
      await this.deleteFile(name);
  }

  /** Also deletes the files of an earlier run, so it can take the place of `load`. */
  async clear(): Promise<void> {
    this.index.clear();
    await this.files.deleteEntry(this.getUri());
  }

  private deleteFile(name: string): Promise<void> {
    this.index.removeKey(name);
    return this.files.deleteEntry(this.getUri(name));
  }
}
