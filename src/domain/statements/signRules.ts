import { isZeroText } from './amountText';
import type { TokenizedEntry } from './tokenizeEntries';
import type { Direction, Resolution, SignConvention, StatementAnswers } from './types';
import { isCardRepaymentText, isIncomeText } from './vocabulary';

type TermKind = Direction | 'unmarked';

/** Whether the printed sign of each kind of term is negated. */
export type SignRules = Record<TermKind, boolean>;

/**
 * What is known about signs apart from the amounts: the format or a balance defines them, the file is a card's, or
 * the amount column has or lacks a recognised header.
 */
export type SignHint = 'defined' | 'card' | 'labelled' | 'unlabelled';

type SignGroup = Record<'positive' | 'negative', TokenizedEntry[]>;

const MIN_SUSPICIOUS_POSITIVE_COUNT = 3;
const WORDING_SAMPLE_SIZE = 500;

function groupBySign(entries: readonly TokenizedEntry[]): Record<TermKind, SignGroup> {
  const groups: Record<TermKind, SignGroup> = {
    outflow: { positive: [], negative: [] },
    inflow: { positive: [], negative: [] },
    unmarked: { positive: [], negative: [] },
  };
  for (const entry of entries) {
    for (const { digits, direction, isNegative } of entry.terms) {
      if (!isZeroText(digits)) groups[direction ?? 'unmarked'][isNegative ? 'negative' : 'positive'].push(entry);
    }
  }
  return groups;
}

function hasWording(entries: TokenizedEntry[], predicate: (text: string) => boolean): boolean {
  return entries.slice(0, WORDING_SAMPLE_SIZE).some(({ entry }) => predicate(entry.text));
}

/** Decides whether amounts with no direction are negated. Card issuers print purchases as positive. */
function resolveConvention({ positive, negative }: SignGroup, hint: SignHint): Resolution<boolean> {
  const example = positive[0]?.entry;
  if (!example || hint === 'defined' || positive.length < negative.length) return { value: false };
  if (hasWording(positive, isCardRepaymentText) && negative.length > 0) return { value: false };
  if (hasWording(negative, isCardRepaymentText)) return { value: true };

  const minPositiveCount = hint === 'unlabelled' && negative.length === 0 ? 1 : MIN_SUSPICIOUS_POSITIVE_COUNT;
  const isSuspicious = positive.length >= minPositiveCount && positive.length >= 2 * negative.length;
  const hasIncome = negative.length > 0 && hasWording(positive, isIncomeText);
  const isLikelyInverted = hint === 'card' || hasWording(negative, isIncomeText);
  if (hasIncome || !(isSuspicious || isLikelyInverted)) return { value: false };

  const value = isLikelyInverted || negative.length === 0;
  const choices: SignConvention[] = ['positiveIsInflow', 'positiveIsOutflow'];
  if (value) choices.reverse();
  return { value, ambiguity: { code: 'sign', choices, lineNumber: example.lineNumber, value: example.amount } };
}

/** Decides whether unmarked amounts are negated in a file whose amounts carry no minus signs. */
function resolveUnknownDirection(groups: Record<TermKind, SignGroup>, answer?: Direction): Resolution<boolean> {
  const { outflow, inflow, unmarked } = groups;
  const example = (unmarked.positive.find(({ entry }) => entry.direction) ?? unmarked.positive[0])?.entry;
  if (!example) return { value: false };
  // A file that marks only one direction leaves the opposite one blank.
  if (!example.direction && outflow.positive.length === 0) return { value: true };
  if (!example.direction && inflow.positive.length === 0) return { value: false };
  if (answer) return { value: answer === 'outflow' };

  const value = inflow.positive.length > 0;
  return {
    value,
    ambiguity: {
      code: 'unknownDirection',
      choices: value ? ['outflow', 'inflow'] : ['inflow', 'outflow'],
      lineNumber: example.lineNumber,
      value: example.direction || example.amount,
    },
  };
}

/** The usual sign of each direction is learnt from the file, so a term with the other sign is read as a reversal. */
export function resolveSignRules(
  entries: readonly TokenizedEntry[],
  hint: SignHint,
  answers: StatementAnswers = {},
): Resolution<SignRules> {
  const groups = groupBySign(entries);
  const { outflow, inflow, unmarked } = groups;
  const negatesOutflow = outflow.positive.length > outflow.negative.length;
  const negatesInflow = negatesOutflow && inflow.negative.length > inflow.positive.length;

  function resolveUnmarked(): Resolution<boolean> {
    if (negatesInflow) return { value: true };
    if (!negatesOutflow && outflow.negative.length > 0) return { value: false };
    const hasNegatives = unmarked.negative.length > 0;
    if (negatesOutflow && hasNegatives) return { value: inflow.positive.length === 0 };
    const isUnsigned = negatesOutflow || (inflow.positive.length > 0 && !hasNegatives && hint !== 'defined');
    if (isUnsigned) return resolveUnknownDirection(groups, answers.unknownDirection);
    return answers.sign ? { value: answers.sign === 'positiveIsOutflow' } : resolveConvention(unmarked, hint);
  }

  const { value, ambiguity } = resolveUnmarked();
  return { value: { outflow: negatesOutflow, inflow: negatesInflow, unmarked: value }, ambiguity };
}
