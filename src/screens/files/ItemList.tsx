import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { FileList } from '../../components/files/FileList';
import { FileRow } from '../../components/files/FileRow';
import { FolderTile } from '../../components/files/FolderTile';
import { TransferCard } from '../../components/transfers/TransferCard';
import { usePreferences } from '../../hooks/usePreferences';
import type { Selection } from '../../hooks/useSelection';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { FileItem } from '../../services/catalog/model';
import { Button } from '../../ui/Button';
import { TileRow } from '../../ui/TileRow';
import { SectionTitle } from '../../ui/SectionTitle';
import { spacing } from '../../ui/tokens';
import { useContentWidth } from '../../ui/useContentWidth';
import { FileTile } from './FileTile';
import { createListRows, type ListContents, type ListRow } from './list-rows';
import { ListToolbar } from './ListToolbar';

const MIN_TWO_COLUMN_WIDTH = 280;
const TARGET_COLUMN_WIDTH = 200;

function useColumnCount(): number {
  const scaledWidth = useContentWidth() / useWindowDimensions().fontScale;
  if (scaledWidth < MIN_TWO_COLUMN_WIDTH) return 1;
  return Math.max(2, Math.floor(scaledWidth / TARGET_COLUMN_WIDTH));
}

const getRowKey = (row: ListRow) => row.key;
const getRowType = (row: ListRow) => row.type;

interface ItemListProps extends ListContents {
  selection: Selection;
  emptyState: ReactElement;
  /** Shows the toolbar and follows its view mode. */
  isSortable?: boolean;
  /** Shown above the rows. */
  banner?: ReactNode;
  initialScrollOffset?: number;
  onScrollOffsetChange?: (offset: number) => void;
  onRefresh?: () => void;
  isRefreshing?: boolean;
}

/** Uploads, then folder tiles, then files as rows or tiles. */
export function ItemList({ files, folders, uploads, selection, ...props }: ItemListProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const listRef = useRef<FlashListRef<ListRow>>(null);
  const isGrid = usePreferences(({ viewMode }) => viewMode === 'grid') && props.isSortable === true;
  const columnCount = useColumnCount();
  const rows = useMemo(
    () => createListRows({ files, folders, uploads }, { isGrid, columnCount }),
    [files, folders, uploads, isGrid, columnCount],
  );
  // A ref keeps the identity of `openPreview`, so that a change of one file re-renders one row.
  const filesRef = useRef(files);
  useEffect(() => {
    filesRef.current = files;
  }, [files]);
  const openPreview = useCallback(
    (file: FileItem) =>
      navigation.navigate('Preview', {
        fileId: file.id,
        siblings: filesRef.current.map(({ id }) => id),
      }),
    [navigation],
  );

  function renderRow({ item: row }: { item: ListRow }) {
    switch (row.type) {
      case 'heading':
        return (
          <View style={styles.heading}>
            <SectionTitle title={t(row.key)} />
          </View>
        );
      case 'upload':
        return (
          <View testID="upload-row" style={styles.upload}>
            <TransferCard transferId={row.transferId} />
          </View>
        );
      case 'moreUploads':
        return (
          <View style={styles.upload}>
            <Button
              variant="ghost"
              size="small"
              label={t('transfers.showMore', { remaining: row.remainingCount })}
              onPress={() => navigation.navigate('Transfers')}
            />
          </View>
        );
      case 'folderTiles':
        return (
          <TileRow columnCount={columnCount} gap={spacing.lg} style={styles.folderTiles}>
            {row.folders.map((folder, column) => (
              <FolderTile key={column} folder={folder} selection={selection} />
            ))}
          </TileRow>
        );
      case 'fileTiles':
        return (
          <TileRow columnCount={columnCount} gap={spacing.md} style={styles.fileTiles}>
            {row.files.map((file, column) => (
              <FileTile key={column} file={file} selection={selection} onPress={openPreview} />
            ))}
          </TileRow>
        );
      case 'file':
        return <FileRow file={row.file} selection={selection} onPress={openPreview} />;
    }
  }

  function restoreScrollOffset() {
    const offset = props.initialScrollOffset;
    if (offset) listRef.current?.scrollToOffset({ offset, animated: false });
  }

  return (
    <FileList
      key={String(isGrid)}
      ref={listRef}
      testID="file-list"
      data={rows}
      keyExtractor={getRowKey}
      getItemType={getRowType}
      renderItem={renderRow}
      ListHeaderComponent={
        <>
          {props.isSortable && rows.length > 0 && <ListToolbar />}
          <View style={styles.banner}>{props.banner}</View>
        </>
      }
      ListEmptyComponent={props.emptyState}
      contentContainerStyle={rows.length === 0 && styles.emptyContent}
      onLoad={restoreScrollOffset}
      onScroll={({ nativeEvent }) => props.onScrollOffsetChange?.(nativeEvent.contentOffset.y)}
      onRefresh={props.onRefresh}
      refreshing={props.isRefreshing}
    />
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.list },
  heading: { paddingTop: spacing.lg, paddingBottom: spacing.xs, paddingHorizontal: spacing.list },
  upload: { paddingVertical: spacing.xs, paddingHorizontal: spacing.list },
  folderTiles: { paddingVertical: spacing.lg / 2, paddingHorizontal: spacing.list },
  fileTiles: { paddingVertical: spacing.md / 2, paddingHorizontal: spacing.list },
  emptyContent: { flexGrow: 1 },
});
