import { bytesToUtf8 } from '@noble/ciphers/utils.js';
import type { RemoteObject } from '../../ports/storage';
import { throwIfAborted } from '../../utils/async';
import { forEachConcurrently } from '../../utils/concurrency';
import { parseJson } from '../../utils/json';
import { getEntryJson } from '../catalog/record-entry';
import { EngineError } from '../common/errors';
import { keyFileSchema, type KeyFile } from '../encryption/keyring-file';
import {
  snapshotSchema,
  type AccountIndex,
  type FileContent,
  type MergedFile,
} from './account-index';
import { INDEX_REQUEST_CONCURRENCY } from './index-directory';
import { getFileType, isEncryptedName, isPlaintextName, type IndexFileType } from './index-file';
import { parseLines, type ParsedLine } from './record-pages';

export function parseKeyFile(body: Uint8Array): KeyFile | undefined {
  return keyFileSchema.safeParse(parseJson(bytesToUtf8(body))).data;
}

function mergeRecord(index: AccountIndex, { json, record }: ParsedLine): void {
  throwIfAborted(index.signal);
  const { records } = index.deps.catalog;
  const existing = records.getEntries(record[0]).get(record[1]);
  const entry =
    existing && getEntryJson(existing) === json ? existing : records.mergeRecord(record);
  if (getEntryJson(entry) === json && entry.sequence > index.publishedSequence) {
    index.receivedSequences.set(entry, entry.sequence);
  }
}

/** Returns undefined if `body` is not valid for its type of file. */
async function mergeBody(
  index: AccountIndex,
  name: string,
  body: Uint8Array,
): Promise<FileContent | undefined> {
  if (getFileType(name) === 'keys') {
    const keyFile = parseKeyFile(body);
    return keyFile && { keyFile };
  }
  if (getFileType(name) === 'snapshot') {
    const snapshot = snapshotSchema.safeParse(parseJson(bytesToUtf8(body))).data;
    return snapshot && { snapshot };
  }
  const lines = await parseLines(index.deps.ports.clock, body);
  if (!lines) return undefined;
  await index.deps.catalog.mutateEach(lines, (line) => mergeRecord(index, line));
  return {};
}

function mergeFiles(index: AccountIndex, objects: RemoteObject[]): Promise<void> {
  return forEachConcurrently(objects, INDEX_REQUEST_CONCURRENCY, async (object) => {
    const { name, sizeBytes } = object;
    const body = await index.directory.readBody(object);
    const content = body && (await mergeBody(index, name, body));
    if (content) {
      index.markMerged(object, content);
    } else if (index.damagedFiles.get(name)?.sizeBytes !== sizeBytes) {
      index.damagedFiles.set(name, {
        sizeBytes,
        detectedAt: index.deps.ports.clock.getMonotonicTime(),
      });
    }
  });
}

function listUnmergedFiles(index: AccountIndex, ...types: IndexFileType[]): RemoteObject[] {
  const objects = index.listing.files.filter(
    ({ name }) =>
      !index.mergedFiles.has(name) &&
      !index.pendingNames.has(name) &&
      types.some((type) => type === getFileType(name)),
  );
  if (objects.length === 0) return [];
  const absorbedNames = index.collectAbsorbedNames();
  return objects.filter(({ name }) => !absorbedNames.has(name));
}

/** Anyone with access to the account can forge an unencrypted file. */
function isTrusted(index: AccountIndex, name: string): boolean {
  const hasPassword = index.deps.keyring.store.getState().status !== 'none';
  return !hasPassword || !isPlaintextName(name) || index.approvedNames.has(name);
}

function hasChanged(merged: MergedFile, listed: RemoteObject): boolean {
  const hasSameAlgorithm = merged.hash?.split(':')[0] === listed.hash?.split(':')[0];
  return merged.sizeBytes !== listed.sizeBytes || (hasSameAlgorithm && merged.hash !== listed.hash);
}

/** Forgets files that were deleted as redundant. Returns true if any other was lost or altered. */
async function detectLostFiles(index: AccountIndex): Promise<boolean> {
  const listedFiles = new Map(index.listing.files.map((object) => [object.name, object]));
  const absorbedNames = index.collectAbsorbedNames();
  for (const [name, merged] of Array.from(index.mergedFiles)) {
    const listed = listedFiles.get(name);
    if (listed) {
      if (hasChanged(merged, listed)) return true;
    } else if (absorbedNames.has(name)) {
      index.mergedFiles.delete(name);
    } else if (!(await index.directory.hasObject(merged.remoteId))) {
      // The listing alone proves nothing, because it can lag behind a write.
      if (!merged.keyFile) return true;
      index.mergedFiles.delete(name);
    }
  }
  return false;
}

async function mergeKeyFiles(index: AccountIndex): Promise<void> {
  const { keyring } = index.deps;
  const { files } = index.listing;
  await mergeFiles(index, listUnmergedFiles(index, 'keys'));
  const keyFiles = files.flatMap(({ name }) => index.mergedFiles.get(name)?.keyFile ?? []);
  await keyring.observeKeyFiles(index.accountId, keyFiles);
  if (keyring.getIndexKey() === null && files.some(({ name }) => isEncryptedName(name))) {
    throw new EngineError('keysMissing');
  }
}

async function mergeListedFiles(index: AccountIndex): Promise<void> {
  await mergeKeyFiles(index);
  // A damaged page voids its snapshot, so that the next pass reads the files that it had absorbed.
  const attempted = new Set<RemoteObject>();
  const isReadable = (object: RemoteObject) =>
    !attempted.has(object) && isTrusted(index, object.name);
  for (;;) {
    const snapshots = listUnmergedFiles(index, 'snapshot').filter(isReadable);
    const objects =
      snapshots.length > 0
        ? snapshots
        : listUnmergedFiles(index, 'page', 'changes').filter(isReadable);
    if (objects.length === 0) break;
    objects.forEach((object) => attempted.add(object));
    await mergeFiles(index, objects);
  }
  const unmergedNames = listUnmergedFiles(index, 'snapshot', 'page', 'changes').map(
    ({ name }) => name,
  );
  index.unapprovedNames = unmergedNames.filter((name) => !isTrusted(index, name));
}

/** True if the latest read merged everything on the account. */
export function isCompletelyMerged(index: AccountIndex): boolean {
  return index.damagedFiles.size === 0 && index.unapprovedNames.length === 0;
}

/**
 * Merges into the catalog the account's index files that this device has not seen. Rejects with
 * `passwordNeeded`, `keysMissing`, `updateNeeded` or a StorageError if they cannot be read.
 */
export async function mergeIndex(index: AccountIndex): Promise<void> {
  index.listing = await index.directory.listObjects();
  for (const name of index.damagedFiles.keys()) {
    if (!index.listing.files.some((object) => object.name === name))
      index.damagedFiles.delete(name);
  }
  await mergeListedFiles(index);
  if (await detectLostFiles(index)) {
    index.resetProgress();
    await mergeListedFiles(index);
  }
  index.deletableSequence = index.offeredSequence;
  if (isCompletelyMerged(index)) index.confirmedSequence = index.publishedSequence;
}
