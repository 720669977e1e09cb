import { utf8ToBytes } from '@noble/hashes/utils.js';
import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { SignatureV4 } from '@smithy/signature-v4';
import type { Hasher } from '../../../src/ports/crypto';
import type { S3Credentials } from '../../../src/ports/providers';

type SourceData = string | ArrayBuffer | ArrayBufferView;

/** Servers without regions accept it, and Cloudflare R2 treats it as `auto`. */
const DEFAULT_REGION = 'us-east-1';

function convertToBytes(data: SourceData): Uint8Array {
  if (typeof data === 'string') return utf8ToBytes(data);
  return ArrayBuffer.isView(data)
    ? new Uint8Array(data.buffer, data.byteOffset, data.byteLength)
    : new Uint8Array(data);
}

/** SHA-256, or its HMAC when given a key, in the form that the signer takes. Never hashes a body. */
class Sha256 {
  private readonly hasher: Hasher;

  constructor(key?: SourceData) {
    this.hasher = key === undefined ? sha256.create() : hmac.create(sha256, convertToBytes(key));
  }

  update(data: SourceData): void {
    this.hasher.update(convertToBytes(data));
  }

  async digest(): Promise<Uint8Array> {
    return this.hasher.digest();
  }
}

export function createSigner({ region, accessKeyId, secretAccessKey }: S3Credentials): SignatureV4 {
  return new SignatureV4({
    service: 's3',
    region: region || DEFAULT_REGION,
    credentials: { accessKeyId, secretAccessKey },
    sha256: Sha256,
    // S3 signs the path as sent, where other AWS services encode it a second time.
    uriEscapePath: false,
  });
}
