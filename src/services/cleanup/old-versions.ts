import { forEachBatch } from '../../utils/batches';
import { forEachConcurrently } from '../../utils/concurrency';
import type { FileItem } from '../catalog/model';
import { listLiveFiles } from '../catalog/queries';
import { mayHaveOldVersions } from '../catalog/record-prefilters';
import { removeOldVersions } from '../catalog/versions';
import type { Core } from '../core';
import { getVersionStoredBytes } from './stored-bytes';
import {
  isFileUnchanged,
  VERIFICATION_CONCURRENCY,
  verifyFile,
  type TaskOptions,
} from './verify-file';

export interface OldVersions {
  file: FileItem;
  versionIds: string[];
  storedBytes: number;
}

/** The largest first. */
export async function listOldVersions({ catalog }: Core): Promise<OldVersions[]> {
  const items: OldVersions[] = [];
  const files = listLiveFiles(catalog).filter(({ id }) => mayHaveOldVersions(catalog, id));
  await forEachBatch(files, (batch) => {
    for (const file of batch) {
      const versions = catalog.getVersions(file.id).slice(1);
      if (versions.length === 0) continue;
      items.push({
        file,
        versionIds: versions.map(({ id }) => id),
        storedBytes: getVersionStoredBytes(versions),
      });
    }
  });
  return items.sort((left, right) => right.storedBytes - left.storedBytes);
}

/** Returns the deleted items. A file whose current version fails verification keeps its old ones. */
export async function deleteOldVersions(
  core: Core,
  items: readonly OldVersions[],
  { signal, onProgress }: TaskOptions = {},
): Promise<OldVersions[]> {
  const verifiedItems: OldVersions[] = [];
  let checkedCount = 0;
  await forEachConcurrently(items, VERIFICATION_CONCURRENCY, async (item) => {
    if ((await verifyFile(core, item.file, signal)).verifiedCopies > 0) verifiedItems.push(item);
    onProgress?.(++checkedCount / items.length);
  });
  const deleted = verifiedItems.filter(({ file }) => isFileUnchanged(core, file));
  await core.catalog.mutateEach(deleted, ({ file, versionIds }) =>
    removeOldVersions(core.catalog, file.id, versionIds),
  );
  return deleted;
}
