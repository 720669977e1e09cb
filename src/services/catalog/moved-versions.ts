import { getOrCreate } from '../../utils/maps';
import type { RecordStore } from './record-store';

/** Finds the files that a version was moved into or out of. Their records are parsed on first use. */
export class MovedVersions {
  private readonly fileIdsByVersion = new Map<string, Set<string>>();
  /** Null until first use. */
  private indexedSequence: number | null = null;

  constructor(private readonly records: RecordStore) {}

  listFileIds(versionId: string): string[] {
    this.indexChangedRecords();
    return Array.from(this.fileIdsByVersion.get(versionId) ?? []);
  }

  private indexChangedRecords(): void {
    const { records } = this;
    const entries =
      this.indexedSequence === null
        ? Array.from(records.getTaggedEntries('moved'))
        : records.listEntriesSince(this.indexedSequence);
    for (const { id } of entries.filter(({ summary }) => summary.tags.includes('moved'))) {
      for (const versionId of records.readFile(id).ownerIds.keys()) {
        getOrCreate(this.fileIdsByVersion, versionId, () => new Set()).add(id);
      }
    }
    this.indexedSequence = records.sequence;
  }
}
