import type { Ports } from '../../ports';
import type { Accounts } from './accounts';
import { runTestWrite } from './probe';

interface ProviderTimeDependencies {
  ports: Ports;
  accounts: Accounts;
}

/** The modification time of a test write. */
export async function fetchAccountTime(
  { accounts, ports }: ProviderTimeDependencies,
  accountId: string,
): Promise<number | null> {
  const { modifiedAt } = await accounts.withConnection(accountId, ({ storage }) =>
    runTestWrite(storage, ports.crypto),
  );
  return modifiedAt;
}

/**
 * The median of the providers' clocks, or null if none answers. The device's clock only chooses
 * between two middle values, so that one of two servers cannot decide with a wrong clock.
 */
export async function fetchProviderTime(deps: ProviderTimeDependencies): Promise<number | null> {
  const results = await Promise.allSettled(
    deps.accounts.listUsableAccounts().map(({ id }) => fetchAccountTime(deps, id)),
  );
  const times = results
    .flatMap((result) => (result.status === 'fulfilled' ? (result.value ?? []) : []))
    .sort((a, b) => a - b);
  const lowerMedian = times[Math.floor((times.length - 1) / 2)];
  const upperMedian = times[Math.floor(times.length / 2)];
  if (lowerMedian === undefined || upperMedian === undefined) return null;
  return deps.ports.clock.getTime() > (lowerMedian + upperMedian) / 2 ? upperMedian : lowerMedian;
}
