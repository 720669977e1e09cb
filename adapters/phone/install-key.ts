/**
 * The iOS keychain outlives an uninstall, and the app's files do not. Secrets are therefore
 * encrypted with a key in a file, so that uninstalling makes them unreadable.
 */
import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { bytesToUtf8, managedNonce, randomBytes, utf8ToBytes } from '@noble/ciphers/utils.js';
import { base64 } from '@scure/base';
import { File } from 'expo-file-system';
import { getAppUri } from './files/uris';

const KEY_BYTES = 32;

/** Throws while the key file is unreadable. A key is never replaced. */
function createCipher() {
  const keyFile = new File(getAppUri('data', 'install-key'));
  if (!keyFile.exists) keyFile.create({ intermediates: true });
  if (keyFile.bytesSync().length === 0) keyFile.write(randomBytes(KEY_BYTES));
  return managedNonce(xchacha20poly1305)(keyFile.bytesSync());
}

/** Returns base64. */
export function encryptWithInstallKey(secret: string): string {
  return base64.encode(createCipher().encrypt(utf8ToBytes(secret)));
}

/** Returns null if an earlier installation encrypted `ciphertext`. */
export function decryptWithInstallKey(ciphertext: string): string | null {
  const cipher = createCipher();
  try {
    return bytesToUtf8(cipher.decrypt(base64.decode(ciphertext)));
  } catch {
    return null;
  }
}
