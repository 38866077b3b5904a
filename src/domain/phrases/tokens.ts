import type { TermCategory } from './lexicon';

/** A value read from the tokens before index `end`. */
export interface Match<Value> {
  value: Value;
  end: number;
}

/** Token indices; `end` is exclusive. */
export interface Span {
  start: number;
  end: number;
}

export interface Token {
  /** A `consumed` token belongs to a field that has already been read. */
  kind: 'number' | 'word' | 'symbol' | 'consumed';
  text: string;
  /** `text` without case and accents. */
  word: string;
  /** Character offset in the phrase. */
  offset: number;
  /** True if no white space separates it from the previous token. */
  isJoined: boolean;
  /** The longest term of each category that starts at this token. */
  terms: Partial<Record<TermCategory, Match<string>>>;
}

export const PAYEE_PREPOSITIONS = ['venuePreposition', 'recipientPreposition', 'sourcePreposition'] as const;
export const PREPOSITIONS = [
  ...PAYEE_PREPOSITIONS,
  'genitivePreposition',
  'locationPreposition',
  'itemPreposition',
  'detailPreposition',
] as const;
export const CUES = ['refundCue', 'incomeCue', 'expenseCue', 'incomeNoun'] as const;
export const KEYWORDS = [
  ...CUES,
  ...PREPOSITIONS,
  'clauseWord',
  'totalMarker',
  'unitPriceMarker',
  'paymentMethod',
] as const;

const MAX_TERM_TOKEN_COUNT = 4;

export function hasTerm(token: Token | undefined, categories: readonly TermCategory[]): boolean {
  return token !== undefined && categories.some((category) => token.terms[category]);
}

export function readNumericTerm(tokens: Token[], index: number, category: TermCategory): Match<number> | undefined {
  const term = tokens[index]?.terms[category];
  return term && { value: Number(term.value), end: term.end };
}

/** Returns the index after an optional term of `category` at `index`. */
export function skipTerm(tokens: Token[], index: number, category: TermCategory): number {
  return tokens[index]?.terms[category]?.end ?? index;
}

/** Returns whether `token` is one of the characters in `symbols`. */
export function isSymbol(token: Token | undefined, symbols: string): boolean {
  return token?.kind === 'symbol' && symbols.includes(token.text);
}

/** Returns whether a term of one of `categories` ends just before `index`. */
export function followsTerm(tokens: Token[], index: number, categories: readonly TermCategory[]): boolean {
  return tokens
    .slice(Math.max(0, index - MAX_TERM_TOKEN_COUNT), index)
    .some((token) => token.kind !== 'number' && categories.some((category) => token.terms[category]?.end === index));
}

/** Returns whether `token` is a word that can belong to a payee or a note. */
export function isContentWord(token: Token | undefined): boolean {
  return token?.kind === 'word' && !token.terms.stopWord && !hasTerm(token, KEYWORDS);
}

export function hasUpperCase(token: Token | undefined): boolean {
  return token?.kind === 'word' && token.text !== token.text.toLowerCase();
}

export function isTitleCase(token: Token | undefined): boolean {
  return hasUpperCase(token) && token?.text !== token?.text.toUpperCase();
}

export function isVenueNoun(token: Token | undefined): boolean {
  return token?.terms.venueNoun !== undefined && isTitleCase(token);
}

function isAlphanumeric(token: Token | undefined): boolean {
  return token?.kind === 'word' || token?.kind === 'number';
}

/** Returns whether the boundary before `index` lies inside a written word such as "O2", "7-Eleven" or "M&S". */
export function isInsideCompound(tokens: Token[], index: number): boolean {
  const previous = tokens[index - 1];
  const token = tokens[index];
  if (!previous || previous.kind === 'consumed' || !token?.isJoined) return false;
  if (isSymbol(previous, '-&/')) return previous.isJoined && isAlphanumeric(tokens[index - 2]);
  if (isSymbol(token, '-&/')) return isAlphanumeric(tokens[index + 1]) && tokens[index + 1]?.isJoined === true;
  return isAlphanumeric(previous) && isAlphanumeric(token);
}

/** Returns a copy of `tokens` in which later steps cannot read `span`. */
export function consumeSpan(tokens: Token[], span: Span | undefined): Token[] {
  if (!span) return tokens;
  return tokens.map((token, index) =>
    index >= span.start && index < span.end ? { ...token, kind: 'consumed', word: '', terms: {} } : token,
  );
}

/** Calls `readSpan` from left to right and returns its results, which do not overlap. */
export function scanTokens<Result extends Span>(
  tokens: Token[],
  readSpan: (start: number) => Result | undefined,
): Result[] {
  const results: Result[] = [];
  let index = 0;
  while (index < tokens.length) {
    const result = readSpan(index);
    if (result) results.push(result);
    index = result?.end ?? index + 1;
  }
  return results;
}

/** Returns the first of the candidates with the highest positive score. */
export function selectBest<Candidate>(
  candidates: Candidate[],
  getScore: (candidate: Candidate) => number,
): Candidate | undefined {
  const scores = candidates.map(getScore);
  const bestScore = Math.max(...scores);
  return bestScore > 0 ? candidates[scores.indexOf(bestScore)] : undefined;
}

/** Returns the part of `phraseText` that `span` covers, with runs of white space collapsed. */
export function getSpanText(tokens: Token[], { start, end }: Span, phraseText: string): string {
  const first = tokens[start];
  const last = tokens[end - 1];
  return first && last ? phraseText.slice(first.offset, last.offset + last.text.length).replace(/\s+/g, ' ') : '';
}
