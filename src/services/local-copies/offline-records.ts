import type { FileStat } from '../../ports/file-system';
import type { KeyValueStore } from '../../ports/key-value';
import { getBucketIndex } from '../../utils/buckets';
import { getOrCreate } from '../../utils/maps';
import { BatchedWriter, readJsonByPrefix } from '../common/batched-writer';
import { listCorruptKeys } from '../common/corrupt-keys';

const KEY_PREFIX = 'offline-page/';
const PAGE_COUNT = 128;

/** A stored offline file. Its stat reveals whether another app has changed it since. */
export interface OfflineCopy extends FileStat {
  directory: 'data' | 'shared';
  /** The path inside `directory`. An absolute URI would not survive an iOS app update. */
  segments: string[];
  /** The pool file's name when the copy was stored. */
  name: string;
  sha256: string;
}

/** Null while a file that is marked for offline use has no copy yet. */
type Page = Map<string, OfflineCopy | null>;

function getPageId(fileId: string): string {
  return String(getBucketIndex(fileId, PAGE_COUNT));
}

/** The offline files of this device by file id, saved in pages. */
export class OfflineRecords {
  private readonly pages = new Map<string, Page>();
  private readonly writer: BatchedWriter;

  constructor(private readonly keyValue: KeyValueStore) {
    this.writer = new BatchedWriter(keyValue);
  }

  async load(): Promise<void> {
    const pages = await readJsonByPrefix<[string, OfflineCopy | null][]>(this.keyValue, KEY_PREFIX);
    pages.forEach((entries, pageId) => this.pages.set(pageId, new Map(entries)));
  }

  async hasCorruptPage(): Promise<boolean> {
    return (await listCorruptKeys(this.keyValue)).some((key) => key.startsWith(KEY_PREFIX));
  }

  listFileIds(): string[] {
    return Array.from(this.pages.values()).flatMap((page) => Array.from(page.keys()));
  }

  hasFile(fileId: string): boolean {
    return this.pages.get(getPageId(fileId))?.has(fileId) ?? false;
  }

  getCopy(fileId: string): OfflineCopy | null {
    return this.pages.get(getPageId(fileId))?.get(fileId) ?? null;
  }

  setCopy(fileId: string, copy: OfflineCopy | null): Promise<void> {
    return this.updatePage(fileId, (page) => page.set(fileId, copy));
  }

  removeFile(fileId: string): Promise<void> {
    return this.updatePage(fileId, (page) => page.delete(fileId));
  }

  private updatePage(fileId: string, mutate: (page: Page) => void): Promise<void> {
    const pageId = getPageId(fileId);
    const page = getOrCreate(this.pages, pageId, () => new Map());
    mutate(page);
    return this.writer.writeJson(KEY_PREFIX + pageId, () => (page.size > 0 ? [...page] : null));
  }
}
