import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sortByKey, sortByKeyInSlices } from '../../../src/services/catalog/key-sort';

const getKey = ({ key }) => key;
const createItems = (keys) => keys.map((key, index) => ({ key, index }));
const sortNatively = (items) => [...items].sort((left, right) => left.key - right.key);

test('a sort by key equals a stable native sort', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(9), { size: 'medium' }), (keys) => {
      const items = createItems(keys);
      expect(sortByKey(items, { getKey })).toEqual(sortNatively(items));
    }),
    { seed: 1 },
  );
});

test('a sliced sort resumes in the middle of a merge', async () => {
  const items = createItems(Array.from({ length: 9001 }, (_, index) => (index * 577) % 1201));
  const clock = { getTime: Date.now, getMonotonicTime: Date.now };
  const sorted = await sortByKeyInSlices(clock, items, { getKey });
  expect(sorted).toEqual(sortNatively(items));
});

test('a descending sort also reverses the order of ties', () => {
  const order = {
    getKey: (word) => word.length,
    isTieBefore: (left, right) => left < right,
    isDescending: true,
  };
  expect(sortByKey(['b', 'aa', 'c', 'a'], order)).toEqual(['aa', 'c', 'b', 'a']);
});
