import { onAbort } from '../../utils/async';
import { Emitter } from '../../utils/emitter';
import { getOrCreate } from '../../utils/maps';
import type { DeviceFilesContext } from '../device-files/context';
import { isFinished, type Transfer, type Upload } from '../transfers/transfer';
import type { RecordedUpload } from '../transfers/upload/record-upload';

/** Saved with each transfer, so that a later run recognises it. */
interface UploadTag {
  ruleId: string;
  /** The key of the device file. */
  key: string;
  /** The hash of the source when it was queued. */
  sha256: string;
}

interface UnfinishedUpload {
  upload: Upload;
  tag: UploadTag;
  changes: Emitter<Upload>;
}

export function formatTag(tag: UploadTag): string {
  return JSON.stringify(tag);
}

function isBackupUpload(transfer: Transfer): transfer is Upload & { tag: string } {
  return transfer.origin === 'backup' && transfer.direction === 'up' && transfer.tag !== null;
}

/** Tracks the unfinished uploads of all rules, including those queued before a restart. */
export class BackupUploads {
  private readonly unfinishedById = new Map<string, UnfinishedUpload>();

  constructor(private readonly context: DeviceFilesContext) {
    context.transfers.list.changes.subscribe((transfer) => this.handleChange(transfer));
    context.transfers.addUploadHook((recorded) => this.linkToPoolFile(recorded));
  }

  listUploads(ruleId: string): Upload[] {
    return [...this.unfinishedById.values()]
      .filter(({ tag }) => tag.ruleId === ruleId)
      .map(({ upload }) => upload);
  }

  /** An unfinished upload of the same content, or one that will read the same source. */
  findUpload(sha256: string, sourceUri: string): Upload | undefined {
    for (const { upload, tag } of this.unfinishedById.values()) {
      if (tag.sha256 === sha256 || upload.sourceUri === sourceUri) return upload;
    }
    return undefined;
  }

  /** Resolves when the upload has ended or cannot proceed by itself, or when `signal` aborts. */
  waitUntilSettled(upload: Upload, signal: AbortSignal): Promise<Upload> {
    const { transfers } = this.context;
    const unfinished = this.unfinishedById.get(upload.id);
    if (!unfinished) return Promise.resolve(upload);

    const subscriptions: (() => void)[] = [];
    return new Promise<Upload>((resolve) => {
      const checkState = (latest: Upload) => {
        const isProceeding =
          latest.state === 'running' ||
          (latest.state === 'queued' && !transfers.getWaitReason(latest));
        if (!isProceeding) resolve(latest);
      };
      subscriptions.push(
        unfinished.changes.subscribe(checkState),
        onAbort(signal, () => resolve(unfinished.upload)),
      );
      checkState(unfinished.upload);
    }).finally(() => subscriptions.forEach((unsubscribe) => unsubscribe()));
  }

  /** A queued upload does not change when its conditions stop being met, so its waiters are told. */
  handleConditionsChange(): void {
    this.unfinishedById.forEach(({ upload, changes }) => changes.emit(upload));
  }

  private handleChange(upload: Transfer): void {
    if (!isBackupUpload(upload)) return;
    const unfinished = getOrCreate(this.unfinishedById, upload.id, () => ({
      upload,
      tag: JSON.parse(upload.tag),
      changes: new Emitter<Upload>(),
    }));
    unfinished.upload = upload;
    if (isFinished(upload)) this.unfinishedById.delete(upload.id);
    unfinished.changes.emit(upload);
  }

  private async linkToPoolFile({ upload, file, version }: RecordedUpload): Promise<void> {
    if (!isBackupUpload(upload)) return;
    const { ledger } = this.context;
    const { key, sha256 }: UploadTag = JSON.parse(upload.tag);
    await ledger.ensureLoaded();
    ledger.updateEntry(key, { isRequested: undefined });
    if (ledger.getEntry(key)?.contents[0]?.sha256 !== sha256) return;
    ledger.updateEntry(key, {
      upload: { fileId: file.id, sha256: version.sha256 },
      isPinned: undefined,
      // The source changed after it was hashed, so the next run hashes it again.
      ...(version.sha256 !== sha256 && { contents: [] }),
    });
  }
}
