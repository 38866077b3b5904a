import { getMonthRange } from '../dates/months';
import { getRecord, putRecord } from '../ledger/changes';
import type { RecordChange } from '../ledger/ledger';
import { SETTINGS_ID } from '../records/paths';
import type { Budget } from '../records/schemas';
import { createYielder, type ProgressListener, scaleProgress } from '../scheduling';
import type { Services } from '../services';
import { convertBudget } from './convertBudget';
import { convertTransaction, getConversionContext } from './convertTransaction';
import type { Rate } from './rateCache';
import { listCurrentRequests } from './rateRequests';
import type { RateRequest } from './services';

type Dependencies = Pick<Services, 'budgets' | 'conversions' | 'downloadRates' | 'ledger' | 'rates' | 'today'>;

/** The share of the whole change's time that converting takes. The commit takes the rest. */
const CONVERSION_SHARE = 0.15;

export interface HomeCurrencyPreview {
  /** Today's rate from the old home currency to the new. */
  rate: Rate | undefined;
  transactionCount: number;
  /** Transactions for which no rate to the new currency is known. */
  unconvertibleCount: number;
  budgets: { before: Budget; after: Budget }[];
}

/** Requests today's rate, or the latest cached one while today has none. */
function getCurrentRequest({ rates, today }: Dependencies, base: string, quote: string): RateRequest {
  const { date } = today.getState();
  return {
    base,
    quote,
    date: rates.findRate(base, quote, date) ? date : (rates.findLatestRate(base, quote)?.date ?? date),
  };
}

/** A limit converts at the current rate, or at that of its last day if it has ended or a later limit replaced it. */
function getBudgetRequest(services: Dependencies, budget: Budget, quote: string): RateRequest {
  const { homeCurrency, monthStartDay } = services.ledger.getSettings();
  const { base, date } = getCurrentRequest(services, budget.currency ?? homeCurrency, quote);
  const { endMonth } = services.budgets.listPeriods().find((period) => period.budget.id === budget.id) ?? budget;
  const endDate = endMonth ? getMonthRange(endMonth, monthStartDay).endDate : date;
  return { base, quote, date: endDate < date ? endDate : date };
}

function convertBudgets(services: Dependencies, quote: string): HomeCurrencyPreview['budgets'] {
  return services.ledger.listRecords('budget').map((before) => ({
    before,
    after: convertBudget(before, services.rates, getBudgetRequest(services, before, quote)),
  }));
}

/** Downloads every rate that the change needs, and changes nothing. */
export async function previewHomeCurrency(services: Dependencies, quote: string): Promise<HomeCurrencyPreview> {
  const { conversions, downloadRates, ledger, rates, today } = services;
  const currentRequest = { base: ledger.getSettings().homeCurrency, quote, date: today.getState().date };
  const requests = conversions.listAllItems().map(({ currency, date }) => ({ base: currency, quote, date }));
  const budgetRequests = ledger.listRecords('budget').map((budget) => getBudgetRequest(services, budget, quote));
  await downloadRates([currentRequest, ...requests, ...budgetRequests, ...listCurrentRequests(services, quote)]);

  const yieldIfDue = createYielder();
  let unconvertibleCount = 0;
  for (const { base, date } of requests) {
    if (base !== quote && !rates.findRate(base, quote, date)) unconvertibleCount++;
    await yieldIfDue();
  }
  return {
    rate: rates.findLatestRate(currentRequest.base, quote),
    transactionCount: requests.length,
    unconvertibleCount,
    budgets: convertBudgets(services, quote),
  };
}

/** Reconverts every transaction from its original amount at its own date, from the cache, in one commit. */
export async function changeHomeCurrency(
  services: Dependencies,
  homeCurrency: string,
  onProgress?: ProgressListener,
): Promise<void> {
  const { conversions, ledger } = services;
  const reportConversion = scaleProgress(onProgress, 0, CONVERSION_SHARE);

  async function convertTransactions(): Promise<RecordChange[]> {
    const oldContext = getConversionContext(services);
    const newContext = { ...oldContext, homeCurrency };
    const items = conversions.listAllItems();
    const changes: RecordChange[] = [];
    const yieldIfDue = createYielder(() =>
      reportConversion({ completedCount: changes.length, totalCount: items.length }),
    );
    for (const { id } of items) {
      // The first conversion writes out what a file may leave implicit: its home currency and its account amount.
      const explicitTransaction = convertTransaction(getRecord(ledger, 'transaction', id), oldContext);
      changes.push(putRecord('transaction', convertTransaction(explicitTransaction, newContext)));
      await yieldIfDue();
    }
    return changes;
  }

  await ledger.commitChanges(
    async () => ({
      message: `Change the home currency to ${homeCurrency}`,
      records: [
        putRecord('settings', {
          ...(ledger.findRecord('settings', SETTINGS_ID) ?? ledger.getSettings()),
          homeCurrency,
        }),
        ...convertBudgets(services, homeCurrency).map(({ after }) => putRecord('budget', after)),
        ...(await convertTransactions()),
      ],
    }),
    scaleProgress(onProgress, CONVERSION_SHARE, 1),
  );
}
