import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldRow, ListRow, RowCard } from '../../components';
import { toMinorUnits } from '../../domain/money/amounts';
import type { Transaction } from '../../domain/records/schemas';
import { getTransactionType } from '../../domain/transactions/effects';
import { hasCategory } from '../../domain/transactions/transactionForm';
import { useFormatter } from '../../hooks/useFormatter';
import { useLookups } from '../../hooks/useLookups';
import { RecordHistoryRow } from '../activity/RecordHistoryRow';

interface CardProps {
  transaction: Transaction;
}

export function FieldsCard({ transaction }: CardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatter();
  const { findAccount, getAccountName, getCategoryLabel } = useLookups();
  const { amount, currency, note, splits, tags, transfer } = transaction;
  const [ownSide, otherSide] = amount.startsWith('-') ? (['from', 'to'] as const) : (['to', 'from'] as const);
  const transferAccount = findAccount(transfer?.accountId);
  const transferCurrency = transfer?.currency ?? transferAccount?.currency ?? currency;

  return (
    <RowCard>
      <FieldRow
        icon="calendar-outline"
        label={t('transactions.fields.date')}
        value={formatDate(transaction.date, 'long')}
      />
      <FieldRow
        icon="wallet-outline"
        label={t(`transactions.fields.${transfer ? ownSide : 'account'}`)}
        value={getAccountName(transaction.accountId)}
      />
      {transfer && (
        <FieldRow
          icon="arrow-forward-outline"
          label={t(`transactions.fields.${otherSide}`)}
          value={getAccountName(transfer.accountId)}
        />
      )}
      {transfer && transferAccount && transferCurrency !== currency && (
        <FieldRow
          icon="cash-outline"
          label={t('transactions.fields.transferAmount', { account: transferAccount.name })}
          value={formatMoney(toMinorUnits(transfer.amount, transferCurrency), transferCurrency, {
            sign: 'never',
          })}
        />
      )}
      {hasCategory(getTransactionType(transaction)) && !splits?.length && (
        <FieldRow
          icon="pricetag-outline"
          label={t('transactions.fields.category')}
          value={getCategoryLabel(transaction.categoryId).name}
        />
      )}
      {!!note && <FieldRow icon="create-outline" label={t('transactions.fields.note')} value={note} />}
      {!!tags?.length && (
        <FieldRow icon="bookmark-outline" label={t('transactions.fields.tags')} value={tags.join(', ')} />
      )}
    </RowCard>
  );
}

export function SplitsCard({ transaction: { splits, currency } }: CardProps): ReactElement | null {
  const { formatMoney } = useFormatter();
  const { getCategoryLabel } = useLookups();
  if (!splits?.length) return null;
  return (
    <RowCard>
      {splits.map(({ categoryId, amount, note }, index) => {
        const { name, icon, color } = getCategoryLabel(categoryId);
        return (
          <ListRow
            key={index}
            tile={{ icon, color }}
            title={name}
            subtitle={note ?? undefined}
            value={formatMoney(toMinorUnits(amount, currency), currency, { sign: 'always' })}
          />
        );
      })}
    </RowCard>
  );
}

export function OriginCard({ transaction: { id, source, createdAt, createdBy, bill } }: CardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatInstant } = useFormatter();
  return (
    <RowCard>
      {!!createdBy && <FieldRow icon="person-outline" label={t('transactions.addedBy')} value={createdBy} />}
      <FieldRow
        icon="add-circle-outline"
        label={t(`transactions.sources.${source}`)}
        value={formatInstant(createdAt)}
      />
      {bill && (
        <FieldRow icon="repeat-outline" label={t('transactions.paysBill')} value={formatDate(bill.dueDate, 'medium')} />
      )}
      <RecordHistoryRow kind="transaction" id={id} />
    </RowCard>
  );
}
