import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatNumber } from '../../i18n/format';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { getFoundCount, type FileCounts, type FileStatus } from '../../services/backup/report';
import type { BackupRule } from '../../services/backup/rule';
import { LegendItem } from '../../ui/Legend';
import { layoutStyles } from '../../ui/layout-styles';
import { StackedBar } from '../../ui/StackedBar';
import { Text } from '../../ui/Text';
import { radii, sizes, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useGridTileStyle } from '../../ui/useGridTileStyle';
import { createThemedStyles, useTheme } from '../../ui/useTheme';

export const FILE_STATUS_STYLES = [
  { status: 'backedUp', tone: 'success', labelKey: 'backup.status.backedUp' },
  { status: 'waiting', tone: 'accent', labelKey: 'backup.status.waiting' },
  { status: 'skipped', tone: 'neutral', labelKey: 'backup.status.skipped' },
  { status: 'failed', tone: 'danger', labelKey: 'backup.status.failed' },
] as const;

/** Accounts for every file that a rule found. Each count opens its files. */
export function RuleCounts({ rule, counts }: { rule: BackupRule; counts: FileCounts }) {
  const { t } = useTranslation();
  const { graphicColors } = useTheme();
  const styles = useStyles();
  const tileStyle = useGridTileStyle();
  const navigation = useAppNavigation();

  function openFiles(status: FileStatus) {
    const params = { folderId: rule.targetFolderId ?? undefined };
    if (status === 'backedUp')
      navigation.navigate('Tabs', { screen: 'Files', params }, { pop: true });
    else navigation.navigate('BackupFiles', { ruleId: rule.id, status });
  }

  return (
    <>
      <StackedBar
        height={8}
        label={t('backup.found', { count: getFoundCount(counts) })}
        segments={FILE_STATUS_STYLES.map(({ status, tone }) => ({
          value: counts[status],
          color: graphicColors[tone],
        }))}
      />
      <View style={styles.grid}>
        {FILE_STATUS_STYLES.map(({ status, tone, labelKey }) => (
          <Touchable
            key={status}
            onPress={() => openFiles(status)}
            style={[styles.cell, tileStyle]}
          >
            <View style={layoutStyles.shrink}>
              <LegendItem color={graphicColors[tone]} label={t(labelKey)} />
            </View>
            <Text variant="small" weight={700} color={counts[status] > 0 ? 'text' : 'secondary'}>
              {formatNumber(counts[status])}
            </Text>
          </Touchable>
        ))}
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.inset,
  },
}));
