import { fromBase64 } from '@exodus/bytes/base64.js';
import { bytesToUtf8 } from '@noble/ciphers/utils.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';
import type { Ports } from '../../ports';
import { MIB } from '../../utils/bytes';
import { parseJson } from '../../utils/json';
import { SYSTEM_FOLDER_ID } from '../catalog/model';
import { FILE_KIND, type IndexRecord } from '../catalog/record';
import { isValidRecord } from '../catalog/record-schema';
import { EngineError } from '../common/errors';
import { decryptMessage } from '../encryption/frames';
import { keyFileSchema } from '../encryption/keyring-file';
import {
  createTrailerLine,
  EXPORT_FORMAT,
  getLineContext,
  type ExportDependencies,
} from './export-index';
import { assertSupportedFormat, FORMAT_VERSION } from './index-file';
import { LineReader } from './line-reader';
import { POOL_ID_PATTERN } from './pool-discovery';
import { parseLines } from './record-pages';

/** The file count is not limited, because a merge or a restore can exceed `MAX_FILE_COUNT`. */
const MAX_EXPORT_BYTES = 512 * MIB;
const SIGNATURE = `{"format":"${EXPORT_FORMAT}"`;
const RECORDS_PER_MERGE = 25;

const headerSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  poolId: z.string().regex(POOL_ID_PATTERN),
  lineCount: z.int(),
  keyFile: keyFileSchema.nullable(),
});

/** An invalid last line was cut off; any other was altered. */
async function createLineError(reader: LineReader): Promise<EngineError> {
  return new EngineError((await reader.readLine()) === null ? 'importTruncated' : 'importDamaged');
}

async function openExport(ports: Ports, uri: string) {
  const { files } = ports;
  const stat = await files.statFile(uri);
  if (!stat) throw new EngineError('sourceMissing');
  const firstBytes = await files.readBytes(uri, { offset: 0, length: 256 });
  const start = bytesToUtf8(firstBytes).trimStart().slice(0, SIGNATURE.length);
  if (!SIGNATURE.startsWith(start)) throw new EngineError('importForeign');
  if (stat.sizeBytes > MAX_EXPORT_BYTES) throw new EngineError('importTooLarge');

  const reader = new LineReader(ports, uri, stat.sizeBytes);
  const headerLine = (await reader.readLine()) ?? '';
  const value = parseJson(headerLine);
  assertSupportedFormat(value);
  const header = headerSchema.safeParse(value).data;
  if (!header) throw await createLineError(reader);
  return { reader, header, headerLine };
}

async function parseLine(
  ports: Ports,
  line: string,
  key: Uint8Array | undefined,
  context: string,
): Promise<IndexRecord[] | null> {
  if (!key) {
    const record = parseJson(line);
    return isValidRecord(record) ? [record] : null;
  }
  const message = decodeBase64(line);
  const plaintext = message && decryptMessage(ports.crypto, key, context, message);
  const lines = plaintext && (await parseLines(ports.clock, plaintext));
  return lines && lines.map(({ record }) => record);
}

function decodeBase64(text: string): Uint8Array | null {
  try {
    return fromBase64(text, { padding: true });
  } catch {
    return null;
  }
}

/** Passes the export's records in batches, and rejects at the first fault. */
async function readRecords(
  ports: Ports,
  uri: string,
  key: Uint8Array | undefined,
  onRecords: (records: IndexRecord[]) => void,
): Promise<void> {
  const { reader, header, headerLine } = await openExport(ports, uri);
  const hasher = ports.crypto.createHasher('sha256').update(utf8ToBytes(`${headerLine}\n`));
  let batch: IndexRecord[] = [];
  for (let lineIndex = 0; lineIndex < header.lineCount; lineIndex++) {
    const line = (await reader.readLine()) ?? '';
    const records = await parseLine(ports, line, key, getLineContext(headerLine, lineIndex));
    if (!records) throw await createLineError(reader);
    hasher.update(utf8ToBytes(`${line}\n`));
    batch = batch.concat(records);
    if (batch.length >= RECORDS_PER_MERGE) onRecords(batch.splice(0));
  }
  const trailerLine = (await reader.readLine()) ?? '';
  const expectedLine = createTrailerLine(hasher.digest());
  if (trailerLine !== expectedLine) {
    throw new EngineError(
      expectedLine.startsWith(trailerLine) ? 'importTruncated' : 'importDamaged',
    );
  }
  onRecords(batch);
}

/** False for a purged, trashed or system file. */
function isCountedFile([kind, , fields]: IndexRecord): boolean {
  const getValue = (key: string) => fields.find((field) => field[0] === key)?.[2] ?? null;
  return (
    kind === FILE_KIND &&
    getValue('name') !== null &&
    getValue('trashed') === null &&
    getValue('parent') !== SYSTEM_FOLDER_ID
  );
}

/**
 * Merges an export into the catalog. The whole file is checked first, so a rejection with an
 * EngineError changes nothing. `passwordNeeded` asks for another call with the export's password.
 */
export async function importIndex(
  { ports, catalog, keyring, poolIndex }: ExportDependencies,
  uri: string,
  password?: string,
): Promise<{ fileCount: number }> {
  const { poolId, keyFile } = (await openExport(ports, uri)).header;
  if (!poolIndex.canImportPool(poolId)) throw new EngineError('importOtherPool');
  const opened = keyFile && (await keyring.openKeyFiles([keyFile], password));

  let fileCount = 0;
  await readRecords(ports, uri, opened?.writeKey, (records) => {
    fileCount += records.filter(isCountedFile).length;
  });

  await poolIndex.adoptImportedPool(poolId);
  if (opened) await keyring.addKeys(opened);
  await readRecords(ports, uri, opened?.writeKey, (records) =>
    catalog.batchChanges(() => records.forEach((record) => catalog.records.mergeRecord(record))),
  );
  await catalog.flush();
  return { fileCount };
}
