import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { useCatalogQuery } from '../../hooks/useCatalogQuery';
import { listStarredFiles } from '../../services/catalog/queries';
import { sortFiles } from '../../services/catalog/sorting';
import { EmptyState } from '../../ui/EmptyState';
import { CollectionScreen } from './CollectionScreen';
import { useSortOrder } from './useSortOrder';

export function StarredScreen() {
  const { t } = useTranslation();
  const order = useSortOrder();
  const files = useCatalogQuery((catalog) => sortFiles(listStarredFiles(catalog), order), [order]);
  return (
    <CollectionScreen
      isSortable
      title={t('routes.starred')}
      files={files}
      emptyState={
        <EmptyState
          icon={Star}
          tone="warning"
          title={t('files.starredList.emptyTitle')}
          message={t('files.starredList.emptyMessage')}
        />
      }
    />
  );
}
