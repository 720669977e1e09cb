import { useCallback } from 'react';
import { useAsyncQuery } from '../../hooks/useAsyncQuery';
import type { FileItem } from '../../services/catalog/model';
import { sortFilesInSlices } from '../../services/catalog/sorting';
import type { Engine } from '../../services/engine';
import { useSortOrder } from './useSortOrder';

/** The result of `listFiles` in the user's sort order. The parameters are as in `useAsyncQuery`. */
export function useSortedFiles(
  listFiles: (engine: Engine) => FileItem[],
  sourceRevision?: number,
): FileItem[] | undefined {
  const order = useSortOrder();
  const query = useCallback(
    (engine: Engine) => sortFilesInSlices(engine.ports.clock, listFiles(engine), order),
    [listFiles, order],
  );
  return useAsyncQuery(query, sourceRevision);
}
