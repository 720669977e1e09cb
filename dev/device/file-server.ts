import { MIB } from '../../src/utils/bytes';
import { getEntry, readBlob } from './file-store';

interface FileRequest {
  uri: string;
  rangeHeader: string | null;
}

interface FileResponse {
  status: number;
  headers?: Record<string, string>;
  body?: Blob;
}

/** A media element asks for the whole remainder of a file, and accepts a shorter range. */
const MAX_RANGE_BYTES = 8 * MIB;

async function buildResponse({ uri, rangeHeader }: FileRequest): Promise<FileResponse> {
  const entry = await getEntry(uri);
  if (!entry || entry.isDirectory) return { status: 404 };
  const match = /^bytes=(\d+)-(\d*)$/.exec(rangeHeader ?? '');
  if (!match) {
    return { status: 200, headers: { 'Accept-Ranges': 'bytes' }, body: await readBlob(uri) };
  }
  const offset = Number(match[1]);
  if (offset >= entry.sizeBytes) return { status: 416 };
  const length = match[2] ? Number(match[2]) + 1 - offset : MAX_RANGE_BYTES;
  const body = await readBlob(uri, { offset, length });
  const contentRange = `bytes ${offset}-${offset + body.size - 1}/${entry.sizeBytes}`;
  return { status: 206, headers: { 'Content-Range': contentRange }, body };
}

/** Resolves once dev/public/file-worker.js forwards this page's requests for file URIs to it. */
export async function startFileServer(): Promise<void> {
  const { serviceWorker } = navigator;
  serviceWorker.onmessage = async (event: MessageEvent<FileRequest>) => {
    event.ports[0]?.postMessage(await buildResponse(event.data).catch(() => ({ status: 404 })));
  };
  await serviceWorker.register('/file-worker.js');
  const registration = await serviceWorker.ready;
  if (serviceWorker.controller) return;
  await new Promise((resolve) => {
    serviceWorker.oncontrollerchange = resolve;
    registration.active?.postMessage('claim');
  });
}
