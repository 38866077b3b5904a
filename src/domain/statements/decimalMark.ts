import { getMinorDigits } from '../money/currencies';
import type { DecimalMark } from '../money/parseAmount';
import type { Resolution, StatementOptions } from './types';

/** What the numbers of a file reveal about its decimal mark. */
export interface DecimalEvidence {
  provenMarks: Set<DecimalMark>;
  /** The first number that reads differently under each mark, such as `1.234`. */
  example?: { lineNumber: number; value: string };
  hasBareInteger?: boolean;
  hasAmbiguousTrailingZero?: boolean;
}

const AMBIGUOUS_NUMBER = /^[1-9]\d{0,2}[.,]\d{3}$/;

function getOtherMark(mark: DecimalMark): DecimalMark {
  return mark === '.' ? ',' : '.';
}

function getLastMark(digits: string): DecimalMark {
  return digits.lastIndexOf(',') > digits.lastIndexOf('.') ? ',' : '.';
}

export function addDecimalEvidence(evidence: DecimalEvidence, digits: string, lineNumber: number): void {
  const mark = getLastMark(digits);
  if (!digits.includes(mark)) {
    evidence.hasBareInteger ||= digits !== '0';
  } else if (AMBIGUOUS_NUMBER.test(digits)) {
    evidence.example ??= { lineNumber, value: digits };
    evidence.hasAmbiguousTrailingZero ||= digits.endsWith('0');
  } else {
    const isRepeated = digits.indexOf(mark) !== digits.lastIndexOf(mark);
    evidence.provenMarks.add(isRepeated ? getOtherMark(mark) : mark);
  }
}

export function resolveDecimalMark(
  { provenMarks, example, hasBareInteger, hasAmbiguousTrailingZero }: DecimalEvidence,
  { answers, currency }: StatementOptions,
): Resolution<DecimalMark> {
  const [provenMark = '.'] = provenMarks;
  if (!example || provenMarks.size === 1) return { value: provenMark };

  const printedMark = getLastMark(example.value);
  const otherMark = getOtherMark(printedMark);
  const digitCount = currency === undefined ? undefined : getMinorDigits(currency);
  // A writer that pads `1.5` to `1.500` would not leave `300` bare, so the printed mark groups thousands.
  const isGrouping = digitCount === 0 || (digitCount !== 3 && hasBareInteger && hasAmbiguousTrailingZero);
  if (isGrouping && provenMarks.size === 0) return { value: otherMark };
  if (answers?.decimalMark) return { value: answers.decimalMark };

  const value = digitCount === 3 ? printedMark : otherMark;
  return { value, ambiguity: { code: 'decimalMark', choices: [value, getOtherMark(value)], ...example } };
}
