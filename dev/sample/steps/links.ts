import type { Engine } from '../../../src/services/engine';
import { planLink } from '../../../src/services/sharing/link-plan';
import { ensureFolderId } from '../../app/uploads';
import { addSampleFiles } from '../sample-file';

const SHARED_FILES = [
  {
    folderPath: 'Documents',
    name: 'Picnic invitation.txt',
    daysAgo: 3,
    createContent: () => 'Saturday at noon, by the boathouse. Bring a blanket.\n',
  },
  {
    folderPath: 'Documents',
    name: 'Car share.csv',
    daysAgo: 5,
    createContent: () => 'Car,Seats,Leaves\nBlue estate,4,10:30\nCamper,2,11:00\n',
  },
];

export async function addLinks(engine: Engine): Promise<void> {
  const { accounts, catalog, links } = engine;
  await addSampleFiles(engine, SHARED_FILES);
  for (const { folderPath, name } of SHARED_FILES) {
    const file = catalog.findFileByName(ensureFolderId(engine, folderPath), name);
    if (!file || links.store.getState().links.some(({ fileId }) => fileId === file.id)) continue;
    const plan = planLink(catalog, accounts.listAccounts(), file);
    if (plan.kind === 'direct') await links.createLink(file.id);
    else if (plan.copyAccount && !file.encrypted)
      await links.createPlainCopyLink(file.id, { accountId: plan.copyAccount.id });
  }
}
