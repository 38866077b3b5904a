import type { TFunction } from 'i18next';

import { AppError, type ErrorCode, type ErrorDetails, getTechnicalMessage } from '../domain/errors';

type ErrorKey<Code> = Code extends `${infer Feature}.${infer Reason}` ? `${Feature}.errors.${Reason}` : never;

/** A numeric `details.count` selects the plural form. */
export function translateErrorCode(t: TFunction, code: ErrorCode, details: ErrorDetails = {}): string {
  const key = code.replace('.', '.errors.') as ErrorKey<ErrorCode>;
  // A type error on the next line means that an error code has no text in locales/en/<feature>.json.
  return t(key, { replace: details, count: typeof details.count === 'number' ? details.count : 1 });
}

/** Returns the user's text for any thrown value. */
export function getErrorMessage(t: TFunction, error: unknown): string {
  if (error instanceof AppError) return translateErrorCode(t, error.code, error.details);
  return t('common.errors.unknown', { cause: getTechnicalMessage(error) });
}
