/** Sorting or merging as many items takes under 10 ms on Hermes. */
const RUN_LENGTH = 1000;

interface SlicedOrder<T> {
  /** Sorts a short list at once. */
  sortRun(items: T[]): T[];
  isBefore(left: T, right: T): boolean;
}

/** `left` and `right` must be sorted. `yieldIfDue` comes from `createTimeSlicer`. */
export async function mergeInSlices<T>(
  left: T[],
  right: T[],
  { isBefore }: SlicedOrder<T>,
  yieldIfDue: () => Promise<void>,
): Promise<T[]> {
  const merged: T[] = [];
  let rightIndex = 0;
  function appendItem(item: T): void {
    for (let next = right[rightIndex]; next && isBefore(next, item); next = right[++rightIndex]) {
      merged.push(next);
    }
    merged.push(item);
  }
  for (let start = 0; start < left.length; start += RUN_LENGTH) {
    left.slice(start, start + RUN_LENGTH).forEach(appendItem);
    await yieldIfDue();
  }
  return merged.concat(right.slice(rightIndex));
}

/** A merge sort, because `Array.sort` cannot yield. */
export async function sortInSlices<T>(
  items: T[],
  order: SlicedOrder<T>,
  yieldIfDue: () => Promise<void>,
): Promise<T[]> {
  await yieldIfDue();
  if (items.length <= RUN_LENGTH) return order.sortRun(items);
  const middle = Math.floor(items.length / 2);
  const left = await sortInSlices(items.slice(0, middle), order, yieldIfDue);
  const right = await sortInSlices(items.slice(middle), order, yieldIfDue);
  return mergeInSlices(left, right, order, yieldIfDue);
}
