import { shareExport } from '../backup/shareExport';
import { type BudgetLine, getBudgetMonth } from '../budgets/budgetMonth';
import type { Services } from '../services';
import type { TransactionListItem } from '../transactions/queries';
import { type BreakdownRow, getBreakdown } from './breakdown';
import { getPeriodReport, type PeriodReport } from './periodReport';
import type { PeriodSelection } from './periods';
import { type Dimension, DIMENSIONS } from './queries';

/** The content of the PDF. A year has no `budgetLines` and no `transactions`. */
export interface ReportDocument extends PeriodReport {
  breakdowns: { dimension: Dimension; rows: BreakdownRow[] }[];
  budgetLines: BudgetLine[];
  /** The earliest first. */
  transactions: TransactionListItem[];
}

export function getReportDocument(
  services: Pick<Services, 'budgets' | 'ledger' | 'reports' | 'today' | 'transactions'>,
  selection: PeriodSelection,
): ReportDocument {
  const report = getPeriodReport(services, selection);
  const { period } = report;
  const breakdowns = DIMENSIONS.map((dimension) => ({ dimension, rows: getBreakdown(services, { dimension, period }) }))
    // One person's spending would only repeat the total.
    .filter(({ dimension, rows }) => rows.length > (dimension === 'member' ? 1 : 0));
  if (period.unit === 'year') return { ...report, breakdowns, budgetLines: [], transactions: [] };

  const limit = services.transactions.countTransactions(period.range);
  return {
    ...report,
    breakdowns,
    budgetLines: getBudgetMonth(services, period.startMonth).lines,
    transactions: services.transactions.listTransactions({ filter: period.range, limit }).reverse(),
  };
}

export function shareReportPdf(
  services: Pick<Services, 'documents' | 'fileSystem'>,
  { period, html }: { period: PeriodSelection; html: string },
): Promise<void> {
  const periodName = period.unit === 'year' ? period.startMonth.slice(0, 4) : period.startMonth;
  return shareExport(services, {
    name: `counterfoil-report-${periodName}.pdf`,
    mimeType: 'application/pdf',
    writeFile: (path) => services.documents.writePdf(path, html),
  });
}
