import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { RingCard } from '../../components/health/RingCard';
import { useEngine } from '../../hooks/useEngine';
import { formatNumber } from '../../i18n/format';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Legend } from '../../ui/Legend';
import { Notice } from '../../ui/Notice';
import { Skeleton, SkeletonBlock } from '../../ui/Skeleton';
import { StackedBar } from '../../ui/StackedBar';
import { radii } from '../../ui/tokens';
import { useTheme } from '../../ui/useTheme';
import { CONDITION_STYLES, PROBLEM_CONDITIONS } from './conditions';

export function HealthOverview({ fileCount }: { fileCount: number }) {
  const { t } = useTranslation();
  const { graphicColors } = useTheme();
  const navigation = useAppNavigation();
  const { summary, filesByCondition } = useStore(useEngine().redundancy.store);
  if (!summary) {
    return (
      <Skeleton>
        <SkeletonBlock height={224} radius={radii.sheet} />
      </Skeleton>
    );
  }

  const problems = PROBLEM_CONDITIONS.map((condition) => ({
    ...CONDITION_STYLES[condition],
    condition,
    count: filesByCondition.get(condition)?.files.length ?? 0,
  })).filter(({ count }) => count > 0);
  const problemCount = problems.reduce((sum, { count }) => sum + count, 0);
  const healthyCount = Math.max(0, fileCount - problemCount);
  const segments = [
    { label: t('health.condition.healthy'), value: healthyCount, color: graphicColors.success },
    ...problems
      .map(({ labelKey, count, tone }) => ({
        label: t(labelKey),
        value: count,
        color: graphicColors[tone],
      }))
      .reverse(),
  ];

  return (
    <RingCard
      label={t('health.overview.label')}
      figure={formatNumber(healthyCount)}
      detail={t('health.overview.ofFiles', { count: fileCount })}
      progress={healthyCount / fileCount}
      ringLabel={t('health.overview.ring')}
      ringColor={graphicColors.success}
    >
      {problems.length === 0 ? (
        <Notice tone="success" message={t('health.status.healthy')} />
      ) : (
        <View style={styles.chart}>
          <StackedBar segments={segments} label={t('health.overview.bar')} />
          <Legend items={segments} />
        </View>
      )}
      {problems.map(({ condition, tone, statusKey, count }) => (
        <Notice
          key={condition}
          tone={tone}
          message={t(statusKey, { count })}
          action={
            // Unrepairable files are listed directly below the card.
            condition === 'unrepairable'
              ? undefined
              : {
                  label: t('health.showFiles'),
                  onPress: () => navigation.navigate('DegradedFiles', { condition }),
                }
          }
        />
      ))}
    </RingCard>
  );
}

const styles = StyleSheet.create({
  chart: { gap: 10 },
});
