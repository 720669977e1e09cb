import fs from 'node:fs';
import { join } from 'node:path';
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
  quotaBytes: number | null;
  fault: AccountFault | null = null;
  /** If set, the API denies access tokens that lack this scope. */
  requiredScope: string | null = null;
  private externalUsedBytes: number;
  private readonly externalUsagePath: string;

  constructor(
    readonly profile: AccountProfile,
    private readonly directory: string,
    hashContent: HashContent,
  ) {
    this.tree = new FileTree(join(directory, 'files'));
    this.uploads = new UploadStore(join(directory, 'uploads'), hashContent);
    this.quotaBytes = profile.quotaBytes;
    this.externalUsagePath = join(directory, 'external-usage.txt');
    const savedUsage = fs.readFileSync(this.externalUsagePath, { encoding: 'utf8', flag: 'a+' });
    this.externalUsedBytes = Number(savedUsage);
  }

  /** Sets the space that other apps use. */
  setExternalUsage(usedBytes: number): void {
    this.externalUsedBytes = usedBytes;
    fs.writeFileSync(this.externalUsagePath, String(usedBytes));
  }

  getUsedBytes(): number {
    if (this.fault === 'full' && this.quotaBytes !== null) return this.quotaBytes;
    return this.tree.usedBytes + this.externalUsedBytes;
  }

  hasSpaceFor(sizeBytes: number): boolean {
    if (this.fault === 'full') return false;
    return this.quotaBytes === null || this.getUsedBytes() + sizeBytes <= this.quotaBytes;
  }

  deleteData(): void {
    fs.rmSync(this.directory, { recursive: true, force: true });
  }
}
