import type { Fetch } from '../../adapters/storage/common/http';
import {
  createTelegramDescriptor,
  type TelegramOptions,
} from '../../adapters/storage/telegram/descriptor';
import type { ProviderDescriptor } from '../../src/ports/providers';
import { connectLocalClient } from './rpc-client';
import { TELEGRAM_TEST_REGISTRATION } from './test-logins';

type LocalTelegramOptions = Omit<TelegramOptions, 'registration' | 'connectClient'> & {
  origin: string;
  fetch: Fetch;
};

/** The real Telegram adapter, connected to the local server at `origin`. */
export function createLocalTelegramDescriptor({
  origin,
  fetch,
  ...options
}: LocalTelegramOptions): ProviderDescriptor {
  return createTelegramDescriptor({
    ...options,
    registration: TELEGRAM_TEST_REGISTRATION,
    connectClient: (credentials) => connectLocalClient({ origin, fetch }, credentials),
  });
}
