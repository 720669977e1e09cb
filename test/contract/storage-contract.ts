import PQueue from 'p-queue';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import type { AccountFault } from '../../dev/servers/local-server';
import type { Connection } from '../../src/ports/providers';
import { MIB } from '../../src/utils/bytes';
import { createRandomSource, summarizeBytes, type StorageFixture } from './storage-fixture';

interface ContractOptions {
  /** The number of bytes between two checkpoints. */
  pieceBytes?: number;
  /** The most objects in one page of the server's listing. */
  pageSize?: number;
  hasLinks?: boolean;
  /** The faults that the fixture's `setFault` can inject. */
  faults?: AccountFault[];
}

const UNUSUAL_NAMES = [
  'two words.txt',
  "a+b=c&d;e,f'(g)!.txt",
  '100% #1 %41 [x]@$.bin',
  'صورة עברית.jpg',
  '写真 🏔️.png',
  'caf\u00e9.txt',
  'cafe\u0301.txt',
  '12e3',
  'page.html',
  'a.0001-5-10.tarnpart',
];

/** The behaviour that the engine relies on from every `StorageProvider` and `LinkProvider`. */
export function describeStorageContract(
  name: string,
  startFixture: () => StorageFixture | Promise<StorageFixture>,
  options: ContractOptions = {},
) {
  const { pieceBytes = 5 * MIB, pageSize = 20, hasLinks = false } = options;
  const { faults = ['unreachable', 'auth', 'full', 'throttled'] } = options;

  describe(`storage contract: ${name}`, () => {
    let fixture: StorageFixture;
    let connection: Connection;
    let directoryPath: string;
    let testCount = 0;

    beforeAll(async () => {
      fixture = await startFixture();
    });
    afterAll(() => fixture?.close?.());
    beforeEach(() => {
      connection = fixture.openConnection();
      directoryPath = `contract/test-${++testCount}`;
    });
    afterEach(async () => {
      await fixture.setFault?.(null);
      await connection.close?.();
    });

    async function putObject(objectName: string, sizeBytes = 1000) {
      const source = createRandomSource(sizeBytes);
      const path = `${directoryPath}/${objectName}`;
      return { path, source, object: await connection.storage.putChunk({ path, source }) };
    }

    /** Aborts an upload after its first piece, then reconnects as a restarted app would. */
    async function interruptUpload() {
      const source = createRandomSource(2 * pieceBytes + 1000);
      const path = `${directoryPath}/interrupted.bin`;
      const controller = new AbortController();
      const progress = { checkpoint: '', confirmedBytes: 0 };
      const upload = connection.storage.putChunk({
        path,
        source,
        signal: controller.signal,
        async onCheckpoint(checkpoint, confirmedBytes) {
          Object.assign(progress, { checkpoint, confirmedBytes });
          if (confirmedBytes > 0) controller.abort();
        },
      });
      await expect(upload).rejects.toMatchObject({ name: 'AbortError' });
      await connection.close?.();
      connection = fixture.openConnection();
      source.readRanges.length = 0;
      return { path, source, ...progress };
    }

    async function expectContent(remoteId: string, expectedBytes: Uint8Array) {
      const range = { offset: 0, length: expectedBytes.length };
      const actualBytes = await connection.storage.getChunk(remoteId, range);
      expect(summarizeBytes(actualBytes)).toEqual(summarizeBytes(expectedBytes));
    }

    async function listRemoteIds() {
      const { objects } = await connection.storage.list(directoryPath);
      return objects.map((object) => object.remoteId).sort();
    }

    it.each([1, pieceBytes - 1, pieceBytes, pieceBytes + 1, 2 * pieceBytes])(
      'round-trips %i bytes',
      async (sizeBytes) => {
        const { object, source } = await putObject('data.bin', sizeBytes);
        expect(object).toMatchObject({ name: 'data.bin', sizeBytes });
        await expectContent(object.remoteId, source.bytes);
      },
    );

    it.each(UNUSUAL_NAMES)('round-trips the name %s', async (objectName) => {
      const { object, source } = await putObject(objectName);
      const { objects } = await connection.storage.list(directoryPath);
      expect(objects.map((listed) => [listed.remoteId, listed.name.normalize()])).toEqual([
        [object.remoteId, objectName.normalize()],
      ]);
      await expectContent(object.remoteId, source.bytes);
    });

    it.each([
      { offset: 0, length: 1 },
      { offset: 123, length: 456 },
      { offset: 999, length: 1 },
      { offset: 900, length: 500 },
      { offset: 1000, length: 10 },
    ])('reads $length bytes at offset $offset of 1000', async (range) => {
      const { object, source } = await putObject('data.bin');
      const expectedBytes = source.bytes.slice(range.offset, range.offset + range.length);
      const actualBytes = await connection.storage.getChunk(object.remoteId, range);
      expect([...actualBytes]).toEqual([...expectedBytes]);
    });

    it('reads a range across a piece boundary', async () => {
      const { object, source } = await putObject('data.bin', pieceBytes + 100);
      const range = { offset: pieceBytes - 7, length: 20 };
      const actualBytes = await connection.storage.getChunk(object.remoteId, range);
      expect([...actualBytes]).toEqual([...(await source.read(range))]);
    });

    describe.each([1000, pieceBytes + 1000])('an object of %i bytes', (sizeBytes) => {
      it('is described alike by putChunk, stat and list', async () => {
        const { object } = await putObject('data.bin', sizeBytes);
        const expectedObject = { ...object, modifiedAt: expect.any(Number) };
        expect(await connection.storage.stat(object.remoteId)).toEqual(expectedObject);
        expect((await connection.storage.list(directoryPath)).objects).toEqual([expectedObject]);
      });

      it("has a hash that agrees with the connection's hasher, or else with stat", async () => {
        const { object, source } = await putObject('data.bin', sizeBytes);
        const hasher = connection.createHasher?.();
        hasher?.update(source.bytes);
        const storedObject = await connection.storage.stat(object.remoteId);
        expect(object.hash).toBe(hasher ? hasher.digest() : storedObject?.hash);
      });

      it('exists once after a repeated putChunk', async () => {
        const source = createRandomSource(sizeBytes);
        const request = {
          path: `${directoryPath}/data.bin`,
          source,
          checkpoint: null as string | null,
          async onCheckpoint(checkpoint: string) {
            request.checkpoint = checkpoint;
          },
        };
        await connection.storage.putChunk({ ...request });
        const { remoteId } = await connection.storage.putChunk({ ...request });
        expect(await listRemoteIds()).toEqual([remoteId]);
        await expectContent(remoteId, source.bytes);
      });

      it('is absent from stat, list and getChunk once deleted', async () => {
        const { remoteId } = (await putObject('data.bin', sizeBytes)).object;
        await connection.storage.delete({ remoteId });
        expect(await connection.storage.stat(remoteId)).toBeNull();
        expect(await listRemoteIds()).toEqual([]);
        const download = connection.storage.getChunk(remoteId, { offset: 0, length: 10 });
        await expect(download).rejects.toMatchObject({ kind: 'missing' });
      });

      it("passes the source's error through", async () => {
        const error = new Error('The source file was removed.');
        const source = { sizeBytes, read: () => Promise.reject(error) };
        const upload = connection.storage.putChunk({ path: `${directoryPath}/data.bin`, source });
        await expect(upload).rejects.toBe(error);
      });
    });

    it("passes onCheckpoint's error through", async () => {
      const error = new Error('The checkpoint could not be saved.');
      const upload = connection.storage.putChunk({
        path: `${directoryPath}/data.bin`,
        source: createRandomSource(pieceBytes + 1000),
        onCheckpoint: () => Promise.reject(error),
      });
      await expect(upload).rejects.toBe(error);
    });

    it('resumes from a checkpoint on a new connection', async () => {
      const { confirmedBytes, ...request } = await interruptUpload();
      const { remoteId } = await connection.storage.putChunk(request);
      const readOffsets = request.source.readRanges.map((range) => range.offset);
      expect(Math.min(...readOffsets)).toBe(confirmedBytes);
      await expectContent(remoteId, request.source.bytes);
    });

    it('restarts an upload whose checkpoint has expired', async () => {
      const { path, source, checkpoint } = await interruptUpload();
      if (fixture.expireUploads) await fixture.expireUploads();
      else await connection.storage.delete({ path, checkpoint });
      const { remoteId } = await connection.storage.putChunk({ path, source, checkpoint });
      expect(await listRemoteIds()).toEqual([remoteId]);
      await expectContent(remoteId, source.bytes);
    });

    it('leaves nothing of an aborted upload that is deleted by path', async () => {
      const { path, checkpoint } = await interruptUpload();
      await connection.storage.delete({ path, checkpoint });
      expect(await listRemoteIds()).toEqual([]);
    });

    it('deletes by path only the object with that exact name', async () => {
      const { path } = await putObject('data.bin');
      const sibling = await putObject('data.bin.bak');
      await connection.storage.delete({ path, checkpoint: null });
      expect(await listRemoteIds()).toEqual([sibling.object.remoteId]);
    });

    it('succeeds in deleting an object twice', async () => {
      const { remoteId } = (await putObject('data.bin')).object;
      await connection.storage.delete({ remoteId });
      await expect(connection.storage.delete({ remoteId })).resolves.toBeUndefined();
    });

    it('succeeds in deleting a path that never existed', async () => {
      const target = { path: `${directoryPath}/absent/data.bin`, checkpoint: null };
      await expect(connection.storage.delete(target)).resolves.toBeUndefined();
    });

    it('lists an absent directory as empty', async () => {
      const listing = await connection.storage.list(`${directoryPath}/absent`);
      expect(listing).toEqual({ objects: [], directoryNames: [] });
    });

    it('lists direct children only', async () => {
      await putObject('top.bin');
      await putObject('nested/deep/data.bin');
      expect(await connection.storage.list(directoryPath)).toMatchObject({
        objects: [{ name: 'top.bin' }],
        directoryNames: ['nested'],
      });
    });

    it('lists the root directory', async () => {
      await putObject('data.bin');
      await connection.storage.putChunk({ path: 'root.bin', source: createRandomSource(10) });
      expect(await connection.storage.list('')).toMatchObject({
        objects: [{ name: 'root.bin' }],
        directoryNames: expect.arrayContaining(['contract']),
      });
    });

    it('lists every page of objects written concurrently to a new directory', async () => {
      const uploads = await new PQueue({ concurrency: connection.maxConcurrentRequests }).addAll(
        Array.from({ length: pageSize + 5 }, (_, index) => () => putObject(`${index}.bin`, 10)),
      );
      expect(await listRemoteIds()).toEqual(uploads.map(({ object }) => object.remoteId).sort());
    });

    it('reports quota figures as null or a byte count', async () => {
      const { totalBytes, usedBytes } = await connection.storage.quota();
      expect(totalBytes).toSatisfy((value) => value === null || value > 0);
      expect(usedBytes).toSatisfy((value) => value === null || value >= 0);
    });

    for (const fault of faults) {
      it(`rejects putChunk with the error kind ${fault}`, async () => {
        await fixture.setFault?.(fault);
        await expect(putObject('data.bin')).rejects.toMatchObject({
          name: 'StorageError',
          kind: fault,
        });
      });
    }

    for (const kind of faults.filter((fault) => fault === 'unreachable' || fault === 'auth')) {
      it(`rejects reads with the error kind ${kind}, never reporting absence`, async () => {
        const { storage } = connection;
        const { remoteId } = (await putObject('data.bin')).object;
        await fixture.setFault?.(kind);
        await expect(storage.stat(remoteId)).rejects.toMatchObject({ kind });
        await expect(storage.list(directoryPath)).rejects.toMatchObject({ kind });
        await expect(storage.quota()).rejects.toMatchObject({ kind });
        const download = storage.getChunk(remoteId, { offset: 0, length: 10 });
        await expect(download).rejects.toMatchObject({ kind });
      });
    }

    if (hasLinks) {
      const fetchLink = (url: string) => (fixture.fetchLink ?? fetch)(url);

      const createLink = async () => {
        const { object, source } = await putObject('data.bin');
        const link = await connection.links.createLink(object.remoteId, "Zoë's trip (1).jpg");
        return { object, source, ...link };
      };

      it('serves a link without credentials', async () => {
        const { url, source } = await createLink();
        const response = await fetchLink(url);
        expect(new Uint8Array(await response.arrayBuffer())).toEqual(source.bytes);
      });

      it('stops serving a revoked link', async () => {
        const { url, revocationId } = await createLink();
        await connection.links.revokeLink(revocationId);
        expect((await fetchLink(url)).ok).toBe(false);
      });

      it('ends every link to an object with one revocation', async () => {
        const { object, url } = await createLink();
        const secondLink = await connection.links.createLink(object.remoteId, 'second.jpg');
        await connection.links.revokeLink(secondLink.revocationId);
        expect((await fetchLink(url)).ok).toBe(false);
      });

      it('keeps the object when its link is revoked, even twice', async () => {
        const { object, source, revocationId } = await createLink();
        await connection.links.revokeLink(revocationId);
        await connection.links.revokeLink(revocationId);
        await expectContent(object.remoteId, source.bytes);
      });
    }
  });
}
