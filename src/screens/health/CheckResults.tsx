import FileQuestion from 'lucide-react-native/icons/file-question-mark';
import FileX from 'lucide-react-native/icons/file-x';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Wrench from 'lucide-react-native/icons/wrench';
import { useTranslation } from 'react-i18next';
import { useAccounts } from '../../hooks/useAccounts';
import { formatList, formatNumber } from '../../i18n/format';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { CheckReport } from '../../services/health/health-check';
import { CountTile, CountTileGrid } from '../../ui/CountTile';
import { Notice } from '../../ui/Notice';
import { Section } from '../../ui/Section';

const TILES = [
  { field: 'checkedCount', labelKey: 'health.report.checked', icon: ListChecks, tone: 'accent' },
  { field: 'repairedCount', labelKey: 'health.report.repaired', icon: Wrench, tone: 'success' },
  { field: 'missingCount', labelKey: 'health.report.missing', icon: FileQuestion, tone: 'warning' },
  { field: 'damagedCount', labelKey: 'health.report.damaged', icon: FileX, tone: 'danger' },
] as const;

export function CheckResults({ report }: { report: CheckReport }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const uncheckedLabels = useAccounts()
    .filter(({ id }) => report.uncheckedAccountIds.includes(id))
    .map(({ label }) => label);
  return (
    <Section
      title={report.depth === 'deep' ? t('health.report.deepTitle') : t('health.report.title')}
    >
      {uncheckedLabels.length > 0 && (
        <Notice
          tone="warning"
          message={t('health.status.unchecked', { names: formatList(uncheckedLabels) })}
          action={{
            label: t('transfers.banner.checkAccounts'),
            onPress: () => navigation.navigate('Accounts'),
          }}
        />
      )}
      <CountTileGrid>
        {TILES.map(({ field, labelKey, icon, tone }) => (
          <CountTile
            key={field}
            testID={field}
            icon={icon}
            tone={tone}
            value={formatNumber(report[field])}
            label={t(labelKey)}
          />
        ))}
      </CountTileGrid>
    </Section>
  );
}
