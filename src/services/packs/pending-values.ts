import type { Ports } from '../../ports';
import { writeFileAtomically } from '../common/write-file';

/** The values that are in no stored pack yet: one durable file for each. */
export class PendingValues {
  private readonly sizesByHash = new Map<string, number>();

  constructor(
    private readonly ports: Ports,
    private readonly kind: string,
  ) {}

  async load(): Promise<void> {
    const entries = await this.ports.files.listDirectory(this.getUri());
    // Files that were uploaded together are viewed together, so they should share a pack.
    entries.sort((left, right) => left.modifiedAt - right.modifiedAt);
    for (const { name, sizeBytes } of entries) this.sizesByHash.set(name, sizeBytes);
  }

  getCount(): number {
    return this.sizesByHash.size;
  }

  listHashes(): string[] {
    return [...this.sizesByHash.keys()];
  }

  hasValue(sha256: string): boolean {
    return this.sizesByHash.has(sha256);
  }

  async addValue(sha256: string, value: Uint8Array): Promise<void> {
    await writeFileAtomically(this.ports, this.getUri(sha256), value);
    this.sizesByHash.set(sha256, value.length);
  }

  /** Null also when the value is removed while it is being read. */
  async readValue(sha256: string): Promise<Uint8Array | null> {
    const length = this.sizesByHash.get(sha256);
    if (length === undefined) return null;
    try {
      return await this.ports.files.readBytes(this.getUri(sha256), { offset: 0, length });
    } catch (error) {
      if (this.hasValue(sha256)) throw error;
      return null;
    }
  }

  async removeValue(sha256: string): Promise<void> {
    if (this.sizesByHash.delete(sha256)) await this.ports.files.deleteEntry(this.getUri(sha256));
  }

  private getUri(...segments: string[]): string {
    return this.ports.files.getAppUri('data', 'pending-values', this.kind, ...segments);
  }
}
