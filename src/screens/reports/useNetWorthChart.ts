import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getNetWorthHistory, type NetWorthHistory, type NetWorthPoint } from '../../domain/reports/netWorth';
import { useFormatter } from '../../hooks/useFormatter';
import { useQuery } from '../../hooks/useQuery';
import { useReportLabels } from './useReportLabels';

interface NetWorthChart extends NetWorthHistory {
  /** The point that the user touched, or else the latest. */
  selected: NetWorthPoint;
  /** "Up £3,120 in 12 months". */
  trendText: string;
  /** Spread these on a `LineChart`. */
  chartProps: {
    label: string;
    valueText: string;
    values: number[];
    selectedIndex: number;
    onSelect(index: number): void;
  };
}

function getTrendName(changeMinor: number): 'up' | 'down' | 'unchanged' {
  if (changeMinor === 0) return 'unchanged';
  return changeMinor > 0 ? 'up' : 'down';
}

export function useNetWorthChart(maxMonthCount: number): NetWorthChart {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { formatHomeMoney } = useReportLabels();
  const [selectedDate, setSelectedDate] = useState<string>();
  const history = useQuery(getNetWorthHistory, maxMonthCount);
  const { points, first, latest } = history;
  const selected = points.find(({ date }) => date === selectedDate) ?? latest;
  const changeMinor = latest.homeMinor - first.homeMinor;

  return {
    ...history,
    selected,
    trendText: t(`reports.netWorth.${getTrendName(changeMinor)}`, {
      amount: formatHomeMoney(changeMinor, { sign: 'never', dropsZeroFraction: true }),
      count: points.length - 1,
    }),
    chartProps: {
      label: t('reports.netWorth.chart'),
      valueText: t('reports.netWorth.point', {
        amount: formatHomeMoney(selected.homeMinor),
        date: formatDate(selected.date, 'medium'),
      }),
      values: points.map(({ homeMinor }) => homeMinor),
      selectedIndex: points.indexOf(selected),
      onSelect: (index) => setSelectedDate(points[index]?.date),
    },
  };
}
