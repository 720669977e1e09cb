import * as nodeCrypto from 'node:crypto';
import { createAesIgeForMessage, serializeObject } from '@mtcute/core/utils.js';
import { MtprotoCryptoProvider } from '../../../adapters/storage/telegram/mtproto/crypto-provider';

const MSG_CONTAINER_ID = 0x73f1f8dc;
const RPC_RESULT_ID = 0xf35c6d01;
/** Message id, sequence number and body length. */
const MESSAGE_HEADER_BYTES = 16;

const crypto = new MtprotoCryptoProvider(nodeCrypto);

function encodeUint32(value) {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32LE(value);
  return bytes;
}

/** Reads `count` consecutive messages, and unpacks containers. */
function parseMessages(bytes, count = 1) {
  if (count === 0) return [];
  const end = MESSAGE_HEADER_BYTES + bytes.readUInt32LE(12);
  const body = bytes.subarray(MESSAGE_HEADER_BYTES, end);
  const messages =
    body.readUInt32LE() === MSG_CONTAINER_ID
      ? parseMessages(body.subarray(8), body.readUInt32LE(4))
      : [{ messageId: bytes.subarray(0, 8), body }];
  return [...messages, ...parseMessages(bytes.subarray(end), count - 1)];
}

/**
 * A WebSocket class that opens no connection. Its peer is an in-memory MTProto 2.0 endpoint that
 * already shares `authKey`, and that answers each request for which `getReply(url, body)` returns
 * a TL object.
 */
export function createInMemorySocketClass(authKey, getReply) {
  return class InMemorySocket extends EventTarget {
    static instances = [];
    isClosed = false;
    unencryptedBodies = [];
    replyCount = 0;

    constructor(url) {
      super();
      this.url = url;
      InMemorySocket.instances.push(this);
      setImmediate(() => this.dispatchEvent(new Event('open')));
    }

    close() {
      this.isClosed = true;
    }

    send(bytes) {
      if (!this.decipher) return this.acceptObfuscationHeader(Buffer.from(bytes));
      let frames = this.decipher.update(bytes);
      while (frames.length > 0) {
        const end = 4 + frames.readUInt32LE();
        this.receivePacket(frames.subarray(4, end));
        frames = frames.subarray(end);
      }
    }

    acceptObfuscationHeader(header) {
      const createCipher = (secret) =>
        nodeCrypto.createCipheriv('aes-256-ctr', secret.subarray(0, 32), secret.subarray(32));
      this.decipher = createCipher(header.subarray(8, 56));
      this.cipher = createCipher(Buffer.from(header.subarray(8, 56)).reverse());
      this.decipher.update(header);
    }

    receivePacket(packet) {
      if (packet.readBigUInt64LE() === 0n) {
        this.unencryptedBodies.push(packet.subarray(20));
        return;
      }
      const ige = createAesIgeForMessage(crypto, authKey, packet.subarray(8, 24), true);
      const plaintext = Buffer.from(ige.decrypt(packet.subarray(24)));
      for (const { messageId, body } of parseMessages(plaintext.subarray(16))) {
        const reply = getReply(this.url, body);
        if (!reply) continue;
        const result = Buffer.concat([
          encodeUint32(RPC_RESULT_ID),
          messageId,
          serializeObject(reply),
        ]);
        this.sendEncrypted(plaintext.subarray(0, 16), result);
      }
    }

    sendEncrypted(saltAndSessionId, body) {
      const index = this.replyCount++;
      const header = [4 * index + 1, Math.floor(Date.now() / 1000), 2 * index + 1, body.length];
      const padding = Buffer.alloc(32 - (body.length % 16));
      const plaintext = Buffer.concat([
        saltAndSessionId,
        ...header.map(encodeUint32),
        body,
        padding,
      ]);
      const digest = crypto.sha256(Buffer.concat([authKey.subarray(96, 128), plaintext]));
      const messageKey = digest.subarray(8, 24);
      const ige = createAesIgeForMessage(crypto, authKey, messageKey, false);
      const keyId = crypto.sha1(authKey).subarray(-8);
      const packet = Buffer.concat([keyId, messageKey, ige.encrypt(plaintext)]);
      const data = this.cipher.update(Buffer.concat([encodeUint32(packet.length), packet]));
      setImmediate(() => this.dispatchEvent(new MessageEvent('message', { data })));
    }
  };
}
