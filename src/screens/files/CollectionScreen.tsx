import type { ComponentProps } from 'react';
import { formatFolderStats } from '../../components/files/folder-text';
import { SelectionHeader } from '../../components/files/SelectionHeader';
import { useSelection } from '../../hooks/useSelection';
import type { FileItem } from '../../services/catalog/model';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { SkeletonList } from '../../ui/Skeleton';
import { sumSizes } from '../../utils/bytes';
import { ItemList } from './ItemList';
import { SelectButton } from './SelectButton';

interface CollectionScreenProps extends Pick<
  ComponentProps<typeof ItemList>,
  'emptyState' | 'isSortable' | 'banner'
> {
  title: string;
  /** Undefined while loading. */
  files: FileItem[] | undefined;
}

/** A screen that lists files from anywhere in the pool, with their count and total size. */
export function CollectionScreen({ title, files, ...listProps }: CollectionScreenProps) {
  const selection = useSelection();
  if (!files) {
    return (
      <Screen header={<Header title={title} />}>
        <SkeletonList />
      </Screen>
    );
  }

  const hasFiles = files.length > 0;
  const sizeBytes = sumSizes(files);
  const stats = { fileCount: files.length, folderCount: 0, sizeBytes };
  const header = selection.isActive ? (
    <SelectionHeader selection={selection} items={files} />
  ) : (
    <Header
      title={title}
      subtitle={hasFiles ? formatFolderStats(stats) : undefined}
      actions={hasFiles && <SelectButton selection={selection} />}
    />
  );
  return (
    <Screen isScrollable={false} header={header}>
      <ItemList {...listProps} files={files} selection={selection} />
    </Screen>
  );
}
