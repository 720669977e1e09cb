/** The directory in each account that holds everything the app stores. */
export const ROOT_DIRECTORY = 'Tarn';

export function getBaseName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

/** Returns `''` for a top-level path. */
export function getParentPath(path: string): string {
  return path.slice(0, Math.max(0, path.lastIndexOf('/')));
}

export function joinPath(...paths: string[]): string {
  return paths.filter((path) => path !== '').join('/');
}

/** Percent-encodes everything but RFC 3986's unreserved characters, as SigV4 requires. */
export function encodeComponent(text: string): string {
  return encodeURIComponent(text).replace(
    /[!'()*]/g,
    (character) => `%${character.charCodeAt(0).toString(16).toUpperCase()}`,
  );
}

export function encodePath(path: string): string {
  return path.split('/').map(encodeComponent).join('/');
}
