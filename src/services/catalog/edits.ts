import { EngineError } from '../common/errors';
import type { Catalog } from './catalog';
import { encodeMedia } from './file-fields';
import { getParentId } from './folders';
import type { ItemRef, MediaMetadata } from './model';
import { validateName } from './names';
import { FILE_KIND } from './record';

/** Throws an EngineError if the name is invalid or taken. */
export function renameItem(catalog: Catalog, ref: ItemRef, input: string): void {
  const name = validateName(input);
  const item = catalog.getItem(ref);
  if (!item) throw new EngineError('itemNotFound');
  if (name === item.name) return;
  if (catalog.getUniqueName(getParentId(item), name, ref.type) !== name) {
    throw new EngineError('nameTaken', { name });
  }
  catalog.writeValues(ref.type, ref.id, { name });
}

export function setStarred(catalog: Catalog, fileIds: string[], starred: boolean): Promise<void> {
  return catalog.mutateEach(fileIds, (fileId) => {
    const file = catalog.getFile(fileId);
    if (file && file.starred !== starred) catalog.writeValues(FILE_KIND, fileId, { starred });
  });
}

export function setMediaMetadata(
  catalog: Catalog,
  fileId: string,
  media: Partial<MediaMetadata>,
): void {
  const file = catalog.getFile(fileId);
  if (file) catalog.writeValues(FILE_KIND, fileId, { media: encodeMedia({ ...file, ...media }) });
}
