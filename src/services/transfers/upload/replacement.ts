import type { Version } from '../../catalog/model';
import { EngineError } from '../../common/errors';
import { getReplicaStatus } from '../../placement/replica-status';
import type { Upload } from '../transfer';
import type { TransferContext } from '../transfer-context';
import type { UploadProgress } from './upload-progress';

export function getReplacedVersion(
  { catalog }: TransferContext,
  { fileId, replacesVersionId }: Upload,
): Version | undefined {
  return replacesVersionId ? catalog.getVersion(fileId, replacesVersionId) : undefined;
}

/**
 * Recording a replacement deletes the version that it replaces. So it must have the same content,
 * and at least as many replicas as that version has good ones.
 */
export function assertSafeReplacement(
  context: TransferContext,
  upload: Upload,
  { plan, chunks }: UploadProgress,
): void {
  const replaced = getReplacedVersion(context, upload);
  if (!replaced) return;
  if (plan.sha256 !== null && plan.sha256 !== replaced.sha256) {
    throw new EngineError('downloadCorrupt');
  }
  const { heldCopies } = getReplicaStatus(replaced, context.accounts.listAccounts());
  if (chunks.some((chunk) => chunk.replicas.length < heldCopies)) {
    throw new EngineError('tooFewCopies');
  }
}
