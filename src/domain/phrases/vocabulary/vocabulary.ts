/** Terms of one or more words, separated by commas. Case, accents and hyphens between letters are ignored. */
export type TermList = string;

/** Maps a value to the terms that stand for it. */
export type TermTable = Record<string, TermList>;

export interface VocabularyTerms {
  cardinal: TermTable;
  ordinal: TermTable;
  ordinalSuffix: TermList;
  /** A power of ten that is also a number alone: "hundred". */
  scale: TermTable;
  /** A power of ten that needs a number before it: "grand". */
  multiplier?: TermTable;
  /** Counts as 1 before a unit: "a dollar", "a week ago". */
  indefiniteArticle: TermList;
  numberConnector: TermList;
  minorConnector: TermList;
  decimalPoint: TermList;
  /** A number only before a scale or a multiplier: "half a grand". */
  fraction: TermTable;
  plusHalf?: TermList;

  /** Keyed by the candidate ISO 4217 codes, separated by spaces, with the default first. */
  currencyName: TermTable;
  /** Keyed like `currencyName`. */
  minorUnit: TermTable;
  banknote?: TermTable;
  /** Marks the preceding number as a quantity. */
  measure: TermList;
  totalMarker: TermList;
  unitPriceMarker: TermList;

  /** Keyed by the offset in days from the reference date. */
  relativeDay: TermTable;
  /** Monday is 1. */
  weekday: TermTable;
  month: TermTable;
  /** Keyed by `MM-DD`. */
  holiday?: TermTable;
  /** Keyed by length in days. */
  dayUnit: TermTable;
  /** Keyed by length in months. */
  monthUnit: TermTable;
  /** -1 for "last", 0 for "this" and 1 for "next". */
  dateModifier: TermTable;
  ago: TermList;
  datePreposition: TermList;
  /** Introduces a day of the month: "the 5th". */
  dayMarker: TermList;
  dateConnector?: TermList;
  dayPeriod: TermList;
  timePreposition: TermList;
  /** Makes a time of a number that has no `timeSuffix`. */
  hourMarker?: TermList;
  timeSuffix: TermList;

  venuePreposition: TermList;
  recipientPreposition: TermList;
  sourcePreposition?: TermList;
  /** Introduces a source ("de Marta") or an item ("de gasolina"), and is common inside names. */
  genitivePreposition?: TermList;
  locationPreposition?: TermList;
  itemPreposition: TermList;
  /** Introduces a companion, an agent or a means of payment. */
  detailPreposition: TermList;

  expenseCue: TermList;
  incomeCue: TermList;
  /** Implies income unless there is an `expenseCue`: "wages", but "paid wages". */
  incomeNoun: TermList;
  refundCue: TermList;
  /** A word that ends a name and implies no direction. */
  clauseWord?: TermList;
  paymentMethod: TermList;
  article: TermList;
  stopWord: TermList;
  /** A purchase that rarely starts a business name: "lunch". */
  purpose: TermList;
  /** A purchase that often starts a business name: "pizza". */
  product: TermList;
  /** When capitalized, it makes the previous word a name: "Sunday Market", "Breakfast Club". */
  venueNoun?: TermList;
  /** A name whose words would otherwise be read as a date or a preposition. */
  properName?: TermList;
}

export interface Vocabulary {
  terms: VocabularyTerms;
  /** Splits a written word into tokens. Its capture group is a token too. */
  compoundPattern?: RegExp;
  /** True if an initial capital is no evidence of a name. */
  capitalizesNouns?: boolean;
}

/** Assigns consecutive values to the term lists in `sequence`, which are separated by semicolons. */
export function enumerateTerms(sequence: string, firstValue = 1, step = 1): TermTable {
  return Object.fromEntries(sequence.split(';').map((terms, index) => [firstValue + index * step, terms.trim()]));
}
