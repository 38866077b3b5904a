import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Chip,
  EmptyState,
  Footnote,
  IconButton,
  LargeHeader,
  ListRow,
  MonthStepper,
  Row,
  RowCard,
  Screen,
  SectionHeader,
} from '../../components';
import { getBudgetMonth, getCurrentMonth } from '../../domain/budgets/budgetMonth';
import type { CategorySpending } from '../../domain/budgets/services';
import { sumItems } from '../../domain/collections';
import { useFormatter } from '../../hooks/useFormatter';
import { useLookups } from '../../hooks/useLookups';
import { useQuery } from '../../hooks/useQuery';
import { SettingsButton } from '../settings/SettingsButton';
import { BudgetCard } from './BudgetCard';
import { BudgetSummaryCard } from './BudgetSummaryCard';

interface UnbudgetedSectionProps {
  rows: CategorySpending[];
  onOpenCategory(categoryId: string): void;
}

function UnbudgetedSection({ rows, onOpenCategory }: UnbudgetedSectionProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { getCategoryLabel, homeCurrency } = useLookups();
  const totalMinor = sumItems(rows, ({ spentMinor }) => spentMinor);
  return (
    <>
      <SectionHeader title={t('budgets.unbudgeted')} detail={formatMoney(totalMinor, homeCurrency)} />
      <RowCard>
        {rows.map(({ categoryId, spentMinor, pendingCount }) => {
          const { name, icon, color } = getCategoryLabel(categoryId);
          return (
            <ListRow
              key={categoryId}
              tile={{ icon, color }}
              title={name}
              subtitle={pendingCount > 0 ? t('ledger.awaitingRate', { count: pendingCount }) : undefined}
              value={formatMoney(spentMinor, homeCurrency)}
              hasChevron
              onPress={() => onOpenCategory(categoryId)}
            />
          );
        })}
      </RowCard>
    </>
  );
}

export function BudgetsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { monthStartDay } = useLookups();
  const currentMonth = useQuery(getCurrentMonth);
  // Undefined follows the current month, also when a new one starts while the app is open.
  const [selectedMonth, setSelectedMonth] = useState<string>();
  const month = selectedMonth ?? currentMonth;
  const { lines, unbudgeted, ...summary } = useQuery(getBudgetMonth, month);

  const selectMonth = (newMonth: string): void => setSelectedMonth(newMonth === currentMonth ? undefined : newMonth);
  const openEditor = (): void => navigation.navigate('EditBudget', { month });
  const openCategory = (categoryId: string): void => navigation.navigate('BudgetDetail', { categoryId, month });

  const header = (
    <LargeHeader title={t('budgets.title')}>
      <IconButton icon="add" label={t('budgets.add')} onPress={openEditor} />
      <SettingsButton />
    </LargeHeader>
  );
  return (
    <Screen header={header}>
      <MonthStepper month={month} monthStartDay={monthStartDay} onChange={selectMonth} />
      {month !== currentMonth && (
        <Row justify="center">
          <Chip
            tone="accent"
            icon="today-outline"
            label={t('budgets.backToCurrent')}
            onPress={() => selectMonth(currentMonth)}
          />
        </Row>
      )}
      {lines.length === 0 ? (
        <EmptyState
          icon="pie-chart"
          title={t('budgets.empty.title')}
          message={t('budgets.empty.message')}
          action={{ label: t('budgets.empty.action'), onPress: openEditor }}
        />
      ) : (
        <BudgetSummaryCard month={month} {...summary} />
      )}
      {lines.map((line) => (
        <BudgetCard
          key={line.categoryId}
          line={line}
          progress={summary.progress}
          onPress={() => openCategory(line.categoryId)}
        />
      ))}
      {lines.length > 0 && summary.progress && (
        <Footnote icon="information-circle-outline" text={t('budgets.markerHint')} />
      )}
      {unbudgeted.length > 0 && <UnbudgetedSection rows={unbudgeted} onOpenCategory={openCategory} />}
    </Screen>
  );
}
