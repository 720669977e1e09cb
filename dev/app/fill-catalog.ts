import { bytesToHex } from '@noble/hashes/utils.js';
import { millisecondsInDay } from 'date-fns/constants';
import type { Engine } from '../../src/services/engine';
import { ensureFolderId } from './uploads';

const FILES_PER_DAY = 40;

interface FillOptions {
  fileCount: number;
  folderName?: string;
  kind?: 'text' | 'photo';
}

/** Adds empty files, which need no upload, to one folder. Resolves to the folder's id. */
export async function fillCatalog(
  engine: Engine,
  { fileCount, folderName = 'Many files', kind = 'text' }: FillOptions,
): Promise<string> {
  const { catalog, ports } = engine;
  const folderId = ensureFolderId(engine, folderName);
  const sha256 = bytesToHex(ports.crypto.createHasher('sha256').digest());
  const isPhoto = kind === 'photo';
  const now = ports.clock.getTime();

  catalog.batchChanges(() => {
    for (let number = 1; number <= fileCount; number++) {
      const id = `${folderId}${kind}${number}`;
      const createdAt = now - (number * millisecondsInDay) / FILES_PER_DAY;
      catalog.addVersion({
        fileId: id,
        folderId,
        name: isPhoto ? `IMG_${number}.jpg` : `File ${number}.txt`,
        mime: isPhoto ? 'image/jpeg' : 'text/plain',
        modifiedAt: createdAt,
        media: {
          capturedAt: isPhoto ? createdAt : null,
          captureOffsetMinutes: null,
          durationMs: null,
        },
        version: {
          id,
          sizeBytes: 0,
          sha256,
          createdAt,
          keyId: null,
          requiredCopies: 1,
          chunks: [],
        },
      });
    }
  });
  await catalog.flush();
  return folderId;
}
