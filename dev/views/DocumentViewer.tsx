import { useEffect, useEffectEvent, useRef } from 'react';
import type { DocumentViewerProps } from '../../src/ports/views';
import { openPdf, renderPage } from '../media/pdf-library';

function PdfPages({ uri, onPageChange, onError }: DocumentViewerProps & { uri: string }) {
  const containerRef = useRef<HTMLDivElement>(null);
  const reportPage = useEffectEvent((page: number, count: number) => onPageChange?.(page, count));
  const reportError = useEffectEvent(onError);
  useEffect(() => {
    async function renderPages() {
      const pdf = await openPdf(uri);
      reportPage(1, pdf.numPages);
      for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
        const canvas = await renderPage(await pdf.getPage(pageNumber), 800);
        canvas.style.width = '100%';
        containerRef.current?.append(canvas);
      }
    }
    renderPages().catch(() => reportError());
  }, [uri]);
  return <div ref={containerRef} />;
}

export function DocumentViewer(props: DocumentViewerProps) {
  const { content, colors, accessibilityLabel } = props;
  const style = { flex: 1, overflow: 'auto', background: colors.background, color: colors.text };
  return (
    <div role="document" aria-label={accessibilityLabel} tabIndex={0} style={style}>
      {content.kind === 'pdf' ? (
        <PdfPages {...props} uri={content.uri} />
      ) : (
        <pre>{content.text}</pre>
      )}
    </div>
  );
}
