import { useTranslation } from 'react-i18next';
import { useBackupStatuses } from '../../hooks/useBackupStatuses';
import { useEngine } from '../../hooks/useEngine';
import { LocalCopiesReview } from './LocalCopiesReview';

/** The files that delete-after-upload rules have left for the user to confirm. */
export function FreeUpSpaceScreen() {
  const { t } = useTranslation();
  const { backup } = useEngine();
  const isRunning = useBackupStatuses().some(
    ({ rule, phase }) => rule.deleteLocalAfter && phase !== 'idle',
  );
  const copies = backup.listFreeUpCopies();
  return (
    <LocalCopiesReview
      title={t('alerts.freeUpTitle')}
      copies={isRunning && copies.length === 0 ? undefined : copies}
      onRefresh={() => backup.refreshCounts()}
    />
  );
}
