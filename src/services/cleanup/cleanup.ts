import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { createThrottle } from '../../utils/throttle';
import type { Backup } from '../backup/backup';
import { ignoreExpectedError } from '../common/errors';
import { createPersistedStore } from '../common/persisted-store';
import type { Service } from '../core';
import type { DeviceFilesContext } from '../device-files/context';
import { getCreationTime, isFavorite } from '../device-files/device-file';
import { findLocalCopies } from './find-local-copies';
import type { LocalCopy } from './local-copy';

const PROGRESS_INTERVAL_MS = 500;

const settingsSchema = z.object({
  /** Granted for cleanup alone. The directories of backup rules are searched too. */
  directoryUris: z.array(z.string()).catch([]),
  minAgeDays: z.number().catch(0),
});

interface SearchState {
  copies: readonly LocalCopy[];
  /** From 0 to 1, or null when no search is running. */
  progress: number | null;
}

/** Leaves out favourites and files created less than `minAgeDays` before `now`. */
export function selectRemovableCopies(
  copies: readonly LocalCopy[],
  minAgeDays: number,
  now: number,
): LocalCopy[] {
  const maxCreationTime = minAgeDays === 0 ? Infinity : now - minAgeDays * millisecondsInDay;
  return copies.filter(({ file }) => !isFavorite(file) && getCreationTime(file) <= maxCreationTime);
}

/** Holds the search for local copies, which the overview and the review screen share. */
export class Cleanup implements Service {
  readonly store = createStore<SearchState>(() => ({ copies: [], progress: null }));
  readonly settings;
  private controller = new AbortController();

  constructor(
    private readonly context: DeviceFilesContext,
    private readonly backup: Backup,
  ) {
    this.settings = createPersistedStore(context.ports.keyValue, 'cleanup', settingsSchema);
  }

  load(): Promise<void> {
    return this.settings.load();
  }

  stop(): void {
    this.cancelSearch();
  }

  async addDirectory(uri: string): Promise<void> {
    const { directoryUris } = this.settings.getState();
    await this.settings.update({ directoryUris: [...new Set([...directoryUris, uri])] });
  }

  /** Replaces a running search. Never rejects. */
  async searchDevice(): Promise<void> {
    this.controller.abort();
    this.controller = new AbortController();
    const { signal } = this.controller;
    const directoryUris = new Set([
      ...this.backup.rules.listRules().flatMap((rule) => rule.directoryUri ?? []),
      ...this.settings.getState().directoryUris,
    ]);

    let latest: SearchState = { copies: [], progress: 0 };
    const update = createThrottle(() => {
      if (!signal.aborted) this.store.setState({ ...latest, copies: [...latest.copies] });
    }, PROGRESS_INTERVAL_MS);
    update.flush();
    await findLocalCopies(this.context, [...directoryUris], {
      signal,
      onProgress(copies, progress) {
        latest = { copies, progress };
        update.schedule();
      },
    }).catch(ignoreExpectedError(this.context.ports));
    latest = { ...latest, progress: null };
    update.flush();
  }

  cancelSearch(): void {
    this.controller.abort();
    this.store.setState({ progress: null });
  }
}
