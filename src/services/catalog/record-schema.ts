import { z } from 'zod';
import { FILE_KIND, FINAL_STAMP, FOLDER_KIND, type IndexRecord } from './record';

/** Leaves room for 2^52 further changes below `FINAL_STAMP`. */
const MAX_STAMP = 2 ** 52;

const id = z.string().min(1);
const time = z.number();
const count = z.int().nonnegative();
const optionalText = z.string().nullable();
const optionalNumber = z.number().nullable();

export type ChunkValue = [
  id: string,
  sizeBytes: number,
  storedBytes: number,
  /** Null when it equals the version's hash. */
  sha256: string | null,
  nonce: string | null,
];

export type VersionValue = [
  sizeBytes: number,
  sha256: string,
  mime: string,
  createdAt: number,
  modifiedAt: number,
  keyId: string | null,
  requiredCopies: number,
  chunks: ChunkValue[],
  /** Names the file if this version outlives a concurrent purge, which erases the `name` field. */
  fallbackName: string | null,
];

export type ReplicaValue = [
  accountId: string,
  remoteId: string,
  providerHash: string | null,
  checkedAt: number | null,
];

export type MediaValue = [
  capturedAt: number | null,
  captureOffsetMinutes: number | null,
  durationMs: number | null,
];

const chunk = z.tuple([id, count, count, optionalText, optionalText]);
const version = z.tuple([
  count,
  z.string(),
  z.string(),
  time,
  time,
  optionalText,
  count,
  z.array(chunk),
  optionalText,
]);

const SHARED_FIELD_SCHEMAS: [string, z.ZodType][] = [
  ['parent', id],
  ['name', optionalText],
  ['created', time],
  ['trashed', optionalNumber],
  ['retention', z.tuple([count, time])],
];

/** A new device validates every record, and on Hermes a compiled schema is many times faster. */
function compileSchemas(schemas: [string, z.ZodType][]): Map<string, z.ZodType> {
  return new Map(schemas.map(([key, schema]) => [key, z.compile(schema)]));
}

/** By record kind, then by the part of the field's key that precedes the first slash. */
const FIELD_SCHEMAS = new Map([
  [FOLDER_KIND, compileSchemas(SHARED_FIELD_SCHEMAS)],
  [
    FILE_KIND,
    compileSchemas([
      ...SHARED_FIELD_SCHEMAS,
      ['starred', z.boolean()],
      ['media', z.tuple([optionalNumber, optionalNumber, optionalNumber])],
      ['version', version.nullable()],
      ['copies', count],
      ['dropped', z.literal(true)],
      ['purged', z.string()],
      ['owner', id],
      ['replica', z.tuple([id, id, optionalText, optionalNumber]).nullable()],
      ['state', z.enum(['stored', 'missing', 'damaged'])],
      ['removed', z.literal(true)],
    ]),
  ],
]);

const stamp = count.refine((value) => value <= MAX_STAMP || value === FINAL_STAMP);
const recordSchema = z.compile(z.tuple([id, id, z.array(z.tuple([id, stamp, z.unknown()]))]));

/** Unknown kinds and fields are valid, so that a later build's additions pass through this one. */
export function isValidRecord(value: unknown): value is IndexRecord {
  if (!z.validate(recordSchema, value)) return false;
  const [kind, , fields] = value;
  const schemas = FIELD_SCHEMAS.get(kind);
  return fields.every(([key, , fieldValue]) => {
    const [prefix = ''] = key.split('/', 1);
    const schema = schemas?.get(prefix);
    return !schema || z.validate(schema, fieldValue);
  });
}
