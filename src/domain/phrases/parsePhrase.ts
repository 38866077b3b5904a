import { AppError } from '../errors';
import { negateAmount } from '../money/amounts';
import { findAmount } from './findAmount';
import { findDate } from './findDate';
import { findDirection } from './findDirection';
import { findPayeeAndNote } from './findPayee';
import { type PhraseInput, preparePhrase } from './phraseContext';
import { splitSegments } from './segments';
import { readTime } from './times';
import { consumeSpan, scanTokens } from './tokens';

export type { DateOrder, PhraseInput } from './phraseContext';

export const MAX_PHRASE_LENGTH = 500;

export interface ParsedPhrase {
  /** A decimal string with the minor digits of `currency`; negative for an expense. */
  amount?: string;
  /** The home currency if the phrase names none. */
  currency: string;
  payee?: string;
  /** The reference date if the phrase names none. */
  date: string;
  isRefund: boolean;
  /** What was bought, such as "coffee". */
  note?: string;
  /** Why the phrase's number is not a valid amount. It is never rounded or guessed. */
  amountError?: AppError;
}

/**
 * Reads a typed or dictated transaction, such as "£40 at Corner Shop yesterday". Each step consumes its tokens: times,
 * then the date, then the amount. The rest holds the payee, the note and the cues for income and refunds.
 *
 * @throws AppError `capture.phraseTooLong` if `input.text` is longer than `MAX_PHRASE_LENGTH`.
 */
export function parsePhrase(input: PhraseInput): ParsedPhrase {
  if (input.text.length > MAX_PHRASE_LENGTH) throw new AppError('capture.phraseTooLong', { limit: MAX_PHRASE_LENGTH });
  const { tokens: allTokens, context } = preparePhrase(input);

  let tokens = scanTokens(allTokens, (start) => readTime(allTokens, start)).reduce(consumeSpan, allTokens);
  const date = findDate(tokens, context);
  tokens = consumeSpan(tokens, date);
  const amount = findAmount(tokens, context);
  tokens = consumeSpan(tokens, amount);

  const remainder = splitSegments(tokens, context);
  const direction = findDirection(remainder, amount);
  const magnitude = amount?.magnitude;
  return {
    ...findPayeeAndNote(tokens, remainder, context),
    amount: magnitude && direction === 'expense' ? negateAmount(magnitude) : magnitude,
    currency: amount?.currency ?? input.homeCurrency,
    date: date?.value ?? input.referenceDate,
    isRefund: direction === 'refund',
    amountError: amount?.error,
  };
}
