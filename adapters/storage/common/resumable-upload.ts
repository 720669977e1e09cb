import { StorageError, type PutRequest, type RemoteObject } from '../../../src/ports/storage';
import { MIB } from '../../../src/utils/bytes';

/** A multiple of Google Drive's 256 KiB and of OneDrive's 320 KiB. */
const PIECE_BYTES = 5 * MIB;

export type SessionState =
  | { kind: 'open'; confirmedBytes: number }
  | { kind: 'complete'; object: RemoteObject }
  | { kind: 'expired' };

/** One provider's requests for uploading one object. A session is an upload URL or id. */
export interface UploadProtocol {
  uploadWhole(bytes: Uint8Array): Promise<RemoteObject>;
  startSession(): Promise<string>;
  fetchState(session: string): Promise<SessionState>;
  /** `bytes` is empty if the provider holds every byte but has not committed the object. */
  sendPiece(session: string, offset: number, bytes: Uint8Array): Promise<SessionState>;
  /** Returns the object at the upload's destination, if there is one. */
  findObject(): Promise<RemoteObject | null>;
}

export function formatContentRange(offset: number, length: number, totalBytes: number): string {
  return `bytes ${length === 0 ? '*' : `${offset}-${offset + length - 1}`}/${totalBytes}`;
}

/** Sends a small object in one request, and a large one in a session, which is the checkpoint. */
export async function uploadObject(
  protocol: UploadProtocol,
  request: PutRequest,
): Promise<RemoteObject> {
  const { source, checkpoint } = request;
  if (source.sizeBytes <= PIECE_BYTES) {
    return protocol.uploadWhole(await source.read({ offset: 0, length: source.sizeBytes }));
  }

  if (checkpoint) {
    const state = await protocol.fetchState(checkpoint);
    const resumedObject = await sendPieces(protocol, request, checkpoint, state);
    if (resumedObject) return resumedObject;
    // A session also ends on completion, and the response that said so may have been lost.
    const storedObject = await protocol.findObject();
    if (storedObject?.sizeBytes === source.sizeBytes) return storedObject;
  }

  const session = await protocol.startSession();
  const object = await sendPieces(protocol, request, session, { kind: 'open', confirmedBytes: 0 });
  if (!object) throw new StorageError('unreachable', 'The provider ended the upload early.');
  return object;
}

/** Returns null if the session expires. The provider's offset decides what is sent next. */
async function sendPieces(
  protocol: UploadProtocol,
  { source, onCheckpoint }: PutRequest,
  session: string,
  initialState: SessionState,
): Promise<RemoteObject | null> {
  let state = initialState;
  while (state.kind === 'open') {
    const offset = state.confirmedBytes;
    await onCheckpoint?.(session, offset);
    const length = Math.min(PIECE_BYTES, source.sizeBytes - offset);
    const bytes = length > 0 ? await source.read({ offset, length }) : new Uint8Array();
    state = await protocol.sendPiece(session, offset, bytes);
    if (state.kind === 'open' && state.confirmedBytes <= offset) {
      throw new StorageError('unreachable', 'The provider did not keep the data that was sent.');
    }
  }
  return state.kind === 'complete' ? state.object : null;
}
