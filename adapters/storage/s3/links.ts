import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';
import type { CryptoPrimitives } from '../../../src/ports/crypto';
import type { LinkProvider, RemoteObject } from '../../../src/ports/storage';
import { encodeComponent, encodePath, joinPath } from '../common/paths';
import { getObjectKey, type S3Client } from './client';
import { deleteObject, listDirectory } from './objects';

const LINKS_DIRECTORY = 'links';
/** The longest that SigV4 allows. */
const LINK_LIFETIME_SECONDS = 7 * 24 * 60 * 60;

const copySchema = z.object({ CopyObjectResult: z.object({ ETag: z.string() }) });

/**
 * A presigned URL cannot be revoked, so each points at a server-side copy that revoking deletes. A
 * copy's name is its object's revocation id plus a random suffix, so a revoked URL never works again.
 */
export function createS3Links(client: S3Client, crypto: CryptoPrimitives): LinkProvider {
  async function deleteLinkObjects(shouldDelete: (object: RemoteObject) => boolean): Promise<void> {
    const { objects } = await listDirectory(client, LINKS_DIRECTORY);
    for (const { remoteId } of objects.filter(shouldDelete)) await deleteObject(client, remoteId);
  }

  return {
    async createLink(remoteId, fileName) {
      const cutoff = client.getServerTime() - LINK_LIFETIME_SECONDS * 1000;
      await deleteLinkObjects(({ modifiedAt }) => modifiedAt !== null && modifiedAt < cutoff);
      const remoteIdHash = crypto.createHasher('sha256').update(utf8ToBytes(remoteId)).digest();
      const revocationId = bytesToHex(remoteIdHash.subarray(0, 16));
      const name = `${revocationId}-${bytesToHex(crypto.getRandomBytes(8))}`;
      const key = getObjectKey(joinPath(LINKS_DIRECTORY, name));
      const headers = {
        'x-amz-copy-source': encodePath(`/${client.bucket}/${getObjectKey(remoteId)}`),
        'x-amz-metadata-directive': 'REPLACE',
        'content-type': 'application/octet-stream',
        'content-disposition': `attachment; filename*=UTF-8''${encodeComponent(fileName)}`,
      };
      await client.fetchXml({ method: 'PUT', key, headers, body: new Uint8Array() }, copySchema);
      return {
        url: await client.presignDownload(key, LINK_LIFETIME_SECONDS),
        revocationId,
        expiresAt: client.getServerTime() + LINK_LIFETIME_SECONDS * 1000,
      };
    },

    revokeLink: (revocationId) =>
      deleteLinkObjects(({ name }) => name.startsWith(`${revocationId}-`)),
  };
}
