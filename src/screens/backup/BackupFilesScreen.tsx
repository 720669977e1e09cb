import { t } from 'i18next';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RULE_STATE_STYLES } from '../../components/backup/rule-state-styles';
import { FileList } from '../../components/files/FileList';
import { FileName } from '../../components/files/FileName';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useBackupStatuses } from '../../hooks/useBackupStatuses';
import { useEngine } from '../../hooks/useEngine';
import { useShowError } from '../../hooks/useShowError';
import { translateErrorInfo } from '../../i18n/errors';
import { formatNumber, joinDetails } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/routes';
import type { RuleStatus } from '../../services/backup/backup';
import { getFoundCount, type FileOutcome, type ReportItem } from '../../services/backup/report';
import { Button } from '../../ui/Button';
import { ChipStrip } from '../../ui/Chip';
import { EmptyState } from '../../ui/EmptyState';
import { Header } from '../../ui/Header';
import { Hint } from '../../ui/Hint';
import { IconButton } from '../../ui/IconButton';
import { IconTile } from '../../ui/IconTile';
import { Screen } from '../../ui/Screen';
import { SkeletonList } from '../../ui/Skeleton';
import { layoutStyles } from '../../ui/layout-styles';
import { spacing } from '../../ui/tokens';
import { getRuleName } from './rule-kinds';
import { FILE_STATUS_STYLES } from './RuleCounts';

const SKIP_REASON_KEYS = {
  deletedFromPool: 'backup.skipReason.deletedFromPool',
  systemFile: 'backup.skipReason.systemFile',
  notDownloaded: 'backup.skipReason.notDownloaded',
} as const;

const TILES = {
  backedUp: { icon: CircleCheck, tone: 'success' },
  waiting: { icon: Clock, tone: 'accent' },
  skipped: { icon: CircleSlash, tone: 'neutral' },
  failed: { icon: TriangleAlert, tone: 'danger' },
} as const;

const EMPTY_TITLE_KEYS = {
  waiting: 'backup.files.noneWaiting',
  skipped: 'backup.files.noneSkipped',
  failed: 'backup.files.noneFailed',
} as const;

function formatReason(outcome: FileOutcome, { waitReason, phase }: RuleStatus): string {
  if (outcome.status === 'skipped') return t(SKIP_REASON_KEYS[outcome.reason]);
  if ('error' in outcome && outcome.error) return translateErrorInfo(outcome.error);
  return t(RULE_STATE_STYLES[waitReason ?? (phase === 'uploading' ? phase : 'scheduled')].labelKey);
}

function ReportRow({ item, ruleStatus }: { item: ReportItem; ruleStatus: RuleStatus }) {
  const { backup } = useEngine();
  const showError = useShowError();
  const { key, name, outcome } = item;
  return (
    <View style={styles.row}>
      <IconTile {...TILES[outcome.status]} />
      <View accessible style={layoutStyles.rowText}>
        <FileName name={name} />
        <Hint text={formatReason(outcome, ruleStatus)} />
      </View>
      {outcome.status === 'skipped' && outcome.reason === 'deletedFromPool' && (
        <IconButton
          variant="wash"
          icon={CloudUpload}
          label={t('backup.files.backUpAgain', { name })}
          onPress={() => backup.backUpAgain(ruleStatus.rule.id, key).catch(showError)}
        />
      )}
    </View>
  );
}

/** The files of one rule that are not backed up, each with its reason. */
export function BackupFilesScreen({ route, navigation }: ScreenProps<'BackupFiles'>) {
  useTranslation();
  const { ruleId, status } = route.params;
  const { backup } = useEngine();
  const ruleStatus = useBackupStatuses().find(({ rule }) => rule.id === ruleId);
  const [backUpNow, isBackingUp] = useAsyncAction(() => backup.backUpNow([ruleId]));
  if (!ruleStatus) return null;

  const { rule, counts, phase } = ruleStatus;
  const items = backup.listFiles(ruleId, status) ?? (phase === 'idle' ? [] : null);
  const options = FILE_STATUS_STYLES.flatMap(({ status: value, labelKey }) =>
    value === 'backedUp'
      ? []
      : { value, label: joinDetails(t(labelKey), formatNumber(counts[value])) },
  );
  return (
    <Screen
      isScrollable={false}
      header={
        <Header
          title={getRuleName(rule)}
          subtitle={t('backup.found', { count: getFoundCount(counts) })}
        />
      }
      footer={
        status === 'failed' &&
        counts.failed > 0 && (
          <Button label={t('common.tryAgain')} isPending={isBackingUp} onPress={backUpNow} />
        )
      }
    >
      <ChipStrip
        label={t('backup.files.filter')}
        options={options}
        value={status}
        onChange={(value) => navigation.setParams({ status: value })}
      />
      {!items && <SkeletonList style={styles.skeleton} />}
      {items?.length === 0 && (
        <EmptyState
          icon={CircleCheck}
          tone="success"
          title={t(EMPTY_TITLE_KEYS[status])}
          message={t('backup.files.emptyMessage')}
        />
      )}
      {items && items.length > 0 && (
        <FileList
          key={status}
          data={items}
          keyExtractor={({ key }) => key}
          renderItem={({ item }) => <ReportRow item={item} ruleStatus={ruleStatus} />}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    minHeight: 72,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.list,
  },
  skeleton: { paddingHorizontal: spacing.list },
});
