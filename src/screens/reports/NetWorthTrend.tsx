import type { ReactElement } from 'react';

import { Stack, Text } from '../../components';
import { LineChart } from '../../components/charts';
import { TREND_MONTH_COUNT } from '../../domain/reports/netWorth';
import { useNetWorthChart } from './useNetWorthChart';

const CHART_HEIGHT = 64;

/** The sparkline inside a `SummaryCard`. It is left out until the net worth has changed. */
export function NetWorthTrend(): ReactElement | null {
  const { points, latest, selected, trendText, chartProps } = useNetWorthChart(TREND_MONTH_COUNT);
  if (points.every(({ homeMinor }) => homeMinor === latest.homeMinor)) return null;
  return (
    <Stack gap="xs">
      <LineChart {...chartProps} height={CHART_HEIGHT} color="onSummarySecondary" />
      <Text variant="secondary" color="onSummarySecondary">
        {selected === latest ? trendText : chartProps.valueText}
      </Text>
    </Stack>
  );
}
