import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createFileSorter, sortFiles } from '../../../src/services/catalog/sorting';

const FILES = Array.from({ length: 30 }, (_, index) => ({
  id: `id-${index}`,
  name: `IMG_${(index * 7) % 12}.jpg`,
  mime: index % 2 ? 'image/jpeg' : 'text/plain',
  sizeBytes: index % 5,
  modifiedAt: index % 4,
}));

test('an incremental sort equals a full sort after any sequence of changes', () => {
  const orders = fc.record({
    sortField: fc.constantFrom('name', 'date', 'size', 'type'),
    sortDescending: fc.boolean(),
  });
  fc.assert(
    fc.property(orders, fc.array(fc.shuffledSubarray(FILES)), (order, fileLists) => {
      const sortIncrementally = createFileSorter(order);
      for (const files of fileLists)
        expect(sortIncrementally(files)).toEqual(sortFiles(files, order));
    }),
    { seed: 1, numRuns: 50 },
  );
});

test('an incremental sort returns the same array when no file has changed', () => {
  const sortIncrementally = createFileSorter({ sortField: 'name', sortDescending: false });
  expect(sortIncrementally([...FILES])).toBe(sortIncrementally([...FILES]));
});
