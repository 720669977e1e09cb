import { randomBytes } from 'node:crypto';
import fs from 'node:fs';
import { join } from 'node:path';

export const ROOT_ID = 'root';

export interface TreeNode {
  id: string;
  parentId: string;
  name: string;
  isDirectory: boolean;
  sizeBytes: number;
  /** The provider's content hash. Empty for a directory. */
  hash: string;
  /** ISO 8601. */
  modifiedAt: string;
  isExplicitlyTrashed: boolean;
  /** Set while the node has a public link. */
  linkId: string | null;
}

export type NodeLocation = Pick<TreeNode, 'id' | 'parentId' | 'name'>;

/** Hashed content on disk that is not yet part of the tree. */
export interface StagedContent {
  path: string;
  sizeBytes: number;
  hash: string;
}

type JournalEntry = { saved: TreeNode } | { removedId: string };

export function createRandomId(): string {
  return randomBytes(16).toString('hex');
}

/** One account's files: metadata in memory and in an append-only journal, content on disk. */
export class FileTree {
  usedBytes = 0;
  private readonly nodes = new Map<string, TreeNode>();
  private readonly childrenByParentId = new Map<string, Map<string, TreeNode>>();
  private readonly journalPath: string;

  constructor(private readonly directory: string) {
    fs.mkdirSync(directory, { recursive: true });
    this.journalPath = join(directory, 'journal.jsonl');
    const journal = fs.readFileSync(this.journalPath, { encoding: 'utf8', flag: 'a+' });
    for (const line of journal.split('\n').slice(0, -1)) this.applyEntry(JSON.parse(line));
    if (!this.nodes.has(ROOT_ID)) this.createDirectory({ id: ROOT_ID, parentId: '', name: '' });
  }

  getNode(id: string): TreeNode | undefined {
    return this.nodes.get(id);
  }

  getUntrashedNode(id: string): TreeNode | undefined {
    const node = this.nodes.get(id);
    return node && !this.isTrashed(node) ? node : undefined;
  }

  getContentPath(id: string): string {
    return join(this.directory, id);
  }

  /** In order of creation. */
  listNodes(): TreeNode[] {
    return [...this.nodes.values()].filter((node) => node.id !== ROOT_ID);
  }

  /** In order of creation. */
  listChildren(parentId: string): TreeNode[] {
    return [...(this.childrenByParentId.get(parentId)?.values() ?? [])];
  }

  listUntrashedChildren(parentId: string): TreeNode[] {
    return this.listChildren(parentId).filter((child) => !child.isExplicitlyTrashed);
  }

  findSharedNode(linkId: string): TreeNode | undefined {
    return this.listNodes().find((node) => node.linkId === linkId && !this.isTrashed(node));
  }

  isTrashed(node: TreeNode): boolean {
    const parent = this.nodes.get(node.parentId);
    return node.isExplicitlyTrashed || (parent !== undefined && this.isTrashed(parent));
  }

  /** Ignores case, as OneDrive and Dropbox do. */
  resolvePath([name, ...rest]: string[], parentId = ROOT_ID): TreeNode | undefined {
    if (name === undefined) return this.nodes.get(parentId);
    const child = this.listUntrashedChildren(parentId).find(
      (node) => node.name.toLowerCase() === name.toLowerCase(),
    );
    return child && this.resolvePath(rest, child.id);
  }

  createDirectory(location: NodeLocation): TreeNode {
    return this.upsertNode({ ...location, isDirectory: true, sizeBytes: 0, hash: '' });
  }

  commitFile(location: NodeLocation, { path, sizeBytes, hash }: StagedContent): TreeNode {
    fs.renameSync(path, this.getContentPath(location.id));
    return this.upsertNode({ ...location, isDirectory: false, sizeBytes, hash });
  }

  /** Creates missing parents. An existing file is overwritten and keeps its id. */
  commitFileAtPath(segments: string[], content: StagedContent, parentId = ROOT_ID): TreeNode {
    const [name = '', ...rest] = segments;
    const existing = this.resolvePath([name], parentId);
    const location = { id: existing?.id ?? createRandomId(), parentId, name };
    if (rest.length === 0) return this.commitFile(location, content);
    return this.commitFileAtPath(rest, content, (existing ?? this.createDirectory(location)).id);
  }

  saveNode(node: TreeNode): TreeNode {
    this.recordEntry({ saved: node });
    return node;
  }

  removeNode(id: string): void {
    for (const child of this.listChildren(id)) this.removeNode(child.id);
    this.recordEntry({ removedId: id });
    fs.rmSync(this.getContentPath(id), { force: true });
  }

  private upsertNode(fields: Omit<TreeNode, 'modifiedAt' | 'isExplicitlyTrashed' | 'linkId'>) {
    const linkId = this.nodes.get(fields.id)?.linkId ?? null;
    const modifiedAt = new Date().toISOString();
    return this.saveNode({ ...fields, modifiedAt, isExplicitlyTrashed: false, linkId });
  }

  private recordEntry(entry: JournalEntry): void {
    fs.appendFileSync(this.journalPath, `${JSON.stringify(entry)}\n`);
    this.applyEntry(entry);
  }

  private applyEntry(entry: JournalEntry): void {
    const previous = this.nodes.get('saved' in entry ? entry.saved.id : entry.removedId);
    this.usedBytes -= previous?.sizeBytes ?? 0;
    if ('saved' in entry) {
      const node = entry.saved;
      const siblings = this.childrenByParentId.get(node.parentId) ?? new Map<string, TreeNode>();
      this.childrenByParentId.set(node.parentId, siblings.set(node.id, node));
      this.nodes.set(node.id, node);
      this.usedBytes += node.sizeBytes;
    } else if (previous) {
      this.childrenByParentId.get(previous.parentId)?.delete(previous.id);
      this.nodes.delete(previous.id);
    }
  }
}
