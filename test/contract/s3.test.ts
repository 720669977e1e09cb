import { createS3Descriptor } from '../../adapters/storage/s3/descriptor';
import { S3_PAGE_SIZE } from '../../adapters/storage/s3/objects';
import { startS3Server } from '../../dev/servers/s3/server';
import { describeStorageContract } from './storage-contract';
import { nativeCrypto, startLocalFixture } from './storage-fixture';

describeStorageContract(
  'S3',
  () => startLocalFixture(startS3Server, () => createS3Descriptor({ fetch, crypto: nativeCrypto })),
  { pageSize: S3_PAGE_SIZE, hasLinks: true },
);
