import { forEachBatch } from '../../utils/batches';
import { setStarred } from '../catalog/edits';
import type { FileItem } from '../catalog/model';
import { splitExtension } from '../catalog/names';
import { listDuplicateGroups } from '../catalog/queries';
import { trashItems } from '../catalog/trash-bin';
import type { Core } from '../core';
import { getVersionStoredBytes } from './stored-bytes';
import {
  getFileReplicaStatus,
  isFileUnchanged,
  verifyFile,
  verifyItemsAndSync,
  type TaskOptions,
} from './verify-file';

export interface Duplicate {
  file: FileItem;
  /** The space that the current version takes on all accounts. */
  storedBytes: number;
  /** False if the file has lost copies and another one of the set holds more. */
  canKeep: boolean;
}

/** Two or more files with the same content, the best one to keep first. */
export interface DuplicateSet {
  sha256: string;
  duplicates: Duplicate[];
}

export interface DuplicateChoice {
  kept: FileItem;
  removed: Duplicate[];
}

/** As in `Lease (2).pdf`, which a name conflict or a repeated download produces. */
function hasNumberedName({ name }: FileItem): boolean {
  return /\(\d{1,3}\)$/.test(splitExtension(name).stem);
}

function rankDuplicates(core: Core, files: FileItem[]): Duplicate[] {
  const candidates = files.map((file) => {
    const status = getFileReplicaStatus(core, file);
    return { file, ...status, versions: core.catalog.getVersions(file.id) };
  });
  const maxHeldCopies = candidates.reduce((max, { heldCopies }) => Math.max(max, heldCopies), 0);
  // The sort is stable and `files` is oldest first, so the original wins a tie.
  return candidates
    .sort(
      (left, right) =>
        right.heldCopies - left.heldCopies ||
        Number(right.file.encrypted) - Number(left.file.encrypted) ||
        right.versions.length - left.versions.length ||
        Number(right.file.starred) - Number(left.file.starred) ||
        Number(hasNumberedName(left.file)) - Number(hasNumberedName(right.file)),
    )
    .map(({ file, versions, heldCopies, requiredCopies }) => ({
      file,
      storedBytes: getVersionStoredBytes(versions.slice(0, 1)),
      canKeep: heldCopies >= Math.min(requiredCopies, maxHeldCopies),
    }));
}

/** The most reclaimable first. */
export async function listDuplicateSets(core: Core): Promise<DuplicateSet[]> {
  const sets: DuplicateSet[] = [];
  await forEachBatch(await listDuplicateGroups(core.catalog), (groups) => {
    for (const { sha256, files } of groups)
      sets.push({ sha256, duplicates: rankDuplicates(core, files) });
  });
  return sets;
}

/** Keeps `keptFileId` if it may be kept, or else the best file. */
export function chooseDuplicates(
  { duplicates }: DuplicateSet,
  keptFileId?: string,
): DuplicateChoice {
  const kept =
    duplicates.find(({ file, canKeep }) => canKeep && file.id === keptFileId) ?? duplicates[0];
  if (!kept) throw new Error('A duplicate set must not be empty');
  return { kept: kept.file, removed: duplicates.filter((duplicate) => duplicate !== kept) };
}

async function isSafeToKeep(
  core: Core,
  { kept, removed }: DuplicateChoice,
  signal?: AbortSignal,
): Promise<boolean> {
  const { verifiedCopies } = await verifyFile(core, kept, signal);
  if (verifiedCopies >= getFileReplicaStatus(core, kept).requiredCopies) return true;
  return (
    verifiedCopies > 0 &&
    removed.every(({ file }) => getFileReplicaStatus(core, file).heldCopies <= verifiedCopies)
  );
}

/** Trashes the removed files of each choice whose kept file passes verification, and returns them. */
export async function trashDuplicates(
  core: Core,
  choices: readonly DuplicateChoice[],
  options: TaskOptions = {},
): Promise<Duplicate[]> {
  const verifiedChoices = await verifyItemsAndSync(core, choices, options, (choice) =>
    isSafeToKeep(core, choice, options.signal),
  );
  const safeChoices = verifiedChoices.filter(({ kept }) => isFileUnchanged(core, kept));
  const removed = safeChoices
    .flatMap((choice) => choice.removed)
    .filter(({ file }) => isFileUnchanged(core, file));
  await trashItems(
    core.catalog,
    removed.map(({ file }) => ({ type: 'file', id: file.id })),
  );
  const starredIds = safeChoices
    .filter((choice) => choice.removed.some(({ file }) => file.starred))
    .map(({ kept }) => kept.id);
  await setStarred(core.catalog, starredIds, true);
  return removed;
}
