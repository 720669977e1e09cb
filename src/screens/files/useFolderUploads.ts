import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useEngine } from '../../hooks/useEngine';
import { NO_UPLOADS, watchFolderUploads, type FolderUploads } from './folder-uploads';

/** A progress tick leaves the result unchanged: each row follows its own transfer. */
export function useFolderUploads(folderId: string): FolderUploads {
  const { list } = useEngine().transfers;
  const [uploads, setUploads] = useState(NO_UPLOADS);
  useFocusEffect(
    useCallback(() => watchFolderUploads(list, folderId, setUploads), [list, folderId]),
  );
  return uploads;
}
