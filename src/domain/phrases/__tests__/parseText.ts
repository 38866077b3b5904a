import { parsePhrase, type PhraseInput } from '../parsePhrase';

/** A Wednesday. */
export const REFERENCE_DATE = '2026-03-11';

export function parseText(text: string, overrides: Partial<PhraseInput> = {}) {
  return parsePhrase({ text, referenceDate: REFERENCE_DATE, locale: 'en-GB', homeCurrency: 'GBP', ...overrides });
}
