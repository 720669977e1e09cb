import PQueue from 'p-queue';
import { throwIfAborted } from '../../utils/async';
import { isAccountUsable } from '../accounts/account';
import type { FileItem, Version } from '../catalog/model';
import { EngineError } from '../common/errors';
import { createTemporaryUri } from '../common/write-file';
import type { Core } from '../core';
import { copyVerifiedContent } from '../local-copies/file-content';
import type { LocalCopies } from '../local-copies/local-copies';
import { getReplicaStatus } from '../placement/replica-status';
import { isFinished, SMALL_FILE_BYTES, type Transfer } from '../transfers/transfer';

/** Followed by the id of the plain version. */
const TAG_PREFIX = 'encrypt/';

export function isEncryptionTransfer(transfer: Transfer): boolean {
  return transfer.tag?.startsWith(TAG_PREFIX) ?? false;
}

/**
 * Replaces a plain version by an encrypted one: fetches it into a temporary file and uploads that.
 * Both steps are ordinary transfers, so each resumes from its checkpoint after a restart.
 */
export class VersionEncryptor {
  /** Bounds the temporary files to one large version at a time. */
  private readonly largeVersionQueue = new PQueue({ concurrency: 1 });

  constructor(
    private readonly core: Core,
    private readonly localCopies: LocalCopies,
    private readonly isWifiOnly: () => boolean,
  ) {}

  listUnfinishedTransfers(): Transfer[] {
    return this.core.transfers.list
      .listTransfers()
      .filter((transfer) => isEncryptionTransfer(transfer) && !isFinished(transfer));
  }

  async encryptVersion(file: FileItem, version: Version, signal: AbortSignal): Promise<void> {
    const replaceVersion = async () => {
      throwIfAborted(signal);
      this.assertReplaceable(version);
      await this.completeTransfer(await this.enqueueFirstTransfer(file, version), signal);
    };
    const isSmall = version.sizeBytes <= SMALL_FILE_BYTES;
    await (isSmall ? replaceVersion() : this.largeVersionQueue.add(replaceVersion));
  }

  /** Waits for the transfer and, if it is the download, for the upload that follows it. */
  async completeTransfer(transferId: string, signal: AbortSignal): Promise<void> {
    const { catalog, ports, transfers } = this.core;
    const transfer = await transfers.waitForTransfer(transferId, signal);
    if (transfer.direction === 'up' || transfer.destination.kind !== 'appFile') return;

    const { fileId, tag, destination } = transfer;
    const file = catalog.getFile(fileId);
    const version = catalog.getVersions(fileId).find(({ id }) => TAG_PREFIX + id === tag);
    if (!file || !version) return ports.files.deleteEntry(destination.uri);
    const uploadId = await this.enqueueUpload(file, version, destination.uri);
    await transfers.waitForTransfer(uploadId, signal);
  }

  /** Fails before any byte is downloaded if the replacement is bound to fail or to stall. */
  private assertReplaceable(version: Version): void {
    const { accounts, placement } = this.core;
    const allAccounts = accounts.listAccounts();
    const { heldCopies } = getReplicaStatus(version, allAccounts);
    if (heldCopies === 0) throw new EngineError('noGoodReplica');
    if (getReplicaStatus(version, allAccounts.filter(isAccountUsable)).heldCopies === 0) {
      throw new EngineError('accountUnavailable');
    }
    const file = { sizeBytes: version.sizeBytes, isEncrypted: true, copies: heldCopies };
    if (!placement.hasRoomForCopies(file)) throw new EngineError('tooFewCopies');
  }

  /** Skips the download if the content is already on the device. */
  private async enqueueFirstTransfer(file: FileItem, version: Version): Promise<string> {
    const { ports, transfers } = this.core;
    const uri = createTemporaryUri(ports);
    const localUri = await this.localCopies.findLocalUri(file.id, version.id);
    const content = { ...file, sha256: version.sha256, sizeBytes: version.sizeBytes };
    if (localUri && (await copyVerifiedContent(ports, content, localUri, uri))) {
      return this.enqueueUpload(file, version, uri);
    }
    const [transferId = ''] = await transfers.enqueueDownloads([
      {
        ...this.getRequestOptions(file, version),
        versionId: version.id,
        destination: { kind: 'appFile', uri },
      },
    ]);
    return transferId;
  }

  private async enqueueUpload(file: FileItem, version: Version, sourceUri: string) {
    const [transferId = ''] = await this.core.transfers.enqueueUploads([
      {
        ...this.getRequestOptions(file, version),
        replacesVersionId: version.id,
        name: file.name,
        folderId: file.folderId,
        sizeBytes: version.sizeBytes,
        copies: version.requiredCopies,
        sourceUri,
        ownsSource: true,
      },
    ]);
    return transferId;
  }

  private getRequestOptions(file: FileItem, version: Version) {
    const tag = TAG_PREFIX + version.id;
    return { fileId: file.id, origin: 'system' as const, tag, wifiOnly: this.isWifiOnly() };
  }
}
