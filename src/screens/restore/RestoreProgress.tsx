import { useTranslation } from 'react-i18next';
import { RingCard } from '../../components/health/RingCard';
import { PoolStatusNotice } from '../../components/restore/PoolStatusNotice';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useEngine } from '../../hooks/useEngine';
import { formatNumber } from '../../i18n/format';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { RestoreSummary } from '../../services/restore/restore-log';
import { Button } from '../../ui/Button';
import { CountTile, CountTileGrid } from '../../ui/CountTile';
import { showConfirmDialog } from '../../ui/dialogs';
import { Header } from '../../ui/Header';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { useTheme } from '../../ui/useTheme';
import { AwaitedAccountGroup } from './AwaitedAccounts';
import { CATEGORY_STYLES, REPORT_CATEGORIES, type ReportCategory } from './report-categories';

export function RestoreProgress({ summary }: { summary: RestoreSummary }) {
  const { t } = useTranslation();
  const { graphicColors } = useTheme();
  const { restore } = useEngine();
  const navigation = useAppNavigation();
  const { counts, directoryName, fileCount: totalCount } = summary;
  const restoredCount = counts.saved + counts.skipped;

  const [stopRestore, isStopping] = useAsyncAction(async () => {
    const isConfirmed = await showConfirmDialog({
      title: t('restore.progress.stopTitle'),
      message: t('restore.progress.stopMessage'),
      confirmLabel: t('common.stop'),
      cancelLabel: t('common.continue'),
    });
    if (isConfirmed) await restore.stopRestore();
  });
  const [closeReport, isClosing] = useAsyncAction(() => {
    navigation.goBack();
    return restore.clearReport();
  });

  const openReport = (category: ReportCategory) =>
    navigation.navigate('RestoreReport', { category });

  const subtitle =
    directoryName === null
      ? t('restore.progress.toLibrary')
      : t('restore.progress.toDirectory', { name: directoryName });
  const footer =
    counts.pending + counts.waiting > 0 ? (
      <Button
        variant="outline"
        label={t('restore.progress.stop')}
        isPending={isStopping}
        onPress={stopRestore}
      />
    ) : (
      <Button label={t('common.done')} isPending={isClosing} onPress={closeReport} />
    );

  return (
    <Screen header={<Header title={t('routes.restore')} subtitle={subtitle} />} footer={footer}>
      <PoolStatusNotice />
      <RingCard
        label={t('restore.progress.label')}
        figure={formatNumber(restoredCount)}
        detail={t('health.overview.ofFiles', { count: totalCount })}
        progress={totalCount > 0 ? restoredCount / totalCount : 1}
        ringLabel={t('restore.progress.ring')}
        ringColor={restoredCount === totalCount ? graphicColors.success : graphicColors.accent}
      >
        <RestoreStatus summary={summary} />
      </RingCard>
      {counts.waiting > 0 && <AwaitedAccountGroup />}
      <CountTileGrid>
        {REPORT_CATEGORIES.map((category) => {
          const { labelKey, icon, tone } = CATEGORY_STYLES[category];
          const count = category === 'renamed' ? summary.renamedCount : counts[category];
          return (
            <CountTile
              key={category}
              testID={category}
              icon={icon}
              tone={tone}
              value={formatNumber(count)}
              label={t(labelKey)}
              onPress={count > 0 ? () => openReport(category) : undefined}
            />
          );
        })}
      </CountTileGrid>
    </Screen>
  );
}

function RestoreStatus({ summary }: { summary: RestoreSummary }) {
  const { counts, hasLostEntries } = summary;
  const { t } = useTranslation();
  const { restore } = useEngine();
  const [retryFailedFiles] = useAsyncAction(() => restore.retryFailedFiles());
  if (counts.pending > 0) return <Notice message={t('restore.progress.running')} />;
  if (counts.waiting > 0) {
    return (
      <Notice tone="warning" message={t('restore.progress.waiting', { count: counts.waiting })} />
    );
  }
  if (hasLostEntries) return <Notice tone="warning" message={t('restore.progress.entriesLost')} />;
  if (counts.failed > 0) {
    return (
      <Notice
        tone="danger"
        message={t('restore.progress.failed', { count: counts.failed })}
        action={{ label: t('common.tryAgain'), onPress: retryFailedFiles }}
      />
    );
  }
  if (counts.cancelled > 0) {
    return (
      <Notice tone="neutral" message={t('restore.progress.stopped', { count: counts.cancelled })} />
    );
  }
  return <Notice tone="success" message={t('restore.progress.finished')} />;
}
