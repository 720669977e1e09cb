import { describe, expect, it } from 'vitest';
import { DRIVES, DROPBOX, GOOGLE_DRIVE } from '../../contract/drive-fixture';
import { setUpDrive } from './drive-harness';

describe.each(DRIVES)('$name quota', (definition) => {
  const drive = setUpDrive(definition);

  it("reports the account's limit and usage", async () => {
    await drive.putObject('data.bin', 123);
    expect(await drive.storage.quota()).toEqual({
      totalBytes: drive.account.quotaBytes,
      usedBytes: 123,
    });
  });

  it('counts the space that other apps use', async () => {
    await drive.server.setExternalUsage(drive.account.id, 5000);
    expect((await drive.storage.quota()).usedBytes).toBe(5000);
  });

  it('reports an absent limit as null, not as a full account', async () => {
    await drive.server.setQuota(drive.account.id, null);
    expect((await drive.storage.quota()).totalBytes).toBeNull();
  });

  it('rejects an object that exceeds the free space as full', async () => {
    await drive.server.setQuota(drive.account.id, 99);
    await expect(drive.putObject('data.bin', 100)).rejects.toMatchObject({ kind: 'full' });
  });

  it('frees the space of a deleted object', async () => {
    const { remoteId } = await drive.putObject();
    await drive.storage.delete({ remoteId });
    expect((await drive.storage.quota()).usedBytes).toBe(0);
  });
});

describe('Dropbox team quota', () => {
  const drive = setUpDrive(DROPBOX);

  it.each([
    { cap: 0, teamUsed: 600, expected: { totalBytes: 1000, usedBytes: 600 } },
    { cap: 200, teamUsed: 600, expected: { totalBytes: 200, usedBytes: 50 } },
    { cap: 200, teamUsed: 990, expected: { totalBytes: 200, usedBytes: 190 } },
  ])(
    'combines a member cap of $cap with a team usage of $teamUsed',
    async ({ cap, teamUsed, expected }) => {
      const allocation = {
        '.tag': 'team',
        allocated: 1000,
        used: teamUsed,
        user_within_team_space_allocated: cap,
      };
      drive.mockApi(() => Response.json({ used: 50, allocation }));
      expect(await drive.storage.quota()).toEqual(expected);
    },
  );
});

describe("Google Drive's daily upload limit", () => {
  const drive = setUpDrive(GOOGLE_DRIVE);

  it('stays throttled across token expiries, then uploads without a new sign-in', async () => {
    await drive.setFault('throttled');
    for (let hour = 0; hour < 24; hour++) {
      await drive.server.expireAccessTokens(drive.account.id);
      await expect(drive.putObject()).rejects.toMatchObject({ kind: 'throttled' });
    }
    await drive.setFault(null);
    expect(await drive.putObject()).toMatchObject({ name: 'data.bin' });
  });
});
