import { z } from 'zod';
import type { KeyValueStore } from '../../ports/key-value';
import { parseJson } from '../../utils/json';

const ROOT_KEY = 'catalog.root';
const PAGE_KEY_PREFIX = 'catalog.page.';
/** In UTF-16 code units, each of which takes at most 3 bytes of UTF-8. */
const MAX_PART_LENGTH = 250_000;
/** Serialising as many pages, which is slower than parsing them, stays within one time slice. */
const PAGES_PER_WRITE = 4;
const PAGES_PER_READ = 8;

const sectionSchema = z.tuple([z.int().max(10_000), z.int()]);
const locationSchema = z.tuple([z.int(), z.array(sectionSchema)]);
const rootSchema = z.object({
  generation: z.int(),
  locations: z.array(locationSchema),
  metadata: z.unknown(),
});

export type PageContent = [index: number, serialize: () => string[]];
type PageLocation = [generation: number, sections: [partCount: number, textLength: number][]];

function listPartKeys(pageIndex: number, [generation, sections]: PageLocation): string[] {
  const keyCount = sections.reduce((sum, [partCount]) => sum + partCount, 0);
  return Array.from(
    { length: keyCount },
    (_, partIndex) => `${PAGE_KEY_PREFIX}${pageIndex}.${generation}.${partIndex}`,
  );
}

function splitText(text: string): string[] {
  const parts: string[] = [];
  for (let start = 0; start < text.length;) {
    let end = start + MAX_PART_LENGTH;
    // Half of a surrogate pair would not survive the store's conversion to UTF-8.
    if ((text.codePointAt(end - 1) ?? 0) > 0xffff) end -= 1;
    parts.push(text.slice(start, end));
    start = end;
  }
  return parts;
}

/**
 * Stores numbered pages of text atomically: changed pages are written under new keys, and then one
 * root key is switched to them. A crash at any point leaves either the old state or the new.
 */
export class PageCache {
  private generation = 0;
  private locations: PageLocation[] = [];

  constructor(private readonly keyValue: KeyValueStore) {}

  /** Passes each page's sections in order, or none if it is damaged, and returns the saved metadata. */
  async loadPages(onPage: (sections: string[]) => void): Promise<unknown> {
    const [rootJson] = await this.keyValue.getMany([ROOT_KEY]);
    const root = rootSchema.safeParse(parseJson(rootJson ?? '')).data;
    this.generation = root?.generation ?? 0;
    this.locations = root?.locations ?? [];

    const keysByPage = this.locations.map((location, index) => listPartKeys(index, location));
    for (let start = 0; start < keysByPage.length; start += PAGES_PER_READ) {
      const end = start + PAGES_PER_READ;
      const parts = await this.keyValue.getMany(keysByPage.slice(start, end).flat());
      for (const [, sections] of this.locations.slice(start, end)) {
        // Unlike `join`, concatenation does not copy a section that has a single part.
        const texts = sections.map(([partCount]) =>
          parts.splice(0, partCount).reduce<string>((text, part) => text + (part ?? ''), ''),
        );
        const isIntact = sections.every(([, length], index) => texts[index]?.length === length);
        onPage(isIntact ? texts : []);
      }
    }
    await this.removeOrphanKeys(new Set(keysByPage.flat()));
    return root?.metadata;
  }

  /** Serialises a few pages at a time. Calls must not overlap. */
  async savePages(pages: PageContent[], metadata: unknown): Promise<void> {
    // Never reused, even after a failed save, whose root may have been written all the same.
    const generation = ++this.generation;
    const locations = [...this.locations];
    const replacedKeys: string[] = [];
    for (let start = 0; start < pages.length; start += PAGES_PER_WRITE) {
      const entries: [string, string][] = [];
      for (const [index, serialize] of pages.slice(start, start + PAGES_PER_WRITE)) {
        const location: PageLocation = [generation, []];
        const parts = serialize().flatMap((text) => {
          const sectionParts = splitText(text);
          location[1].push([sectionParts.length, text.length]);
          return sectionParts;
        });
        if (locations[index]) replacedKeys.push(...listPartKeys(index, locations[index]));
        locations[index] = location;
        listPartKeys(index, location).forEach((key, part) =>
          entries.push([key, parts[part] ?? '']),
        );
      }
      await this.keyValue.setMany(entries);
    }
    await this.keyValue.setMany([[ROOT_KEY, JSON.stringify({ generation, locations, metadata })]]);
    this.locations = locations;
    if (replacedKeys.length > 0) await this.keyValue.removeMany(replacedKeys);
  }

  private async removeOrphanKeys(usedKeys: Set<string>): Promise<void> {
    const keys = await this.keyValue.listKeys();
    const orphanKeys = keys.filter((key) => key.startsWith(PAGE_KEY_PREFIX) && !usedKeys.has(key));
    if (orphanKeys.length > 0) await this.keyValue.removeMany(orphanKeys);
  }
}
