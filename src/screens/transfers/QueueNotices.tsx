import CloudOff from 'lucide-react-native/icons/cloud-off';
import Pause from 'lucide-react-native/icons/pause';
import Wifi from 'lucide-react-native/icons/wifi';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { PoolStatusNotice } from '../../components/restore/PoolStatusNotice';
import { isUnderReplicatedUpload } from '../../components/transfers/useTransferStatus';
import { useEngine } from '../../hooks/useEngine';
import { useNetwork } from '../../hooks/useNetwork';
import { useQueueValue } from '../../hooks/useQueueValue';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Notice } from '../../ui/Notice';
import { useQueueState } from './useQueueState';

/** Says what holds the queue up, and offers the remedy. */
export function QueueNotices() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { transfers } = useEngine();
  const queue = useQueueState();
  const isOffline = useNetwork() === 'offline';
  const hasUnderReplicatedUpload = useQueueValue(() =>
    transfers.list
      .listIds('done')
      .some((id) => isUnderReplicatedUpload(transfers.list.getTransfer(id))),
  );
  const accountsAction = {
    label: t('transfers.banner.checkAccounts'),
    onPress: () => navigation.navigate('Accounts'),
  };
  return (
    <>
      {isOffline && queue.pendingCount > 0 && (
        <Notice tone="warning" icon={WifiOff} message={t('transfers.banner.offline')} />
      )}
      {queue.isPausedAll && queue.pendingCount === 0 && (
        <Notice
          tone="warning"
          icon={Pause}
          message={t('transfers.banner.pausedAll')}
          action={{ label: t('transfers.resumeAll'), onPress: queue.togglePause }}
        />
      )}
      {queue.canUseMobileData && (
        <Notice
          icon={Wifi}
          message={t('transfers.banner.wifi')}
          action={{ label: t('transfers.mobileData.confirm'), onPress: queue.requestMobileData }}
        />
      )}
      {queue.waitReason === 'account' && (
        <Notice
          tone="warning"
          icon={CloudOff}
          message={t('transfers.banner.account')}
          action={accountsAction}
        />
      )}
      {queue.waitReason === 'pool' && <PoolStatusNotice />}
      {hasUnderReplicatedUpload && (
        <Notice
          tone="warning"
          title={t('transfers.underReplicatedTitle')}
          message={t('transfers.underReplicatedMessage')}
          action={accountsAction}
        />
      )}
    </>
  );
}
