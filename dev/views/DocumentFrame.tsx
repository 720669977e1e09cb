import { useEffect, useRef } from 'react';
import type { DocumentFrameProps } from '../../adapters/documents/page-client';

const FRAME_STYLE = { flex: 1, width: '100%', minHeight: 0, border: 0 };

/** Shows the release's own document page in a sandboxed iframe instead of a web view. */
export function DocumentFrame({ accessibilityLabel, onMessage }: DocumentFrameProps) {
  const frameRef = useRef<HTMLIFrameElement>(null);

  useEffect(() => {
    function handleMessage({ source, data }: MessageEvent<string>) {
      const page = frameRef.current?.contentWindow;
      // A sandboxed page has an opaque origin, which only '*' matches.
      if (page && source === page) onMessage(data, (reply) => page.postMessage(reply, '*'));
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onMessage]);

  return (
    <iframe
      ref={frameRef}
      title={accessibilityLabel}
      src="/vendor/document-page.html"
      sandbox="allow-scripts"
      style={FRAME_STYLE}
    />
  );
}
