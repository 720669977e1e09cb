import Link from 'lucide-react-native/icons/link';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { FileList } from '../../components/files/FileList';
import { useEngine } from '../../hooks/useEngine';
import { usePoolRefresh } from '../../hooks/usePoolRefresh';
import type { ScreenProps } from '../../navigation/routes';
import { EmptyState } from '../../ui/EmptyState';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { GuideLink } from '../guide/GuideLink';
import { LinkCard } from './LinkCard';

export function SharedLinksScreen({ navigation }: ScreenProps<'SharedLinks'>) {
  const { t } = useTranslation();
  const { links } = useStore(useEngine().links.store);
  const [refreshPool, isRefreshing] = usePoolRefresh();
  const header = (
    <Header
      title={t('routes.sharedLinks')}
      subtitle={links.length > 0 ? t('links.count', { count: links.length }) : undefined}
      actions={<GuideLink topic="sharing" variant="icon" />}
    />
  );

  if (links.length === 0) {
    const openFiles = () => navigation.navigate('Tabs', { screen: 'Files' }, { pop: true });
    return (
      <Screen header={header}>
        <EmptyState
          icon={Link}
          title={t('links.emptyTitle')}
          message={t('links.emptyMessage')}
          action={{ label: t('links.browseFiles'), onPress: openFiles }}
        />
      </Screen>
    );
  }

  return (
    <Screen isScrollable={false} header={header}>
      <FileList
        data={links}
        keyExtractor={({ id }) => id}
        // The key keeps a recycled card from inheriting another link's pending action.
        renderItem={({ item }) => <LinkCard key={item.id} link={item} />}
        refreshing={isRefreshing}
        onRefresh={refreshPool}
      />
    </Screen>
  );
}
