import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatDuration, formatPercent } from '../../i18n/format';
import { getProgress } from '../../services/transfers/transfer';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Card } from '../../ui/Card';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { createThemedStyles } from '../../ui/useTheme';
import { BoostRow } from './BoostRow';
import { SpeedPanel } from './SpeedPanel';
import { useQueueState } from './useQueueState';

/** Overall progress, speed and the controls of the whole queue. Renders nothing once it is empty. */
export function QueueSummary() {
  const { t } = useTranslation();
  const styles = useStyles();
  const queue = useQueueState();
  const { summary, timeLeftMs } = queue;
  if (queue.unfinishedCount === 0) return null;

  const progress = getProgress(summary);
  const { done, running } = summary.counts;
  return (
    <>
      <Card style={styles.card}>
        <View style={styles.progress}>
          <View style={styles.line}>
            <Text variant="heading">{formatPercent(progress)}</Text>
            {timeLeftMs !== null && (
              <Text variant="small" weight={600} color="accent">
                {t('transfers.timeLeft', { duration: formatDuration(timeLeftMs) })}
              </Text>
            )}
          </View>
          <ProgressBar progress={progress} height={7} label={t('transfers.overallProgress')} />
          <View style={styles.line}>
            <Text variant="detail" color="secondary">
              {t('common.usedOfTotal', {
                usedBytes: summary.bytesDone,
                totalBytes: summary.bytesTotal,
              })}
            </Text>
            <Text variant="detail" color="secondary">
              {t('transfers.doneOfTotal', { done, total: done + queue.unfinishedCount })}
            </Text>
          </View>
        </View>
        {running > 0 && <SpeedPanel />}
        <View style={styles.boost}>
          <BoostRow />
        </View>
      </Card>
      <ButtonRow>
        {queue.pendingCount > 0 && (
          <Button
            size="small"
            variant={queue.isPaused ? 'primary' : 'outline'}
            icon={queue.isPaused ? Play : Pause}
            label={queue.isPaused ? t('transfers.resumeAll') : t('transfers.pauseAll')}
            onPress={queue.togglePause}
          />
        )}
        <Button
          size="small"
          variant="outline"
          icon={X}
          label={t('transfers.cancelAll')}
          onPress={queue.cancelUnfinished}
        />
      </ButtonRow>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { padding: 0 },
  progress: { gap: spacing.sm, padding: spacing.lg },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  boost: { borderTopWidth: 1, borderTopColor: colors.line },
}));
