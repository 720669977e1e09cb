import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStore } from '../../ports/key-value';
import { parseJson } from '../../utils/json';
import { recordCorruptKeys } from './corrupt-keys';

/** A small device-local object, such as preferences, as a store that survives restarts. */
export interface PersistedStore<T> extends Omit<StoreApi<T>, 'setState'> {
  load(): Promise<void>;
  /** Applies `patch` synchronously and resolves once it is saved. */
  update(patch: Partial<T>): Promise<void>;
}

/**
 * Every field of `schema` needs a default. With `.catch()` it replaces an invalid field silently;
 * with `.default()` an invalid field makes the whole value corrupt. A corrupt value is recorded,
 * and replaced by the defaults with `corruptionFallback` applied.
 */
export function createPersistedStore<T extends object>(
  keyValue: KeyValueStore,
  key: string,
  schema: z.ZodType<T>,
  corruptionFallback: Partial<NoInfer<T>> = {},
): PersistedStore<T> {
  const { setState, ...store } = createStore<T>(() => schema.parse({}));

  function update(patch: Partial<T>): Promise<void> {
    setState(patch);
    return keyValue.setMany([[key, JSON.stringify(store.getState())]]);
  }

  async function load(): Promise<void> {
    const [json] = await keyValue.getMany([key]);
    const result = schema.safeParse(parseJson(json ?? '{}'));
    if (result.success) return setState(result.data);
    await recordCorruptKeys(keyValue, [key]);
    await update(corruptionFallback);
  }

  return { ...store, load, update };
}
