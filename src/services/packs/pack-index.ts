import { z } from 'zod';
import type { Catalog } from '../catalog/catalog';
import { purgeItems } from '../catalog/trash-bin';
import { createTimeSlicer } from '../common/time-slicer';

/** 64 bits keep the index small and make a collision among 250,000 files negligible. */
const KEY_LENGTH = 16;

const packRowSchema = z.object({ generation: z.number(), keys: z.string() });

interface PackList {
  /** The index of each pack in `listPackIds`. */
  ranksByPackId: Map<string, number>;
  /** The packs whose keys are not in `packIdsByKey` yet, the latest last. */
  unreadPackIds: string[];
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
  /** A pack never changes, so its keys are read once. Lookups skip the packs that were removed. */
  private readonly packIdsByKey = new Map<string, readonly string[]>();
  private readonly readPackIds = new Set<string>();
  /** Null after a change. */
  private packList: PackList | null = null;

  constructor(
    private readonly catalog: Catalog,
    kind: string,
  ) {
    this.table = catalog.getTable(`packs-${kind}`, packRowSchema);
    this.changes = this.table.changes;
    this.changes.subscribe(() => (this.packList = null));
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

  listKeys(packId: string): string[] {
    const joinedKeys = this.table.getRow(packId)?.keys ?? '';
    const keys: string[] = [];
    for (let start = 0; start < joinedKeys.length; start += KEY_LENGTH) {
      keys.push(joinedKeys.slice(start, start + KEY_LENGTH));
    }
    return keys;
  }

  /** Await this before a lookup, which otherwise reads the keys of every new pack in one pass. */
  async prepareLookups(): Promise<void> {
    const yieldIfDue = createTimeSlicer(this.catalog.ports.clock);
    while (this.readNextPack()) await yieldIfDue();
  }

  /** Reads the latest packs first, so that a recent value is found without `prepareLookups`. */
  hasKey(key: string): boolean {
    while (this.findReadPackId(key) === undefined) {
      if (!this.readNextPack()) return false;
    }
    return true;
  }

  /** Of several packs that hold `key`, the last one supersedes the others. */
  findPackId(key: string): string | undefined {
    for (const packId of this.getPackList().unreadPackIds.splice(0)) this.readPack(packId);
    return this.findReadPackId(key);
  }

  /** Idempotent. The new pack supersedes every pack that this device knows. */
  addPack(packId: string, keys: string[]): void {
    if (this.hasPack(packId)) return;
    const lastGeneration = this.table
      .listRows()
      .reduce((max, row) => Math.max(max, row.generation), 0);
    this.table.updateRow(packId, { generation: lastGeneration + 1, keys: keys.join('') });
  }

  async removePack(packId: string): Promise<void> {
    await purgeItems(this.catalog, [{ type: 'file', id: packId }]);
    // A removed row keeps its values.
    this.table.updateRow(packId, { keys: '' });
    this.table.removeRow(packId);
  }

  private getPackList(): PackList {
    if (this.packList) return this.packList;
    const packIds = this.listPackIds();
    this.packList = {
      ranksByPackId: new Map(packIds.map((id, rank) => [id, rank])),
      unreadPackIds: packIds.filter((id) => !this.readPackIds.has(id)),
    };
    return this.packList;
  }

  /** Returns false if every pack has been read. */
  private readNextPack(): boolean {
    const packId = this.getPackList().unreadPackIds.pop();
    if (packId !== undefined) this.readPack(packId);
    return packId !== undefined;
  }

  private readPack(packId: string): void {
    // The keys that no other pack holds share this array.
    const packIds = [packId];
    for (const key of this.listKeys(packId)) {
      this.packIdsByKey.set(key, this.packIdsByKey.get(key)?.concat(packId) ?? packIds);
    }
    this.readPackIds.add(packId);
  }

  private findReadPackId(key: string): string | undefined {
    const { ranksByPackId } = this.getPackList();
    let lastPackId: string | undefined;
    let lastRank = -1;
    for (const packId of this.packIdsByKey.get(key) ?? []) {
      const rank = ranksByPackId.get(packId) ?? -1;
      if (rank <= lastRank) continue;
      lastPackId = packId;
      lastRank = rank;
    }
    return lastPackId;
  }
}
