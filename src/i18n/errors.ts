import { t } from 'i18next';
import { toErrorInfo, type ErrorInfo } from '../services/common/errors';

export function translateErrorInfo({ code, params }: ErrorInfo): string {
  // A persisted error can carry a code from another version of the app.
  return t(`errors.${code}`, { ...params, defaultValue: t('errors.unexpected') });
}

/** Returns the user's message for any thrown value. */
export function translateError(error: unknown): string {
  return translateErrorInfo(toErrorInfo(error));
}
