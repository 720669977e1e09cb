import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { offerEncryptionMigration } from '../../components/security/offer-migration';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useEngine } from '../../hooks/useEngine';
import { translateErrorInfo } from '../../i18n/errors';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { MigrationProgress } from './MigrationProgress';

export function MigrationControls() {
  const { t } = useTranslation();
  const engine = useEngine();
  const migration = engine.encryptionMigration;
  const isRunning = useStore(migration.store, (state) => state.isRunning);
  const [failure] = useStore(migration.store, (state) => state.failures);
  const [confirmMigration] = useAsyncAction(() => offerEncryptionMigration(engine));
  const [retryMigration] = useAsyncAction(() => migration.startMigration());
  const [cancelMigration, isCancelling] = useAsyncAction(() => migration.cancelMigration());

  if (!isRunning && !failure) {
    return <Button label={t('encryption.existing.start')} onPress={confirmMigration} />;
  }
  return (
    <>
      {failure ? (
        <Notice
          tone="warning"
          title={t('encryption.existing.failed', { name: failure.file.name })}
          message={translateErrorInfo(failure.error)}
          action={{ label: t('common.tryAgain'), onPress: retryMigration }}
        />
      ) : (
        <MigrationProgress />
      )}
      <Button
        variant="outline"
        label={t('common.stop')}
        isPending={isCancelling}
        onPress={cancelMigration}
      />
    </>
  );
}
