import { t } from 'i18next';
import { toErrorInfo, type ErrorCode, type ErrorInfo } from '../services/common/errors';

export function translateErrorInfo({ code, params }: ErrorInfo): string {
  const { reason = code, providerMessage } = params;
  // A persisted error can carry a code from another version of the app.
  const defaultValue = t('errors.unexpected');
  const message = t(`errors.${reason as ErrorCode}`, { ...params, defaultValue });
  return providerMessage ? t('common.errorWithReply', { message, providerMessage }) : message;
}

/** Returns the user's message for any thrown value. */
export function translateError(error: unknown): string {
  return translateErrorInfo(toErrorInfo(error));
}
