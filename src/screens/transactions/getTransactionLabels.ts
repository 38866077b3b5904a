import type { TFunction } from 'i18next';

import { toMinorUnits } from '../../domain/money/amounts';
import type { Transaction } from '../../domain/records/schemas';
import { getTransactionType } from '../../domain/transactions/effects';
import type { TransactionListItem } from '../../domain/transactions/queries';
import type { Lookups } from '../../hooks/useLookups';

type LabeledFields = Pick<
  TransactionListItem,
  'accountId' | 'categoryId' | 'payee' | 'splitCount' | 'transferAccountId' | 'type' | 'amountMinor'
>;

export interface TransactionLabels {
  title: string;
  details: string[];
  tile: { icon?: string; color?: string };
}

/** Converts a record to the fields that a list item already has. */
export function toLabeledFields(transaction: Transaction): LabeledFields {
  const { accountId, amount, categoryId, currency, payee, splits = [], transfer } = transaction;
  return {
    accountId,
    payee,
    amountMinor: toMinorUnits(amount, currency),
    categoryId: (splits[0] ? splits[0].categoryId : categoryId) ?? null,
    splitCount: splits.length,
    transferAccountId: transfer?.accountId ?? null,
    type: getTransactionType(transaction),
  };
}

export function getTransactionLabels(transaction: LabeledFields, lookups: Lookups, t: TFunction): TransactionLabels {
  const { type, payee, transferAccountId, splitCount } = transaction;
  const accountName = lookups.getAccountName(transaction.accountId);
  const typeName = t(`transactions.types.${type}`);
  if (transferAccountId) {
    const names = [accountName, lookups.getAccountName(transferAccountId)];
    const title = (transaction.amountMinor > 0 ? names.reverse() : names).join(' → ');
    return { title, details: [payee || typeName], tile: { icon: 'swap-horizontal' } };
  }
  if (type === 'adjustment') {
    return {
      title: payee || t('transactions.balanceAdjustment'),
      details: [accountName],
      tile: { icon: 'git-compare' },
    };
  }
  const { name, icon, color } = lookups.getCategoryLabel(transaction.categoryId);
  const categoryName = splitCount > 1 ? t('transactions.splitCount', { count: splitCount }) : name;
  const details = [...(type === 'refund' ? [typeName] : []), categoryName, accountName];
  return { title: payee || (transaction.categoryId ? name : typeName), details, tile: { icon, color } };
}
