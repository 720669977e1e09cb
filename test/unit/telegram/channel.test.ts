import { describe, expect, it } from 'vitest';
import { addChannel } from '../../../dev/servers/telegram/channel-handlers';
import { TELEGRAM_TEST_ACCOUNT } from '../../../dev/servers/telegram/server';
import { createResumableRequest } from '../../contract/resumable-request';
import { createFixture, createRpcError, listNames, openConnection } from './fixture';

async function createFixtureWithObject() {
  const fixture = createFixture();
  const storage = fixture.openStorage();
  const object = await storage.putChunk(createResumableRequest('index/a.bin'));
  const [channel] = fixture.listChannels();
  const changeChannel = (change) =>
    fixture.telegram.state.commitChange({ channelId: channel.id, ...change });
  return { fixture, storage, object, channel, changeChannel };
}

describe('Telegram channel discovery', () => {
  it.each([
    ['unchanged', {}],
    ['archived', { isArchived: true }],
    ['pinned', { isPinned: true }],
    ['pinned in the archive', { isPinned: true, isArchived: true }],
    ['renamed with a new description', { title: 'Backups', about: 'Mine' }],
  ])('finds the channel on a new device when it is %s', async (_state, fields) => {
    const { fixture, changeChannel } = await createFixtureWithObject();
    changeChannel({ type: 'updateChannel', fields });
    fixture.restartServer();
    expect(await listNames(fixture.openStorage(), 'index')).toEqual(['a.bin']);
  });

  it.each(['messages.getDialogs', 'messages.getPinnedDialogs', 'channels.getFullChannel'])(
    'creates no second channel when %s fails',
    async (method) => {
      const { fixture } = await createFixtureWithObject();
      fixture.intercept(method, () => createRpcError(500, 'RPC_CALL_FAIL'));
      const upload = fixture.openStorage().putChunk(createResumableRequest('b.bin'));
      await expect(upload).rejects.toMatchObject({ kind: 'unreachable' });
      expect(fixture.listChannels()).toHaveLength(1);
    },
  );

  it('creates no second channel when the reply to the creation is lost', async () => {
    const fixture = createFixture();
    const storage = fixture.openStorage();
    fixture.dropNextReply('channels.createChannel');
    await expect(storage.putChunk(createResumableRequest('a.bin'))).rejects.toThrow();
    await storage.putChunk(createResumableRequest('a.bin'));
    expect(fixture.listChannels()).toHaveLength(1);
  });

  it('creates one channel for concurrent first uploads', async () => {
    const fixture = createFixture();
    const storage = fixture.openStorage();
    await Promise.all(
      ['a', 'b', 'c'].map((path) => storage.putChunk(createResumableRequest(path))),
    );
    expect(fixture.listChannels()).toHaveLength(1);
  });

  it('settles on one channel when two devices each create one', async () => {
    const fixture = createFixture();
    await Promise.all(
      ['a', 'b'].map((path) => fixture.openStorage().putChunk(createResumableRequest(path))),
    );
    expect((await listNames(fixture.openStorage(), '')).sort()).toEqual(['a', 'b']);
  });

  it('creates no channel for a read', async () => {
    const fixture = createFixture();
    expect(await fixture.openStorage().list('')).toEqual({ objects: [], directoryNames: [] });
    expect(fixture.listChannels()).toEqual([]);
  });

  it.each([
    ['an unrelated channel with the same title', { title: 'Tarn' }],
    ["another user's storage channel", { about: '#tarnstorage', isCreator: false }],
  ])('writes nothing to %s', async (_description, fields) => {
    const fixture = createFixture();
    addChannel(fixture.telegram.state, fields);
    await fixture.openStorage().putChunk(createResumableRequest('a.bin'));
    expect(fixture.listChannels().map(({ messages }) => messages.size)).toEqual([0, 1]);
  });

  it('continues the search after each flood wait', async () => {
    const { fixture } = await createFixtureWithObject();
    const storage = fixture.openStorage();
    const { result } = await fixture.runThroughFloodWaits('messages.getDialogs', 2, () =>
      listNames(storage, 'index'),
    );
    expect(result).toEqual(['a.bin']);
  });

  it('skips the search once the credentials name the channel', async () => {
    const { fixture } = await createFixtureWithObject();
    let { credentials } = TELEGRAM_TEST_ACCOUNT;
    const saveCredentials = async (values) => {
      credentials = values;
    };
    await openConnection(fixture.createDescriptor(), credentials, saveCredentials).storage.list('');
    fixture.requests.length = 0;
    await openConnection(fixture.createDescriptor(), credentials).storage.list('');
    expect(fixture.listRequests('messages.getDialogs')).toEqual([]);
  });

  it('reports an object absent only after a search confirms that its channel is gone', async () => {
    const { storage, object, changeChannel } = await createFixtureWithObject();
    changeChannel({ type: 'deleteChannel' });
    await expect(storage.stat(object.remoteId)).rejects.toMatchObject({ kind: 'unreachable' });
    expect(await storage.stat(object.remoteId)).toBeNull();
  });

  it("never applies a deleted channel's object id to its successor", async () => {
    const { fixture, object, changeChannel } = await createFixtureWithObject();
    changeChannel({ type: 'deleteChannel' });
    const storage = fixture.openStorage();
    await storage.putChunk(createResumableRequest('index/b.bin'));
    await storage.delete({ remoteId: object.remoteId });
    expect(await listNames(storage, 'index')).toEqual(['b.bin']);
  });
});

describe('Telegram directories', () => {
  it('lists a directory without paging through the rest of the channel', async () => {
    const { fixture, storage } = await createFixtureWithObject();
    for (let index = 0; index < 100; index++)
      await storage.putChunk(createResumableRequest(`data/${index}`));
    fixture.requests.length = 0;
    expect(await listNames(storage, 'index')).toEqual(['a.bin']);
    expect(fixture.requests).toHaveLength(3);
  });

  it('sends no second message for a directory that another device created', async () => {
    const { fixture } = await createFixtureWithObject();
    await fixture.openStorage().putChunk(createResumableRequest('index/b.bin'));
    expect(fixture.listRequests('messages.sendMessage')).toHaveLength(1);
  });

  it('recreates a directory after the user clears the channel', async () => {
    const { storage, channel, changeChannel } = await createFixtureWithObject();
    changeChannel({ type: 'deleteMessages', messageIds: [...channel.messages.keys()] });
    await storage.list('');
    await storage.putChunk(createResumableRequest('index/b.bin'));
    expect((await storage.list('')).directoryNames).toEqual(['index']);
  });

  it('still finds an object by id after the user edits its caption', async () => {
    const { storage, object, channel } = await createFixtureWithObject();
    channel.messages.get(channel.lastMessageId).text = 'Holiday';
    expect(await storage.stat(object.remoteId)).toEqual(object);
  });
});
