import { getPaymentId } from '../../src/domain/bills/recurrence';
import { getDefaultCategoryId } from '../../src/domain/categories/defaultCategories';
import { addDays, addMonths, countDaysBetween, splitDate, toLocalInstant } from '../../src/domain/dates/calendar';
import { fromMinorUnits, toMinorUnits } from '../../src/domain/money/amounts';
import { type ConversionContext, convertTransaction } from '../../src/domain/rates/convertTransaction';
import { deriveId } from '../../src/domain/records/ids';
import type { Transaction } from '../../src/domain/records/schemas';
import {
  type AccountKey,
  HABITS,
  HOLIDAY_HABITS,
  MEMBERS,
  MONTHLY_BILLS,
  MONTHLY_INCOME,
  type Payment,
  SUBSCRIPTION,
} from './household';
import { createRandom } from './random';

const MONTH_COUNT = 18;
const SEED = 11;
/** A bill that fell due within this many days is still unpaid, so that one is usually overdue. */
export const UNPAID_DAY_COUNT = 3;

export function getSampleId(name: string): string {
  return deriveId('sample', name);
}

export function getSampleStartDate(today: string): string {
  return addMonths(`${today.slice(0, 7)}-01`, 1 - MONTH_COUNT);
}

function isOnHoliday(ageInDays: number): boolean {
  return ageInDays === 1 || (ageInDays >= 160 && ageInDays < 168) || (ageInDays >= 440 && ageInDays < 445);
}

export function generateTransactions(today: string, context: ConversionContext): Transaction[] {
  const random = createRandom(SEED);
  const transactions: Transaction[] = [];
  let cardDebt = 0;

  function addTransaction(
    date: string,
    fields: Pick<Transaction, 'accountId' | 'amount'> & Partial<Transaction>,
  ): void {
    const createdAt = toLocalInstant(date, random.getInteger(6, 9)).toISOString();
    const defaults = {
      id: random.createId(),
      date,
      payee: '',
      currency: 'GBP',
      homeAmount: null,
      createdAt,
      updatedAt: createdAt,
    };
    const source = random.pickItem(['manual', 'text', 'voice'] as const);
    const transaction = convertTransaction(
      { ...defaults, source, createdBy: random.pickItem(MEMBERS), ...fields },
      context,
    );
    if (transaction.accountId === getSampleId('visa')) cardDebt -= toMinorUnits(transaction.homeAmount ?? '0', 'GBP');
    transactions.push(transaction);
  }

  function addPayment(
    date: string,
    { payee, category, account }: Payment,
    minorUnits: number,
    fields?: Partial<Transaction>,
  ): void {
    const amount = fromMinorUnits(minorUnits, 'GBP');
    addTransaction(date, {
      payee,
      amount,
      accountId: getSampleId(account),
      categoryId: getDefaultCategoryId(category),
      ...fields,
    });
  }

  function addTransfer(date: string, account: AccountKey, sentMinor: number, receivedMinor = sentMinor): void {
    const transfer = { accountId: getSampleId(account), amount: fromMinorUnits(receivedMinor, 'GBP') };
    addTransaction(date, {
      kind: 'transfer',
      accountId: getSampleId('joint'),
      amount: fromMinorUnits(-sentMinor, 'GBP'),
      transfer,
    });
  }

  function addScheduledPayments(date: string, day: number, ageInDays: number): void {
    for (const income of MONTHLY_INCOME) if (income.day === day) addPayment(date, income, income.amount);
    for (const payment of MONTHLY_BILLS) {
      const bill = { id: getSampleId(payment.payee), dueDate: date };
      if (payment.day === day && ageInDays > UNPAID_DAY_COUNT)
        addPayment(date, payment, -payment.amount, { id: getPaymentId(bill), bill });
    }
    if (day === SUBSCRIPTION.day) addPayment(date, SUBSCRIPTION, -SUBSCRIPTION.amount);
    if (day === 3 && cardDebt > 0) addTransfer(date, 'visa', cardDebt);
    if (day === 3) cardDebt = 0;
    if (day === 5) addTransfer(date, 'cash', 4_000);
    if (day === 14) addTransfer(date, 'savings', 30_000);
  }

  function addOccasionalPayments(date: string, ageInDays: number): void {
    if (ageInDays === 175) addTransfer(date, 'euro', 60_000, 69_420);
    if (ageInDays % 95 === 12) {
      addPayment(date, { payee: 'Thread & Co', category: 'shopping', account: 'visa' }, 2_400, {
        kind: 'refund',
        note: 'Wrong size',
      });
    }
    if (ageInDays % 40 === 7) {
      const splits = [
        { categoryId: getDefaultCategoryId('groceries'), amount: '-41.30' },
        { categoryId: getDefaultCategoryId('home'), amount: '-26.99', note: 'Kettle' },
      ];
      addPayment(date, { payee: 'Harvest Superstore', category: 'groceries', account: 'joint' }, -6_829, {
        categoryId: undefined,
        splits,
      });
    }
  }

  for (let date = getSampleStartDate(today); date <= today; date = addDays(date, 1)) {
    const ageInDays = countDaysBetween(date, today);
    addScheduledPayments(date, splitDate(date).day, ageInDays);
    addOccasionalPayments(date, ageInDays);
    const holidayFields = isOnHoliday(ageInDays) ? { currency: 'EUR', tags: ['holiday'] } : undefined;
    for (const habit of holidayFields ? HOLIDAY_HABITS : HABITS) {
      if (random.getFraction() < habit.dailyChance)
        addPayment(date, habit, -random.getInteger(habit.min, habit.max), holidayFields);
    }
  }
  return transactions;
}
