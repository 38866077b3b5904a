import { type Lexicon, normalizeWord } from './lexicon';
import type { Token } from './tokens';

const DIGITS = '0-9\\u0660-\\u0669\\u06F0-\\u06F9\\uFF10-\\uFF19';
const ASCII_PUNCTUATION = '\\x00-/:-@\\[-`{-\\x7F';
// General punctuation, currency signs, pictographs and the surrogates of emoji.
const SYMBOLS = '¡-¥«»¿×֏৳฿元円\\u2000-\\u2BFF\\u3000-\\u3002\\uD800-\\uDFFF\\uFE0F\\uFF04\\uFFE0-\\uFFE6';
const LETTER = `[^\\s${DIGITS}${ASCII_PUNCTUATION}${SYMBOLS}]`;
const WHOLE_AMOUNT_SUFFIX = /[.,/][-–]$/;
// Repeated marks stay inside the number, so that "1..5" is reported as malformed instead of read as 1.
const NUMBER = `(?:(?<![^\\s$£€+-])[.,])?[${DIGITS}]+(?:[.,'’\\u066B\\uFF0E]+[${DIGITS}]+)*(?:[.,/][-–](?!\\d))?`;
const TOKEN_PATTERN = new RegExp(`(${NUMBER})|(${LETTER}+(?:['’]${LETTER}+)*)|[^\\s\\u200B-\\u200F]`, 'g');

function splitTokens(phraseText: string, { compoundPattern }: Lexicon): Token[] {
  const tokens: Token[] = [];
  let previousEnd = -1;
  for (const match of phraseText.matchAll(TOKEN_PATTERN)) {
    const [matchedText, digits, letters] = match;
    const kind = digits ? 'number' : letters ? 'word' : 'symbol';
    const parts = letters && compoundPattern ? letters.split(compoundPattern).filter(Boolean) : [matchedText];
    let offset = match.index;
    for (const text of parts) {
      const word = normalizeWord(digits ? text.replace(WHOLE_AMOUNT_SUFFIX, '') : text);
      const followsElision = offset > match.index && tokens[tokens.length - 1]?.word.endsWith("'");
      tokens.push({ kind, text, word, offset, isJoined: offset === previousEnd && !followsElision, terms: {} });
      offset += text.length;
      previousEnd = offset;
    }
  }
  return tokens;
}

/** Such a hyphen is dropped, so that "twenty-five" matches the same terms as "twenty five". */
function isHyphenBetweenWords(token: Token, index: number, tokens: Token[]): boolean {
  const next = tokens[index + 1];
  return (
    token.text === '-' && token.isJoined && tokens[index - 1]?.kind === 'word' && next?.kind === 'word' && next.isJoined
  );
}

function findTerms(tokens: Token[], start: number, lexicon: Lexicon): Token['terms'] {
  const terms: Token['terms'] = {};
  for (const { category, words, value } of lexicon.termsByFirstWord.get(tokens[start]?.word ?? '') ?? []) {
    const end = start + words.length;
    const isLongest = end > (terms[category]?.end ?? start);
    if (isLongest && words.every((word, index) => tokens[start + index]?.word === word)) {
      terms[category] = { value, end };
    }
  }
  return terms;
}

/** Splits `text` into tokens, each with the vocabulary terms that start at it. */
export function tokenizePhrase(text: string, lexicon: Lexicon): Token[] {
  const tokens = splitTokens(text, lexicon).filter((token, index, all) => !isHyphenBetweenWords(token, index, all));
  let properNameEnd = 0;
  tokens.forEach((token, index) => {
    const terms = findTerms(tokens, index, lexicon);
    properNameEnd = terms.properName?.end ?? properNameEnd;
    if (index >= properNameEnd) token.terms = terms;
  });
  return tokens;
}
