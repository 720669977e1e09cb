import { useTranslation } from 'react-i18next';
import { useAsyncQuery } from '../../hooks/useAsyncQuery';
import { useEngine } from '../../hooks/useEngine';
import { formatBytes, joinDetails } from '../../i18n/format';
import {
  deleteOldVersions,
  listOldVersions,
  type OldVersions,
} from '../../services/cleanup/old-versions';
import { sumStoredBytes } from '../../services/cleanup/stored-bytes';
import {
  confirmCleanup,
  createMobileDataWarning,
  runWithProgress,
  showCleanupResult,
} from './cleanup-dialogs';
import { ReviewRow } from './ReviewRow';
import { ReviewScreen } from './ReviewScreen';

export function OldVersionsScreen() {
  const { t } = useTranslation();
  const engine = useEngine();

  async function deleteItems(items: OldVersions[]) {
    const isConfirmed = await confirmCleanup({
      title: t('cleanup.versions.confirmTitle', {
        count: items.flatMap(({ versionIds }) => versionIds).length,
      }),
      message: t('cleanup.versions.confirmMessage'),
      warnings: [
        await createMobileDataWarning(
          engine,
          items.map(({ file }) => file),
        ),
      ],
      confirmLabel: t('cleanup.deleteForever'),
    });
    if (!isConfirmed) return;
    const deleted = await runWithProgress((options) => deleteOldVersions(engine, items, options));
    const keptCount = items.length - deleted.length;
    await showCleanupResult({
      removedCount: deleted.length,
      title: t('cleanup.freed', { freedBytes: sumStoredBytes(deleted) }),
      message: t('cleanup.poolResult'),
      warnings: [keptCount > 0 && t('cleanup.versions.kept', { count: keptCount })],
    });
  }

  return (
    <ReviewScreen
      title={t('cleanup.versions.title')}
      explanation={t('cleanup.versions.explanation')}
      emptyState={{
        title: t('cleanup.versions.emptyTitle'),
        message: t('cleanup.versions.emptyMessage'),
      }}
      items={useAsyncQuery(listOldVersions)}
      getKey={({ file }) => file.id}
      renderItem={({ file, versionIds, storedBytes }, checkProps) => (
        <ReviewRow
          {...checkProps}
          role="checkbox"
          item={file}
          name={file.name}
          details={joinDetails(
            formatBytes(storedBytes),
            t('cleanup.versions.count', { count: versionIds.length }),
          )}
        />
      )}
      getConfirmLabel={(items) => t('cleanup.freeUp', { freeBytes: sumStoredBytes(items) })}
      onConfirm={deleteItems}
    />
  );
}
