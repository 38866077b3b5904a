import type { PhraseContext } from './phraseContext';
import { type Preposition, type Segment, type SegmentedPhrase, trimSegment } from './segments';
import {
  getSpanText,
  hasTerm,
  hasUpperCase,
  isInsideCompound,
  isVenueNoun,
  selectBest,
  skipTerm,
  type Span,
  type Token,
} from './tokens';

/** How likely a segment is the payee, by its preposition and by whether it has a capital. Zero rules it out. */
const PAYEE_SCORES: Record<Preposition | 'none', { capitalized: number; lowerCase: number }> = {
  venuePreposition: { capitalized: 12, lowerCase: 10 },
  sourcePreposition: { capitalized: 11, lowerCase: 9 },
  recipientPreposition: { capitalized: 11, lowerCase: 5 },
  genitivePreposition: { capitalized: 8, lowerCase: 1 },
  none: { capitalized: 7, lowerCase: 3 },
  locationPreposition: { capitalized: 6, lowerCase: 2 },
  itemPreposition: { capitalized: 4, lowerCase: 0 },
  detailPreposition: { capitalized: 2, lowerCase: 0 },
};

function skipItem(tokens: Token[], index: number): number {
  return Math.max(skipTerm(tokens, index, 'purpose'), skipTerm(tokens, index, 'product'));
}

/** Returns whether `span` holds only counts and known purchases: "2 coffees", "milk and bread". */
function isItemList(tokens: Token[], { start, end }: Span): boolean {
  let index = start;
  while (index < end) {
    const token = tokens[index];
    const itemEnd = skipItem(tokens, index);
    const isCount = index < end - 1 && (token?.terms.cardinal ?? token?.terms.article);
    if (itemEnd === index && token?.kind === 'word' && !isCount && !token.terms.stopWord) return false;
    index = Math.max(itemEnd, index + 1);
  }
  return true;
}

/** Matches "January rent", "for January" and "January salary", but not the person in "paid April". */
function isBillingPeriod(tokens: Token[], { start, end, preposition }: Segment): boolean {
  if (!tokens[start]?.terms.month || !isItemList(tokens, { start: start + 1, end })) return false;
  return (
    preposition === 'itemPreposition' ||
    preposition === 'genitivePreposition' ||
    hasTerm(tokens[start + 1], ['purpose', 'incomeNoun'])
  );
}

function scoreSegment(tokens: Token[], segment: Segment, context: PhraseContext): number {
  const { start, end, preposition } = segment;
  const segmentTokens = tokens.slice(start, end);
  const isNoun = context.capitalizesNouns && preposition === 'itemPreposition';
  const isCapitalized = !isNoun && segmentTokens.some(hasUpperCase);
  if (!preposition && tokens[start]?.terms.carrier?.end === end) return PAYEE_SCORES.venuePreposition.capitalized;
  if (isBillingPeriod(tokens, segment)) return 0;
  if (isItemList(tokens, segment)) {
    if (preposition !== 'venuePreposition') return 0;
    // "at 76" may be a name, whereas "en gasolina" is what was bought.
    if (!isCapitalized) return segmentTokens.some((token) => token.kind === 'word') ? 0 : 1;
  }
  return PAYEE_SCORES[preposition ?? 'none'][isCapitalized ? 'capitalized' : 'lowerCase'];
}

/** Skips the purchase of "lunch Pret" and "new tyres Kwik Fit". */
function findNameStart(tokens: Token[], { start, end, preposition }: Segment): number {
  if (preposition) return start;
  const purposeEnd = skipTerm(tokens, start, 'purpose');
  if (purposeEnd > start && purposeEnd < end && !isVenueNoun(tokens[purposeEnd])) return purposeEnd;
  const capitalIndex = tokens.findIndex((token, index) => index >= start && index < end && hasUpperCase(token));
  const followsWord = capitalIndex > start && tokens[capitalIndex - 1]?.kind === 'word';
  return followsWord && !isInsideCompound(tokens, capitalIndex) ? capitalIndex : start;
}

/** Drops the lower-case purchase of "Netflix subscription". In "at blue bottle coffee", it ends the name. */
function findNameEnd(tokens: Token[], { start, end }: Span): number {
  for (let index = start + 1; index < end; index += 1) {
    const token = tokens[index];
    const isItem = token?.terms.purpose ?? (hasUpperCase(tokens[index - 1]) && token?.terms.product);
    if (isItem && !hasUpperCase(token) && !token?.isJoined) return index;
  }
  return end;
}

function describesPurchase(tokens: Token[], segment: Segment): boolean {
  const { preposition } = segment;
  if (!preposition || preposition === 'itemPreposition' || preposition === 'genitivePreposition') return true;
  return isItemList(tokens, segment);
}

function buildNote(tokens: Token[], spans: Span[], context: PhraseContext): string | undefined {
  const parts = spans
    .filter(({ start, end }) => tokens.slice(start, end).some((token) => token.kind === 'word'))
    .sort((first, second) => first.start - second.start)
    .map((span) => getSpanText(tokens, span, context.text));
  return parts.join(', ') || undefined;
}

/** Chooses the payee among the segments. The segments that describe the purchase form the note. */
export function findPayeeAndNote(
  tokens: Token[],
  { segments, keywords }: SegmentedPhrase,
  context: PhraseContext,
): { payee?: string; note?: string } {
  const payeeSegment = selectBest(segments, (segment) => scoreSegment(tokens, segment, context));
  const noteSpans: Span[] = [
    ...keywords.filter(({ value, start, end }) => value === 'incomeNoun' && end === start + 1),
    ...segments.filter((segment) => segment !== payeeSegment && describesPurchase(tokens, segment)),
  ];
  if (!payeeSegment) return { note: buildNote(tokens, noteSpans, context) };

  const start = findNameStart(tokens, payeeSegment);
  const end = findNameEnd(tokens, { start, end: payeeSegment.end });
  noteSpans.push({ start: payeeSegment.start, end: start }, { start: end, end: payeeSegment.end });
  const payee = getSpanText(tokens, trimSegment(tokens, { ...payeeSegment, start, end }), context.text);
  return { payee: payee || undefined, note: buildNote(tokens, noteSpans, context) };
}
