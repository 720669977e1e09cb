import { useEffect, type ComponentType } from 'react';
import { AppState, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { FileSystem } from '../../src/ports/file-system';
import type { DocumentViewerProps } from '../../src/ports/views';
import { createMessageHandler, type DocumentFrameProps } from './page-client';
import { PagePdfReader } from './pdf-reader';

/** Builds the document viewer and the PDF reader on `Frame`, a view of the document page. */
export function createDocumentAdapters(
  Frame: ComponentType<DocumentFrameProps>,
  files: FileSystem,
) {
  const pdfReader = new PagePdfReader(files);

  function DocumentViewer({
    content,
    accessibilityLabel,
    colors,
    onPageChange,
    onError,
  }: DocumentViewerProps) {
    const handleMessage = createMessageHandler(
      files,
      content.kind === 'pdf'
        ? { type: 'showPdf', uri: content.uri, colors }
        : { type: 'showText', text: content.text, colors },
      { onPageChange, onError },
    );
    // A page load shows one document in one theme, so a change to either remounts the frame.
    const frameKey = colors.background + (content.kind === 'pdf' ? content.uri : content.text);
    return (
      <Frame
        key={frameKey}
        accessibilityLabel={accessibilityLabel}
        onMessage={handleMessage}
        onCrash={onError}
      />
    );
  }

  function PdfReaderHost() {
    const job = useStore(pdfReader.status, (state) => state.job);
    useEffect(() => {
      // The system suspends a web view in the background, where a job would time out.
      const updateStatus = () =>
        pdfReader.status.setState({ isReady: AppState.currentState !== 'background' });
      const subscription = AppState.addEventListener('change', updateStatus);
      updateStatus();
      return () => {
        subscription.remove();
        pdfReader.status.setState({ isReady: false });
      };
    }, []);
    if (!job) return null;
    return (
      <View aria-hidden style={styles.invisible}>
        <Frame key={job.id} {...job.frameProps} />
      </View>
    );
  }

  return { DocumentViewer, PdfReaderHost, pdfReader };
}

const styles = StyleSheet.create({
  // A web view with no area may never load.
  invisible: {
    position: 'absolute',
    top: 0,
    width: 1,
    height: 1,
    opacity: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
