import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Footnote, Icon, ListRow, type ListRowProps, Row, RowCard, SectionHeader, Text } from '../../components';
import { computeNetMinor } from '../../domain/reports/percentages';
import { getPeriodTotals, listMonthsOfPeriod, type PeriodTotals } from '../../domain/reports/periodReport';
import type { Period } from '../../domain/reports/periods';
import { useQuery } from '../../hooks/useQuery';
import { HUES } from '../../theme';
import { CASH_FLOW_SERIES } from './chartSeries';
import { PeriodCard, type PeriodReportProps } from './PeriodCard';
import { useOpenTransactions } from './useOpenTransactions';
import { useReportLabels } from './useReportLabels';

function NetRow({
  totals,
  ...rowProps
}: { totals: PeriodTotals } & Pick<ListRowProps, 'tile' | 'title'>): ReactElement {
  const { formatHomeMoney, getPeriodName, getSavingsLabel } = useReportLabels();
  const openTransactions = useOpenTransactions();
  const netMinor = computeNetMinor(totals);
  return (
    <ListRow
      {...rowProps}
      subtitle={getSavingsLabel(totals)}
      lineCount={2}
      value={formatHomeMoney(netMinor, { sign: 'always' })}
      valueColor={netMinor > 0 ? 'positive' : undefined}
      onPress={() => openTransactions([getPeriodName(totals.period)], totals.period.range)}
    />
  );
}

function FlowRows({ totals }: { totals: PeriodTotals }): ReactElement {
  const { period, incomeMinor, spentMinor } = totals;
  const { t } = useTranslation();
  const { formatHomeMoney, getNetLabel, getPeriodName } = useReportLabels();
  const openTransactions = useOpenTransactions();
  return (
    <RowCard>
      <ListRow
        tile={{ icon: 'arrow-down', color: HUES.green }}
        title={t('ledger.moneyIn')}
        value={formatHomeMoney(incomeMinor)}
        onPress={() => openTransactions([getPeriodName(period)], { ...period.range, flow: 'income' })}
      />
      <ListRow
        tile={{ icon: 'arrow-up', color: HUES.orange }}
        title={t('ledger.spent')}
        value={formatHomeMoney(spentMinor)}
        onPress={() => openTransactions([getPeriodName(period)], { ...period.range, flow: 'spending' })}
      />
      <NetRow tile={{ icon: 'umbrella', color: HUES.purple }} title={getNetLabel(totals)} totals={totals} />
    </RowCard>
  );
}

function YearSection({ period }: { period: Period }): ReactElement {
  const { t } = useTranslation();
  const totals = useQuery(getPeriodTotals, { unit: 'year', startMonth: period.startMonth });
  const year = useReportLabels().getPeriodName(totals.period);
  return (
    <>
      <SectionHeader
        title={totals.period.isCurrent ? t('reports.period.yearToDate') : t('reports.period.wholeYear', { year })}
      />
      <FlowRows totals={totals} />
    </>
  );
}

function MonthsSection({ period }: { period: Period }): ReactElement | null {
  const { t } = useTranslation();
  const { getPeriodName } = useReportLabels();
  const months = useQuery(listMonthsOfPeriod, period);
  if (months.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('reports.cashFlow.byMonth')} />
      <RowCard>
        {months.map((totals) => (
          <NetRow key={totals.period.startMonth} title={getPeriodName(totals.period)} totals={totals} />
        ))}
      </RowCard>
    </>
  );
}

export function CashFlowReport({ report, onSelect }: PeriodReportProps): ReactElement {
  const { period, incomeMinor } = report;
  const { t } = useTranslation();
  const { getNetLabel, getPeriodName, getSavingsLabel } = useReportLabels();
  const openTransactions = useOpenTransactions();
  const netMinor = computeNetMinor(report);

  return (
    <>
      <PeriodCard
        report={report}
        onSelect={onSelect}
        headline={{
          label: getNetLabel(report),
          minorUnits: netMinor,
          sign: 'always',
          badge:
            incomeMinor > 0
              ? { label: getSavingsLabel(report), tone: netMinor < 0 ? 'warning' : 'positive' }
              : undefined,
          onPress: () => openTransactions([getPeriodName(period)], period.range),
        }}
        series={CASH_FLOW_SERIES}
      >
        <Row aria-hidden wraps gap="lg" justify="center">
          {CASH_FLOW_SERIES.map(({ labelKey, color }) => (
            <Row key={color} gap="xs">
              <Icon name="ellipse" size={10} color={color} />
              <Text variant="secondary">{t(labelKey)}</Text>
            </Row>
          ))}
        </Row>
      </PeriodCard>
      <FlowRows totals={report} />
      {period.unit === 'month' ? <YearSection period={period} /> : <MonthsSection period={period} />}
      <Footnote text={t('reports.cashFlow.note')} />
    </>
  );
}
