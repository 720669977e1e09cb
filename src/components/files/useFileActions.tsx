import { useTranslation } from 'react-i18next';
import { useEngine } from '../../hooks/useEngine';
import { useShowError } from '../../hooks/useShowError';
import { setStarred } from '../../services/catalog/edits';
import { getParentId } from '../../services/catalog/folders';
import { isFile, toItemRef, type Item } from '../../services/catalog/items';
import type { FileItem } from '../../services/catalog/model';
import { listNameConflicts, moveItems } from '../../services/catalog/move';
import { restoreItems, trashItems } from '../../services/catalog/trash-bin';
import { showSheet } from '../../ui/sheets';
import { showToast } from '../../ui/toast';
import { fetchWithDialog } from './DownloadDialog';
import { FolderPicker } from './FolderPicker';
import { showConflictDialog, showRenameDialog } from './item-dialogs';
import { saveToDevice } from './save-to-device';

/**
 * What the user can do to files and folders, with the dialogs and toasts that go with it. No action
 * rejects: a failure becomes a toast. `onApplied` runs unless the user cancels the action.
 */
export function useFileActions(onApplied?: () => void) {
  const { t } = useTranslation();
  const engine = useEngine();
  const showError = useShowError();
  const { catalog, localCopies, ports } = engine;

  function withErrorToast<Args extends unknown[]>(action: (...args: Args) => Promise<void>) {
    return (...args: Args) => action(...args).catch(showError);
  }

  async function shareFile(file: FileItem) {
    await ports.sharing.shareFile(await fetchWithDialog(localCopies, file), file.mime);
    onApplied?.();
  }

  async function openFileWith(file: FileItem) {
    await ports.sharing.openFileWith(await fetchWithDialog(localCopies, file), file.mime);
    onApplied?.();
  }

  async function toggleStar(files: FileItem[]) {
    onApplied?.();
    const fileIds = files.map(({ id }) => id);
    await setStarred(catalog, fileIds, !files.every(({ starred }) => starred));
  }

  async function toggleOffline(files: FileItem[]) {
    onApplied?.();
    const { offlineFiles } = localCopies;
    const fileIds = files.map(({ id }) => id);
    if (fileIds.every((id) => offlineFiles.getStatus(id))) {
      await offlineFiles.removeFiles(fileIds);
      showToast(t('files.offline.removed', { count: fileIds.length }));
    } else {
      // First, because `addFiles` also copies each file that is already on the device.
      showToast(t('files.offline.added', { count: fileIds.length }));
      await offlineFiles.addFiles(fileIds);
    }
  }

  async function moveToFolder(items: Item[], folderId: string) {
    const refs = items.map(toItemRef);
    const conflicts = await listNameConflicts(catalog, refs, folderId);
    const names = conflicts.flatMap((ref) => catalog.getItem(ref)?.name ?? []);
    const canReplace = conflicts.some(({ type }) => type === 'file');
    const policy = names.length > 0 ? await showConflictDialog(names, canReplace) : 'keepBoth';
    if (!policy) return;
    onApplied?.();
    const { movedCount } = await moveItems(catalog, refs, folderId, policy);
    if (movedCount > 0) showToast(t('files.move.done', { count: movedCount }));
    else showToast(t('files.move.nothingMoved'), { tone: 'accent' });
  }

  function showMovePicker(items: Item[]) {
    showSheet((onClose) => (
      <FolderPicker
        title={t('files.move.title', { count: items.length })}
        confirmLabel={t('files.move.confirm')}
        initialFolderId={items[0] && getParentId(items[0])}
        excludedFolderIds={items.filter((item) => !isFile(item)).map(({ id }) => id)}
        onPick={withErrorToast((folderId) => moveToFolder(items, folderId))}
        onClose={onClose}
      />
    ));
  }

  async function trashWithUndo(items: Item[]) {
    onApplied?.();
    const refs = items.map(toItemRef);
    await trashItems(catalog, refs);
    const undoTrash = withErrorToast(() => restoreItems(catalog, refs));
    showToast(t('files.trash.moved', { count: refs.length }), {
      action: { label: t('common.undo'), onPress: undoTrash },
    });
  }

  return {
    shareFile: withErrorToast(shareFile),
    openFileWith: withErrorToast(openFileWith),
    saveToDevice: withErrorToast((items: Item[]) => saveToDevice(engine, items, onApplied)),
    toggleOffline: withErrorToast(toggleOffline),
    toggleStar: withErrorToast(toggleStar),
    renameItem: (item: Item) => showRenameDialog(catalog, item),
    moveItems: showMovePicker,
    trashItems: withErrorToast(trashWithUndo),
  };
}
