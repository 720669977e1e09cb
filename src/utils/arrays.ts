/** Hermes throws if a call has too many arguments. */
const MAX_ARGUMENT_COUNT = 10_000;

/** Like `flat`, which is ten times slower on Hermes. */
export function concatArrays<T>(arrays: readonly (readonly T[])[]): T[] {
  let result: T[] = [];
  for (let start = 0; start < arrays.length; start += MAX_ARGUMENT_COUNT) {
    result = result.concat(...arrays.slice(start, start + MAX_ARGUMENT_COUNT));
  }
  return result;
}

/** Returns a new array. On Hermes, compacting a copy is faster than `filter`. */
export function removeItems<T>(items: readonly T[], removedItems: ReadonlySet<T>): T[] {
  const keptItems = items.concat();
  let keptCount = 0;
  for (const item of items) {
    if (!removedItems.has(item)) keptItems[keptCount++] = item;
  }
  keptItems.length = keptCount;
  return keptItems;
}

/** The last group may be shorter than `groupLength`. */
export function splitArray<T>(items: readonly T[], groupLength: number): T[][] {
  return Array.from({ length: Math.ceil(items.length / groupLength) }, (_, groupIndex) =>
    items.slice(groupIndex * groupLength, (groupIndex + 1) * groupLength),
  );
}
