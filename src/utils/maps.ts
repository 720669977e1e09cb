export function getOrCreate<K, V>(map: Map<K, V>, key: K, createValue: () => NoInfer<V>): V {
  let value = map.get(key);
  if (value === undefined) {
    value = createValue();
    map.set(key, value);
  }
  return value;
}

/** Caches the promise of `loadValue`, and evicts it if it rejects. */
export function memoizeUntilFailure<K, V>(
  cache: Map<K, Promise<V>>,
  key: K,
  loadValue: () => Promise<V>,
): Promise<V> {
  return getOrCreate(cache, key, () => {
    const promise = loadValue();
    promise.catch(() => cache.delete(key));
    return promise;
  });
}
