import type { RemoteListing, RemoteObject } from '../../ports/storage';
import type { Accounts } from '../accounts/accounts';

export function listRemoteDirectory(
  accounts: Accounts,
  accountId: string,
  path: string,
  signal?: AbortSignal,
): Promise<RemoteListing> {
  return accounts.withConnection(accountId, ({ storage }) => storage.list(path, signal), {
    signal,
  });
}

/** Visits every object in the pool's data directory on one account, with one listing per shard. */
export async function forEachDataObject(
  accounts: Accounts,
  { accountId, poolId, signal }: { accountId: string; poolId: string; signal?: AbortSignal },
  visitObject: (object: RemoteObject) => void,
): Promise<void> {
  const path = `${poolId}/data`;
  const { directoryNames } = await listRemoteDirectory(accounts, accountId, path, signal);
  for (const shardName of directoryNames) {
    const shard = await listRemoteDirectory(accounts, accountId, `${path}/${shardName}`, signal);
    shard.objects.forEach((object) => visitObject(object));
  }
}
