import { createStore } from 'zustand/vanilla';
import { throwIfAborted, waitForAbort } from '../../utils/async';
import type { FileItem } from '../catalog/model';
import { EngineError } from '../common/errors';
import { createId } from '../common/ids';
import type { Core, Service } from '../core';
import type { LocalCopies } from '../local-copies/local-copies';
import { planLink } from './link-plan';
import { LinkRevoker } from './link-revoker';
import { LinkUrls } from './link-urls';
import { uploadPlainCopy, type PlainCopyOptions } from './plain-copy';
import {
  getLinkTable,
  isFileWithdrawn,
  isSameTarget,
  withLinkProvider,
  type LinkTarget,
  type ShareLink,
} from './share-link';

interface LinkRequest extends LinkTarget {
  isPlainCopy: boolean;
  signal?: AbortSignal;
  /** Awaited once the link's row is durable, before the provider is asked. */
  onRecorded?: () => Promise<void>;
}

/** Public links to pool files, which the providers serve. */
export class ShareLinks implements Service {
  /** The confirmed links, newest first, including those whose revocation is pending. */
  readonly store = createStore<{ links: ShareLink[] }>(() => ({ links: [] }));

  private readonly table;
  private readonly urls;
  private readonly revoker;

  constructor(
    private readonly core: Core,
    private readonly localCopies: LocalCopies,
  ) {
    this.table = getLinkTable(core.catalog);
    this.urls = new LinkUrls(core.ports);
    this.revoker = new LinkRevoker(core, this.urls);
    this.table.changes.subscribe(() => {
      const links = this.table.listRows().filter(({ revocationId }) => revocationId !== null);
      this.store.setState({ links: links.sort((a, b) => b.createdAt - a.createdAt) });
    });
  }

  load(): Promise<void> {
    return this.urls.load();
  }

  start(): void {
    this.revoker.start();
  }

  stop(): void {
    this.revoker.stop();
  }

  runBackgroundWork(signal: AbortSignal): Promise<void> {
    return Promise.race([this.revoker.revokeDueLinks(), waitForAbort(signal)]);
  }

  /** Only the device that created a link has its URL. */
  hasUrl(linkId: string): boolean {
    return this.urls.hasLink(linkId);
  }

  async getUrl(linkId: string): Promise<string> {
    const url = await this.urls.getUrl(linkId);
    if (url === null) throw new EngineError('linkUrlMissing');
    return url;
  }

  /** Links to a replica of the current version. Rejects unless `planLink` gives a direct plan. */
  async createLink(fileId: string): Promise<ShareLink> {
    const file = this.getShareableFile(fileId);
    const plan = planLink(this.core.catalog, this.core.accounts.listAccounts(), file);
    if (plan.kind !== 'direct') throw new EngineError('linkUnavailable');
    const { accountId, remoteId } = plan.replica;

    // The later revocation of an older link to this replica would also end the new one.
    for (const older of this.table.listRows().filter((row) => isSameTarget(row, plan.replica))) {
      if (older.revocationId !== null && !older.isRevoking) return older;
      if (!(await this.revokeLink(older.id))) throw new EngineError('accountUnavailable');
    }
    return this.requestLink(file, { accountId, remoteId, isPlainCopy: false });
  }

  /** Uploads the file unencrypted, so the caller must have the user's explicit consent. */
  async createPlainCopyLink(fileId: string, options: PlainCopyOptions): Promise<ShareLink> {
    const { abandonedUploads } = this.core;
    const file = this.getShareableFile(fileId);
    const { pending, remoteId } = await uploadPlainCopy(this.core, this.localCopies, file, options);
    return this.requestLink(file, {
      accountId: options.accountId,
      remoteId,
      isPlainCopy: true,
      signal: options.signal,
      onRecorded: () => abandonedUploads.untrackReplica(pending),
    });
  }

  /**
   * Resolves to true once the provider has confirmed. After false or a rejection, the revocation is
   * retried until it succeeds.
   */
  async revokeLink(linkId: string): Promise<boolean> {
    const link = this.table.getRow(linkId);
    if (!link) return true;
    this.revoker.markRevoking(link);
    await this.core.catalog.flush();
    await this.revoker.attemptRevocation(link);
    return !this.table.getRow(linkId);
  }

  /** To be called before an account is disconnected. Resolves to the number of links that remain. */
  async revokeAccountLinks(accountId: string): Promise<number> {
    const listLinks = () => this.table.listRows().filter((link) => link.accountId === accountId);
    await Promise.allSettled(listLinks().map(({ id }) => this.revokeLink(id)));
    return listLinks().length;
  }

  private getShareableFile(fileId: string): FileItem {
    const { catalog, ports } = this.core;
    const file = catalog.getFile(fileId);
    if (!file || !catalog.isFileLive(file)) throw new EngineError('fileRemoved');
    if (ports.device.getState().network === 'offline') throw new EngineError('linkOffline');
    return file;
  }

  /** Records the link before it exists, so that no crash leaves a link that nobody can revoke. */
  private async requestLink(
    file: FileItem,
    { signal, onRecorded, ...target }: LinkRequest,
  ): Promise<ShareLink> {
    const { catalog, ports } = this.core;
    const id = createId(ports.crypto);
    const row = {
      ...target,
      fileId: file.id,
      versionId: file.currentVersionId,
      wasEncrypted: file.encrypted,
      revocationId: null,
      createdAt: ports.clock.getTime(),
      expiresAt: null,
      isRevoking: false,
    };
    this.revoker.creatingIds.add(id);
    try {
      await this.urls.addLink(id);
      this.table.updateRow(id, row);
      await catalog.flush();
      await onRecorded?.();
      const { url, ...confirmation } = await withLinkProvider(
        this.core,
        target.accountId,
        (links) => links.createLink(target.remoteId, file.name),
        signal,
      );
      throwIfAborted(signal);
      const link = { ...row, ...confirmation, id };
      if (isFileWithdrawn(catalog, link)) throw new EngineError('linkUnavailable');
      await this.urls.setUrl(id, url);
      this.table.updateRow(id, confirmation);
      await catalog.flush();
      return link;
    } catch (error) {
      this.table.updateRow(id, { ...row, isRevoking: true });
      throw error;
    } finally {
      this.revoker.creatingIds.delete(id);
    }
  }
}
