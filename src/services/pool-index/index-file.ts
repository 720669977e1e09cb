import { bytesToUtf8 } from '@noble/ciphers/utils.js';
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';
import type { CryptoPrimitives } from '../../ports/crypto';
import { parseJson } from '../../utils/json';
import { EngineError } from '../common/errors';
import { hashBytes } from '../common/hash-bytes';
import { createId } from '../common/ids';
import { decryptMessage, encryptMessage } from '../encryption/frames';
import type { Keyring, PoolKey } from '../encryption/keyring';

export const FORMAT_VERSION = 1;
export const LINE_FEED = 0x0a;

export type IndexFileType = 'changes' | 'page' | 'snapshot' | 'keys';

const FILE_NAME_PATTERN = /^(changes|page|snapshot|keys)-[a-z2-7]{16}\.(txt|enc)$/;

const versionSchema = z.object({ version: z.number() });
const headerSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  /** Binds the file to its name, so that one cannot be passed off as another. */
  name: z.string(),
  /** Lets a device choose between pools without their passwords. */
  hasFiles: z.boolean(),
  keyId: z.string().nullable(),
});

export interface IndexFile {
  header: z.infer<typeof headerSchema>;
  headerLine: string;
  body: Uint8Array;
}

export function createFileName(
  crypto: CryptoPrimitives,
  type: IndexFileType,
  key: PoolKey | null,
): string {
  return `${type}-${createId(crypto)}.${key ? 'enc' : 'txt'}`;
}

/** Undefined for a file that is not part of the index. */
export function getFileType(name: string): IndexFileType | undefined {
  return FILE_NAME_PATTERN.exec(name)?.[1] as IndexFileType | undefined;
}

export function isEncryptedName(name: string): boolean {
  return name.endsWith('.enc');
}

/** A key file is not encrypted as a whole either, but it exposes nothing. */
export function isPlaintextName(name: string): boolean {
  return !isEncryptedName(name) && getFileType(name) !== 'keys';
}

/** Throws `updateNeeded` if `header` declares a later format than this build reads. */
export function assertSupportedFormat(header: unknown): void {
  const version = versionSchema.safeParse(header).data?.version ?? 0;
  if (version > FORMAT_VERSION) throw new EngineError('updateNeeded');
}

function createChecksumLine(crypto: CryptoPrimitives, content: Uint8Array): string {
  return `tarn-index ${hashBytes(crypto, content)}`;
}

function splitFirstLine(bytes: Uint8Array): [line: string, rest: Uint8Array] {
  const end = Math.max(0, bytes.indexOf(LINE_FEED));
  return [bytesToUtf8(bytes.subarray(0, end)), bytes.subarray(end + 1)];
}

export function encodeIndexFile(
  crypto: CryptoPrimitives,
  { name, hasFiles, key }: { name: string; hasFiles: boolean; key: PoolKey | null },
  plaintext: Uint8Array,
): Uint8Array {
  const headerLine = JSON.stringify({
    version: FORMAT_VERSION,
    name,
    hasFiles,
    keyId: key?.id ?? null,
  });
  const body = key ? encryptMessage(crypto, key.key, headerLine, plaintext) : plaintext;
  const content = concatBytes(utf8ToBytes(`${headerLine}\n`), body);
  return concatBytes(utf8ToBytes(`${createChecksumLine(crypto, content)}\n`), content);
}

/** Returns null for a damaged file. The checksum comes first, so damage never looks like a later format. */
export function decodeIndexFile(
  crypto: CryptoPrimitives,
  name: string,
  bytes: Uint8Array,
): IndexFile | null {
  const [checksumLine, content] = splitFirstLine(bytes);
  if (checksumLine !== createChecksumLine(crypto, content)) return null;
  const [headerLine, body] = splitFirstLine(content);
  const value = parseJson(headerLine);
  assertSupportedFormat(value);
  const header = headerSchema.safeParse(value).data;
  if (header?.name !== name || isEncryptedName(name) !== (header.keyId !== null)) return null;
  return { header, headerLine, body };
}

/** Returns null if the key is unknown or the body is not authentic. */
export function decryptBody(
  crypto: CryptoPrimitives,
  keyring: Pick<Keyring, 'findKey'>,
  file: IndexFile,
): Uint8Array | null {
  if (file.header.keyId === null) return file.body;
  const key = keyring.findKey(file.header.keyId);
  return key ? decryptMessage(crypto, key, file.headerLine, file.body) : null;
}
