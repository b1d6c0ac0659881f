import { AppError } from './AppError';

/** Returns the user-facing text of an AppError, or that of fallbackKey for any other error. */
export function getErrorMessage(error, i18n, fallbackKey = 'common.errors.unexpected') {
  return error instanceof AppError ? i18n.t(error.code, error.values) : i18n.t(fallbackKey);
}
