import type { DateRange } from '../dates/calendar';
import type { TransactionType } from '../transactions/effects';
import type { StatementOptions, StatementSource } from './types';

/** One side of a transaction, which a statement's row may turn out to be. */
export interface LedgerEntry {
  transactionId: string;
  accountId: string;
  date: string;
  /** In the account's currency. */
  amountMinor: number;
  payee: string;
  type: TransactionType;
  /** It has no splits and pays no bill, so that becoming a transfer would lose neither. */
  isPlain: boolean;
}

/** How the user wants one kind of file read. */
export interface ReadingChoices extends Pick<StatementOptions, 'answers' | 'layout'> {
  /** Negates every amount after the file has been interpreted. */
  isSignReversed?: boolean;
}

export interface StatementProfile {
  /** The profile applies only to files with the same `getFileSignature`. */
  fileSignature: string;
  choices: ReadingChoices;
}

export interface Statements {
  /** Decodes and tokenises a file. @throws AppError with a `statements` code. */
  readSource(bytes: Uint8Array): Promise<StatementSource>;
  /** Leaves out the entries that await a rate. */
  listEntries(range: DateRange): LedgerEntry[];
  /** Resolves to the `importId` of every transaction by its id, with the empty string for none. */
  listImportIds(): Promise<Map<string, string>>;
  /** Resolves to the choices of the account's last import on this device. */
  findProfile(accountId: string): Promise<StatementProfile | undefined>;
  saveProfile(accountId: string, profile: StatementProfile): Promise<void>;
}

export interface StatementServices {
  statements: Statements;
}
