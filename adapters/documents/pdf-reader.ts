import { base64 } from '@scure/base';
import PQueue from 'p-queue';
import { createStore } from 'zustand/vanilla';
import type { FileSystem } from '../../src/ports/file-system';
import type { PdfPageContent, PdfReader } from '../../src/ports/pdf';
import { AbortError, yieldToEventLoop } from '../../src/utils/async';
import { KIB, splitRange } from '../../src/utils/bytes';
import { createMessageHandler, type DocumentFrameProps } from './page-client';
import type { ExtractedPage } from './protocol';

const EXTRACTION_TIMEOUT_MS = 60_000;
/** A multiple of 4, so that each slice of base64 decodes alone. */
const BASE64_SLICE_LENGTH = 64 * KIB;

interface ReaderState {
  isReady: boolean;
  /** The host mounts a new frame for each job, so a PDF that hangs its page affects no other. */
  job: { id: number; frameProps: DocumentFrameProps } | null;
}

export class PagePdfReader implements PdfReader {
  readonly status = createStore<ReaderState>(() => ({ isReady: false, job: null }));
  private readonly queue = new PQueue({ concurrency: 1 });
  private nextId = 0;

  constructor(private readonly files: FileSystem) {}

  async readFirstPages(uri: string, maxPageCount: number): Promise<PdfPageContent[]> {
    const pages = await this.queue.add(() => this.extractPages(uri, maxPageCount), {
      throwOnTimeout: true,
    });
    const contents: PdfPageContent[] = [];
    for (const page of pages) {
      contents.push('text' in page ? page : { imageUri: await this.saveImage(page.jpegBase64) });
    }
    return contents;
  }

  private async extractPages(uri: string, maxPageCount: number): Promise<ExtractedPage[]> {
    if (!this.status.getState().isReady) throw new AbortError();
    let timer: ReturnType<typeof setTimeout> | undefined;
    let unsubscribe: (() => void) | undefined;
    try {
      return await new Promise((resolve, reject) => {
        const onError = () => reject(new Error('The document page could not read the PDF'));
        timer = setTimeout(onError, EXTRACTION_TIMEOUT_MS);
        unsubscribe = this.status.subscribe(({ isReady }) => {
          if (!isReady) reject(new AbortError());
        });
        const onMessage = createMessageHandler(
          this.files,
          { type: 'readPdf', uri, maxPageCount },
          { onPagesExtracted: resolve, onError },
        );
        this.status.setState({
          job: { id: this.nextId++, frameProps: { onMessage, onCrash: onError } },
        });
      });
    } finally {
      clearTimeout(timer);
      unsubscribe?.();
      this.status.setState({ job: null });
    }
  }

  private async saveImage(jpegBase64: string): Promise<string> {
    const uri = this.files.getAppUri(
      'cache',
      'temporary',
      `page-${Date.now()}-${this.nextId++}.jpg`,
    );
    for (const { offset, length } of splitRange(0, jpegBase64.length, BASE64_SLICE_LENGTH)) {
      const bytes = base64.decode(jpegBase64.slice(offset, offset + length));
      await this.files.writeBytes(uri, (offset / 4) * 3, bytes);
      await yieldToEventLoop();
    }
    return uri;
  }
}
