import type { Observable } from './device';

/** A page's text layer or, for a scanned page, a temporary image that the caller deletes. */
export type PdfPageContent = { text: string } | { imageUri: string };

export interface PdfReader {
  /** On a phone the reader runs in a web view, so it is ready only while the app is on screen. */
  status: Observable<{ isReady: boolean }>;
  /**
   * Rejects when the file is not a readable PDF. An `AbortError` means that the reader is no longer
   * ready, and says nothing about the file.
   */
  readFirstPages(uri: string, maxPageCount: number): Promise<PdfPageContent[]>;
}
