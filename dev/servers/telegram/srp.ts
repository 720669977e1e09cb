import { createHash, pbkdf2Sync, randomBytes } from 'node:crypto';
import { bigint, u8 } from '@fuman/utils';
import type { tl } from '@mtcute/core';
import { createRandomLong } from './rpc';

/** The 2048-bit safe prime that Telegram publishes at core.telegram.org/mtproto/auth_key. */
const PRIME = BigInt(
  '0xc71caeb9c6b1c9048e6c522f70f13f73980d40238e3e21c14934d037563d930f48198a0aa7c14058229493d22530f4dbfa336f6e0ac925139543aed44cce7c3720fd51f69458705ac68cd4fe6b6b13abdc9746512969328454f18faf8c595f642477fe96bb2a941d5bcd1d4ac8cc49880708fa9b378e3c4f3a9060bee67cf9a4a4a695811051907e162753b56b0f6b410dba74d8a84b2a14b3144e0ef1284754fd17ed950d5965b4b9dd46582db1178d169c6bc465b0d6ff9ca3928fef5b9ae4e418fc15e83ebea0f87fa9ff5eed70050ded2849f47bf959d956850ce929851f0d8115f635b105ee2e4e15d04b2454bf6f4fadf034b10403119cd8e3b92fcc5b',
);
const GENERATOR = 3n;

export interface SrpChallenge {
  srpId: tl.Long;
  srpB: Uint8Array;
  verifyProof(proof: tl.RawInputCheckPasswordSRP): boolean;
}

/** The server's side of core.telegram.org/api/srp, whose variable names it uses. */
export class SrpVerifier {
  readonly algorithm = {
    _: 'passwordKdfAlgoSHA256SHA256PBKDF2HMACSHA512iter100000SHA256ModPow',
    salt1: randomBytes(40),
    salt2: randomBytes(16),
    g: Number(GENERATOR),
    p: toBytes(PRIME),
  } satisfies tl.TypePasswordKdfAlgo;

  private readonly v: bigint;

  constructor(password: string) {
    const { salt1, salt2 } = this.algorithm;
    const ph1 = hashBytes(salt2, hashBytes(salt1, Buffer.from(password), salt1), salt2);
    const ph2 = hashBytes(salt2, pbkdf2Sync(ph1, salt1, 100_000, 64, 'sha512'), salt2);
    this.v = bigint.modPowBinary(GENERATOR, bigint.fromBytes(ph2), PRIME);
  }

  createChallenge(): SrpChallenge {
    const { salt1, salt2, p } = this.algorithm;
    const g = toBytes(GENERATOR);
    const k = bigint.fromBytes(hashBytes(p, g));
    const b = bigint.fromBytes(new Uint8Array(randomBytes(32)));
    const srpB = toBytes((k * this.v + bigint.modPowBinary(GENERATOR, b, PRIME)) % PRIME);

    const verifyProof = ({ A, M1 }: tl.RawInputCheckPasswordSRP) => {
      const u = bigint.fromBytes(hashBytes(A, srpB));
      const base = (bigint.fromBytes(A) * bigint.modPowBinary(this.v, u, PRIME)) % PRIME;
      const sessionKey = hashBytes(toBytes(bigint.modPowBinary(base, b, PRIME)));
      const groupHash = u8.xor(hashBytes(p), hashBytes(g));
      const M2 = hashBytes(groupHash, hashBytes(salt1), hashBytes(salt2), A, srpB, sessionKey);
      return base !== 0n && Buffer.compare(M1, M2) === 0;
    };
    return { srpId: createRandomLong(), srpB, verifyProof };
  }
}

function hashBytes(...inputs: Uint8Array[]): Uint8Array {
  return new Uint8Array(createHash('sha256').update(Buffer.concat(inputs)).digest());
}

function toBytes(value: bigint): Uint8Array {
  return bigint.toBytes(value, 256);
}
