import type { Core } from '../core';
import type { Ledger } from '../device-files/ledger';
import type { LocalCopies } from '../local-copies/local-copies';
import { ContentSource } from './recognition/content-source';
import { TextRecognition } from './recognition/text-recognition';
import { Search } from './search';
import { createIndexCleanup } from './text-index/index-cleanup';
import { createTextPrefetch } from './text-prefetch';
import { createTextPacks } from './text-value';

/** Recognition writes the text packs, and search reads them. */
export function createSearchServices(core: Core, localCopies: LocalCopies, ledger: Ledger) {
  const textPacks = createTextPacks(core);
  const source = new ContentSource(core, localCopies, ledger);
  const textRecognition = new TextRecognition(core, textPacks, source);
  const search = new Search(core, textPacks, textRecognition.recognizedTexts);
  return {
    textPacks,
    textPrefetch: createTextPrefetch(core, textPacks),
    textRecognition,
    search,
    textIndexCleanup: createIndexCleanup(core, search.textIndex),
  };
}
