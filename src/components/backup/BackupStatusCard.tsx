import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useBackupStatuses } from '../../hooks/useBackupStatuses';
import { useEngine } from '../../hooks/useEngine';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { summarizeRules } from '../../services/backup/rule-state';
import { Card } from '../../ui/Card';
import { DisclosureIcon } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import { ProgressBar } from '../../ui/ProgressBar';
import { RowText } from '../../ui/RowText';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { formatLastSuccess, RULE_STATE_STYLES } from './rule-state-styles';

const NO_RULES_STYLE = { icon: CloudUpload, tone: 'accent', labelKey: 'backup.offTitle' } as const;

/** The state of all backup rules in one row, or an invitation if there are none. */
export function BackupStatusCard() {
  const { t } = useTranslation();
  const { clock } = useEngine().ports;
  const navigation = useAppNavigation();
  const statuses = useBackupStatuses();
  const { state, counts, expectedCount, isStale, lastSuccessAt } = summarizeRules(statuses);
  const { icon, tone, labelKey } = statuses.length > 0 ? RULE_STATE_STYLES[state] : NO_RULES_STYLE;
  const progressText = t('backup.progress', { done: counts.backedUp, count: expectedCount });

  function getHint() {
    if (statuses.length === 0) return t('backup.offHint');
    return counts.backedUp < expectedCount
      ? progressText
      : formatLastSuccess(lastSuccessAt, clock.getTime());
  }

  return (
    <Card onPress={() => navigation.navigate('Backup')} style={styles.card}>
      <IconTile icon={icon} tone={tone} />
      <RowText title={t(labelKey)} hint={getHint()}>
        {isStale && (
          <Text variant="detail" color="warning">
            {t('backup.stale')}
          </Text>
        )}
        {state === 'uploading' && (
          <View style={styles.progress}>
            <ProgressBar
              label={progressText}
              progress={counts.backedUp / Math.max(1, expectedCount)}
            />
          </View>
        )}
      </RowText>
      <DisclosureIcon />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 14, padding: spacing.lg },
  progress: { marginTop: 6 },
});
