import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useCatalogQuery } from '../../hooks/useCatalogQuery';
import { useEngine } from '../../hooks/useEngine';
import { createFileSorter, listSortedSubfolders } from '../../services/catalog/sorting';
import { isFinished, isListed } from '../../services/transfers/transfer';
import type { TransferList } from '../../services/transfers/transfer-list';
import { filterByType, type TypeFilter } from './TypeFilter';
import { useSortOrder } from './useSortOrder';

/** Shorter than the default, since one folder is listed and only its changed files are sorted. */
const REFRESH_INTERVAL_MS = 250;
/** Sorting more files than this takes long enough on a phone to need a skeleton first. */
const MAX_IMMEDIATE_FILE_COUNT = 5000;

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

/** The sorted subfolders and files of a folder, and its unfinished uploads. */
export function useFolderContents(folderId: string, typeFilter: TypeFilter) {
  const { catalog } = useEngine();
  const order = useSortOrder();
  const uploadIds = useUploadIds(folderId);
  const sortFiles = useMemo(() => createFileSorter(order), [order]);
  const [isLarge] = useState(() => catalog.listFiles(folderId).length > MAX_IMMEDIATE_FILE_COUNT);
  const isLoading = useDeferredValue(false, isLarge);
  const items = useCatalogQuery(
    () => ({
      folders: typeFilter === 'all' ? listSortedSubfolders(catalog, folderId, order) : [],
      files: isLoading ? [] : filterByType(sortFiles(catalog.listFiles(folderId)), typeFilter),
    }),
    // With the upload count, a finished upload's file appears in the render that removes its row.
    [folderId, typeFilter, order, sortFiles, isLoading, uploadIds.length],
    REFRESH_INTERVAL_MS,
  );
  return { ...items, uploadIds, isLoading };
}
