import { throwIfAborted, withChildController } from './async';

interface PipelineOptions<Item, Result> {
  /** The most items that have started and whose `onResult` has not finished. */
  windowSize: number;
  signal: AbortSignal | undefined;
  processItem(item: Item, signal: AbortSignal): Promise<Result>;
  /** Awaited once for each item, in the order of the items. */
  onResult(result: Result): unknown;
}

/**
 * Processes `items` in a sliding window. A failure aborts the later items, and is rethrown only
 * after they have settled.
 */
export function runPipeline<Item, Result>(
  items: Iterable<Item>,
  { windowSize, signal, processItem, onResult }: PipelineOptions<Item, Result>,
): Promise<void> {
  return withChildController(signal, async (controller) => {
    const pendingResults: Promise<Result>[] = [];
    try {
      for (const item of items) {
        const oldestResult = pendingResults.length === windowSize && pendingResults.shift();
        if (oldestResult) await onResult(await oldestResult);
        throwIfAborted(signal);
        const result = processItem(item, controller.signal);
        // Prevents an unhandled rejection until the result is awaited.
        result.catch(() => {});
        pendingResults.push(result);
      }
      for (const result of pendingResults) await onResult(await result);
    } catch (error) {
      controller.abort();
      await Promise.allSettled(pendingResults);
      throw error;
    }
  });
}
