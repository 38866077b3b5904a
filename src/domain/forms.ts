import { AppError } from './errors';

/** Every invalid field of a form, keyed by the field's name. */
export class FormError extends Error {
  readonly fieldErrors: Record<string, AppError>;

  constructor(fieldErrors: Record<string, AppError>) {
    super(`Invalid form fields: ${Object.keys(fieldErrors).join(', ')}`);
    this.name = 'FormError';
    this.fieldErrors = fieldErrors;
  }
}

/**
 * Runs one parser for each field, and returns their results.
 *
 * @throws FormError with the AppError of every parser that threw one.
 */
export function parseFields<Fields extends object>(parsers: { [Name in keyof Fields]: () => Fields[Name] }): Fields {
  const fields: Record<string, unknown> = {};
  const fieldErrors: Record<string, AppError> = {};
  for (const [name, parseField] of Object.entries<() => unknown>(parsers)) {
    try {
      fields[name] = parseField();
    } catch (error) {
      if (!(error instanceof AppError)) throw error;
      fieldErrors[name] = error;
    }
  }
  if (Object.keys(fieldErrors).length > 0) throw new FormError(fieldErrors);
  return fields as Fields;
}

/** Trims `text`. @throws AppError `ledger.textTooLong` */
export function parseText(text: string, limit: number): string {
  if (text.trim().length > limit) throw new AppError('ledger.textTooLong', { limit });
  return text.trim();
}

/** Like `parseText`, and also throws `ledger.textRequired` for blank text. */
export function parseRequiredText(text: string, limit: number): string {
  if (text.trim() === '') throw new AppError('ledger.textRequired');
  return parseText(text, limit);
}
