import { useSyncExternalStore } from 'react';
import type { FolderStats } from '../services/catalog/folder-contents';
import { useCatalogSubscription } from './useCatalogSubscription';
import { useEngine } from './useEngine';

export function useFolderStats(folderId: string): FolderStats {
  const { catalog } = useEngine();
  return useSyncExternalStore(useCatalogSubscription(), () => catalog.getFolderStats(folderId));
}
