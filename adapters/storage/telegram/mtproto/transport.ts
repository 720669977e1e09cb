import { connectWs, type WebSocketConstructor } from '@fuman/net';
import {
  IntermediatePacketCodec,
  ObfuscatedPacketCodec,
  type TelegramTransport,
} from '@mtcute/core';

/** The subdomains of data centres 1 to 5. */
const DC_SUBDOMAINS = ['pluto', 'venus', 'aurora', 'vesta', 'flora'];

/** MTProto over secure WebSockets, since React Native has no TCP sockets. */
export function createWebSocketTransport(implementation: WebSocketConstructor): TelegramTransport {
  return {
    async connect({ id }, signal) {
      const subdomain = DC_SUBDOMAINS[id - 1];
      if (!subdomain) throw new Error(`Data centre ${id} has no WebSocket endpoint.`);
      const url = `wss://${subdomain}.web.telegram.org/apiws`;
      return connectWs({ url, implementation, protocols: 'binary' }, signal);
    },
    packetCodec: () => new ObfuscatedPacketCodec(new IntermediatePacketCodec()),
  };
}
