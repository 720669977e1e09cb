import { randomBytes, randomUUID } from 'node:crypto';
import type { tl } from '@mtcute/core';
import { TELEGRAM_TEST_LOGIN, TELEGRAM_TEST_REGISTRATION } from '../../telegram/test-logins';
import type { AccountState } from './account-state';
import { RpcError, type Handlers } from './rpc';
import { SrpVerifier, type SrpChallenge } from './srp';

const CODE_LIFETIME_MS = 5 * 60_000;

export const TEST_USER = {
  _: 'user',
  self: true,
  id: 7_000_001,
  firstName: 'Test',
  phone: TELEGRAM_TEST_LOGIN.phoneNumber.replace(/\D/g, ''),
} satisfies tl.RawUser;

interface SignInAttempt {
  phoneNumber: string;
  phoneCodeHash: string;
  expiresAt: number;
  isCodeAccepted: boolean;
  challenge?: SrpChallenge;
}

/** Created on first use, because hashing the password is slow. */
let verifier: SrpVerifier | undefined;

/** The methods that need no authorisation. */
export function createAuthHandlers(state: AccountState): Handlers {
  const attemptsByKey = new Map<string, SignInAttempt>();

  function getPasswordAttempt(authKey: string): SignInAttempt {
    const attempt = attemptsByKey.get(authKey);
    if (!attempt?.isCodeAccepted) throw new RpcError(401, 'AUTH_KEY_UNREGISTERED');
    return attempt;
  }

  return {
    'auth.sendCode'({ apiId, apiHash, phoneNumber }, { authKey }) {
      const expected = TELEGRAM_TEST_REGISTRATION;
      if (apiId !== expected.apiId || apiHash !== expected.apiHash) {
        throw new RpcError(400, 'API_ID_INVALID');
      }
      if (!/^[1-9]\d{6,14}$/.test(phoneNumber)) throw new RpcError(406, 'PHONE_NUMBER_INVALID');
      const phoneCodeHash = randomUUID();
      const expiresAt = Date.now() + CODE_LIFETIME_MS;
      attemptsByKey.set(authKey, { phoneNumber, phoneCodeHash, expiresAt, isCodeAccepted: false });
      const length = TELEGRAM_TEST_LOGIN.code.length;
      return { _: 'auth.sentCode', type: { _: 'auth.sentCodeTypeApp', length }, phoneCodeHash };
    },

    'auth.signIn'({ phoneNumber, phoneCodeHash, phoneCode }, { authKey }) {
      const attempt = attemptsByKey.get(authKey);
      if (attempt?.phoneCodeHash !== phoneCodeHash || Date.now() > attempt.expiresAt) {
        throw new RpcError(400, 'PHONE_CODE_EXPIRED');
      }
      if (phoneNumber !== attempt.phoneNumber) throw new RpcError(406, 'PHONE_NUMBER_INVALID');
      if (!phoneCode) throw new RpcError(400, 'PHONE_CODE_EMPTY');
      if (phoneCode !== TELEGRAM_TEST_LOGIN.code) throw new RpcError(400, 'PHONE_CODE_INVALID');
      if (phoneNumber !== TEST_USER.phone) return { _: 'auth.authorizationSignUpRequired' };
      attempt.isCodeAccepted = true;
      throw new RpcError(401, 'SESSION_PASSWORD_NEEDED');
    },

    'account.getPassword'(_request, { authKey }) {
      const attempt = getPasswordAttempt(authKey);
      verifier ??= new SrpVerifier(TELEGRAM_TEST_LOGIN.password);
      attempt.challenge = verifier.createChallenge();
      return {
        _: 'account.password',
        hasPassword: true,
        hint: 'See the dev panel',
        currentAlgo: verifier.algorithm,
        srpId: attempt.challenge.srpId,
        srpB: attempt.challenge.srpB,
        newAlgo: verifier.algorithm,
        newSecureAlgo: { _: 'securePasswordKdfAlgoUnknown' },
        secureRandom: randomBytes(256),
      };
    },

    'auth.checkPassword'({ password }, { authKey }) {
      const attempt = getPasswordAttempt(authKey);
      const { challenge } = attempt;
      attempt.challenge = undefined;
      if (password._ !== 'inputCheckPasswordSRP' || !challenge?.srpId.equals(password.srpId)) {
        throw new RpcError(400, 'SRP_ID_INVALID');
      }
      if (!challenge.verifyProof(password)) throw new RpcError(400, 'PASSWORD_HASH_INVALID');
      attemptsByKey.delete(authKey);
      state.commitChange({ type: 'authorizeKey', authKey });
      return { _: 'auth.authorization', user: TEST_USER };
    },
  };
}
