import { addDays, addMonths } from '../../src/domain/dates/calendar';
import { putRecord } from '../../src/domain/ledger/changes';
import type { RecordChange } from '../../src/domain/ledger/ledger';
import { FORMAT_VERSION, type Transaction } from '../../src/domain/records/schemas';
import type { Services } from '../../src/domain/services';
import { HUES } from '../../src/theme';
import type { SetUpContext } from '../browser/pageApi';

const CATEGORY_COUNT = 30;

function putTransaction({ clock, cryptography, ledger, today }: Services, fields: Partial<Transaction>): RecordChange {
  const createdAt = clock.getNow().toISOString();
  return putRecord('transaction', {
    id: cryptography.createId(),
    date: today.getState().date,
    payee: 'Ironbridge Hardware',
    amount: '-46.80',
    currency: 'GBP',
    accountId: ledger.listRecords('account').find(({ type }) => type === 'cash')?.id ?? '',
    homeAmount: null,
    source: 'manual',
    createdAt,
    updatedAt: createdAt,
    ...fields,
  });
}

async function commitRecords({ ledger }: Services, records: RecordChange[]): Promise<void> {
  await ledger.commitChanges(() => ({ message: 'Set up a report', records }));
}

export async function addFirstTransactions({ services }: SetUpContext): Promise<void> {
  await commitRecords(services, [putTransaction(services, {}), putTransaction(services, { currency: 'KPW' })]);
}

export async function addDuplicatePurchase({ services }: SetUpContext): Promise<void> {
  await commitRecords(
    services,
    ['Alex', 'Sam'].map((createdBy) => putTransaction(services, { createdBy })),
  );
}

/** A ledger in VND with 30 categories, a month of net refunds and a negative net worth. */
export async function addExtremeFigures({ services }: SetUpContext): Promise<void> {
  const today = services.today.getState().date;
  const colors = Object.values(HUES);
  const cardFields = { accountId: 'card', currency: 'VND' };
  const spending = Array.from({ length: CATEGORY_COUNT }, (_, index) => {
    const id = `category-${index}`;
    const name = index === 0 ? 'Renovation of the kitchen and the downstairs bathroom' : `Project ${index}`;
    const amount = String(-Math.round(240_000_000 / (index + 1) ** 1.5));
    return [
      putRecord('category', { id, name, color: colors[index % colors.length] ?? HUES.grey }),
      putTransaction(services, { ...cardFields, amount, categoryId: id, date: addDays(today, -(index % 10)) }),
    ];
  });
  await commitRecords(services, [
    putRecord('settings', { formatVersion: FORMAT_VERSION, homeCurrency: 'VND' }),
    putRecord('account', {
      id: 'card',
      name: 'Visa',
      type: 'card',
      currency: 'VND',
      openingBalance: '0',
      archived: false,
    }),
    ...spending.flat(),
    putTransaction(services, { ...cardFields, amount: '-1000', date: addMonths(today, -1) }),
    putTransaction(services, { ...cardFields, amount: '120000000', kind: 'refund', date: addMonths(today, -2) }),
  ]);
}

export async function hideAmounts({ services }: SetUpContext): Promise<void> {
  await services.preferences.updateState({ areAmountsHidden: true });
}
