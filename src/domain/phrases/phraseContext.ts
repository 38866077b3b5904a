import type { DecimalMark } from '../money/parseAmount';
import { LANGUAGES, type Preferences } from '../preferences/preferences';
import { getLexicon, type Lexicon } from './lexicon';
import { tokenizePhrase } from './tokenizePhrase';
import { CUES, hasTerm, PAYEE_PREPOSITIONS, type Token } from './tokens';

export type DateOrder = Exclude<Preferences['dateOrder'], 'system'>;

export interface PhraseInput {
  text: string;
  /** The day of capture, as `YYYY-MM-DD`. */
  referenceDate: string;
  /** A BCP 47 tag. Its language selects the vocabulary; its region, the number and date conventions. */
  locale: string;
  homeCurrency: string;
  /** Overrides the mark that `locale` implies. */
  decimalMark?: DecimalMark;
  /** Overrides the order that `locale` implies. */
  dateOrder?: DateOrder;
}

export interface PhraseContext extends Required<Omit<PhraseInput, 'locale'>> {
  region: string;
  capitalizesNouns: boolean;
}

// `Intl` ignores the region of a tag that it has no data for, such as en-BR, and is slow to construct on Hermes.
const MONTH_FIRST_REGIONS = /^(US|PH|PR)$/;
const YEAR_FIRST_REGIONS = /^(CN|HU|JP|KR|LT|MN|TW)$/;
const DECIMAL_COMMA_REGIONS = `AR AT BE BG BO BR CL CO CR CZ DE DK EC EE ES FI FR GR HR HU ID IS IT LT LU LV NL NO PL PT
  PY RO RS RU SE SI SK TR UA UY VE VN`.split(/\s+/);
const DECIMAL_POINT_REGIONS = /^(CH|DO|GB|GT|HN|LI|MX|NI|PA|PE|PR|SV|US)$/;
const DECIMAL_COMMA_LANGUAGES = /^(de|es|fr|pt)$/;

const LANGUAGE_EVIDENCE = [
  ...PAYEE_PREPOSITIONS,
  ...CUES,
  'relativeDay',
  'weekday',
  'month',
  'ago',
  'currencyName',
] as const;

function inferDecimalMark(language: string, region: string): DecimalMark {
  if (DECIMAL_COMMA_REGIONS.includes(region)) return ',';
  return DECIMAL_COMMA_LANGUAGES.test(language) && !DECIMAL_POINT_REGIONS.test(region) ? ',' : '.';
}

function inferDateOrder(language: string, region: string): DateOrder {
  if (MONTH_FIRST_REGIONS.test(region) || (language === 'en' && ['', 'CA'].includes(region))) return 'monthFirst';
  return YEAR_FIRST_REGIONS.test(region) ? 'yearFirst' : 'dayFirst';
}

function countEvidence(tokens: Token[]): number {
  return tokens.filter((token) => hasTerm(token, LANGUAGE_EVIDENCE)).length;
}

/** Uses the vocabulary of `languageCode`, or the English one if that explains more of `text`. */
function tokenizeInLanguage(text: string, languageCode: string): { tokens: Token[]; lexicon: Lexicon } {
  const language = LANGUAGES.find((candidate) => candidate === languageCode) ?? 'en';
  const lexicon = getLexicon(language);
  const local = { tokens: tokenizePhrase(text, lexicon), lexicon };
  if (language === 'en') return local;
  const english = tokenizeInLanguage(text, 'en');
  return countEvidence(english.tokens) > countEvidence(local.tokens) ? english : local;
}

export function preparePhrase({ locale, ...input }: PhraseInput): { tokens: Token[]; context: PhraseContext } {
  const [language = '', ...subtags] = locale.toLowerCase().split(/[-_]/);
  const region = subtags.find((subtag) => subtag.length === 2)?.toUpperCase() ?? '';
  const { tokens, lexicon } = tokenizeInLanguage(input.text, language);
  const context = {
    ...input,
    region,
    decimalMark: input.decimalMark ?? inferDecimalMark(language, region),
    dateOrder: input.dateOrder ?? inferDateOrder(language, region),
    capitalizesNouns: lexicon.capitalizesNouns ?? false,
  };
  return { tokens, context };
}
