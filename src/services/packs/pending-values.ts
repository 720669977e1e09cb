import { equalBytes } from '@noble/ciphers/utils.js';
import PQueue from 'p-queue';
import type { Ports } from '../../ports';
import { writeFileAtomically } from '../common/write-file';

/** The values that are in no stored pack yet: one durable file for each. */
export class PendingValues {
  private readonly sizesByHash = new Map<string, number>();
  /** Serialises file access, so that a value is never read or removed while it is replaced. */
  private readonly queue = new PQueue({ concurrency: 1 });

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

  getSize(sha256: string): number {
    return this.sizesByHash.get(sha256) ?? 0;
  }

  hasValue(sha256: string): boolean {
    return this.sizesByHash.has(sha256);
  }

  putValue(sha256: string, value: Uint8Array): Promise<void> {
    return this.queue.add(async () => {
      await writeFileAtomically(this.ports, this.getUri(sha256), value);
      this.sizesByHash.set(sha256, value.length);
    });
  }

  async readValue(sha256: string): Promise<Uint8Array | null> {
    if (!this.hasValue(sha256)) return null;
    return (await this.queue.add(() => this.readFile(sha256))) ?? null;
  }

  /** Keeps a value that has been replaced since `expectedValue` was read. */
  removeValue(sha256: string, expectedValue: Uint8Array): Promise<void> {
    return this.queue.add(async () => {
      const value = await this.readFile(sha256);
      if (!value || !equalBytes(value, expectedValue)) return;
      this.sizesByHash.delete(sha256);
      await this.ports.files.deleteEntry(this.getUri(sha256));
    });
  }

  private async readFile(sha256: string): Promise<Uint8Array | null> {
    const length = this.sizesByHash.get(sha256);
    if (length === undefined) return null;
    return this.ports.files.readBytes(this.getUri(sha256), { offset: 0, length });
  }

  private getUri(...segments: string[]): string {
    return this.ports.files.getAppUri('data', 'pending-values', this.kind, ...segments);
  }
}
