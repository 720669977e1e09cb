import { forEachInSlices } from '../../utils/time-slicer';
import type { FileGroup } from '../catalog/file-scan';
import type { FileItem } from '../catalog/model';
import { listLiveFiles } from '../catalog/queries';
import { EngineError } from '../common/errors';
import type { Core } from '../core';
import { computeShortfallBytes, listTargetAccounts, type PlannedReplica } from './capacity';
import { listHolderIds, listRemovedAccountIds } from './chunks';

/** The live files that require fewer than `copies`. `sizeBytes` is the space that raising them takes. */
export async function findFilesBelowCopies({ catalog, ports }: Core, copies: number) {
  const group: FileGroup = { files: [], sizeBytes: 0 };
  await forEachInSlices(ports.clock, listLiveFiles(catalog), (file) => {
    const addedCount = copies - catalog.getSummary(file.id).requiredCopies;
    if (addedCount <= 0) return;
    group.files.push(file);
    group.sizeBytes += addedCount * file.sizeBytes;
  });
  return group;
}

/** Never lowers a requirement. The top-up then adds the replicas, also after a restart. */
export async function raiseRequiredCopies({ catalog }: Core, files: FileItem[], copies: number) {
  await catalog.mutateEach(files, ({ id }) => {
    const [current] = catalog.getVersions(id);
    if (current && current.requiredCopies < copies) catalog.setRequiredCopies(id, copies);
  });
  await catalog.flush();
}

/** Rejects, changing nothing, if the other accounts cannot take a second replica of `files`. */
export async function requireSecondReplicas(core: Core, accountId: string, files: FileItem[]) {
  const { accounts, catalog, ports } = core;
  const targets = listTargetAccounts(core);
  if (targets.every(({ id }) => id === accountId)) throw new EngineError('noOtherAccount');

  const removedAccountIds = listRemovedAccountIds(accounts);
  const replicas: PlannedReplica[] = [];
  await forEachInSlices(ports.clock, files, ({ id }) => {
    for (const chunk of catalog.getVersions(id).flatMap(({ chunks }) => chunks)) {
      const holderIds = listHolderIds(chunk, removedAccountIds);
      if (holderIds.length === 1) replicas.push({ storedBytes: chunk.storedBytes, holderIds });
    }
  });
  const missingBytes = await computeShortfallBytes(core, targets, replicas);
  if (missingBytes > 0) throw new EngineError('otherAccountsFull', { missingBytes });
  await raiseRequiredCopies(core, files, 2);
}
