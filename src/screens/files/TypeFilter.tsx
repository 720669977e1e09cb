import FileGlyph from 'lucide-react-native/icons/file';
import FileArchive from 'lucide-react-native/icons/file-archive';
import FileText from 'lucide-react-native/icons/file-text';
import Film from 'lucide-react-native/icons/film';
import Image from 'lucide-react-native/icons/image';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Music from 'lucide-react-native/icons/music';
import { useTranslation } from 'react-i18next';
import { getFileKind, type FileKind } from '../../services/catalog/file-kind';
import type { FileItem } from '../../services/catalog/model';
import { ChipStrip } from '../../ui/Chip';
import { EmptyState } from '../../ui/EmptyState';

export type TypeFilter = 'all' | Exclude<FileKind, 'pdf' | 'text'>;

/** Undefined when every kind matches. */
export function getFilterKinds(filter: TypeFilter): FileKind[] | undefined {
  if (filter === 'all') return undefined;
  return filter === 'document' ? ['document', 'pdf', 'text'] : [filter];
}

export function filterByType(files: FileItem[], filter: TypeFilter): FileItem[] {
  const kinds = getFilterKinds(filter);
  return kinds ? files.filter(({ mime }) => kinds.includes(getFileKind(mime))) : files;
}

interface TypeFilterChipsProps {
  value: TypeFilter;
  onChange: (filter: TypeFilter) => void;
}

export function TypeFilterChips(props: TypeFilterChipsProps) {
  const { t } = useTranslation();
  const options = [
    { value: 'all', label: t('common.all') },
    { value: 'image', label: t('files.filter.images'), icon: Image },
    { value: 'video', label: t('files.filter.videos'), icon: Film },
    { value: 'document', label: t('files.filter.documents'), icon: FileText },
    { value: 'audio', label: t('files.filter.audio'), icon: Music },
    { value: 'archive', label: t('files.filter.archives'), icon: FileArchive },
    { value: 'other', label: t('files.filter.other'), icon: FileGlyph },
  ] as const;
  return <ChipStrip<TypeFilter> label={t('files.filter.label')} options={options} {...props} />;
}

export function EmptyTypeFilter({ onClear }: { onClear: () => void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={ListFilter}
      title={t('files.filter.emptyTitle')}
      message={t('files.filter.emptyMessage')}
      action={{ label: t('files.filter.showAll'), onPress: onClear }}
    />
  );
}
