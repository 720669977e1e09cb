import { afterAll, beforeAll, beforeEach } from 'vitest';
import { MIB } from '../../../src/utils/bytes';
import { startDriveFixture } from '../../contract/drive-fixture';
import { createRandomSource } from '../../contract/storage-fixture';

const LAST_PIECE_BYTES = 1000;
export const TWO_PIECE_BYTES = 5 * MIB + LAST_PIECE_BYTES;
export const FIRST_BYTES = { offset: 0, length: 10 };

export const isTokenRequest = (request) => request.url.endsWith('/oauth/token');
export const isLastPiece = (request) => request.body?.length === LAST_PIECE_BYTES;

/**
 * Gives each test of the enclosing suite an empty account and a new connection. The adapter's
 * requests are recorded in `requests`, and pass through `intercept`, which a test may replace.
 */
export function setUpDrive(drive) {
  const harness = {
    requests: [],
    intercept: null,

    /** Returns the response that `createResponse` builds for every request to the storage API. */
    mockApi(createResponse) {
      harness.intercept = (request, forward) =>
        isTokenRequest(request) ? forward() : createResponse();
    },

    /** Passes only the first request that satisfies `matches` to `handle`. */
    interceptOnce(matches, handle) {
      harness.intercept = (request, forward) => {
        if (!matches(request)) return forward();
        harness.intercept = null;
        return handle(forward, request);
      };
    },

    /** Lets the server process the first matching request, then fails as a dropped connection. */
    loseResponse(matches) {
      harness.interceptOnce(matches, async (forward) => {
        await forward();
        throw new TypeError('Network request failed');
      });
    },

    putObject: (path = 'a/data.bin', sizeBytes = 100) =>
      harness.storage.putChunk({ path, source: createRandomSource(sizeBytes) }),
    listStoredObjects: () => harness.server.listObjects(harness.account.id),
  };

  async function fetchThroughHarness(url, init) {
    const request = { url, ...init };
    const forward = (overrides?) => fetch(url, { ...init, ...overrides });
    harness.requests.push(request);
    return harness.intercept ? harness.intercept(request, forward) : forward();
  }

  beforeAll(async () => {
    Object.assign(harness, await startDriveFixture(drive, fetchThroughHarness));
  });
  afterAll(() => harness.close());
  beforeEach(async () => {
    await harness.server.reset();
    const savedCredentials = [];
    const connection = harness
      .createDescriptor()
      .openConnection(harness.account.credentials, async (saved) => savedCredentials.push(saved));
    Object.assign(harness, connection, { requests: [], intercept: null, savedCredentials });
  });
  return harness;
}
