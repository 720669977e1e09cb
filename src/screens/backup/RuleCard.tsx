import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RULE_STATE_STYLES } from '../../components/backup/rule-state-styles';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useEngine } from '../../hooks/useEngine';
import { formatRelativeTime } from '../../i18n/format';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { RuleStatus } from '../../services/backup/backup';
import { getFoundCount } from '../../services/backup/report';
import { needsAllFilesAccess } from '../../services/backup/rule';
import { getRuleState } from '../../services/backup/rule-state';
import { Badge } from '../../ui/Badge';
import { Card } from '../../ui/Card';
import { Hint } from '../../ui/Hint';
import { DisclosureIcon } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import { Notice } from '../../ui/Notice';
import { RowText } from '../../ui/RowText';
import { selectTint } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useTheme } from '../../ui/useTheme';
import { pickRuleDirectory } from './choose-source';
import { formatSchedule, getRuleName, RULE_KIND_STYLES } from './rule-kinds';
import { RuleCounts } from './RuleCounts';

export function RuleCard({ status }: { status: RuleStatus }) {
  const { t } = useTranslation();
  const { categoryTints } = useTheme();
  const { ports, backup } = useEngine();
  const navigation = useAppNavigation();
  const { rule, counts } = status;
  const kindStyle = RULE_KIND_STYLES[rule.kind];
  const { labelKey, ...badgeProps } = RULE_STATE_STYLES[getRuleState(status)];
  const isDirectoryLost =
    status.access === 'none' && rule.directoryUri !== null && !needsAllFilesAccess(ports, rule);

  const [pickDirectoryAgain] = useAsyncAction(async () => {
    const updatedRule = await pickRuleDirectory(ports, rule);
    // The user allowed deletion in the former directory only.
    const deleteLocalAfter =
      rule.deleteLocalAfter && updatedRule?.directoryUri === rule.directoryUri;
    if (updatedRule) await backup.saveRule({ ...updatedRule, deleteLocalAfter });
  });
  const formatTime = (time: number | null) =>
    time === null ? t('backup.never') : formatRelativeTime(time, ports.clock.getTime());

  return (
    <Card role="group" aria-label={getRuleName(rule)} style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate('BackupRule', { ruleId: rule.id })}
        style={styles.header}
      >
        <IconTile icon={kindStyle.icon} tone={selectTint(categoryTints, kindStyle.tintIndex)} />
        <RowText title={getRuleName(rule)} hint={formatSchedule(rule)} numberOfLines={2} />
        <DisclosureIcon />
      </Touchable>
      <View style={styles.pair}>
        <Badge {...badgeProps} label={t(labelKey)} />
        <Hint text={t('backup.found', { count: getFoundCount(counts) })} />
      </View>
      {isDirectoryLost && (
        <Notice
          tone="warning"
          message={t('errors.sourceNotPermitted')}
          action={{ label: t('backup.picker.confirm'), onPress: pickDirectoryAgain }}
        />
      )}
      <RuleCounts rule={rule} counts={counts} />
      <View style={styles.pair}>
        <Hint text={t('backup.lastRun', { time: formatTime(status.lastRunAt) })} />
        <Hint text={t('backup.lastSuccess', { time: formatTime(status.lastSuccessAt) })} />
      </View>
      {status.isStale && <Notice tone="warning" message={t('backup.stale')} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  pair: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
});
