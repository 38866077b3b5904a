import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionHeader } from '../../components';
import { getMonthRange } from '../../domain/dates/months';
import { narrowFilter, type TransactionFilter, type TransactionListItem } from '../../domain/transactions/queries';
import { useFormatter } from '../../hooks/useFormatter';
import { useLookups } from '../../hooks/useLookups';
import { useTotals } from '../../hooks/useTotals';
import { useTransactionPages } from '../../hooks/useTransactionPages';
import { useMissingRateLabel } from '../rates/useMissingRateLabel';
import { useConflictIds } from '../sync/conflicts/useConflictIds';
import { type ListFrameProps, MonthGroupList } from './MonthGroupList';
import { type RowAmount, TransactionRow } from './TransactionRow';

function MonthHeader({ month, filter }: { month: string; filter: TransactionFilter }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatMonth } = useFormatter();
  const { homeCurrency, monthStartDay } = useLookups();
  const { spentMinor, incomeMinor, pendingCount } = useTotals(
    narrowFilter(filter, getMonthRange(month, monthStartDay)),
  );
  const details = [
    t('ledger.net', { amount: formatMoney(incomeMinor - spentMinor, homeCurrency, { sign: 'always' }) }),
  ];
  if (pendingCount > 0) details.push(t('ledger.awaitingRate', { count: pendingCount }));
  return <SectionHeader isListItem title={formatMonth(month, monthStartDay, 'heading')} detail={details.join(' · ')} />;
}

/** Lists the transactions that match `filter`, with each month's net in the home currency. */
export function TransactionList({
  filter,
  ...frameProps
}: ListFrameProps & { filter: TransactionFilter }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const lookups = useLookups();
  const getMissingRateLabel = useMissingRateLabel();
  const conflictIds = useConflictIds();
  const { homeCurrency } = lookups;

  function getRowAmount(transaction: TransactionListItem): RowAmount {
    const { amountMinor, currency, homeMinor, matchedHomeMinor } = transaction;
    const sign = transaction.type === 'transfer' ? 'never' : 'always';
    const amount: RowAmount = { minorUnits: amountMinor, currency, sign };
    if (homeMinor === null || matchedHomeMinor === null)
      return { ...amount, note: getMissingRateLabel(transaction), isNoteWarning: true };
    if (matchedHomeMinor !== homeMinor) {
      const note = t('ledger.partOf', { amount: formatMoney(amountMinor, currency, { sign: 'never' }) });
      return { minorUnits: matchedHomeMinor, currency: homeCurrency, sign, note };
    }
    return currency === homeCurrency ? amount : { ...amount, note: formatMoney(homeMinor, homeCurrency, { sign }) };
  }

  return (
    <MonthGroupList
      {...frameProps}
      pages={useTransactionPages(filter)}
      renderMonthHeader={(month) => <MonthHeader month={month} filter={filter} />}
      renderRow={(transaction) => (
        <TransactionRow
          transaction={transaction}
          lookups={lookups}
          hasConflict={conflictIds.includes(transaction.id)}
          {...getRowAmount(transaction)}
        />
      )}
    />
  );
}
