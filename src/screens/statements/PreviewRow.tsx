import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components';
import { toMinorUnits } from '../../domain/money/amounts';
import type { Category, Transaction } from '../../domain/records/schemas';
import { useFormatter } from '../../hooks/useFormatter';
import { useLookups } from '../../hooks/useLookups';

interface PreviewRowProps {
  transaction: Transaction;
  newCategories: readonly Category[];
}

export function PreviewRow({ transaction, newCategories }: PreviewRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatter();
  const { getCategoryLabel } = useLookups();
  const { amount, currency, date, payee, splits } = transaction;
  const { categoryId } = splits?.[0] ?? transaction;
  const { name, icon, color } = newCategories.find(({ id }) => id === categoryId) ?? getCategoryLabel(categoryId);
  const amountMinor = toMinorUnits(amount, currency);
  return (
    <ListRow
      tile={{ icon, color }}
      title={payee || t('statements.rows.noPayee')}
      subtitle={`${formatDate(date, 'medium')} · ${splits ? t('transactions.splitCount', { count: splits.length }) : name}`}
      value={formatMoney(amountMinor, currency, { sign: 'always' })}
      valueColor={amountMinor > 0 ? 'positive' : undefined}
    />
  );
}
