import { buildDefaultCategories, getDefaultCategoryId } from '../../src/domain/categories/defaultCategories';
import { addDays, addMonths } from '../../src/domain/dates/calendar';
import { deleteRecord, putRecord } from '../../src/domain/ledger/changes';
import { hasDefaultAccountName, initializeLedger } from '../../src/domain/ledger/initializeLedger';
import { fromMinorUnits } from '../../src/domain/money/amounts';
import { type Account, type Bill, type Budget, FORMAT_VERSION } from '../../src/domain/records/schemas';
import type { Services } from '../../src/domain/services';
import { deriveId } from '../../src/domain/records/ids';
import { generateTransactions, getSampleId, getSampleStartDate, UNPAID_DAY_COUNT } from './generateTransactions';
import { ACCOUNTS, BUDGETS, MONTHLY_BILLS } from './household';

const EURO_RATE = { base: 'EUR', quote: 'GBP', value: '0.86', source: 'ecb', isFinal: true };

function buildBills(today: string): Bill[] {
  return MONTHLY_BILLS.map(({ payee, category, account, day, amount }) => {
    const anchorDate = addDays(getSampleStartDate(today), day - 1);
    let dueDate = anchorDate;
    while (dueDate < addDays(today, -UNPAID_DAY_COUNT)) dueDate = addMonths(dueDate, 1);
    return {
      id: getSampleId(payee),
      payee,
      amount: fromMinorUnits(amount, 'GBP'),
      currency: 'GBP',
      dueDate,
      anchorDate,
      repeat: 'monthly',
      remindDaysBefore: 3,
      accountId: getSampleId(account),
      categoryId: getDefaultCategoryId(category),
    };
  });
}

function buildBudgets(startMonth: string): Budget[] {
  return BUDGETS.map(({ category, ...fields }) => {
    const categoryId = getDefaultCategoryId(category);
    return { id: deriveId('budget', categoryId, startMonth), categoryId, currency: 'GBP', startMonth, ...fields };
  });
}

/** Adds 18 months of a household's records, ending today, and makes GBP the home currency. */
export async function loadSampleLedger(services: Services): Promise<void> {
  const { ledger, rates } = services;
  const today = services.today.getState().date;
  const startDate = getSampleStartDate(today);
  await initializeLedger(services, 'GBP');
  rates.storeRates([{ ...EURO_RATE, date: addDays(today, -1), startDate: addDays(today, -1), endDate: today }]);

  const accounts = Object.entries(ACCOUNTS).map(([key, fields]): Account => ({
    id: getSampleId(key),
    archived: false,
    ...fields,
  }));
  const transactions = generateTransactions(today, {
    homeCurrency: 'GBP',
    findAccountCurrency: (accountId) => accounts.find(({ id }) => id === accountId)?.currency,
    findRate: (_base, _quote, date) => ({ ...EURO_RATE, date }),
  });
  const keptAccountIds = [...services.accounts.listUsedAccountIds(), ...accounts.map(({ id }) => id)];
  const unusedAccounts = ledger
    .listRecords('account')
    .filter((account) => hasDefaultAccountName(account) && !keptAccountIds.includes(account.id));

  await ledger.commitChanges(() => ({
    message: 'Load the sample ledger',
    records: [
      putRecord('settings', { formatVersion: FORMAT_VERSION, homeCurrency: 'GBP' }),
      ...unusedAccounts.map(({ id }) => deleteRecord('account', id)),
      ...accounts.map((account) => putRecord('account', account)),
      ...buildDefaultCategories().map((category) => putRecord('category', category)),
      ...buildBudgets(startDate.slice(0, 7)).map((budget) => putRecord('budget', budget)),
      ...buildBills(today).map((bill) => putRecord('bill', bill)),
      ...transactions.map((transaction) => putRecord('transaction', transaction)),
    ],
  }));
}
