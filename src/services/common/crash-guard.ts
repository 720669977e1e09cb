import { z } from 'zod';
import type { KeyValueStore } from '../../ports/key-value';
import { EngineError } from './errors';
import { createPersistedStore } from './persisted-store';

const savedSchema = z.object({ attemptsByKey: z.record(z.string(), z.number()).catch({}) });

/** Keeps a file that crashes the app when it is opened from doing so at every launch. */
export class CrashGuard {
  private readonly saved;

  constructor(
    keyValue: KeyValueStore,
    private readonly options: { storageKey: string; maxCrashCount: number },
  ) {
    this.saved = createPersistedStore(keyValue, options.storageKey, savedSchema);
  }

  load(): Promise<void> {
    return this.saved.load();
  }

  /** Rejects with `transferCrashed` instead if the process died in each of the last attempts. */
  async runGuarded<T>(key: string, action: () => Promise<T>): Promise<T> {
    const { attemptsByKey } = this.saved.getState();
    const crashCount = attemptsByKey[key] ?? 0;
    try {
      if (crashCount >= this.options.maxCrashCount) throw new EngineError('transferCrashed');
      await this.saved.update({ attemptsByKey: { ...attemptsByKey, [key]: crashCount + 1 } });
      return await action();
    } finally {
      const { [key]: _, ...remaining } = this.saved.getState().attemptsByKey;
      await this.saved.update({ attemptsByKey: remaining });
    }
  }
}
