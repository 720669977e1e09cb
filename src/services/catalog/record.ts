/**
 * The one shape in which the index stores everything: a record is a set of fields, and the field
 * with the highest stamp wins. Merging is therefore commutative, associative and idempotent. All
 * other rules are applied when a merged record is read. See docs/format.md.
 */

export type Field = [key: string, stamp: number, value: unknown];
export type IndexRecord = [kind: string, id: string, fields: Field[]];

export const FILE_KIND = 'file';
export const FOLDER_KIND = 'folder';

/** Stamps a record's initial values, so that a replayed creation never undoes a later edit. */
export const INITIAL_STAMP = 0;
/** Stamps a tombstone, which no later write can replace. */
export const FINAL_STAMP = Number.MAX_SAFE_INTEGER;

/** ASCII only, because Hermes doubles the memory of a string that has any other character. */
export function serializeRecord(record: IndexRecord): string {
  return JSON.stringify(record).replace(
    /[\u0080-\uffff]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

function selectNewerField(left: Field, right: Field): Field {
  const [, leftStamp, leftValue] = left;
  const [, rightStamp, rightValue] = right;
  if (leftStamp !== rightStamp) return leftStamp > rightStamp ? left : right;
  return JSON.stringify(leftValue) >= JSON.stringify(rightValue) ? left : right;
}

/** The result is sorted by key, so that equal records serialise to equal strings. */
export function mergeFields(left: Field[], right: Field[]): Field[] {
  const fieldsByKey = new Map<string, Field>();
  for (const field of left.concat(right)) {
    const existing = fieldsByKey.get(field[0]);
    fieldsByKey.set(field[0], existing ? selectNewerField(existing, field) : field);
  }
  return Array.from(fieldsByKey.values()).sort((a, b) => (a[0] < b[0] ? -1 : 1));
}

/** Looks fields up by key. Their types were validated when the record entered the catalog. */
export class FieldReader {
  private readonly fieldsByKey = new Map<string, Field>();

  constructor(fields: Field[]) {
    for (const field of fields) this.fieldsByKey.set(field[0], field);
  }

  getValue<T>(key: string, defaultValue: T): T {
    return (this.fieldsByKey.get(key)?.[2] ?? defaultValue) as T;
  }

  getStamp(key: string): number {
    return this.fieldsByKey.get(key)?.[1] ?? INITIAL_STAMP;
  }

  hasField(key: string): boolean {
    return this.fieldsByKey.has(key);
  }
}
