import { utf8ToBytes } from '@noble/hashes/utils.js';
import type { RemoteObject } from '../../ports/storage';
import { KIB, MIB, sumSizes } from '../../utils/bytes';
import { forEachConcurrently } from '../../utils/concurrency';
import { ignoreExpectedError } from '../common/errors';
import { MAX_INDEX_PAGE_BYTES } from '../common/limits';
import type { AccountIndex } from './account-index';
import { INDEX_REQUEST_CONCURRENCY, QUARANTINE_PREFIX } from './index-directory';
import { getFileType, isPlaintextName } from './index-file';
import { encodeLines, iterateLines, splitIntoPages } from './record-pages';

/** A file that reads as damaged for less time than this may be another device's running upload. */
export const DAMAGE_GRACE_PERIOD_MS = 2 * 60_000;
const MIN_FOLD_FILE_COUNT = 64;
export const MAX_FOLD_FILE_COUNT = 600;
/** A larger snapshot is written only on Wi-Fi and in the foreground, where it has time to finish. */
const SMALL_SNAPSHOT_BYTES = 2 * MIB;

function isIndexEncrypted(index: AccountIndex): boolean {
  return index.deps.keyring.getIndexKey() !== null;
}

function deleteObjects(index: AccountIndex, objects: RemoteObject[]): Promise<void> {
  return forEachConcurrently(objects, INDEX_REQUEST_CONCURRENCY, ({ remoteId }) =>
    index.directory.deleteObject(remoteId),
  );
}

/** Replaces damaged files that cannot be kept, so that the orphan sweep still knows of the damage. */
async function writeDamageMarker({ directory }: AccountIndex): Promise<void> {
  const { name, bytes } = directory.encodeFile('changes', new Uint8Array());
  await directory.writeBytes(QUARANTINE_PREFIX + name, bytes);
}

/** Moves damaged files aside. The device that wrote one notices its absence and publishes again. */
async function quarantineDamagedFiles(index: AccountIndex): Promise<boolean> {
  const now = index.deps.ports.clock.getMonotonicTime();
  const { files, quarantinedFiles } = index.listing;
  const damagedFiles = files.filter(({ name, sizeBytes }) => {
    const detectedAt = index.damagedFiles.get(name)?.detectedAt ?? now;
    return now - detectedAt >= DAMAGE_GRACE_PERIOD_MS && sizeBytes <= MAX_INDEX_PAGE_BYTES;
  });
  for (const object of damagedFiles) {
    const name = QUARANTINE_PREFIX + object.name;
    // A kept key file would outlive a password change.
    const isWorthKeeping = getFileType(object.name) !== 'keys';
    if (isWorthKeeping && object.sizeBytes === 0) {
      await writeDamageMarker(index);
    } else if (isWorthKeeping && !quarantinedFiles.some((file) => file.name === name)) {
      await index.directory.writeBytes(name, await index.directory.readBytes(object));
    }
    await index.directory.deleteObject(object.remoteId);
  }
  return damagedFiles.length > 0;
}

function isFoldDue(index: AccountIndex, unabsorbedFiles: RemoteObject[]): boolean {
  const snapshotBytes = index.deps.catalog.records.totalLength;
  const { network, isForeground } = index.deps.ports.device.getState();
  if (snapshotBytes > SMALL_SNAPSHOT_BYTES && !(network === 'wifi' && isForeground)) return false;
  const changeFileCount = unabsorbedFiles.filter(
    ({ name }) => getFileType(name) === 'changes',
  ).length;
  const maxFileCount = Math.min(
    MIN_FOLD_FILE_COUNT + snapshotBytes / (32 * KIB),
    MAX_FOLD_FILE_COUNT,
  );
  const totalBytes = sumSizes(unabsorbedFiles);
  return changeFileCount > maxFileCount || totalBytes > 2 * snapshotBytes + MIB;
}

/** `absorbedFiles` must already be merged into the catalog. */
async function writeSnapshot(
  index: AccountIndex,
  absorbedFiles: RemoteObject[],
  shouldReadBack: boolean,
): Promise<void> {
  const { catalog, ports } = index.deps;
  const pageFiles: RemoteObject[] = [];
  try {
    for (const lines of splitIntoPages(iterateLines(catalog.records.captureTexts()))) {
      const body = await encodeLines(ports.clock, lines);
      pageFiles.push(await index.writeFile('page', body, { shouldReadBack }));
    }
  } catch (error) {
    for (const { name } of pageFiles) index.mergedFiles.delete(name);
    await deleteObjects(index, pageFiles).catch(ignoreExpectedError(ports));
    throw error;
  }
  const snapshot = {
    pages: pageFiles.map(({ name }) => name),
    absorbed: absorbedFiles.map(({ name }) => name),
  };
  const body = utf8ToBytes(JSON.stringify(snapshot));
  await index.writeFile('snapshot', body, { snapshot, shouldReadBack });
  await index.save();
}

async function foldIndex(index: AccountIndex): Promise<boolean> {
  const { files, quarantinedFiles } = index.listing;
  const absorbedNames = index.collectAbsorbedNames();
  const previousFiles = files.filter(({ name }) => absorbedNames.has(name));
  const currentFiles = files.filter(
    ({ name }) =>
      !absorbedNames.has(name) && index.mergedFiles.has(name) && getFileType(name) !== 'keys',
  );
  const isExposed = ({ name }: RemoteObject) => isPlaintextName(name) && isIndexEncrypted(index);
  const exposedFiles = currentFiles.concat(quarantinedFiles).filter(isExposed);
  const isEncrypting = exposedFiles.length > 0 || previousFiles.some(isExposed);
  if (!index.hasWriteKey() || !(isEncrypting || isFoldDue(index, currentFiles))) return false;

  // Encrypting leaves no previous generation to fall back on, so the snapshot is read back first.
  await writeSnapshot(index, previousFiles.concat(currentFiles), isEncrypting);
  if (quarantinedFiles.some(isExposed)) await writeDamageMarker(index);
  await deleteObjects(index, previousFiles.concat(exposedFiles));
  return true;
}

/**
 * Folds the account's files into a snapshot when due, or else quarantines damaged ones. Call it only
 * at the end of a successful sync, when every absorbed file's records are known to be in the
 * catalog. Returns true if it changed the directory.
 */
export async function compactIndex(index: AccountIndex): Promise<boolean> {
  return (await foldIndex(index)) || quarantineDamagedFiles(index);
}
