/** Checks of a file's summary that spare a whole-pool loop from parsing its record. */
import type { Catalog } from './catalog';
import { mayLackReplicas } from './file-summary';

/** A replica is lost if it is missing, damaged or on one of `removedAccountIds`. False is definite. */
export function mayHaveLostReplicas(
  catalog: Catalog,
  fileId: string,
  removedAccountIds: readonly string[],
): boolean {
  return mayLackReplicas(catalog.getSummary(fileId), removedAccountIds);
}
