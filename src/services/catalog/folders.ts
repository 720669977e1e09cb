import { EngineError } from '../common/errors';
import { MAX_FOLDER_DEPTH } from '../common/limits';
import type { Catalog } from './catalog';
import { deriveId } from './derived-id';
import { ROOT_FOLDER_ID, type FileItem, type Folder } from './model';
import { createUniqueName, sanitizeName, validateName } from './names';
import { FOLDER_KIND, INITIAL_STAMP } from './record';

export function getParentId(item: FileItem | Folder): string {
  return 'folderId' in item ? item.folderId : (item.parentId ?? ROOT_FOLDER_ID);
}

export function requireWritableFolder(catalog: Catalog, folderId: string): Folder {
  const folder = catalog.getFolder(folderId);
  if (!folder || !catalog.isFolderWritable(folderId)) throw new EngineError('folderNotFound');
  return folder;
}

/** Throws if `levelCount` levels of folders do not fit under `parentId`. */
export function assertDepthLimit(catalog: Catalog, parentId: string, levelCount: number): void {
  const parentDepth = catalog.tree.getPath(parentId).length - 1;
  if (parentDepth + levelCount > MAX_FOLDER_DEPTH) {
    throw new EngineError('folderTooDeep', { count: MAX_FOLDER_DEPTH });
  }
}

/** `folderId` and its untrashed descendants, each after its parent. */
export function listFolderTree(catalog: Catalog, folderId: string): Folder[] {
  const top = catalog.getFolder(folderId);
  const folders = top ? [top] : [];
  for (const folder of folders) {
    for (const subfolder of catalog.tree.listSubfolders(folder.id)) folders.push(subfolder);
  }
  return folders;
}

/** Throws if `folderId` and its untrashed descendants would be too deep under `parentId`. */
export function assertTreeFits(catalog: Catalog, folderId: string, parentId: string): void {
  const deepest = listFolderTree(catalog, folderId).pop();
  if (!deepest) return;
  const height = catalog.tree.getPath(deepest.id).length - catalog.tree.getPath(folderId).length;
  assertDepthLimit(catalog, parentId, height + 1);
}

/** The id comes from the parent and the name, so two devices that create a folder create the same one. */
function insertFolder(catalog: Catalog, parentId: string, name: string): Folder {
  const usedIds = catalog.records.getEntries(FOLDER_KIND);
  let id = deriveId(catalog.ports.crypto, parentId, name);
  while (usedIds.has(id)) id = deriveId(catalog.ports.crypto, id);
  catalog.writeFields(FOLDER_KIND, id, [
    ['parent', INITIAL_STAMP, parentId],
    ['name', INITIAL_STAMP, name],
    ['created', INITIAL_STAMP, catalog.ports.clock.getTime()],
    ['trashed', catalog.records.clock.createStamp(), null],
  ]);
  return requireWritableFolder(catalog, id);
}

/** For a name that the user typed. Throws an EngineError if it is invalid or taken. */
export function createFolder(catalog: Catalog, parentId: string, input: string): Folder {
  const name = validateName(input);
  requireWritableFolder(catalog, parentId);
  assertDepthLimit(catalog, parentId, 1);
  if (catalog.getUniqueName(parentId, name, 'folder') !== name) {
    throw new EngineError('nameTaken', { name });
  }
  return insertFolder(catalog, parentId, name);
}

/** Returns the folder at `names` below `parentId`, creating what is missing and repairing names. */
export function ensureFolderPath(catalog: Catalog, parentId: string, names: string[]): Folder {
  const top = requireWritableFolder(catalog, parentId);
  assertDepthLimit(catalog, parentId, names.length);
  return names.reduce((parent, input) => {
    const isFileName = (name: string) => catalog.findFileByName(parent.id, name) !== undefined;
    const name = createUniqueName(sanitizeName(input), 'folder', isFileName);
    return catalog.findFolderByName(parent.id, name) ?? insertFolder(catalog, parent.id, name);
  }, top);
}
