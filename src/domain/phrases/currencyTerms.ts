import type { PhraseContext } from './phraseContext';
import {
  hasTerm,
  hasUpperCase,
  isContentWord,
  isInsideCompound,
  isTitleCase,
  type Match,
  PREPOSITIONS,
  type Token,
} from './tokens';
import { WORD_LIKE_CODES } from './vocabulary/common';

/** Chooses among a term's candidate codes: the home currency, then the region's, then the first. */
export function resolveCurrency(term: Match<string>, { homeCurrency, region }: PhraseContext): Match<string> {
  const codes = term.value.split(' ');
  // An ISO 4217 code starts with its country's ISO 3166 code.
  const code = codes.includes(homeCurrency)
    ? homeCurrency
    : codes.find((candidate) => candidate.slice(0, 2) === region);
  return { value: code ?? term.value.slice(0, 3), end: term.end };
}

/** Returns whether the unit between `start` and `end` begins a name: "12 Dollar General", "12 M&S". */
export function isNameStart(tokens: Token[], start: number, end: number, context: PhraseContext): boolean {
  if (tokens[end]?.kind !== 'number' && isInsideCompound(tokens, end)) return true;
  const isSingular = !tokens[end - 1]?.word.endsWith('s');
  const isCapitalized = hasUpperCase(tokens[start]) && !tokens[start]?.isJoined && !context.capitalizesNouns;
  return isSingular && isCapitalized && isContentWord(tokens[end]) && isTitleCase(tokens[end]);
}

function readCode(tokens: Token[], index: number, context: PhraseContext): Match<string> | undefined {
  const code = tokens[index]?.terms.currencyCode;
  if (!code) return undefined;
  const next = tokens[code.end];
  if (WORD_LIKE_CODES.includes(code.value) && code.value !== context.homeCurrency) {
    const followingWord = next?.kind === 'number' ? tokens[code.end + 1] : next;
    const isProse = isContentWord(followingWord) && !isTitleCase(followingWord);
    if (tokens[index]?.text !== code.value || isProse) return undefined;
  }
  const hasOwnSymbol = next?.kind === 'symbol' && next.terms.currencySymbol?.value.includes(code.value);
  return hasOwnSymbol ? { value: code.value, end: code.end + 1 } : code;
}

function readSymbol(tokens: Token[], index: number, context: PhraseContext): Match<string> | undefined {
  const token = tokens[index];
  const symbol = token?.terms.currencySymbol;
  if (!symbol) return undefined;
  // "a $5 coffee" is not in Australian dollars.
  const isOrdinaryWord = !tokens[index + 1]?.isJoined && hasTerm(token, ['article', 'stopWord', ...PREPOSITIONS]);
  return isOrdinaryWord ? undefined : resolveCurrency(symbol, context);
}

/** Reads a currency that stands before its number, as an ISO 4217 code. */
export function readCurrencyPrefix(tokens: Token[], index: number, context: PhraseContext): Match<string> | undefined {
  const letter = tokens[index]?.terms.currencyLetter;
  if (letter && (tokens[letter.end]?.isJoined || letter.value === context.homeCurrency)) {
    if (tokens[letter.end]?.kind === 'number') return letter;
  }
  return readCode(tokens, index, context) ?? readSymbol(tokens, index, context);
}

/** Reads a currency that stands after its number, as an ISO 4217 code. */
export function readCurrencySuffix(tokens: Token[], index: number, context: PhraseContext): Match<string> | undefined {
  const name = tokens[index]?.terms.currencyName;
  if (name) return isNameStart(tokens, index, name.end, context) ? undefined : resolveCurrency(name, context);

  const currency = readCode(tokens, index, context) ?? readSymbol(tokens, index, context);
  if (!currency) return undefined;
  const next = tokens[currency.end];
  if (next?.kind !== 'number') return isInsideCompound(tokens, currency.end) ? undefined : currency;
  // Between two numbers, it belongs to the second in "Pho 24 £12" and "Pho 24 USD 12", but not in "12€50".
  const followsName = isContentWord(tokens[index - 2]) && !isContentWord(tokens[currency.end + 1]);
  return !tokens[index]?.isJoined && (next.isJoined || followsName) ? undefined : currency;
}
