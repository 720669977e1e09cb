import { Paths } from 'expo-file-system';
import {
  clearSharedPayloads,
  getResolvedSharedPayloadsAsync,
  getSharedPayloads,
} from 'expo-sharing';
import { Linking } from 'react-native';
import type { IncomingShares, PickedFile } from '../../src/ports/sharing';
import { moveFile, statFile } from './files/operations';
import { createImportUri, isContentUri } from './files/uris';
import { createMutex } from './mutex';
import { IS_ANDROID } from './system';

const SHARE_URL_PATTERN = /^[^:]+:\/\/expo-sharing/;

/** expo-sharing's temporary copy of a shared file. `uri` is null when no copy was made. */
interface SharedCopy {
  uri: string | null;
  name: string;
  expectedBytes: number;
}

const runExclusive = createMutex();

/** Shared text and web links are not files. */
function listSharedUris(): string[] {
  return getSharedPayloads()
    .map((payload) => payload.value)
    .filter((value) => /^(file|content):\/\//.test(value));
}

async function listSharedCopies(uris: string[]): Promise<SharedCopy[]> {
  const describeUri = (uri: string) => ({ uri, name: Paths.basename(uri), expectedBytes: 0 });
  // The iOS extension has made the copies already. Resolving would request any shared web link.
  if (!IS_ANDROID || uris.length === 0) return uris.map(describeUri);

  const failedCopies = uris.map((uri) => ({ ...describeUri(uri), uri: null }));
  // A file URI is opened with this app's rights, so a sender could name one of its private files.
  if (!uris.every(isContentUri)) return failedCopies;
  try {
    return (await getResolvedSharedPayloadsAsync()).map((payload) => ({
      uri: payload.contentUri,
      name: payload.originalName ?? Paths.basename(payload.value),
      expectedBytes: payload.contentSize ?? 0,
    }));
  } catch {
    // The sender's grant has ended.
    return failedCopies;
  }
}

/** Returns null for a missing or truncated copy: Android reports a URI even when copying failed. */
async function importCopy({ uri, name, expectedBytes }: SharedCopy): Promise<PickedFile | null> {
  if (!uri) return null;
  const stat = statFile(uri);
  if (!stat || stat.sizeBytes < expectedBytes) return null;
  const importUri = createImportUri(name);
  await moveFile(uri, importUri);
  return { uri: importUri, name, sizeBytes: stat.sizeBytes, isCopy: true };
}

async function takeSharedFiles() {
  const uris = listSharedUris();
  const files: PickedFile[] = [];
  const failedNames: string[] = [];
  for (const copy of await listSharedCopies(uris)) {
    const file = await importCopy(copy);
    if (file) files.push(file);
    else failedNames.push(copy.name);
  }
  // A share that arrived during the copying has replaced this one and is left for the next call.
  if (listSharedUris().join() === uris.join()) clearSharedPayloads();
  return { files, failedNames };
}

export const incomingShares: IncomingShares = {
  takeSharedFiles: () => runExclusive(takeSharedFiles),
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => {
      if (SHARE_URL_PATTERN.test(url)) listener();
    });
    return () => subscription.remove();
  },
};
