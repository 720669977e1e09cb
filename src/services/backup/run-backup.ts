import { EngineError } from '../common/errors';
import type { DeviceFile } from '../device-files/device-file';
import { scanSource } from '../device-files/scan-source';
import type { BackupContext } from './context';
import { FileClassifier } from './file-classifier';
import { WAITING, type FileOutcome, type RunReport } from './report';
import { getRuleSource, type BackupRule } from './rule';
import { UploadFeeder } from './upload-feeder';

const UNREADABLE_DIRECTORY: FileOutcome = {
  status: 'failed',
  error: { code: 'directoryUnreadable', params: {} },
};

interface RunOptions {
  report: RunReport;
  isManual: boolean;
  /** Ends the whole run. */
  signal: AbortSignal;
  /** Ends the uploads and lets the scan finish its count. Must abort whenever `signal` does. */
  uploadSignal: AbortSignal;
  onProgress(): void;
  onScanEnd(): void;
}

interface RunResult {
  /** Filled only for a rule that deletes after upload. */
  backedUpFiles: DeviceFile[];
  shouldRetrySoon: boolean;
}

/** Scans the rule's source into `report`, and uploads new and changed files as they are found. */
export async function runBackup(
  context: BackupContext,
  rule: BackupRule,
  options: RunOptions,
): Promise<RunResult> {
  const { ports, ledger, uploads, transfers } = context;
  const { report, isManual, signal, uploadSignal } = options;
  const source = getRuleSource(ports, rule);
  if (!source) throw new EngineError('sourceNotPermitted');
  await ledger.ensureLoaded();
  const hasLocationAccess = (await ports.permissions.getStatus('mediaLocation')) !== 'denied';
  await context.catalog.prepareLookups();
  const classifier = new FileClassifier(context, hasLocationAccess);

  const backedUpFiles: DeviceFile[] = [];
  const recordOutcome = (file: DeviceFile, outcome: FileOutcome) => {
    report.setOutcome(file, outcome);
    if (rule.deleteLocalAfter && outcome.status === 'backedUp') backedUpFiles.push(file);
    options.onProgress();
  };
  const feeder = new UploadFeeder(
    context,
    { rule, classifier, isManual, signal: uploadSignal },
    recordOutcome,
  );

  try {
    let isListingComplete = true;
    const foundKeys = await scanSource(ports, source, {
      signal,
      onFile(file) {
        const outcome = classifier.classifyFile(file);
        const shouldAttempt = feeder.shouldAttempt(outcome) && !uploadSignal.aborted;
        recordOutcome(file, shouldAttempt ? WAITING : outcome);
        if (shouldAttempt) feeder.addFile(file);
      },
      onUnreadableDirectory(path) {
        isListingComplete = false;
        report.setOutcome({ key: path, name: path }, UNREADABLE_DIRECTORY);
      },
    });
    if (isListingComplete) ledger.removeAbsentEntries(source, foundKeys);
    options.onScanEnd();
  } finally {
    await feeder.waitUntilIdle();
    await ledger.flush();
  }

  const orphans = uploads
    .listUploads(rule.id)
    .filter(({ error }) => error?.code === 'sourceMissing');
  await transfers.cancelTransfers(orphans.map(({ id }) => id));
  return { backedUpFiles, shouldRetrySoon: feeder.shouldRetrySoon };
}
