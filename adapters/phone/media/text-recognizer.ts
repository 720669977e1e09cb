import { extractTextFromImage } from 'expo-text-extractor';
import type { TextRecognizer } from '../../../src/ports/media-analysis';
import { fileSystem } from '../files/file-system';
import { createTemporaryUri } from '../files/uris';

export const textRecognizer: TextRecognizer = {
  async recognizeImageText(uri) {
    // The library uses the URI as a path without decoding it, so it gets a copy with an ASCII name.
    const copyUri = createTemporaryUri(uri);
    await fileSystem.copyFile(uri, copyUri);
    try {
      return (await extractTextFromImage(copyUri)).join('\n');
    } finally {
      await fileSystem.deleteEntry(copyUri);
    }
  },
};
