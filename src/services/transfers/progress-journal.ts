import type { KeyValueStore } from '../../ports/key-value';
import { getOrCreate } from '../../utils/maps';
import { readJsonByPrefix, type BatchedWriter } from '../common/batched-writer';

const KEY_PREFIX = 'transfer-progress/';

/**
 * The durable working state of transfers that have started. Each chunk has its own entry, so a
 * checkpoint costs the same in a file of any size.
 */
export class ProgressJournal {
  private readonly entriesByTransferId = new Map<string, Map<string, unknown>>();

  constructor(
    private readonly keyValue: KeyValueStore,
    private readonly writer: BatchedWriter,
  ) {}

  async load(): Promise<void> {
    for (const [key, value] of await readJsonByPrefix(this.keyValue, KEY_PREFIX)) {
      const [transferId = '', name = ''] = key.split('/');
      this.setEntry(transferId, name, value);
    }
  }

  listTransferIds(): string[] {
    return [...this.entriesByTransferId.keys()];
  }

  hasTransfer(transferId: string): boolean {
    return this.entriesByTransferId.has(transferId);
  }

  getEntry<T>(transferId: string, name: string): T | undefined {
    return this.entriesByTransferId.get(transferId)?.get(name) as T | undefined;
  }

  saveEntry(transferId: string, name: string, value: object): Promise<void> {
    this.setEntry(transferId, name, value);
    return this.writer.writeJson(`${KEY_PREFIX}${transferId}/${name}`, () => value);
  }

  async removeEntry(transferId: string, name: string): Promise<void> {
    if (!this.entriesByTransferId.get(transferId)?.delete(name)) return;
    await this.writer.writeJson(`${KEY_PREFIX}${transferId}/${name}`, () => null);
  }

  async removeTransfer(transferId: string): Promise<void> {
    const names = [...(this.entriesByTransferId.get(transferId)?.keys() ?? [])];
    await Promise.all(names.map((name) => this.removeEntry(transferId, name)));
    this.entriesByTransferId.delete(transferId);
  }

  private setEntry(transferId: string, name: string, value: unknown): void {
    getOrCreate(this.entriesByTransferId, transferId, () => new Map()).set(name, value);
  }
}
