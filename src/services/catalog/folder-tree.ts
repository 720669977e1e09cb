import { getOrCreate } from '../../utils/maps';
import { ROOT_FOLDER_ID, SYSTEM_FOLDER_ID, type Folder } from './model';
import { FieldReader, FOLDER_KIND } from './record';
import type { RecordStore } from './record-store';

interface StoredFolder {
  folder: Folder & { parentId: string };
  parentStamp: number;
  /** The same folder under the root, kept so that its identity is stable. */
  rootedFolder?: Folder;
}

interface ResolvedTree {
  foldersById: Map<string, Folder>;
  /** By parent id, then by name. Concurrent renames can give siblings one name. */
  childrenByParent: Map<string | null, Map<string, Folder[]>>;
  missingParentIds: Set<string>;
  cycleBreakerIds: string[];
}

const TOP_FOLDERS: Folder[] = [ROOT_FOLDER_ID, SYSTEM_FOLDER_ID].map((id) => ({
  id,
  parentId: null,
  name: '',
  createdAt: 0,
  trashedAt: null,
}));

function isTopFolder(folderId: string): boolean {
  return TOP_FOLDERS.some(({ id }) => id === folderId);
}

function getNamesakes(tree: ResolvedTree, { parentId, name }: Folder): Folder[] {
  const children = getOrCreate(tree.childrenByParent, parentId, () => new Map());
  return getOrCreate(children, name, () => []);
}

function hasSubfolders(tree: ResolvedTree, folderId: string): boolean {
  const children = tree.childrenByParent.get(folderId);
  return Array.from(children?.values() ?? []).some((namesakes) => namesakes.length > 0);
}

function detachFromParent(tree: ResolvedTree, folderId: string): void {
  const folder = tree.foldersById.get(folderId);
  if (!folder) return;
  const namesakes = getNamesakes(tree, folder);
  namesakes.splice(namesakes.indexOf(folder), 1);
}

function putFolder(tree: ResolvedTree, folder: Folder): void {
  detachFromParent(tree, folder.id);
  tree.foldersById.set(folder.id, folder);
  const namesakes = getNamesakes(tree, folder);
  namesakes.push(folder);
  namesakes.sort((left, right) => (left.id < right.id ? -1 : 1));
}

function putUnderRoot(tree: ResolvedTree, stored: StoredFolder): void {
  stored.rootedFolder ??= { ...stored.folder, parentId: ROOT_FOLDER_ID };
  putFolder(tree, stored.rootedFolder);
}

function selectLastMoved(left: StoredFolder, right: StoredFolder): StoredFolder {
  const order = left.parentStamp - right.parentStamp || (left.folder.id > right.folder.id ? 1 : -1);
  return order > 0 ? left : right;
}

/**
 * Reads the folder records as a tree. A folder whose parent is purged or unknown appears under the
 * root, as does the last-moved folder of a cycle that concurrent moves have formed.
 */
export class FolderTree {
  /** Null for a purged folder. */
  private readonly storedFolders = new Map<string, StoredFolder | null>();
  private resolvedTree: ResolvedTree | null = null;
  private readonly livenessByFolder = new Map<string, boolean>();

  constructor(private readonly records: RecordStore) {}

  /** Parses the folder records without blocking, which the first read would otherwise do. */
  async load(): Promise<void> {
    await this.records.forEachEntryInSlices(FOLDER_KIND, ({ id }) => this.readFolder(id));
    this.resolvedTree = this.resolveTree();
  }

  getFolder(folderId: string): Folder | undefined {
    return this.getTree().foldersById.get(folderId);
  }

  listFolders(): Folder[] {
    return Array.from(this.getTree().foldersById.values());
  }

  /** Leaves out the subfolders that were themselves trashed. */
  listSubfolders(parentId: string): Folder[] {
    const subfolders: Folder[] = [];
    this.getTree()
      .childrenByParent.get(parentId)
      ?.forEach((namesakes) => {
        for (const folder of namesakes) if (folder.trashedAt === null) subfolders.push(folder);
      });
    return subfolders;
  }

  findSubfolder(parentId: string, name: string): Folder | undefined {
    const namesakes = this.getTree().childrenByParent.get(parentId)?.get(name);
    return namesakes?.find((folder) => folder.trashedAt === null);
  }

  /** From the root or system folder down to `folderId`. Empty if the folder does not exist. */
  getPath(folderId: string): Folder[] {
    const path: Folder[] = [];
    let folder = this.getFolder(folderId);
    while (folder) {
      path.push(folder);
      folder = folder.parentId === null ? undefined : this.getFolder(folder.parentId);
    }
    return path.reverse();
  }

  /** True if the folder is the root or below it, and neither it nor an ancestor is trashed. */
  isLive(folderId: string): boolean {
    return getOrCreate(this.livenessByFolder, folderId, () => {
      const path = this.getPath(folderId);
      return path[0]?.id === ROOT_FOLDER_ID && path.every(({ trashedAt }) => trashedAt === null);
    });
  }

  listCycleBreakerIds(): string[] {
    return this.getTree().cycleBreakerIds;
  }

  handleFolderChange(folderId: string): void {
    this.storedFolders.delete(folderId);
    this.livenessByFolder.clear();
    const tree = this.resolvedTree;
    if (!tree || isTopFolder(folderId)) return;
    const stored = this.readFolder(folderId);
    if (this.mayMoveOtherFolders(tree, folderId, stored)) {
      this.resolvedTree = null;
    } else if (!stored) {
      detachFromParent(tree, folderId);
      tree.foldersById.delete(folderId);
    } else if (tree.foldersById.has(stored.folder.parentId)) {
      putFolder(tree, stored.folder);
    } else {
      tree.missingParentIds.add(stored.folder.parentId);
      putUnderRoot(tree, stored);
    }
  }

  /** True if changing the folder to `stored` may orphan or adopt others, or form or open a cycle. */
  private mayMoveOtherFolders(
    tree: ResolvedTree,
    folderId: string,
    stored: StoredFolder | null,
  ): boolean {
    if (tree.cycleBreakerIds.length > 0) return true;
    if (!stored) return hasSubfolders(tree, folderId);
    return (
      tree.missingParentIds.has(folderId) ||
      this.getPath(stored.folder.parentId).some(({ id }) => id === folderId)
    );
  }

  private readFolder(id: string): StoredFolder | null {
    return getOrCreate(this.storedFolders, id, () => {
      const reader = new FieldReader(this.records.readFields(FOLDER_KIND, id));
      const name = reader.getValue<string | null>('name', null);
      if (name === null || isTopFolder(id)) return null;
      const folder = {
        id,
        parentId: reader.getValue('parent', ROOT_FOLDER_ID),
        name,
        createdAt: reader.getValue('created', 0),
        trashedAt: reader.getValue<number | null>('trashed', null),
      };
      return { folder, parentStamp: reader.getStamp('parent') };
    });
  }

  private getTree(): ResolvedTree {
    this.resolvedTree ??= this.resolveTree();
    return this.resolvedTree;
  }

  private resolveTree(): ResolvedTree {
    const tree: ResolvedTree = {
      foldersById: new Map(TOP_FOLDERS.map((folder) => [folder.id, folder])),
      childrenByParent: new Map(),
      missingParentIds: new Set(),
      cycleBreakerIds: [],
    };
    for (const folderId of this.records.getEntries(FOLDER_KIND).keys()) {
      const chain: StoredFolder[] = [];
      let ancestor = this.readFolder(folderId);
      while (ancestor && !tree.foldersById.has(ancestor.folder.id)) {
        putFolder(tree, ancestor.folder);
        chain.push(ancestor);
        ancestor = this.readFolder(ancestor.folder.parentId);
      }
      const topmost = chain[chain.length - 1];
      if (ancestor && chain.includes(ancestor)) {
        const lastMoved = chain.slice(chain.indexOf(ancestor)).reduce(selectLastMoved);
        tree.cycleBreakerIds.push(lastMoved.folder.id);
        putUnderRoot(tree, lastMoved);
      } else if (topmost && !tree.foldersById.has(topmost.folder.parentId)) {
        tree.missingParentIds.add(topmost.folder.parentId);
        putUnderRoot(tree, topmost);
      }
    }
    return tree;
  }
}
