import { utf8ToBytes } from '@noble/hashes/utils.js';
import { isStorageError } from '../../ports/storage';
import { sortByKeyInSlices } from '../catalog/key-sort';
import { readJson, type PageText } from '../catalog/record-entry';
import type { AccountIndex } from './account-index';
import { encodeLines, splitIntoPages } from './record-pages';

/** Without its key file an account is unreadable, so one damaged object must not be enough. */
const KEY_FILE_REPLICA_COUNT = 2;
const FULL_ACCOUNT_RETRY_DELAY_MS = 60_000;

/** A record as it was when it had `sequence`. */
interface CapturedRecord {
  pageText: PageText;
  indexInPage: number;
  sequence: number;
}

async function publishKeyFile(index: AccountIndex): Promise<void> {
  const { keyring } = index.deps;
  const { keyFile } = keyring.store.getState();
  if (!keyFile) return;
  const files = Array.from(index.mergedFiles);
  const current = files.filter(
    ([, file]) => JSON.stringify(file.keyFile) === JSON.stringify(keyFile),
  );
  for (let count = current.length; count < KEY_FILE_REPLICA_COUNT; count++) {
    const body = utf8ToBytes(JSON.stringify(keyFile));
    await index.writeFile('keys', body, { keyFile, shouldReadBack: true });
  }
  for (const [name, file] of files.filter((entry) => !current.includes(entry))) {
    if (!file.keyFile || !keyring.findKey(file.keyFile.keyId)) continue;
    await index.directory.deleteObject(file.remoteId);
    index.mergedFiles.delete(name);
  }
}

/** The records that the account lacks, the least recently changed first. */
async function captureUnpublishedRecords(index: AccountIndex): Promise<CapturedRecord[]> {
  const { catalog, ports } = index.deps;
  const records: CapturedRecord[] = [];
  await catalog.records.forEachEntrySince(index.publishedSequence, (entry) => {
    if (index.receivedSequences.get(entry) === entry.sequence) return;
    records.push({ pageText: entry.page.text, indexInPage: entry.index, sequence: entry.sequence });
  });
  return sortByKeyInSlices(ports.clock, records, { getKey: ({ sequence }) => sequence });
}

function* iterateCapturedLines(records: CapturedRecord[]): Generator<string> {
  for (const { pageText, indexInPage } of records) yield readJson(pageText, indexInPage);
}

async function publishRecords(index: AccountIndex): Promise<void> {
  const { catalog, ports } = index.deps;
  const { sequence } = catalog.records;
  const records = await captureUnpublishedRecords(index);
  let publishedCount = 0;
  for (const lines of splitIntoPages(iterateCapturedLines(records))) {
    const body = await encodeLines(ports.clock, lines);
    // The password may change between two pages, and a key must arrive before what it encrypts.
    await publishKeyFile(index);
    await index.writeFile('changes', body);
    publishedCount += lines.length;
    // Of the changes after `sequence`, the capture may have met some and missed others.
    index.publishedSequence = Math.min(records[publishedCount - 1]?.sequence ?? 0, sequence);
  }
  index.publishedSequence = sequence;
  index.receivedSequences.clear();
}

/** Writes to the account whatever it lacks. Returns false if it is too full to take that. */
export async function publishIndex(index: AccountIndex): Promise<boolean> {
  const { accounts, catalog, ports } = index.deps;
  const { sequence } = catalog.records;
  const now = ports.clock.getMonotonicTime();
  const isFull = accounts.getAccount(index.accountId)?.status === 'full';
  if (!isFull || now - index.refusedAt >= FULL_ACCOUNT_RETRY_DELAY_MS) {
    try {
      await publishKeyFile(index);
      await publishRecords(index);
      index.offeredSequence = index.publishedSequence;
      return true;
    } catch (error) {
      if (!isStorageError(error, 'full')) throw error;
      index.refusedAt = now;
    }
  }
  index.offeredSequence = sequence;
  return false;
}
