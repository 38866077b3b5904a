import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Chip, Footnote, LargeAmount, Row, RowCard, SectionHeader, Stack, Text } from '../../components';
import { LineChart } from '../../components/charts';
import { type AccountBalance, sumBalances } from '../../domain/accounts/balances';
import { TREND_MONTH_COUNT } from '../../domain/reports/netWorth';
import { MONTHS_BY_UNIT } from '../../domain/reports/periods';
import { useFormatter } from '../../hooks/useFormatter';
import { useLookups } from '../../hooks/useLookups';
import { AccountRow } from '../accounts/AccountRow';
import { useNetWorthChart } from './useNetWorthChart';
import { useReportLabels } from './useReportLabels';

const CHART_HEIGHT = 148;
const MONTH_COUNTS = [TREND_MONTH_COUNT, 3 * MONTHS_BY_UNIT.year, Infinity];

function BalanceSection({ title, balances }: { title: string; balances: AccountBalance[] }): ReactElement | null {
  const { formatHomeMoney } = useReportLabels();
  if (balances.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} detail={formatHomeMoney(sumBalances(balances).homeMinor)} />
      <RowCard>
        {balances.map((balance) => (
          <AccountRow key={balance.accountId} balance={balance} />
        ))}
      </RowCard>
    </>
  );
}

export function NetWorthReport(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { formatHomeMoney } = useReportLabels();
  const { homeCurrency } = useLookups();
  const [maxMonthCount, setMaxMonthCount] = useState(TREND_MONTH_COUNT);
  const { first, latest, selected, trendText, chartProps } = useNetWorthChart(maxMonthCount);
  const balances = [...selected.balances].sort((left, right) => (right.homeMinor ?? 0) - (left.homeMinor ?? 0));
  const changeText = t('reports.netWorth.since', {
    amount: formatHomeMoney(selected.homeMinor - first.homeMinor, { sign: 'always' }),
    date: formatDate(first.date, 'medium'),
  });

  return (
    <>
      <Card gap="xs">
        <Stack gap="none">
          <Text variant="label">{formatDate(selected.date, selected === latest ? 'relative' : 'long')}</Text>
          <LargeAmount minorUnits={selected.homeMinor} currency={homeCurrency} />
          <Text variant="secondary">{selected === latest ? trendText : changeText}</Text>
        </Stack>
        <LineChart {...chartProps} height={CHART_HEIGHT} color="accent" />
        <Row aria-hidden justify="space-between">
          {[first, latest].map(({ date }) => (
            <Text key={date} variant="caption" color="secondaryText">
              {formatDate(date, 'medium')}
            </Text>
          ))}
        </Row>
        <Row wraps justify="center">
          {MONTH_COUNTS.map((monthCount) => (
            <Chip
              key={monthCount}
              tone="neutral"
              label={
                monthCount === Infinity
                  ? t('reports.netWorth.allTime')
                  : t('reports.netWorth.years', { count: monthCount / MONTHS_BY_UNIT.year })
              }
              isSelected={monthCount === maxMonthCount}
              onPress={() => setMaxMonthCount(monthCount)}
            />
          ))}
        </Row>
      </Card>
      {selected.pendingCount > 0 && (
        <Footnote
          tone="warning"
          icon="time-outline"
          text={t('ledger.awaitingRate', { count: selected.pendingCount })}
        />
      )}
      <BalanceSection
        title={t('reports.netWorth.assets')}
        balances={balances.filter(({ amountMinor }) => amountMinor > 0)}
      />
      <BalanceSection
        title={t('reports.netWorth.debts')}
        balances={balances.filter(({ amountMinor }) => amountMinor < 0).reverse()}
      />
      {balances.some(({ amountMinor, currency }) => amountMinor !== 0 && currency !== homeCurrency) && (
        <Footnote text={t('reports.netWorth.foreignNote')} />
      )}
    </>
  );
}
