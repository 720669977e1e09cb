import fc from 'fast-check';
import { expect, test } from 'vitest';
import { FileSorter } from '../../../src/services/catalog/file-sorter';
import { sortFiles } from '../../../src/services/catalog/sorting';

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
      const sorter = new FileSorter(order);
      for (const files of fileLists)
        expect(sorter.sortFiles(files)).toEqual(sortFiles(files, order));
    }),
    { seed: 1, numRuns: 50 },
  );
});

test('an incremental sort returns the same array when no file has changed', () => {
  const sorter = new FileSorter({ sortField: 'name', sortDescending: false });
  expect(sorter.sortFiles([...FILES])).toBe(sorter.sortFiles([...FILES]));
});

test.each(['name', 'date', 'size', 'type'])(
  'a presort by %s equals a full sort',
  async (sortField) => {
    const files = Array.from({ length: 2500 }, (_, index) => ({
      ...FILES[index % 30],
      id: `${index}`,
    }));
    const order = { sortField, sortDescending: true };
    const sorter = new FileSorter(order);
    await sorter.presortFiles({ getMonotonicTime: Date.now }, files);
    expect(sorter.sortFiles(files)).toEqual(sortFiles(files, order));
  },
);

test('dates before 1970 sort before later ones', () => {
  const times = [-2e12, -1, 0, 999, 2e12];
  const files = times.map((modifiedAt) => ({ ...FILES[0], modifiedAt })).reverse();
  const sorted = sortFiles(files, { sortField: 'date', sortDescending: false });
  expect(sorted.map((file) => file.modifiedAt)).toEqual(times);
});

test.each([false, true])(
  'appended files are inserted in order (descending: %s)',
  (sortDescending) => {
    const order = { sortField: 'name', sortDescending };
    const sorter = new FileSorter(order);
    sorter.sortFiles(FILES.slice(0, -5));
    expect(sorter.sortFiles(FILES)).toEqual(sortFiles(FILES, order));
  },
);
