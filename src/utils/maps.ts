export function getOrCreate<K, V>(map: Map<K, V>, key: K, createValue: () => NoInfer<V>): V {
  let value = map.get(key);
  if (value === undefined) {
    value = createValue();
    map.set(key, value);
  }
  return value;
}
