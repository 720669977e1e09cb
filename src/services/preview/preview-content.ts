import type { Ports } from '../../ports';
import { AbortError, onAbort } from '../../utils/async';
import { KIB } from '../../utils/bytes';
import { decodeText } from '../../utils/decode-text';
import { getFileKind } from '../catalog/file-kind';
import type { FileItem } from '../catalog/model';
import type { Engine } from '../engine';
import { getMediaKind, SVG_MIME } from '../photos/media-kind';
import { downloadHead } from '../transfers/download/download-head';
import type { Transfer } from '../transfers/transfer';

export const MAX_TEXT_BYTES = 256 * KIB;

export type PreviewKind = 'image' | 'video' | 'audio' | 'pdf' | 'text';

export type PreviewContent =
  | { kind: Exclude<PreviewKind, 'text'>; uri: string }
  | { kind: 'text'; text: string; isPartial: boolean }
  /** The content is not what the file's name says. */
  | { kind: 'unreadable' };

interface FetchOptions {
  signal?: AbortSignal;
  onTransfer?: (transfer: Transfer) => void;
}

/** Null if there is nothing to show. HTML and SVG are shown as their source, so they stay inert. */
export function getPreviewKind(file: FileItem): PreviewKind | null {
  if (file.sizeBytes === 0) return null;
  const kind = file.mime === SVG_MIME ? 'text' : getFileKind(file.mime);
  return kind === 'audio' || kind === 'pdf' || kind === 'text' ? kind : getMediaKind(file);
}

async function waitUntilOnline(device: Ports['device'], signal?: AbortSignal): Promise<void> {
  const subscriptions: (() => void)[] = [];
  await new Promise<void>((resolve, reject) => {
    const checkNetwork = () => device.getState().network !== 'offline' && resolve();
    subscriptions.push(
      device.subscribe(checkNetwork),
      onAbort(signal, () => reject(new AbortError())),
    );
    checkNetwork();
  }).finally(() => subscriptions.forEach((unsubscribe) => unsubscribe()));
}

async function fetchTextHead(engine: Engine, file: FileItem, options: FetchOptions) {
  const { localCopies, ports } = engine;
  const uri =
    file.sizeBytes > MAX_TEXT_BYTES
      ? await localCopies.findLocalUri(file.id)
      : await localCopies.fetchLocalUri(file.id, options);
  if (uri) return ports.files.readBytes(uri, { offset: 0, length: MAX_TEXT_BYTES });
  await waitUntilOnline(ports.device, options.signal);
  return downloadHead(engine, file, MAX_TEXT_BYTES, options.signal);
}

/** Uses the copy on this device if there is one. Of a long text file, downloads only the head. */
export async function fetchPreviewContent(
  engine: Engine,
  file: FileItem,
  options: FetchOptions = {},
): Promise<PreviewContent> {
  const kind = getPreviewKind(file);
  if (kind === null) return { kind: 'unreadable' };
  if (kind !== 'text')
    return { kind, uri: await engine.localCopies.fetchLocalUri(file.id, options) };

  const bytes = await fetchTextHead(engine, file, options);
  const text = decodeText(bytes);
  if (text.includes('\0')) return { kind: 'unreadable' };
  return { kind, text, isPartial: bytes.length < file.sizeBytes };
}
