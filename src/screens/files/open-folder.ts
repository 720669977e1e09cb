import type { Catalog } from '../../services/catalog/catalog';
import { ROOT_FOLDER_ID } from '../../services/catalog/model';

/** The requested folder or, if it has been deleted, its nearest live ancestor. */
export function resolveOpenFolderId(catalog: Catalog, requestedId = ROOT_FOLDER_ID): string {
  const path = catalog.tree.getPath(requestedId);
  return path.findLast(({ id }) => catalog.isFolderWritable(id))?.id ?? ROOT_FOLDER_ID;
}
