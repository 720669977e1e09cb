import type { ConnectionKind, tl } from '@mtcute/core';
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import Long from 'long';

/** One request to the local server, with what MTProto's connection layer would convey. */
export interface RpcEnvelope {
  authKey: string;
  /** Tells apart two clients that use the same `authKey`. */
  clientId: string;
  kind: ConnectionKind;
  /** Absent for the user's home data centre. */
  dcId?: number;
  request: tl.RpcMethod;
}

const NEWLINE = 0x0a;

/** Encodes a TL value as one line of JSON, followed by its byte arrays at their real size. */
export function encodeMessage(message: unknown): Uint8Array<ArrayBuffer> {
  const byteArrays: Uint8Array[] = [];
  let byteCount = 0;
  const json = JSON.stringify(message, function (this: Record<string, unknown>, key, value) {
    // `value` has been through `toJSON`, which a Buffer defines.
    const original = this[key];
    if (Long.isLong(original)) return { $long: original.toString() };
    if (!(original instanceof Uint8Array)) return value;
    byteArrays.push(original);
    byteCount += original.length;
    return { $bytes: [byteCount - original.length, byteCount] };
  });
  return concatBytes(utf8ToBytes(`${json}\n`), ...byteArrays);
}

export function decodeMessage<T>(bytes: Uint8Array): T {
  const jsonLength = bytes.indexOf(NEWLINE);
  const payload = bytes.subarray(jsonLength + 1);
  return JSON.parse(new TextDecoder().decode(bytes.subarray(0, jsonLength)), (_key, value) => {
    if (value?.$long) return Long.fromString(value.$long);
    return value?.$bytes ? payload.subarray(...value.$bytes) : value;
  });
}
