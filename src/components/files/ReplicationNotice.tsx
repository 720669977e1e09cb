import { useTranslation } from 'react-i18next';
import { useAccounts } from '../../hooks/useAccounts';
import { useAddAccountAction } from '../../hooks/useAddAccountAction';
import { useReplicaStatus } from '../../hooks/useReplicaStatus';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Notice } from '../../ui/Notice';

/** Explains why a file has fewer replicas than required. Renders nothing when it has them all. */
export function ReplicationNotice({ fileId }: { fileId: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const addAccountAction = useAddAccountAction();
  const status = useReplicaStatus(fileId);
  const accountCount = useAccounts().length;
  if (!status || status.heldCopies === status.requiredCopies) return null;

  const checkFilesAction = {
    label: t('files.copies.checkFiles'),
    onPress: () => navigation.navigate('Health'),
  };
  if (status.heldCopies === 0) {
    return (
      <Notice
        tone="danger"
        title={t('files.copies.lostTitle')}
        message={t('files.copies.lostMessage')}
        action={checkFilesAction}
      />
    );
  }

  const needsAccount = accountCount < status.requiredCopies;
  return (
    <Notice
      tone="warning"
      title={t('files.copies.shortTitle')}
      message={needsAccount ? t('files.copies.needsAccount') : t('files.copies.needsRoom')}
      action={needsAccount ? addAccountAction : checkFilesAction}
    />
  );
}
