import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type BadgeProps, Footnote, Icon, Text, Touchable } from '../../components';
import { computeChangePercent } from '../../domain/reports/percentages';
import type { Comparison } from '../../domain/reports/periodReport';
import { createThemedStyles, SIZES, SPACING } from '../../theme';
import { Breakdown } from './Breakdown';
import { SPENDING_SERIES } from './chartSeries';
import { Observations } from './Observations';
import { PeriodCard, type PeriodReportProps } from './PeriodCard';
import { useOpenTransactions } from './useOpenTransactions';
import { useReportLabels } from './useReportLabels';

function getChangeStyle(percent: number): Omit<BadgeProps, 'label'> {
  if (percent === 0) return {};
  return percent > 0 ? { tone: 'warning', icon: 'arrow-up' } : { tone: 'positive', icon: 'arrow-down' };
}

function ComparisonRow({ comparison }: { comparison: Comparison }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatHomeMoney, getPreviousName } = useReportLabels();
  const openTransactions = useOpenTransactions();
  const period = getPreviousName(comparison);
  const label = t('reports.comparison.previous', { amount: formatHomeMoney(comparison.previous.spentMinor), period });
  return (
    <Touchable
      label={label}
      onPress={() => openTransactions([period], { ...comparison.previousRange, flow: 'spending' })}
      style={styles.comparison}
    >
      <Text variant="secondary">{label}</Text>
      <Icon name="chevron-forward" size={14} color="secondaryText" />
    </Touchable>
  );
}

export function SpendingReport({ report, onSelect }: PeriodReportProps): ReactElement {
  const { period, spentMinor, comparison } = report;
  const { t } = useTranslation();
  const { getChangeLabel, getPeriodName } = useReportLabels();
  const openTransactions = useOpenTransactions();
  const percent = computeChangePercent(comparison.current.spentMinor, comparison.previous.spentMinor);
  const isComparable = percent !== undefined;

  return (
    <>
      <PeriodCard
        report={report}
        onSelect={onSelect}
        headline={{
          label: t('ledger.spent'),
          minorUnits: spentMinor,
          badge: isComparable ? { label: getChangeLabel(percent), ...getChangeStyle(percent) } : undefined,
          onPress: () => openTransactions([getPeriodName(period)], { ...period.range, flow: 'spending' }),
        }}
        series={[SPENDING_SERIES]}
      >
        {isComparable && <ComparisonRow comparison={comparison} />}
      </PeriodCard>
      {isComparable && comparison.current.spentMinor !== spentMinor && (
        <Footnote text={t('reports.comparison.futureDated')} />
      )}
      {period.isCurrent && period.unit === 'month' && <Observations />}
      <Breakdown period={period} />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  comparison: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    minHeight: SIZES.touchTarget,
    marginTop: SPACING.xs,
    marginBottom: -SPACING.lg,
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
