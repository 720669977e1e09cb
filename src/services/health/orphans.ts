import { millisecondsInDay, millisecondsInWeek } from 'date-fns/constants';
import { isStorageError } from '../../ports/storage';
import { sumSizes } from '../../utils/bytes';
import { forEachConcurrently } from '../../utils/concurrency';
import { forEachInSlices } from '../../utils/time-slicer';
import { fetchAccountTime, fetchProviderTime } from '../accounts/provider-time';
import { FILE_KIND } from '../catalog/record';
import { EngineError } from '../common/errors';
import type { Core } from '../core';
import { QUARANTINE_PREFIX } from '../pool-index/index-directory';
import { UploadProgress } from '../transfers/upload/upload-progress';
import { forEachDataObject, listRemoteDirectory } from './data-objects';

const MIN_ORPHAN_AGE_MS = millisecondsInWeek;
/** Allows for the error in comparing ages that were measured by two providers' clocks. */
const CLOCK_TOLERANCE_MS = millisecondsInDay;
const DELETE_CONCURRENCY = 4;
/** `<id>` or `<name>-<id>.<extension>`. An object with any other name is not ours. */
const REPLICA_NAME_PATTERN = /^(?:([a-z2-7]{16})|.*-([a-z2-7]{16})\.[A-Za-z0-9]{1,8})$/;

/** An object in the pool's data directory that no record and no unfinished upload refers to. */
export interface Orphan {
  accountId: string;
  remoteId: string;
  replicaId: string;
  sizeBytes: number;
}

export interface OrphanSearch {
  orphans: Orphan[];
  /** Unreferenced objects that are kept, because a damaged index file may have listed them. */
  withheldCount: number;
}

async function collectReferencedReplicaIds(core: Core): Promise<Set<string>> {
  const { catalog, pendingCopies, ports, progressJournal } = core;
  const replicaIds = new Set(pendingCopies.listReplicaIds());
  // Uploads are read first: one that ends during the scan moves its replicas to the catalog.
  for (const transferId of progressJournal.listTransferIds()) {
    const pendingReplicas = UploadProgress.load(core, transferId)?.listReplicas() ?? [];
    pendingReplicas.forEach(({ id }) => replicaIds.add(id));
  }
  const addReplicaIds = (fileId: string) => {
    const { versions, garbage } = catalog.records.readFile(fileId);
    const chunks = versions.flatMap(({ version }) => version.chunks);
    chunks.flatMap(({ replicas }) => replicas).forEach(({ id }) => replicaIds.add(id));
    garbage.forEach(({ replica }) => replicaIds.add(replica.id));
  };
  const { sequence } = catalog.records;
  await forEachInSlices(
    ports.clock,
    [...catalog.records.getEntries(FILE_KIND).keys()],
    addReplicaIds,
  );
  catalog.records.listEntriesSince(sequence).forEach(({ id }) => addReplicaIds(id));
  return replicaIds;
}

/** Returns the account's week-old replica objects, and the age of its newest quarantined index file. */
async function inspectAccount(core: Core, poolId: string, accountId: string, providerTime: number) {
  const reportedTime = await fetchAccountTime(core, accountId).catch((error: unknown) => {
    // A full account refuses the test write.
    if (isStorageError(error, 'full')) return null;
    throw error;
  });
  const accountTime = reportedTime ?? providerTime;
  const latestEligibleTime = Math.min(accountTime, providerTime) - MIN_ORPHAN_AGE_MS;
  const candidates: (Orphan & { ageMs: number })[] = [];
  await forEachDataObject(core.accounts, { accountId, poolId }, (object) => {
    const { remoteId, sizeBytes, modifiedAt } = object;
    const [, bareId, suffixId] = REPLICA_NAME_PATTERN.exec(object.name) ?? [];
    const replicaId = bareId ?? suffixId;
    if (!replicaId || modifiedAt === null || modifiedAt > latestEligibleTime) return;
    candidates.push({ accountId, remoteId, replicaId, sizeBytes, ageMs: accountTime - modifiedAt });
  });

  const { objects } = await listRemoteDirectory(core.accounts, accountId, `${poolId}/index`);
  const quarantineAges = objects
    .filter(({ name }) => name.startsWith(QUARANTINE_PREFIX))
    .map(({ modifiedAt }) => accountTime - (modifiedAt ?? accountTime));
  return { candidates, quarantineAgeMs: Math.min(...quarantineAges) };
}

/** Deletes nothing. Rejects with `indexesUnverified` unless every account's index reads undamaged. */
export async function findOrphans(core: Core): Promise<OrphanSearch> {
  const { accounts, poolIndex } = core;
  const isVerified = await poolIndex.verifyIndexes();
  const poolId = poolIndex.getWritablePoolId();
  if (!isVerified || poolId === null) throw new EngineError('indexesUnverified');
  const providerTime = await fetchProviderTime(core);
  if (providerTime === null) throw new EngineError('indexesUnverified');

  const inspections = await Promise.all(
    accounts.listAccounts().map(({ id }) => inspectAccount(core, poolId, id, providerTime)),
  );
  const referencedIds = await collectReferencedReplicaIds(core);
  const unreferenced = inspections
    .flatMap(({ candidates }) => candidates)
    .filter(({ replicaId }) => !referencedIds.has(replicaId));
  // An index file can list replicas on any account, but only those stored before it was quarantined.
  const quarantineAgeMs = Math.min(...inspections.map((inspection) => inspection.quarantineAgeMs));
  const orphans = unreferenced.filter(({ ageMs }) => ageMs < quarantineAgeMs - CLOCK_TOLERANCE_MS);
  return { orphans, withheldCount: unreferenced.length - orphans.length };
}

/** Deletes those of `orphans` that are still unreferenced after a sync. Returns the bytes freed. */
export async function deleteOrphans(core: Core, orphans: readonly Orphan[]): Promise<number> {
  const { accounts, accountMonitor, poolIndex } = core;
  await poolIndex.sync();
  if (!poolIndex.hasReadEveryAccount()) throw new EngineError('indexesUnverified');

  const referencedIds = await collectReferencedReplicaIds(core);
  const confirmed = orphans.filter(({ replicaId }) => !referencedIds.has(replicaId));
  await forEachConcurrently(confirmed, DELETE_CONCURRENCY, ({ accountId, remoteId }) =>
    accounts.withConnection(accountId, ({ storage }) => storage.delete({ remoteId })),
  );
  await accountMonitor.refreshAccounts();
  return sumSizes(confirmed);
}
