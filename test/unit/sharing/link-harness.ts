import { planLink } from '../../../src/services/sharing/link-plan';
import { createTestPool } from '../../support/test-pool';

const LINK_ACCOUNT = { type: 'dropbox', hasLinks: true } as const;
export const CONTENT = new TextEncoder().encode('The key is under the mat.');

export async function createPoolWithFile({
  accounts = [LINK_ACCOUNT],
  password = '',
  settings = {},
  content = CONTENT,
} = {}) {
  const { device, providers, accountIds } = await createTestPool(accounts, settings);
  if (password) await device.engine.keyring.setUp(password);
  const file = await device.uploadFile('note.txt', content);
  return { device, providers, provider: providers[0], accountId: accountIds[0], file };
}

export async function createPoolWithLink() {
  const pool = await createPoolWithFile();
  return { ...pool, link: await pool.device.engine.links.createLink(pool.file.id) };
}

export function listLinks(device) {
  return device.engine.links.store.getState().links;
}

export function getPlan({ device, file }) {
  return planLink(device.engine.catalog, device.engine.accounts.listAccounts(), file);
}

export function listPlainCopyPaths(provider) {
  return [...provider.objects.keys(), ...provider.uploadSessions.keys()].filter((path) =>
    path.includes('/shared/'),
  );
}
