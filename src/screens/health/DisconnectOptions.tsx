import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Unplug from 'lucide-react-native/icons/unplug';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AccountSummary } from '../../components/health/AccountSummary';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAsyncQuery } from '../../hooks/useAsyncQuery';
import { useEngine } from '../../hooks/useEngine';
import { useExposure } from '../../hooks/useExposure';
import { isAccountUsable, type Account } from '../../services/accounts/account';
import type { Engine } from '../../services/engine';
import { planMigration } from '../../services/health/migration-plan';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Section } from '../../ui/Section';
import { showConfirmDialog } from '../../ui/dialogs';
import { Header } from '../../ui/Header';
import { OptionList } from '../../ui/OptionRow';
import { Screen } from '../../ui/Screen';
import { Skeleton, SkeletonBlock } from '../../ui/Skeleton';
import { radii, spacing } from '../../ui/tokens';
import {
  describeUnavailableFiles,
  MigrationPlanNotice,
  UnavailableFiles,
} from './DisconnectEffects';

export function DisconnectOptions({ account }: { account: Account }) {
  const { t } = useTranslation();
  const { migration } = useEngine();
  const { id: accountId, storedBytes } = account;
  const [prefersMigration, setPrefersMigration] = useState(true);
  const plan = useAsyncQuery(
    useCallback((engine: Engine) => planMigration(engine, accountId), [accountId]),
  );
  const exposures = useExposure();
  const exposure = exposures?.get(accountId);
  const shouldMigrate = prefersMigration && storedBytes > 0;

  const [startMigration, isStarting] = useAsyncAction(() => migration.startMigration(accountId));
  const [disconnectAccount, isDisconnecting] = useAsyncAction(() =>
    migration.disconnectAccount(accountId),
  );

  async function confirmDisconnection() {
    const isConfirmed = await showConfirmDialog({
      icon: Unplug,
      title: t('disconnect.confirmTitle', { name: account.label }),
      message: describeUnavailableFiles(exposure),
      confirmLabel: t('disconnect.skipAction'),
      isDestructive: true,
    });
    if (isConfirmed) await disconnectAccount();
  }

  function renderEffects() {
    if (shouldMigrate && plan) return <MigrationPlanNotice account={account} plan={plan} />;
    if (!shouldMigrate && exposures)
      return <UnavailableFiles account={account} exposure={exposure} />;
    return (
      <Skeleton>
        <SkeletonBlock height={68} radius={radii.row} />
      </Skeleton>
    );
  }

  const options = [
    {
      value: true,
      icon: ArrowRightLeft,
      label: t('disconnect.migrate'),
      hint: t('disconnect.migrateHint'),
    },
    { value: false, icon: Unplug, label: t('disconnect.skip'), hint: t('disconnect.skipHint') },
  ];
  const footer = shouldMigrate ? (
    <Button
      label={t('disconnect.migrateAction')}
      disabled={plan?.shortfallBytes !== 0 || !isAccountUsable(account)}
      isPending={isStarting}
      onPress={startMigration}
    />
  ) : (
    <Button
      variant="danger"
      label={t('disconnect.skipAction')}
      disabled={!exposures}
      isPending={isDisconnecting}
      onPress={confirmDisconnection}
    />
  );
  const storedText =
    storedBytes > 0
      ? t('disconnect.stored', { sizeBytes: storedBytes })
      : t('disconnect.nothingStored');

  return (
    <Screen header={<Header title={t('disconnect.title')} />} footer={footer}>
      <Card style={styles.accountCard}>
        <AccountSummary account={account} hint={storedText} />
      </Card>
      {storedBytes > 0 && (
        <Section title={t('disconnect.choice')}>
          <Card style={styles.optionsCard}>
            <OptionList
              label={t('disconnect.choice')}
              options={options}
              value={prefersMigration}
              onChange={setPrefersMigration}
            />
          </Card>
        </Section>
      )}
      {renderEffects()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  accountCard: { padding: spacing.lg },
  optionsCard: { padding: spacing.sm },
});
