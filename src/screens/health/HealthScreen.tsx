import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ExposureGroup } from '../../components/health/ExposureGroup';
import { MigrationNotice } from '../../components/health/MigrationNotice';
import { PoolStatusNotice } from '../../components/restore/PoolStatusNotice';
import { useAccounts } from '../../hooks/useAccounts';
import { useAddAccountAction } from '../../hooks/useAddAccountAction';
import { useCatalogQuery } from '../../hooks/useCatalogQuery';
import { useEngine } from '../../hooks/useEngine';
import { useNetwork } from '../../hooks/useNetwork';
import { useShowError } from '../../hooks/useShowError';
import { formatRelativeTime } from '../../i18n/format';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Header } from '../../ui/Header';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { GuideLink } from '../guide/GuideLink';
import { CheckProgressBar, CheckProgressCard } from './CheckProgress';
import { CheckResults } from './CheckResults';
import { HealthOverview } from './HealthOverview';
import { HealthTools } from './HealthTools';
import { UnrepairableFiles } from './UnrepairableFiles';

export function HealthScreen() {
  const { t } = useTranslation();
  const { healthCheck, ports } = useEngine();
  const showError = useShowError();
  const addAccountAction = useAddAccountAction();
  const accounts = useAccounts();
  const fileCount = useCatalogQuery((catalog) => catalog.getTotals().fileCount, []);
  const { progress } = useStore(healthCheck.store);
  const { lastReport } = useStore(healthCheck.history);
  const isOffline = useNetwork() === 'offline';

  if (fileCount === 0) {
    return (
      <Screen header={<Header title={t('routes.health')} />}>
        <PoolStatusNotice />
        <EmptyState
          icon={HeartPulse}
          title={t('health.emptyTitle')}
          message={t('health.emptyMessage')}
          action={accounts.length === 0 ? addAccountAction : undefined}
        />
      </Screen>
    );
  }

  const subtitle = lastReport
    ? t(lastReport.wasStopped ? 'health.lastStopped' : 'health.lastChecked', {
        time: formatRelativeTime(lastReport.finishedAt, ports.clock.getTime()),
      })
    : t('health.neverChecked');
  const guideLink = <GuideLink topic="copies" variant="icon" />;
  const footer = progress ? (
    <>
      <CheckProgressBar progress={progress} />
      <Button
        variant="outline"
        label={t('health.stopCheck')}
        onPress={() => healthCheck.stopCheck().catch(showError)}
      />
    </>
  ) : (
    <Button
      icon={HeartPulse}
      label={t('health.runCheck')}
      disabled={isOffline || accounts.length === 0}
      onPress={() => healthCheck.runCheck({ depth: 'light' }).catch(showError)}
    />
  );

  return (
    <Screen
      header={<Header title={t('routes.health')} subtitle={subtitle} actions={guideLink} />}
      footer={footer}
    >
      {isOffline && <Notice tone="neutral" icon={WifiOff} message={t('health.offline')} />}
      <PoolStatusNotice />
      <MigrationNotice />
      {progress ? (
        <CheckProgressCard progress={progress} />
      ) : (
        <HealthOverview fileCount={fileCount} />
      )}
      <UnrepairableFiles />
      {lastReport && <CheckResults report={lastReport} />}
      {accounts.length > 0 && (
        <>
          <ExposureGroup title={t('health.exposure.listTitle')} accounts={accounts} />
          <HealthTools disabled={isOffline || progress !== null} />
        </>
      )}
    </Screen>
  );
}
