import type { CryptoPrimitives } from '../../../src/ports/crypto';
import type { Fetch } from './http';

/** What an entry point passes to the descriptor of an HTTP provider. */
export interface AdapterDependencies {
  fetch: Fetch;
  crypto: CryptoPrimitives;
}
