import { isFile, type Item } from '../../services/catalog/items';
import { FileThumbnail } from '../media/FileThumbnail';
import { FolderIcon } from './FolderIcon';

export function ItemIcon({ item }: { item: Item }) {
  return isFile(item) ? <FileThumbnail file={item} size={44} /> : <FolderIcon folderId={item.id} />;
}
