import type { PhraseContext } from './phraseContext';
import {
  hasUpperCase,
  isContentWord,
  isInsideCompound,
  isSymbol,
  isTitleCase,
  KEYWORDS,
  type Match,
  PAYEE_PREPOSITIONS,
  PREPOSITIONS,
  selectBest,
  skipTerm,
  type Span,
  type Token,
} from './tokens';

export type Keyword = (typeof KEYWORDS)[number];
export type Preposition = (typeof PREPOSITIONS)[number];

/** A run of tokens between keywords, separators and consumed fields. */
export interface Segment extends Span {
  preposition?: Preposition;
}

export interface SegmentedPhrase {
  segments: Segment[];
  keywords: (Span & Match<Keyword>)[];
}

function isBoundary(tokens: Token[], index: number): boolean {
  const token = tokens[index];
  if (token?.kind === 'consumed' || isSymbol(token, ',;:()[]|=—')) return true;
  return isSymbol(token, '-–/') && !isInsideCompound(tokens, index);
}

function readKeyword(tokens: Token[], index: number): Match<Keyword> | undefined {
  const terms = tokens[index]?.terms ?? {};
  const category = selectBest(
    KEYWORDS.filter((keyword) => terms[keyword]),
    (keyword) => skipTerm(tokens, index, keyword),
  );
  if (!category) return undefined;
  const end = skipTerm(tokens, index, category);
  const startsLongerTerm = skipTerm(tokens, index, 'purpose') > end; // "income tax"
  return startsLongerTerm || isInsideCompound(tokens, index) || isInsideCompound(tokens, end)
    ? undefined
    : { value: category, end };
}

/** Returns whether `keyword`, at `index`, is a word of the name in the open `segment`. */
function isPartOfName(
  tokens: Token[],
  index: number,
  keyword: Match<Keyword>,
  segment: Segment,
  context: PhraseContext,
): boolean {
  const isInPayee = PAYEE_PREPOSITIONS.some((preposition) => preposition === segment.preposition);
  const isFirstWord = index === segment.start;
  const followsCapital = !isFirstWord && hasUpperCase(tokens[index - 1]);
  const isCapitalized = isTitleCase(tokens[index]) && index > 0;
  const next = tokens[keyword.end];

  switch (keyword.value) {
    case 'genitivePreposition': // "Casa del Libro"
      return (
        !isFirstWord && (isInPayee || (followsCapital && !tokens[index - 1]?.terms.purpose) || !hasUpperCase(next))
      );
    case 'venuePreposition': // "chez Au Bon Pain"
      return isInPayee && isCapitalized && isTitleCase(next);
    case 'recipientPreposition': // "at Coffee to Go"
      return segment.preposition === 'venuePreposition' && (isCapitalized || followsCapital) && isTitleCase(next);
    case 'locationPreposition':
    case 'itemPreposition': {
      // "at Food For Thought", "at Jack in the Box"
      const hasArticleAndName = followsCapital && next?.terms.article && isTitleCase(tokens[keyword.end + 1]);
      return isInPayee && (isCapitalized || (Boolean(hasArticleAndName) && !context.capitalizesNouns));
    }
    case 'sourcePreposition':
    case 'detailPreposition':
      return isCapitalized && followsCapital && !isContentWord(next); // "Disney Plus"
    case 'incomeNoun':
    case 'paymentMethod':
    case 'totalMarker': {
      // "at Bonus", "Card Factory", "Amazon Prime"
      if (isFirstWord && segment.preposition === 'venuePreposition')
        return keyword.value !== 'paymentMethod' || isContentWord(next);
      const startsName = keyword.value !== 'incomeNoun' && isTitleCase(next) && isContentWord(next);
      return !context.capitalizesNouns && isTitleCase(tokens[index]) && (followsCapital || startsName || isInPayee);
    }
    case 'expenseCue': // "at Quick Pay"
      return isCapitalized && (isInPayee || followsCapital);
    default:
      return isInPayee && isCapitalized && !context.capitalizesNouns;
  }
}

function isPadding(token: Token | undefined): boolean {
  return token?.kind === 'symbol' || Boolean(token?.terms.stopWord ?? token?.terms.article);
}

/** Drops punctuation, a leading article and trailing stop words. Capitalized words belong to the name and stay. */
export function trimSegment(tokens: Token[], segment: Segment): Segment {
  let { start, end } = segment;
  if (!segment.preposition && tokens.slice(start, end).every(isPadding)) return { start, end: start };
  while (start < end) {
    const token = tokens[start];
    const isArticle = token?.terms.article && !hasUpperCase(token) && !isInsideCompound(tokens, start + 1);
    if (token?.kind !== 'symbol' && !isArticle) break;
    start += 1;
  }
  while (start < end) {
    const token = tokens[end - 1];
    const isNameEnd =
      hasUpperCase(token) || isInsideCompound(tokens, end - 1) || (isSymbol(token, '+') && token?.isJoined);
    if (isNameEnd || !isPadding(token)) break;
    end -= 1;
  }
  return { ...segment, start, end };
}

/** A cue can end in a preposition: "back from". */
function getPreposition(tokens: Token[], keyword: Match<Keyword>): Preposition | undefined {
  const finalPreposition = tokens[keyword.end - 1]?.terms.sourcePreposition && 'sourcePreposition';
  return PREPOSITIONS.find((preposition) => preposition === keyword.value) ?? finalPreposition;
}

/** Splits what remains of a phrase after its amount, date and times are consumed. */
export function splitSegments(tokens: Token[], context: PhraseContext): SegmentedPhrase {
  let segment: Segment = { start: 0, end: 0 };
  const segments = [segment];
  const keywords: SegmentedPhrase['keywords'] = [];
  while (segment.end < tokens.length) {
    const index = segment.end;
    const keyword = readKeyword(tokens, index);
    if (keyword && !isPartOfName(tokens, index, keyword, segment, context)) {
      keywords.push({ ...keyword, start: index });
      segment = { start: keyword.end, end: keyword.end, preposition: getPreposition(tokens, keyword) };
      segments.push(segment);
    } else if (isBoundary(tokens, index)) {
      segment = { start: index + 1, end: index + 1 };
      segments.push(segment);
    } else {
      segment.end += 1;
    }
  }
  const trimmedSegments = segments.map((untrimmed) => trimSegment(tokens, untrimmed));
  return { segments: trimmedSegments.filter(({ start, end }) => start < end), keywords };
}
