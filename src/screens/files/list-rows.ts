import type { FileItem, Folder } from '../../services/catalog/model';
import { splitArray } from '../../utils/arrays';
import { NO_UPLOADS, type FolderUploads } from './folder-uploads';

export interface ListContents {
  files: FileItem[];
  folders?: Folder[];
  uploads?: FolderUploads;
}

type HeadingKey = 'files.sections.uploads' | 'files.sections.folders' | 'routes.files';

export type ListRow =
  | { type: 'heading'; key: HeadingKey }
  | { type: 'upload'; key: string; transferId: string }
  | { type: 'moreUploads'; key: string; remainingCount: number }
  | { type: 'folderTiles'; key: string; folders: Folder[] }
  | { type: 'fileTiles'; key: string; files: FileItem[] }
  | { type: 'file'; key: string; file: FileItem };

/** Tiles are grouped into rows here, because FlashList's own columns ignore the app's direction. */
export function createListRows(
  { files, folders = [], uploads = NO_UPLOADS }: ListContents,
  { isGrid, columnCount }: { isGrid: boolean; columnCount: number },
): ListRow[] {
  const rows: ListRow[] = [];
  const { transferIds, remainingCount } = uploads;
  if (transferIds.length > 0) rows.push({ type: 'heading', key: 'files.sections.uploads' });
  transferIds.forEach((transferId) => rows.push({ type: 'upload', key: transferId, transferId }));
  if (remainingCount > 0) rows.push({ type: 'moreUploads', key: 'more-uploads', remainingCount });

  if (folders.length > 0 && rows.length > 0)
    rows.push({ type: 'heading', key: 'files.sections.folders' });
  splitArray(folders, columnCount).forEach((rowFolders, index) =>
    rows.push({ type: 'folderTiles', key: `folders-${index}`, folders: rowFolders }),
  );

  if (files.length > 0 && rows.length > 0) rows.push({ type: 'heading', key: 'routes.files' });
  if (isGrid) {
    splitArray(files, columnCount).forEach((rowFiles, index) =>
      rows.push({ type: 'fileTiles', key: `files-${index}`, files: rowFiles }),
    );
  } else {
    files.forEach((file) => rows.push({ type: 'file', key: file.id, file }));
  }
  return rows;
}
