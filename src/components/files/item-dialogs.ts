import { t } from 'i18next';
import Copy from 'lucide-react-native/icons/copy';
import type { Catalog } from '../../services/catalog/catalog';
import { renameItem } from '../../services/catalog/edits';
import { createFolder } from '../../services/catalog/folders';
import { isFile, toItemRef, type Item } from '../../services/catalog/items';
import type { Folder } from '../../services/catalog/model';
import type { ConflictPolicy } from '../../services/catalog/move';
import { keepExtension } from '../../services/catalog/names';
import { showChoiceDialog, showPromptDialog } from '../../ui/dialogs';

/** Resolves to the new folder, or to undefined if the user cancels. */
export async function showNewFolderDialog(
  catalog: Catalog,
  parentId: string,
): Promise<Folder | undefined> {
  const name = await showPromptDialog({
    title: t('common.newFolder'),
    label: t('files.nameLabel'),
    confirmLabel: t('common.create'),
    validate(text) {
      createFolder(catalog, parentId, text);
      return null;
    },
  });
  return name === null ? undefined : catalog.findFolderByName(parentId, name);
}

export async function showRenameDialog(catalog: Catalog, item: Item): Promise<void> {
  await showPromptDialog({
    title: t('common.rename'),
    label: t('files.nameLabel'),
    confirmLabel: t('common.save'),
    initialValue: item.name,
    fieldProps: { autoCorrect: false },
    validate(text) {
      renameItem(catalog, toItemRef(item), isFile(item) ? keepExtension(text, item.name) : text);
      return null;
    },
  });
}

/** `canReplace` is false when only folders conflict, since a folder has no versions. */
export function showConflictDialog(
  names: string[],
  canReplace = true,
): Promise<ConflictPolicy | null> {
  const choices = [
    { value: 'keepBoth', label: t('files.conflict.keepBoth') },
    { value: 'replace', label: t('files.conflict.replace') },
    { value: 'skip', label: t('common.skip') },
  ] as const;
  return showChoiceDialog<ConflictPolicy>({
    icon: Copy,
    title:
      names.length === 1
        ? t('files.conflict.singleTitle', { name: names[0] })
        : t('files.conflict.title', { count: names.length }),
    message: canReplace ? t('files.conflict.message') : t('files.conflict.folderMessage'),
    choices: choices.filter(({ value }) => canReplace || value !== 'replace'),
  });
}
