/** dev/public/file-worker.js serves every URI under this one. */
export const ROOT_URI = `${location.origin}/device-files`;
/** The app's private directories. */
export const APP_URI = `${ROOT_URI}/app`;
/** The user's own files, including the photo library. */
export const STORAGE_URI = `${ROOT_URI}/storage`;

export function joinUri(parentUri: string, ...segments: string[]): string {
  return [parentUri, ...segments.map(encodeURIComponent)].join('/');
}

export function getParentUri(uri: string): string {
  return uri.slice(0, uri.lastIndexOf('/'));
}

export function getUriName(uri: string): string {
  return decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1));
}

/** `path` is slash-separated, for example `Documents/Notes.txt`. */
export function getStorageUri(path: string): string {
  return joinUri(STORAGE_URI, ...path.split('/').filter(Boolean));
}

export function getStoragePath(uri: string): string {
  return decodeURIComponent(uri.slice(STORAGE_URI.length + 1));
}
