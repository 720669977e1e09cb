import { z } from 'zod';
import type { Ports } from '../../ports';
import type {
  Connection,
  Credentials,
  ProviderDescriptor,
  ProviderType,
} from '../../ports/providers';
import { StorageError } from '../../ports/storage';
import { memoizeUntilFailure } from '../../utils/maps';
import { EngineError } from '../common/errors';

const credentialsSchema = z.record(z.string(), z.string());

export function getDescriptor(ports: Ports, type: ProviderType): ProviderDescriptor {
  const descriptor = ports.providers.find((candidate) => candidate.type === type);
  if (!descriptor) throw new EngineError('providerNotInBuild');
  return descriptor;
}

/** Holds at most one open connection for each stored credential. */
export class ConnectionCache {
  private readonly connections = new Map<string, Promise<Connection>>();

  constructor(private readonly ports: Ports) {}

  getConnection(type: ProviderType, credentialRef: string): Promise<Connection> {
    return memoizeUntilFailure(this.connections, credentialRef, () =>
      this.openConnection(type, credentialRef),
    );
  }

  async closeConnection(credentialRef: string): Promise<void> {
    const connection = this.connections.get(credentialRef);
    this.connections.delete(credentialRef);
    await connection?.then((opened) => opened.close?.()).catch(() => {});
  }

  async closeAll(): Promise<void> {
    await Promise.all([...this.connections.keys()].map((ref) => this.closeConnection(ref)));
  }

  private async openConnection(type: ProviderType, credentialRef: string): Promise<Connection> {
    const { secrets } = this.ports;
    const json = await secrets.getSecret(credentialRef).catch(() => {
      throw new StorageError('unreachable', 'The secure store is locked', {
        reason: 'keysUnavailable',
      });
    });
    if (json === null) throw new StorageError('auth', 'No saved credentials');

    const cacheEntry = this.connections.get(credentialRef);
    const saveCredentials = async (credentials: Credentials) => {
      // A late token refresh on a closed connection must not overwrite newer or deleted credentials.
      if (this.connections.get(credentialRef) !== cacheEntry) return;
      await secrets.setSecret(credentialRef, JSON.stringify(credentials));
    };
    const credentials = credentialsSchema.parse(JSON.parse(json));
    return getDescriptor(this.ports, type).openConnection(credentials, saveCredentials);
  }
}
