import type { Messages, WithoutPluralSuffix } from '../../i18n/messages';
import type { Ports } from '../../ports';
import { isStorageError, type StorageErrorKind } from '../../ports/storage';
import { AbortError } from '../../utils/async';

/** Typed by the English messages, so that an error without a translation does not compile. */
export type ErrorCode = WithoutPluralSuffix<keyof Messages['errors']>;

/** A parameter whose name ends in `Bytes` is displayed as a size. */
export type ErrorParams = Record<string, string | number>;

/** The serialisable form of an error that the user is shown. */
export interface ErrorInfo {
  code: ErrorCode;
  params: ErrorParams;
}

/** An expected failure. Screens translate `code`; `message` is for developers. */
export class EngineError extends Error implements ErrorInfo {
  override readonly name = 'EngineError';

  constructor(
    readonly code: ErrorCode,
    readonly params: ErrorParams = {},
  ) {
    super(`${code} ${JSON.stringify(params)}`);
  }
}

export function isEngineError(error: unknown, code: ErrorCode): error is EngineError {
  return error instanceof EngineError && error.code === code;
}

const STORAGE_ERROR_CODES: Record<StorageErrorKind, ErrorCode> = {
  auth: 'providerAuth',
  full: 'providerFull',
  throttled: 'providerThrottled',
  unreachable: 'providerUnreachable',
  missing: 'providerMissing',
  tooLarge: 'providerTooLarge',
  refused: 'providerRefused',
};

export function toErrorInfo(error: unknown): ErrorInfo {
  if (error instanceof EngineError) return { code: error.code, params: error.params };
  if (isStorageError(error)) {
    const { kind, reason, providerMessage } = error;
    const params = { ...(reason && { reason }), ...(providerMessage && { providerMessage }) };
    return { code: STORAGE_ERROR_CODES[kind], params };
  }
  return { code: 'unexpected', params: {} };
}

/** A rejection handler for unattended work: only a programming error is reported. */
export function ignoreExpectedError(ports: Pick<Ports, 'reportCrash'>): (error: unknown) => void {
  return (error) => {
    const isExpected =
      error instanceof EngineError || error instanceof AbortError || isStorageError(error);
    if (!isExpected) ports.reportCrash(error);
  };
}
