import { z } from 'zod';

import { isValidDate } from '../src/domain/dates/calendar';
import { parsePhrase } from '../src/domain/phrases/parsePhrase';

export type PhraseFields = Record<'amount' | 'currency' | 'payee' | 'date', string | null>;

const recordSchema = z.object({
  text: z.string(),
  referenceDate: z.string().refine(isValidDate, 'Expected an existing date as YYYY-MM-DD'),
  locale: z.string(),
  homeCurrency: z.string().regex(/^[A-Z]{3}$/, 'Expected an ISO 4217 code'),
});

/** Returns the draft fields of one JSON Lines record. Without an amount, the currency is null too. */
export function parsePhraseRecord(record: unknown): PhraseFields {
  const input = recordSchema.safeParse(record);
  if (!input.success) throw new Error(z.prettifyError(input.error));
  const { amount, currency, payee, date } = parsePhrase(input.data);
  return { amount: amount ?? null, currency: amount ? currency : null, payee: payee ?? null, date };
}
