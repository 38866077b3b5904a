import type { Split, Transaction } from '../../domain/records/schemas';
import { USER_RATE_SOURCE } from '../../domain/records/userFields';
import { getTransactionType } from '../../domain/transactions/effects';
import { buildField, formatAmount, type RecordField } from './recordField';
import type { RecordDisplay } from './useRecordDisplay';

const RATE_DIGIT_COUNT = 12;

export function listTransactionFields(transaction: Transaction, display: RecordDisplay): RecordField[] {
  const { t, formatter, lookups } = display;
  const { accountId, amount, currency, transfer } = transaction;
  const chargedAmount = transaction.isAccountAmountEstimated ? undefined : transaction.accountAmount;
  const userRate = transaction.rateSource === USER_RATE_SOURCE ? transaction.rate : undefined;
  const getCategoryName = (id: string | null | undefined): string => lookups.getCategoryLabel(id).name;

  function formatAccountAmount(id: string | undefined, accountAmount: string): string {
    const accountCurrency = lookups.findAccount(id)?.currency ?? currency;
    return formatAmount(display, { amount: accountAmount, currency: accountCurrency }, 'never');
  }

  function formatSplit(split: Split): string {
    const splitAmount = formatAmount(display, { amount: split.amount, currency }, 'always');
    return [getCategoryName(split.categoryId), split.note, splitAmount].filter(Boolean).join(' · ');
  }

  return [
    buildField('amount', t('money.amount'), { amount, currency }, (money) => formatAmount(display, money, 'always')),
    buildField('type', t('transactions.fields.type'), getTransactionType(transaction), (type) =>
      t(`transactions.types.${type}`),
    ),
    buildField('payee', t('transactions.fields.payee'), transaction.payee),
    buildField('date', t('transactions.fields.date'), transaction.date, (date) => formatter.formatDate(date, 'medium')),
    buildField('account', t('transactions.fields.account'), accountId, lookups.getAccountName),
    buildField('chargedAmount', t('sync.records.chargedAmount'), chargedAmount, (value) =>
      formatAccountAmount(accountId, value),
    ),
    buildField('rate', t('sync.records.rate'), userRate, (rate) => formatter.formatDecimal(rate, RATE_DIGIT_COUNT)),
    buildField('transferAccount', t('sync.records.transferAccount'), transfer?.accountId, lookups.getAccountName),
    buildField('transferAmount', t('sync.records.transferAmount'), transfer?.amount, (value) =>
      formatAccountAmount(transfer?.accountId, value),
    ),
    buildField('category', t('transactions.fields.category'), transaction.categoryId, getCategoryName),
    buildField('splits', t('transactions.fields.splits'), transaction.splits, (splits) =>
      splits.map(formatSplit).join('\n'),
    ),
    buildField('tags', t('transactions.fields.tags'), transaction.tags, (tags) => tags.join(', ')),
    buildField('note', t('transactions.fields.note'), transaction.note),
    buildField('receipt', t('sync.records.receipt'), transaction.receiptPath, () => t('sync.records.attached')),
    buildField('bill', t('transactions.paysBill'), transaction.bill, ({ dueDate }) =>
      formatter.formatDate(dueDate, 'medium'),
    ),
  ];
}
