import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStore } from '../../ports/key-value';
import { parseJson } from '../../utils/json';

/** A small device-local object, such as preferences, as a store that survives restarts. */
export interface PersistedStore<T> extends Omit<StoreApi<T>, 'setState'> {
  load(): Promise<void>;
  /** Applies `patch` synchronously and resolves once it is saved. */
  update(patch: Partial<T>): Promise<void>;
}

/** Every field of `schema` needs a `.catch()` default, which also replaces an invalid value. */
export function createPersistedStore<T extends object>(
  keyValue: KeyValueStore,
  key: string,
  schema: z.ZodType<T>,
): PersistedStore<T> {
  const { setState, ...store } = createStore<T>(() => schema.parse({}));
  return {
    ...store,
    async load() {
      const [json] = await keyValue.getMany([key]);
      const result = schema.safeParse(parseJson(json ?? '{}'));
      // A corrupt value falls back to the defaults, so that it cannot keep the app from starting.
      if (result.success) setState(result.data);
    },
    update(patch) {
      setState(patch);
      return keyValue.setMany([[key, JSON.stringify(store.getState())]]);
    },
  };
}
