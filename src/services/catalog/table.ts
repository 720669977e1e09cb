import type { ZodType } from 'zod';
import { Emitter } from '../../utils/emitter';
import { getOrCreate } from '../../utils/maps';
import type { Field } from './record';
import type { RecordStore } from './record-store';

const REMOVED_KEY = '$removed';

export type Row<T> = T & { id: string };

/** A small table that every device shares. Each field of a row merges independently. */
export class Table<T extends object> {
  readonly changes = new Emitter();
  private readonly kind: string;
  /** Null for a row that is removed or not valid under the schema. */
  private readonly rowsById = new Map<string, Row<T> | null>();
  private rows: Row<T>[] | null = null;

  constructor(
    private readonly records: RecordStore,
    name: string,
    private readonly schema: ZodType<T>,
  ) {
    this.kind = `table/${name}`;
    records.changes.subscribe(({ entry }) => {
      if (entry.page.kind !== this.kind) return;
      this.rowsById.delete(entry.id);
      this.rows = null;
      this.changes.emit();
    });
  }

  getRow(id: string): Row<T> | undefined {
    if (!this.records.getEntries(this.kind).has(id)) return undefined;
    const row = getOrCreate(this.rowsById, id, () => {
      const { [REMOVED_KEY]: isRemoved, ...values } = this.readValues(id);
      if (isRemoved) return null;
      const result = this.schema.safeParse(values);
      return result.success ? { ...result.data, id } : null;
    });
    return row ?? undefined;
  }

  /** For a large table: parses the rows without blocking, which `listRows` would otherwise do. */
  loadRows(): Promise<void> {
    return this.records.forEachEntryInSlices(this.kind, ({ id }) => this.getRow(id));
  }

  /** Sorted by id, so that every device lists the same order. */
  listRows(): Row<T>[] {
    this.rows ??= Array.from(this.records.getEntries(this.kind).keys())
      .sort()
      .flatMap((id) => this.getRow(id) ?? []);
    return this.rows;
  }

  /** Creates the row, or restores a removed one with its former values, if necessary. */
  updateRow(id: string, patch: Partial<T>): void {
    const isRemoved = this.readValues(id)[REMOVED_KEY];
    this.writeValues(id, isRemoved ? { ...patch, [REMOVED_KEY]: false } : patch);
  }

  removeRow(id: string): void {
    this.writeValues(id, { [REMOVED_KEY]: true });
  }

  /** Discards whatever was read before the catalog had loaded. */
  handleLoad(): void {
    this.rowsById.clear();
    this.rows = null;
    this.changes.emit();
  }

  private readValues(id: string): Record<string, unknown> {
    const fields = this.records.readFields(this.kind, id);
    return Object.fromEntries(fields.map(([key, , value]) => [key, value]));
  }

  /** Unchanged values keep their stamps, so that they cannot undo another device's edit. */
  private writeValues(id: string, values: object): void {
    const storedValues = this.readValues(id);
    const fields = Object.entries(values)
      .filter(([, value]) => value !== undefined)
      .filter(([key, value]) => JSON.stringify(value) !== JSON.stringify(storedValues[key]))
      .map(([key, value]): Field => [key, this.records.clock.createStamp(), value]);
    if (fields.length > 0) this.records.mergeRecord([this.kind, id, fields]);
  }
}
