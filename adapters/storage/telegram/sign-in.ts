import type { tl } from '@mtcute/core';
import type { CodeSignInSession, CodeSignInStep } from '../../../src/ports/providers';
import { StorageError } from '../../../src/ports/storage';
import { extractDigits } from '../../../src/utils/digits';
import type { TelegramApi } from './api';
import { createUnexpectedReplyError, isTelegramError, TelegramError } from './errors';
import type { ApiRegistration } from './rpc-client';

type CodeStep = Extract<CodeSignInStep, { kind: 'code' }>;
type RejectionReason = Extract<CodeSignInStep, { kind: 'rejected' }>['reason'];

const REJECTION_REASONS: Record<string, RejectionReason> = {
  PHONE_NUMBER_INVALID: 'invalidPhone',
  PHONE_NUMBER_UNOCCUPIED: 'noAccount',
  PHONE_NUMBER_APP_SIGNUP_FORBIDDEN: 'noAccount',
  PHONE_CODE_EMPTY: 'invalidCode',
  PHONE_CODE_INVALID: 'invalidCode',
  CODE_INVALID: 'invalidCode',
  PHONE_CODE_EXPIRED: 'expiredCode',
  PASSWORD_HASH_INVALID: 'invalidPassword',
};

export class TelegramSignIn implements CodeSignInSession {
  private readonly controller = new AbortController();
  private sentCode: { phoneNumber: string; phoneCodeHash: string; isEmail: boolean } | null = null;

  constructor(
    private readonly api: TelegramApi,
    private readonly registration: ApiRegistration,
  ) {}

  async submitPhoneNumber(input: string): Promise<CodeSignInStep> {
    // "+44 (0) 20…" and "0044 20…" both mean 4420….
    const phoneNumber = extractDigits(input.replace('(0)', '')).replace(/^00/, '');
    try {
      const reply = await this.call({
        _: 'auth.sendCode',
        ...this.registration,
        phoneNumber,
        settings: { _: 'codeSettings' },
      });
      if (reply._ === 'auth.sentCodeSuccess') return await this.finishSignIn(reply.authorization);
      if (reply._ !== 'auth.sentCode') throw createUndeliverableCodeError();
      const step = toCodeStep(reply.type);
      const isEmail = step.delivery === 'email';
      this.sentCode = { phoneNumber, phoneCodeHash: reply.phoneCodeHash, isEmail };
      return step;
    } catch (error) {
      return toRejection(error);
    }
  }

  async submitCode(input: string): Promise<CodeSignInStep> {
    if (!this.sentCode) throw new Error('submitCode requires a successful submitPhoneNumber.');
    const { phoneNumber, phoneCodeHash, isEmail } = this.sentCode;
    const code = extractDigits(input);
    try {
      const authorization = await this.call({
        _: 'auth.signIn',
        phoneNumber,
        phoneCodeHash,
        phoneCode: isEmail ? undefined : code,
        emailVerification: isEmail ? { _: 'emailVerificationCode', code } : undefined,
      });
      return await this.finishSignIn(authorization);
    } catch (error) {
      if (!isTelegramError(error, 'SESSION_PASSWORD_NEEDED')) return toRejection(error);
      const { hint } = await this.call({ _: 'account.getPassword' });
      return { kind: 'password', hint: hint || null };
    }
  }

  async submitPassword(password: string): Promise<CodeSignInStep> {
    try {
      // An SRP challenge is valid for one attempt.
      const challenge = await this.call({ _: 'account.getPassword' });
      const proof = await this.api.computePasswordProof(challenge, password);
      return await this.finishSignIn(await this.call({ _: 'auth.checkPassword', password: proof }));
    } catch (error) {
      return toRejection(error);
    }
  }

  close(): Promise<void> {
    this.controller.abort();
    return this.api.disconnect();
  }

  private call<Request extends tl.RpcMethod>(request: Request) {
    return this.api.call(request, { abortSignal: this.controller.signal });
  }

  private async finishSignIn(authorization: tl.auth.TypeAuthorization): Promise<CodeSignInStep> {
    if (authorization._ !== 'auth.authorization') return { kind: 'rejected', reason: 'noAccount' };
    const { user } = authorization;
    if (user._ !== 'user') throw createUnexpectedReplyError(user);
    await this.close();
    const displayName = user.username ? `@${user.username}` : `+${user.phone}`;
    const credentials = this.api.credentials.values;
    return { kind: 'done', result: { credentials, identity: String(user.id), displayName } };
  }
}

function toCodeStep(type: tl.auth.TypeSentCodeType): CodeStep {
  switch (type._) {
    case 'auth.sentCodeTypeApp':
      return { kind: 'code', codeLength: type.length, delivery: 'app' };
    case 'auth.sentCodeTypeSms':
    case 'auth.sentCodeTypeFragmentSms':
      return { kind: 'code', codeLength: type.length, delivery: 'sms' };
    case 'auth.sentCodeTypeCall':
      return { kind: 'code', codeLength: type.length, delivery: 'call' };
    case 'auth.sentCodeTypeEmailCode':
      return { kind: 'code', codeLength: type.length, delivery: 'email' };
    default:
      throw createUndeliverableCodeError();
  }
}

function createUndeliverableCodeError(): StorageError {
  return new StorageError('refused', 'Telegram offered no supported code delivery type.', {
    reason: 'codeUndeliverable',
  });
}

/** Rethrows any `error` that the user cannot correct by typing something else. */
function toRejection(error: unknown): CodeSignInStep {
  const reason = error instanceof TelegramError ? REJECTION_REASONS[error.type] : undefined;
  if (!reason) throw error;
  return { kind: 'rejected', reason };
}
