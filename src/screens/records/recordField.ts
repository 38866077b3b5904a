import { toMinorUnits } from '../../domain/money/amounts';
import type { RecordDisplay } from './useRecordDisplay';

export interface RecordField {
  /** Identifies the field across versions of a record. */
  key: string;
  label: string;
  /** Undefined if the record leaves the field out. */
  text: string | undefined;
  /** What `text` stands for. Two values may share a text, as hidden amounts do. */
  value: unknown;
}

/** `formatValue` is called only for a value that is defined. */
export function buildField<Value>(
  key: string,
  label: string,
  value: Value | undefined,
  formatValue: (value: Value) => string = String,
): RecordField {
  return { key, label, value, text: value === undefined ? undefined : formatValue(value) || undefined };
}

export function formatAmount(
  { formatter }: RecordDisplay,
  { amount, currency }: { amount: string; currency: string },
  sign: 'negative' | 'always' | 'never' = 'negative',
): string {
  return formatter.formatMoney(toMinorUnits(amount, currency), currency, { sign });
}
