const SHARD_COUNT = 16;

/** For about 100,000 keys or more, at which one Map blocks Hermes for 70 ms each time it grows. */
export class ShardedMap<V> {
  private readonly shards: Map<string, V>[] = [];

  get(key: string): V | undefined {
    return this.getShard(key).get(key);
  }

  set(key: string, value: V): void {
    this.getShard(key).set(key, value);
  }

  delete(key: string): void {
    this.getShard(key).delete(key);
  }

  /** File names tend to differ in the middle rather than at an end. */
  private getShard(key: string): Map<string, V> {
    const { length } = key;
    const code = key.charCodeAt(length / 2) + key.charCodeAt((2 * length) / 3) || 0;
    return (this.shards[code % SHARD_COUNT] ??= new Map());
  }
}
