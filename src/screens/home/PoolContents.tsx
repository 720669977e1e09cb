import FileUp from 'lucide-react-native/icons/file-up';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { FileRow } from '../../components/files/FileRow';
import { FolderTile } from '../../components/files/FolderTile';
import { useCatalogQuery } from '../../hooks/useCatalogQuery';
import { useEngine } from '../../hooks/useEngine';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Catalog } from '../../services/catalog/catalog';
import { ROOT_FOLDER_ID, type FileItem, type Folder } from '../../services/catalog/model';
import { listRecentFiles } from '../../services/catalog/queries';
import { EmptyState } from '../../ui/EmptyState';
import { Section } from '../../ui/Section';
import { TileRow } from '../../ui/TileRow';
import { SkeletonList } from '../../ui/Skeleton';
import { spacing } from '../../ui/tokens';
import { useHasLargeText } from '../../ui/useHasLargeText';
import { useIsWide } from '../../ui/useIsWide';
import { splitArray } from '../../utils/arrays';

const FOLDER_COUNT = 4;
const RECENT_FILE_COUNTS = { regular: 5, wide: 10 };

/** The top-level folders that hold the most files. */
function listMainFolders(catalog: Catalog) {
  const getFileCount = (folder: Folder) => catalog.getFolderStats(folder.id).fileCount;
  return [...catalog.tree.listSubfolders(ROOT_FOLDER_ID)]
    .sort((a, b) => getFileCount(b) - getFileCount(a))
    .slice(0, FOLDER_COUNT);
}

export function PoolContents() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const columnCount = useHasLargeText() ? 1 : 2;
  const folders = useCatalogQuery(listMainFolders, []);
  const recentFileCount = RECENT_FILE_COUNTS[useIsWide() ? 'wide' : 'regular'];
  const recentFiles = useCatalogQuery(
    (catalog) => listRecentFiles(catalog, recentFileCount),
    [recentFileCount],
  );
  if (folders.length + recentFiles.length === 0) return <NoFilesState />;

  const openRootFolder = () =>
    navigation.navigate('Tabs', { screen: 'Files', params: { folderId: ROOT_FOLDER_ID } });
  const openPreview = (file: FileItem) =>
    navigation.navigate('Preview', { fileId: file.id, siblings: recentFiles.map(({ id }) => id) });
  return (
    <>
      {folders.length > 0 && (
        <Section
          title={t('home.folders')}
          action={{ label: t('common.seeAll'), onPress: openRootFolder }}
        >
          <View style={styles.folders}>
            {splitArray(folders, columnCount).map((row, rowIndex) => (
              <TileRow key={rowIndex} columnCount={columnCount} gap={spacing.lg}>
                {row.map((folder) => (
                  <FolderTile key={folder.id} folder={folder} />
                ))}
              </TileRow>
            ))}
          </View>
        </Section>
      )}
      {recentFiles.length > 0 && (
        <Section title={t('home.recentFiles')}>
          <View style={styles.files}>
            {recentFiles.map((file) => (
              <FileRow key={file.id} file={file} onPress={openPreview} />
            ))}
          </View>
        </Section>
      )}
    </>
  );
}

/** The pool is not known to be empty until an account's index has been read. */
function NoFilesState() {
  const { t } = useTranslation();
  const { status, poolId } = useStore(useEngine().poolIndex.store);
  if (status === 'connecting' && poolId === null) return <SkeletonList rowCount={3} />;
  if (status !== 'connecting' && status !== 'ready') return null;
  return (
    <EmptyState icon={FileUp} title={t('home.noFilesTitle')} message={t('home.noFilesMessage')} />
  );
}

const styles = StyleSheet.create({
  folders: { gap: spacing.lg },
  files: { marginTop: -spacing.sm, marginHorizontal: -spacing.list },
});
