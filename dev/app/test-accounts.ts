import type { ProviderType } from '../../src/ports/providers';
import type { Account } from '../../src/services/accounts/account';
import type { Engine } from '../../src/services/engine';
import type { TestAccount } from '../servers/local-server';
import { servers } from './servers';

function findAccount(accounts: Account[], { type, identity }: TestAccount): Account | undefined {
  return accounts.find((account) => account.type === type && account.identity === identity);
}

export function isTestAccountConnected(accounts: Account[], testAccount: TestAccount): boolean {
  const account = findAccount(accounts, testAccount);
  return account !== undefined && account.status !== 'needsReauth';
}

function signIn({ accounts }: Engine, testAccount: TestAccount): Promise<Account> {
  const { id, quotaBytes, ...request } = testAccount;
  const reconnectAccountId = findAccount(accounts.listAccounts(), testAccount)?.id;
  return accounts.connectAccount({ ...request, reconnectAccountId });
}

/** Connects the accounts in order, without a sign-in screen. Returns the engine's ids for them. */
export async function connectTestAccounts(engine: Engine, testAccountIds: string[]) {
  const { accounts: testAccounts } = await servers.getStatus();
  const accountIds: string[] = [];
  for (const testAccountId of testAccountIds) {
    const testAccount = testAccounts.find(({ id }) => id === testAccountId);
    if (!testAccount) throw new Error(`Unknown test account id: ${testAccountId}`);
    const usableAccount = findAccount(engine.accounts.listUsableAccounts(), testAccount);
    accountIds.push((usableAccount ?? (await signIn(engine, testAccount))).id);
  }
  await engine.poolIndex.sync();
  return accountIds;
}

/** Makes the engine read the provider's limits again. */
export async function reconnectTestAccounts(engine: Engine, type: ProviderType): Promise<void> {
  for (const testAccount of (await servers.getStatus()).accounts) {
    const isConnected = isTestAccountConnected(engine.accounts.listAccounts(), testAccount);
    if (testAccount.type === type && isConnected) await signIn(engine, testAccount);
  }
}
