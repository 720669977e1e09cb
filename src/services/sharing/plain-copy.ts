import { bytesToHex } from '@noble/hashes/utils.js';
import type { ByteSource } from '../../ports/storage';
import type { FileItem } from '../catalog/model';
import { EngineError } from '../common/errors';
import { createId } from '../common/ids';
import type { Core } from '../core';
import type { LocalCopies } from '../local-copies/local-copies';
import { SpaceReservation } from '../placement/space-reservation';
import { getProgress } from '../transfers/transfer';
import {
  createReadableName,
  getWritablePoolId,
  type PendingReplica,
} from '../transfers/upload/pending-replica';
import { putReplica } from '../transfers/upload/put-replica';

export interface PlainCopyOptions {
  accountId: string;
  signal?: AbortSignal;
  /** `progress` is from 0 to 1: the first half is the download, and the second the upload. */
  onProgress?: (progress: number) => void;
}

async function fetchSource(
  { ports, transfers }: Core,
  localCopies: LocalCopies,
  file: FileItem,
  { signal, onProgress }: PlainCopyOptions,
): Promise<ByteSource> {
  const uri = await localCopies.fetchLocalUri(file.id, {
    versionId: file.currentVersionId,
    signal,
    onTransfer(transfer) {
      onProgress?.(getProgress(transfer) / 2);
      // The consent to a plain copy covers mobile data.
      if (transfer.wifiOnly)
        transfers.setConditions([transfer.id], { wifiOnly: false }).catch(ports.reportCrash);
    },
  });
  return { sizeBytes: file.sizeBytes, read: (range) => ports.files.readBytes(uri, range) };
}

/**
 * Stores `file` as one unencrypted object outside the pool's replicas. The object is deleted at the
 * next launch unless the caller untracks `pending` from `abandonedUploads`.
 */
export async function uploadPlainCopy(
  core: Core,
  localCopies: LocalCopies,
  file: FileItem,
  options: PlainCopyOptions,
): Promise<{ pending: PendingReplica; remoteId: string }> {
  const { abandonedUploads, accounts, ports } = core;
  const { accountId, signal, onProgress } = options;
  const source = await fetchSource(core, localCopies, file, options);

  const id = createId(ports.crypto);
  const path = `${getWritablePoolId(core)}/shared/${createReadableName(file.name, id)}`;
  const pending = { id, accountId, path, checkpoint: null, confirmedBytes: 0, stored: null };
  const saveProgress = () => {
    onProgress?.((1 + pending.confirmedBytes / file.sizeBytes) / 2);
    return abandonedUploads.trackReplica(pending);
  };
  const hasher = ports.crypto.createHasher('sha256');
  const reservation = new SpaceReservation(accounts);
  reservation.reserveBytes(accountId, file.sizeBytes);
  try {
    await saveProgress();
    const { replica } = await putReplica(core, {
      pending,
      source,
      fileBytes: file.sizeBytes,
      // The user is waiting for the link, so the copy does not queue behind long uploads.
      origin: 'preview',
      onBytes: (bytes) => hasher.update(bytes),
      saveProgress,
      signal,
    });
    if (bytesToHex(hasher.digest()) !== file.sha256) throw new EngineError('verificationFailed');
    return { pending, remoteId: replica.remoteId };
  } catch (error) {
    await abandonedUploads.abandonReplicas([pending]);
    throw error;
  } finally {
    reservation.releaseAll();
  }
}
