import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatLastSuccess, RULE_STATE_STYLES } from '../../components/backup/rule-state-styles';
import { useEngine } from '../../hooks/useEngine';
import { formatPercent } from '../../i18n/format';
import type { BackupSummary } from '../../services/backup/rule-state';
import { HeroCard } from '../../ui/HeroCard';
import { IconTile } from '../../ui/IconTile';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { layoutStyles } from '../../ui/layout-styles';
import { spacing } from '../../ui/tokens';
import { useTheme } from '../../ui/useTheme';

export function BackupHero({ summary }: { summary: BackupSummary }) {
  const { t } = useTranslation();
  const { heroTint } = useTheme();
  const { clock } = useEngine().ports;
  const { state, counts, expectedCount, lastSuccessAt } = summary;
  const { icon, labelKey } = RULE_STATE_STYLES[state];
  const emptyProgress = state === 'upToDate' ? 1 : 0;
  // Rounded down, so that 100% means every file.
  const progress =
    expectedCount > 0 ? Math.floor((100 * counts.backedUp) / expectedCount) / 100 : emptyProgress;
  const progressText =
    expectedCount > 0
      ? t('backup.progress', { done: counts.backedUp, count: expectedCount })
      : t('backup.noFiles');

  return (
    <HeroCard style={styles.card}>
      <View style={styles.header}>
        <View aria-live="polite" style={layoutStyles.rowText}>
          <Text variant="subtitle" color="onGradient" weight={700}>
            {t(labelKey)}
          </Text>
          <Text variant="detail" color="onGradient">
            {formatLastSuccess(lastSuccessAt, clock.getTime())}
          </Text>
        </View>
        <IconTile icon={icon} tone={heroTint} />
      </View>
      <View style={styles.progress}>
        <Text variant="figure" color="onGradient">
          {formatPercent(progress)}
        </Text>
        <ProgressBar
          label={progressText}
          progress={progress}
          color={heroTint.color}
          trackColor={heroTint.wash}
        />
        <Text variant="detail" color="onGradient">
          {progressText}
        </Text>
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { flexDirection: 'row', gap: spacing.md },
  progress: { gap: 10 },
});
