import { z } from 'zod';
import type { Ports } from '../../ports';
import { MIB } from '../../utils/bytes';
import { isAccountUsable, isAccountWritable, type Account } from '../accounts/account';
import type { Accounts } from '../accounts/accounts';
import { EngineError } from '../common/errors';
import { createPersistedStore } from '../common/persisted-store';
import type { PoolSettings } from '../settings/pool-settings';
import { chooseAccount } from './choose-account';
import {
  canHoldChunks,
  getMissingBytes,
  planChunkCount,
  type ChunkPlanRequest,
} from './plan-chunks';

type PlannedFile = Pick<ChunkPlanRequest, 'sizeBytes' | 'isEncrypted' | 'copies'>;

const stateSchema = z.object({ roundRobinCursor: z.int().min(0).catch(0) });

/** Applies the placement rules to the accounts and settings as they are now. */
export class Placement {
  private readonly state;

  constructor(
    private readonly ports: Ports,
    private readonly accounts: Accounts,
    private readonly settings: PoolSettings,
  ) {
    this.state = createPersistedStore(ports.keyValue, 'placement', stateSchema);
  }

  load(): Promise<void> {
    return this.state.load();
  }

  /** Returns null if not even one copy fits. */
  planChunkCount(file: PlannedFile): number | null {
    return planChunkCount(this.createPlanRequest(file));
  }

  hasRoomForCopies(file: PlannedFile): boolean {
    const request = this.createPlanRequest(file);
    const chunkCount = planChunkCount(request);
    return (
      chunkCount === 0 || (chunkCount !== null && canHoldChunks(request, chunkCount, file.copies))
    );
  }

  /** The caller reserves the space before its next `await`, so that no other upload takes it. */
  chooseAccountId(storedBytes: number, excludedIds: readonly string[]): string | undefined {
    const candidates = this.listCandidates();
    const rule = this.settings.store.getState().uploadRule;
    const { roundRobinCursor } = this.state.getState();
    const chosen = chooseAccount({ candidates, rule, roundRobinCursor, storedBytes, excludedIds });
    if (chosen && rule === 'roundRobin') {
      const nextCursor = candidates.findIndex((candidate) => candidate.id === chosen.id) + 1;
      this.state.update({ roundRobinCursor: nextCursor }).catch(this.ports.reportCrash);
    }
    return chosen?.id;
  }

  /** The pool counts as full only if no account is merely out of service for now. */
  createNoRoomError(storedBytes: number): EngineError {
    const accounts = this.accounts
      .listAccounts()
      .filter((account) => account.isSignedIn && account.acceptsUploads);
    if (accounts.length === 0 || !accounts.every(isAccountUsable)) {
      return new EngineError('accountUnavailable');
    }
    const missingBytes = getMissingBytes(storedBytes, this.listCandidates());
    return new EngineError('poolFull', { missingBytes });
  }

  private createPlanRequest(file: PlannedFile): ChunkPlanRequest {
    return {
      ...file,
      maxChunkBytes: Math.floor(this.settings.store.getState().chunkMB * MIB),
      parallelParts: this.settings.getParallelParts(),
      candidates: this.listCandidates(),
    };
  }

  private listCandidates(): Account[] {
    return this.accounts.listAccounts().filter(isAccountWritable);
  }
}
