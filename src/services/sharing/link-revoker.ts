import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import type { Unsubscribe } from '../../ports/device';
import { getOrCreate } from '../../utils/maps';
import { createThrottle } from '../../utils/throttle';
import { isAccountUsable } from '../accounts/account';
import type { CatalogChange } from '../catalog/catalog';
import { ignoreExpectedError } from '../common/errors';
import type { Core } from '../core';
import type { LinkUrls } from './link-urls';
import { revokeAtProvider } from './revoke-link';
import {
  getLinkTable,
  isContentRemoved,
  isFileWithdrawn,
  isSameTarget,
  type ShareLink,
} from './share-link';

const CHECK_DELAY_MS = 500;
const RETRY_INTERVAL_MS = 5 * millisecondsInMinute;
/** How long another device may take to confirm a link that it is creating. */
const CREATION_TIMEOUT_MS = millisecondsInDay;

/** Revokes every link that must end, on whichever device first reaches its account. */
export class LinkRevoker {
  /** The links that this process is still creating. */
  readonly creatingIds = new Set<string>();

  private readonly table;
  private readonly revocationsById = new Map<string, Promise<void>>();
  private readonly controller = new AbortController();
  private readonly check = createThrottle(() => void this.revokeDueLinks(), CHECK_DELAY_MS);
  private nextCheckTimer: ReturnType<typeof setTimeout> | undefined;
  private subscriptions: Unsubscribe[] = [];

  constructor(
    private readonly core: Core,
    private readonly urls: LinkUrls,
  ) {
    this.table = getLinkTable(core.catalog);
  }

  start(): void {
    const { catalog, accounts, ports } = this.core;
    this.subscriptions = [
      catalog.changes.subscribe((change) => this.handleCatalogChange(change)),
      this.table.changes.subscribe(this.check.schedule),
      accounts.availabilityChanges.subscribe(this.check.schedule),
      ports.device.subscribe(this.check.schedule),
    ];
    this.check.schedule();
  }

  stop(): void {
    this.subscriptions.splice(0).forEach((unsubscribe) => unsubscribe());
    this.controller.abort();
    this.check.cancel();
    clearTimeout(this.nextCheckTimer);
  }

  /** The mark is shared through the index, and outlives a restart and the file's restoration. */
  markRevoking(link: ShareLink): void {
    this.table
      .listRows()
      .filter((row) => isSameTarget(row, link))
      .forEach(({ id }) => this.table.updateRow(id, { isRevoking: true }));
  }

  /** Does nothing while the link's account is unreachable. Concurrent calls share one attempt. */
  async attemptRevocation(link: ShareLink): Promise<void> {
    const { accounts, ports } = this.core;
    const isOnline = ports.device.getState().network !== 'offline';
    if (!isOnline || !isAccountUsable(accounts.getAccount(link.accountId))) return;
    await getOrCreate(this.revocationsById, link.id, () =>
      this.completeRevocation(link).finally(() => this.revocationsById.delete(link.id)),
    );
  }

  /** Never rejects: whatever fails is retried later. */
  async revokeDueLinks(): Promise<void> {
    const ignoreError = ignoreExpectedError(this.core.ports);
    for (const link of this.table.listRows()) if (this.isDue(link)) this.markRevoking(link);
    await Promise.all([
      this.revokeMarkedLinks(),
      this.revokeLinksToRemovedContent().catch(ignoreError),
    ]);
    // The secure store rejects while it is temporarily unavailable.
    await this.removeOrphanUrls().catch(() => undefined);
    this.scheduleNextCheck();
  }

  private async revokeMarkedLinks(): Promise<void> {
    const ignoreError = ignoreExpectedError(this.core.ports);
    const links = this.table
      .listRows()
      .filter(({ id, isRevoking }) => isRevoking && !this.creatingIds.has(id));
    await Promise.all(links.map((link) => this.attemptRevocation(link).catch(ignoreError)));
  }

  private async revokeLinksToRemovedContent(): Promise<void> {
    const { catalog, poolIndex } = this.core;
    const listCandidates = () =>
      this.table.listRows().filter((link) => !link.isRevoking && isContentRemoved(catalog, link));
    if (listCandidates().length === 0) return;
    // A merge that is under way may have delivered the link before its version.
    await poolIndex.sync();
    listCandidates().forEach((link) => this.markRevoking(link));
    await this.revokeMarkedLinks();
  }

  private async completeRevocation(link: ShareLink): Promise<void> {
    const { catalog } = this.core;
    await catalog.flush();
    await revokeAtProvider(this.core, link, this.controller.signal);
    this.table.removeRow(link.id);
    await catalog.flush();
  }

  private isDue(link: ShareLink): boolean {
    const { catalog, ports } = this.core;
    if (link.isRevoking || this.creatingIds.has(link.id)) return false;
    const now = ports.clock.getTime();
    const isInterrupted =
      link.revocationId === null &&
      (this.urls.hasLink(link.id) || now - link.createdAt > CREATION_TIMEOUT_MS);
    return isInterrupted || now >= (link.expiresAt ?? Infinity) || isFileWithdrawn(catalog, link);
  }

  private handleCatalogChange({ fileIds, folderIds }: CatalogChange): void {
    for (const link of this.table.listRows()) {
      if (link.isRevoking || (folderIds.length === 0 && !fileIds.includes(link.fileId))) continue;
      if (isFileWithdrawn(this.core.catalog, link)) this.markRevoking(link);
      this.check.schedule();
    }
  }

  private async removeOrphanUrls(): Promise<void> {
    for (const linkId of this.urls.listLinkIds()) {
      if (!this.table.getRow(linkId) && !this.creatingIds.has(linkId))
        await this.urls.removeLink(linkId);
    }
  }

  private scheduleNextCheck(): void {
    clearTimeout(this.nextCheckTimer);
    const links = this.table.listRows();
    if (links.length === 0 || this.controller.signal.aborted) return;
    const now = this.core.ports.clock.getTime();
    const delays = links.map(({ isRevoking, expiresAt }) =>
      isRevoking ? RETRY_INTERVAL_MS : (expiresAt ?? Infinity) - now,
    );
    this.nextCheckTimer = setTimeout(this.check.schedule, Math.min(millisecondsInDay, ...delays));
  }
}
