import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { base64nopad } from '@scure/base';
import { getParentPath } from '../common/paths';

/*
 * A channel has no directories, so each message's caption says where it belongs. An object is a
 * document, and a directory is a text message:
 *
 *   #tarn<hash of the parent's path>         lets a search return one directory's children
 *   #tarndir<hash of the parent's path>      only on a directory
 *   <the path in base64>                     Telegram would trim and filter a literal name
 */
const CAPTION_PATTERN = /^#tarn[0-9a-f]{20}\n(?:#tarndir[0-9a-f]{20}\n)?([A-Za-z0-9+/]+)(?:\s|$)/;

function hashPath(path: string): string {
  return bytesToHex(sha256(utf8ToBytes(path))).slice(0, 20);
}

export function formatChildTag(directoryPath: string): string {
  return `#tarn${hashPath(directoryPath)}`;
}

export function formatSubdirectoryTag(directoryPath: string): string {
  return `#tarndir${hashPath(directoryPath)}`;
}

export function formatCaption(path: string, kind: 'object' | 'directory'): string {
  const parentPath = getParentPath(path);
  const tags = [formatChildTag(parentPath)];
  if (kind === 'directory') tags.push(formatSubdirectoryTag(parentPath));
  return [...tags, base64nopad.encode(utf8ToBytes(path))].join('\n');
}

/** Returns the path in `caption`, or null if the app did not write it. */
export function parseCaption(caption: string): string | null {
  const encodedPath = CAPTION_PATTERN.exec(caption)?.[1];
  if (encodedPath === undefined) return null;
  try {
    return new TextDecoder().decode(base64nopad.decode(encodedPath));
  } catch {
    return null;
  }
}
