import { AppError } from '../errors';
import { negateAmount } from '../money/amounts';
import { type DecimalMark, parseAmount } from '../money/parseAmount';

export const MAX_PHRASE_LENGTH = 500;

export type DateOrder = 'dayFirst' | 'monthFirst';

export interface PhraseInput {
  text: string;
  referenceDate: string;
  locale: string;
  homeCurrency: string;
  decimalMark?: DecimalMark;
  dateOrder?: DateOrder;
}

export interface ParsedPhrase {
  amount?: string;
  currency: string;
  payee?: string;
  date: string;
  isRefund: boolean;
  note?: string;
  amountError?: AppError;
}

/** @throws AppError `capture.phraseTooLong` if `text` is longer than `MAX_PHRASE_LENGTH`. */
export function parsePhrase({ text, referenceDate, homeCurrency, decimalMark = '.' }: PhraseInput): ParsedPhrase {
  if (text.length > MAX_PHRASE_LENGTH) throw new AppError('capture.phraseTooLong', { limit: MAX_PHRASE_LENGTH });
  const numberText = /\d[\d.,]*/.exec(text)?.[0];
  const payee = /\bat (.+)/i.exec(text)?.[1]?.trim();
  const phrase = { currency: homeCurrency, payee, date: referenceDate, isRefund: false };
  try {
    return { ...phrase, amount: numberText && negateAmount(parseAmount(numberText, homeCurrency, decimalMark)) };
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
    return { ...phrase, amountError: error };
  }
}
