import { z } from 'zod';
import { CoalescedTask } from '../../utils/coalesced-task';
import { yieldIfDue } from '../../utils/time-slicer';
import type { Catalog } from '../catalog/catalog';
import { purgeItems } from '../catalog/trash-bin';
import { PackNumbers } from './pack-numbers';

/** 64 bits keep the index small and make a collision among 250,000 files negligible. */
const KEY_LENGTH = 16;

const packRowSchema = z.object({ generation: z.number(), keys: z.string() });

interface PackList {
  /** The index of each pack in `listPackIds`. */
  ranksByPackId: Map<string, number>;
  /** The packs whose keys are not in `packNumbers` yet, the latest first. */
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
  private readonly packNumbers = new PackNumbers();
  /** By pack number. */
  private readonly readPackIds: string[] = [];
  private readonly readTask = new CoalescedTask(() => this.readPacksInSlices());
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

  load(): Promise<void> {
    return this.table.loadRows();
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

  countKeys(packId: string): number {
    return Math.ceil((this.table.getRow(packId)?.keys.length ?? 0) / KEY_LENGTH);
  }

  listKeys(packId: string): string[] {
    const joinedKeys = this.table.getRow(packId)?.keys ?? '';
    const keys: string[] = [];
    for (let start = 0; start < joinedKeys.length; start += KEY_LENGTH) {
      keys.push(joinedKeys.slice(start, start + KEY_LENGTH));
    }
    return keys;
  }

  /** Await this before many lookups, each of which otherwise scans the keys of every unread pack. */
  prepareLookups(): Promise<void> {
    return this.readTask.requestRun();
  }

  hasKey(key: string): boolean {
    return this.findPackId(key) !== undefined;
  }

  /** Of several packs that hold `key`, the last one supersedes the others. */
  findPackId(key: string): string | undefined {
    const { ranksByPackId } = this.getPackList();
    let lastPackId = this.findUnreadPackId(key);
    const getRank = (packId = '') => ranksByPackId.get(packId) ?? -1;
    for (const packNumber of this.packNumbers.findNumbers(key)) {
      const packId = this.readPackIds[packNumber];
      if (getRank(packId) > getRank(lastPackId)) lastPackId = packId;
    }
    return lastPackId;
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
    const readPackIds = new Set(this.readPackIds);
    this.packList = {
      ranksByPackId: new Map(packIds.map((id, rank) => [id, rank])),
      unreadPackIds: packIds.filter((id) => !readPackIds.has(id)).reverse(),
    };
    return this.packList;
  }

  /** Also starts to read the unread packs, so that later lookups need no scan. */
  private findUnreadPackId(key: string): string | undefined {
    const { unreadPackIds } = this.getPackList();
    if (unreadPackIds.length === 0) return undefined;
    const packId = unreadPackIds.find(
      (id) => this.table.getRow(id)?.keys.includes(key) && this.listKeys(id).includes(key),
    );
    this.prepareLookups().catch(this.catalog.ports.reportCrash);
    return packId;
  }

  private async readPacksInSlices(): Promise<void> {
    while (this.readNextPack()) await yieldIfDue(this.catalog.ports.clock);
  }

  /** Returns false if every pack has been read. */
  private readNextPack(): boolean {
    const packId = this.getPackList().unreadPackIds.pop();
    if (packId === undefined) return false;
    const packNumber = this.readPackIds.push(packId) - 1;
    for (const key of this.listKeys(packId)) this.packNumbers.addKey(key, packNumber);
    return true;
  }
}
