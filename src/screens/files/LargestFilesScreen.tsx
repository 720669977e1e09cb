import ChartPie from 'lucide-react-native/icons/chart-pie';
import { useTranslation } from 'react-i18next';
import { useCatalogQuery } from '../../hooks/useCatalogQuery';
import { listLargestFiles } from '../../services/catalog/queries';
import { EmptyState } from '../../ui/EmptyState';
import { CollectionScreen } from './CollectionScreen';

const LISTED_FILE_COUNT = 100;

export function LargestFilesScreen() {
  const { t } = useTranslation();
  const files = useCatalogQuery((catalog) => listLargestFiles(catalog, LISTED_FILE_COUNT), []);
  return (
    <CollectionScreen
      title={t('routes.largestFiles')}
      files={files}
      emptyState={
        <EmptyState
          icon={ChartPie}
          title={t('files.empty.poolTitle')}
          message={t('files.largest.emptyMessage')}
        />
      }
    />
  );
}
