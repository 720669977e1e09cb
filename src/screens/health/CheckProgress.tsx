import { t } from 'i18next';
import { RingCard } from '../../components/health/RingCard';
import { formatNumber } from '../../i18n/format';
import type { CheckProgress } from '../../services/health/health-check';
import { Notice } from '../../ui/Notice';
import { ProgressBar } from '../../ui/ProgressBar';

function getPhaseLabel({ phase, depth }: CheckProgress): string {
  if (phase === 'preparing') return t('health.overview.preparing');
  if (phase === 'repairing') return t('health.overview.repairing');
  return depth === 'deep' ? t('health.overview.reading') : t('health.overview.checking');
}

/** Null while the accounts are being listed, which has no measurable progress. */
function getFraction({ doneCount, totalCount }: CheckProgress): number | null {
  return doneCount > 0 ? doneCount / totalCount : null;
}

export function CheckProgressCard({ progress }: { progress: CheckProgress }) {
  const { doneCount, totalCount } = progress;
  return (
    <RingCard
      label={getPhaseLabel(progress)}
      figure={formatNumber(doneCount)}
      detail={totalCount > 0 ? t('health.overview.ofCopies', { count: totalCount }) : undefined}
      progress={getFraction(progress) ?? 0}
    >
      <Notice message={t('health.overview.runningMessage')} />
    </RingCard>
  );
}

/** For the footer, which stays visible when the card has scrolled away. */
export function CheckProgressBar({ progress }: { progress: CheckProgress }) {
  return <ProgressBar progress={getFraction(progress)} label={getPhaseLabel(progress)} />;
}
