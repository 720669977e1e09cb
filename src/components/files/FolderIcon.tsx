import FolderGlyph from 'lucide-react-native/icons/folder';
import { IconTile } from '../../ui/IconTile';
import { selectTint, type Tint } from '../../ui/theme';
import { useTheme } from '../../ui/useTheme';
import { getBucketIndex } from '../../utils/buckets';

/** Derived from the id, so that a folder keeps its colour on every screen and in every order. */
export function useFolderTint(folderId: string): Tint {
  const { folderTints } = useTheme();
  return selectTint(folderTints, getBucketIndex(folderId, folderTints.length));
}

export function FolderIcon({ folderId }: { folderId: string }) {
  const tint = useFolderTint(folderId);
  return <IconTile icon={FolderGlyph} tone={tint} radius={14} iconSize={24} isFilled />;
}
