import type { KeyValueStore } from '../../ports/key-value';
import { CoalescedTask } from '../../utils/coalesced-task';
import { parseJson } from '../../utils/json';
import { recordCorruptKeys } from './corrupt-keys';

/** Group commit: everything staged while one batch is being written goes into the next. */
export class BatchedWriter {
  private staged = new Map<string, () => string | null>();
  private readonly writeTask = new CoalescedTask(() => this.writeBatch());

  constructor(private readonly keyValue: KeyValueStore) {}

  /** `getText` is called when the batch starts. A null result removes the key. */
  writeText(key: string, getText: () => string | null): Promise<void> {
    this.staged.set(key, getText);
    return this.flush();
  }

  /** As `writeText`. */
  writeJson(key: string, getValue: () => unknown): Promise<void> {
    return this.writeText(key, () => {
      const value = getValue();
      return value === null ? null : JSON.stringify(value);
    });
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
    for (const [key, getText] of batch) {
      const text = getText();
      if (text === null) removedKeys.push(key);
      else entries.push([key, text]);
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

/** Reads every value under `prefix`, by the rest of its key. */
export async function readTextByPrefix(
  keyValue: KeyValueStore,
  prefix: string,
): Promise<Map<string, string>> {
  const keys = (await keyValue.listKeys()).filter((key) => key.startsWith(prefix));
  const texts = await keyValue.getMany(keys);
  return new Map(keys.map((key, index) => [key.slice(prefix.length), texts[index] ?? '']));
}

/** A corrupt value is recorded and removed, so that it cannot keep the app from starting. */
export async function readJsonByPrefix<T>(
  keyValue: KeyValueStore,
  prefix: string,
): Promise<Map<string, T>> {
  const valuesBySuffix = new Map<string, T>();
  const corruptKeys: string[] = [];
  for (const [suffix, text] of await readTextByPrefix(keyValue, prefix)) {
    const value = parseJson(text);
    if (value) valuesBySuffix.set(suffix, value as T);
    else corruptKeys.push(prefix + suffix);
  }
  if (corruptKeys.length > 0) {
    await recordCorruptKeys(keyValue, corruptKeys);
    await keyValue.removeMany(corruptKeys);
  }
  return valuesBySuffix;
}
