import { t } from 'i18next';
import { useAddAccountAction } from '../../hooks/useAddAccountAction';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { isAccountUsable, type Account } from '../../services/accounts/account';
import type { MigrationPlan } from '../../services/health/migration-plan';
import type { Exposure } from '../../services/health/redundancy-monitor';
import { Hint } from '../../ui/Hint';
import { Notice } from '../../ui/Notice';
import { FileSample } from './FileSample';

export function describeUnavailableFiles(exposure: Exposure | undefined): string {
  if (!exposure) return t('disconnect.allAvailable');
  return t('disconnect.unavailable', {
    count: exposure.files.length,
    sizeBytes: exposure.sizeBytes,
  });
}

export function MigrationPlanNotice({ account, plan }: { account: Account; plan: MigrationPlan }) {
  const addAccountAction = useAddAccountAction();
  if (!isAccountUsable(account))
    return <Notice tone="warning" message={t('disconnect.unusable')} />;
  if (plan.shortfallBytes > 0) {
    return (
      <Notice
        tone="danger"
        title={t('disconnect.noRoomTitle')}
        message={t('errors.otherAccountsFull', { missingBytes: plan.shortfallBytes })}
        action={addAccountAction}
      />
    );
  }
  if (plan.reducedFileCount > 0) {
    return (
      <Notice tone="warning" message={t('disconnect.reduced', { count: plan.reducedFileCount })} />
    );
  }
  return <Notice tone="success" message={t('disconnect.fits')} />;
}

export function UnavailableFiles({ account, exposure }: { account: Account; exposure?: Exposure }) {
  const navigation = useAppNavigation();
  return (
    <>
      <Notice
        tone={exposure ? 'warning' : 'success'}
        message={describeUnavailableFiles(exposure)}
      />
      {exposure && (
        <FileSample
          preservesCase
          title={t('health.list.onlyOn', { name: account.label })}
          files={exposure.files}
          onSeeAll={() => navigation.navigate('ExposedFiles', { accountId: account.id })}
        />
      )}
      {account.storedBytes > 0 && <Hint text={t('disconnect.historyHint')} />}
    </>
  );
}
