/** The sizes of a cache's entries, in the order of their last use. */
export class LruIndex {
  totalBytes = 0;
  private readonly sizesByKey = new Map<string, number>();

  get entryCount(): number {
    return this.sizesByKey.size;
  }

  getSize(key: string): number | undefined {
    return this.sizesByKey.get(key);
  }

  /** The least recently used first. Keys may be removed during the iteration. */
  iterateKeys(): IterableIterator<string> {
    return this.sizesByKey.keys();
  }

  markUsed(key: string, sizeBytes: number): void {
    this.removeKey(key);
    this.sizesByKey.set(key, sizeBytes);
    this.totalBytes += sizeBytes;
  }

  removeKey(key: string): void {
    this.totalBytes -= this.sizesByKey.get(key) ?? 0;
    this.sizesByKey.delete(key);
  }

  clear(): void {
    this.sizesByKey.clear();
    this.totalBytes = 0;
  }
}
