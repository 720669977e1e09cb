import { expect, test } from 'vitest';
import { copyChunk } from '../../../src/services/transfers/replication/copy-chunk';
import { verifyReplica } from '../../../src/services/transfers/replication/verify-replica';
import { KIB } from '../../../src/utils/bytes';
import type { MemoryProvider } from '../../fakes/memory-provider';
import { createBytes } from '../../support/bytes';
import { createTestPool } from '../../support/test-pool';

const DOCUMENT_BYTES = createBytes(KIB);

function rewriteOfficeDocuments(provider: MemoryProvider) {
  provider.afterWrite = ({ operation, path }) => {
    if (operation === 'putChunk' && path.endsWith('.docx')) provider.flipBit(path);
  };
}

test('a document is uploaded intact to a provider that rewrites files with its extension', async () => {
  const { device, providers } = await createTestPool();
  rewriteOfficeDocuments(providers[0]);

  const file = await device.uploadFile('report.docx', DOCUMENT_BYTES);

  expect(await device.downloadFile(file.id)).toEqual(DOCUMENT_BYTES);
});

test('a document is copied intact to a provider that rewrites files with its extension', async () => {
  const { device, providers } = await createTestPool([{}, {}], { uploadRule: 'customOrder' });
  rewriteOfficeDocuments(providers[1]);
  const file = await device.uploadFile('report.docx', DOCUMENT_BYTES);
  const ref = { fileId: file.id, versionId: file.currentVersionId, chunkIndex: 0 };

  const replica = await copyChunk(device.engine, ref);

  expect(await verifyReplica(device.engine, ref, replica, { depth: 'bytes' })).toBe('stored');
});
