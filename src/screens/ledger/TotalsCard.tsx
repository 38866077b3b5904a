import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SummaryCard } from '../../components';
import type { TransactionFilter } from '../../domain/transactions/queries';
import { useFormatter } from '../../hooks/useFormatter';
import { useLookups } from '../../hooks/useLookups';
import { useTotals } from '../../hooks/useTotals';

interface TotalsCardProps {
  filter: TransactionFilter;
  /** Without it, a filter that matches only income leads with the income. */
  spentLabel?: string;
}

export function TotalsCard({ filter, spentLabel }: TotalsCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { homeCurrency } = useLookups();
  const { spentMinor, incomeMinor, pendingCount } = useTotals(filter);
  const isIncomeOnly = !spentLabel && spentMinor === 0 && incomeMinor !== 0;
  const hasIncomeDetail = !isIncomeOnly && (!!spentLabel || incomeMinor !== 0);

  return (
    <SummaryCard
      label={isIncomeOnly ? t('ledger.moneyIn') : (spentLabel ?? t('ledger.spent'))}
      minorUnits={isIncomeOnly ? incomeMinor : spentMinor}
      currency={homeCurrency}
      detailLabel={hasIncomeDetail ? t('ledger.moneyIn') : undefined}
      detailValue={hasIncomeDetail ? formatMoney(incomeMinor, homeCurrency, { sign: 'always' }) : undefined}
      pendingCount={pendingCount}
    />
  );
}
