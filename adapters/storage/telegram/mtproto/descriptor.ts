import type { CryptoPrimitives } from '../../../../src/ports/crypto';
import type { ProviderDescriptor } from '../../../../src/ports/providers';
import { createTelegramDescriptor } from '../descriptor';
import type { MtprotoOptions } from './client';

/** The Telegram provider on Telegram's own servers. */
export function createMtprotoDescriptor(
  options: MtprotoOptions & { crypto: CryptoPrimitives },
): ProviderDescriptor {
  return createTelegramDescriptor({
    registration: options.registration,
    crypto: options.crypto,
    async connectClient(credentials) {
      // mtcute is several megabytes of code, so it is evaluated on first use and not at launch.
      const { connectMtprotoClient } = await import('./client');
      return connectMtprotoClient(options, credentials);
    },
  });
}
