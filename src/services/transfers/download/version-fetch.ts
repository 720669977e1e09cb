import { runTaskGroup } from '../../../utils/async';
import type { Chunk, Version } from '../../catalog/model';
import { assertDeviceSpace } from '../../common/device-space';
import { EngineError } from '../../common/errors';
import { hashFile } from '../../common/hash-file';
import type { Download } from '../transfer';
import type { JobControl, TransferContext } from '../transfer-context';
import { downloadChunk } from './download-chunk';
import { withGoodReplica } from './read-replica';

function getPartialUri({ ports }: TransferContext, transferId: string): string {
  return ports.files.getAppUri('data', 'downloads', transferId);
}

export async function discardDownload(context: TransferContext, transferId: string): Promise<void> {
  await context.progressJournal.removeTransfer(transferId);
  await context.ports.files.deleteEntry(getPartialUri(context, transferId));
}

/** Downloads one version into the transfer's partial file, resuming from its journal. */
export class VersionFetch {
  private readonly partialUri: string;
  /** Chunks whose SHA-256 this run has checked. */
  private verifiedChunkCount = 0;

  constructor(
    private readonly context: TransferContext,
    private readonly download: Download,
    private readonly version: Version,
    private readonly control: JobControl,
  ) {
    this.partialUri = getPartialUri(context, download.id);
  }

  /** Returns the partial file's URI once all of its content has been checked by SHA-256. */
  async fetchVerifiedFile(): Promise<string> {
    const isResumed = (await this.context.ports.files.statFile(this.partialUri)) !== null;
    // A crash can lose writes that the journal already counts, so a resumed file gets a second try.
    if (isResumed && (await this.fetchRemainingChunks())) return this.partialUri;

    if (isResumed) await discardDownload(this.context, this.download.id);
    else await this.context.progressJournal.removeTransfer(this.download.id);
    if (this.version.sizeBytes === 0) {
      await this.context.ports.files.writeBytes(this.partialUri, 0, new Uint8Array());
    }
    if (await this.fetchRemainingChunks()) return this.partialUri;

    await discardDownload(this.context, this.download.id);
    throw new EngineError('downloadCorrupt');
  }

  /** Returns whether the finished file is intact. A resumed one is read again and hashed whole. */
  private async fetchRemainingChunks(): Promise<boolean> {
    const { signal } = this.control;
    await this.assertFreeSpace();
    this.verifiedChunkCount = 0;
    let nextFileOffset = 0;
    const tasks = this.version.chunks.map((chunk) => {
      const fileOffset = nextFileOffset;
      nextFileOffset += chunk.sizeBytes;
      return (groupSignal: AbortSignal) => this.fetchChunk(chunk, fileOffset, groupSignal);
    });
    await runTaskGroup(signal, tasks).catch(async (error: unknown) => {
      // A failed write reports no cause, so a device that filled up meanwhile is detected here.
      await this.assertFreeSpace();
      throw error;
    });
    const stat = await this.context.ports.files.statFile(this.partialUri);
    if (stat?.sizeBytes !== this.version.sizeBytes) return false;
    if (this.verifiedChunkCount === this.version.chunks.length) return true;
    const file = { ...stat, uri: this.partialUri };
    return (await hashFile(this.context.ports, file, signal)) === this.version.sha256;
  }

  private async fetchChunk(chunk: Chunk, fileOffset: number, signal: AbortSignal): Promise<void> {
    if (this.getOffset(chunk) === chunk.storedBytes) return;
    const { context, download, version, partialUri } = this;
    const chunkDownload = {
      version,
      chunk,
      partialUri,
      fileOffset,
      getOffset: () => this.getOffset(chunk),
      saveOffset: (storedOffset: number) => this.saveOffset(chunk, storedOffset),
    };
    const ref = { fileId: download.fileId, versionId: version.id, chunkIndex: chunk.index };
    const part = {
      storedBytes: chunk.storedBytes,
      fileBytes: version.sizeBytes,
      origin: download.origin,
    };
    await withGoodReplica(context, ref, (replica) =>
      context.partScheduler.runPart(
        { ...part, accountId: replica.accountId },
        signal,
        async (partSignal) => {
          await this.control.markRunning();
          await downloadChunk(context, { ...chunkDownload, signal: partSignal }, replica);
        },
      ),
    );
    this.verifiedChunkCount++;
  }

  private assertFreeSpace(): Promise<void> {
    const remainingBytes = this.version.sizeBytes - this.getBytesDone();
    return assertDeviceSpace(this.context.ports.files, remainingBytes);
  }

  private getOffset(chunk: Chunk): number {
    const journal = this.context.progressJournal;
    return (
      journal.getEntry<{ storedOffset: number }>(this.download.id, chunk.id)?.storedOffset ?? 0
    );
  }

  private async saveOffset(chunk: Chunk, storedOffset: number): Promise<void> {
    await this.context.progressJournal.saveEntry(this.download.id, chunk.id, { storedOffset });
    this.control.reportProgress(this.getBytesDone(), this.version.sizeBytes);
  }

  private getBytesDone(): number {
    return this.version.chunks.reduce(
      (sum, chunk) => sum + Math.min(chunk.sizeBytes, this.getOffset(chunk)),
      0,
    );
  }
}
