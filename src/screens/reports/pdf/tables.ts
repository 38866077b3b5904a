import type { TFunction } from 'i18next';

import type { BudgetLine } from '../../../domain/budgets/budgetMonth';
import { sumItems } from '../../../domain/collections';
import type { ReportDocument } from '../../../domain/reports/reportDocument';
import type { TransactionListItem } from '../../../domain/transactions/queries';
import type { Lookups } from '../../../hooks/useLookups';
import type { Formatter } from '../../../localization/createFormatter';
import { COLORS, getTileColors } from '../../../theme';
import { getTransactionLabels } from '../../transactions/getTransactionLabels';
import type { ReportLabels } from '../useReportLabels';
import { html, type Markup } from './html';

export interface RenderContext {
  t: TFunction;
  formatter: Formatter;
  labels: ReportLabels;
  lookups: Lookups;
  /** Shows the digits even while the app hides amounts. `currency` defaults to the home currency. */
  formatAmount(minorUnits: number, currency?: string): string;
}

/** Further payees are summed in one row. */
const MAX_PAYEE_COUNT = 10;
const BUDGET_FILLS = { under: COLORS.light.positive, near: COLORS.light.warningFill, over: COLORS.light.negative };

interface BarRow {
  name: string;
  fraction: number;
  fill: string;
  detail: string;
  value: string;
}

function renderBarRow({ name, fraction, fill, detail, value }: BarRow): Markup {
  const percent = Math.min(Math.max(fraction, 0), 1) * 100;
  return html`<tr>
    <td class="name">${name}</td>
    <td class="bar">
      <div class="track"><div style="width: ${percent}%; background: ${fill}"></div></div>
    </td>
    <td class="figure secondary">${detail}</td>
    <td class="figure">${value}</td>
  </tr>`;
}

function renderBarTable(title: string, rows: BarRow[]): Markup {
  return html`<section class="unbroken">
    <h2>${title}</h2>
    <table>
      ${rows.map(renderBarRow)}
    </table>
  </section>`;
}

export function renderBreakdown(
  { t, formatter, labels, formatAmount }: RenderContext,
  { dimension, rows }: ReportDocument['breakdowns'][number],
): Markup {
  const shownCount = dimension === 'payee' ? MAX_PAYEE_COUNT : rows.length;
  const groups = rows
    .slice(0, shownCount)
    .map(({ key, share, spentMinor }, rank) => ({ ...labels.getGroupLabel(dimension, key, rank), share, spentMinor }));
  const otherRows = rows.slice(shownCount);
  if (otherRows.length > 0) {
    groups.push({
      name: t('reports.pdf.others', { count: otherRows.length }),
      share: sumItems(otherRows, ({ share }) => share),
      spentMinor: sumItems(otherRows, ({ spentMinor }) => spentMinor),
    });
  }
  const barRows = groups.map(({ name, color, share, spentMinor }) => ({
    name,
    fraction: share,
    fill: dimension === 'category' ? getTileColors(color, 'light').fill : COLORS.light.accent,
    detail: share > 0 ? formatter.formatPercent(share * 100) : '',
    value: formatAmount(spentMinor),
  }));
  return renderBarTable(t(`reports.breakdown.titles.${dimension}`), barRows);
}

export function renderBudgets({ t, lookups, formatAmount }: RenderContext, lines: BudgetLine[]): Markup {
  function toBarRow({ categoryId, spentMinor, balance }: BudgetLine): BarRow {
    const { name } = lookups.getCategoryLabel(categoryId);
    const spent = formatAmount(spentMinor);
    if (!balance) return { name, fraction: 0, fill: 'none', detail: spent, value: t('budgets.line.awaitingRate') };
    const { availableMinor, remainingMinor, spentFraction, state } = balance;
    return {
      name,
      fraction: spentFraction,
      fill: BUDGET_FILLS[state],
      detail:
        availableMinor > 0
          ? t('budgets.line.spentOf', { spent, limit: formatAmount(availableMinor) })
          : t('budgets.line.spent', { amount: spent }),
      value: t(state === 'over' ? 'budgets.line.over' : 'budgets.line.left', {
        amount: formatAmount(Math.abs(remainingMinor)),
      }),
    };
  }

  return renderBarTable(t('budgets.title'), lines.map(toBarRow));
}

export function renderTransactions(
  { t, formatter, lookups, formatAmount }: RenderContext,
  items: TransactionListItem[],
): Markup {
  function renderRow(item: TransactionListItem): Markup {
    const { amountMinor, currency, date, homeMinor } = item;
    const { title, details } = getTransactionLabels(item, lookups, t);
    const isConverted = currency !== lookups.homeCurrency && homeMinor !== null;
    return html`<tr>
      <td class="date secondary">${formatter.formatDate(date, 'short')}</td>
      <td class="name">${title}</td>
      <td class="secondary">${details.join(' · ')}</td>
      <td class="figure secondary">${isConverted && formatAmount(amountMinor, currency)}</td>
      <td class="figure ${amountMinor > 0 && 'positive'}">
        ${isConverted ? formatAmount(homeMinor) : formatAmount(amountMinor, currency)}
      </td>
    </tr>`;
  }

  return html`<h2>${t('reports.pdf.transactions')}</h2>
    <table>
      ${items.map(renderRow)}
    </table>`;
}
