import { z } from 'zod';
import type { ProviderDescriptor } from '../../../src/ports/providers';
import type { AdapterDependencies } from '../common/dependencies';
import { S3Client } from './client';
import { createS3Links } from './links';
import { createS3Storage } from './storage';

const credentialsSchema = z.object({
  endpoint: z.string(),
  region: z.string(),
  bucket: z.string(),
  accessKeyId: z.string(),
  secretAccessKey: z.string(),
});

export function createS3Descriptor({ fetch, crypto }: AdapterDependencies): ProviderDescriptor {
  return {
    type: 's3',
    signIn: { kind: 'form' },
    openConnection(credentials) {
      const client = new S3Client(fetch, crypto, credentialsSchema.parse(credentials));
      return {
        storage: createS3Storage(client),
        links: createS3Links(client, crypto),
        maxConcurrentRequests: 32,
      };
    },
  };
}
