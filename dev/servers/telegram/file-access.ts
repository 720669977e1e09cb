import type { tl } from '@mtcute/core';
import Long from 'long';
import { KIB, MIB } from '../../../src/utils/bytes';
import type { AccountState, StoredDocument } from './account-state';
import type { FileStore } from './file-store';
import { RpcError, type Handlers } from './rpc';

const HOME_DC_ID = 2;
const REFERENCE_LIFETIME_MS = 10 * 60_000;

/** Issues file references, and checks that a download presents one at the right data centre. */
export class FileAccess {
  /** Where files are served. Documents always name the home data centre. */
  fileDcId = HOME_DC_ID;
  private generation = 0;

  constructor(private readonly state: AccountState) {}

  expireReferences(): void {
    this.generation++;
  }

  describeDocument(
    channelId: number,
    message: { id: number; date: number },
    document: StoredDocument,
  ): tl.RawDocument {
    const expiresAt = Date.now() + REFERENCE_LIFETIME_MS;
    return {
      _: 'document',
      id: Long.fromString(document.id),
      accessHash: Long.fromString(document.accessHash),
      fileReference: Buffer.from([channelId, message.id, this.generation, expiresAt].join(':')),
      date: message.date,
      mimeType: 'application/octet-stream',
      size: document.sizeBytes,
      dcId: HOME_DC_ID,
      attributes: [{ _: 'documentAttributeFilename', fileName: document.fileName }],
    };
  }

  resolveLocation(location: tl.TypeInputFileLocation, dcId = HOME_DC_ID): StoredDocument {
    if (location._ !== 'inputDocumentFileLocation') throw new RpcError(400, 'LOCATION_INVALID');
    if (dcId !== this.fileDcId) throw new RpcError(303, `FILE_MIGRATE_${this.fileDcId}`);
    const fields = Buffer.from(location.fileReference).toString().split(':').map(Number);
    const [channelId = 0, messageId = 0, generation, expiresAt] = fields;
    if (expiresAt === undefined) throw new RpcError(400, 'FILE_REFERENCE_INVALID');

    const document = this.state.channels.get(channelId)?.messages.get(messageId)?.document;
    if (!document || generation !== this.generation || expiresAt < Date.now()) {
      throw new RpcError(400, 'FILE_REFERENCE_EXPIRED');
    }
    if (!location.id.equals(document.id) || !location.accessHash.equals(document.accessHash)) {
      throw new RpcError(400, 'FILE_ID_INVALID');
    }
    return document;
  }
}

export function createFileHandlers(files: FileStore, access: FileAccess): Handlers {
  return {
    'upload.saveFilePart'(request, { authKey }) {
      files.savePart(authKey, request);
      return true;
    },
    'upload.saveBigFilePart'(request, { authKey }) {
      files.savePart(authKey, request);
      return true;
    },
    'upload.getFile'(request, { dcId }) {
      assertAligned(request);
      const document = access.resolveLocation(request.location, dcId);
      const bytes = files.readDocument(document, request.offset, request.limit);
      return { _: 'upload.file', type: { _: 'storage.filePartial' }, mtime: 0, bytes };
    },
  };
}

function assertAligned({ offset, limit, precise }: tl.upload.RawGetFileRequest): void {
  const alignment = precise ? KIB : 4 * KIB;
  if (offset < 0 || offset % alignment !== 0) throw new RpcError(400, 'OFFSET_INVALID');
  const isValidSize = limit > 0 && limit % alignment === 0 && (precise || MIB % limit === 0);
  const crossesBoundary = Math.floor(offset / MIB) !== Math.floor((offset + limit - 1) / MIB);
  if (!isValidSize || crossesBoundary) throw new RpcError(400, 'LIMIT_INVALID');
}
