import { useTranslation } from 'react-i18next';

import type { MoneyOptions } from '../../domain/money/formatMoney';
import { computeNetMinor, computeSavingsRate } from '../../domain/reports/percentages';
import type { Comparison } from '../../domain/reports/periodReport';
import type { Period } from '../../domain/reports/periods';
import type { Dimension, FlowTotals } from '../../domain/reports/queries';
import { useFormatter } from '../../hooks/useFormatter';
import { type CategoryLabel, useLookups } from '../../hooks/useLookups';
import { HUES } from '../../theme';

export const DIMENSION_ICONS = { category: 'shapes', payee: 'storefront', tag: 'pricetag', member: 'person' };

/** For groups that have no colour of their own, in the order of their size. */
const RANK_COLORS = [HUES.blue, HUES.orange, HUES.teal, HUES.purple, HUES.yellow, HUES.pink, HUES.green, HUES.grey];

/** The wording that the screens and the PDF share. */
export interface ReportLabels {
  formatHomeMoney(minorUnits: number, options?: MoneyOptions): string;
  /** "January 2027" or "2027". */
  getPeriodName(period: Period): string;
  /** The name, marked as incomplete while the period is still running. */
  getPeriodTitle(period: Period): string;
  getAxisLabel(period: Period): string;
  getPreviousName(comparison: Comparison): string;
  getChangeLabel(percent: number): string;
  getNetLabel(totals: FlowTotals): string;
  getSavingsLabel(totals: FlowTotals): string;
  getGroupLabel(dimension: Dimension, key: string, rank: number): CategoryLabel;
}

export function useReportLabels(): ReportLabels {
  const { t } = useTranslation();
  const { formatDateRange, formatMoney, formatMonth, formatPercent } = useFormatter();
  const { getCategoryLabel, homeCurrency, monthStartDay } = useLookups();

  function getPeriodName({ unit, startMonth }: Period): string {
    return unit === 'year' ? startMonth.slice(0, 4) : formatMonth(startMonth, monthStartDay);
  }

  function formatMagnitude(percent: number): { percent: string } {
    return { percent: formatPercent(percent, { sign: 'never' }) };
  }

  return {
    getPeriodName,
    formatHomeMoney: (minorUnits, options) => formatMoney(minorUnits, homeCurrency, options),
    getPeriodTitle: (period) =>
      period.isCurrent ? t('reports.period.soFar', { period: getPeriodName(period) }) : getPeriodName(period),
    getAxisLabel: (period) =>
      period.unit === 'year' ? getPeriodName(period) : formatMonth(period.startMonth, monthStartDay, 'short'),
    getPreviousName: ({ previousPeriod, previousRange }) =>
      previousRange.endDate === previousPeriod.range.endDate
        ? getPeriodName(previousPeriod)
        : formatDateRange(previousRange),
    getChangeLabel(percent) {
      if (percent === 0) return t('reports.comparison.same');
      return t(percent > 0 ? 'reports.comparison.more' : 'reports.comparison.less', formatMagnitude(percent));
    },
    getNetLabel: (totals) => t(computeNetMinor(totals) < 0 ? 'reports.cashFlow.deficit' : 'reports.cashFlow.net'),
    getSavingsLabel(totals) {
      const rate = computeSavingsRate(totals);
      if (rate === undefined) return t('reports.cashFlow.noIncome');
      return t(rate < 0 ? 'reports.cashFlow.overspent' : 'reports.cashFlow.saved', formatMagnitude(rate));
    },
    getGroupLabel(dimension, key, rank) {
      if (dimension === 'category') return getCategoryLabel(key);
      const fallbackName = t(dimension === 'payee' ? 'reports.breakdown.noPayee' : 'reports.breakdown.noMember');
      return { name: key.trim() || fallbackName, icon: DIMENSION_ICONS[dimension], color: RANK_COLORS[rank] };
    },
  };
}
