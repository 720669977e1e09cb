import { expect, test } from 'vitest';
import { FileLookup } from '../../../src/services/catalog/file-lookup';

const FILES = ['a', 'b', 'c'].map((id) => ({ id, sha256: 'same' }));

function createLookup() {
  return new FileLookup(
    (file) => file.sha256,
    () => FILES,
  );
}

test('a lookup during a sliced build finds the files that the build has not reached', async () => {
  const lookup = createLookup();
  let foundFiles;
  await lookup.buildInSlices(async (visitFile) => {
    visitFile(FILES[0]);
    foundFiles = lookup.findFiles('same');
  });
  expect(foundFiles).toEqual(FILES);
});

test('removing a file that a sliced build has not reached keeps the others with its key', async () => {
  const lookup = createLookup();
  await lookup.buildInSlices(async (visitFile) => {
    visitFile(FILES[0]);
    lookup.removeFile(FILES[1]);
    visitFile(FILES[2]);
  });
  expect(lookup.findFiles('same')).toEqual([FILES[0], FILES[2]]);
});
