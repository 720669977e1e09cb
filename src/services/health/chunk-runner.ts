import { raceWithAbort, throwIfAborted } from '../../utils/async';
import { forEachConcurrently } from '../../utils/concurrency';
import { forEachInSlices, yieldIfDue } from '../../utils/time-slicer';
import type { ChunkRef } from '../catalog/model';
import { ignoreExpectedError, isEngineError } from '../common/errors';
import type { Core } from '../core';
import { getChunkKey } from './chunks';

const CHUNK_CONCURRENCY = 12;
/** After this many failures in a row, the cause is taken to affect the remaining chunks too. */
const MAX_CONSECUTIVE_FAILURES = 24;

/** Runs repairs and migrations, and keeps two of them from changing one chunk at the same time. */
export class ChunkRunner {
  private readonly locks = new Map<string, Promise<unknown>>();

  constructor(private readonly core: Core) {}

  /** Resolves to the errors of the chunks that failed. Rejects only if `signal` aborts. */
  async processChunks<T extends { ref: ChunkRef }>(
    chunks: readonly T[],
    signal: AbortSignal,
    processChunk: (chunk: T) => Promise<void>,
  ): Promise<unknown[]> {
    const errors: unknown[] = [];
    let consecutiveFailureCount = 0;
    const orderedChunks = await this.moveInterruptedFirst(chunks);
    await forEachConcurrently(orderedChunks, CHUNK_CONCURRENCY, async (chunk) => {
      await yieldIfDue(this.core.ports.clock);
      if (consecutiveFailureCount >= MAX_CONSECUTIVE_FAILURES) return;
      try {
        await this.runWithLock(chunk.ref, signal, () => processChunk(chunk));
        consecutiveFailureCount = 0;
      } catch (error) {
        throwIfAborted(signal);
        // The catalog already records these two outcomes, and a retry would not change them.
        if (isEngineError(error, 'fileRemoved') || isEngineError(error, 'noGoodReplica')) return;
        ignoreExpectedError(this.core.ports)(error);
        errors.push(error);
        consecutiveFailureCount++;
      }
    });
    return errors;
  }

  /** Interrupted copies resume first, so that partial ones do not accumulate. */
  private async moveInterruptedFirst<T extends { ref: ChunkRef }>(chunks: readonly T[]) {
    const { pendingCopies, ports } = this.core;
    const interruptedChunks: T[] = [];
    const otherChunks: T[] = [];
    await forEachInSlices(ports.clock, chunks, (chunk) =>
      (pendingCopies.findInterruptedCopy(chunk.ref) ? interruptedChunks : otherChunks).push(chunk),
    );
    return interruptedChunks.concat(otherChunks);
  }

  private async runWithLock(ref: ChunkRef, signal: AbortSignal, task: () => Promise<void>) {
    const key = getChunkKey(ref);
    for (let lock = this.locks.get(key); lock; lock = this.locks.get(key)) {
      await raceWithAbort(Promise.allSettled([lock]), signal);
    }
    throwIfAborted(signal);
    const run = task().finally(() => this.locks.delete(key));
    this.locks.set(key, run);
    await run;
  }
}
