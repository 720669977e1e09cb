import type { RemoteObject } from '../../ports/storage';
import { forEachInSlices } from '../../utils/time-slicer';
import { collectFolderFields, containsFolders } from '../catalog/folder-collisions';
import { FOLDER_KIND, type Field } from '../catalog/record';
import type { IndexDependencies } from './index-dependencies';
import type { IndexDirectory } from './index-directory';
import { getFileType } from './index-file';
import { parseLines } from './record-pages';

/**
 * Reads `files` of a former pool's index. Returns the undamaged ones if the catalog contains all
 * their records, and null otherwise.
 */
export async function findRedundantFiles(
  { catalog, ports }: IndexDependencies,
  directory: IndexDirectory,
  files: RemoteObject[],
): Promise<RemoteObject[] | null> {
  const undamagedFiles: RemoteObject[] = [];
  const folderFields = new Map<string, Field[]>();
  let hasUnmergedRecord = false;
  for (const file of files) {
    const body = await directory.readBody(file);
    if (!body) continue;
    const lines = getFileType(file.name) === 'snapshot' ? [] : await parseLines(ports.clock, body);
    if (!lines) continue;
    await forEachInSlices(ports.clock, lines, ({ record }) => {
      const [kind] = record;
      if (kind === FOLDER_KIND) collectFolderFields(folderFields, record);
      else hasUnmergedRecord ||= !catalog.records.containsRecord(record);
    });
    if (hasUnmergedRecord) return null;
    undamagedFiles.push(file);
  }
  return (await containsFolders(catalog, folderFields)) ? undamagedFiles : null;
}
