import type { ComponentType } from 'react';
import type { BackHandlerStatic, RefreshControlProps } from 'react-native';

type DocumentContent = { kind: 'pdf'; uri: string } | { kind: 'text'; text: string };

export interface DocumentViewerProps {
  content: DocumentContent;
  accessibilityLabel: string;
  colors: { background: string; text: string };
  onPageChange?: (pageNumber: number, pageCount: number) => void;
  onError: () => void;
}

/** The components and system controls that an entry point provides. */
export interface Views {
  /** Runs no script from the document and loads nothing from the network. */
  DocumentViewer: ComponentType<DocumentViewerProps>;
  /** An invisible view that `Ports.pdfReader` needs mounted, if it needs one. */
  PdfReaderHost: ComponentType | null;
  /** Null when the build has no ad vendor. */
  AdBanner: ComponentType | null;
  RefreshControl: ComponentType<RefreshControlProps>;
  /** Android's back button. It never fires on iOS. */
  backHandler: BackHandlerStatic;
}
