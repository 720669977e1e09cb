import type { Clock } from '../../ports/device';
import { yieldIfDue } from '../../utils/time-slicer';
import type { RecordEntry } from './record-entry';
import type { RecordStore } from './record-store';

/** The content hashes of purged versions. Their records are parsed on first use. */
export class PurgedHashes {
  private readonly hashes = new Set<string>();
  /** Null until first use. */
  private unreadEntries: RecordEntry[] | null = null;

  constructor(private readonly records: RecordStore) {}

  /** Parses the records ahead of `hasHash`, which would otherwise do so in one blocking pass. */
  async buildInSlices(clock: Clock): Promise<void> {
    while (this.readNextEntry()) await yieldIfDue(clock);
  }

  hasHash(sha256: string): boolean {
    while (!this.hashes.has(sha256)) {
      if (!this.readNextEntry()) return false;
    }
    return true;
  }

  handleFileChange(entry: RecordEntry): void {
    if (this.unreadEntries && entry.summary.tags.includes('purged')) this.readEntry(entry);
  }

  /** Returns false if every entry has been read. */
  private readNextEntry(): boolean {
    this.unreadEntries ??= Array.from(this.records.getTaggedEntries('purged'));
    const entry = this.unreadEntries.pop();
    if (entry) this.readEntry(entry);
    return entry !== undefined;
  }

  private readEntry({ id }: RecordEntry): void {
    for (const hash of this.records.readFile(id).purgedHashes) this.hashes.add(hash);
  }
}
