/** The JSON messages between the app and the document page. One page load serves one document. */

export interface PageColors {
  background: string;
  text: string;
}

export type PageCommand =
  | { type: 'showText'; text: string; colors: PageColors }
  | { type: 'showPdf'; sizeBytes: number; colors: PageColors }
  | { type: 'readPdf'; sizeBytes: number; maxPageCount: number };

export type AppMessage = PageCommand | { type: 'range'; requestId: number; base64: string };

export type ExtractedPage = { text: string } | { jpegBase64: string };

export type PageMessage =
  | { type: 'ready' }
  | { type: 'readRange'; requestId: number; offset: number; length: number }
  | { type: 'pageChanged'; pageNumber: number; pageCount: number }
  | { type: 'pagesExtracted'; pages: ExtractedPage[] }
  | { type: 'failed' };
