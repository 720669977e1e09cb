import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { Ports } from '../../ports';
import type { Connection, ProviderType } from '../../ports/providers';
import { isStorageError, StorageError, type Quota } from '../../ports/storage';
import { MIB } from '../../utils/bytes';
import { Emitter } from '../../utils/emitter';
import { getOrCreate } from '../../utils/maps';
import { createThrottle } from '../../utils/throttle';
import type { Alert } from '../alerts';
import type { Catalog } from '../catalog/catalog';
import { createPersistedStore } from '../common/persisted-store';
import {
  accountProfileSchema,
  accountSessionSchema,
  isAccountUsable,
  type Account,
  type AccountProfile,
  type AccountSession,
} from './account';
import { ConnectionCache } from './connection-cache';
import { RetryPolicy } from './retry-policy';
import { computeAccountUsage } from './space';
import { verifySignIn, type ConnectRequest } from './verify-sign-in';

/** On these providers a full account also stops receiving mail. */
const DEFAULT_KEEP_FREE_BYTES: Partial<Record<ProviderType, number>> = {
  googleDrive: 250 * MIB,
  oneDrive: 250 * MIB,
};
const RESERVED_SNAPSHOT_COUNT = 3;
const STORE_UPDATE_INTERVAL_MS = 250;

const sessionsSchema = z.object({ byId: z.record(z.string(), accountSessionSchema).catch({}) });

export type AccountSettings = Pick<
  AccountProfile,
  'label' | 'acceptsUploads' | 'manualQuotaBytes' | 'keepFreeBytes' | 'orderIndex'
>;

interface AccountsDependencies {
  ports: Ports;
  catalog: Catalog;
  alerts: Emitter<Alert>;
  getSnapshotBytes: () => number;
}

/** The pool's accounts: their shared profiles, this device's sessions, and requests to them. */
export class Accounts {
  /** In the user's order, without removed accounts. Byte counts lag by up to 250 ms. */
  readonly store = createStore<{ accounts: Account[] }>(() => ({ accounts: [] }));
  /** Fires when an account is added or removed, or changes status, throttling or `acceptsUploads`. */
  readonly availabilityChanges = new Emitter();

  private readonly profiles;
  private readonly sessions;
  private readonly connections;
  private readonly retryPolicies = new Map<string, RetryPolicy>();
  private readonly inFlightBytes = new Map<string, number>();
  private readonly storeUpdate = createThrottle(() => this.updateStore(), STORE_UPDATE_INTERVAL_MS);
  private availabilityKey = '';

  constructor(private readonly deps: AccountsDependencies) {
    this.profiles = deps.catalog.getTable('accounts', accountProfileSchema);
    this.sessions = createPersistedStore(deps.ports.keyValue, 'account-sessions', sessionsSchema);
    this.connections = new ConnectionCache(deps.ports);
    this.profiles.changes.subscribe(this.storeUpdate.flush);
    this.sessions.subscribe(this.storeUpdate.flush);
    deps.catalog.changes.subscribe(this.storeUpdate.schedule);
  }

  async load(): Promise<void> {
    await this.sessions.load();
    this.storeUpdate.flush();
  }

  async stop(): Promise<void> {
    this.storeUpdate.cancel();
    this.retryPolicies.forEach((policy) => policy.dispose());
    await this.connections.closeAll();
  }

  /** Also returns a removed account, whose replicas the catalog may still list. */
  getAccount(id: string): Account | undefined {
    const session = this.getSession(id);
    const profile = this.profiles.getRow(id) ?? session?.profile;
    if (!profile) return undefined;

    const storedBytes = this.deps.catalog.getStoredBytes(id);
    // The account returns if another device stored a replica there before it saw the removal.
    const isRemoved =
      profile.isRemoved && storedBytes <= (profile.storedBytesAtRemoval ?? Infinity);
    const usage = computeAccountUsage(session, profile.manualQuotaBytes, storedBytes);
    const inFlightBytes = this.inFlightBytes.get(id) ?? 0;
    const indexBytes = RESERVED_SNAPSHOT_COUNT * this.deps.getSnapshotBytes();
    const reservedBytes = inFlightBytes + indexBytes + profile.keepFreeBytes;
    // A removal on another device ends this device's session, unless the session is newer.
    const activeSession = isRemoved && session?.isRegistered ? undefined : session;
    // Placement calls this many times for each file, and object spread is much slower.
    return {
      id,
      type: profile.type,
      label: profile.label,
      identity: profile.identity,
      displayName: profile.displayName,
      orderIndex: profile.orderIndex,
      acceptsUploads: profile.acceptsUploads,
      manualQuotaBytes: profile.manualQuotaBytes,
      keepFreeBytes: profile.keepFreeBytes,
      quotaBytes: usage.quotaBytes,
      usedBytes: usage.usedBytes,
      status: activeSession?.status ?? (isRemoved ? 'removed' : 'needsReauth'),
      isSignedIn: activeSession !== undefined,
      isThrottled: this.retryPolicies.get(id)?.isThrottled ?? false,
      storedBytes,
      reservedBytes,
      inFlightBytes,
      freeBytes:
        usage.quotaBytes === null
          ? null
          : Math.max(0, usage.quotaBytes - usage.usedBytes - reservedBytes),
      maxChunkBytes: session?.maxChunkBytes ?? null,
      maxConcurrentRequests: session?.maxConcurrentRequests ?? 1,
      lastSyncAt: session?.lastSyncAt ?? null,
    };
  }

  /** In the user's order, with exact byte counts. */
  listAccounts({ includeRemoved = false } = {}): Account[] {
    const profileIds = this.profiles.listRows().map((row) => row.id);
    return [...new Set([...profileIds, ...Object.keys(this.sessions.getState().byId)])]
      .flatMap((id) => this.getAccount(id) ?? [])
      .filter((account) => includeRemoved || account.status !== 'removed')
      .sort((a, b) => a.orderIndex - b.orderIndex || (a.id < b.id ? -1 : 1));
  }

  listUsableAccounts(): Account[] {
    return this.listAccounts().filter(isAccountUsable);
  }

  /** Adds or reconnects an account after a test write. */
  async connectAccount(request: ConnectRequest): Promise<Account> {
    const { ports, catalog } = this.deps;
    const knownAccounts = this.listAccounts({ includeRemoved: true });
    const { accountId, credentials, ...verified } = await verifySignIn(
      ports,
      request,
      knownAccounts,
    );

    const credentialRef = `account.${accountId}`;
    await ports.secrets.setSecret(credentialRef, JSON.stringify(credentials));
    await this.connections.closeConnection(credentialRef);
    await this.setSession(accountId, {
      ...verified,
      credentialRef,
      isRegistered: false,
      storedBytesAtQuota: catalog.getStoredBytes(accountId),
      lastSyncAt: this.getSession(accountId)?.lastSyncAt ?? null,
      profile: {
        type: request.type,
        label: request.label || request.displayName,
        identity: request.identity,
        displayName: request.displayName,
        orderIndex: (knownAccounts.at(-1)?.orderIndex ?? -1) + 1,
        acceptsUploads: true,
        manualQuotaBytes: request.manualQuotaBytes ?? null,
        keepFreeBytes: DEFAULT_KEEP_FREE_BYTES[request.type] ?? 0,
        isRemoved: false,
      },
    });
    const account = this.getAccount(accountId);
    if (!account) throw new Error(`Account ${accountId} was removed while it was being connected`);
    return account;
  }

  /**
   * Writes the profiles of newly connected accounts to the catalog. Called after the pool's index
   * was read, so that a new device's defaults never replace the profile that the pool already has.
   */
  registerAccounts(): void {
    for (const [id, session] of Object.entries(this.sessions.getState().byId)) {
      const sharedProfile = this.profiles.getRow(id);
      if (sharedProfile && session.isRegistered) continue;

      const { identity, displayName, manualQuotaBytes } = session.profile;
      this.profiles.updateRow(id, sharedProfile ? { identity, displayName } : session.profile);
      if (sharedProfile?.isRemoved) {
        this.profiles.updateRow(id, { isRemoved: false, acceptsUploads: true });
      }
      if (manualQuotaBytes !== null) this.profiles.updateRow(id, { manualQuotaBytes });
      // The quota read at sign-in already included the replicas that the index has just revealed.
      const storedBytesAtQuota = this.deps.catalog.getStoredBytes(id);
      this.updateSession(id, { isRegistered: true, storedBytesAtQuota });
    }
  }

  updateAccount(id: string, settings: Partial<AccountSettings>): void {
    const session = this.getSession(id);
    if (session) this.updateSession(id, { profile: { ...session.profile, ...settings } });
    if (this.profiles.getRow(id)) this.profiles.updateRow(id, settings);
  }

  reorderAccounts(orderedIds: string[]): void {
    orderedIds.forEach((id, orderIndex) => this.updateAccount(id, { orderIndex }));
  }

  /** Deletes the credentials. Replicas stay recorded, so connecting again makes them available. */
  async removeAccount(id: string): Promise<void> {
    const storedBytesAtRemoval = this.deps.catalog.getStoredBytes(id);
    if (this.profiles.getRow(id))
      this.profiles.updateRow(id, { isRemoved: true, storedBytesAtRemoval });
    await this.deps.catalog.flush();
    const session = this.getSession(id);
    if (!session) return;
    await this.connections.closeConnection(session.credentialRef);
    await this.deps.ports.secrets.removeSecret(session.credentialRef);
    const { [id]: removedSession, ...byId } = this.sessions.getState().byId;
    await this.sessions.update({ byId });
  }

  /**
   * Runs `request` under the account's retry policy and updates the account's status if it fails.
   * A long request calls `resetRetries` whenever it makes durable progress.
   */
  async withConnection<T>(
    accountId: string,
    request: (connection: Connection, resetRetries: () => void) => Promise<T>,
    { signal }: { signal?: AbortSignal } = {},
  ): Promise<T> {
    try {
      return await this.getRetryPolicy(accountId).runRequest(async (resetRetries) => {
        const session = this.getSession(accountId);
        if (!session) throw new StorageError('auth', 'Not signed in');
        const { profile, credentialRef } = session;
        const connection = await this.connections.getConnection(profile.type, credentialRef);
        return request(connection, resetRetries);
      }, signal);
    } catch (error) {
      if (isStorageError(error)) this.recordFailure(accountId, error);
      throw error;
    }
  }

  /** Records a successful quota read, which also proves that the account works. */
  recordQuota(id: string, quota: Quota): void {
    const isFull = quota.totalBytes !== null && (quota.usedBytes ?? 0) >= quota.totalBytes;
    const storedBytesAtQuota = this.deps.catalog.getStoredBytes(id);
    this.updateSession(id, { quota, storedBytesAtQuota, status: isFull ? 'full' : 'ok' });
  }

  markSynced(id: string): void {
    this.updateSession(id, { lastSyncAt: this.deps.ports.clock.getTime() });
  }

  addInFlightBytes(id: string, deltaBytes: number): void {
    this.inFlightBytes.set(id, (this.inFlightBytes.get(id) ?? 0) + deltaBytes);
    this.storeUpdate.schedule();
  }

  private recordFailure(id: string, error: StorageError): void {
    const account = this.getAccount(id);
    if (!account?.isSignedIn || account.status === 'needsReauth') return;
    const isOnline = this.deps.ports.device.getState().network !== 'offline';
    if (error.kind === 'full' || (error.kind === 'unreachable' && isOnline)) {
      if (account.status !== error.kind) this.updateSession(id, { status: error.kind });
    } else if (error.kind === 'auth') {
      this.updateSession(id, { status: 'needsReauth' });
      this.deps.alerts.emit({ kind: 'accountNeedsReauth', accountId: id, label: account.label });
    }
  }

  private getRetryPolicy(id: string): RetryPolicy {
    return getOrCreate(
      this.retryPolicies,
      id,
      () => new RetryPolicy(this.deps.ports, this.storeUpdate.flush),
    );
  }

  private getSession(id: string): AccountSession | undefined {
    return this.sessions.getState().byId[id];
  }

  private setSession(id: string, session: AccountSession): Promise<void> {
    return this.sessions.update({ byId: { ...this.sessions.getState().byId, [id]: session } });
  }

  private updateSession(id: string, patch: Partial<AccountSession>): void {
    const session = this.getSession(id);
    if (session) this.setSession(id, { ...session, ...patch }).catch(this.deps.ports.reportCrash);
  }

  private updateStore(): void {
    const accounts = this.listAccounts();
    const previousKey = this.availabilityKey;
    this.availabilityKey = JSON.stringify(
      accounts.map((account) => [
        account.id,
        account.status,
        account.isThrottled,
        account.acceptsUploads,
      ]),
    );
    const hasAvailabilityChanged = this.availabilityKey !== previousKey;
    this.store.setState({ accounts });
    if (hasAvailabilityChanged) this.availabilityChanges.emit();
  }
}
