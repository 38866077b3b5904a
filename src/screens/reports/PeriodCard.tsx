import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, type BadgeProps, Card, Chip, LargeAmount, Row, Stack, Touchable } from '../../components';
import { BarChart } from '../../components/charts';
import type { MoneyOptions } from '../../domain/money/formatMoney';
import type { PeriodReport } from '../../domain/reports/periodReport';
import type { PeriodSelection } from '../../domain/reports/periods';
import { useLookups } from '../../hooks/useLookups';
import type { ChartSeries } from './chartSeries';
import { PeriodSelector } from './PeriodSelector';
import { useOpenTransactions } from './useOpenTransactions';
import { useReportLabels } from './useReportLabels';

export interface PeriodReportProps {
  report: PeriodReport;
  onSelect(selection: PeriodSelection): void;
}

interface PeriodCardProps extends PeriodReportProps {
  headline: Pick<MoneyOptions, 'sign'> & { label: string; minorUnits: number; badge?: BadgeProps; onPress(): void };
  series: readonly ChartSeries[];
  /** Shown under the chart. */
  children?: ReactNode;
}

/** The selected period's main figure, above a chart of its neighbours in which a touch selects a period. */
export function PeriodCard({ report, onSelect, headline, series, children }: PeriodCardProps): ReactElement {
  const { period, pendingCount } = report;
  const { label, minorUnits, sign, badge, onPress } = headline;
  const { t } = useTranslation();
  const { formatHomeMoney, getAxisLabel, getPeriodName } = useReportLabels();
  const { homeCurrency } = useLookups();
  const openTransactions = useOpenTransactions();
  const pendingLabel = t('ledger.awaitingRate', { count: pendingCount });

  const columns = report.series.map((totals) => ({
    label: getAxisLabel(totals.period),
    accessibilityLabel: [
      getPeriodName(totals.period),
      ...series.map(({ labelKey, field }) => `${t(labelKey)} ${formatHomeMoney(totals[field])}`),
    ].join(', '),
    values: series.map(({ field }) => totals[field]),
    isSelected: totals.period.startMonth === period.startMonth,
    onPress: () => onSelect(totals.period),
  }));

  return (
    <Card gap="sm">
      <Stack gap="none">
        <PeriodSelector period={period} onSelect={onSelect} />
        <Touchable
          label={[label, formatHomeMoney(minorUnits), badge?.label].filter(Boolean).join(', ')}
          onPress={onPress}
        >
          <Row wraps justify="space-between">
            <LargeAmount minorUnits={minorUnits} currency={homeCurrency} sign={sign} />
            {badge && <Badge {...badge} />}
          </Row>
        </Touchable>
      </Stack>
      <BarChart columns={columns} seriesColors={series.map(({ color }) => color)} />
      {pendingCount > 0 && (
        <Row>
          <Chip
            tone="warning"
            icon="time-outline"
            label={pendingLabel}
            onPress={() =>
              openTransactions([pendingLabel], {
                ...period.range,
                isRatePending: true,
                types: ['expense', 'income', 'refund'],
              })
            }
          />
        </Row>
      )}
      {children}
    </Card>
  );
}
