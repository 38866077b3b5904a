import type { FoundAmount } from './findAmount';
import type { SegmentedPhrase } from './segments';

export type Direction = 'expense' | 'income' | 'refund';

/** "£50 from Mum" is income, whereas "pizza £12 from Roma" names a purchase first. */
function isBareTransfer({ segments }: SegmentedPhrase, amount: FoundAmount | undefined): boolean {
  const [firstSegment] = segments;
  return firstSegment?.preposition === 'sourcePreposition' && amount !== undefined && amount.end < firstSegment.start;
}

/** An explicit sign outranks a verb, and a verb outranks a noun. Without any cue, the phrase is an expense. */
export function findDirection(phrase: SegmentedPhrase, amount: FoundAmount | undefined): Direction {
  const keywords = new Set(phrase.keywords.map((keyword) => keyword.value));
  if (amount?.sign === '-') return 'expense';
  if (keywords.has('refundCue')) return 'refund';
  if (amount?.sign === '+' || keywords.has('incomeCue')) return 'income';
  if (keywords.has('expenseCue')) return 'expense';
  return keywords.has('incomeNoun') || isBareTransfer(phrase, amount) ? 'income' : 'expense';
}
