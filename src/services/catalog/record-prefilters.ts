/** Text searches of a file's record that spare a whole-pool loop from parsing it. False is definite. */
import type { Catalog } from './catalog';
import { FILE_KIND } from './record';

function getRecordJson(catalog: Catalog, fileId: string): string {
  return catalog.records.getEntries(FILE_KIND).get(fileId)?.json ?? '';
}

/** A replica is lost if it is missing, damaged or on one of `removedAccountIds`. */
export function mayHaveLostReplicas(
  catalog: Catalog,
  fileId: string,
  removedAccountIds: readonly string[],
): boolean {
  const json = getRecordJson(catalog, fileId);
  return json.includes('"state/') || removedAccountIds.some((id) => json.includes(id));
}

export function mayHaveOldVersions(catalog: Catalog, fileId: string): boolean {
  const json = getRecordJson(catalog, fileId);
  return json.indexOf('"version/') !== json.lastIndexOf('"version/');
}
