import type { ParsedFields } from '../domain/drafts/draft';
import { AppError } from '../domain/errors';
import { parsePhrase, type PhraseInput } from '../domain/phrases/parsePhrase';
import type { Services } from '../domain/services';
import { useFormatter } from './useFormatter';
import { usePreferences } from './usePreferences';
import { useQuery } from './useQuery';

type PhraseResult = { parsed: ParsedFields; error?: undefined } | { parsed?: undefined; error: AppError };

function readPhrase(
  { ledger, today }: Services,
  input: Omit<PhraseInput, 'homeCurrency' | 'referenceDate'>,
): PhraseResult {
  if (input.text.trim() === '') return { error: new AppError('capture.phraseEmpty') };
  try {
    const { homeCurrency } = ledger.getSettings();
    const { amountError, ...parsed } = parsePhrase({ ...input, homeCurrency, referenceDate: today.getState().date });
    return amountError ? { error: amountError } : { parsed };
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
    return { error };
  }
}

/** Parses `text` on the phone, in the user's language and formats. */
export function useParsedPhrase(text: string): PhraseResult {
  const { decimalMark, locale } = useFormatter();
  const preferredOrder = usePreferences().dateOrder;
  const dateOrder = preferredOrder === 'system' ? undefined : preferredOrder;
  return useQuery(readPhrase, { text, locale, decimalMark, dateOrder });
}
