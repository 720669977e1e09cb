import { millisecondsInMinute } from 'date-fns/constants';
import pTimeout from 'p-timeout';
import { z } from 'zod';
import { AbortError, throwIfAborted, yieldToEventLoop } from '../../../utils/async';
import { SYSTEM_FOLDER_ID, type FileItem } from '../../catalog/model';
import { CrashGuard } from '../../common/crash-guard';
import { isEngineError } from '../../common/errors';
import type { Core } from '../../core';
import { getValueKey } from '../../packs/pack-index';
import type { PackStore } from '../../packs/pack-store';
import { encodeTextValue } from '../text-value';
import { MAX_DOWNLOAD_BYTES, type ContentSource } from './content-source';
import { extractText, getTextFormat } from './extract-text';
import type { Blocker } from './recognition-queue';
import { RecognizerGate } from './recognizer-gate';

/** More than one, because the user or the system can also end the app in the middle of a file. */
const MAX_CRASH_COUNT = 3;
const EXTRACTION_TIMEOUT_MS = 3 * millisecondsInMinute;

const partialTextSchema = z.object({ isPartial: z.boolean() });

/** Reads the text of one file into the text packs. A file that has none gets an empty value. */
export class FileRecognizer {
  readonly gate: RecognizerGate;

  private readonly crashGuard: CrashGuard;
  /** Marks the PDFs whose stored text lacks their scanned pages, by value key. */
  private readonly partialTexts;
  private readonly failedHashes = new Set<string>();

  constructor(
    private readonly core: Core,
    private readonly packs: PackStore,
    private readonly source: ContentSource,
  ) {
    this.gate = new RecognizerGate(core);
    this.crashGuard = new CrashGuard(core.ports.keyValue, {
      storageKey: 'text-recognition-attempts',
      maxCrashCount: MAX_CRASH_COUNT,
    });
    this.partialTexts = core.catalog.getTable('partial-texts', partialTextSchema);
  }

  load(): Promise<void> {
    return this.crashGuard.load();
  }

  needsRecognition(file: FileItem): boolean {
    if (file.sizeBytes === 0 || file.trashedAt !== null) return false;
    if (file.folderId === SYSTEM_FOLDER_ID || getTextFormat(file) === null) return false;
    return !this.packs.hasValue(file.sha256) || this.hasPartialText(file);
  }

  /** True when nothing more can be read from `file` without the image recogniser. */
  needsImageRecognizer(file: FileItem): boolean {
    if (getTextFormat(file) === 'image') return true;
    return this.hasPartialText(file) && this.packs.hasValue(file.sha256);
  }

  /** Resolves to what the file must wait for, or to null when there is no more to do for it. */
  async recognizeFile(file: FileItem, signal: AbortSignal): Promise<Blocker | null> {
    const blocker = this.needsImageRecognizer(file) && (await this.gate.findBlocker());
    if (blocker) return blocker;
    if (getTextFormat(file) === 'pdf' && !this.isPdfReaderReady()) return 'pdfReader';

    let content = await this.source.openLocalContent(file);
    if (!content && file.sizeBytes > MAX_DOWNLOAD_BYTES) return null;
    if (!content && this.source.canDownload(file)) {
      content = await this.source.downloadContent(file, signal).catch(() => null);
    }
    try {
      throwIfAborted(signal);
      return content ? await this.recognizeContent(file, content.uri) : 'download';
    } finally {
      await content?.close?.();
    }
  }

  private isPdfReaderReady(): boolean {
    return this.core.ports.pdfReader.status.getState().isReady;
  }

  private hasPartialText({ sha256 }: FileItem): boolean {
    return this.partialTexts.getRow(getValueKey(sha256))?.isPartial === true;
  }

  private async recognizeContent(file: FileItem, uri: string): Promise<Blocker | null> {
    const { ports, catalog } = this.core;
    const key = getValueKey(file.sha256);
    let extraction;
    try {
      extraction = await this.crashGuard.runGuarded(key, () =>
        pTimeout(extractText(ports, this.gate, file, uri), { milliseconds: EXTRACTION_TIMEOUT_MS }),
      );
    } catch (error) {
      return this.handleFailure(file, error);
    }

    // The mark is durable for as long as the partial text is, so that a crash loses no pages.
    const { text, scanBlocker = null } = extraction;
    if (scanBlocker) {
      this.partialTexts.updateRow(key, { isPartial: true });
      await catalog.flush();
    }
    await yieldToEventLoop();
    await this.packs.putValue(file.sha256, encodeTextValue(text));
    if (!scanBlocker) this.clearPartialMark(file);
    return scanBlocker;
  }

  /** Gives a file up after its second failure, or once it has crashed the app repeatedly. */
  private async handleFailure(file: FileItem, error: unknown): Promise<Blocker | null> {
    if (error instanceof AbortError) return this.isPdfReaderReady() ? 'retry' : 'pdfReader';
    const isFinal =
      isEngineError(error, 'transferCrashed') || this.failedHashes.delete(file.sha256);
    if (!isFinal) {
      this.failedHashes.add(file.sha256);
      return 'retry';
    }
    if (!this.packs.hasValue(file.sha256)) await this.packs.putValue(file.sha256, new Uint8Array());
    this.clearPartialMark(file);
    return null;
  }

  private clearPartialMark(file: FileItem): void {
    if (!this.hasPartialText(file)) return;
    this.partialTexts.updateRow(getValueKey(file.sha256), { isPartial: false });
  }
}
