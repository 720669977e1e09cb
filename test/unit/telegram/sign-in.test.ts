import { describe, expect, it, onTestFinished } from 'vitest';
import { TELEGRAM_TEST_ACCOUNT } from '../../../dev/servers/telegram/server';
import { TELEGRAM_TEST_LOGIN } from '../../../dev/telegram/test-logins';
import { verifySignIn } from '../../../src/services/accounts/verify-sign-in';
import { createResumableRequest } from '../../contract/resumable-request';
import { nativeCrypto } from '../../contract/storage-fixture';
import { createFixture, createRpcError, listNames, openConnection } from './fixture';

const { phoneNumber, code, password } = TELEGRAM_TEST_LOGIN;

function startSession(fixture = createFixture()) {
  const session = fixture.createDescriptor().signIn.startSession();
  onTestFinished(() => session.close());
  return session;
}

async function startSessionAtCode(fixture = createFixture(), input = phoneNumber) {
  const session = startSession(fixture);
  await session.submitPhoneNumber(input);
  return session;
}

describe('Telegram sign-in', () => {
  it('reports the length and delivery of the code', async () => {
    const step = await startSession().submitPhoneNumber(phoneNumber);
    expect(step).toEqual({ kind: 'code', codeLength: 5, delivery: 'app' });
  });

  it("returns credentials that open the user's existing files", async () => {
    const fixture = createFixture();
    await fixture.openStorage().putChunk(createResumableRequest('a.bin'));
    const session = await startSessionAtCode(fixture);
    await session.submitCode(code);
    const { result } = await session.submitPassword(password);

    const { identity, displayName } = TELEGRAM_TEST_ACCOUNT;
    expect(result).toMatchObject({ identity, displayName });
    const { storage } = openConnection(fixture.createDescriptor(), result.credentials);
    expect(await listNames(storage, '')).toEqual(['a.bin']);
  });

  it('accepts the password after rejecting a wrong one', async () => {
    const session = await startSessionAtCode();
    await session.submitCode(code);
    expect(await session.submitPassword('wrong')).toMatchObject({ reason: 'invalidPassword' });
    expect(await session.submitPassword(password)).toMatchObject({ kind: 'done' });
  });

  it('finishes at the code when the user has no password', async () => {
    const fixture = createFixture();
    const user = { _: 'user', id: 5, username: 'tester' };
    fixture.intercept('auth.signIn', () => ({ _: 'auth.authorization', user }));
    const step = await (await startSessionAtCode(fixture)).submitCode(code);
    expect(step).toMatchObject({ kind: 'done', result: { identity: '5', displayName: '@tester' } });
  });

  it.each([
    '+1 (202) 555-0142',
    '0012025550142',
    '\u202a+١ ٢٠٢ ٥٥٥ ٠١٤٢\u202c',
    '+1 (0) 2025550142',
  ])('understands the number typed as %s', async (input) => {
    const session = await startSessionAtCode(createFixture(), input);
    expect(await session.submitCode(code)).toMatchObject({ kind: 'password' });
  });

  it('rejects a malformed number', async () => {
    const step = await startSession().submitPhoneNumber('12');
    expect(step).toEqual({ kind: 'rejected', reason: 'invalidPhone' });
  });

  it('rejects a number that has no account', async () => {
    const session = await startSessionAtCode(createFixture(), '+1 202 555 0199');
    expect(await session.submitCode(code)).toEqual({ kind: 'rejected', reason: 'noAccount' });
  });

  it('accepts the code after rejecting a wrong one', async () => {
    const session = await startSessionAtCode();
    expect(await session.submitCode('11111')).toEqual({ kind: 'rejected', reason: 'invalidCode' });
    expect(await session.submitCode(code)).toEqual({ kind: 'password', hint: 'See the dev panel' });
  });

  it('rejects an expired code', async () => {
    const fixture = createFixture();
    fixture.intercept('auth.signIn', () => createRpcError(400, 'PHONE_CODE_EXPIRED'));
    const step = await (await startSessionAtCode(fixture)).submitCode(code);
    expect(step).toEqual({ kind: 'rejected', reason: 'expiredCode' });
  });

  it('sends an emailed code as an email verification', async () => {
    const fixture = createFixture();
    const type = { _: 'auth.sentCodeTypeEmailCode', length: 5, emailPattern: 't***@example.com' };
    fixture.intercept('auth.sendCode', (forwardRequest) => ({ ...forwardRequest(), type }));
    await (await startSessionAtCode(fixture)).submitCode(code);
    const [request] = fixture.listRequests('auth.signIn');
    expect(request.emailVerification).toEqual({ _: 'emailVerificationCode', code });
  });

  it('reports too many attempts as throttling', async () => {
    const fixture = createFixture();
    fixture.telegram.setFault('throttled');
    const step = startSession(fixture).submitPhoneNumber(phoneNumber);
    await expect(step).rejects.toMatchObject({ kind: 'throttled', retryAfterMs: 2000 });
  });
});

describe('connecting a Telegram account', () => {
  it('creates one channel although flood waits interrupt the dialog scans', async () => {
    const fixture = createFixture();
    let requestCount = 0;
    fixture.intercept('messages.getDialogs', (forwardRequest) =>
      ++requestCount % 6 === 0 ? createRpcError(420, 'FLOOD_WAIT_1') : forwardRequest(),
    );
    const ports = { providers: [fixture.createDescriptor()], crypto: nativeCrypto };
    const request = { type: 'telegram', credentials: TELEGRAM_TEST_ACCOUNT.credentials };

    await verifySignIn(ports, request, []);

    expect(fixture.listChannels()).toHaveLength(1);
  });
});
