import { CURRENCY_CODES } from '../money/currencies';
import type { Language } from '../preferences/preferences';
import { normalizeText } from '../text';
import { COMMON_TERMS } from './vocabulary/common';
import { buildGermanVocabulary } from './vocabulary/de';
import { buildEnglishVocabulary } from './vocabulary/en';
import { buildSpanishVocabulary } from './vocabulary/es';
import { buildFrenchVocabulary } from './vocabulary/fr';
import { buildPortugueseVocabulary } from './vocabulary/pt';
import type { TermList, TermTable, Vocabulary, VocabularyTerms } from './vocabulary/vocabulary';

export type TermCategory = keyof VocabularyTerms | keyof typeof COMMON_TERMS | 'currencyCode';

interface Term {
  category: TermCategory;
  words: string[];
  value: string;
}

/** A vocabulary indexed for lookup. */
export interface Lexicon extends Omit<Vocabulary, 'terms'> {
  termsByFirstWord: Map<string, Term[]>;
}

const VOCABULARY_BUILDERS: Record<Language, () => Vocabulary> = {
  de: buildGermanVocabulary,
  en: buildEnglishVocabulary,
  es: buildSpanishVocabulary,
  fr: buildFrenchVocabulary,
  pt: buildPortugueseVocabulary,
};

const lexiconCache = new Map<Language, Lexicon>();

export function normalizeWord(text: string): string {
  return normalizeText(text).replace(/ß/g, 'ss');
}

function listTerms(categories: Partial<Record<TermCategory, TermList | TermTable>>): Term[] {
  return Object.entries(categories).flatMap(([category, table]) =>
    Object.entries(typeof table === 'string' ? { '': table } : table).flatMap(([value, termList]) =>
      normalizeWord(termList)
        .split(', ')
        .map((term) => ({ category: category as TermCategory, words: term.split(/[ -]/), value })),
    ),
  );
}

function buildLexicon({ terms, ...options }: Vocabulary): Lexicon {
  const codes = CURRENCY_CODES.map((value): Term => ({
    category: 'currencyCode',
    words: [value.toLowerCase()],
    value,
  }));
  const termsByFirstWord = new Map<string, Term[]>();
  for (const term of [...listTerms(terms), ...listTerms(COMMON_TERMS), ...codes]) {
    const firstWord = term.words[0] ?? '';
    termsByFirstWord.set(firstWord, [...(termsByFirstWord.get(firstWord) ?? []), term]);
  }
  return { ...options, termsByFirstWord };
}

/** Builds the lexicon on first use, which keeps the work out of the app's start-up. */
export function getLexicon(language: Language): Lexicon {
  const lexicon = lexiconCache.get(language) ?? buildLexicon(VOCABULARY_BUILDERS[language]());
  lexiconCache.set(language, lexicon);
  return lexicon;
}
