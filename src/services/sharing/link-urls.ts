import { z } from 'zod';
import type { Ports } from '../../ports';
import { createPersistedStore } from '../common/persisted-store';

const stateSchema = z.object({ linkIds: z.array(z.string()).catch([]) });

const getSecretKey = (linkId: string) => `link.${linkId}`;

/** The links that this device created. A URL is a credential, so it stays in the secure store. */
export class LinkUrls {
  private readonly state;

  constructor(private readonly ports: Ports) {
    this.state = createPersistedStore(ports.keyValue, 'local-links', stateSchema);
  }

  load(): Promise<void> {
    return this.state.load();
  }

  listLinkIds(): readonly string[] {
    return this.state.getState().linkIds;
  }

  hasLink(linkId: string): boolean {
    return this.listLinkIds().includes(linkId);
  }

  addLink(linkId: string): Promise<void> {
    return this.state.update({ linkIds: [...this.listLinkIds(), linkId] });
  }

  async removeLink(linkId: string): Promise<void> {
    await this.ports.secrets.removeSecret(getSecretKey(linkId));
    await this.state.update({ linkIds: this.listLinkIds().filter((id) => id !== linkId) });
  }

  getUrl(linkId: string): Promise<string | null> {
    return this.ports.secrets.getSecret(getSecretKey(linkId));
  }

  setUrl(linkId: string, url: string): Promise<void> {
    return this.ports.secrets.setSecret(getSecretKey(linkId), url);
  }
}
