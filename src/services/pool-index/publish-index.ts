import { isStorageError } from '../../ports/storage';
import type { AccountIndex } from './account-index';
import { joinLines, splitIntoPages } from './record-pages';

/** Without its key file an account is unreadable, so one damaged object must not be enough. */
const KEY_FILE_REPLICA_COUNT = 2;
const FULL_ACCOUNT_RETRY_DELAY_MS = 60_000;

async function publishKeyFile(index: AccountIndex): Promise<void> {
  const { keyring } = index.deps;
  const { keyFile } = keyring.store.getState();
  if (!keyFile) return;
  const files = Array.from(index.mergedFiles);
  const current = files.filter(
    ([, file]) => JSON.stringify(file.keyFile) === JSON.stringify(keyFile),
  );
  for (let count = current.length; count < KEY_FILE_REPLICA_COUNT; count++) {
    await index.writeFile('keys', JSON.stringify(keyFile), { keyFile, shouldReadBack: true });
  }
  for (const [name, file] of files.filter((entry) => !current.includes(entry))) {
    if (!file.keyFile || !keyring.findKey(file.keyFile.keyId)) continue;
    await index.directory.deleteObject(file.remoteId);
    index.mergedFiles.delete(name);
  }
}

async function publishRecords(index: AccountIndex): Promise<void> {
  const { records } = index.deps.catalog;
  const { sequence } = records;
  const entries = records
    .listEntriesSince(index.publishedSequence)
    .filter((entry) => index.receivedSequences.get(entry) !== entry.sequence);
  for (const page of splitIntoPages(entries)) {
    // The password may change between two pages, and a key must arrive before what it encrypts.
    await publishKeyFile(index);
    await index.writeFile('changes', joinLines(page.lines));
    index.publishedSequence = page.lastSequence;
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
