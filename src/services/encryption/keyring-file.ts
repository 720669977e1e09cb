import { bytesToUtf8 } from '@noble/ciphers/utils.js';
import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';
import type { CryptoPrimitives } from '../../ports/crypto';
import { MIB } from '../../utils/bytes';
import { parseJson } from '../../utils/json';
import { createId } from '../common/ids';
import { decryptMessage, encryptMessage } from './frames';

const KEY_BYTES = 32;
const SALT_BYTES = 16;
const SCRYPT_PARAMS = { N: 2 ** 17, r: 8, p: 1 };
const MAX_SCRYPT_MEMORY_BYTES = 256 * MIB;

const hexSchema = z.hex().refine((text) => text.length % 2 === 0);
const keyIdSchema = z.string().regex(/^[a-z2-7]{16}$/);

/** Bounded, so that a key file cannot exhaust the device's memory or time. */
const scryptSchema = z
  .object({ N: z.int().min(2 ** 14), r: z.int().min(8), p: z.int().min(1).max(4) })
  .refine(({ N, r }) => 128 * N * r <= MAX_SCRYPT_MEMORY_BYTES && (N & (N - 1)) === 0);

export const keyFileSchema = z.object({
  /** The write key: the one that encrypts new data. */
  keyId: keyIdSchema,
  generation: z.int().positive(),
  scrypt: scryptSchema,
  salt: hexSchema,
  /** The write key, encrypted with the key derived from the password. */
  wrappedKey: hexSchema,
  /** Every pool key by id, encrypted with the write key. */
  wrappedKeys: hexSchema,
});

export type KeyFile = z.infer<typeof keyFileSchema>;

export interface OpenKeyFile {
  file: KeyFile;
  writeKey: Uint8Array;
  keys: Map<string, Uint8Array>;
}

/** Authenticates the other members, so that they cannot be changed without the write key. */
function getKeysContext(file: Omit<KeyFile, 'wrappedKeys'>): string {
  const { keyId, generation, scrypt, salt, wrappedKey } = file;
  return ['tarn-keys', keyId, generation, scrypt.N, scrypt.r, scrypt.p, salt, wrappedKey].join(':');
}

/** Keyboards compose accents in different ways, and autocompletion or pasting adds white space. */
export function normalizePassword(password: string): string {
  return password.trim().normalize('NFC');
}

function derivePasswordKey(
  crypto: CryptoPrimitives,
  password: string,
  { salt, scrypt }: Pick<KeyFile, 'salt' | 'scrypt'>,
): Promise<Uint8Array> {
  return crypto.deriveKey(utf8ToBytes(normalizePassword(password)), hexToBytes(salt), scrypt);
}

function wrapKeys(
  crypto: CryptoPrimitives,
  header: Omit<KeyFile, 'wrappedKeys'>,
  writeKey: Uint8Array,
  keys: Map<string, Uint8Array>,
): OpenKeyFile {
  const hexKeys = Object.fromEntries(Array.from(keys, ([id, key]) => [id, bytesToHex(key)]));
  const plaintext = utf8ToBytes(JSON.stringify(hexKeys));
  const wrappedKeys = bytesToHex(
    encryptMessage(crypto, writeKey, getKeysContext(header), plaintext),
  );
  return { file: { ...header, wrappedKeys }, writeKey, keys };
}

/** Creates a key file that holds one new random key. */
export async function createKeyFile(
  crypto: CryptoPrimitives,
  password: string,
): Promise<OpenKeyFile> {
  const keyId = createId(crypto);
  const writeKey = crypto.getRandomBytes(KEY_BYTES);
  const derivation = { scrypt: SCRYPT_PARAMS, salt: bytesToHex(crypto.getRandomBytes(SALT_BYTES)) };
  const passwordKey = await derivePasswordKey(crypto, password, derivation);
  const wrappedKey = bytesToHex(encryptMessage(crypto, passwordKey, `tarn-key:${keyId}`, writeKey));
  const header = { keyId, generation: 1, ...derivation, wrappedKey };
  return wrapKeys(crypto, header, writeKey, new Map([[keyId, writeKey]]));
}

/** Returns null if `writeKey` is wrong or the file was altered. */
export function openWithKey(
  crypto: CryptoPrimitives,
  file: KeyFile,
  writeKey: Uint8Array,
): OpenKeyFile | null {
  const plaintext = decryptMessage(
    crypto,
    writeKey,
    getKeysContext(file),
    hexToBytes(file.wrappedKeys),
  );
  if (!plaintext) return null;
  const hexKeys = z
    .record(keyIdSchema, hexSchema)
    .safeParse(parseJson(bytesToUtf8(plaintext))).data;
  if (!hexKeys) return null;
  const keys = new Map(Object.entries(hexKeys).map(([id, key]) => [id, hexToBytes(key)]));
  return { file, writeKey, keys };
}

/** Returns null if `password` is wrong or the file was altered. */
export async function openWithPassword(
  crypto: CryptoPrimitives,
  file: KeyFile,
  password: string,
): Promise<OpenKeyFile | null> {
  const passwordKey = await derivePasswordKey(crypto, password, file);
  const writeKey = decryptMessage(
    crypto,
    passwordKey,
    `tarn-key:${file.keyId}`,
    hexToBytes(file.wrappedKey),
  );
  return writeKey && openWithKey(crypto, file, writeKey);
}

/** Returns `winner`, rewrapped to also hold the keys of `other` if it lacks any. */
export function mergeKeyFiles(
  crypto: CryptoPrimitives,
  winner: OpenKeyFile,
  other: OpenKeyFile,
): OpenKeyFile {
  const keys = new Map([...other.keys, ...winner.keys]);
  if (keys.size === winner.keys.size) return winner;
  const generation = Math.max(winner.file.generation, other.file.generation) + 1;
  return wrapKeys(crypto, { ...winner.file, generation }, winner.writeKey, keys);
}

/**
 * A successor must hold the current write key. So nobody who knows only an old password can make an
 * old key the write key again.
 */
export function isSuccessor(candidate: OpenKeyFile, current: OpenKeyFile): boolean {
  const key = candidate.keys.get(current.file.keyId);
  if (!key || bytesToHex(key) !== bytesToHex(current.writeKey)) return false;
  const difference = candidate.file.generation - current.file.generation;
  return difference === 0 ? candidate.file.wrappedKeys > current.file.wrappedKeys : difference > 0;
}

/** The distinct files of the highest generation. There are several only after concurrent changes. */
export function selectNewestKeyFiles(files: KeyFile[]): KeyFile[] {
  const generation = Math.max(...files.map((file) => file.generation));
  const newest = files.filter((file) => file.generation === generation);
  return Array.from(new Map(newest.map((file) => [JSON.stringify(file), file])).values());
}
