import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncQuery } from '../../hooks/useAsyncQuery';
import { useEngine } from '../../hooks/useEngine';
import {
  chooseDuplicates,
  listDuplicateSets,
  trashDuplicates,
  type DuplicateSet,
} from '../../services/cleanup/duplicates';
import { sumStoredBytes } from '../../services/cleanup/stored-bytes';
import {
  confirmCleanup,
  createMobileDataWarning,
  runWithProgress,
  showCleanupResult,
} from './cleanup-dialogs';
import { DuplicateSetCard } from './DuplicateSetCard';
import { ReviewScreen } from './ReviewScreen';

function countRedundantFiles(sets: DuplicateSet[]): number {
  return sets.reduce((sum, { duplicates }) => sum + duplicates.length - 1, 0);
}

export function DuplicatesScreen() {
  const { t } = useTranslation();
  const engine = useEngine();
  const [keptIdsByHash, setKeptIdsByHash] = useState<Record<string, string>>({});
  const getChoice = (set: DuplicateSet) => chooseDuplicates(set, keptIdsByHash[set.sha256]);

  async function trashSets(sets: DuplicateSet[]) {
    const count = countRedundantFiles(sets);
    const isConfirmed = await confirmCleanup({
      title: t('cleanup.duplicates.confirmTitle', { count }),
      message: t('cleanup.duplicates.confirmMessage'),
      warnings: [
        await createMobileDataWarning(
          engine,
          sets.map((set) => getChoice(set).kept),
        ),
      ],
      confirmLabel: t('cleanup.duplicates.confirm'),
    });
    if (!isConfirmed) return;
    const trashed = await runWithProgress((options) =>
      trashDuplicates(engine, sets.map(getChoice), options),
    );
    await showCleanupResult({
      removedCount: trashed.length,
      title: t('cleanup.duplicates.resultTitle', { count: trashed.length }),
      message: t('cleanup.duplicates.resultMessage', { freeBytes: sumStoredBytes(trashed) }),
      warnings: [
        trashed.length < count && t('cleanup.duplicates.kept', { count: count - trashed.length }),
      ],
    });
  }

  return (
    <ReviewScreen
      title={t('routes.duplicates')}
      explanation={t('cleanup.duplicates.explanation')}
      emptyState={{
        title: t('cleanup.duplicates.emptyTitle'),
        message: t('cleanup.duplicates.emptyMessage'),
      }}
      items={useAsyncQuery(listDuplicateSets)}
      getKey={({ sha256 }) => sha256}
      renderItem={(set, checkProps) => (
        <DuplicateSetCard
          {...checkProps}
          set={set}
          choice={getChoice(set)}
          onKeep={(fileId) => setKeptIdsByHash({ ...keptIdsByHash, [set.sha256]: fileId })}
        />
      )}
      getConfirmLabel={(sets) =>
        t('cleanup.duplicates.action', {
          sizeBytes: sumStoredBytes(sets.flatMap((set) => getChoice(set).removed)),
        })
      }
      onConfirm={trashSets}
    />
  );
}
