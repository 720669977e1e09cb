import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Images from 'lucide-react-native/icons/images';
import Search from 'lucide-react-native/icons/search';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectionHeader } from '../../components/files/SelectionHeader';
import { useHasAccounts } from '../../hooks/useAccounts';
import { useAddAccountAction } from '../../hooks/useAddAccountAction';
import { useSelection, type Selection } from '../../hooks/useSelection';
import { joinDetails } from '../../i18n/format';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { PhotoDay } from '../../services/photos/photo-timeline';
import { EmptyState } from '../../ui/EmptyState';
import { Header } from '../../ui/Header';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { concatArrays } from '../../utils/arrays';
import { SelectButton } from '../files/SelectButton';
import { PhotoGrid } from './PhotoGrid';
import { PhotoGridSkeleton } from './PhotoGridSkeleton';
import { usePhotoDays } from './usePhotoDays';

export function PhotosScreen() {
  const { t } = useTranslation();
  const days = usePhotoDays();
  const selection = useSelection();
  if (!days || days.length === 0) {
    return (
      <Screen header={<Header title={t('routes.photos')} />}>
        {days ? <NoPhotos /> : <PhotoGridSkeleton />}
      </Screen>
    );
  }
  return (
    <Screen isScrollable={false} header={<PhotosHeader days={days} selection={selection} />}>
      <PhotoGrid days={days} selection={selection} />
    </Screen>
  );
}

function PhotosHeader({ days, selection }: { days: PhotoDay[]; selection: Selection }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { isActive } = selection;
  const selectableFiles = useMemo(
    () => (isActive ? concatArrays(days.map(({ files }) => files)) : []),
    [days, isActive],
  );
  if (isActive) return <SelectionHeader selection={selection} items={selectableFiles} />;

  const videoCount = days.reduce((sum, day) => sum + day.videoCount, 0);
  const photoCount = days.reduce((sum, day) => sum + day.files.length, 0) - videoCount;
  return (
    <Header
      title={t('routes.photos')}
      subtitle={joinDetails(
        photoCount > 0 && t('photos.photoCount', { count: photoCount }),
        videoCount > 0 && t('photos.videoCount', { count: videoCount }),
      )}
      actions={
        <>
          <IconButton
            icon={Search}
            variant="card"
            label={t('common.search')}
            onPress={() => navigation.navigate('Search')}
          />
          <SelectButton selection={selection} />
        </>
      }
    />
  );
}

function NoPhotos() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const hasAccounts = useHasAccounts();
  const addAccountAction = useAddAccountAction();
  const backupAction = {
    label: t('photos.setUpBackup'),
    icon: CloudUpload,
    onPress: () => navigation.navigate('Backup'),
  };
  return (
    <EmptyState
      icon={Images}
      title={t('photos.emptyTitle')}
      message={t('photos.emptyMessage')}
      action={hasAccounts ? backupAction : addAccountAction}
    />
  );
}
