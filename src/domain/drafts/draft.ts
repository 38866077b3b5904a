import type { BillOccurrence } from '../bills/recurrence';
import type { ErrorCode, ErrorDetails } from '../errors';
import type { Observable } from '../observable';
import type { TransactionFormValues } from '../transactions/transactionForm';

/** What a reader found. `amount` is a signed decimal string. */
export interface ParsedFields {
  amount?: string;
  currency?: string;
  payee?: string;
  date?: string;
  note?: string;
  isRefund?: boolean;
}

export type ReaderName = 'hosted' | 'agent';

/** A transaction that the user has not confirmed. It stays on the device and is never committed. */
export interface Draft {
  id: string;
  input: 'manual' | 'photo' | 'text' | 'voice';
  rawText?: string;
  /** `FileSystem` path of a JPEG that is ready to be committed as the receipt. */
  imagePath?: string;
  audioPath?: string;
  parsed: ParsedFields;
  /** The fields that the user set. They are kept apart from `parsed`, so no reader can overwrite them. */
  edits: Partial<TransactionFormValues>;
  status: 'queued' | 'reading' | 'ready' | 'failed';
  error?: { code: ErrorCode; details: ErrorDetails };
  /** The reader that the user chose for this draft in place of the active one. */
  reader?: ReaderName;
  bill?: BillOccurrence;
  /** The local date of capture, to which words such as "yesterday" refer. */
  captureDate: string;
  createdAt: string;
  updatedAt: string;
}

/** `drafts` is ordered newest first. */
export interface DraftStore extends Observable<{ drafts: readonly Draft[] }> {
  findDraft(id: string): Draft | undefined;
  putDraft(draft: Draft): void;
  removeDraft(id: string): void;
}
