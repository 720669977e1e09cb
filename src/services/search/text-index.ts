import { createStore } from 'zustand/vanilla';
import { throwIfAborted } from '../../utils/async';
import { forEachConcurrently } from '../../utils/concurrency';
import { Emitter } from '../../utils/emitter';
import { ignoreExpectedError } from '../common/errors';
import { createTimeSlicer } from '../common/time-slicer';
import type { Core } from '../core';
import type { PackValues } from '../packs/pack-format';
import type { PackStore } from '../packs/pack-store';
import { foldSearchText } from './search-terms';
import { decodeTextValue } from './text-value';

/** Bounds both the memory, at two bytes a character at most, and the time of one scan. */
const MAX_INDEX_LENGTH = 12_000_000;
const PACK_CONCURRENCY = 3;
/** A text this short repeats too few words for their removal to be worth its time. */
const MAX_SHORT_TEXT_LENGTH = 300;

/** `incomplete` means that some pack could not be read. */
type TextIndexStatus = 'loading' | 'ready' | 'incomplete';

/** A term has no space in it, so it occurs in a text only if it occurs in one of its words. */
function extractWords(value: Uint8Array): string {
  const text = decodeTextValue(value);
  if (text.length <= MAX_SHORT_TEXT_LENGTH) return foldSearchText(text);
  const seenWords = new Set<string>();
  const words = text.split(' ').filter((word) => !seenWords.has(word) && seenWords.add(word));
  return foldSearchText(words.join(' '));
}

/**
 * The folded words of each recognised text, by content hash. The texts that exceed
 * `maxLength` in total are the overflow, which each search reads from storage again.
 */
export class TextIndex {
  readonly store = createStore<{ status: TextIndexStatus }>(() => ({ status: 'loading' }));
  readonly changes = new Emitter();

  private readonly wordsByHash = new Map<string, string>();
  private readonly loadedPackIds = new Set<string>();
  private readonly overflowPackIds = new Set<string>();
  private totalLength = 0;

  constructor(
    private readonly ports: Core['ports'],
    private readonly packs: PackStore,
    private readonly maxLength = MAX_INDEX_LENGTH,
  ) {}

  getWords(sha256: string): string {
    return this.wordsByHash.get(sha256) ?? '';
  }

  isFull(): boolean {
    return this.totalLength >= this.maxLength;
  }

  async loadText(sha256: string): Promise<void> {
    const value = await this.packs.readValue(sha256);
    if (!value?.length || this.isFull()) return;
    this.addWords(sha256, extractWords(value));
    this.changes.emit();
  }

  /** Reads the values that are in no pack yet, and the packs that it has not read before. */
  async loadTexts(signal?: AbortSignal): Promise<void> {
    const yieldIfDue = createTimeSlicer(this.ports.clock);
    const addValues = async (values: PackValues) => {
      for (const [sha256, value] of values) {
        if (value.length === 0 || this.isFull()) continue;
        this.addWords(sha256, extractWords(value));
        await yieldIfDue();
      }
      this.changes.emit();
      await yieldIfDue();
    };
    const loadPack = async (packId: string) => {
      throwIfAborted(signal);
      if (!this.canReadPack(packId)) return;
      if (!this.isFull()) await addValues(await this.packs.readPack(packId, { signal }));
      if (this.isFull()) this.overflowPackIds.add(packId);
      this.loadedPackIds.add(packId);
    };

    // In this order, a value that moves into a pack meanwhile is not missed.
    await addValues(await this.packs.readPendingValues());
    const packIds = this.packs.listPackIds().filter((id) => !this.loadedPackIds.has(id));
    if (packIds.length > 0) this.store.setState({ status: 'loading' });
    await forEachConcurrently(packIds, PACK_CONCURRENCY, (packId) =>
      loadPack(packId).catch(ignoreExpectedError(this.ports)),
    );
    throwIfAborted(signal);
    const isComplete = packIds.every((id) => this.loadedPackIds.has(id));
    this.store.setState({ status: isComplete ? 'ready' : 'incomplete' });
  }

  /** For each text in the overflow, those of `terms` that it contains, joined as its words. */
  async scanOverflow(terms: readonly string[], signal?: AbortSignal): Promise<Map<string, string>> {
    const yieldIfDue = createTimeSlicer(this.ports.clock);
    const matchedWordsByHash = new Map<string, string>();
    const scanValues = async (values: PackValues) => {
      for (const [sha256, value] of values) {
        if (value.length === 0) continue;
        await yieldIfDue();
        throwIfAborted(signal);
        const folded = foldSearchText(decodeTextValue(value));
        const matchedTerms = terms.filter((term) => folded.includes(term));
        if (matchedTerms.length > 0) matchedWordsByHash.set(sha256, matchedTerms.join(' '));
      }
    };

    await scanValues(await this.packs.readPendingValues());
    for (const packId of this.packs.listPackIds()) {
      const isInMemory = this.loadedPackIds.has(packId) && !this.overflowPackIds.has(packId);
      if (isInMemory || !this.canReadPack(packId)) continue;
      await scanValues(await this.packs.readPack(packId, { signal }));
    }
    return matchedWordsByHash;
  }

  private canReadPack(packId: string): boolean {
    return this.ports.device.getState().network !== 'offline' || this.packs.hasLocalPack(packId);
  }

  /** Of two texts of one PDF, the longer one includes its scanned pages. */
  private addWords(sha256: string, words: string): void {
    const addedLength = words.length - this.getWords(sha256).length;
    if (addedLength <= 0) return;
    this.wordsByHash.set(sha256, words);
    this.totalLength += addedLength;
  }
}
