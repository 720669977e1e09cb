import type { ComponentProps } from 'react';
import { formatFolderStats } from '../../components/files/folder-text';
import { SelectionHeader } from '../../components/files/SelectionHeader';
import { useSelection } from '../../hooks/useSelection';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { ItemList } from './ItemList';
import { SelectButton } from './SelectButton';

type ListProps = Pick<
  ComponentProps<typeof ItemList>,
  'files' | 'emptyState' | 'isSortable' | 'banner'
>;

/** A screen that lists files from anywhere in the pool, with their count and total size. */
export function CollectionScreen({ title, ...listProps }: ListProps & { title: string }) {
  const selection = useSelection();
  const { files } = listProps;
  const hasFiles = files.length > 0;
  const sizeBytes = files.reduce((sum, file) => sum + file.sizeBytes, 0);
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
      <ItemList {...listProps} selection={selection} />
    </Screen>
  );
}
