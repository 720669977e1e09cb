import type { KeyValueStore } from '../../ports/key-value';
import { CoalescedTask } from '../../utils/coalesced-task';
import { parseJson } from '../../utils/json';
import { recordCorruptKeys } from './corrupt-keys';

/** Group commit: everything staged while one batch is being written goes into the next. */
export class BatchedWriter {
  private staged = new Map<string, () => unknown>();
  private readonly writeTask = new CoalescedTask(() => this.writeBatch());

  constructor(private readonly keyValue: KeyValueStore) {}

  /** `getValue` is called when the batch starts. A null result removes the key. */
  writeJson(key: string, getValue: () => unknown): Promise<void> {
    this.staged.set(key, getValue);
    return this.flush();
  }

  /** Resolves when everything staged so far is durable. */
  flush(): Promise<void> {
    return this.writeTask.requestRun();
  }

  private async writeBatch(): Promise<void> {
    const batch = this.staged;
    this.staged = new Map();

    const entries: [string, string][] = [];
    const removedKeys: string[] = [];
    for (const [key, getValue] of batch) {
      const value = getValue();
      if (value === null) removedKeys.push(key);
      else entries.push([key, JSON.stringify(value)]);
    }
    try {
      if (entries.length > 0) await this.keyValue.setMany(entries);
      if (removedKeys.length > 0) await this.keyValue.removeMany(removedKeys);
    } catch (error) {
      this.staged = new Map([...batch, ...this.staged]);
      throw error;
    }
  }
}

/**
 * Reads every value that this app wrote under `prefix`, by the rest of its key. A corrupt value is
 * recorded and removed, so that it cannot keep the app from starting.
 */
export async function readJsonByPrefix<T>(
  keyValue: KeyValueStore,
  prefix: string,
): Promise<Map<string, T>> {
  const keys = (await keyValue.listKeys()).filter((key) => key.startsWith(prefix));
  const values = await keyValue.getMany(keys);
  const valuesBySuffix = new Map<string, T>();
  const corruptKeys: string[] = [];
  keys.forEach((key, index) => {
    const value = parseJson(values[index] ?? 'null');
    if (value) valuesBySuffix.set(key.slice(prefix.length), value as T);
    else corruptKeys.push(key);
  });
  if (corruptKeys.length > 0) {
    await recordCorruptKeys(keyValue, corruptKeys);
    await keyValue.removeMany(corruptKeys);
  }
  return valuesBySuffix;
}
