import { useIsFocused } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Breadcrumbs } from '../../components/files/Breadcrumbs';
import { formatFolderStats, getFolderName } from '../../components/files/folder-text';
import { SelectionHeader } from '../../components/files/SelectionHeader';
import { AdSlot } from '../../components/sharing/AdSlot';
import { useEngine } from '../../hooks/useEngine';
import { usePoolRefresh } from '../../hooks/usePoolRefresh';
import { useSelection } from '../../hooks/useSelection';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Header } from '../../ui/Header';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { SkeletonList } from '../../ui/Skeleton';
import { spacing } from '../../ui/tokens';
import { useBackHandler } from '../../ui/useBackHandler';
import { EmptyFolder } from './EmptyFolder';
import { ItemList } from './ItemList';
import { SelectButton } from './SelectButton';
import { EmptyTypeFilter, TypeFilterChips, type TypeFilter } from './TypeFilter';
import { useFolderContents } from './useFolderContents';

interface FolderViewProps {
  folderId: string;
  /** Outlives the view, so that going back to a parent returns to the same position. */
  scrollOffsets: Map<string, number>;
  onOpenFolder: (folderId: string) => void;
}

export function FolderView({ folderId, scrollOffsets, onOpenFolder }: FolderViewProps) {
  const { t } = useTranslation();
  const { catalog } = useEngine();
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const selection = useSelection();
  const [typeFilter, setTypeFilter] = useState<TypeFilter>('all');
  const { folders, files, uploads, isLoading } = useFolderContents(folderId, typeFilter);
  const items = useMemo(() => [...folders, ...files], [folders, files]);
  const [refreshPool, isRefreshing] = usePoolRefresh();

  const folder = catalog.getFolder(folderId);
  const stats = catalog.getFolderStats(folderId);
  const parentId = folder?.parentId;
  const openParent = parentId ? () => onOpenFolder(parentId) : undefined;
  useBackHandler(() => openParent?.(), Boolean(parentId) && isFocused && !selection.isActive);

  const isFiltered = typeFilter !== 'all';
  const scrollKey = `${folderId}/${typeFilter}`;
  const actions = (
    <>
      <IconButton
        variant="card"
        icon={Search}
        label={t('common.search')}
        onPress={() => navigation.navigate('Search')}
      />
      {items.length > 0 && <SelectButton selection={selection} />}
    </>
  );
  const header = selection.isActive ? (
    <SelectionHeader selection={selection} items={items} />
  ) : (
    <Header
      title={folder ? getFolderName(folder) : t('routes.files')}
      subtitle={stats.fileCount + stats.folderCount > 0 ? formatFolderStats(stats) : undefined}
      onBack={openParent}
      actions={actions}
    />
  );

  if (isLoading) {
    return (
      <Screen header={header}>
        <SkeletonList />
      </Screen>
    );
  }

  return (
    <Screen isScrollable={false} header={header}>
      {openParent && (
        <Breadcrumbs path={catalog.tree.getPath(folderId)} onOpenFolder={onOpenFolder} />
      )}
      {!selection.isActive && (isFiltered || files.length > 0) && (
        <TypeFilterChips value={typeFilter} onChange={setTypeFilter} />
      )}
      <ItemList
        key={typeFilter}
        isSortable
        folders={folders}
        files={files}
        uploads={uploads}
        selection={selection}
        banner={<AdSlot style={{ marginVertical: spacing.sm }} />}
        initialScrollOffset={scrollOffsets.get(scrollKey)}
        onScrollOffsetChange={(offset) => scrollOffsets.set(scrollKey, offset)}
        onRefresh={refreshPool}
        isRefreshing={isRefreshing}
        emptyState={
          isFiltered ? (
            <EmptyTypeFilter onClear={() => setTypeFilter('all')} />
          ) : (
            <EmptyFolder folderId={folderId} />
          )
        }
      />
    </Screen>
  );
}
