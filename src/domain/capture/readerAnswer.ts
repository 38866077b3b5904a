import { addDays, isValidDate } from '../dates/calendar';
import type { ParsedFields } from '../drafts/draft';
import { Decimal, MAX_MINOR_UNITS } from '../money/amounts';
import { getMinorDigits, isCurrencyCode } from '../money/currencies';
import { MAX_PAYEE_LENGTH } from '../transactions/transactionForm';
import type { ReaderAnswer } from './services';

const AMOUNT_PATTERN = /^[+-]?\d{1,12}(?:\.(\d{1,3}))?$/;
/** Control characters, and the marks that reorder the text around them. */
const CONTROL_CHARACTER = /[\u0000-\u001F\u007F-\u009F\u202A-\u202E\u2066-\u2069]/;
const MIN_DATE = '1990-01-01';
const MAX_FUTURE_DAY_COUNT = 366;

function getText(value: unknown): string {
  return typeof value === 'string' ? value.replace(/\s+/g, ' ').trim() : '';
}

function validateAmount(text: string, currency: string | undefined): string | undefined {
  const match = AMOUNT_PATTERN.exec(text);
  if (!match) return undefined;
  const amount = new Decimal(text);
  const digitCount = currency ? getMinorDigits(currency) : (match[1]?.length ?? 0);
  const minorUnits = amount.abs().times(10 ** digitCount);
  const isValid = minorUnits.isInteger() && minorUnits.greaterThan(0) && minorUnits.lessThanOrEqualTo(MAX_MINOR_UNITS);
  return isValid ? amount.toFixed(digitCount) : undefined;
}

/** Keeps the four known fields of `answer`, and leaves out each one that is invalid. It never rounds or guesses. */
export function parseReaderAnswer(answer: ReaderAnswer, captureDate: string): ParsedFields {
  const code = getText(answer.currency).toUpperCase();
  const currency = isCurrencyCode(code) ? code : undefined;
  const payee = getText(answer.payee);
  const date = getText(answer.date);
  const isPayeeValid = payee !== '' && payee.length <= MAX_PAYEE_LENGTH && !CONTROL_CHARACTER.test(payee);
  const isDateValid = isValidDate(date) && date >= MIN_DATE && date <= addDays(captureDate, MAX_FUTURE_DAY_COUNT);
  return {
    amount: validateAmount(getText(answer.amount), currency),
    currency,
    payee: isPayeeValid ? payee : undefined,
    date: isDateValid ? date : undefined,
  };
}
