import { layOutBars } from '../../../components/charts';
import { computeChangePercent, computeNetMinor, computeSavingsRate } from '../../../domain/reports/percentages';
import type { PeriodReport, PeriodTotals } from '../../../domain/reports/periodReport';
import type { ReportDocument } from '../../../domain/reports/reportDocument';
import { COLORS } from '../../../theme';
import { CASH_FLOW_SERIES } from '../chartSeries';
import { html, type Markup } from './html';
import { STYLE_SHEET } from './styleSheet';
import { renderBreakdown, renderBudgets, type RenderContext, renderTransactions } from './tables';

const CHART = { width: 520, height: 116, plotHeight: 76, lineHeight: 12, barWidth: 24, barGap: 3 };

function renderSummary({ t, formatter, labels, formatAmount }: RenderContext, report: PeriodReport): Markup {
  const savingsRate = computeSavingsRate(report);
  const figures = [
    { label: t('ledger.spent'), value: formatAmount(report.spentMinor) },
    { label: t('ledger.moneyIn'), value: formatAmount(report.incomeMinor) },
    { label: labels.getNetLabel(report), value: formatAmount(computeNetMinor(report)) },
    {
      label: t('reports.cashFlow.savingsRate'),
      value: savingsRate === undefined ? '–' : formatter.formatPercent(savingsRate),
    },
  ];
  return html`<section class="summary">
    ${figures.map(({ label, value }) => html`<div>${label}<strong>${value}</strong></div>`)}
  </section>`;
}

function renderComparison(
  { t, labels, formatAmount }: RenderContext,
  { comparison, spentMinor }: PeriodReport,
): Markup | false {
  const { current, previous } = comparison;
  const percent = computeChangePercent(current.spentMinor, previous.spentMinor);
  if (percent === undefined) return false;
  const values = { amount: formatAmount(previous.spentMinor), period: labels.getPreviousName(comparison) };
  return html`<p><strong>${labels.getChangeLabel(percent)}</strong> · ${t('reports.comparison.previous', values)}</p>
    ${current.spentMinor !== spentMinor && html`<p>${t('reports.comparison.futureDated')}</p>`}`;
}

function renderChart({ t, labels, formatAmount }: RenderContext, { period, series }: PeriodReport): Markup {
  const { width, plotHeight, lineHeight, barWidth, barGap } = CHART;
  const { getBarExtent } = layOutBars(
    series.flatMap(({ incomeMinor, spentMinor }) => [incomeMinor, spentMinor]),
    plotHeight,
  );

  function renderColumn(totals: PeriodTotals, columnIndex: number): Markup {
    const centerX = ((columnIndex + 0.5) * width) / series.length;
    const bars = CASH_FLOW_SERIES.map(({ field, color }, index) => {
      const { y, height } = getBarExtent(totals[field]);
      const x = centerX + barGap / 2 + (index - 1) * (barWidth + barGap);
      return html`<rect
        x="${x}"
        y="${y}"
        width="${barWidth}"
        height="${height}"
        rx="4"
        fill="${COLORS.light[color]}"
      />`;
    });
    const values = CASH_FLOW_SERIES.map(({ field, color }, index) => {
      const y = plotHeight + (index + 2) * lineHeight;
      return html`<text x="${centerX}" y="${y}" style="fill: ${COLORS.light[color]}"
        >${formatAmount(totals[field])}</text
      >`;
    });
    return html`${values}<g opacity="${totals.period.startMonth === period.startMonth ? 1 : 0.3}">${bars}</g>
      <text x="${centerX}" y="${plotHeight + lineHeight}">${labels.getAxisLabel(totals.period)}</text>`;
  }

  const legend = CASH_FLOW_SERIES.map(
    ({ labelKey, color }) =>
      html`<span class="swatch" style="background: ${COLORS.light[color]}"></span>${t(labelKey)}`,
  );
  return html`<h2>${t('reports.tabs.cashFlow')}<span class="legend">${legend}</span></h2>
    <svg viewBox="0 0 ${width} ${CHART.height}">${series.map(renderColumn)}</svg>`;
}

/** Returns a page that runs no script and loads nothing. */
export function renderDocument(context: RenderContext, report: ReportDocument): string {
  const { t, formatter, labels, lookups } = context;
  const { period, pendingCount, breakdowns, budgetLines, transactions } = report;
  const title = labels.getPeriodTitle(period);
  const [categoryTable = false, ...otherTables] = breakdowns.map((breakdown) => renderBreakdown(context, breakdown));
  const date = formatter.formatDate(formatter.today, 'long');

  return html`<!doctype html>
    <html lang="${formatter.language}">
      <head>
        <meta charset="utf-8" />
        <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'" />
        <title>${title}</title>
        ${STYLE_SHEET}
      </head>
      <body>
        <header>
          <div>
            <div class="secondary">${t(`reports.pdf.titles.${period.unit}`)}</div>
            <h1>${title}</h1>
          </div>
          <div class="brand">${t('common.appName')}</div>
        </header>
        ${renderSummary(context, report)} ${renderComparison(context, report)}
        ${pendingCount > 0 && html`<p>${t('ledger.awaitingRate', { count: pendingCount })}</p>`}
        ${renderChart(context, report)} ${categoryTable}
        ${budgetLines.length > 0 && renderBudgets(context, budgetLines)} ${otherTables}
        ${transactions.length > 0 && renderTransactions(context, transactions)}
        <footer>${t('reports.pdf.created', { date, currency: lookups.homeCurrency })}</footer>
      </body>
    </html>`.source;
}
