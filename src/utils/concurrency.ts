import PQueue from 'p-queue';

/** After a failure, starts no further item, and rejects once the running ones have ended. */
export async function forEachConcurrently<T>(
  items: readonly T[],
  concurrency: number,
  processItem: (item: T) => Promise<unknown>,
): Promise<void> {
  const queue = new PQueue({ concurrency });
  const errors: unknown[] = [];
  const runItem = async (item: T) => {
    if (errors.length === 0) await processItem(item).catch((error) => errors.push(error));
  };
  for (const item of items) {
    // Backpressure, so that a list of 100,000 items does not become as many pending tasks.
    if (queue.size >= concurrency) await queue.onSizeLessThan(concurrency);
    if (errors.length > 0) break;
    void queue.add(() => runItem(item));
  }
  await queue.onIdle();
  if (errors.length > 0) throw errors[0];
}
