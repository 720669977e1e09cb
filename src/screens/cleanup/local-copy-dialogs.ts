import { t } from 'i18next';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { DeletionResult } from '../../services/cleanup/delete-local-copies';
import { hasSingleCopy, isOnlyOnTelegram, type LocalCopy } from '../../services/cleanup/local-copy';
import type { Engine } from '../../services/engine';
import { showChoiceDialog } from '../../ui/dialogs';
import { forEachBatch } from '../../utils/batches';
import { sumSizes } from '../../utils/bytes';
import { confirmCleanup, createMobileDataWarning, showCleanupResult } from './cleanup-dialogs';

const KEEP_REASON_KEYS = [
  ['unverified', 'cleanup.kept.unverified'],
  ['onlyOnTelegram', 'cleanup.kept.onlyOnTelegram'],
  ['changed', 'cleanup.kept.changed'],
  ['notDeletable', 'cleanup.kept.notDeletable'],
] as const;

function deletesFromCloudLibrary({ ports }: Engine, copies: LocalCopy[]): boolean {
  return (
    ports.mediaLibrary.deletionReachesCloud && copies.some(({ file }) => file.type === 'asset')
  );
}

/** Resolves to null if the user cancels. */
export async function confirmDeletion(
  engine: Engine,
  copies: LocalCopy[],
): Promise<{ allowTelegramOnly: boolean } | null> {
  let singleCopyCount = 0;
  let telegramOnlyCount = 0;
  await forEachBatch(copies, (batch) => {
    singleCopyCount += batch.filter((copy) => hasSingleCopy(engine, copy)).length;
    telegramOnlyCount += batch.filter((copy) => isOnlyOnTelegram(engine, copy)).length;
  });
  const isConfirmed = await confirmCleanup({
    title: t('cleanup.local.confirmTitle', { count: copies.length }),
    message: t('cleanup.local.confirmMessage'),
    warnings: [
      singleCopyCount > 0 && t('cleanup.local.singleCopy', { count: singleCopyCount }),
      deletesFromCloudLibrary(engine, copies) && t('cleanup.local.reachesCloud'),
      await createMobileDataWarning(
        engine,
        copies.flatMap(({ poolFiles }) => poolFiles),
      ),
    ],
    confirmLabel: t('cleanup.local.confirm'),
  });
  if (!isConfirmed) return null;
  if (telegramOnlyCount === 0) return { allowTelegramOnly: false };
  return showChoiceDialog<{ allowTelegramOnly: boolean }>({
    icon: TriangleAlert,
    tone: 'warning',
    title: t('cleanup.local.telegramTitle', { count: telegramOnlyCount }),
    message: t('cleanup.local.telegramMessage'),
    choices: [
      { value: { allowTelegramOnly: false }, label: t('cleanup.local.telegramKeep') },
      {
        value: { allowTelegramOnly: true },
        label: t('cleanup.local.telegramRemove'),
        variant: 'dangerSecondary',
      },
    ],
  });
}

export function showDeletionResult(
  engine: Engine,
  { deleted, kept }: DeletionResult,
): Promise<unknown> {
  const keptWarnings = KEEP_REASON_KEYS.map(([reason, key]) => {
    const count = kept.filter((item) => item.reason === reason).length;
    return count > 0 && t(key, { count });
  });
  return showCleanupResult({
    removedCount: deleted.length,
    title: t('cleanup.freed', { freedBytes: sumSizes(deleted) }),
    message: t('cleanup.local.result', { count: deleted.length }),
    warnings: [
      ...keptWarnings,
      deletesFromCloudLibrary(engine, deleted) && t('cleanup.local.recentlyDeleted'),
    ],
  });
}
