import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { Catalog } from '../catalog/catalog';

export const MAX_COPIES = 3;
export const MAX_PARALLEL_PARTS = 6;
export const UPLOAD_RULES = ['mostFree', 'roundRobin', 'customOrder'] as const;

const ROW_ID = 'pool';

const settingsSchema = z.object({
  uploadRule: z.enum(UPLOAD_RULES).catch('mostFree'),
  copies: z.int().min(1).max(MAX_COPIES).catch(1),
  chunkMB: z.number().positive().catch(512),
  parallelParts: z.int().min(1).max(MAX_PARALLEL_PARTS).catch(4),
  boost: z.boolean().catch(false),
});

export type Settings = z.infer<typeof settingsSchema>;
export type UploadRule = Settings['uploadRule'];

/** The settings that travel with the pool's index. */
export class PoolSettings {
  readonly store = createStore<Settings>(() => settingsSchema.parse({}));
  private readonly table;

  constructor(catalog: Catalog) {
    this.table = catalog.getTable('settings', settingsSchema);
    this.table.changes.subscribe(() =>
      this.store.setState(settingsSchema.parse(this.table.getRow(ROW_ID) ?? {})),
    );
  }

  update(patch: Partial<Settings>): void {
    this.table.updateRow(ROW_ID, patch);
  }

  /** The limit in force, which boost overrides. */
  getParallelParts(): number {
    const { boost, parallelParts } = this.store.getState();
    return boost ? MAX_PARALLEL_PARTS : parallelParts;
  }
}
