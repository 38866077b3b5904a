// The ledger's file format. The order of each schema's keys is the order in which they are written.
import { z } from 'zod';

import { MAX_MONTH_START_DAY } from '../dates/months';
import { Decimal } from '../money/amounts';
import {
  amountField,
  convertedAmountField,
  currencyField,
  dateField,
  idField,
  monthField,
  rateField,
  timestampField,
} from './fields';

export const FORMAT_VERSION = 1;
export const MAX_REMIND_DAYS_BEFORE = 14;
export const MAX_SPLIT_COUNT = 100;
export const ACCOUNT_TYPES = ['cash', 'bank', 'card', 'savings'] as const;
export const BILL_REPEATS = ['none', 'weekly', 'monthly', 'yearly'] as const;

const splitSchema = z.object({ categoryId: idField.nullish(), amount: amountField, note: z.string().nullish() });

function hasBalancedSplits({ amount, splits }: { amount: string; splits?: Split[] }): boolean {
  if (!splits?.length) return true;
  const total = Decimal.sum(...splits.map((split) => split.amount));
  return total.equals(amount) && !total.isZero();
}

const transactionSchema = z
  .object({
    id: idField,
    kind: z.enum(['refund', 'transfer', 'adjustment']).optional(),
    date: dateField,
    payee: z.string(),
    amount: amountField,
    currency: currencyField,
    accountId: idField,
    accountAmount: amountField.optional(),
    isAccountAmountEstimated: z.boolean().optional(),
    transfer: z.object({ accountId: idField, amount: amountField, currency: currencyField.optional() }).optional(),
    categoryId: idField.optional(),
    splits: z.array(splitSchema).max(MAX_SPLIT_COUNT, { abort: true }).optional(),
    tags: z.array(z.string()).optional(),
    note: z.string().optional(),
    receiptPath: z
      .string()
      .regex(/^receipts\/[A-Za-z0-9][\w.-]*$/)
      .optional(),
    homeAmount: convertedAmountField.nullable(),
    homeCurrency: currencyField.optional(),
    rate: rateField.optional(),
    rateDate: dateField.optional(),
    rateSource: z.string().optional(),
    isRateProvisional: z.boolean().optional(),
    bill: z.object({ id: idField, dueDate: dateField }).optional(),
    importId: z.string().optional(),
    source: z.enum(['manual', 'photo', 'text', 'voice', 'import']),
    createdBy: z.string().optional(),
    createdAt: timestampField,
    updatedAt: timestampField,
  })
  .refine(hasBalancedSplits, { path: ['splits'] })
  .refine(({ kind, transfer }) => (kind === 'transfer') === (transfer !== undefined), { path: ['transfer'] });

const accountSchema = z.object({
  id: idField,
  name: z.string(),
  type: z.enum(ACCOUNT_TYPES),
  currency: currencyField,
  openingBalance: amountField,
  openingDate: dateField.optional(),
  archived: z.boolean(),
});

const categorySchema = z.object({
  id: idField,
  name: z.string(),
  color: z.string(),
  icon: z.string().optional(),
  kind: z.enum(['expense', 'income']).optional(),
  archived: z.boolean().optional(),
});

const budgetSchema = z.object({
  id: idField,
  categoryId: idField,
  monthlyLimit: amountField,
  currency: currencyField.optional(),
  startMonth: monthField,
  endMonth: monthField.optional(),
  isRolloverEnabled: z.boolean().optional(),
});

const billSchema = z.object({
  id: idField,
  payee: z.string(),
  amount: amountField,
  currency: currencyField,
  dueDate: dateField,
  anchorDate: dateField.optional(),
  repeat: z.enum(BILL_REPEATS),
  remindDaysBefore: z.int().min(0).max(MAX_REMIND_DAYS_BEFORE),
  accountId: idField.optional(),
  categoryId: idField.optional(),
  isPaid: z.boolean().optional(),
});

const settingsSchema = z.object({
  formatVersion: z.int().min(1),
  homeCurrency: currencyField,
  monthStartDay: z.int().min(1).max(MAX_MONTH_START_DAY).optional(),
});

export const RECORD_SCHEMAS = {
  transaction: transactionSchema,
  account: accountSchema,
  category: categorySchema,
  budget: budgetSchema,
  bill: billSchema,
  settings: settingsSchema,
};

export type RecordKind = keyof typeof RECORD_SCHEMAS;

/** At run time a record also carries its file's unknown fields, so an edit must spread the previous version. */
export type RecordByKind = { [Kind in RecordKind]: z.infer<(typeof RECORD_SCHEMAS)[Kind]> };
export type LedgerRecord = RecordByKind[RecordKind];

export type Split = z.infer<typeof splitSchema>;
export type Transaction = RecordByKind['transaction'];
export type Account = RecordByKind['account'];
export type Category = RecordByKind['category'];
export type Budget = RecordByKind['budget'];
export type Bill = RecordByKind['bill'];
export type LedgerSettings = RecordByKind['settings'];
