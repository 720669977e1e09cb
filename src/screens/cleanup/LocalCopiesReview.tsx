import { t } from 'i18next';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CopiesBadge } from '../../components/files/CopiesBadge';
import { useEngine } from '../../hooks/useEngine';
import { formatBytes, formatShortDate, joinDetails } from '../../i18n/format';
import { deleteLocalCopies, type DeletionResult } from '../../services/cleanup/delete-local-copies';
import { hasSingleCopy, isOnlyOnTelegram, type LocalCopy } from '../../services/cleanup/local-copy';
import { getCreationTime } from '../../services/device-files/device-file';
import type { Engine } from '../../services/engine';
import { showChoiceDialog } from '../../ui/dialogs';
import { forEachBatch } from '../../utils/batches';
import { sumSizes } from '../../utils/bytes';
import {
  confirmCleanup,
  createMobileDataWarning,
  runWithProgress,
  showCleanupResult,
} from './cleanup-dialogs';
import { ReviewRow } from './ReviewRow';
import { ReviewScreen, type CheckProps } from './ReviewScreen';

const KEEP_REASON_KEYS = [
  ['unverified', 'cleanup.kept.unverified'],
  ['onlyOnTelegram', 'cleanup.kept.onlyOnTelegram'],
  ['changed', 'cleanup.kept.changed'],
  ['notDeletable', 'cleanup.kept.notDeletable'],
] as const;

function reachesCloud({ ports }: Engine, copies: LocalCopy[]): boolean {
  return (
    ports.mediaLibrary.deletionReachesCloud && copies.some(({ file }) => file.type === 'asset')
  );
}

/** Resolves to null if the user cancels. */
async function confirmDeletion(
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
      reachesCloud(engine, copies) && t('cleanup.local.reachesCloud'),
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

function showDeletionResult(engine: Engine, { deleted, kept }: DeletionResult): Promise<unknown> {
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
      reachesCloud(engine, deleted) && t('cleanup.local.recentlyDeleted'),
    ],
  });
}

function renderCopy({ file, sizeBytes, poolFiles: [poolFile] }: LocalCopy, checkProps: CheckProps) {
  return (
    <ReviewRow
      {...checkProps}
      role="checkbox"
      item={poolFile}
      name={file.name}
      details={joinDetails(formatBytes(sizeBytes), formatShortDate(getCreationTime(file)))}
      badges={poolFile && <CopiesBadge fileId={poolFile.id} />}
    />
  );
}

interface LocalCopiesReviewProps {
  title: string;
  /** Undefined while loading. */
  copies: readonly LocalCopy[] | undefined;
  filter?: ReactNode;
  /** Called after a deletion, to list the copies again. */
  onRefresh(): unknown;
}

export function LocalCopiesReview({ copies, onRefresh, ...screenProps }: LocalCopiesReviewProps) {
  useTranslation();
  const engine = useEngine();

  async function deleteCopies(selectedCopies: LocalCopy[]) {
    const consent = await confirmDeletion(engine, selectedCopies);
    if (!consent) return;
    const result = await runWithProgress((options) =>
      deleteLocalCopies(engine, selectedCopies, { ...options, ...consent }),
    );
    onRefresh();
    await showDeletionResult(engine, result);
  }

  return (
    <ReviewScreen
      {...screenProps}
      explanation={t('cleanup.local.explanation')}
      emptyState={{
        title: t('cleanup.local.emptyTitle'),
        message: t('cleanup.local.emptyMessage'),
      }}
      items={copies}
      getKey={({ file }) => file.key}
      renderItem={renderCopy}
      getConfirmLabel={(selected) => t('cleanup.freeUp', { freeBytes: sumSizes(selected) })}
      onConfirm={deleteCopies}
    />
  );
}
