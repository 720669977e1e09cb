import { useTranslation } from 'react-i18next';
import { useAsyncQuery } from '../../hooks/useAsyncQuery';
import { useEngine } from '../../hooks/useEngine';
import { formatBytes, formatShortDate, joinDetails } from '../../i18n/format';
import { sumStoredBytes } from '../../services/cleanup/stored-bytes';
import {
  listSizedTrash,
  purgeTrashedItems,
  type SizedTrashItem,
} from '../../services/cleanup/trashed-items';
import { confirmCleanup, showCleanupResult } from './cleanup-dialogs';
import { ReviewRow } from './ReviewRow';
import { ReviewScreen } from './ReviewScreen';

export function TrashReviewScreen() {
  const { t } = useTranslation();
  const engine = useEngine();

  async function purgeSelected(items: SizedTrashItem[]) {
    const title = t('cleanup.trash.confirmTitle', { count: items.length });
    const message = t('cleanup.trash.confirmMessage');
    if (!(await confirmCleanup({ title, message, confirmLabel: t('cleanup.deleteForever') })))
      return;
    const purged = await purgeTrashedItems(engine, items);
    await showCleanupResult({
      removedCount: purged.length,
      title: t('cleanup.freed', { freedBytes: sumStoredBytes(purged) }),
      message: t('cleanup.poolResult'),
    });
  }

  return (
    <ReviewScreen
      title={t('routes.trash')}
      explanation={t('cleanup.trash.explanation')}
      emptyState={{
        title: t('cleanup.trash.emptyTitle'),
        message: t('cleanup.trash.emptyMessage'),
      }}
      items={useAsyncQuery(listSizedTrash)}
      getKey={({ id }) => id}
      renderItem={(item, checkProps) => (
        <ReviewRow
          {...checkProps}
          role="checkbox"
          item={engine.catalog.getItem(item)}
          name={item.name}
          details={joinDetails(formatBytes(item.storedBytes), formatShortDate(item.trashedAt))}
        />
      )}
      getConfirmLabel={(items) => t('cleanup.freeUp', { freeBytes: sumStoredBytes(items) })}
      onConfirm={purgeSelected}
    />
  );
}
