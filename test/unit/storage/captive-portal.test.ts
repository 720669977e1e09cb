import { describe, expect, it } from 'vitest';
import { createS3Descriptor } from '../../../adapters/storage/s3/descriptor';
import { createWebDavDescriptor } from '../../../adapters/storage/webdav/descriptor';
import { createRandomSource, nativeCrypto } from '../../contract/storage-fixture';

const ADAPTERS = [
  {
    name: 'WebDAV',
    createDescriptor: createWebDavDescriptor,
    credentials: { url: 'http://nas.example', username: 'user', password: 'password' },
  },
  {
    name: 'S3',
    createDescriptor: createS3Descriptor,
    credentials: {
      endpoint: 'http://s3.example',
      region: '',
      bucket: 'photos',
      accessKeyId: 'key',
      secretAccessKey: 'secret',
    },
  },
];

describe.each(ADAPTERS)(
  '$name behind a portal or a broken proxy',
  ({ createDescriptor, credentials }) => {
    it.each([
      [200, 'text/html'],
      [401, 'text/html'],
      [403, 'text/html'],
      [404, 'text/html'],
      [405, 'text/html'],
      [511, 'text/html'],
      [404, 'text/plain'],
      [502, 'text/plain'],
    ])(
      'is unreachable in every operation when all replies are %i %s',
      async (status, contentType) => {
        const fetch = async () =>
          new Response('<html>Sign in</html>', {
            status,
            headers: { 'content-type': contentType },
          });
        const { storage } = createDescriptor({ fetch, crypto: nativeCrypto }).openConnection(
          credentials,
          async () => {},
        );

        const results = await Promise.allSettled([
          storage.putChunk({ path: 'a.jpg', source: createRandomSource(20) }),
          storage.getChunk('a.jpg', { offset: 0, length: 20 }),
          storage.getChunk('a.jpg', { offset: 5000, length: 20 }),
          storage.getChunk('page.html', { offset: 0, length: 20 }),
          storage.stat('a.jpg'),
          storage.delete({ remoteId: 'a.jpg' }),
          storage.list(''),
          storage.quota(),
        ]);

        expect(results.map((result) => result.reason?.kind)).toEqual(
          results.map(() => 'unreachable'),
        );
      },
    );
  },
);
