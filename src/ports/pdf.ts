import type { Observable } from './device';

/** A page's text layer or, for a scanned page, a temporary image that the caller deletes. */
export type PdfPageContent = { text: string } | { imageUri: string };

export interface PdfReader {
  /** On a phone the reader runs in a web view, so it is ready only while a screen is mounted. */
  status: Observable<{ isReady: boolean }>;
  /** Rejects when the file is not a readable PDF. */
  readFirstPages(uri: string, maxPageCount: number): Promise<PdfPageContent[]>;
}
