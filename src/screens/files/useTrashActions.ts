import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useEngine } from '../../hooks/useEngine';
import { toItemRef, type Item } from '../../services/catalog/items';
import { purgeItems, restoreItems } from '../../services/catalog/trash-bin';
import { showConfirmDialog } from '../../ui/dialogs';
import { showToast } from '../../ui/toast';

/** `onApplied` runs unless the user cancels the action. */
export function useTrashActions(onApplied?: () => void) {
  const { t } = useTranslation();
  const { catalog } = useEngine();

  const [restoreWithToast] = useAsyncAction(async (items: Item[]) => {
    onApplied?.();
    await restoreItems(catalog, items.map(toItemRef));
    showToast(t('files.trash.restored', { count: items.length }));
  });

  const [purgeWithConfirmation, isPurging] = useAsyncAction(async (items: Item[]) => {
    const isConfirmed = await showConfirmDialog({
      icon: Trash,
      title: t('files.trash.purgeTitle', { count: items.length }),
      message: t('files.trash.purgeMessage'),
      confirmLabel: t('files.trash.purge'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    onApplied?.();
    // Undo or another device may have restored an item since it was listed.
    const refs = items.map(toItemRef).filter((ref) => catalog.getItem(ref)?.trashedAt !== null);
    await purgeItems(catalog, refs);
    showToast(t('files.trash.purged', { count: refs.length }));
  });

  return { restoreItems: restoreWithToast, purgeItems: purgeWithConfirmation, isPurging };
}
