import { Downloader } from './download/downloader';
import type { Download, Transfer, Upload } from './transfer';
import type { JobControl, TransferContext } from './transfer-context';
import { runUpload, type UploadHook } from './upload/run-upload';
import { UploadProgress } from './upload/upload-progress';

export type JobResult = Pick<Upload, 'fileId' | 'isUnderReplicated'> | Pick<Download, 'result'>;

/** Runs a transfer in either direction, and removes what a transfer leaves behind. */
export class JobRunner {
  readonly uploadHooks: UploadHook[] = [];
  readonly downloader: Downloader;

  constructor(private readonly context: TransferContext) {
    this.downloader = new Downloader(context);
  }

  async runJob(transfer: Transfer, control: JobControl): Promise<JobResult> {
    if (transfer.direction === 'down') {
      return { result: await this.downloader.runDownload(transfer, control) };
    }
    const result = await runUpload(this.context, transfer, control, this.uploadHooks);
    await this.deleteOwnedSource(transfer);
    return result;
  }

  /** True if every byte is stored, so that only recording the upload remains. */
  isUploadComplete(transferId: string): boolean {
    return UploadProgress.load(this.context, transferId)?.plan.isComplete ?? false;
  }

  /** False for a transfer that has never started, which spares its cancellation any I/O. */
  mayHaveProgress({ id, direction, attempts, bytesTotal }: Transfer): boolean {
    // An empty download gets its partial file without counting an attempt.
    const mayHavePartialFile = direction === 'down' && (attempts > 0 || bytesTotal === 0);
    return mayHavePartialFile || this.context.progressJournal.hasTransfer(id);
  }

  /** Removes the journal, the partial file and any unrecorded replicas of a finished transfer. */
  async discardProgress(transferId: string): Promise<void> {
    const progress = UploadProgress.load(this.context, transferId);
    if (!progress) await this.downloader.discardProgress(transferId);
    else if (progress.plan.isComplete)
      await this.context.progressJournal.removeTransfer(transferId);
    else await progress.discard();
  }

  async deleteOwnedSource(transfer: Transfer): Promise<void> {
    if (transfer.direction === 'up' && transfer.ownsSource) {
      await this.context.ports.files.deleteEntry(transfer.sourceUri);
    }
  }
}
