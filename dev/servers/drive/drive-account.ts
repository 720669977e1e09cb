import fs from 'node:fs';
import { join } from 'node:path';
import { ExternalUsage } from '../common/external-usage';
import type { AccountFault } from '../local-server';
import { FileTree } from './file-tree';
import { UploadStore, type HashContent } from './upload-store';

export interface AccountProfile {
  id: string;
  label: string;
  email: string;
  /** The provider's id for the user. */
  identity: string;
  quotaBytes: number;
}

export class DriveAccount {
  readonly tree: FileTree;
  readonly uploads: UploadStore;
  readonly externalUsage: ExternalUsage;
  quotaBytes: number | null;
  fault: AccountFault | null = null;
  /** If set, the API denies access tokens that lack this scope. */
  requiredScope: string | null = null;

  constructor(
    readonly profile: AccountProfile,
    private readonly directory: string,
    hashContent: HashContent,
  ) {
    this.tree = new FileTree(join(directory, 'files'));
    this.uploads = new UploadStore(join(directory, 'uploads'), hashContent);
    this.quotaBytes = profile.quotaBytes;
    this.externalUsage = new ExternalUsage(join(directory, 'external-usage.txt'));
  }

  getUsedBytes(): number {
    if (this.fault === 'full' && this.quotaBytes !== null) return this.quotaBytes;
    return this.tree.usedBytes + this.externalUsage.getBytes();
  }

  hasSpaceFor(sizeBytes: number): boolean {
    if (this.fault === 'full') return false;
    return this.quotaBytes === null || this.getUsedBytes() + sizeBytes <= this.quotaBytes;
  }

  deleteData(): void {
    fs.rmSync(this.directory, { recursive: true, force: true });
  }
}
