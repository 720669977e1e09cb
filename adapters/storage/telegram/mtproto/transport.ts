import { connectWs, type WebSocketConstructor } from '@fuman/net';
import {
  IntermediatePacketCodec,
  ObfuscatedPacketCodec,
  type TelegramTransport,
} from '@mtcute/core';
import { KIB } from '../../../../src/utils/bytes';
import { createPacer } from './pacer';

/** The subdomains of data centres 1 to 5. */
const DC_SUBDOMAINS = ['pluto', 'venus', 'aurora', 'vesta', 'flora'];
const MIN_PACED_PACKET_BYTES = 16 * KIB;

const waitForDownloadTurn = createPacer();

/** mtcute decrypts a packet synchronously as soon as `decode` returns it. */
class PacedPacketCodec extends ObfuscatedPacketCodec {
  override async decode(...args: Parameters<ObfuscatedPacketCodec['decode']>) {
    const packet = await super.decode(...args);
    if (packet && packet.length >= MIN_PACED_PACKET_BYTES) await waitForDownloadTurn();
    return packet;
  }
}

/** MTProto over secure WebSockets, since React Native has no TCP sockets. */
export function createWebSocketTransport(implementation: WebSocketConstructor): TelegramTransport {
  return {
    async connect({ id }, signal) {
      const subdomain = DC_SUBDOMAINS[id - 1];
      if (!subdomain) throw new Error(`Data centre ${id} has no WebSocket endpoint.`);
      const url = `wss://${subdomain}.web.telegram.org/apiws`;
      return connectWs({ url, implementation, protocols: 'binary' }, signal);
    },
    packetCodec: () => new PacedPacketCodec(new IntermediatePacketCodec()),
  };
}
