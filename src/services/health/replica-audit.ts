import { isStorageError, type RemoteObject } from '../../ports/storage';
import { throwIfAborted } from '../../utils/async';
import { forEachConcurrently } from '../../utils/concurrency';
import { getOrCreate } from '../../utils/maps';
import { forEachInSlices, yieldIfDue } from '../../utils/time-slicer';
import { isAccountUsable } from '../accounts/account';
import { isStored } from '../catalog/file-view';
import type { ChunkRef, Replica, ReplicaState } from '../catalog/model';
import { EngineError, ignoreExpectedError } from '../common/errors';
import type { Core } from '../core';
import { POOL_ID_PATTERN } from '../pool-index/pool-discovery';
import { isMatchingObject } from '../transfers/replica-metadata';
import { verifyReplica } from '../transfers/replication/verify-replica';
import { forEachChunk, getChunkKey } from './chunks';
import { forEachDataObject, listRemoteDirectory } from './data-objects';

/** `light` compares the providers' metadata. `deep` reads every replica back. */
export type CheckDepth = 'light' | 'deep';

const REQUESTS_PER_ACCOUNT = 4;

interface ReplicaRef {
  ref: ChunkRef;
  replicaId: string;
}

interface Finding {
  ref: ChunkRef;
  badReplicaCount: number;
  /** The chunk's replicas when the first bad one was found. Any other is a replacement. */
  originalReplicaIds: string[];
}

/** True if the listing agrees with the replica's recorded state, so that no request is needed. */
function isSettledByListing(replica: Replica, storedBytes: number, object?: RemoteObject): boolean {
  if (!object) return replica.state === 'missing';
  const isMatch = isMatchingObject(object, { storedBytes, providerHash: replica.providerHash });
  return replica.state === (isMatch ? 'stored' : 'damaged');
}

/** One pass over every replica, which marks those that a provider confirms as missing or damaged. */
export class ReplicaAudit {
  totalCount = 0;
  readonly counts: Record<ReplicaState, number> = { stored: 0, missing: 0, damaged: 0 };
  /** The accounts on which some replica got no definite answer. */
  readonly uncheckedAccountIds = new Set<string>();
  private readonly findings = new Map<string, Finding>();

  constructor(
    private readonly core: Core,
    private readonly options: { depth: CheckDepth; signal: AbortSignal; onProgress(): void },
  ) {}

  get checkedCount(): number {
    return this.counts.stored + this.counts.missing + this.counts.damaged;
  }

  /** Rejects only if the signal aborts. */
  async checkReplicas(): Promise<void> {
    const { accounts, catalog, ports } = this.core;
    const replicasByAccountId = new Map<string, ReplicaRef[]>();
    const poolAccountIds = accounts.listAccounts().map(({ id }) => id);
    await forEachChunk(catalog, (chunk, ref) => {
      throwIfAborted(this.options.signal);
      for (const { id, accountId } of chunk.replicas) {
        if (!poolAccountIds.includes(accountId)) continue;
        getOrCreate(replicasByAccountId, accountId, () => []).push({ ref, replicaId: id });
        this.totalCount++;
      }
    });
    this.options.onProgress();
    await Promise.all(
      Array.from(replicasByAccountId, ([accountId, replicas]) =>
        this.checkAccount(accountId, replicas).catch((error: unknown) => {
          if (!this.options.signal.aborted) this.uncheckedAccountIds.add(accountId);
          ignoreExpectedError(ports)(error);
        }),
      ),
    );
    throwIfAborted(this.options.signal);
  }

  /** How many of the bad replicas that were found have a replacement by now. */
  async countReplacedReplicas(): Promise<number> {
    const { catalog, ports } = this.core;
    let replacedCount = 0;
    await forEachInSlices(ports.clock, [...this.findings.values()], (finding) => {
      const replacements = (catalog.getChunk(finding.ref)?.replicas ?? []).filter(
        (replica) => isStored(replica) && !finding.originalReplicaIds.includes(replica.id),
      );
      replacedCount += Math.min(finding.badReplicaCount, replacements.length);
    });
    return replacedCount;
  }

  private async checkAccount(accountId: string, replicas: ReplicaRef[]): Promise<void> {
    if (!isAccountUsable(this.core.accounts.getAccount(accountId))) {
      throw new EngineError('accountUnavailable');
    }
    const listing = this.options.depth === 'light' ? await this.listObjects(accountId) : null;
    await forEachConcurrently(replicas, REQUESTS_PER_ACCOUNT, async (replica) => {
      await yieldIfDue(this.core.ports.clock);
      throwIfAborted(this.options.signal);
      try {
        await this.checkReplica(replica, listing);
      } catch (error) {
        // A refusal concerns one object. Any other failure would recur for the rest of the account.
        if (!isStorageError(error, 'refused')) throw error;
        this.uncheckedAccountIds.add(accountId);
      }
      this.options.onProgress();
    });
  }

  /** By remote id. Covers every pool directory, since merging two pools moves no replica. */
  private async listObjects(accountId: string): Promise<Map<string, RemoteObject>> {
    const { accounts } = this.core;
    const { signal } = this.options;
    const objects = new Map<string, RemoteObject>();
    const { directoryNames } = await listRemoteDirectory(accounts, accountId, '', signal);
    for (const poolId of directoryNames.filter((name) => POOL_ID_PATTERN.test(name))) {
      await forEachDataObject(accounts, { accountId, poolId, signal }, (object) =>
        objects.set(object.remoteId, object),
      );
    }
    return objects;
  }

  private async checkReplica(
    { ref, replicaId }: ReplicaRef,
    listing: Map<string, RemoteObject> | null,
  ): Promise<void> {
    // Read again, since a repair, a migration or a purge may have removed it meanwhile.
    const chunk = this.core.catalog.getChunk(ref);
    const replica = chunk?.replicas.find(({ id }) => id === replicaId);
    if (!chunk || !replica) {
      this.totalCount--;
      return;
    }
    const options = { depth: listing ? 'metadata' : 'bytes', signal: this.options.signal } as const;
    const isSettled =
      listing && isSettledByListing(replica, chunk.storedBytes, listing.get(replica.remoteId));
    const state = isSettled ? replica.state : await verifyReplica(this.core, ref, replica, options);
    this.counts[state]++;
    if (state === 'stored') return;
    const finding = getOrCreate(this.findings, getChunkKey(ref), () => ({
      ref,
      badReplicaCount: 0,
      originalReplicaIds: chunk.replicas.map(({ id }) => id),
    }));
    finding.badReplicaCount++;
  }
}
