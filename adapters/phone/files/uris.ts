import { randomUUID } from 'expo-crypto';
import { Paths } from 'expo-file-system';
import type { AppDirectory } from '../../../src/ports/file-system';
import { encodeComponent } from '../../storage/common/paths';
import { IS_ANDROID } from '../system';

const APP_DIRECTORY_URIS: Record<AppDirectory, string> = {
  cache: joinUri(Paths.cache.uri, 'Tarn'),
  // On iOS the Files app shows the whole document directory, so private data is kept outside it.
  data: IS_ANDROID
    ? joinUri(Paths.document.uri, 'data')
    : joinUri(Paths.cache.parentDirectory.uri, 'Application Support', 'Tarn'),
  shared: IS_ANDROID ? joinUri(Paths.document.uri, 'shared') : Paths.document.uri,
};

const IOS_CONTAINER_PATTERN = /^file:.*?\/Data\/Application\/[\dA-F-]{36}/;

/** Android finds no MIME type for a URI that holds an unescaped `~`. */
function encodeSegment(segment: string): string {
  return encodeComponent(segment).replaceAll('~', '%7E');
}

/** `Paths.join` leaves characters such as `[` and `|` unescaped, which Android's parser rejects. */
export function joinUri(baseUri: string, ...segments: string[]): string {
  if (segments.some((segment) => /^\.{0,2}$|\//.test(segment))) {
    throw new Error('A path segment must not be empty, "." or "..", or contain "/"');
  }
  return [baseUri.replace(/\/$/, ''), ...segments.map(encodeSegment)].join('/');
}

export function getAppUri(directory: AppDirectory, ...segments: string[]): string {
  return joinUri(APP_DIRECTORY_URIS[directory], ...segments);
}

/** Returns a new ASCII file name that keeps the extension of `name`, which decoders rely on. */
function createUniqueName(name: string): string {
  return randomUUID() + (/\.[a-z\d]{1,8}$/i.exec(name)?.[0] ?? '');
}

export function createTemporaryUri(name: string): string {
  return getAppUri('cache', 'temporary', createUniqueName(name));
}

/** For the durable copy of a picked or shared file. */
export function createImportUri(name: string): string {
  return getAppUri('data', 'imports', createUniqueName(name));
}

/** iOS moves the app's container on an update, which invalidates the URIs that were saved before. */
export function rebaseAppUri(uri: string): string {
  const containerUri = IOS_CONTAINER_PATTERN.exec(APP_DIRECTORY_URIS.cache)?.[0];
  return containerUri ? uri.replace(IOS_CONTAINER_PATTERN, containerUri) : uri;
}

export function isAppUri(uri: string): boolean {
  return Object.values(APP_DIRECTORY_URIS).some((root) =>
    `${rebaseAppUri(uri)}/`.startsWith(`${joinUri(root)}/`),
  );
}

export function isContentUri(uri: string): boolean {
  return uri.startsWith('content://');
}
