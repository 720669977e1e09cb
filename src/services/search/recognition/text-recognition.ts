import { millisecondsInMinute } from 'date-fns/constants';
import { createStore } from 'zustand/vanilla';
import type { DeviceState } from '../../../ports/device';
import { onAbort, sleep } from '../../../utils/async';
import { CoalescedTask } from '../../../utils/coalesced-task';
import { Emitter } from '../../../utils/emitter';
import { createThrottle } from '../../../utils/throttle';
import { forEachInSlices, yieldIfDue } from '../../../utils/time-slicer';
import type { FileItem } from '../../catalog/model';
import { ignoreExpectedError } from '../../common/errors';
import type { Core, Service } from '../../core';
import type { PackStore } from '../../packs/pack-store';
import type { ContentSource } from './content-source';
import { FileRecognizer } from './file-recognizer';
import { RecognitionQueue, type Blocker } from './recognition-queue';

const IDLE_DELAY_MS = 2000;
const RETRY_DELAY_MS = 2 * millisecondsInMinute;
/** Between two files on battery, so that a long backlog does not heat the device. */
const BATTERY_PAUSE_MS = 1000;
/** Leaves most of a scheduled run to backup and the index. */
const MAX_BACKGROUND_RUN_MS = 2 * millisecondsInMinute;

export interface RecognitionProgress {
  /** Files finished since the queue was last empty. */
  doneCount: number;
  /** Leaves out the files that wait for consent. */
  remainingCount: number;
  awaitingConsentCount: number;
  /** Set when no file can proceed, and some of them wait for this. */
  stalledBy: 'download' | 'recognizer' | null;
}

/** Recognises one file at a time while nothing is transferring. The text packs are its journal. */
export class TextRecognition implements Service {
  readonly store = createStore<RecognitionProgress>(() => ({
    doneCount: 0,
    remainingCount: 0,
    awaitingConsentCount: 0,
    stalledBy: null,
  }));
  /** Emits the content hash of each file whose text may have been stored. */
  readonly recognizedTexts = new Emitter<string>();

  private readonly recognizer: FileRecognizer;
  private readonly queue = new RecognitionQueue();
  private readonly task = new CoalescedTask(() => this.processQueue());
  private readonly idleTimer = createThrottle(
    () => void this.recognizePendingFiles().catch(ignoreExpectedError(this.core.ports)),
    IDLE_DELAY_MS,
  );
  private readonly retryTimer = createThrottle(() => {
    this.recognizer.gate.resetProbe();
    this.releaseFiles('retry', 'recognizer');
  }, RETRY_DELAY_MS);
  /** Null until the whole catalog has been examined once. */
  private changedFileIds: Set<string> | null = null;
  private runController = new AbortController();
  private isBackgroundRun = false;
  private isStopped = false;
  private doneCount = 0;
  private subscriptions: (() => void)[] = [];

  constructor(
    private readonly core: Core,
    private readonly packs: PackStore,
    private readonly source: ContentSource,
  ) {
    this.recognizer = new FileRecognizer(core, packs, source);
  }

  load(): Promise<void> {
    return this.recognizer.load();
  }

  start(): void {
    const { ports, catalog, preferences, transfers, accounts, poolIndex } = this.core;
    const releaseDownloads = () => this.releaseFiles('download');
    this.source.cancelOrphanDownloads().catch(ports.reportCrash);
    this.subscriptions = [
      catalog.changes.subscribe(({ fileIds }) => {
        for (const fileId of fileIds) this.changedFileIds?.add(fileId);
        this.scheduleRun();
      }),
      preferences.subscribe((state, previous) => {
        const isSwitched = state.textRecognitionEnabled !== previous.textRecognitionEnabled;
        if (!isSwitched && state.imageRecognitionConsent === previous.imageRecognitionConsent)
          return;
        this.runController.abort();
        this.queue.releaseFiles('consent');
        this.idleTimer.flush();
      }),
      ports.device.subscribe((state, previous) => this.handleDeviceChange(state, previous)),
      ports.pdfReader.status.subscribe(({ isReady }) => isReady && this.releaseFiles('pdfReader')),
      transfers.list.summaryStore.subscribe(() => this.scheduleRun()),
      transfers.controls.subscribe(releaseDownloads),
      accounts.availabilityChanges.subscribe(releaseDownloads),
      poolIndex.store.subscribe(({ status }, previous) => {
        if (status !== previous.status) releaseDownloads();
      }),
    ];
    this.scheduleRun();
  }

  stop(): void {
    this.isStopped = true;
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    this.idleTimer.cancel();
    this.retryTimer.cancel();
    this.runController.abort();
  }

  async runBackgroundWork(signal: AbortSignal): Promise<void> {
    const endRun = () => {
      this.isBackgroundRun = false;
      this.runController.abort();
    };
    this.isBackgroundRun = true;
    const timer = setTimeout(endRun, MAX_BACKGROUND_RUN_MS);
    const unsubscribe = onAbort(signal, endRun);
    await this.recognizePendingFiles().finally(() => {
      clearTimeout(timer);
      unsubscribe();
      endRun();
    });
  }

  /** Resolves when every file is done or waiting, or the app is no longer idle. */
  recognizePendingFiles(): Promise<void> {
    return this.task.requestRun();
  }

  private isEnabled(): boolean {
    return !this.isStopped && this.core.preferences.getState().textRecognitionEnabled;
  }

  private canRun(): boolean {
    const { isForeground, isCharging } = this.core.ports.device.getState();
    return this.isEnabled() && (isForeground || (this.isBackgroundRun && isCharging));
  }

  private isIdle(): boolean {
    return this.core.transfers.list.summaryStore.getState().counts.running === 0;
  }

  private scheduleRun(): void {
    const hasWork =
      this.changedFileIds?.size !== 0 || (this.queue.hasReadyFiles() && this.isIdle());
    if (hasWork && this.canRun()) this.idleTimer.schedule();
  }

  private releaseFiles(...blockers: Blocker[]): void {
    blockers.forEach((blocker) => this.queue.releaseFiles(blocker));
    this.scheduleRun();
  }

  private handleDeviceChange({ network }: DeviceState, previous: DeviceState): void {
    // A download that waits for Wi-Fi would hold up the files that are on the device.
    if (network !== 'wifi' && previous.network === 'wifi') this.runController.abort();
    if (network === 'wifi' && previous.network !== 'wifi') this.queue.releaseFiles('download');
    this.scheduleRun();
  }

  private async queueChangedFiles(): Promise<void> {
    const { catalog, ports } = this.core;
    const { changedFileIds } = this;
    this.changedFileIds = new Set();
    await this.packs.prepareLookups();
    await (changedFileIds
      ? forEachInSlices(ports.clock, [...changedFileIds], (id) => this.queueFile(id))
      : catalog.forEachFileInSlices(({ id }) => this.queueFile(id)));
  }

  private queueFile(fileId: string): void {
    const { recognizer } = this;
    const file = this.core.catalog.getFile(fileId);
    if (!file || !recognizer.needsRecognition(file)) return;
    const needsConsent = !recognizer.gate.isAllowed() && recognizer.needsImageRecognizer(file);
    this.queue.addFile(fileId, needsConsent ? 'consent' : null);
  }

  private async processQueue(): Promise<void> {
    const { catalog, ports } = this.core;
    this.runController = new AbortController();
    const { signal } = this.runController;
    try {
      while (this.canRun() && !signal.aborted) {
        await this.queueChangedFiles();
        this.publishProgress();
        const fileId = this.isIdle() ? this.queue.takeNextFileId() : undefined;
        if (fileId === undefined) break;
        const file = catalog.getFile(fileId);
        if (file && this.recognizer.needsRecognition(file)) await this.processFile(file, signal);
        await yieldIfDue(ports.clock);
      }
    } finally {
      this.publishProgress();
      this.scheduleRun();
    }
  }

  private async processFile(file: FileItem, signal: AbortSignal): Promise<void> {
    const { ports } = this.core;
    let blocker: Blocker | null;
    try {
      blocker = await this.recognizer.recognizeFile(file, signal);
    } catch (error) {
      // After any other failure, such as a full disk, the file waits for the next launch.
      if (signal.aborted) this.queue.addFile(file.id);
      throw error;
    }
    this.recognizedTexts.emit(file.sha256);
    if (blocker) {
      this.queue.addFile(file.id, blocker);
      const needsTimer = blocker === 'retry' || blocker === 'recognizer';
      if (needsTimer && this.isEnabled()) this.retryTimer.schedule();
      return;
    }
    this.doneCount++;
    if (!ports.device.getState().isCharging) await sleep(BATTERY_PAUSE_MS, signal);
  }

  private publishProgress(): void {
    const awaitingConsentCount = this.queue.getBlockedCount('consent');
    const remainingCount = this.queue.getCount() - awaitingConsentCount;
    if (remainingCount === 0) this.doneCount = 0;
    const blocker = (['download', 'recognizer'] as const).find(
      (candidate) => this.queue.getBlockedCount(candidate) > 0,
    );
    const stalledBy = blocker && !this.queue.hasReadyFiles() ? blocker : null;
    this.store.setState({
      doneCount: this.doneCount,
      remainingCount,
      awaitingConsentCount,
      stalledBy,
    });
  }
}
