import { extractTextFromImage } from 'expo-text-extractor';
import type { TextRecognizer } from '../../../src/ports/media-analysis';
import { withTemporaryCopy } from '../files/temporary-copy';

export const textRecognizer: TextRecognizer = {
  async recognizeImageText(uri) {
    // The library uses the URI as a path without decoding it.
    return (await withTemporaryCopy(uri, extractTextFromImage)).join('\n');
  },
};
