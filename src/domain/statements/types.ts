import type { DecimalMark } from '../money/parseAmount';

export type StatementFormat = 'csv' | 'ofx' | 'qif' | 'camt053';
export type DateOrder = 'dayFirst' | 'monthFirst' | 'yearFirst';
export type Direction = 'outflow' | 'inflow';
export type SignConvention = 'positiveIsInflow' | 'positiveIsOutflow';

export interface StatementSplit {
  amount: string;
  categoryName?: string;
  note?: string;
}

export interface StatementRow {
  /** One-based. Not unique: an OFX or CAMT file may hold several rows on one line. */
  lineNumber: number;
  date: string;
  /** Signed decimal string, outflow negative. Not rounded to the currency, and possibly zero. */
  amount: string;
  /** Empty when the file names nobody. */
  payee: string;
  note?: string;
  categoryName?: string;
  currency?: string;
  /** At least two, and they sum to `amount`. */
  splits?: StatementSplit[];
  /** The account as the file names it. One file may hold several. */
  accountName?: string;
}

export type SkipReason =
  | 'balance'
  | 'declined'
  | 'invalidAmount'
  | 'invalidDate'
  | 'misalignedColumns'
  | 'missingAmount'
  | 'missingDate'
  | 'notTransaction'
  | 'pending'
  | 'unsupportedType';

export interface SkippedRow {
  lineNumber: number;
  text: string;
  reason: SkipReason;
}

export interface StatementBalance {
  amount: string;
  date?: string;
}

/**
 * The user's answers, keyed by ambiguity code. They apply where the file leaves the question open, and `sign` also to
 * any file that states no directions.
 */
export interface StatementAnswers {
  dateOrder?: DateOrder;
  decimalMark?: DecimalMark;
  sign?: SignConvention;
  /** The direction of rows whose direction column holds an unrecognised word. */
  unknownDirection?: Direction;
  /** A column index. */
  amountColumn?: number;
  /** The index of the column that holds money going out, of two unlabelled ones. */
  debitColumn?: number;
}

export type AmbiguityCode = keyof StatementAnswers;

/** An open question. The rows were read with `choices[0]`; `answers[code]` closes it. */
export type Ambiguity = {
  [Code in AmbiguityCode]: {
    code: Code;
    choices: NonNullable<StatementAnswers[Code]>[];
    /** The line and the text of an example. */
    lineNumber: number;
    value: string;
  };
}[AmbiguityCode];

/** A property of the whole file, with the question to ask if `value` is only the likelier reading. */
export interface Resolution<Value> {
  value: Value;
  ambiguity?: Ambiguity;
}

export const COLUMN_ROLES = [
  'date',
  'amount',
  'debit',
  'credit',
  'direction',
  'fee',
  'balance',
  'payee',
  'payer',
  'note',
  'category',
  'currency',
  'account',
  'status',
] as const;

/** `payer`, where mapped, replaces `payee` on inflows. `amount`, where mapped, replaces `debit` and `credit`. */
export type ColumnRole = (typeof COLUMN_ROLES)[number];

/** The zero-based column index of each role. Plain JSON. */
export type ColumnMapping = Partial<Record<ColumnRole, number>>;

export interface StatementColumn {
  index: number;
  /** Empty when the file has no header. */
  header: string;
  samples: string[];
}

export interface CsvLayout {
  columns: StatementColumn[];
  mapping: ColumnMapping;
  /** Equal for files with the same columns. */
  signature: string;
}

export interface StatementOptions {
  /** The currency of the destination account. */
  currency?: string;
  answers?: StatementAnswers;
  /** An edited or remembered mapping. Ignored when `signature` is not that of the file. */
  layout?: Pick<CsvLayout, 'mapping' | 'signature'>;
}

export interface ParsedStatement {
  format: StatementFormat;
  /** In file order. Empty for a CSV file whose date or amount column has yet to be mapped. */
  rows: StatementRow[];
  skippedRows: SkippedRow[];
  ambiguities: Ambiguity[];
  /** Absent when the file holds several accounts or currencies. */
  closingBalance?: StatementBalance;
  /** CSV only. */
  layout?: CsvLayout;
}

export interface TableRow {
  lineNumber: number;
  cells: string[];
}

/** A transaction whose date and amounts are still spelled as in the file. */
export interface RawEntry extends StatementRow {
  /** Shown when the entry is skipped. */
  text: string;
  payer?: string;
  debit?: string;
  credit?: string;
  direction?: string;
  fee?: string;
  balance?: string;
  skipReason?: SkipReason;
}

export interface TableSource {
  format: 'csv';
  delimiter: string;
  /** Every row that is not empty. */
  rows: TableRow[];
}

export interface EntrySource {
  format: Exclude<StatementFormat, 'csv'>;
  entries: RawEntry[];
  closingBalance?: StatementBalance;
}

/** A decoded and tokenised file, which can be interpreted repeatedly with different options. */
export type StatementSource = TableSource | EntrySource;
