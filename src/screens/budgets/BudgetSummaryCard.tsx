import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SummaryCard } from '../../components';
import { type BudgetMonth, getCurrentMonth, getDailyAllowance } from '../../domain/budgets/budgetMonth';
import { useFormatter } from '../../hooks/useFormatter';
import { useLookups } from '../../hooks/useLookups';
import { useQuery } from '../../hooks/useQuery';

interface BudgetSummaryCardProps extends Pick<BudgetMonth, 'progress' | 'remainingMinor'> {
  month: string;
  pendingCount?: number;
}

export function BudgetSummaryCard({
  month,
  progress,
  remainingMinor,
  pendingCount,
}: BudgetSummaryCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { homeCurrency } = useLookups();
  const isPast = month < useQuery(getCurrentMonth);
  const remainingLabel = t(isPast ? 'budgets.summary.leftOver' : 'budgets.summary.left');
  const allowanceMinor = progress ? getDailyAllowance(remainingMinor, progress) : 0;
  return (
    <SummaryCard
      label={remainingMinor < 0 ? t('budgets.summary.over') : remainingLabel}
      minorUnits={Math.abs(remainingMinor)}
      currency={homeCurrency}
      detailLabel={progress && t('budgets.summary.daysToGo', { count: progress.remainingDayCount })}
      detailValue={
        allowanceMinor > 0
          ? t('budgets.summary.perDay', { amount: formatMoney(allowanceMinor, homeCurrency) })
          : undefined
      }
      pendingCount={pendingCount}
    />
  );
}
