import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useCatalogQuery } from '../../hooks/useCatalogQuery';
import { useEngine } from '../../hooks/useEngine';
import { FileSorter } from '../../services/catalog/file-sorter';
import { listSortedSubfolders, type SortOrder } from '../../services/catalog/sorting';
import { isFinished, isListed } from '../../services/transfers/transfer';
import type { TransferList } from '../../services/transfers/transfer-list';
import { filterByType, type TypeFilter } from './TypeFilter';
import { useSortOrder } from './useSortOrder';

/** Shorter than the default, since one folder is listed and only its changed files are sorted. */
const REFRESH_INTERVAL_MS = 250;
/** Sorting more files than this takes long enough on a phone to need a skeleton first. */
const MAX_IMMEDIATE_FILE_COUNT = 3000;

function listUploadIds(list: TransferList, folderId: string): string[] {
  return list
    .listTransfers()
    .filter((transfer) => transfer.direction === 'up' && transfer.folderId === folderId)
    .filter((upload) => isListed(upload) && !isFinished(upload))
    .map(({ id }) => id);
}

/** Returns ids, which a progress tick leaves unchanged: each row follows its own transfer. */
function useUploadIds(folderId: string): string[] {
  const { list } = useEngine().transfers;
  const isFocused = useIsFocused();
  const revision = useStore(list.summaryStore, (summary) => (isFocused ? summary.revision : null));
  return useMemo(
    () => (revision === null ? [] : listUploadIds(list, folderId)),
    [list, folderId, revision],
  );
}

/** Null while a large folder is sorted for the first time, or in a new order. */
function useFileSorter(folderId: string, order: SortOrder): FileSorter | null {
  const { catalog, ports } = useEngine();
  const { sorter, isLarge } = useMemo(
    () => ({
      sorter: new FileSorter(order),
      isLarge: catalog.listFiles(folderId).length > MAX_IMMEDIATE_FILE_COUNT,
    }),
    [catalog, folderId, order],
  );
  const [readySorter, setReadySorter] = useState<FileSorter>();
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
  return !isLarge || readySorter === sorter ? sorter : null;
}

/** The sorted subfolders and files of a folder, and its unfinished uploads. */
export function useFolderContents(folderId: string, typeFilter: TypeFilter) {
  const { catalog } = useEngine();
  const order = useSortOrder();
  const uploadIds = useUploadIds(folderId);
  const sorter = useFileSorter(folderId, order);
  const items = useCatalogQuery(
    () => ({
      folders: typeFilter === 'all' ? listSortedSubfolders(catalog, folderId, order) : [],
      files: sorter ? filterByType(sorter.sortFiles(catalog.listFiles(folderId)), typeFilter) : [],
    }),
    // With the upload count, a finished upload's file appears in the render that removes its row.
    [folderId, typeFilter, order, sorter, uploadIds.length],
    REFRESH_INTERVAL_MS,
  );
  return { ...items, uploadIds, isLoading: sorter === null };
}
