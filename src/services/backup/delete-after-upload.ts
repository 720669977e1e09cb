import { millisecondsInMinute } from 'date-fns/constants';
import { forEachBatch } from '../../utils/batches';
import { deleteLocalCopies } from '../cleanup/delete-local-copies';
import { isOnlyOnTelegram, matchLocalCopy, type LocalCopy } from '../cleanup/local-copy';
import type { DeviceFilesContext } from '../device-files/context';
import { isFavorite, type DeviceFile } from '../device-files/device-file';
import { listFavorites } from '../device-files/favorites';
import { getDeviceFileKind } from '../device-files/open-file';

/** Another app may still be writing to a file that changed more recently than this. */
const MIN_IDLE_MS = millisecondsInMinute;

interface DeletionOutcome {
  /** The copies that are left for the user to confirm. */
  remainingCopies: LocalCopy[];
  shouldRetrySoon: boolean;
}

/** Only the media library knows its favourites, so a file in a directory is matched by name. */
async function excludeFavorites(
  { ports }: DeviceFilesContext,
  files: readonly DeviceFile[],
): Promise<DeviceFile[]> {
  const favorites = files.some(({ type }) => type === 'file') ? await listFavorites(ports) : [];
  const favoriteNames = new Set(favorites.map(({ name }) => name));
  return files.filter((file) => !isFavorite(file) && !favoriteNames.has(file.name));
}

async function matchLocalCopies(
  context: DeviceFilesContext,
  files: readonly DeviceFile[],
): Promise<LocalCopy[]> {
  const copies: LocalCopy[] = [];
  await forEachBatch(files, (batch) => {
    copies.push(...batch.flatMap((file) => matchLocalCopy(context, file) ?? []));
  });
  return copies;
}

function canDeleteUnattended(context: DeviceFilesContext, copy: LocalCopy): boolean {
  const { deletionNeedsPrompt, deletionReachesCloud } = context.ports.mediaLibrary;
  if (copy.file.type === 'asset' && (deletionNeedsPrompt || deletionReachesCloud)) return false;
  const entry = context.ledger.getEntry(copy.file.key);
  // Each attempt hashes the file and may download its replicas.
  if (entry?.hasDeletionFailed) return false;
  // A file that only matches the pool may be one that the user has just saved from it.
  const wasUploaded = entry?.upload?.sha256 === copy.poolFiles[0]?.sha256;
  return wasUploaded && !isOnlyOnTelegram(context, copy);
}

function mayBeInUse({ file }: LocalCopy, now: number): boolean {
  return getDeviceFileKind(file) !== 'image' && Math.abs(now - file.modifiedAt) < MIN_IDLE_MS;
}

/** Deletes those of `backedUpFiles` that need no answer from the user. */
export async function deleteAfterUpload(
  context: DeviceFilesContext,
  backedUpFiles: readonly DeviceFile[],
  signal: AbortSignal,
): Promise<DeletionOutcome> {
  const removableFiles = await excludeFavorites(context, backedUpFiles);
  const copies = await matchLocalCopies(context, removableFiles);
  if (signal.aborted) return { remainingCopies: copies, shouldRetrySoon: false };

  const unattendedCopies: LocalCopy[] = [];
  await forEachBatch(copies, (batch) => {
    unattendedCopies.push(...batch.filter((copy) => canDeleteUnattended(context, copy)));
  });
  const now = context.ports.clock.getTime();
  const dueCopies = unattendedCopies.filter((copy) => !mayBeInUse(copy, now));
  const shouldRetrySoon = dueCopies.length < unattendedCopies.length;
  if (dueCopies.length === 0) return { remainingCopies: copies, shouldRetrySoon };

  await deleteLocalCopies(context, dueCopies, { signal });
  // A deleted file has left the ledger, and one that failed verification no longer matches.
  return { remainingCopies: await matchLocalCopies(context, removableFiles), shouldRetrySoon };
}
