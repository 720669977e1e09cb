/**
 * iOS ends access to a picked directory with the process. Such a directory is therefore known by a
 * `bookmark://<id>` URI, which resolves through a saved bookmark, also after the directory moves.
 */
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { getIosModule } from '../../../modules/tarn-files/ios-module';
import { joinUri, rebaseAppUri } from './uris';

const BOOKMARK_URI_PATTERN = /^bookmark:\/\/([^/]+)(.*)$/;

const directoryUris = new Map<string, string>();

/** Picking one directory twice gives the same URI. */
export async function createBookmarkUri(directoryUri: string): Promise<string> {
  const bookmarkId = bytesToHex(sha256(utf8ToBytes(directoryUri))).slice(0, 16);
  await getIosModule().saveBookmark(bookmarkId, directoryUri);
  directoryUris.delete(bookmarkId);
  return `bookmark://${bookmarkId}`;
}

/** Turns a URI that the app may have saved into one that native modules can open now. */
export async function resolveUri(uri: string): Promise<string> {
  const [, bookmarkId, relativePath] = BOOKMARK_URI_PATTERN.exec(uri) ?? [];
  if (!bookmarkId) return rebaseAppUri(uri);
  const directoryUri =
    directoryUris.get(bookmarkId) ?? (await getIosModule().openBookmark(bookmarkId));
  directoryUris.set(bookmarkId, directoryUri);
  return joinUri(directoryUri) + relativePath;
}
