import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { AccountNotice } from '../../components/accounts/AccountNotice';
import { RingCard } from '../../components/health/RingCard';
import { PoolStatusNotice } from '../../components/restore/PoolStatusNotice';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useEngine } from '../../hooks/useEngine';
import { useShowError } from '../../hooks/useShowError';
import { isolateText } from '../../i18n/bidi';
import { translateErrorInfo } from '../../i18n/errors';
import { formatBytes } from '../../i18n/format';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { Account } from '../../services/accounts/account';
import type { MigrationWaitReason } from '../../services/health/account-migration';
import { Button, type ButtonAction } from '../../ui/Button';
import { Header } from '../../ui/Header';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';

const WAIT_MESSAGE_KEYS = {
  pausedAll: 'transfers.overlay.paused',
  offline: 'transfers.status.offline',
  wifi: 'transfers.status.wifi',
  account: 'disconnect.waitingForAccount',
  pool: 'transfers.status.pool',
} as const;

export function MigrationView({ account, totalBytes }: { account: Account; totalBytes: number }) {
  const { t } = useTranslation();
  const { migration } = useEngine();
  const { remainingBytes, unmovableFileCount, waitReason } = useStore(migration.progress);
  const [cancelMigration, isCancelling] = useAsyncAction(() => migration.cancelMigration());
  const [disconnectAccount, isDisconnecting] = useAsyncAction(() =>
    migration.disconnectAccount(account.id),
  );
  const movedBytes = Math.max(0, totalBytes - (remainingBytes ?? totalBytes));

  const footer = (
    <>
      {unmovableFileCount > 0 && (
        <Button
          variant="danger"
          label={t('disconnect.anyway')}
          isPending={isDisconnecting}
          onPress={disconnectAccount}
        />
      )}
      <Button
        variant="outline"
        label={t('disconnect.stop')}
        isPending={isCancelling}
        onPress={cancelMigration}
      />
    </>
  );
  return (
    <Screen
      header={<Header title={t('disconnect.moving')} subtitle={isolateText(account.label)} />}
      footer={footer}
    >
      <RingCard
        label={t('disconnect.moved')}
        figure={formatBytes(movedBytes)}
        detail={t('disconnect.ofTotal', { totalBytes })}
        progress={totalBytes > 0 ? movedBytes / totalBytes : 1}
      >
        <MigrationStatus />
      </RingCard>
      {waitReason === 'account' && <AccountNotice account={account} />}
      <PoolStatusNotice />
    </Screen>
  );
}

function MigrationStatus() {
  const { t } = useTranslation();
  const { migration, transfers } = useEngine();
  const navigation = useAppNavigation();
  const showError = useShowError();
  const { waitReason, error, unmovableFileCount } = useStore(migration.progress);

  if (unmovableFileCount > 0) {
    return (
      <Notice
        tone="danger"
        message={t('disconnect.unmovable', { count: unmovableFileCount })}
        action={{
          label: t('health.showFiles'),
          onPress: () => navigation.navigate('DegradedFiles', { condition: 'unrepairable' }),
        }}
      />
    );
  }
  if (waitReason) {
    const actions: Partial<Record<MigrationWaitReason, ButtonAction>> = {
      wifi: {
        label: t('transfers.mobileData.confirm'),
        onPress: () => migration.allowCellular().catch(showError),
      },
      pausedAll: {
        label: t('transfers.resumeAll'),
        onPress: () => transfers.setPausedAll(false).catch(showError),
      },
    };
    return (
      <Notice
        tone="warning"
        message={t(WAIT_MESSAGE_KEYS[waitReason])}
        action={actions[waitReason]}
      />
    );
  }
  if (error) {
    return (
      <Notice
        tone="danger"
        message={translateErrorInfo(error)}
        action={{ label: t('common.tryAgain'), onPress: () => migration.resumeMigration() }}
      />
    );
  }
  return <Notice message={t('disconnect.movingMessage')} />;
}
