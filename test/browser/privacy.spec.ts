import { readFile } from 'node:fs/promises';
import { expect, test } from './support/fixtures';
import { RecoveryPage } from './support/recovery-page';
import { SharingPage } from './support/sharing-page';

const ACCOUNT_IDS = ['s3-1', 'dropbox-1', 'webdav-1', 'telegram-1'];
const SECRET_FIELDS = ['accessKeyId', 'secretAccessKey', 'password', 'refreshToken', 'authKey'];

async function readStoredObjects(servers): Promise<string> {
  let text = '';
  for (const accountId of ACCOUNT_IDS) {
    for (const { path } of await servers.listObjects(accountId))
      text += Buffer.from(await servers.readObject(accountId, path)).toString();
  }
  return text;
}

test('a full run contacts only the connected accounts and discloses no secret', async ({
  app,
  page,
  context,
  servers,
  baseURL,
}) => {
  const { accounts, origins } = await servers.getStatus();
  const connected = accounts.filter(({ id }) => ACCOUNT_IDS.includes(id));
  const secrets = new Set(
    connected.flatMap(({ credentials }) =>
      SECRET_FIELDS.flatMap((field) => credentials[field] ?? []),
    ),
  );
  const requestedOrigins = new Set<string>();
  context.on('request', (request) => {
    const { origin, protocol } = new URL(request.url());
    if (protocol !== 'data:' && origin !== baseURL) requestedOrigins.add(origin);
    const token = /^(?:Bearer|Basic) (.+)/.exec(request.headers().authorization ?? '')?.[1];
    if (token) secrets.add(token);
  });

  const sharing = new SharingPage(app);
  await app.open({ accounts: ACCOUNT_IDS, settings: { copies: 3, uploadRule: 'customOrder' } });
  await app.device.shareFiles([{ name: 'ticket.txt', text: 'Seat 14' }]);
  await sharing.getDialogButton('Upload').click();
  const url = await sharing.createLink('ticket.txt');
  secrets.add(new URL(url).searchParams.get('X-Amz-Signature'));
  await sharing.getItem('ticket.txt').click();
  await expect(page.frameLocator('iframe:visible').getByText('Seat 14')).toBeVisible();
  await app.device.fireSchedule();
  await app.navigateTo('Settings');
  await page.getByRole('button', { name: 'Remove ads' }).click();
  const exportPath = await new RecoveryPage(app).exportIndex();
  const outputs = [await readFile(exportPath, 'utf8'), await readStoredObjects(servers)];
  for (const output of outputs) expect(output).toContain('table/links');

  await servers.setFault('s3-1', 'auth');
  await app.navigateTo('SharedLinks');
  await sharing.getButton('Revoke link to ticket.txt').click();
  await sharing.getButton('Revoke').click();
  await expect(page.getByText('The account did not accept the sign-in')).toBeVisible();
  outputs.push(await page.locator('body').innerText());
  outputs.push(JSON.stringify((await app.device.getState()).notifications));

  expect(requestedOrigins).toEqual(new Set(connected.map(({ type }) => origins[type])));
  expect([...secrets].filter((secret) => outputs.join().includes(secret))).toEqual([]);
});
