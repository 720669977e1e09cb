import type { Clock } from '../../../ports/device';
import { throwIfAborted } from '../../../utils/async';
import { yieldIfDue } from '../../../utils/time-slicer';
import type { SegmentStore, StoredSegment } from './segment-store';
import { flagMatchingTexts } from './word-block';

interface TermMatches {
  term: string;
  /** For each text of one segment, 1 if it contains `term`. */
  textFlags: Uint8Array;
}

/** Finds the texts that contain a query's terms. */
export class TermMatcher {
  /** The results of the last query. A keystroke changes one term, and a segment never changes. */
  private readonly cache = new WeakMap<StoredSegment, TermMatches[]>();

  constructor(
    private readonly clock: Clock,
    private readonly segments: SegmentStore,
  ) {}

  /** Returns a mask for each text id, in which bit `i` is set if the text contains `terms[i]`. */
  async matchTerms(terms: readonly string[], signal?: AbortSignal): Promise<Uint8Array> {
    const termMasks = new Uint8Array(this.segments.getTextCount());
    for (const segment of this.segments.listSegments()) {
      const { textIds } = segment;
      if (!textIds) continue;
      const matches = await this.matchSegment(segment, textIds.length, terms, signal);
      matches.forEach(({ textFlags }, termIndex) => {
        for (let index = 0; index < textIds.length; index++) {
          if (textFlags[index]) (termMasks[textIds[index] as number] as number) |= 1 << termIndex;
        }
      });
      await yieldIfDue(this.clock);
    }
    return termMasks;
  }

  private async matchSegment(
    segment: StoredSegment,
    textCount: number,
    terms: readonly string[],
    signal?: AbortSignal,
  ): Promise<TermMatches[]> {
    const cachedMatches = this.cache.get(segment) ?? [];
    const matches = terms.map(
      (term) =>
        cachedMatches.find((cached) => cached.term === term) ?? {
          term,
          textFlags: new Uint8Array(textCount),
        },
    );
    const newMatches = matches.filter((termMatches) => !cachedMatches.includes(termMatches));
    if (newMatches.length === 0) return matches;
    for (const block of await this.segments.readBlocks(segment)) {
      await yieldIfDue(this.clock);
      throwIfAborted(signal);
      for (const { term, textFlags } of newMatches) flagMatchingTexts(block, term, textFlags);
    }
    this.cache.set(segment, matches);
    return matches;
  }
}
