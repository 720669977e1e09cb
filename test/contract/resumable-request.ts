import { createRandomSource } from './storage-fixture';

/** A `PutRequest` that keeps its latest checkpoint, as the engine does between attempts. */
export function createResumableRequest(path: string, sizeBytes = 100) {
  const request = {
    path,
    source: createRandomSource(sizeBytes),
    checkpoint: null,
    async onCheckpoint(checkpoint) {
      request.checkpoint = checkpoint;
    },
  };
  return request;
}
