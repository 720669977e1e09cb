import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { throwIfAborted, waitForAbort } from '../../utils/async';
import { CoalescedTask } from '../../utils/coalesced-task';
import { forEachConcurrently } from '../../utils/concurrency';
import { createThrottle } from '../../utils/throttle';
import { yieldIfDue } from '../../utils/time-slicer';
import type { FileItem } from '../catalog/model';
import { ignoreExpectedError, isEngineError, toErrorInfo, type ErrorInfo } from '../common/errors';
import { createPersistedStore } from '../common/persisted-store';
import type { Core, Service } from '../core';
import type { LocalCopies } from '../local-copies/local-copies';
import { isFinished, type Transfer } from '../transfers/transfer';
import { listPlainFiles } from './plain-files';
import { isEncryptionTransfer, VersionEncryptor } from './version-encryptor';

const FILE_CONCURRENCY = 8;
const RETRY_DELAY_MS = 30_000;

const settingsSchema = z.object({
  /** True from the user's request until no plain file is left. */
  isActive: z.boolean().catch(false),
  wifiOnly: z.boolean().catch(true),
});

interface MigrationFailure {
  file: FileItem;
  error: ErrorInfo;
}

interface MigrationState {
  isRunning: boolean;
  /** The migration's unfinished transfers. */
  transfers: Transfer[];
  /** The files that the last run left unencrypted. */
  failures: MigrationFailure[];
}

/** Encrypts the files that were stored unencrypted. Its progress is the catalog itself. */
export class EncryptionMigration implements Service {
  readonly settings;
  readonly store = createStore<MigrationState>(() => ({
    isRunning: false,
    transfers: [],
    failures: [],
  }));

  private readonly encryptor: VersionEncryptor;
  private readonly task = new CoalescedTask(() => this.runMigration());
  private readonly retryTimer = createThrottle(() => void this.requestRun(), RETRY_DELAY_MS);
  private controller = new AbortController();
  private interruptedTransferIds: string[] = [];
  private subscriptions: (() => void)[] = [];

  constructor(
    private readonly core: Core,
    localCopies: LocalCopies,
  ) {
    const settings = createPersistedStore(
      core.ports.keyValue,
      'encryption-migration',
      settingsSchema,
    );
    this.settings = settings;
    this.encryptor = new VersionEncryptor(core, localCopies, () => settings.getState().wifiOnly);
  }

  async load(): Promise<void> {
    await this.settings.load();
    const transfers = this.encryptor.listUnfinishedTransfers();
    this.interruptedTransferIds = transfers.map(({ id }) => id);
    this.store.setState({ transfers });
  }

  start(): void {
    const { accounts, keyring, ports, transfers } = this.core;
    this.subscriptions = [
      transfers.list.changes.subscribe((transfer) => this.trackTransfer(transfer)),
      keyring.store.subscribe(({ isEnabled }, previous) => {
        if (previous.isEnabled && !isEnabled) this.cancelMigration().catch(ports.reportCrash);
      }),
      accounts.availabilityChanges.subscribe(() => {
        if (this.store.getState().failures.length > 0) this.retryTimer.schedule();
      }),
    ];
    void this.requestRun();
  }

  /** Leaves the transfers in the queue, where the next launch finds them. */
  async stop(): Promise<void> {
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    this.retryTimer.cancel();
    this.controller.abort();
    await this.waitUntilIdle();
  }

  async runBackgroundWork(signal: AbortSignal): Promise<void> {
    if (this.core.ports.device.getState().network !== 'wifi') return;
    if (this.core.transfers.controls.getState().isPausedAll) return;
    await Promise.race([this.requestRun(), waitForAbort(signal)]);
  }

  /** Resolves once the request is durable. Also retries the files that failed. */
  async startMigration(): Promise<void> {
    const save = this.settings.update({ isActive: true });
    void this.requestRun();
    await save;
  }

  /** Discards the transfers in progress. The files that are already encrypted stay so. */
  async cancelMigration(): Promise<void> {
    const save = this.settings.update({ isActive: false, wifiOnly: true });
    this.controller.abort();
    this.controller = new AbortController();
    await Promise.all([save, this.requestRun()]);
  }

  async allowMobileData(): Promise<void> {
    await this.settings.update({ wifiOnly: false });
    await this.core.transfers.setConditions(this.listTransferIds(), { wifiOnly: false });
  }

  waitUntilIdle(): Promise<void> {
    return this.task.waitUntilIdle();
  }

  private requestRun(): Promise<void> {
    return this.task.requestRun().catch(ignoreExpectedError(this.core.ports));
  }

  private listTransferIds(): string[] {
    return this.store.getState().transfers.map(({ id }) => id);
  }

  private trackTransfer(transfer: Transfer): void {
    if (!isEncryptionTransfer(transfer)) return;
    const others = this.store.getState().transfers.filter(({ id }) => id !== transfer.id);
    this.store.setState({ transfers: isFinished(transfer) ? others : [...others, transfer] });
  }

  private async runMigration(): Promise<void> {
    const { keyring, transfers } = this.core;
    const { signal } = this.controller;
    const interruptedIds = this.interruptedTransferIds.splice(0);
    const isActive = this.settings.getState().isActive && keyring.store.getState().isEnabled;
    this.store.setState({ isRunning: isActive, failures: [] });
    if (!isActive) return transfers.cancelTransfers(this.listTransferIds());

    try {
      // A version whose interrupted transfer fails is still plain, so it is tried again below.
      await Promise.allSettled(
        interruptedIds.map((id) => this.encryptor.completeTransfer(id, signal)),
      );
      const failures = await this.encryptPlainFiles(signal);
      if (failures.length === 0) await this.settings.update({ isActive: false, wifiOnly: true });
      this.store.setState({ failures });
    } finally {
      this.store.setState({ isRunning: false });
    }
  }

  /** Repeats while files succeed, since deleting their plain objects can make room for the rest. */
  private async encryptPlainFiles(signal: AbortSignal): Promise<MigrationFailure[]> {
    const { catalog, poolIndex, ports } = this.core;
    let files = await listPlainFiles(catalog);
    for (;;) {
      const failures: MigrationFailure[] = [];
      await forEachConcurrently(files, FILE_CONCURRENCY, async (file) => {
        await yieldIfDue(ports.clock);
        const error = await this.encryptFile(file, signal);
        if (error) failures.push({ file, error });
      });
      const remainingFiles = await listPlainFiles(catalog);
      if (remainingFiles.length >= files.length) return failures;
      await poolIndex.runMaintenance();
      files = remainingFiles;
    }
  }

  /** Returns the first error. One version that fails does not keep the others unencrypted. */
  private async encryptFile(file: FileItem, signal: AbortSignal): Promise<ErrorInfo | null> {
    const { catalog, ports } = this.core;
    let firstError: ErrorInfo | null = null;
    for (const version of catalog.getVersions(file.id).filter(({ keyId }) => keyId === null)) {
      try {
        await this.encryptor.encryptVersion(file, version, signal);
      } catch (error) {
        throwIfAborted(signal);
        ignoreExpectedError(ports)(error);
        if (!isEngineError(error, 'fileRemoved')) firstError ??= toErrorInfo(error);
      }
    }
    return firstError;
  }
}
