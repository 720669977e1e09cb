import { z } from 'zod';
import type { Catalog } from '../catalog/catalog';
import type { FileItem } from '../catalog/model';
import { purgeItems } from '../catalog/trash-bin';

/** 64 bits keep the index small and make a collision among 250,000 files negligible. */
const KEY_LENGTH = 16;
const KEY_PATTERN = new RegExp(`.{${KEY_LENGTH}}`, 'g');

const packRowSchema = z.object({ generation: z.number(), keys: z.string() });

export interface Pack {
  file: FileItem;
  keys: string[];
}

export function getValueKey(sha256: string): string {
  return sha256.slice(0, KEY_LENGTH);
}

/**
 * Tells which pack holds which value, from a table in the pool index, so that a lookup downloads
 * nothing. A row has the id of its pack's file.
 */
export class PackIndex {
  readonly changes;
  private readonly table;
  /** Built on the first lookup after a change by another device or a compaction. */
  private packIdsByKey: Map<string, string> | null = null;

  constructor(
    private readonly catalog: Catalog,
    kind: string,
  ) {
    this.table = catalog.getTable(`packs-${kind}`, packRowSchema);
    this.changes = this.table.changes;
    this.changes.subscribe(() => (this.packIdsByKey = null));
    // A merge can deliver a pack's file after its row.
    catalog.changes.subscribe(({ fileIds }) => {
      if (fileIds.some((id) => id.startsWith(`${kind}-`) && this.hasPack(id))) this.changes.emit();
    });
  }

  hasPack(packId: string): boolean {
    return this.table.getRow(packId) !== undefined;
  }

  hasPacks(): boolean {
    return this.table.listRows().length > 0;
  }

  /** In an order that is the same on every device: by generation, then by id. */
  listPackIds(): string[] {
    return this.table
      .listRows()
      .filter(({ id }) => this.catalog.getFile(id))
      .sort((left, right) => left.generation - right.generation || (left.id < right.id ? -1 : 1))
      .map(({ id }) => id);
  }

  listPacks(): Pack[] {
    return this.listPackIds().flatMap((id) => {
      const file = this.catalog.getFile(id);
      return file ? { file, keys: this.table.getRow(id)?.keys.match(KEY_PATTERN) ?? [] } : [];
    });
  }

  /** Of several packs that hold `key`, the last one supersedes the others. */
  findPackId(key: string): string | undefined {
    if (!this.packIdsByKey) {
      this.packIdsByKey = new Map();
      for (const { file, keys } of this.listPacks()) {
        for (const packedKey of keys) this.packIdsByKey.set(packedKey, file.id);
      }
    }
    return this.packIdsByKey.get(key);
  }

  /** Idempotent. The new pack supersedes every pack that this device knows. */
  addPack(packId: string, keys: string[]): void {
    if (this.hasPack(packId)) return;
    const { packIdsByKey } = this;
    const lastGeneration = this.table
      .listRows()
      .reduce((max, row) => Math.max(max, row.generation), 0);
    this.table.updateRow(packId, { generation: lastGeneration + 1, keys: keys.join('') });
    // Extending the map saves a rebuild for each pack of a long backup.
    keys.forEach((key) => packIdsByKey?.set(key, packId));
    this.packIdsByKey = packIdsByKey;
  }

  async removePack(packId: string): Promise<void> {
    await purgeItems(this.catalog, [{ type: 'file', id: packId }]);
    // A removed row keeps its values.
    this.table.updateRow(packId, { keys: '' });
    this.table.removeRow(packId);
  }
}
