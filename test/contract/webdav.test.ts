import {
  createWebDavDescriptor,
  WEBDAV_SEGMENT_BYTES,
} from '../../adapters/storage/webdav/descriptor';
import { startWebDavServer } from '../../dev/servers/webdav/server';
import { describeStorageContract } from './storage-contract';
import { nativeCrypto, startLocalFixture } from './storage-fixture';

describeStorageContract(
  'WebDAV',
  () =>
    startLocalFixture(startWebDavServer, () =>
      createWebDavDescriptor({ fetch, crypto: nativeCrypto }),
    ),
  { pieceBytes: WEBDAV_SEGMENT_BYTES },
);
