import type { FileItem } from '../../services/catalog/model';
import type { PageContext } from './Pager';

export interface ViewerProps {
  file: FileItem;
  page: PageContext;
  /** Called when the content cannot be decoded. */
  onError: () => void;
}
