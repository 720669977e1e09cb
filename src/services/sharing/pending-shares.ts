import { z } from 'zod';
import type { Unsubscribe } from '../../ports/device';
import type { PickedFile } from '../../ports/sharing';
import { CoalescedTask } from '../../utils/coalesced-task';
import { createPersistedStore } from '../common/persisted-store';
import type { Core, Service } from '../core';
import { deletePickedCopies } from '../uploads/upload-batch';

const fileSchema = z.object({
  uri: z.string(),
  name: z.string(),
  sizeBytes: z.number(),
  isCopy: z.boolean(),
});

const stateSchema = z.object({
  files: z.array(fileSchema).default([]),
  /** The files that the sending app did not hand over whole. */
  failedNames: z.array(z.string()).catch([]),
});

/** Keeps the files that other apps shared, across restarts, until the user uploads or discards them. */
export class PendingShares implements Service {
  readonly store;

  private readonly intake = new CoalescedTask(() => this.takeSharedFiles());
  private unsubscribe: Unsubscribe | undefined;

  constructor(private readonly core: Core) {
    this.store = createPersistedStore(core.ports.keyValue, 'pending-shares', stateSchema);
  }

  /** Drops the files that a crash left listed after they were queued or deleted. */
  async load(): Promise<void> {
    const { ports, transfers } = this.core;
    await this.store.load();
    const { files } = this.store.getState();
    if (files.length === 0) return;
    const queuedUris = new Set(
      transfers.list
        .listTransfers()
        .flatMap((transfer) => (transfer.direction === 'up' ? transfer.sourceUri : [])),
    );
    const handledFiles: PickedFile[] = [];
    for (const file of files) {
      const isMissing = (await ports.files.statFile(file.uri).catch(() => undefined)) === null;
      if (isMissing || queuedUris.has(file.uri)) handledFiles.push(file);
    }
    await this.store.update({ files: this.listFilesWithout(handledFiles) });
  }

  start(): void {
    const { incomingShares, reportCrash } = this.core.ports;
    const requestIntake = () => void this.intake.requestRun().catch(reportCrash);
    this.unsubscribe = incomingShares.subscribe(requestIntake);
    requestIntake();
  }

  stop(): Promise<void> {
    this.unsubscribe?.();
    return this.intake.waitUntilIdle();
  }

  /** For `files` that the upload queue now owns. Files that arrived meanwhile stay pending. */
  releaseFiles(files: PickedFile[]): Promise<void> {
    return this.store.update({ files: this.listFilesWithout(files), failedNames: [] });
  }

  async discardFiles(files: PickedFile[]): Promise<void> {
    await this.releaseFiles(files);
    await deletePickedCopies(this.core, files);
  }

  private listFilesWithout(excludedFiles: PickedFile[]): PickedFile[] {
    const excludedUris = new Set(excludedFiles.map(({ uri }) => uri));
    return this.store.getState().files.filter(({ uri }) => !excludedUris.has(uri));
  }

  private async takeSharedFiles(): Promise<void> {
    const share = await this.core.ports.incomingShares.takeSharedFiles();
    if (share.files.length + share.failedNames.length === 0) return;
    const { files, failedNames } = this.store.getState();
    await this.store.update({
      files: [...files, ...share.files],
      failedNames: [...failedNames, ...share.failedNames],
    });
  }
}
