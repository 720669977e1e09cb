import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CopiesBadge } from '../../components/files/CopiesBadge';
import { useEngine } from '../../hooks/useEngine';
import { formatBytes, formatShortDate, joinDetails } from '../../i18n/format';
import { deleteLocalCopies } from '../../services/cleanup/delete-local-copies';
import type { LocalCopy } from '../../services/cleanup/local-copy';
import { getCreationTime } from '../../services/device-files/device-file';
import { sumSizes } from '../../utils/bytes';
import { runWithProgress } from './cleanup-dialogs';
import { ReviewRow } from './ReviewRow';
import { ReviewScreen, type CheckProps } from './ReviewScreen';
import { confirmDeletion, showDeletionResult } from './local-copy-dialogs';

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
  const { t } = useTranslation();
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
