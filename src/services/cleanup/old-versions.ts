import { forEachInSlices } from '../../utils/time-slicer';
import type { FileItem } from '../catalog/model';
import { removeOldVersions } from '../catalog/versions';
import type { Core } from '../core';
import { getVersionStoredBytes } from './stored-bytes';
import { isFileUnchanged, verifyFile, verifyItemsAndSync, type TaskOptions } from './verify-file';

export interface OldVersions {
  file: FileItem;
  versionIds: string[];
  storedBytes: number;
}

/** The largest first. */
export async function listOldVersions({ catalog, ports }: Core): Promise<OldVersions[]> {
  const items: OldVersions[] = [];
  await forEachInSlices(ports.clock, catalog.listTaggedFiles('oldVersions'), (file) => {
    const versions = catalog.getVersions(file.id).slice(1);
    if (versions.length === 0 || !catalog.isFileLive(file)) return;
    items.push({
      file,
      versionIds: versions.map((version) => version.id),
      storedBytes: getVersionStoredBytes(versions),
    });
  });
  return items.sort((left, right) => right.storedBytes - left.storedBytes);
}

/** Returns the deleted items. A file whose current version fails verification keeps its old ones. */
export async function deleteOldVersions(
  core: Core,
  items: readonly OldVersions[],
  options: TaskOptions = {},
): Promise<OldVersions[]> {
  const hasIntactCurrentVersion = async ({ file }: OldVersions) =>
    (await verifyFile(core, file, options.signal)).verifiedCopies > 0;
  const verifiedItems = await verifyItemsAndSync(core, items, options, hasIntactCurrentVersion);
  const deleted = verifiedItems.filter(({ file }) => isFileUnchanged(core, file));
  await core.catalog.mutateEach(deleted, ({ file, versionIds }) =>
    removeOldVersions(core.catalog, file.id, versionIds),
  );
  return deleted;
}
