import { z } from 'zod';
import type { ProviderDescriptor } from '../../../src/ports/providers';
import { MIB } from '../../../src/utils/bytes';
import type { AdapterDependencies } from '../common/dependencies';
import { createSegmentedStorage } from '../common/segmented-storage';
import { WebDavClient } from './client';
import { createWebDavStore } from './store';

export const WEBDAV_SEGMENT_BYTES = 8 * MIB;

const credentialsSchema = z.object({
  url: z.string(),
  username: z.string(),
  password: z.string(),
  /** Saved once the server has rejected a larger request body. */
  segmentBytes: z.coerce.number().default(WEBDAV_SEGMENT_BYTES),
});

export function createWebDavDescriptor({ fetch, crypto }: AdapterDependencies): ProviderDescriptor {
  return {
    type: 'webdav',
    signIn: { kind: 'form' },
    openConnection(credentials, saveCredentials) {
      const { segmentBytes, ...login } = credentialsSchema.parse(credentials);
      const store = createWebDavStore(new WebDavClient(fetch, crypto, login));
      return {
        storage: createSegmentedStorage(store, {
          segmentBytes,
          pipelinedSegmentBytes: WEBDAV_SEGMENT_BYTES / 2,
          saveSegmentBytes: (value) =>
            saveCredentials({ ...credentials, segmentBytes: String(value) }),
        }),
        maxConcurrentRequests: 32,
      };
    },
  };
}
