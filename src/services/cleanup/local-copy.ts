import { sumSizes } from '../../utils/bytes';
import type { FileItem } from '../catalog/model';
import type { Core } from '../core';
import type { DeviceFilesContext } from '../device-files/context';
import type { DeviceFile } from '../device-files/device-file';
import { isChunkHeldBy } from '../placement/replica-status';
import { getFileReplicaStatus } from './verify-file';

/** A device file whose whole content the catalog lists with all of its required copies. */
export interface LocalCopy {
  file: DeviceFile;
  sizeBytes: number;
  /** One for each resource of the device file. */
  poolFiles: FileItem[];
}

export function isFullyReplicated(core: Core, file: FileItem): boolean {
  const { heldCopies, requiredCopies } = getFileReplicaStatus(core, file);
  return heldCopies >= requiredCopies;
}

/** Reads only the ledger and the catalog, so the result is a candidate and not yet a proof. */
export function matchLocalCopy(context: DeviceFilesContext, file: DeviceFile): LocalCopy | null {
  const { catalog, ledger } = context;
  const { contents = [], incompleteReason } = ledger.getCurrentEntry(file) ?? {};
  const sizeBytes = sumSizes(contents);
  if (sizeBytes === 0 || incompleteReason) return null;

  const poolFiles = contents.flatMap(
    ({ sha256 }) =>
      catalog
        .findFilesByHash(sha256)
        .find((match) => catalog.isFileLive(match) && isFullyReplicated(context, match)) ?? [],
  );
  return poolFiles.length === contents.length ? { file, sizeBytes, poolFiles } : null;
}

/** True if deleting the device file leaves one copy of it. */
export function hasSingleCopy(core: Core, { poolFiles }: LocalCopy): boolean {
  return poolFiles.some((file) => getFileReplicaStatus(core, file).heldCopies === 1);
}

/** True if some chunk is held by no provider other than Telegram. */
export function isOnlyOnTelegram({ catalog, accounts }: Core, { poolFiles }: LocalCopy): boolean {
  const otherAccounts = accounts.store
    .getState()
    .accounts.filter(({ type }) => type !== 'telegram');
  return poolFiles
    .flatMap((file) => catalog.getVersion(file.id, file.currentVersionId)?.chunks ?? [])
    .some((chunk) => !otherAccounts.some((account) => isChunkHeldBy(chunk, account)));
}
