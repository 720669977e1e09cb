import { bytesToHex } from '@noble/hashes/utils.js';
import { isSameStat } from '../../../ports/file-system';
import { raceWithAbort, runTaskGroup, sleep } from '../../../utils/async';
import { MAX_RETRIES } from '../../accounts/retry-policy';
import { isEngineError } from '../../common/errors';
import { getStoredSize } from '../../placement/plan-chunks';
import { SpaceReservation } from '../../placement/space-reservation';
import type { Upload } from '../transfer';
import type { JobControl, TransferContext } from '../transfer-context';
import { ChunkReader, statSource } from './chunk-reader';
import { ChunkUpload } from './chunk-upload';
import { fitsInSmallerChunks, isPlanObsolete, planUpload } from './plan-upload';
import { assertSafeReplacement } from './replacement';
import { UploadProgress } from './upload-progress';

const STABILITY_INTERVAL_MS = 3000;
const MAX_STABILITY_CHECKS = 10;

/** The file's bytes in proportion to the confirmed share of all of its replicas. */
function computeBytesDone(progress: UploadProgress): number {
  const { stat, chunkCount, keyId } = progress.plan;
  const replicas = progress.listReplicas();
  const confirmedBytes = replicas.reduce((sum, replica) => sum + replica.confirmedBytes, 0);
  const totalBytes = replicas.length * getStoredSize(stat.sizeBytes / chunkCount, keyId !== null);
  return Math.round(stat.sizeBytes * Math.min(1, confirmedBytes / totalBytes));
}

/**
 * Sets each chunk's SHA-256 and returns the file's. Reads the source independently of the uploads,
 * so that a concurrent edit cannot go unseen.
 */
async function hashSource(
  { ports }: TransferContext,
  readers: ChunkReader[],
  signal: AbortSignal,
): Promise<string> {
  const [firstReader] = readers;
  if (firstReader && readers.length === 1) return firstReader.hashPlaintext(signal);
  const hasher = ports.crypto.createHasher('sha256');
  for (const reader of readers) await reader.hashPlaintext(signal, (block) => hasher.update(block));
  return bytesToHex(hasher.digest());
}

/** Returns the file's SHA-256. */
async function storeChunks(
  context: TransferContext,
  run: { upload: Upload; progress: UploadProgress; reservation: SpaceReservation },
  control: JobControl,
): Promise<string> {
  const { upload, progress } = run;
  const onProgress = () =>
    control.reportProgress(computeBytesDone(progress), progress.plan.stat.sizeBytes);
  const readers = progress.chunks.map(
    (chunk) => new ChunkReader(context, upload.sourceUri, progress, chunk),
  );
  let resolveFirstPartStart = () => {};
  const firstPartStart = new Promise<void>((resolve) => (resolveFirstPartStart = resolve));
  const onPartStart = () => control.markRunning().then(resolveFirstPartStart);
  const chunkUploads = readers.map(
    (reader) => new ChunkUpload(context, { ...run, onPartStart, onProgress }, reader),
  );

  // Every chunk gets its first replica before any gets a second, in case space runs out.
  for (let replicaCount = 1; replicaCount <= progress.plan.requiredCopies; replicaCount++) {
    chunkUploads.forEach((chunkUpload) => chunkUpload.placeReplica(replicaCount));
  }
  assertSafeReplacement(context, upload, progress);
  await progress.saveEntries();

  const tasks = chunkUploads.map(
    (chunkUpload) => (signal: AbortSignal) => chunkUpload.storeReplicas(signal),
  );
  const hashFile = async (signal: AbortSignal) =>
    progress.plan.sha256 ?? hashSource(context, readers, signal);
  const saveHashes = async (signal: AbortSignal) =>
    progress.updatePlan({ sha256: await hashFile(signal) });
  if (upload.replacesVersionId) {
    // Its replicas are read back and compared with these hashes.
    await saveHashes(control.signal);
    assertSafeReplacement(context, upload, progress);
  } else if (readers.length > 1) {
    // A split file is hashed while it uploads, and any other afterwards, when its link is free again.
    tasks.push(async (signal) => {
      await raceWithAbort(firstPartStart, signal);
      await saveHashes(signal);
    });
  }
  await runTaskGroup(control.signal, tasks);
  const sha256 = await hashFile(control.signal);
  await readers[0]?.assertSourceUnchanged();
  for (const chunkUpload of chunkUploads) await chunkUpload.dropUnusableReplicas();
  assertSafeReplacement(context, upload, progress);
  return sha256;
}

async function waitUntilStable({ ports }: TransferContext, uri: string, signal: AbortSignal) {
  for (let checkCount = 0; checkCount < MAX_STABILITY_CHECKS; checkCount++) {
    const previousStat = await statSource(ports, uri);
    await sleep(STABILITY_INTERVAL_MS, signal);
    if (isSameStat(previousStat, await statSource(ports, uri))) return;
  }
}

/**
 * Stores every chunk of the upload, resuming from its journal. Starts again if the source changes,
 * or if an account fills up and only smaller chunks fit the others.
 * The caller releases `reservation` after it has recorded the result.
 */
export async function storeFile(
  context: TransferContext,
  upload: Upload,
  reservation: SpaceReservation,
  control: JobControl,
): Promise<UploadProgress> {
  let progress = UploadProgress.load(context, upload.id);
  const discardProgress = async () => {
    await progress?.discard();
    progress = null;
    reservation.releaseAll();
  };

  for (let restartCount = 0; !progress?.plan.isComplete; restartCount++) {
    try {
      const stat = await statSource(context.ports, upload.sourceUri);
      if (
        progress &&
        (!isSameStat(stat, progress.plan.stat) || isPlanObsolete(context, upload, progress.plan))
      ) {
        await discardProgress();
      }
      progress ??= planUpload(context, upload, stat);
      const sha256 = await storeChunks(context, { upload, progress, reservation }, control);
      if (!isPlanObsolete(context, upload, progress.plan))
        await progress.updatePlan({ sha256, isComplete: true });
    } catch (error) {
      reservation.releaseAll();
      if (
        isEngineError(error, 'poolFull') &&
        progress &&
        fitsInSmallerChunks(context, progress.plan)
      ) {
        await discardProgress();
        // The new plan counts on the space of the discarded chunks.
        await raceWithAbort(context.abandonedUploads.deleteWaitingReplicas(), control.signal);
        continue;
      }
      const hasSourceChanged = isEngineError(error, 'sourceChanged');
      if (hasSourceChanged || isEngineError(error, 'sourceMissing')) await discardProgress();
      if (!hasSourceChanged || restartCount >= MAX_RETRIES) throw error;
      await waitUntilStable(context, upload.sourceUri, control.signal);
    }
  }
  return progress;
}
