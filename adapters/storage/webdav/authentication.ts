import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { base64 } from '@scure/base';
import type { CryptoPrimitives, HashAlgorithm } from '../../../src/ports/crypto';
import type { WebDavCredentials } from '../../../src/ports/providers';
import { StorageError } from '../../../src/ports/storage';

/** Returns the `Authorization` header for one request. */
export type Authorizer = (method: string, url: string) => string;

const DIGEST_ALGORITHMS: Record<string, HashAlgorithm> = { MD5: 'md5', 'SHA-256': 'sha256' };

export function createBasicAuthorizer({ username, password }: WebDavCredentials): Authorizer {
  const header = `Basic ${base64.encode(utf8ToBytes(`${username}:${password}`))}`;
  return () => header;
}

/** The parameters of the first Digest challenge, or null if the server also accepts Basic. */
export function parseDigestChallenge(header: string): Record<string, string> | null {
  const [, parameters] = header.split(/(?:^|,)\s*Digest\s/i);
  if (parameters === undefined || /(^|,)\s*Basic\b/i.test(header)) return null;
  const matches = parameters.matchAll(/([\w-]+)\s*=\s*(?:"([^"]*)"|([^\s,]*))/g);
  return Object.fromEntries(
    Array.from(matches, ([, name = '', quoted, token = '']) => [
      name.toLowerCase(),
      quoted ?? token,
    ]),
  );
}

/** HTTP Digest authentication (RFC 7616) with `qop=auth`. */
export function createDigestAuthorizer(
  crypto: CryptoPrimitives,
  { username, password }: WebDavCredentials,
  { realm = '', nonce = '', opaque, qop = '', algorithm = 'MD5' }: Record<string, string>,
): Authorizer {
  const hashAlgorithm = DIGEST_ALGORITHMS[algorithm.toUpperCase()];
  if (!hashAlgorithm || !qop.split(/\s*,\s*/).includes('auth')) {
    throw new StorageError(
      'refused',
      `Digest with algorithm=${algorithm} and qop=${qop} is not supported.`,
      { reason: 'digestUnsupported' },
    );
  }
  const hashFields = (...fields: string[]) =>
    bytesToHex(
      crypto
        .createHasher(hashAlgorithm)
        .update(utf8ToBytes(fields.join(':')))
        .digest(),
    );
  let requestCount = 0;

  return (method, url) => {
    const uri = new URL(url).pathname;
    const nonceCount = (++requestCount).toString(16).padStart(8, '0');
    const cnonce = bytesToHex(crypto.getRandomBytes(16));
    const secretHash = hashFields(username, realm, password);
    const response = hashFields(
      secretHash,
      nonce,
      nonceCount,
      cnonce,
      'auth',
      hashFields(method, uri),
    );
    const quotedFields = Object.entries({ username, realm, nonce, uri, cnonce, response, opaque })
      .filter(([, value]) => value !== undefined)
      .map(([name, value]) => `${name}=${JSON.stringify(value)}`);
    return `Digest ${quotedFields.join(', ')}, algorithm=${algorithm}, qop=auth, nc=${nonceCount}`;
  };
}
