/** Returns a copy of `values` with `value` removed if it is present, and added otherwise. */
export function toggleMember<T>(values: ReadonlySet<T>, value: T): Set<T> {
  const nextValues = new Set(values);
  if (!nextValues.delete(value)) nextValues.add(value);
  return nextValues;
}
