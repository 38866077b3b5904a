import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Header, Stack, SummaryCard } from '../../components';
import { getBudgetMonth } from '../../domain/budgets/budgetMonth';
import { getMonthRange } from '../../domain/dates/months';
import { NO_CATEGORY_ID } from '../../domain/transactions/effects';
import { useFormatter } from '../../hooks/useFormatter';
import { useLookups } from '../../hooks/useLookups';
import { useQuery } from '../../hooks/useQuery';
import type { ScreenProps } from '../../navigation/routeParams';
import { TransactionList } from '../ledger/TransactionList';
import { RecordConflictBanner } from '../sync/RecordConflictBanner';
import { BudgetCard } from './BudgetCard';
import { BudgetSummaryCard } from './BudgetSummaryCard';

export function BudgetDetailScreen({ navigation, route }: ScreenProps<'BudgetDetail'>): ReactElement {
  const { categoryId, month } = route.params;
  const { t } = useTranslation();
  const { formatMonth } = useFormatter();
  const { getCategoryLabel, homeCurrency, monthStartDay } = useLookups();
  const { lines, progress, unbudgeted } = useQuery(getBudgetMonth, month);
  const line = lines.find((candidate) => candidate.categoryId === categoryId);
  const spending = line ?? unbudgeted.find((candidate) => candidate.categoryId === categoryId);

  const summary = (
    <Stack>
      {line?.balance ? (
        <BudgetSummaryCard month={month} progress={progress} remainingMinor={line.balance.remainingMinor} />
      ) : (
        <SummaryCard
          label={t('ledger.spentIn', { month: formatMonth(month, monthStartDay, 'name') })}
          minorUnits={spending?.spentMinor ?? 0}
          currency={homeCurrency}
        />
      )}
      {line && <RecordConflictBanner kind="budget" id={line.budget.id} />}
      {line && <BudgetCard line={line} progress={progress} />}
      {categoryId !== NO_CATEGORY_ID && (
        <Button
          variant="tinted"
          icon={line ? 'create-outline' : 'add'}
          label={t(line ? 'budgets.edit' : 'budgets.empty.action')}
          onPress={() => navigation.navigate('EditBudget', { categoryId, month })}
        />
      )}
    </Stack>
  );
  return (
    <TransactionList
      filter={{ categoryIds: [categoryId], flow: 'spending', ...getMonthRange(month, monthStartDay) }}
      header={<Header title={getCategoryLabel(categoryId).name} />}
      listHeader={summary}
      emptyState={
        <EmptyState icon="receipt" title={t('budgets.noSpending.title')} message={t('budgets.noSpending.message')} />
      }
    />
  );
}
