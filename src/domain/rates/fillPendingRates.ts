import { hasSameUserFields } from '../records/userFields';
import { AppError } from '../errors';
import { getRecord, putRecord } from '../ledger/changes';
import type { ChangeSet, LedgerCommit } from '../ledger/ledger';
import type { Budget } from '../records/schemas';
import { createYielder } from '../scheduling';
import type { Services } from '../services';
import { convertBudget } from './convertBudget';
import { convertTransaction, getConversionContext } from './convertTransaction';
import { listCurrentRequests, listItemRequests } from './rateRequests';
import type { RateRequest } from './services';

type Dependencies = Pick<Services, 'conversions' | 'downloadRates' | 'ledger' | 'rates' | 'today'>;

/** A budget that arrives in an earlier home currency converts at its start, on which every device agrees. */
function listStaleBudgets({ ledger }: Dependencies): { budget: Budget; request: RateRequest }[] {
  const { homeCurrency: quote } = ledger.getSettings();
  return ledger.listRecords('budget').flatMap((budget) => {
    const { currency: base = quote, startMonth } = budget;
    return base === quote ? [] : [{ budget, request: { base, quote, date: `${startMonth}-01` } }];
  });
}

async function planConversions(services: Dependencies): Promise<ChangeSet> {
  const { conversions, ledger, rates } = services;
  const context = getConversionContext(services);
  const records = listStaleBudgets(services).map(({ budget, request }) =>
    putRecord('budget', convertBudget(budget, rates, request)),
  );
  const yieldIfDue = createYielder();
  for (const item of conversions.listIncompleteItems()) {
    const requests = listItemRequests(item, context);
    const isChargedInHomeCurrency =
      item.hasAccountAmount && context.findAccountCurrency(item.accountId) === context.homeCurrency;
    const needsNoRate = requests.length === 0 || isChargedInHomeCurrency;
    if (needsNoRate || requests.some(({ base, quote, date }) => rates.findRate(base, quote, date))) {
      records.push(putRecord('transaction', convertTransaction(getRecord(ledger, 'transaction', item.id), context)));
    }
    await yieldIfDue();
  }
  // One change to the user's fields of a record in conflict would have the whole commit refused.
  const conflictIds = new Set(ledger.listConflictIds());
  const allowedRecords = records.filter(
    ({ kind, id, record }) => !conflictIds.has(id) || hasSameUserFields(kind, ledger.findRecord(kind, id), record),
  );
  return { message: 'Fill exchange rates', records: allowedRecords };
}

/**
 * Downloads the missing rates and applies, in one commit, all that are cached. It changes no timestamp, so two
 * devices that fill the same rate write the same bytes. Offline, it applies what the cache already has.
 */
export async function fillPendingRates(services: Dependencies): Promise<LedgerCommit | undefined> {
  const { conversions, downloadRates, ledger } = services;
  if (!ledger.isCreated() || ledger.isReadOnly()) return undefined;
  const context = getConversionContext(services);
  try {
    await downloadRates([
      ...conversions.listIncompleteItems().flatMap((item) => listItemRequests(item, context)),
      ...listStaleBudgets(services).map(({ request }) => request),
      ...listCurrentRequests(services, context.homeCurrency),
    ]);
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
  }
  return ledger.commitChanges(() => planConversions(services));
}
