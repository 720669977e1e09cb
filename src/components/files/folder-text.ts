import { t } from 'i18next';
import { isolateText } from '../../i18n/bidi';
import { formatBytes, joinDetails } from '../../i18n/format';
import type { Catalog } from '../../services/catalog/catalog';
import type { FolderStats } from '../../services/catalog/folder-contents';
import { ROOT_FOLDER_ID, type Folder } from '../../services/catalog/model';

/** The display name. The root folder has no name of its own. */
export function getFolderName(folder: Folder): string {
  return folder.id === ROOT_FOLDER_ID ? t('routes.files') : isolateText(folder.name);
}

/** "Files › Photos › Camera" */
export function formatFolderPath(catalog: Catalog, folderId: string): string {
  return catalog.tree.getPath(folderId).map(getFolderName).join(' › ');
}

/** "12 files · 4 MB" */
export function formatFolderStats({ fileCount, folderCount, sizeBytes }: FolderStats): string {
  if (fileCount > 0)
    return joinDetails(t('common.fileCount', { count: fileCount }), formatBytes(sizeBytes));
  return folderCount > 0 ? t('common.folderCount', { count: folderCount }) : t('files.emptyFolder');
}
