import type { KeyValueStore } from '../../ports/key-value';

const MARKER_PREFIX = 'corrupt/';

/** The record is durable, because the corruption may be found during a run that has no screen. */
export function recordCorruptKeys(keyValue: KeyValueStore, keys: string[]): Promise<void> {
  return keyValue.setMany(keys.map((key) => [MARKER_PREFIX + key, 'true']));
}

export async function listCorruptKeys(keyValue: KeyValueStore): Promise<string[]> {
  return (await keyValue.listKeys())
    .filter((key) => key.startsWith(MARKER_PREFIX))
    .map((key) => key.slice(MARKER_PREFIX.length));
}

export async function clearCorruptKeys(keyValue: KeyValueStore): Promise<void> {
  const keys = await listCorruptKeys(keyValue);
  if (keys.length > 0) await keyValue.removeMany(keys.map((key) => MARKER_PREFIX + key));
}
