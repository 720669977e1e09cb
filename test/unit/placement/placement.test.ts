import fc from 'fast-check';
import { expect, test } from 'vitest';
import { chooseAccount } from '../../../src/services/placement/choose-account';
import {
  getChunkRange,
  getStoredSize,
  planChunkCount,
} from '../../../src/services/placement/plan-chunks';
import { UPLOAD_RULES } from '../../../src/services/settings/pool-settings';
import { GIB, MIB } from '../../../src/utils/bytes';

const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 100 };

function createCandidates(overrides) {
  return overrides.map((override, orderIndex) => ({
    id: `account-${orderIndex}`,
    type: 'webdav',
    orderIndex,
    freeBytes: null,
    inFlightBytes: 0,
    maxChunkBytes: null,
    ...override,
  }));
}

function chooseIndex(rule, overrides, options = {}) {
  const candidates = createCandidates(overrides);
  const request = { candidates, rule, roundRobinCursor: 0, storedBytes: 100, excludedIds: [] };
  return chooseAccount({ ...request, ...options })?.orderIndex;
}

const planRequests = fc.record({
  sizeBytes: fc.integer({ min: 1, max: 2 * GIB - 1 }),
  isEncrypted: fc.boolean(),
  maxChunkBytes: fc.constantFrom(16 * MIB, 128 * MIB, 512 * MIB),
  parallelParts: fc.integer({ min: 1, max: 6 }),
  copies: fc.integer({ min: 1, max: 3 }),
  candidates: fc
    .array(
      fc.record({
        freeBytes: fc.option(fc.nat(), { freq: 8 }),
        maxChunkBytes: fc.constantFrom(null, null, 20 * MIB),
      }),
      { minLength: 1, maxLength: 6 },
    )
    .map(createCandidates),
});

function planRanges(request) {
  const chunkCount = planChunkCount(request);
  fc.pre(chunkCount !== null);
  return Array.from({ length: chunkCount }, (_, index) =>
    getChunkRange(request.sizeBytes, chunkCount, index),
  );
}

test('most free picks the account with the most free bytes', () => {
  expect(chooseIndex('mostFree', [{ freeBytes: GIB }, { freeBytes: 3 * GIB }])).toBe(1);
});

test('most free ranks an account with room before an unlimited one', () => {
  expect(chooseIndex('mostFree', [{}, { freeBytes: 200 }])).toBe(1);
});

test('most free ranks Telegram last', () => {
  expect(chooseIndex('mostFree', [{ type: 'telegram' }, { inFlightBytes: GIB }])).toBe(1);
});

test('most free breaks a tie by the fewest bytes in flight', () => {
  expect(chooseIndex('mostFree', [{ inFlightBytes: 2 }, { inFlightBytes: 1 }])).toBe(1);
});

test('round robin wraps past an account without room', () => {
  expect(chooseIndex('roundRobin', [{}, {}, { freeBytes: 0 }], { roundRobinCursor: 2 })).toBe(0);
});

test('an account needs 5% more free space than the chunk', () => {
  expect(chooseIndex('customOrder', [{ freeBytes: 104 }, { freeBytes: 105 }, {}])).toBe(1);
});

test('a 1 GB file is cut into one chunk for each of the default parallel parts', () => {
  const request = {
    sizeBytes: GIB,
    isEncrypted: false,
    maxChunkBytes: 512 * MIB,
    parallelParts: 4,
    copies: 1,
  };
  expect(planChunkCount({ ...request, candidates: createCandidates([{}]) })).toBe(4);
});

test('chunks cover the file without gaps', () => {
  const property = fc.property(planRequests, (request) => {
    const ranges = planRanges(request);
    const endOffsets = ranges.map(({ offset, length }) => offset + length);
    expect([0, ...endOffsets]).toEqual([...ranges.map(({ offset }) => offset), request.sizeBytes]);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test("no chunk exceeds the chunk size or a provider's limit", () => {
  const property = fc.property(planRequests, (request) => {
    const largestBytes = Math.max(...planRanges(request).map(({ length }) => length));
    const providerLimit = Math.min(
      ...request.candidates.map(({ maxChunkBytes }) => maxChunkBytes ?? Infinity),
    );
    expect(largestBytes).toBeLessThanOrEqual(request.maxChunkBytes);
    expect(getStoredSize(largestBytes, request.isEncrypted)).toBeLessThanOrEqual(providerLimit);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test.each(UPLOAD_RULES)('%s finds room for every planned chunk', (rule) => {
  const property = fc.property(planRequests, (request) => {
    const candidates = structuredClone(request.candidates);
    planRanges(request).forEach(({ length }, roundRobinCursor) => {
      const storedBytes = getStoredSize(length, request.isEncrypted);
      const chosen = chooseAccount({
        candidates,
        rule,
        roundRobinCursor,
        storedBytes,
        excludedIds: [],
      });
      expect(chosen.freeBytes ?? Infinity).toBeGreaterThan(storedBytes);
      if (chosen.freeBytes !== null) chosen.freeBytes -= storedBytes;
    });
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
