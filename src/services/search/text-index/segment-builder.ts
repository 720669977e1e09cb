import type { Clock } from '../../../ports/device';
import { yieldIfDue } from '../../../utils/time-slicer';
import { isAsciiText } from '../../catalog/sorting';
import type { PackValues } from '../../packs/pack-format';
import { getValueKey } from '../../packs/pack-index';
import { decodeTextValue } from '../text-value';
import type { Segment } from './segment-format';
import { createWordBlock, ENTRY_TERMINATOR, type WordBlock, type WordEntry } from './word-block';

/** A Map blocks Hermes for 65 ms when it grows past 98,304 keys, and one text adds up to 25,000. */
const MAX_WORD_COUNT = 70_000;
/** Characters plus postings. Bounds a segment whose words are few, or long as in Chinese. */
const MAX_BUFFERED_LENGTH = 1_500_000;
/** A posting has 16 bits. */
const MAX_TEXT_COUNT = 10_000;
/** Characters plus postings. A block exceeds this by at most one entry. */
const MAX_BLOCK_LENGTH = 20_000;

interface EntryBatch {
  entries: WordEntry[];
  length: number;
}

/** Indexes whole words: a term has no space, so it occurs in a text only within one of its words. */
export class SegmentBuilder {
  private readonly sourceIds: string[] = [];
  private readonly textKeys: string[] = [];
  private readonly blocks: WordBlock[] = [];
  /** The words that are not in `blocks` yet. Folding is slow, so it waits until they are distinct. */
  private readonly postingsByWord = new Map<string, number[]>();
  private bufferedLength = 0;

  constructor(private readonly clock: Clock) {}

  isEmpty(): boolean {
    return this.sourceIds.length === 0;
  }

  isFull(): boolean {
    return this.blocks.length > 0 || this.textKeys.length >= MAX_TEXT_COUNT;
  }

  /** Adds all of `values`, even if the segment fills up midway, so that no source spans two. */
  async addSource(sourceId: string, values: PackValues): Promise<void> {
    this.sourceIds.push(sourceId);
    for (const [sha256, value] of values) {
      if (value.length === 0) continue;
      await yieldIfDue(this.clock);
      this.addText(getValueKey(sha256), decodeTextValue(value));
      if (this.postingsByWord.size >= MAX_WORD_COUNT || this.bufferedLength >= MAX_BUFFERED_LENGTH)
        await this.flushWords();
    }
  }

  async buildSegment(): Promise<Segment> {
    const header = { sourceIds: this.sourceIds, isFull: this.isFull() };
    await this.flushWords();
    return { header, textKeys: this.textKeys, blocks: this.blocks };
  }

  private addText(textKey: string, text: string): void {
    const { postingsByWord } = this;
    const textIndex = this.textKeys.push(textKey) - 1;
    let addedLength = 0;
    for (const word of text.replaceAll(ENTRY_TERMINATOR, ' ').split(' ')) {
      const postings = postingsByWord.get(word);
      if (!postings) {
        postingsByWord.set(word, [textIndex]);
        addedLength += word.length + 1;
      } else if (postings[postings.length - 1] !== textIndex) {
        postings.push(textIndex);
        addedLength++;
      }
    }
    this.bufferedLength += addedLength;
  }

  /** ASCII words get blocks of their own, since one other character doubles a string's memory. */
  private async flushWords(): Promise<void> {
    const asciiBatch: EntryBatch = { entries: [], length: 0 };
    const unicodeBatch: EntryBatch = { entries: [], length: 0 };
    for (const [words, postings] of this.postingsByWord) {
      const batch = isAsciiText(words) ? asciiBatch : unicodeBatch;
      batch.entries.push({ words, postings });
      batch.length += words.length + postings.length;
      if (batch.length >= MAX_BLOCK_LENGTH) await this.flushBatch(batch);
    }
    await this.flushBatch(asciiBatch);
    await this.flushBatch(unicodeBatch);
    this.postingsByWord.clear();
    this.bufferedLength = 0;
  }

  private async flushBatch(batch: EntryBatch): Promise<void> {
    this.blocks.push(createWordBlock(batch.entries));
    batch.entries = [];
    batch.length = 0;
    await yieldIfDue(this.clock);
  }
}
