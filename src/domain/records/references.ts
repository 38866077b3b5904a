import type { LedgerRecord, RecordKind, Transaction } from './schemas';

export function getRecordKey({ kind, id }: { kind: RecordKind; id: string }): string {
  return `${kind}/${id}`;
}

export function findReceiptPath(kind: RecordKind, record: LedgerRecord | undefined): string | undefined {
  return kind === 'transaction' ? (record as Transaction | undefined)?.receiptPath : undefined;
}

/** Returns the keys of the accounts and categories that `record` names. */
export function listReferencedKeys(kind: RecordKind, record: LedgerRecord): string[] {
  const { accountId, categoryId } = record as Partial<Transaction>;
  const { transfer, splits = [] }: Partial<Transaction> = kind === 'transaction' ? (record as Transaction) : {};
  const accountIds = [accountId, transfer?.accountId];
  const categoryIds = [categoryId, ...splits.map((split) => split.categoryId)];
  return [
    ...accountIds.flatMap((id) => (id ? getRecordKey({ kind: 'account', id }) : [])),
    ...categoryIds.flatMap((id) => (id ? getRecordKey({ kind: 'category', id }) : [])),
  ];
}
