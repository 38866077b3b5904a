import { buildDefaultCategories } from '../../src/domain/categories/defaultCategories';
import { addDays } from '../../src/domain/dates/calendar';
import { putRecord } from '../../src/domain/ledger/changes';
import { fromMinorUnits } from '../../src/domain/money/amounts';
import {
  ACCOUNT_TYPES,
  FORMAT_VERSION,
  type RecordByKind,
  type RecordKind,
  type Transaction,
} from '../../src/domain/records/schemas';
import type { Services } from '../../src/domain/services';
import { createRandom } from './random';

export type LedgerRecords = { [Kind in RecordKind]: RecordByKind[Kind][] };

const END_DATE = '2027-01-19';
const MAX_DAY_COUNT = 3_653;
const BILL_COUNT = 12;
const PAYEE_WORDS =
  'Oak Harbour Valley Corner North Bridge Market Station Garden River Castle Mill Park Abbey King'.split(' ');
const PAYEE_TRADES = 'Shop Café Garage Books Pharmacy Bakery Taxis Energy Cinema Deli Hotel Gym Florist Dental'.split(
  ' ',
);

/** Generates a GBP ledger that spans up to ten years, with a rollover budget for each spending category. */
export function generateLedger(transactionCount: number, seed: number): LedgerRecords {
  const { createId, getFraction, getInteger, pickItem } = createRandom(seed);
  const currency = 'GBP';
  const dayCount = Math.min(transactionCount, MAX_DAY_COUNT);
  const startMonth = addDays(END_DATE, -dayCount).slice(0, 7);
  const categories = buildDefaultCategories();
  const accounts = ACCOUNT_TYPES.map((type) => ({
    id: createId(),
    name: type,
    type,
    currency,
    openingBalance: '0',
    archived: false,
  }));
  const payees = Array.from(
    { length: 600 },
    () => `${pickItem(PAYEE_WORDS)} ${pickItem(PAYEE_WORDS)} ${pickItem(PAYEE_TRADES)}`,
  );

  function generateTransaction(): Transaction {
    const date = addDays(END_DATE, -getInteger(0, dayCount));
    const category = pickItem(categories);
    const amount = fromMinorUnits(
      category.kind === 'income' ? getInteger(1_000, 90_000) : -getInteger(100, 15_000),
      currency,
    );
    const createdAt = `${date}T${getInteger(10, 23)}:${getInteger(10, 59)}:00.000Z`;
    return {
      id: createId(),
      date,
      // A few payees take most transactions, as in a real ledger.
      payee: pickItem(payees.slice(0, getInteger(1, payees.length))),
      amount,
      currency,
      accountId: pickItem(accounts).id,
      categoryId: category.id,
      tags: getFraction() < 0.05 ? [pickItem(['holiday', 'work', 'wedding'])] : undefined,
      note: getFraction() < 0.1 ? `Reference ${getInteger(1, 999_999)}` : undefined,
      homeAmount: amount,
      homeCurrency: currency,
      source: 'manual',
      createdBy: pickItem(['Alex', 'Sam']),
      createdAt,
      updatedAt: createdAt,
    };
  }

  return {
    settings: [{ formatVersion: FORMAT_VERSION, homeCurrency: currency }],
    account: accounts,
    category: categories,
    budget: categories
      .filter(({ kind }) => kind === 'expense')
      .map(({ id }) => ({
        id: createId(),
        categoryId: id,
        monthlyLimit: '500.00',
        currency,
        startMonth,
        isRolloverEnabled: true,
      })),
    bill: payees.slice(0, BILL_COUNT).map((payee) => {
      const dueDate = addDays(END_DATE, getInteger(-3, 28));
      return { id: createId(), payee, amount: '49.99', currency, dueDate, repeat: 'monthly', remindDaysBefore: 3 };
    }),
    transaction: Array.from({ length: transactionCount }, generateTransaction),
  };
}

export async function commitLedger({ ledger }: Services, records: LedgerRecords): Promise<void> {
  const kinds = Object.keys(records) as RecordKind[];
  const changes = kinds.flatMap((kind) => records[kind].map((record) => putRecord(kind, record)));
  await ledger.commitChanges(() => ({ message: 'Load the benchmark ledger', records: changes }));
}
