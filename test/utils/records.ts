import { randomUUID } from 'node:crypto';

import { fileDraft } from '../../src/domain/drafts/fileDraft';
import { buildDraft } from '../../src/domain/drafts/manageDrafts';
import { getRecord, putRecord } from '../../src/domain/ledger/changes';
import { getConversionContext } from '../../src/domain/rates/convertTransaction';
import type { Account, Bill, RecordByKind, RecordKind, Transaction } from '../../src/domain/records/schemas';
import type { Services } from '../../src/domain/services';
import { updateTransaction } from '../../src/domain/transactions/editTransactions';
import {
  parseTransactionForm,
  toFormValues,
  type TransactionFields,
  type TransactionFormValues,
} from '../../src/domain/transactions/transactionForm';

export function buildTransactionRecord(fields: Partial<Transaction> = {}): Transaction {
  return {
    id: randomUUID(),
    date: '2027-01-19',
    payee: 'Corner Shop',
    amount: '-40.00',
    currency: 'GBP',
    accountId: 'cash',
    homeAmount: null,
    source: 'manual',
    createdAt: '2027-01-19T10:00:00.000Z',
    updatedAt: '2027-01-19T10:00:00.000Z',
    ...fields,
  };
}

export function buildAccount(fields: Partial<Account> = {}): Account {
  return {
    id: randomUUID(),
    name: 'Joint',
    type: 'bank',
    currency: 'GBP',
    openingBalance: '0',
    archived: false,
    ...fields,
  };
}

export function buildBill(fields: Partial<Bill> = {}): Bill {
  return {
    id: randomUUID(),
    payee: 'Valley Water',
    amount: '34.50',
    currency: 'GBP',
    dueDate: '2027-01-22',
    repeat: 'monthly',
    remindDaysBefore: 3,
    ...fields,
  };
}

export function getCashAccountId({ ledger }: Services): string {
  return ledger.listRecords('account').find(({ type }) => type === 'cash')!.id;
}

/** Commits `records` as they are. */
export function commitRecords<Kind extends RecordKind>(
  { ledger }: Services,
  kind: Kind,
  ...records: RecordByKind[Kind][]
) {
  return ledger.commitChanges(() => ({
    message: `Put ${kind}`,
    records: records.map((record) => putRecord(kind, record)),
  }));
}

/** Files a transaction as the form does: by default 40.00 GBP spent today at Corner Shop from Cash. */
export async function fileTransaction(
  services: Services,
  fields: Partial<TransactionFields> = {},
): Promise<Transaction> {
  const draft = buildDraft(services, { input: 'manual' });
  const defaults = { date: draft.captureDate, payee: 'Corner Shop', amount: '-40.00', currency: 'GBP' };
  await fileDraft(services, {
    draft,
    fields: { ...defaults, ...fields, accountId: fields.accountId ?? getCashAccountId(services) },
  });
  return getRecord(services.ledger, 'transaction', draft.id);
}

/** Opens `original` in the form, changes some of its values and saves it. */
export function submitEdit(services: Services, original: Transaction, changes: Partial<TransactionFormValues>) {
  const context = { ...getConversionContext(services), decimalMark: '.' as const, original };
  return updateTransaction(services, {
    original,
    fields: parseTransactionForm({ ...toFormValues(original, '.'), ...changes }, context),
  });
}
