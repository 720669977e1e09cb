import fc from 'fast-check';
import { expect, test } from 'vitest';
import { listLiveFiles } from '../../../src/services/catalog/queries';
import { purgeItems } from '../../../src/services/catalog/trash-bin';
import { foldSearchText, parseTerms } from '../../../src/services/search/search-terms';
import { decodeTextValue, encodeTextValue } from '../../../src/services/search/text-value';
import { createTestPool } from '../../support/test-pool';
import { addFile, createVersion, toFileRef } from '../catalog/catalog-harness';

/** Few letters, so that terms match. The others fold to nothing, to a space or to several. */
const characterArbitrary = fc.oneof(
  { weight: 3, arbitrary: fc.constantFrom(...'abs  ') },
  { weight: 1, arbitrary: fc.constantFrom(...'AáßΣςＡ𝐛京都한ﷺ¨"-1١\u0301\u00ad\u00a0') },
);
const createStringArbitrary = (maxLength) =>
  fc.string({ unit: characterArbitrary, maxLength, size: 'max' });

const stepArbitrary = fc.record({
  name: createStringArbitrary(4),
  text: createStringArbitrary(40),
  action: fc.constantFrom('none', 'duplicate', 'flush', 'purge', 'restart'),
  queries: fc.array(createStringArbitrary(6), { maxLength: 6 }),
});

/** Folds and tests each file on its own. */
function findNaively(files, textsByHash, terms) {
  const hasTerms = (text) => terms.every((term) => foldSearchText(text).includes(term));
  const newestFirst = [...files].sort((left, right) => right.modifiedAt - left.modifiedAt);
  return {
    folders: [],
    nameMatches: newestFirst.filter(({ name }) => hasTerms(name)),
    textMatches: newestFirst.filter(
      ({ name, sha256 }) => !hasTerms(name) && hasTerms(`${name} ${textsByHash.get(sha256)}`),
    ),
  };
}

test('finds the same files as a naive scan while texts are added, packed and purged', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 10, maxLength: 20 });
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const { device } = await createTestPool();
    const textsByHash = new Map();
    let modifiedAt = 0;
    for (const { name, text, action, queries } of steps) {
      const { catalog, textPacks } = device.engine;
      const addTextFile = (fileName) =>
        addFile(catalog, fileName, { version: createVersion(text), modifiedAt: ++modifiedAt });
      const { sha256 } = addTextFile(`_${name}_`);
      await textPacks.putValue(sha256, encodeTextValue(text));
      textsByHash.set(sha256, decodeTextValue(encodeTextValue(text)));

      if (action === 'duplicate') addTextFile('copy');
      if (action === 'flush') await textPacks.flush();
      if (action === 'restart') await catalog.flush().then(() => device.restart());
      if (action === 'purge') {
        await purgeItems(catalog, [toFileRef(listLiveFiles(catalog)[0])]);
        await textPacks.compact();
      }

      const { search } = device.engine;
      for (const terms of queries.map(parseTerms)) {
        await search.updateIndex();
        const expected = findNaively(listLiveFiles(device.engine.catalog), textsByHash, terms);
        expect(await search.findItems({ terms })).toEqual(expected);
      }
    }
    device.process.kill();
  });
  await fc.assert(property, { seed: 1, numRuns: 15 });
});
