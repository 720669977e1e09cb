import { useSyncExternalStore } from 'react';
import type { FileItem } from '../services/catalog/model';
import { useEngine } from './useEngine';

/** Undefined once the file has been deleted forever. */
export function useFile(fileId: string): FileItem | undefined {
  const { catalog } = useEngine();
  return useSyncExternalStore(catalog.changes.subscribe, () => catalog.getFile(fileId));
}
