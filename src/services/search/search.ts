import { createStore } from 'zustand/vanilla';
import { CoalescedTask } from '../../utils/coalesced-task';
import type { Emitter } from '../../utils/emitter';
import { createThrottle } from '../../utils/throttle';
import { forEachInSlices } from '../../utils/time-slicer';
import type { CatalogChange } from '../catalog/catalog';
import { listFolderTree } from '../catalog/folders';
import { ROOT_FOLDER_ID, type FileItem, type Folder } from '../catalog/model';
import { listLiveFiles } from '../catalog/queries';
import { ignoreExpectedError } from '../common/errors';
import type { Core, Service } from '../core';
import type { PackStore } from '../packs/pack-store';
import { BlockBuilder, type FileBlock } from './file-blocks';
import { matchFiles, type FileMatches, type SearchQuery } from './match-files';
import { foldSearchText } from './search-terms';
import { createSnippet, type Snippet } from './snippets';
import { TermMatcher } from './text-index/term-matcher';
import { TextIndex, type TextIndexStatus } from './text-index/text-index';
import { decodeTextValue } from './text-value';

const UPDATE_INTERVAL_MS = 400;
/** Looking up more changed files than this would exceed a time slice. */
const MAX_REPLACED_COUNT = 2000;

interface FolderEntry {
  folder: Folder;
  foldedName: string;
}

interface SearchState {
  /** 0 until names can be searched, and then changes whenever results may have. */
  revision: number;
  /** The status of the texts that this revision searches. */
  textStatus: TextIndexStatus;
}

export interface SearchResults extends FileMatches {
  folders: Folder[];
}

/** Finds files by name and recognised text. The index is built on first use, not at launch. */
export class Search implements Service {
  readonly store = createStore<SearchState>(() => ({ revision: 0, textStatus: 'loading' }));
  readonly textIndex: TextIndex;

  private readonly termMatcher: TermMatcher;
  private readonly blockBuilder: BlockBuilder;
  private blocks: FileBlock[] = [];
  private folderEntries: FolderEntry[] = [];
  /** Null when every entry must be rebuilt. */
  private changedFileIds: Set<string> | null = null;
  private hasChangedTexts = false;
  /** Set while the index follows changes. */
  private session: AbortController | null = null;
  private readonly entriesTask = new CoalescedTask(() => this.updateEntries());
  private readonly textsTask = new CoalescedTask(() =>
    this.textIndex.updateSegments(this.session?.signal),
  );
  private readonly entriesTimer = this.createTimer(this.entriesTask);
  private readonly textsTimer = this.createTimer(this.textsTask);

  constructor(
    private readonly core: Core,
    private readonly packs: PackStore,
    recognizedTexts: Emitter<string>,
  ) {
    this.textIndex = new TextIndex(core.ports, packs);
    const { segments } = this.textIndex;
    this.termMatcher = new TermMatcher(core.ports.clock, segments);
    this.blockBuilder = new BlockBuilder(core.ports.clock, (sha256) => segments.getTextId(sha256));
    core.catalog.changes.subscribe((change) => this.handleCatalogChange(change));
    segments.changes.subscribe(() => {
      this.hasChangedTexts = true;
      if (this.session) this.entriesTimer.schedule();
    });
    this.textIndex.store.subscribe(() => this.session && this.entriesTimer.schedule());
    const scheduleTextsUpdate = () => this.session && this.textsTimer.schedule();
    packs.changes.subscribe(scheduleTextsUpdate);
    recognizedTexts.subscribe(scheduleTextsUpdate);
    segments.losses.subscribe(scheduleTextsUpdate);
  }

  stop(): void {
    this.stopUpdates();
  }

  /** Brings the index up to date, and keeps it so until `stopUpdates`. */
  startUpdates(): void {
    this.session ??= new AbortController();
    this.updateIndex().catch(ignoreExpectedError(this.core.ports));
  }

  stopUpdates(): void {
    this.session?.abort();
    this.session = null;
    this.entriesTimer.cancel();
    this.textsTimer.cancel();
  }

  /** Names become searchable first, because the texts may have to be downloaded. */
  async updateIndex(): Promise<void> {
    await this.entriesTask.requestRun();
    await this.textsTask.requestRun();
    await this.entriesTask.requestRun();
  }

  async findItems(query: SearchQuery, signal?: AbortSignal): Promise<SearchResults> {
    const { terms, kinds, timeRange } = query;
    const folders = (kinds || timeRange ? [] : this.folderEntries)
      .filter(({ foldedName }) => terms.every((term) => foldedName.includes(term)))
      .map(({ folder }) => folder);
    const getTermMasks = () => this.termMatcher.matchTerms(terms, signal);
    return {
      folders,
      ...(await matchFiles(this.core.ports.clock, this.blocks, query, getTermMasks)),
    };
  }

  /** Shows a term that the file's name lacks, since that explains why the file was found. */
  async readSnippet(
    file: FileItem,
    terms: readonly string[],
    signal?: AbortSignal,
  ): Promise<Snippet | null> {
    const value = await this.packs.readValue(file.sha256, { signal });
    if (!value || signal?.aborted) return null;
    const foldedName = foldSearchText(file.name);
    const textTerms = terms.filter((term) => !foldedName.includes(term));
    return createSnippet(decodeTextValue(value), [...new Set([...textTerms, ...terms])]);
  }

  private createTimer(task: CoalescedTask) {
    return createThrottle(
      () => void task.requestRun().catch(ignoreExpectedError(this.core.ports)),
      UPDATE_INTERVAL_MS,
    );
  }

  private handleCatalogChange({ fileIds, folderIds }: CatalogChange): void {
    // Trashing or restoring a folder changes which files are live, but none of their records.
    if (folderIds.length > 0) this.changedFileIds = null;
    for (const fileId of fileIds) this.changedFileIds?.add(fileId);
    if (this.session) this.entriesTimer.schedule();
  }

  private async updateEntries(): Promise<void> {
    const { changedFileIds, hasChangedTexts } = this;
    const textStatus = this.textIndex.store.getState().status;
    this.changedFileIds = new Set();
    this.hasChangedTexts = false;
    if (!changedFileIds || changedFileIds.size > MAX_REPLACED_COUNT) {
      await this.rebuildEntries();
    } else {
      if (changedFileIds.size > 0) await this.replaceFiles(changedFileIds);
      if (hasChangedTexts) this.blocks = await this.blockBuilder.replaceTexts(this.blocks);
    }
    this.store.setState(({ revision }) => ({ revision: revision + 1, textStatus }));
  }

  private async rebuildEntries(): Promise<void> {
    const { catalog, ports } = this.core;
    const folderEntries: FolderEntry[] = [];
    await forEachInSlices(ports.clock, listFolderTree(catalog, ROOT_FOLDER_ID), (folder) => {
      if (folder.id === ROOT_FOLDER_ID) return;
      folderEntries.push({ folder, foldedName: foldSearchText(folder.name) });
    });
    this.blocks = await this.blockBuilder.createBlocks(listLiveFiles(catalog));
    this.folderEntries = folderEntries;
  }

  private async replaceFiles(fileIds: Set<string>): Promise<void> {
    const { catalog } = this.core;
    const liveFiles = [...fileIds]
      .flatMap((fileId) => catalog.getFile(fileId) ?? [])
      .filter((file) => catalog.isFileLive(file));
    this.blocks = await this.blockBuilder.replaceFiles(this.blocks, fileIds, liveFiles);
  }
}
