import { useEffect, useState } from 'react';
import { useEngine } from '../../hooks/useEngine';
import type { FileItem } from '../../services/catalog/model';
import { ignoreExpectedError } from '../../services/common/errors';
import type { Snippet } from '../../services/search/snippets';

/** Keeps the file's last snippet while the next loads, so that a row does not jump during typing. */
export function useSnippet(file: FileItem, terms: readonly string[]): Snippet | null {
  const { search, ports } = useEngine();
  const [loaded, setLoaded] = useState<{ sha256: string; snippet: Snippet | null }>();
  useEffect(() => {
    const controller = new AbortController();
    search
      .readSnippet(file, terms, controller.signal)
      .then((snippet) => !controller.signal.aborted && setLoaded({ sha256: file.sha256, snippet }))
      .catch(ignoreExpectedError(ports));
    return () => controller.abort();
  }, [search, ports, file, terms]);
  return loaded?.sha256 === file.sha256 ? loaded.snippet : null;
}
