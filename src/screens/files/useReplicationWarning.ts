import { t } from 'i18next';
import { useEffect } from 'react';
import { useEngine } from '../../hooks/useEngine';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { showToast } from '../../ui/toast';

/** Warns once, when the queue stops running, about the user's uploads that were under-replicated. */
export function useReplicationWarning(): void {
  const { list } = useEngine().transfers;
  const navigation = useAppNavigation();
  useEffect(() => {
    const fileIds = new Set<string>();
    const subscriptions = [
      list.changes.subscribe((transfer) => {
        if (transfer.direction === 'up' && transfer.origin === 'user' && transfer.isUnderReplicated)
          fileIds.add(transfer.fileId);
      }),
      list.summaryStore.subscribe(({ counts }) => {
        const [fileId] = fileIds;
        if (fileId === undefined || counts.running > 0) return;
        const openFileInfo = () => navigation.navigate('FileInfo', { fileId });
        showToast(t('files.copies.uploadWarning', { count: fileIds.size }), {
          tone: 'warning',
          action: { label: t('common.view'), onPress: openFileInfo },
        });
        fileIds.clear();
      }),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [list, navigation]);
}
