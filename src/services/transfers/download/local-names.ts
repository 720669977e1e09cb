import { utf8ToBytes } from '@noble/hashes/utils.js';
import { splitExtension } from '../../catalog/names';

const MAX_NAME_BYTES = 255;
/** What Android's shared storage and FAT-formatted cards reject. */
const UNSAFE_CHARACTERS = /["*/:<>?\\|\p{Cc}]/gu;

/**
 * A name that the device's file systems accept and that cannot leave its directory.
 * A `copyNumber` above 1 is inserted before the extension, as in `photo (2).jpg`.
 */
export function toSafeLocalName(name: string, copyNumber = 1): string {
  const safeName = name.replace(UNSAFE_CHARACTERS, '_').trim().replace(/\.$/, '_') || '_';
  const { stem, extension } = splitExtension(safeName);
  const suffix = copyNumber > 1 ? ` (${copyNumber})${extension}` : extension;
  const characters = [...stem];
  while (utf8ToBytes(characters.join('') + suffix).length > MAX_NAME_BYTES) characters.pop();
  return characters.join('') + suffix;
}

/** Names with the same key are one file on a case-insensitive or normalising file system. */
export function getLocalNameKey(name: string): string {
  return name.normalize('NFC').toLowerCase();
}
