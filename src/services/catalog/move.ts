import { forEachInSlices } from '../../utils/time-slicer';
import { EngineError } from '../common/errors';
import type { Catalog } from './catalog';
import { assertTreeFits, getParentId, requireWritableFolder } from './folders';
import { ROOT_FOLDER_ID, type ItemRef } from './model';
import { FOLDER_KIND } from './record';
import { canMoveVersions, moveVersions } from './versions';

/** `replace` makes a file the newest version of its namesake. Folders are then kept both. */
export type ConflictPolicy = 'keepBoth' | 'replace' | 'skip';

export interface MoveResult {
  movedCount: number;
  skippedCount: number;
}

/** The items whose names are already taken in `folderId`, for which the user chooses a policy. */
export async function listNameConflicts(
  catalog: Catalog,
  refs: ItemRef[],
  folderId: string,
): Promise<ItemRef[]> {
  const conflicts: ItemRef[] = [];
  await forEachInSlices(catalog.ports.clock, refs, (ref) => {
    const item = catalog.getItem(ref);
    if (!item || getParentId(item) === folderId) return;
    if (catalog.isNameTaken(folderId, item.name)) conflicts.push(ref);
  });
  return conflicts;
}

function assertFolderCanMove(catalog: Catalog, folderId: string, targetId: string): void {
  if (catalog.tree.getPath(targetId).some(({ id }) => id === folderId)) {
    throw new EngineError('moveIntoItself');
  }
  assertTreeFits(catalog, folderId, targetId);
}

/**
 * Rejects with an EngineError, before anything moves, if the target is gone, is inside a moved
 * folder or is too deep. `policy` applies to `listNameConflicts`; namesakes within `refs` are all kept.
 */
export async function moveItems(
  catalog: Catalog,
  refs: ItemRef[],
  folderId: string,
  policy: ConflictPolicy = 'keepBoth',
): Promise<MoveResult> {
  const conflicts = new Set(await listNameConflicts(catalog, refs, folderId));
  requireWritableFolder(catalog, folderId);
  for (const { type, id } of refs) {
    if (type === 'folder') assertFolderCanMove(catalog, id, folderId);
  }
  // A folder that broke a cycle would leave the root again if this move opened that cycle.
  for (const id of catalog.tree.listCycleBreakerIds()) {
    catalog.writeValues(FOLDER_KIND, id, { parent: ROOT_FOLDER_ID });
  }

  let movedCount = 0;
  // Replacing one file many times would push content past the limit on versions.
  const replacedIds = new Set<string>();
  await catalog.mutateEach(refs, (ref) => {
    const item = catalog.getItem(ref);
    const action = conflicts.has(ref) ? policy : 'keepBoth';
    if (!item || getParentId(item) === folderId || action === 'skip') return;
    const replaced = action === 'replace' && catalog.findFileByName(folderId, item.name);
    const canReplace = replaced && !replacedIds.has(replaced.id);
    if (canReplace && 'folderId' in item && canMoveVersions(catalog, item, replaced)) {
      moveVersions(catalog, item, replaced);
      replacedIds.add(replaced.id);
    } else {
      const name = catalog.getUniqueName(folderId, item.name, ref.type);
      catalog.writeValues(ref.type, ref.id, {
        parent: folderId,
        ...(name !== item.name && { name }),
      });
    }
    movedCount++;
  });
  return { movedCount, skippedCount: refs.length - movedCount };
}
