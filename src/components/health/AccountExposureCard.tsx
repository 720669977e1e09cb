import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/useAccounts';
import { ExposureGroup } from './ExposureGroup';
import { MigrationNotice } from './MigrationNotice';

export function AccountExposureCard({ accountId }: { accountId: string }) {
  const { t } = useTranslation();
  const account = useAccount(accountId);
  if (!account) return null;
  return (
    <>
      <MigrationNotice accountId={accountId} />
      <ExposureGroup title={t('health.exposure.title')} accounts={[account]} />
    </>
  );
}
