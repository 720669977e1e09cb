import PQueue from 'p-queue';
import type { Credentials } from '../../../src/ports/providers';

export type SaveCredentials = (credentials: Credentials) => Promise<void>;

/** The current credentials of one login. Writes are serialised, so the latest is saved last. */
export class CredentialStore {
  private readonly writeQueue = new PQueue({ concurrency: 1 });

  constructor(
    public values: Credentials,
    private readonly saveCredentials?: SaveCredentials,
  ) {}

  /** A null `value` removes `key`. */
  async setValue(key: string, value: string | null): Promise<void> {
    const { [key]: _previousValue, ...otherValues } = this.values;
    this.values = value === null ? otherValues : { ...otherValues, [key]: value };
    await this.writeQueue.add(async () => this.saveCredentials?.(this.values));
  }
}
