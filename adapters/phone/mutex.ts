import PQueue from 'p-queue';

/** Returns a function that runs its tasks one at a time, in order. */
export function createMutex(): <T>(task: () => Promise<T>) => Promise<T> {
  const queue = new PQueue({ concurrency: 1 });
  // `throwOnTimeout` only removes `void` from the result type: no timeout is set.
  return (task) => queue.add(task, { throwOnTimeout: true });
}
