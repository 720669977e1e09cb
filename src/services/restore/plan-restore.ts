import type { PickedDirectory } from '../../ports/sharing';
import { forEachInSlices } from '../../utils/time-slicer';
import type { Catalog } from '../catalog/catalog';
import { isFile, type Item } from '../catalog/items';
import type { FileItem } from '../catalog/model';
import { listLiveFiles } from '../catalog/queries';
import { assertDeviceSpace } from '../common/device-space';
import { EngineError } from '../common/errors';
import type { Core } from '../core';
import { getMediaKind } from '../photos/media-kind';
import { LibraryContents } from '../transfers/download/library-contents';
import { prepareDirectoryTree, type PlannedDownload } from './directory-tree';
import type { RestoreEntry } from './restore-log';

export type RestoreDestination =
  ({ kind: 'directory' } & PickedDirectory) | { kind: 'mediaLibrary' };

/** The photos and videos among and below `items`. */
export function listLibraryFiles(catalog: Catalog, items: Item[]): FileItem[] {
  return items
    .flatMap((item) => (isFile(item) ? item : listLiveFiles(catalog, item.id)))
    .filter((file) => getMediaKind(file) !== null);
}

function createFileEntry({ file, destination }: PlannedDownload): RestoreEntry {
  return { type: 'file', id: file.id, name: file.name, state: 'pending', destination };
}

async function planLibraryRestore(core: Core, items: Item[]): Promise<RestoreEntry[]> {
  const files = listLibraryFiles(core.catalog, items);
  if (files.length === 0) throw new EngineError('noMediaSelected');
  const library = await LibraryContents.load(core.ports);
  let requiredBytes = 0;
  await forEachInSlices(core.ports.clock, files, (file) => {
    if (!library.hasAssetNamed(file)) requiredBytes += file.sizeBytes;
  });
  await assertDeviceSpace(core.ports.files, requiredBytes);
  return files.map((file) => createFileEntry({ file, destination: { kind: 'mediaLibrary' } }));
}

/** Checks the free space, prepares the destination, and returns the entries of a new restore. */
export async function planRestore(
  core: Core,
  items: Item[],
  destination: RestoreDestination,
): Promise<RestoreEntry[]> {
  if (destination.kind === 'mediaLibrary') return planLibraryRestore(core, items);
  const { downloads, renamedFolders } = await prepareDirectoryTree(core, items, destination.uri);
  const folderEntries = renamedFolders.map(({ folder, directoryName }): RestoreEntry => {
    const { id, name } = folder;
    return { type: 'folder', id, name, state: 'saved', savedName: directoryName };
  });
  return folderEntries.concat(downloads.map(createFileEntry));
}
