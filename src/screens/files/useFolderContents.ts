import { useEffect, useMemo, useState } from 'react';
import { useCatalogQuery } from '../../hooks/useCatalogQuery';
import { useEngine } from '../../hooks/useEngine';
import { FileSorter } from '../../services/catalog/file-sorter';
import { listSortedSubfolders, type SortOrder } from '../../services/catalog/sorting';
import { filterByType, type TypeFilter } from './TypeFilter';
import { useFolderUploads } from './useFolderUploads';
import { useSortOrder } from './useSortOrder';

/** Sorting more files than this takes long enough on a phone to need a skeleton first. */
const MAX_IMMEDIATE_FILE_COUNT = 3000;

/** Null while a large folder is sorted for the first time. A new order applies once it is sorted. */
function useFileSorter(folderId: string, order: SortOrder): FileSorter | null {
  const { catalog, ports } = useEngine();
  const { sorter, isLarge } = useMemo(
    () => ({
      sorter: new FileSorter(order),
      isLarge: catalog.listFiles(folderId).length > MAX_IMMEDIATE_FILE_COUNT,
    }),
    [catalog, folderId, order],
  );
  const [readySorter, setReadySorter] = useState<FileSorter | null>(null);
  useEffect(() => {
    if (!isLarge) return;
    let isCurrent = true;
    sorter
      .presortFiles(ports.clock, catalog.listFiles(folderId))
      .then(() => isCurrent && setReadySorter(sorter), ports.reportCrash);
    return () => {
      isCurrent = false;
    };
  }, [catalog, ports, folderId, sorter, isLarge]);
  return isLarge ? readySorter : sorter;
}

/** The sorted subfolders and files of a folder, and its unfinished uploads. */
export function useFolderContents(folderId: string, typeFilter: TypeFilter) {
  const { catalog } = useEngine();
  const order = useSortOrder();
  const uploads = useFolderUploads(folderId);
  const sorter = useFileSorter(folderId, order);
  const items = useCatalogQuery(
    () => ({
      folders: typeFilter === 'all' ? listSortedSubfolders(catalog, folderId, order) : [],
      files: sorter ? filterByType(sorter.sortFiles(catalog.listFiles(folderId)), typeFilter) : [],
    }),
    // With `uploads`, a finished upload's file appears in the render that removes its row.
    [folderId, typeFilter, order, sorter, uploads],
  );
  return { ...items, uploads, isLoading: sorter === null };
}
