import { CoalescedTask } from '../../utils/coalesced-task';
import { yieldIfDue } from '../../utils/time-slicer';
import { toErrorInfo } from '../common/errors';
import type { DeviceFile } from '../device-files/device-file';
import { waitForResponsiveAccounts } from '../pool-index/responsive-accounts';
import type { BackupContext } from './context';
import { FileBackup, isPermanentError, type FileResult, type RunParameters } from './file-backup';
import type { FileOutcome } from './report';
import { UploadWindow } from './upload-window';

/** Feeds the transfer queue with the files that a scan finds, while the scan goes on. */
export class UploadFeeder {
  /** True if some file is worth another attempt before the rule's next interval. */
  shouldRetrySoon = false;

  private readonly files: DeviceFile[] = [];
  private nextIndex = 0;
  private isCancelledByUser = false;
  private minRefusedBytes = Infinity;
  private readonly window: UploadWindow;
  private readonly task = new CoalescedTask(() =>
    this.feedQueue().catch(this.context.ports.reportCrash),
  );

  constructor(
    private readonly context: BackupContext,
    private readonly run: RunParameters,
    private readonly onOutcome: (file: DeviceFile, outcome: FileOutcome) => void,
  ) {
    this.window = new UploadWindow(context.ports.files);
  }

  shouldAttempt(outcome: FileOutcome): boolean {
    if (outcome.status === 'failed') return this.run.isManual || !isPermanentError(outcome.error);
    return outcome.status === 'waiting';
  }

  addFile(file: DeviceFile): void {
    this.files.push(file);
    void this.task.requestRun();
  }

  /** Resolves when every file has an outcome or no further one can be queued. */
  async waitUntilIdle(): Promise<void> {
    await this.task.waitUntilIdle();
    await this.window.waitUntilIdle();
  }

  private canContinue(): boolean {
    return !this.run.signal.aborted && !this.isCancelledByUser;
  }

  private async feedQueue(): Promise<void> {
    if (this.nextIndex === 0 && this.canContinue()) await this.refreshCatalog();
    for (let file = this.files[this.nextIndex]; file; file = this.files[++this.nextIndex]) {
      await yieldIfDue(this.context.ports.clock);
      if (!(await this.window.waitForCapacity()) || !this.canContinue()) return;
      await this.startFile(file);
    }
  }

  /** What another device or an interrupted run has stored is then neither read nor sent again. */
  private async refreshCatalog(): Promise<void> {
    const { poolIndex, uploads } = this.context;
    const earlierUploads = uploads.listUploads(this.run.rule.id);
    await Promise.all([
      waitForResponsiveAccounts(poolIndex, poolIndex.sync(), this.run.signal),
      ...earlierUploads.map((upload) => uploads.waitUntilSettled(upload, this.run.signal)),
    ]);
  }

  private async startFile(file: DeviceFile): Promise<void> {
    const outcome = this.run.classifier.classifyFile(file);
    const isStillTooLarge = isPoolFull(outcome) && this.getKnownSize(file) >= this.minRefusedBytes;
    if (!this.shouldAttempt(outcome) || isStillTooLarge) return this.onOutcome(file, outcome);

    const backup = new FileBackup(this.context, this.run, file);
    const temporaryBytes = await backup.queueUploads();
    const settled = backup
      .waitForResult()
      .catch((error: unknown): FileResult => {
        this.context.ports.reportCrash(error);
        return { outcome: { status: 'failed', error: toErrorInfo(error) } };
      })
      .then((result) => {
        this.handleResult(file, result);
        return result.interruption === 'stalled';
      });
    this.window.addFile(temporaryBytes, settled);
  }

  private handleResult(file: DeviceFile, { outcome, interruption }: FileResult): void {
    if (interruption === 'cancelled') this.isCancelledByUser = true;
    else if (interruption) this.shouldRetrySoon = true;
    if (isPoolFull(outcome))
      this.minRefusedBytes = Math.min(this.minRefusedBytes, this.getKnownSize(file));
    this.onOutcome(file, outcome);
  }

  private getKnownSize(file: DeviceFile): number {
    return this.context.ledger.getEntry(file.key)?.sizeBytes ?? Infinity;
  }
}

function isPoolFull(outcome: FileOutcome): boolean {
  return outcome.status === 'failed' && outcome.error.code === 'poolFull';
}
