import type { Engine } from '../../../src/services/engine';
import { MIB } from '../../../src/utils/bytes';
import { servers } from '../../app/servers';
import { connectTestAccounts } from '../../app/test-accounts';

const ACCOUNT_IDS = ['google-1', 'onedrive-1', 'dropbox-1', 'webdav-1', 'telegram-1'];

/** Real accounts also hold mail and other apps' files. */
const EXTERNAL_USAGE_BYTES = {
  'google-1': 6350 * MIB,
  'onedrive-1': 1480 * MIB,
  'dropbox-1': 1260 * MIB,
  'webdav-1': 910 * MIB,
};

export async function connectAccounts(engine: Engine): Promise<void> {
  for (const [accountId, usedBytes] of Object.entries(EXTERNAL_USAGE_BYTES)) {
    await servers.setExternalUsage(accountId, usedBytes);
  }
  await connectTestAccounts(engine, ACCOUNT_IDS);
  engine.settings.update({ copies: 2, chunkMB: 1, uploadRule: 'roundRobin' });
}
