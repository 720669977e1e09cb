import { millisecondsInHour } from 'date-fns/constants';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { sleep } from '../../../src/utils/async';
import { KIB } from '../../../src/utils/bytes';
import { createBytes } from '../../support/bytes';
import { createTestPool } from '../../support/test-pool';

const PROMPT = 'Unlock';
let device, authenticateUser;

const getState = () => device.engine.appLock.store.getState();
const isLockEnabled = () => device.engine.preferences.getState().lockEnabled;
const setForeground = (isForeground) => device.ports.device.setState({ isForeground });

/** `wallOffsetMs` is how much further the wall clock moves than the monotonic one. */
async function leaveApp(monotonicMs, wallOffsetMs = 0) {
  setForeground(false);
  await sleep(monotonicMs);
  device.ports.clockSkew.offsetMs += wallOffsetMs;
  setForeground(true);
}

function removeScreenLock() {
  vi.spyOn(device.ports.authentication, 'isAvailable').mockResolvedValue(false);
}

beforeEach(async () => {
  ({ device } = await createTestPool());
  authenticateUser = vi.spyOn(device.ports.authentication, 'authenticateUser');
});

describe('while the lock is disabled', () => {
  test('time away does not lock', async () => {
    await leaveApp(120_000);
    expect(getState().isLocked).toBe(false);
  });

  test('a failed authentication does not enable it', async () => {
    authenticateUser.mockResolvedValue(false);
    await device.engine.appLock.setEnabled(true, PROMPT);
    expect(isLockEnabled()).toBe(false);
  });

  test('a device with no screen lock cannot enable it', async () => {
    removeScreenLock();
    await expect(device.engine.appLock.setEnabled(true, PROMPT)).rejects.toThrow(
      'screenLockMissing',
    );
    expect(isLockEnabled()).toBe(false);
  });

  test('screen privacy follows the setting', async () => {
    const setScreenPrivacy = vi.spyOn(device.ports.authentication, 'setScreenPrivacy');
    await device.engine.appLock.setEnabled(true, PROMPT);
    await device.engine.appLock.setEnabled(false, PROMPT);
    expect(setScreenPrivacy.mock.calls).toEqual([[true], [false]]);
  });
});

describe('while the lock is enabled', () => {
  beforeEach(() => device.engine.appLock.setEnabled(true, PROMPT));

  test('the app launches locked and prompts', async () => {
    await device.restart();
    expect(getState()).toMatchObject({ isLocked: true, isPromptDue: true });
  });

  test('a background launch prompts only on reaching the foreground', async () => {
    setForeground(false);
    await device.restart();
    expect(getState()).toMatchObject({ isLocked: true, isPromptDue: false });
    setForeground(true);
    expect(getState()).toMatchObject({ isLocked: true, isPromptDue: true });
  });

  test.each([
    ['59 s away', false, 59_000, 0],
    ['60 s away', true, 60_000, 0],
    ['60 s away with the clock set back by as much', true, 60_000, -60_000],
    ['an hour of sleep that stopped the monotonic clock', true, 1000, millisecondsInHour],
    ['sleep followed by setting the clock to 30 s after leaving', true, 10_000, 20_000],
    ['sleep followed by setting the clock to before leaving', true, 10_000, -millisecondsInHour],
    ['a clock correction of half a second', false, 10_000, 500],
  ])('after %s, isLocked is %s', async (_, isLocked, monotonicMs, wallOffsetMs) => {
    await leaveApp(monotonicMs, wallOffsetMs);
    expect(getState().isLocked).toBe(isLocked);
  });

  test('a network change in the background does not restart the timeout', async () => {
    const absence = leaveApp(70_000);
    await sleep(40_000);
    device.ports.device.setState({ network: 'cellular' });
    await absence;
    expect(getState().isLocked).toBe(true);
  });

  test('the content is never exposed between leaving and locking', async () => {
    const states = [];
    device.engine.appLock.store.subscribe((state) => states.push(state));
    await leaveApp(60_000);
    expect(new Set(states.map((state) => state.isCovered || state.isLocked))).toEqual(
      new Set([true]),
    );
  });

  test.each([true, false])(
    'an authentication result of %s decides the unlock',
    async (isAccepted) => {
      await leaveApp(60_000);
      authenticateUser.mockResolvedValue(isAccepted);
      await device.engine.appLock.unlock(PROMPT);
      expect(getState().isLocked).toBe(!isAccepted);
    },
  );

  test('a failed authentication does not disable it', async () => {
    authenticateUser.mockResolvedValue(false);
    await device.engine.appLock.setEnabled(false, PROMPT);
    expect(isLockEnabled()).toBe(true);
  });

  test.each([true, false])(
    'a slow passcode activity with result %s causes no second prompt',
    async (isAccepted) => {
      await leaveApp(60_000);
      authenticateUser.mockImplementation(async () => {
        setForeground(false);
        await sleep(90_000);
        return isAccepted;
      });
      await device.engine.appLock.unlock(PROMPT);
      setForeground(true);
      expect(getState()).toMatchObject({ isLocked: !isAccepted, isPromptDue: false });
    },
  );

  test('a device that lost its screen lock still unlocks', async () => {
    await leaveApp(60_000);
    removeScreenLock();
    expect(await device.engine.appLock.unlock(PROMPT)).toBe('unavailable');
    expect(getState().isLocked).toBe(false);
  });

  test.each([
    ['time away', () => leaveApp(60_000).then(() => sleep(0))],
    ['a launch', () => device.restart()],
  ])('locking after %s deletes the decrypted previews', async (_, lockApp) => {
    await device.engine.keyring.setUp('password');
    const file = await device.uploadFile('a.bin', createBytes(KIB));
    const uri = await device.engine.localCopies.fetchLocalUri(file.id);
    await lockApp();
    expect(await device.ports.files.statFile(uri)).toBeNull();
  });

  test('locking deletes the decrypted thumbnails', async () => {
    const { keyring, thumbnailPacks, thumbnails } = device.engine;
    device.ports.thumbnailer.createThumbnail = async () => ({
      bytes: createBytes(64),
      durationMs: null,
    });
    await keyring.setUp('password');
    const file = await device.uploadFile('a.jpg', createBytes(KIB));
    await thumbnailPacks.flush();
    expect(await thumbnails.fetchUri(file.sha256)).not.toBeNull();

    await leaveApp(60_000);
    await sleep(0);

    expect(device.ports.files.listUris('file:///app')).toEqual([]);
  });

  test('an upload finishes while the app is locked', async () => {
    await device.engine.transfers.setPausedAll(true);
    const { id } = await device.enqueueUpload('a.bin', createBytes(KIB));
    await leaveApp(60_000);
    await device.engine.transfers.setPausedAll(false);
    expect((await device.engine.transfers.waitForTransfer(id)).state).toBe('done');
  });
});
