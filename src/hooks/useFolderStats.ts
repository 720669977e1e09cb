import { useSyncExternalStore } from 'react';
import type { FolderStats } from '../services/catalog/folder-contents';
import { useEngine } from './useEngine';

export function useFolderStats(folderId: string): FolderStats {
  const { catalog } = useEngine();
  return useSyncExternalStore(catalog.changes.subscribe, () => catalog.getFolderStats(folderId));
}
