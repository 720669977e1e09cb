import type { FileSystem } from '../../ports/file-system';
import { MIB } from '../../utils/bytes';
import { LruIndex } from '../../utils/lru-index';
import { toSafeLocalName } from '../transfers/download/local-names';
import { getContentKey, type FileContent } from './file-content';

const DIRECTORY_NAME = 'files';
const MAX_CACHE_BYTES = 512 * MIB;
/** Bounds the directory listings that `load` makes at launch. */
const MAX_ENTRY_COUNT = 200;
/** The open preview and its two neighbours are kept even when they exceed the limit. */
const MIN_ENTRY_COUNT = 3;

/** Downloaded files in the private cache directory. Evicts the least recently used first. */
export class DownloadCache {
  private readonly index = new LruIndex();

  constructor(
    private readonly files: FileSystem,
    private readonly maxBytes = MAX_CACHE_BYTES,
  ) {}

  async load(): Promise<void> {
    const entries = [];
    for (const directory of await this.files.listDirectory(this.getDirectoryUri())) {
      const [file] = await this.files.listDirectory(directory.uri);
      if (file) entries.push({ ...file, key: directory.name });
    }
    entries.sort((left, right) => left.modifiedAt - right.modifiedAt);
    for (const { key, sizeBytes } of entries) this.index.markUsed(key, sizeBytes);
    await this.evictEntries(0);
  }

  getTotalBytes(): number {
    return this.index.totalBytes;
  }

  private getUri(content: FileContent): string {
    return this.getDirectoryUri(getContentKey(content), toSafeLocalName(content.name));
  }

  async findUri(content: FileContent): Promise<string | null> {
    const key = getContentKey(content);
    if (this.index.getSize(key) === undefined) return null;
    const uri = this.getUri(content);
    if (!(await this.files.statFile(uri))) {
      // Either the pool file was renamed or the system cleared the cache.
      const [cachedFile] = await this.files.listDirectory(this.getDirectoryUri(key));
      if (!cachedFile) {
        this.index.removeKey(key);
        return null;
      }
      await this.files.moveFile(cachedFile.uri, uri);
    }
    this.index.markUsed(key, content.sizeBytes);
    return uri;
  }

  /** Moves the complete app file at `sourceUri` into the cache, and returns its new URI. */
  async addFile(content: FileContent, sourceUri: string): Promise<string> {
    const uri = this.getUri(content);
    await this.files.moveFile(sourceUri, uri);
    this.index.markUsed(getContentKey(content), content.sizeBytes);
    await this.evictEntries(MIN_ENTRY_COUNT);
    return uri;
  }

  async clear(): Promise<void> {
    this.index.clear();
    await this.files.deleteEntry(this.getDirectoryUri());
  }

  private getDirectoryUri(...segments: string[]): string {
    return this.files.getAppUri('cache', DIRECTORY_NAME, ...segments);
  }

  private async evictEntries(minEntryCount: number): Promise<void> {
    for (const key of this.index.iterateKeys()) {
      const { entryCount } = this.index;
      const isWithinLimits =
        this.index.totalBytes <= this.maxBytes && entryCount <= MAX_ENTRY_COUNT;
      if (isWithinLimits || entryCount <= minEntryCount) return;
      this.index.removeKey(key);
      await this.files.deleteEntry(this.getDirectoryUri(key));
    }
  }
}
