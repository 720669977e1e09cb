import type { Clock } from '../../ports/device';
import { mapInSlices, yieldIfDue } from '../../utils/time-slicer';

/** Merging as many items takes a few milliseconds on Hermes. */
const ITEMS_PER_STEP = 4000;

export type SortKey = string | number;

export interface KeyOrder<T> {
  /** Called once for each item. On Hermes, comparing keys is faster than calling a comparator. */
  getKey(item: T): SortKey;
  /** Orders items with equal keys, which otherwise keep their order. */
  isTieBefore?(left: T, right: T): boolean;
  /** Reverses the result, ties included. */
  isDescending?: boolean;
}

/** A bottom-up merge sort of item indexes that runs in steps, which `Array.sort` cannot do. */
class MergeSort<T> {
  /** Sorted in runs of `runLength`, which the current pass merges in pairs into `target`. */
  private source: number[];
  private target: number[];
  private runLength = 1;
  /** The next index of `target`, and the unmerged ranges of the two runs in `source`. */
  private cursor = { position: 0, left: 0, leftEnd: 0, right: 0, rightEnd: 0 };

  constructor(
    private readonly items: readonly T[],
    private readonly keys: readonly SortKey[],
    private readonly order: KeyOrder<T>,
  ) {
    this.source = items.map((_, index) => index);
    this.target = this.source.concat();
  }

  isSorted(): boolean {
    return this.runLength >= this.items.length;
  }

  /** Call it once, after the last step. */
  takeResult(): T[] {
    const indexes = this.order.isDescending ? this.source.reverse() : this.source;
    return indexes.map((index) => this.items[index] as T);
  }

  runStep(): void {
    const { items, keys, source, target, runLength } = this;
    const { isTieBefore = () => false } = this.order;
    let { position, left, leftEnd, right, rightEnd } = this.cursor;
    const stepEnd = Math.min(position + ITEMS_PER_STEP, items.length);
    for (; position < stepEnd; position++) {
      if (position === rightEnd) {
        left = position;
        right = leftEnd = Math.min(left + runLength, items.length);
        rightEnd = Math.min(right + runLength, items.length);
      }
      let isRightNext = left === leftEnd;
      if (left < leftEnd && right < rightEnd) {
        const leftIndex = source[left] as number;
        const rightIndex = source[right] as number;
        const leftKey = keys[leftIndex] as SortKey;
        const rightKey = keys[rightIndex] as SortKey;
        isRightNext =
          rightKey < leftKey ||
          (rightKey === leftKey && isTieBefore(items[rightIndex] as T, items[leftIndex] as T));
      }
      target[position] = source[isRightNext ? right++ : left++] as number;
    }
    if (position === items.length) {
      this.source = target;
      this.target = source;
      this.runLength *= 2;
      position = rightEnd = 0;
    }
    this.cursor = { position, left, leftEnd, right, rightEnd };
  }
}

/** Returns a new array. */
export function sortByKey<T>(items: readonly T[], order: KeyOrder<T>): T[] {
  const sort = new MergeSort(items, items.map(order.getKey), order);
  while (!sort.isSorted()) sort.runStep();
  return sort.takeResult();
}

/** Like `sortByKey`, but does not block. */
export async function sortByKeyInSlices<T>(
  clock: Clock,
  items: readonly T[],
  order: KeyOrder<T>,
): Promise<T[]> {
  const sort = new MergeSort(items, await mapInSlices(clock, items, order.getKey), order);
  while (!sort.isSorted()) {
    sort.runStep();
    await yieldIfDue(clock);
  }
  return sort.takeResult();
}
