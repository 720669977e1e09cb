import { bytesToHex } from '@noble/hashes/utils.js';
import type { FileStat } from '../../../ports/file-system';
import { SYSTEM_FOLDER_ID } from '../../catalog/model';
import { EngineError } from '../../common/errors';
import { createId } from '../../common/ids';
import { MAX_FILE_BYTES } from '../../common/limits';
import { NONCE_PREFIX_BYTES } from '../../encryption/frames';
import { getStoredSize } from '../../placement/plan-chunks';
import type { Upload } from '../transfer';
import type { TransferContext } from '../transfer-context';
import { getWritablePoolId } from './pending-replica';
import { getReplacedVersion } from './replacement';
import { UploadProgress, type UploadPlan } from './upload-progress';

/**
 * With encryption off, two kinds of upload stay encrypted: the replacement of an encrypted version,
 * and a system file, which can describe encrypted files.
 */
function getUploadKey(context: TransferContext, upload: Upload) {
  const staysEncrypted =
    upload.folderId === SYSTEM_FOLDER_ID || Boolean(getReplacedVersion(context, upload)?.keyId);
  return staysEncrypted ? context.keyring.getIndexKey() : context.keyring.getWriteKey();
}

/** True if the file would fit the accounts as they are now in more chunks than `plan` has. */
export function fitsInSmallerChunks({ placement }: TransferContext, plan: UploadPlan): boolean {
  const chunkCount = placement.planChunkCount({
    sizeBytes: plan.stat.sizeBytes,
    isEncrypted: plan.keyId !== null,
    copies: plan.requiredCopies,
  });
  return chunkCount !== null && chunkCount > plan.chunkCount;
}

/** True if the pool was replaced, or encryption enabled or rekeyed, after `plan` was made. */
export function isPlanObsolete(
  context: TransferContext,
  upload: Upload,
  plan: UploadPlan,
): boolean {
  if (getWritablePoolId(context) !== plan.poolId) return true;
  const writeKey = getUploadKey(context, upload);
  return writeKey !== null && writeKey.id !== plan.keyId;
}

/** Decides how the file is cut and encrypted. The result has no replicas and is not saved yet. */
export function planUpload(
  context: TransferContext,
  upload: Upload,
  stat: FileStat,
): UploadProgress {
  const { crypto } = context.ports;
  const { sizeBytes } = stat;
  if (sizeBytes > MAX_FILE_BYTES)
    throw new EngineError('fileTooLarge', { maxBytes: MAX_FILE_BYTES });

  const poolId = getWritablePoolId(context);
  const keyId = getUploadKey(context, upload)?.id ?? null;
  const isEncrypted = keyId !== null;
  const copies =
    upload.copies ??
    getReplacedVersion(context, upload)?.requiredCopies ??
    context.settings.store.getState().copies;
  const chunkCount = context.placement.planChunkCount({ sizeBytes, isEncrypted, copies });
  if (chunkCount === null)
    throw context.placement.createNoRoomError(getStoredSize(sizeBytes, isEncrypted));
  const plan = {
    upload,
    versionId: createId(crypto),
    poolId,
    keyId,
    requiredCopies: copies,
    chunkCount,
    stat,
    sha256: null,
    isComplete: false,
  };
  const chunks = Array.from({ length: chunkCount }, (_, index) => ({
    id: createId(crypto),
    index,
    nonce: isEncrypted ? bytesToHex(crypto.getRandomBytes(NONCE_PREFIX_BYTES)) : null,
    blockDigests: [],
    sha256: null,
    replicas: [],
  }));
  return new UploadProgress(context, upload.id, plan, chunks);
}
