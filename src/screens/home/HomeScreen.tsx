import Search from 'lucide-react-native/icons/search';
import UploadIcon from 'lucide-react-native/icons/upload';
import { useTranslation } from 'react-i18next';
import { NoAccountsState } from '../../components/accounts/NoAccountsState';
import { BackupStatusCard } from '../../components/backup/BackupStatusCard';
import { AdSlot } from '../../components/sharing/AdSlot';
import { useHasAccounts } from '../../hooks/useAccounts';
import { useAddAccountAction } from '../../hooks/useAddAccountAction';
import { usePoolRefresh } from '../../hooks/usePoolRefresh';
import { useUpload } from '../../hooks/useUpload';
import type { ScreenProps } from '../../navigation/routes';
import { ROOT_FOLDER_ID } from '../../services/catalog/model';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Column, Columns } from '../../ui/Columns';
import { Header } from '../../ui/Header';
import { IconButton } from '../../ui/IconButton';
import { Logo } from '../../ui/Logo';
import { Screen } from '../../ui/Screen';
import { useIsNarrow } from '../../ui/useIsNarrow';
import { AccountBars } from './AccountBars';
import { PoolCard } from './PoolCard';
import { PoolContents } from './PoolContents';
import { PoolNotices } from './PoolNotices';
import { TransfersButton } from './TransfersButton';

export function HomeScreen({ navigation }: ScreenProps<'Home'>) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const hasAccounts = useHasAccounts();
  const addAccountAction = useAddAccountAction();
  const { pickAndUploadFiles } = useUpload();
  const [refreshPool, isRefreshing] = usePoolRefresh();

  const header = (
    <Header
      leading={<Logo />}
      title={t('common.appName')}
      subtitle={isNarrow ? undefined : t('common.tagline')}
      actions={
        <>
          <IconButton
            variant="card"
            icon={Search}
            label={t('common.search')}
            onPress={() => navigation.navigate('Search')}
          />
          <TransfersButton />
        </>
      }
    />
  );
  if (!hasAccounts) {
    return (
      <Screen header={header}>
        <PoolCard />
        <NoAccountsState hasIcon={!isNarrow} />
      </Screen>
    );
  }
  return (
    <Screen header={header} onRefresh={refreshPool} isRefreshing={isRefreshing}>
      <Columns>
        <Column>
          <PoolCard />
          <ButtonRow>
            <Button
              icon={UploadIcon}
              label={t('common.upload')}
              onPress={() => pickAndUploadFiles(ROOT_FOLDER_ID)}
            />
            <Button variant="secondary" {...addAccountAction} />
          </ButtonRow>
          <PoolNotices />
          <AccountBars />
          <BackupStatusCard />
          <AdSlot />
        </Column>
        <Column>
          <PoolContents />
        </Column>
      </Columns>
    </Screen>
  );
}
