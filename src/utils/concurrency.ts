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
  await queue.addAll(items.map((item) => () => runItem(item)));
  if (errors.length > 0) throw errors[0];
}
