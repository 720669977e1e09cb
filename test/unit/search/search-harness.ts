import { millisecondsInHour } from 'date-fns/constants';
import { strFromU8, strToU8 } from 'fflate';
import { vi } from 'vitest';
import { parseTerms } from '../../../src/services/search/search-terms';
import { sleep } from '../../../src/utils/async';
import type { TestDevice } from '../../support/test-device';
import { createTestPool, startTestDevice } from '../../support/test-pool';

/** A device whose mock recogniser reads a "photo" as the text that its bytes spell. */
async function createHarness(device: TestDevice, preferences = {}) {
  const { ports } = device;
  const readImage = (uri) => (uri.endsWith('.png') ? '' : strFromU8(ports.files.getBytes(uri)));
  const recognizeImageText = vi
    .spyOn(ports.textRecognizer, 'recognizeImageText')
    .mockImplementation(async (uri) => readImage(uri));
  await device.engine.preferences.update({
    textRecognitionEnabled: true,
    imageRecognitionConsent: 'granted',
    ...preferences,
  });
  return {
    device,
    readImage,
    recognizeImageText,
    uploadText: (name, text) => device.uploadFile(name, strToU8(text)),
    async searchNames(text) {
      const { search } = device.engine;
      await search.updateIndex();
      const { nameMatches, textMatches } = await search.findItems({ terms: parseTerms(text) });
      return [...nameMatches, ...textMatches].map(({ name }) => name);
    },
  };
}

export async function createSearchPool(preferences = {}) {
  const { device, providers } = await createTestPool();
  return { ...(await createHarness(device, preferences)), provider: providers[0] };
}

export async function connectNewDevice(provider) {
  const harness = await createHarness(await startTestDevice([provider]));
  await harness.device.connectAccount(provider);
  return harness;
}

/** Virtual time in which recognition, its retries and the upload of packs all finish. */
export const waitForIdleWork = () => sleep(millisecondsInHour / 4);
