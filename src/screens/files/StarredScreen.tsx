import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { listStarredFiles } from '../../services/catalog/queries';
import type { Engine } from '../../services/engine';
import { EmptyState } from '../../ui/EmptyState';
import { CollectionScreen } from './CollectionScreen';
import { useSortedFiles } from './useSortedFiles';

const queryStarredFiles = ({ catalog }: Engine) => listStarredFiles(catalog);

export function StarredScreen() {
  const { t } = useTranslation();
  const files = useSortedFiles(queryStarredFiles);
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
