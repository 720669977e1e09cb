import { toBase64 } from '@exodus/bytes/base64.js';
import { bytesToHex, concatBytes } from '@noble/hashes/utils.js';
import { lightFormat } from 'date-fns/lightFormat';
import { KIB } from '../../utils/bytes';
import { yieldIfDue } from '../../utils/time-slicer';
import { EngineError } from '../common/errors';
import { createId } from '../common/ids';
import { encryptMessage } from '../encryption/frames';
import type { IndexDependencies } from './index-dependencies';
import { FORMAT_VERSION } from './index-file';
import type { PoolIndex } from './pool-index';
import { encodeLines, iterateLines, splitIntoPages } from './record-pages';

export const EXPORT_FORMAT = 'tarn-export';
const EXPORT_DIRECTORY = 'export';
/** Small, because base64 runs in JavaScript. */
const PAGE_LENGTH = 8 * KIB;
const PAGES_PER_WRITE = 128;

export type ExportDependencies = Omit<IndexDependencies, 'accounts'> & { poolIndex: PoolIndex };

/** Writes the index to a file in the app's cache, encrypted if the pool has a password. */
export async function exportIndex({
  ports,
  catalog,
  keyring,
  poolIndex,
}: ExportDependencies): Promise<{ uri: string; name: string; mime: string }> {
  const { poolId } = poolIndex.store.getState();
  const key = keyring.getIndexKey();
  if (poolId === null) throw new EngineError('poolNotReady');
  const { keyFile } = keyring.store.getState();
  const texts = catalog.records.captureTexts();
  const iteratePages = () => splitIntoPages(iterateLines(texts), PAGE_LENGTH);
  let lineCount = 0;
  for (const lines of iteratePages()) {
    await yieldIfDue(ports.clock);
    lineCount += key ? 1 : lines.length;
  }
  const exportId = createId(ports.crypto);
  const headerLine = JSON.stringify({
    format: EXPORT_FORMAT,
    version: FORMAT_VERSION,
    poolId,
    exportId,
    lineCount,
    keyFile,
  });

  const name = `tarn-export-${lightFormat(ports.clock.getTime(), 'yyyy-MM-dd')}.txt`;
  const uri = ports.files.getAppUri('cache', EXPORT_DIRECTORY, name);
  await ports.files.deleteEntry(ports.files.getAppUri('cache', EXPORT_DIRECTORY));

  const hasher = ports.crypto.createHasher('sha256');
  let offset = 0;
  const unwrittenPages: Uint8Array[] = [];
  const writePages = async () => {
    const bytes = concatBytes(...unwrittenPages.splice(0));
    await ports.files.writeBytes(uri, offset, bytes);
    offset += bytes.length;
  };
  const appendLines = async (lines: string[]) => {
    if (unwrittenPages.length === PAGES_PER_WRITE) await writePages();
    const bytes = await encodeLines(ports.clock, lines);
    unwrittenPages.push(bytes);
    return bytes;
  };

  hasher.update(await appendLines([headerLine]));
  let pageIndex = 0;
  for (const lines of iteratePages()) {
    await yieldIfDue(ports.clock);
    const context = getLineContext(headerLine, pageIndex++);
    const message =
      key && encryptMessage(ports.crypto, key.key, context, await encodeLines(ports.clock, lines));
    hasher.update(await appendLines(message ? [toBase64(message)] : lines));
  }
  await appendLines([createTrailerLine(hasher.digest())]);
  await writePages();
  return { uri, name, mime: 'text/plain' };
}

/** Binds an encrypted line to its export and its position. */
export function getLineContext(headerLine: string, lineIndex: number): string {
  return `${lineIndex}:${headerLine}`;
}

export function createTrailerLine(sha256: Uint8Array): string {
  return JSON.stringify({ sha256: bytesToHex(sha256) });
}
