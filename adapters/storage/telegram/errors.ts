import type { mtp } from '@mtcute/core';
import { StorageError, type StorageErrorKind } from '../../../src/ports/storage';

const NUMBER_IN_NAME = /_(\d+)(?=_|$)/;

const ERROR_KINDS: Record<string, StorageErrorKind> = {
  AUTH_KEY_DUPLICATED: 'auth',
  FILE_PARTS_INVALID: 'tooLarge',
  FLOOD_WAIT_X: 'throttled',
  FLOOD_PREMIUM_WAIT_X: 'throttled',
  PHONE_NUMBER_FLOOD: 'throttled',
  PHONE_PASSWORD_FLOOD: 'throttled',
  // Each of these reports stale client state, which the next attempt has refreshed.
  CHANNEL_INVALID: 'unreachable',
  CHANNEL_PRIVATE: 'unreachable',
  FILE_MIGRATE_X: 'unreachable',
  FILE_PART_X_MISSING: 'unreachable',
  FILE_REFERENCE_EXPIRED: 'unreachable',
  FILE_REFERENCE_INVALID: 'unreachable',
};

/** An error that Telegram returned. `FLOOD_WAIT_15` has the type `FLOOD_WAIT_X` and the value 15. */
export class TelegramError extends StorageError {
  readonly type: string;
  readonly value: number;

  constructor({ errorCode, errorMessage }: mtp.RawMt_rpc_error) {
    const type = errorMessage.replace(NUMBER_IN_NAME, '_X');
    const value = Number(NUMBER_IN_NAME.exec(errorMessage)?.[1] ?? 0);
    const kind = ERROR_KINDS[type] ?? getDefaultKind(errorCode);
    const retryAfterMs = kind === 'throttled' && value > 0 ? value * 1000 : undefined;
    super(kind, `Telegram answered ${errorMessage}.`, {
      providerMessage: errorMessage,
      retryAfterMs,
    });
    this.type = type;
    this.value = value;
  }
}

function getDefaultKind(errorCode: number): StorageErrorKind {
  if (errorCode === 401) return 'auth';
  return errorCode >= 400 && errorCode < 500 ? 'refused' : 'unreachable';
}

export function isTelegramError(error: unknown, ...types: string[]): error is TelegramError {
  return error instanceof TelegramError && types.includes(error.type);
}

/** For a reply that the TL schema allows, but that the request does not call for. */
export function createUnexpectedReplyError(reply: { _: string }): StorageError {
  return new StorageError('unreachable', `Telegram sent an unexpected reply (${reply._}).`);
}
