import { expect, test } from 'vitest';
import { keepExtension } from '../../../src/services/catalog/names';

test.each([
  ['Lease', 'scan.pdf', 'Lease.pdf'],
  [' Lease v1.2 ', 'scan.pdf', 'Lease v1.2.pdf'],
  ['Lease.PDF', 'scan.pdf', 'Lease.PDF'],
  ['notes.md', 'notes.txt', 'notes.md'],
  ['b.custom', 'a.custom', 'b.custom'],
  ['Licence', 'README', 'Licence'],
  [' ', 'scan.pdf', ''],
])('keepExtension(%j, %j) is %j', (input, previousName, expectedName) => {
  expect(keepExtension(input, previousName)).toBe(expectedName);
});
