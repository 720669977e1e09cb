import { AbortError, throwIfAborted } from '../../utils/async';
import { sumSizes } from '../../utils/bytes';
import { ignoreExpectedError, toErrorInfo, type ErrorCode, type ErrorInfo } from '../common/errors';
import type { DeviceFile } from '../device-files/device-file';
import type { LocalSeen } from '../device-files/ledger';
import {
  deleteTemporaryResources,
  hashResources,
  openDeviceFile,
  type OpenResource,
} from '../device-files/open-file';
import type { Upload } from '../transfers/transfer';
import { formatTag } from './backup-uploads';
import type { BackupContext } from './context';
import type { FileClassifier } from './file-classifier';
import { WAITING, type FileOutcome } from './report';
import type { BackupRule } from './rule';
import { chooseUploadTarget } from './upload-target';

/** Repeating these would waste data or crash the app again, so only the user retries them. */
const PERMANENT_ERROR_CODES: ErrorCode[] = ['transferCrashed', 'providerTooLarge', 'fileTooLarge'];

export function isPermanentError(error: ErrorInfo): boolean {
  return PERMANENT_ERROR_CODES.includes(error.code);
}

export interface RunParameters {
  rule: BackupRule;
  classifier: FileClassifier;
  /** True if the user started the run. */
  isManual: boolean;
  signal: AbortSignal;
}

export interface FileResult {
  outcome: FileOutcome;
  /** Why the file is still waiting, if its uploads are the cause. */
  interruption?: 'stalled' | 'cancelled' | 'sourceChanged';
}

/** Backs up one device file: queues whatever of its content the pool lacks, and awaits the result. */
export class FileBackup {
  private readonly settledUploads: Promise<Upload>[] = [];
  private readonly queuedResources: OpenResource[] = [];
  private error: ErrorInfo | undefined;

  constructor(
    private readonly context: BackupContext,
    private readonly run: RunParameters,
    private readonly file: DeviceFile,
  ) {}

  /** Resolves to the size of the exported copies that the queue now owns. Never rejects. */
  async queueUploads(): Promise<number> {
    try {
      await this.context.crashGuard.runGuarded(this.file.key, () => this.hashAndQueue());
    } catch (error) {
      ignoreExpectedError(this.context.ports)(error);
      if (!(error instanceof AbortError)) this.error = toErrorInfo(error);
    }
    return sumSizes(this.queuedResources.filter(({ isTemporary }) => isTemporary));
  }

  async waitForResult(): Promise<FileResult> {
    const { ledger, transfers } = this.context;
    const uploads = await Promise.all(this.settledUploads);
    // An outage's failures stay in the queue, which resumes them when the account is back.
    const failedUploads = uploads.filter(
      ({ error }) => error && error.code !== 'providerUnreachable',
    );
    const error = this.error ?? failedUploads[0]?.error;
    if (error) {
      const result = this.recordFailure(error);
      if (isPermanentError(error)) await ledger.flush();
      await transfers.cancelTransfers(failedUploads.map(({ id }) => id));
      return result;
    }
    if (uploads.some(({ state }) => state === 'cancelled'))
      return { outcome: WAITING, interruption: 'cancelled' };
    if (uploads.some(({ state }) => state !== 'done'))
      return { outcome: WAITING, interruption: 'stalled' };
    if (uploads.length === 0 && this.run.signal.aborted) return { outcome: WAITING };

    // The catalog decides, because a finished upload may have stored other bytes than those hashed.
    const entry = ledger.getEntry(this.file.key);
    const outcome = entry ? this.run.classifier.classifyEntry(entry) : WAITING;
    return outcome.status === 'waiting' ? { outcome, interruption: 'sourceChanged' } : { outcome };
  }

  private recordFailure(error: ErrorInfo): FileResult {
    const { ledger } = this.context;
    if (error.code === 'sourceInCloud') return { outcome: { status: 'waiting', error } };
    if (error.code === 'sourceChanged')
      return { outcome: { status: 'waiting', error }, interruption: 'sourceChanged' };
    if (ledger.getCurrentEntry(this.file)) ledger.updateEntry(this.file.key, { error });
    else ledger.recordFile(this.file, { error });
    return { outcome: { status: 'failed', error } };
  }

  private async hashAndQueue(): Promise<void> {
    const { ports, ledger } = this.context;
    const { file, run } = this;
    const allowNetwork = ports.device.getState().network === 'wifi';
    const { resources, incompleteReason } = await openDeviceFile(ports, file, { allowNetwork });
    try {
      const contents = await hashResources(ports, resources, run.signal);
      const previous = ledger.getEntry(file.key);
      const entry = ledger.recordFile(file, {
        sizeBytes: contents[0]?.sizeBytes ?? null,
        contents,
        incompleteReason: incompleteReason ?? undefined,
      });
      for (const [index, { sha256 }] of contents.entries()) {
        const resource = resources[index];
        throwIfAborted(run.signal);
        if (resource && run.classifier.getContentState(entry, sha256) === 'absent') {
          await this.queueResource(resource, sha256, index === 0 ? previous : undefined);
        }
      }
    } finally {
      await deleteTemporaryResources(
        ports,
        resources.filter((resource) => !this.queuedResources.includes(resource)),
      );
    }
  }

  /** Joins an unfinished upload of the same content, if there is one, so that none is sent twice. */
  private async queueResource(
    resource: OpenResource,
    sha256: string,
    previous: LocalSeen | undefined,
  ): Promise<void> {
    const { transfers, uploads } = this.context;
    const { file } = this;
    const { rule, isManual, signal } = this.run;
    const earlierUpload = uploads.findUpload(sha256, resource.uri);
    if (!earlierUpload) {
      await transfers.enqueueUploads([
        {
          ...chooseUploadTarget(this.context, rule, { file, sha256, previous }),
          sourceUri: resource.uri,
          ownsSource: resource.isTemporary,
          name: resource.name,
          sizeBytes: resource.sizeBytes,
          media:
            file.type === 'asset'
              ? { capturedAt: file.asset.capturedAt, durationMs: file.asset.durationMs }
              : undefined,
          origin: 'backup',
          tag: formatTag({ ruleId: rule.id, key: file.key, sha256 }),
          wifiOnly: rule.wifiOnly,
          chargingOnly: rule.chargingOnly,
        },
      ]);
      this.queuedResources.push(resource);
    } else if (earlierUpload.error && (isManual || !isPermanentError(earlierUpload.error))) {
      await transfers.resumeTransfers([earlierUpload.id]);
    }
    const upload = uploads.findUpload(sha256, resource.uri);
    if (upload) this.settledUploads.push(uploads.waitUntilSettled(upload, signal));
  }
}
